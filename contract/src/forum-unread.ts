import { z } from 'zod';

import { httpCall, serverEvent } from './call';
import { threadSchema } from './forum-shapes';
import { doneSchema, externalIdSchema, listOf, serialIdSchema, serialParams } from './shapes';

const write = { access: 'member', lock: 'open', answer: doneSchema } as const;

export const listUnreadThreads = httpCall({
  summary: 'The threads with unread posts: followed ones first, then by latest activity',
  method: 'GET',
  path: '/forum/unread',
  access: 'member',
  query: z.object({
    before: z
      .string()
      .regex(/^f?[1-9]\d{0,14}$/)
      .optional(),
  }),
  answer: listOf(threadSchema),
});

export const markThreadRead = httpCall({
  summary: 'Mark a thread as read up to a post. The mark never moves back',
  method: 'POST',
  path: '/forum/threads/:id/read',
  ...write,
  params: serialParams,
  body: z.object({ throughId: serialIdSchema }),
});

export const markAllRead = httpCall({
  summary: 'Mark the whole forum as read, or one board and those below it',
  method: 'POST',
  path: '/forum/read',
  ...write,
  body: z.object({ categoryId: externalIdSchema.optional() }),
});

export const followThread = httpCall({
  summary: 'Follow a thread or stop. It then comes first among the unread, and notifies nobody',
  method: 'PUT',
  path: '/forum/threads/:id/following',
  ...write,
  params: serialParams,
  body: z.object({ following: z.boolean() }),
});

/** To the member's own devices, after a read mark or a follow. Null stands for many threads. */
export const readMarksChanged = serverEvent<{ threadId: string | null }>('forum.read');
