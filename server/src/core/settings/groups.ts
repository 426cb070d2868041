import {
  groupIdSchema,
  MODERATORS,
  type Permission,
  PERMISSIONS,
  RESERVED_GROUP_IDS,
} from '@rpg/contract/groups';
import { z } from 'zod';

import { flag, looseText, word } from './fields';

const MODERATORS_DEFAULT: Permission[] = ['moderate', 'members'];
const COLOUR_FORM = "Write a colour in quotes, such as '#3366cc'.";

const permission = z
  .string()
  .refine(
    (name) => word(PERMISSIONS).safeParse(name).success,
    `Use only ${PERMISSIONS.join(', ')}.`,
  )
  .pipe(word(PERMISSIONS));

/** Left out, the title, colour and hidden mark are the website's. */
const groupSchema = z.strictObject({
  title: looseText.pipe(z.string().max(100)).optional(),
  permissions: z.array(permission, 'Write a list, such as [members, push].').optional(),
  chat: flag.default(false),
  colour: z
    .string(COLOUR_FORM)
    .regex(/^#[\da-f]{6}$/i, COLOUR_FORM)
    .toLowerCase()
    .optional(),
  hidden: flag.optional(),
});

export type ListedGroup = z.output<typeof groupSchema> & { permissions: Permission[] };

/** By id, in the file's order. A group that is not here gives nothing. */
export type GroupSettings = ReadonlyMap<string, ListedGroup>;

function idProblem(id: string): string | null {
  if (RESERVED_GROUP_IDS.includes(id.toLowerCase())) return 'This id is built in. Choose another.';
  return groupIdSchema.safeParse(id).success ? null : 'Use an id of 1 to 128 characters.';
}

export const groupSettings = z
  .record(z.string(), groupSchema)
  .superRefine((groups, context) => {
    for (const id of Object.keys(groups)) {
      const message = idProblem(id);
      if (message) context.addIssue({ code: 'custom', path: [id], message });
    }
  })
  .transform((groups): GroupSettings => {
    const listed = Object.entries({
      ...groups,
      [MODERATORS]: groups[MODERATORS] ?? { chat: false },
    });
    return new Map(
      listed.map(([id, group]) => [
        id,
        { permissions: id === MODERATORS ? MODERATORS_DEFAULT : [], ...group },
      ]),
    );
  })
  .prefault({});
