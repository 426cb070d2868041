import { z } from 'zod';

import { httpCall } from './call';
import { recentPostSchema } from './forum-shapes';
import { groupSchema } from './groups';
import { externalParams, listOf, pageQuery, storableSchema, timeSchema } from './shapes';
import { TEXT_LIMITS } from './text';

/** What any member may know of another. */
const profileSchema = z.object({
  id: z.string(),
  username: z.string(),
  rank: z.string().nullable(),
  registeredAt: timeSchema.nullable(),
  /** The first one is their badge. */
  groups: z.array(groupSchema),
});

export type PublicProfile = z.infer<typeof profileSchema>;

export const findMembers = httpCall({
  summary: 'Up to 20 members whose name begins with the text, in any case and without accents',
  method: 'GET',
  path: '/members',
  access: 'member',
  query: z.object({ q: storableSchema(TEXT_LIMITS.username.max).default('') }),
  answer: listOf(profileSchema),
});

export const readProfile = httpCall({
  summary: "A member's public profile",
  method: 'GET',
  path: '/members/:id',
  access: 'member',
  params: externalParams,
  answer: profileSchema,
});

export const listMemberPosts = httpCall({
  summary: "A member's posts that the caller may read, newest first",
  method: 'GET',
  path: '/members/:id/posts',
  access: 'member',
  params: externalParams,
  query: pageQuery,
  answer: listOf(recentPostSchema),
});
