import { z } from 'zod';

import { httpCall } from './call';
import { groupSchema } from './groups';
import { codedSchema, phrase } from './phrase';
import { listOf } from './shapes';

export const adminEntrySchema = z.object({
  userId: z.string(),
  name: z.string(),
  rank: z.string(),
  /** Set where the member has no rank, and `rank` is one of the words below. */
  rankPhrase: codedSchema.nullish(),
  groups: z.array(groupSchema),
  online: z.boolean(),
});

export type AdminEntry = z.infer<typeof adminEntrySchema>;

export const adminRank = phrase('rank.admin', 'Admin');
export const staffRank = phrase('rank.staff', 'Staff');

export const listAdmins = httpCall({
  summary: 'The staff, those online first',
  method: 'GET',
  path: '/admins',
  access: 'member',
  answer: listOf(adminEntrySchema),
});
