import { CELL_FORMATS } from '@rpg/contract/character-sections';
import { z } from 'zod';

import { flag, looseText, word } from './fields';

const MAX_SECTIONS = 20;
const MAX_COLUMNS = 12;

/** The list that comes with the server. */
export const SAMP_VEHICLES = 'samp-vehicles';

const label = looseText.pipe(z.string().max(100));

const columnSchema = z.preprocess(
  (given) => (typeof given === 'string' ? { label: given } : given),
  z.strictObject({
    label,
    format: word(CELL_FORMATS).default('text'),
    /** The list in which the value's name is looked up. */
    list: looseText.optional(),
  }),
);

export const sectionSchema = z.strictObject({
  title: label,
  /** Without one, its rows come by ingest. */
  query: z
    .string()
    .regex(/(?<!['"]):id\b/, "Compare the character's id with :id, unquoted.")
    .optional(),
  staffOnly: flag.default(false),
  columns: z
    .record(z.string(), columnSchema)
    .refine(
      (columns) => Object.keys(columns).length > 0 && Object.keys(columns).length <= MAX_COLUMNS,
      `Name 1 to ${MAX_COLUMNS} columns.`,
    ),
});

export const listsSchema = z.record(
  z.string(),
  z.union([z.string().trim().min(1), z.record(z.string(), looseText)], {
    error: 'Write pairs such as { 411: Infernus }, or a query of id and name.',
  }),
);

export const characterPageSettings = z
  .strictObject({
    sections: z
      .record(z.string(), sectionSchema)
      .refine((all) => Object.keys(all).length <= MAX_SECTIONS, `Use at most ${MAX_SECTIONS}.`)
      .prefault({}),
    lists: listsSchema.prefault({}),
    dropPresetSections: z.array(looseText, 'Write a list, such as [vehicles].').prefault([]),
  })
  .superRefine(({ sections, lists }, context) => {
    for (const [id, { columns }] of Object.entries(sections)) {
      for (const [name, { list }] of Object.entries(columns)) {
        if (!list || list === SAMP_VEHICLES || Object.hasOwn(lists, list)) continue;
        const message = `Add this list under characterPage.lists, or use ${SAMP_VEHICLES}.`;
        context.addIssue({ code: 'custom', path: ['sections', id, 'columns', name], message });
      }
    }
  })
  .prefault({});

export type SectionSettings = z.output<typeof sectionSchema>;
export type CharacterPageSettings = z.output<typeof characterPageSettings>;
