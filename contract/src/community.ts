import { z } from 'zod';

import { httpCall } from './call';

export const communitySchema = z.object({
  name: z.string(),
  /** How to write money: `{amount}` stands for the figure, as in `${amount}` or `{amount} zł`. */
  currency: z.string(),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
});

export type Community = z.infer<typeof communitySchema>;

export const readCommunity = httpCall({
  summary: "The community's name, currency and legal pages",
  method: 'GET',
  path: '/community',
  access: 'build',
  answer: communitySchema,
});
