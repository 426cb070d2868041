import { z } from 'zod';

import { httpCall } from './call';
import { timeSchema } from './shapes';

export const PAGE_KEYS = ['rules', 'guide', 'changelog'] as const;
export type PageKey = (typeof PAGE_KEYS)[number];

export const infoPageSchema = z.object({
  key: z.enum(PAGE_KEYS),
  body: z.string().describe('Markdown'),
  updatedAt: timeSchema,
});

export type InfoPage = z.infer<typeof infoPageSchema>;

export const readInfoPage = httpCall({
  summary: 'The rules, the quick guide or the version changes',
  method: 'GET',
  path: '/pages/:key',
  access: 'member',
  params: z.object({ key: z.string().describe(PAGE_KEYS.join(', ')) }),
  answer: infoPageSchema,
});
