import { z } from 'zod';

import { httpCall } from './call';
import { phrase } from './phrase';
import { clientKeySchema, externalIdSchema, listOf, pageQuery, timeSchema } from './shapes';
import { TEXT_LIMITS, textSchema } from './text';

export const PUSH_PAGE_SIZE = 20;

export const pushNotFound = phrase('pushes.notFound', 'That push was not found.');
export const sentToEveryone = phrase('pushes.toEveryone', 'To everyone');

/** The permission that each target needs. */
export const PUSH_PERMISSIONS = { user: 'push', global: 'push.everyone' } as const;

const targetSchema = z.enum(['user', 'global']);

/** The last four add up to `audience`. */
const figuresSchema = z.object({
  audience: z.number(),
  delivered: z.number(),
  pending: z.number(),
  expired: z.number(),
  optedOut: z.number(),
});

export const pushSchema = z.object({
  id: z.string(),
  target: targetSchema,
  targetUserId: z.string().nullable(),
  targetName: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  sentBy: z.string(),
  sentByName: z.string(),
  createdAt: timeSchema,
  figures: figuresSchema,
});

export type PushFigures = z.infer<typeof figuresSchema>;
export type PushMessage = z.infer<typeof pushSchema>;

const pushRequestSchema = z
  .object({
    target: targetSchema,
    targetUserId: externalIdSchema.nullish(),
    title: textSchema(TEXT_LIMITS.pushTitle),
    body: textSchema(TEXT_LIMITS.pushBody),
    clientKey: clientKeySchema,
  })
  .refine((push) => (push.target === 'user') === Boolean(push.targetUserId), {
    path: ['targetUserId'],
    error: 'Name a member for a push to one member, and none for a push to everyone.',
  });

export type PushRequest = z.infer<typeof pushRequestSchema>;

export const sendPush = httpCall({
  summary: 'Send a push message to one member or to everyone',
  method: 'POST',
  path: '/admin/pushes',
  access: ['push', 'push.everyone'],
  lock: 'open',
  publishes: ['title', 'body'],
  body: pushRequestSchema,
  answer: pushSchema,
});

export const listPushes = httpCall({
  summary: 'Sent push messages with their delivery figures, newest first',
  method: 'GET',
  path: '/admin/pushes',
  access: ['push', 'push.everyone'],
  query: pageQuery,
  answer: listOf(pushSchema),
});

const audienceSchema = figuresSchema.pick({ audience: true, optedOut: true });
export type PushAudience = z.infer<typeof audienceSchema>;

export const readPushAudience = httpCall({
  summary: 'How many members a push would address now: the one named, or else everyone',
  method: 'GET',
  path: '/admin/push-audience',
  access: ['push', 'push.everyone'],
  query: z.object({ userId: externalIdSchema.optional() }),
  answer: audienceSchema,
});
