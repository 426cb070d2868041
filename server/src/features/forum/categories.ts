import { z } from 'zod';

import { yamlParser } from '../../core/owner-yaml';
import { looseText } from '../../core/settings/fields';

export const CATEGORIES_FILE = 'categories.yaml';

const categorySchema = z.strictObject({
  id: looseText.pipe(
    z
      .string()
      .toLowerCase()
      .regex(/^[a-z0-9_-]{1,64}$/, 'Use letters, digits, - and _ only.'),
  ),
  title: looseText,
  description: looseText.optional(),
});

export type Category = z.output<typeof categorySchema>;

export const parseCategories = yamlParser(
  z
    .array(categorySchema, 'List the categories, each beginning with "- id:".')
    .superRefine((categories, context) => {
      for (const [index, { id }] of categories.entries()) {
        if (categories.findIndex((other) => other.id === id) === index) continue;
        context.addIssue({
          code: 'custom',
          path: [index, 'id'],
          message: `"${id}" is used twice.`,
        });
      }
    }),
);
