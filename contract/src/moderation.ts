import { z } from 'zod';

import { httpCall, serverEvent } from './call';
import { phrase } from './phrase';
import { doneSchema, externalParams, listOf, pageQuery, serialParams, timeSchema } from './shapes';

/** What is written for others to read, and moderators can therefore hide. */
export const publicKindSchema = z.enum(['chat', 'post']);
export type PublicKind = z.infer<typeof publicKindSchema>;

export const personSchema = z.object({ id: z.string(), name: z.string() });
export type Person = z.infer<typeof personSchema>;

export const publicContentSchema = z.object({
  kind: publicKindSchema,
  id: z.string(),
  text: z.string(),
  hidden: z.boolean(),
  thread: z.object({ id: z.string(), title: z.string() }).nullable(),
  createdAt: timeSchema,
});
export type PublicContent = z.infer<typeof publicContentSchema>;

export const adminWrite = { access: ['moderate'], lock: 'open' } as const;

export const listMemberContent = httpCall({
  summary: "A member's public chat messages or posts, hidden ones included, newest first",
  method: 'GET',
  path: '/admin/users/:id/content',
  access: ['moderate'],
  params: externalParams,
  query: pageQuery.extend({ kind: publicKindSchema }),
  answer: listOf(publicContentSchema),
});

export const setPostHidden = httpCall({
  summary: 'Hide or restore a forum post',
  method: 'PUT',
  path: '/admin/posts/:id/hidden',
  ...adminWrite,
  params: serialParams,
  body: z.object({ hidden: z.boolean() }),
  answer: doneSchema,
});

export const contentNotFound = phrase(
  'moderation.contentNotFound',
  'The message or post was not found.',
);
export const notOnYourself = phrase(
  'moderation.notOnYourself',
  'Someone else on the staff must do this for you.',
);

/** To moderators, after a report or a sanction. It carries nothing: they fetch what they show. */
export const moderationChanged = serverEvent('moderation.changed');
