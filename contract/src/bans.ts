import { z } from 'zod';

import { httpCall } from './call';
import { personSchema } from './moderation';
import { phrase } from './phrase';
import {
  clientKeySchema,
  externalParams,
  listOf,
  pageQuery,
  serialParams,
  timeSchema,
} from './shapes';
import { TEXT_LIMITS, textSchema } from './text';

const MAX_BAN_MINUTES = 10 * 365 * 24 * 60;

/** A ban that staff gave in the app. It adds to the website's, which only the website changes. */
const appBanSchema = z.object({
  id: z.string(),
  member: personSchema,
  by: personSchema,
  createdAt: timeSchema,
  reason: z.string(),
  /** Null for good. */
  until: timeSchema.nullable(),
  inForce: z.boolean(),
  /** By the caller. */
  canLift: z.boolean(),
  lifted: z.object({ by: personSchema, at: timeSchema }).nullable(),
});

export type AppBan = z.infer<typeof appBanSchema>;

export const listAppBans = httpCall({
  summary: "A member's latest bans from the app, newest first",
  method: 'GET',
  path: '/admin/users/:id/bans',
  access: ['bans', 'members'],
  params: externalParams,
  answer: listOf(appBanSchema).extend({ canBan: z.boolean() }),
});

export const listBansInForce = httpCall({
  summary: 'The bans from the app that are in force, newest first',
  method: 'GET',
  path: '/admin/bans',
  access: ['bans'],
  query: pageQuery,
  answer: listOf(appBanSchema),
});

export const banMember = httpCall({
  summary: 'Ban a member from the app, for a time or for good',
  method: 'POST',
  path: '/admin/users/:id/bans',
  access: ['bans'],
  lock: 'open',
  publishes: ['reason'],
  params: externalParams,
  body: z.object({
    minutes: z.int().min(1).max(MAX_BAN_MINUTES).nullable(),
    reason: textSchema(TEXT_LIMITS.reason),
    clientKey: clientKeySchema,
  }),
  answer: appBanSchema,
});

export const liftBan = httpCall({
  summary: "Lift a ban from the app. The website's ban stays",
  method: 'POST',
  path: '/admin/bans/:id/lift',
  access: ['bans'],
  lock: 'open',
  params: serialParams,
  answer: appBanSchema,
});

export const banNotFound = phrase('bans.notFound', 'The ban was not found.');
export const cannotBanSelf = phrase('bans.self', 'You cannot ban yourself.');
export const alreadyBanned = phrase(
  'bans.inForce',
  'This member is already banned from the app. Lift that ban first.',
);
export const bannedUntil = phrase<{ until: string }>(
  'bans.until',
  'Until {until, date} {until, time, short}',
);
export const bannedForGood = phrase('bans.forGood', 'For good');
