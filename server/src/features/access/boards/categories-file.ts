import { z } from 'zod';

import { yamlParser } from '../../../core/owner-yaml';
import { flag, looseText } from '../../../core/settings/fields';
import type { GroupSettings } from '../../../core/settings/groups';

export const CATEGORIES_FILE = 'categories.yaml';

const BUILT_IN_AUDIENCES = ['everyone', 'staff', 'admins'];
const AUDIENCE_KEYS = ['read', 'post', 'reply', 'moderators'] as const;
const NEEDS_AUDIENCE = 'List group ids in brackets, such as [police], or write [] for nobody.';

const boardId = looseText.pipe(
  z
    .string()
    .toLowerCase()
    .regex(/^[a-z0-9_-]{1,64}$/, 'Use letters, digits, - and _ only.'),
);

const audienceId = looseText.transform(
  (id) => BUILT_IN_AUDIENCES.find((name) => name === id.toLowerCase()) ?? id,
);
const audience = z.union([z.array(audienceId), audienceId.transform((id) => [id])], NEEDS_AUDIENCE);

const categorySchema = z.strictObject({
  id: boardId,
  title: looseText,
  description: looseText.optional(),
  parent: boardId.optional(),
  read: audience.default(['everyone']),
  post: audience.default(['everyone']),
  reply: audience.default(['everyone']),
  moderators: audience.default([]),
  ownThreads: flag.default(false),
  template: z.string('Write text here.').optional(),
});

export type Category = z.output<typeof categorySchema>;
type Problem = [key: string, message: string];

function placeProblem(category: Category, categories: Category[]): Problem | null {
  const withId = (id?: string) => categories.find((other) => other.id === id);
  const { id, parent } = category;
  if (withId(id) !== category) return ['id', `"${id}" is used twice.`];
  if (parent && !withId(parent)) return ['parent', `No board has the id "${parent}".`];
  let above = withId(parent);
  for (let steps = 0; above && steps < categories.length; steps++) {
    if (above === category) return ['parent', `This puts "${id}" inside itself.`];
    above = withId(above.parent);
  }
  return null;
}

function groupProblem(category: Category, groups: GroupSettings): Problem | null {
  for (const key of AUDIENCE_KEYS) {
    const unknown = category[key].find((id) => !BUILT_IN_AUDIENCES.includes(id) && !groups.has(id));
    if (unknown)
      return [key, `"${unknown}" is not under groups in community.yaml, so it admits nobody.`];
  }
  return null;
}

const parserWith = (problemOf: (category: Category, all: Category[]) => Problem | null) =>
  yamlParser(
    z
      .array(categorySchema, 'List the categories, each beginning with "- id:".')
      .superRefine((categories, context) => {
        for (const [index, category] of categories.entries()) {
          const [key, message] = problemOf(category, categories) ?? [];
          if (key) context.addIssue({ code: 'custom', path: [index, key], message });
        }
      }),
    // Read as absent, an empty `read:` would open the board to everyone.
    { needValue: [...AUDIENCE_KEYS, 'parent', 'ownThreads'] },
  );

/** Accepts an unknown group. Refusing the edit would keep open a board that it meant to close. */
export const parseCategories = parserWith(placeProblem);

/** Also fails on an unknown group, to tell the owner of it. */
export const strictCategoriesParser = (groups: GroupSettings) =>
  parserWith((category, all) => placeProblem(category, all) ?? groupProblem(category, groups));

export const namesUnknownGroup = (categories: Category[], groups: GroupSettings): boolean =>
  categories.some((category) => groupProblem(category, groups));
