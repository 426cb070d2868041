import { z } from 'zod';

import { httpCall } from './call';
import { listOf } from './shapes';

export const adminEntrySchema = z.object({
  userId: z.string(),
  name: z.string(),
  rank: z.string(),
  online: z.boolean(),
});

export type AdminEntry = z.infer<typeof adminEntrySchema>;

export const listAdmins = httpCall({
  summary: 'The admins, those online first',
  method: 'GET',
  path: '/admins',
  access: 'member',
  answer: listOf(adminEntrySchema),
});
