import { z } from 'zod';

import { httpCall } from './call';
import { adminWrite, personSchema, publicKindSchema } from './moderation';
import { phrase } from './phrase';
import {
  clientKeySchema,
  externalParams,
  serialIdSchema,
  serialParams,
  timeSchema,
} from './shapes';
import { TEXT_LIMITS, textSchema } from './text';

const MAX_MUTE_MINUTES = 365 * 24 * 60;
/** One bulk removal takes the newest this many. A second one takes the rest. */
export const BULK_REMOVAL_LIMIT = 200;

/** In the largest unit that the length is a whole number of. */
export function muteLength(minutes: number): { unit: 'day' | 'hour' | 'minute'; count: number } {
  if (minutes % 1440 === 0) return { unit: 'day', count: minutes / 1440 };
  return minutes % 60 === 0
    ? { unit: 'hour', count: minutes / 60 }
    : { unit: 'minute', count: minutes };
}

const sanctionSchema = z.object({
  id: z.string(),
  by: personSchema,
  createdAt: timeSchema,
  revoked: z.object({ by: personSchema, at: timeSchema }).nullable(),
});

export const muteSchema = sanctionSchema.extend({
  reason: z.string(),
  until: timeSchema,
  inForce: z.boolean(),
  /** Whether it was `revoked` by a new mute, and not lifted. */
  replaced: z.boolean(),
});
export type Mute = z.infer<typeof muteSchema>;

/** Several of one member's messages or posts, hidden together and restored together. */
export const bulkRemovalSchema = sanctionSchema.extend({
  kind: publicKindSchema,
  count: z.number(),
});
export type BulkRemoval = z.infer<typeof bulkRemovalSchema>;

export const muteOrderSchema = z.object({
  minutes: z.number().int().min(1).max(MAX_MUTE_MINUTES),
  reason: textSchema(TEXT_LIMITS.reason),
  /** Without this, a mute in force that ends later stays as it is. */
  shorten: z.boolean().optional(),
});
export type MuteOrder = z.infer<typeof muteOrderSchema>;

/** Names exactly what the admin saw counted: nothing written since is removed unseen. */
export const bulkRemovalOrderSchema = z.object({
  kind: publicKindSchema,
  fromId: serialIdSchema,
  throughId: serialIdSchema,
});
export type BulkRemovalOrder = z.infer<typeof bulkRemovalOrderSchema>;

const recordSchema = z.object({
  /** The latest twenty of each, newest first. */
  mutes: z.array(muteSchema),
  bulkRemovals: z.array(bulkRemovalSchema),
  reports: z.object({ open: z.number(), closed: z.number() }),
});
export type ModerationRecord = z.infer<typeof recordSchema>;

export const readModerationRecord = httpCall({
  summary: "A member's mutes and bulk removals, and how often they were reported",
  method: 'GET',
  path: '/admin/users/:id/moderation',
  access: ['moderate'],
  params: externalParams,
  answer: recordSchema,
});

export const previewBulkRemoval = httpCall({
  summary: "Count a member's visible chat messages or posts of the last hours",
  method: 'GET',
  path: '/admin/users/:id/bulk-removal',
  access: ['moderate'],
  params: externalParams,
  query: z.object({
    kind: publicKindSchema,
    hours: z.coerce.number<number>().int().min(1).max(720),
  }),
  answer: z.object({ count: z.number(), order: bulkRemovalOrderSchema.nullable() }),
});

export const removeInBulk = httpCall({
  summary: 'Hide the messages or posts that were counted',
  method: 'POST',
  path: '/admin/users/:id/bulk-removals',
  ...adminWrite,
  params: externalParams,
  body: bulkRemovalOrderSchema.extend({ clientKey: clientKeySchema }),
  answer: bulkRemovalSchema,
});

export const revokeBulkRemoval = httpCall({
  summary: 'Restore what a bulk removal still keeps hidden',
  method: 'POST',
  path: '/admin/bulk-removals/:id/revoke',
  ...adminWrite,
  params: serialParams,
  answer: bulkRemovalSchema,
});

export const muteMember = httpCall({
  summary: 'Mute a member for a time. Answers the mute that is then in force',
  method: 'POST',
  path: '/admin/users/:id/mutes',
  ...adminWrite,
  publishes: ['reason'],
  params: externalParams,
  body: muteOrderSchema.extend({ clientKey: clientKeySchema }),
  answer: muteSchema,
});

export const revokeMute = httpCall({
  summary: 'Lift a mute',
  method: 'POST',
  path: '/admin/mutes/:id/revoke',
  ...adminWrite,
  params: serialParams,
  answer: muteSchema,
});

export const muteNotFound = phrase('mute.notFound', 'The mute was not found.');
export const adminNotMutable = phrase(
  'mute.admin',
  'An admin cannot be muted. Change their role on the website first.',
);
export const mutedFor = phrase<{ unit: string; count: number; reason: string }>(
  'mute.given',
  '{unit, select, day {For {count, plural, one {# day} other {# days}}: {reason}} hour {For {count, plural, one {# hour} other {# hours}}: {reason}} other {For {count, plural, one {# minute} other {# minutes}}: {reason}}}',
);
export const bulkRemovalNotFound = phrase(
  'bulkRemoval.notFound',
  'The bulk removal was not found.',
);
export const nothingToRemove = phrase('bulkRemoval.empty', 'None of those is visible any more.');
export const itemCount = phrase<{ kind: string; count: number }>(
  'bulkRemoval.count',
  '{kind, select, chat {{count, plural, one {# chat message} other {# chat messages}}} other {{count, plural, one {# post} other {# posts}}}}',
);
