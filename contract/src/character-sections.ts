import { z } from 'zod';

import { httpCall } from './call';
import { externalParams, listOf, storableSchema } from './shapes';

export const SECTION_ROWS = 200;
export const CELL_MAX_LENGTH = 1000;

export const CELL_FORMATS = ['text', 'number', 'money', 'date', 'duration', 'yesno'] as const;
export type CellFormat = (typeof CELL_FORMATS)[number];

export const cellSchema = z.union([
  storableSchema(CELL_MAX_LENGTH),
  z.number(),
  z.boolean(),
  z.null(),
]);

const sectionSchema = z.object({
  id: z.string(),
  title: z.string(),
  staffOnly: z.boolean(),
  /** False when its query failed. */
  available: z.boolean(),
  /** A format that the app does not know reads as null, and is shown as text. */
  columns: z.array(z.object({ label: z.string(), format: z.enum(CELL_FORMATS).nullable() })),
  /** A date is ISO 8601 and a duration seconds. What did not fit its format is the game's text. */
  rows: z.array(z.array(cellSchema)),
  /** Whether the game holds more rows than these. */
  truncated: z.boolean(),
});

export type Cell = z.infer<typeof cellSchema>;
export type CharacterSection = z.infer<typeof sectionSchema>;

export const listSections = httpCall({
  summary: "The sections of one of the caller's own characters, such as its vehicles",
  method: 'GET',
  path: '/characters/:id/sections',
  access: 'member',
  params: externalParams,
  answer: listOf(sectionSchema),
});

export const listAllSections = httpCall({
  summary: "Any character's sections, with those for staff only",
  method: 'GET',
  path: '/admin/characters/:id/sections',
  access: ['characters'],
  params: externalParams,
  answer: listOf(sectionSchema),
});
