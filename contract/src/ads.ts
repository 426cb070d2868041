import { z } from 'zod';

import { httpCall } from './call';
import { phrase } from './phrase';
import {
  clientKeySchema,
  doneSchema,
  externalIdSchema,
  externalParams,
  listOf,
  pageQuery,
  timeSchema,
} from './shapes';
import { TEXT_LIMITS, textSchema } from './text';

// No path here says "ad": a filter list must stop the picture and nothing else.

/** In pixels: the standard 320 x 50 phone banner at twice the density. */
export const BANNER = { width: 640, height: 100 } as const;

export const adNotFound = phrase('ads.notFound', 'The ad was not found.');
export const exemptedUntil = phrase<{ until: string; reason: string }>(
  'ads.exemptedUntil',
  'Until {until, date}: {reason}',
);
export const massBlockTitle = phrase('ads.massBlockTitle', 'The ad-block lock is suspended');
export const massBlockBody = phrase<{ blocked: number; checked: number }>(
  'ads.massBlockBody',
  '{blocked, number} of {checked, plural, one {# member} other {# members}} stopped loading ads within ten minutes. Check the certificate and DNS of the ad host.',
);

export const adIdSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9-]{0,39}$/, 'Use up to 40 lower-case letters, digits and hyphens.');

export const adSchema = z.object({
  id: z.string(),
  alt: z.string(),
  link: z.string(),
  /** A path on this server, or a full address when ads have a host of their own. */
  imageUrl: z.string(),
});

export type Ad = z.infer<typeof adSchema>;

export const readSlot = httpCall({
  summary: 'An ad to show, picked by weight',
  method: 'GET',
  path: '/slot',
  access: 'member',
  answer: z.object({
    ad: adSchema.nullable(),
    /** The ids of all running ads. The app stops showing any other. */
    running: z.array(z.string()),
    /** False when the owner has turned detection off. */
    wantsReport: z.boolean(),
    /** The highest `seq` held for this session. */
    seq: z.number(),
  }),
});

const echoSchema = z.object({ nonce: z.string().max(64) });

export const echoNonce = httpCall({
  summary: 'The control request: only this server, reached just now, can repeat the nonce',
  method: 'GET',
  path: '/slot/echo',
  access: 'member',
  query: echoSchema,
  answer: echoSchema,
});

export const countAd = httpCall({
  summary: "Add one view or click to an ad's figures for today. The sender is not recorded",
  method: 'POST',
  path: '/slot/figures',
  access: 'member',
  lock: 'open',
  body: z.object({ id: adIdSchema, kind: z.enum(['view', 'click']) }),
  answer: doneSchema,
});

export const slotResultSchema = z.object({
  adblockFlag: z.boolean(),
  /** Whether this session's writes are refused with `adblock`. */
  adLocked: z.boolean(),
  /** The highest `seq` held for this session. */
  seq: z.number(),
  /** True when the report was ignored because its `seq` was no higher than that. */
  stale: z.boolean(),
  /** False when "blocked" proves nothing just now, as while the ad host is down. */
  believed: z.boolean(),
});

export type SlotResult = z.infer<typeof slotResultSchema>;

export const reportSlot = httpCall({
  summary: 'Report whether the ad was blocked',
  method: 'POST',
  path: '/me/slot-result',
  access: 'member',
  lock: 'open',
  body: z.object({ adblockFlag: z.boolean(), seq: z.int().nonnegative() }),
  answer: slotResultSchema,
});

/** The last three are the ways in which the lock suspends itself. */
export const lockStateSchema = z.enum([
  'enforced',
  'observing',
  'off',
  'no_ad',
  'host_down',
  'mass_block',
]);
export type LockState = z.infer<typeof lockStateSchema>;

export const FIGURE_PERIODS = ['7', '30', '90'] as const;
export type FigurePeriod = (typeof FIGURE_PERIODS)[number];

const counts = { views: z.number(), clicks: z.number() };

const adFigureSchema = z.object({
  id: z.string(),
  status: z.enum(['running', 'scheduled', 'ended', 'removed']),
  /** Null once the owner has removed the ad from the list. */
  listing: adSchema
    .extend({ weight: z.number(), from: z.string().nullable(), until: z.string().nullable() })
    .nullable(),
  ...counts,
});

export type AdFigure = z.infer<typeof adFigureSchema>;

const adFiguresSchema = z.object({
  lockState: lockStateSchema,
  separateHost: z.string().nullable(),
  members: z.object({ flagged: z.number(), exempt: z.number() }),
  /** One entry for each UTC day of the period, oldest first. */
  days: z.array(z.object({ day: z.string(), ...counts })),
  ads: z.array(adFigureSchema),
});

export type AdFigures = z.infer<typeof adFiguresSchema>;

export const readAdFigures = httpCall({
  summary: 'Views and clicks by day and by ad, and the state of the lock',
  method: 'GET',
  path: '/admin/slot-figures',
  access: ['ads'],
  query: z.object({ days: z.enum(FIGURE_PERIODS).default('30') }),
  answer: adFiguresSchema,
});

export const lockEventSchema = z.object({
  id: z.string(),
  kind: z.enum(['flagged', 'cleared', 'exempted', 'revoked']),
  at: timeSchema,
  /** The admin who granted or revoked an exemption. */
  adminName: z.string().nullable(),
  reason: z.string().nullable(),
  until: timeSchema.nullable(),
});

export type LockEvent = z.infer<typeof lockEventSchema>;

export const memberLockSchema = z.object({
  username: z.string(),
  lockState: lockStateSchema,
  adblockFlag: z.boolean(),
  /** Signed-in devices whose own latest report was "blocked". */
  blockedDevices: z.number(),
  /** The grant that is in force now. */
  exemption: lockEventSchema.nullable(),
});

export type MemberLock = z.infer<typeof memberLockSchema>;

const flaggedMemberSchema = z.object({ id: z.string(), username: z.string(), exempt: z.boolean() });
export type FlaggedMember = z.infer<typeof flaggedMemberSchema>;

export const listFlaggedMembers = httpCall({
  summary: 'The members who are flagged for an ad blocker or exempt from the lock, by name',
  method: 'GET',
  path: '/admin/write-locks',
  access: ['ads'],
  query: z.object({ before: externalIdSchema.optional() }),
  answer: listOf(flaggedMemberSchema),
});

export const readMemberLock = httpCall({
  summary: "A member's ad-block flag and exemption",
  method: 'GET',
  path: '/admin/users/:id/write-lock',
  access: ['ads'],
  params: externalParams,
  answer: memberLockSchema,
});

export const listLockEvents = httpCall({
  summary: "A member's flag changes and exemptions, newest first",
  method: 'GET',
  path: '/admin/users/:id/write-lock/history',
  access: ['ads'],
  params: externalParams,
  query: pageQuery,
  answer: listOf(lockEventSchema),
});

export const MAX_EXEMPTION_DAYS = 365;

export const grantExemption = httpCall({
  summary: 'Let a member write despite the lock for some days, replacing any earlier exemption',
  method: 'POST',
  path: '/admin/users/:id/exemption',
  access: ['ads'],
  lock: 'open',
  params: externalParams,
  body: z.object({
    days: z.int().min(1).max(MAX_EXEMPTION_DAYS),
    reason: textSchema(TEXT_LIMITS.reason),
    clientKey: clientKeySchema,
  }),
  answer: memberLockSchema,
});

export const revokeExemption = httpCall({
  summary: "End a member's exemption now",
  method: 'DELETE',
  path: '/admin/users/:id/exemption',
  access: ['ads'],
  lock: 'open',
  params: externalParams,
  answer: memberLockSchema,
});
