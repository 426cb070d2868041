import { z } from 'zod';

import { httpCall } from './call';
import { characterSchema } from './characters';
import { groupSchema } from './groups';
import { externalParams, timeSchema } from './shapes';
import { playerSampleSchema } from './status';
import { userSchema } from './user';

export const LINK_NAMES = [
  'accounts',
  'bridge',
  'characters',
  'game',
  'radio',
  'live',
  'ads',
] as const;

const linkSchema = z.object({
  name: z.enum(LINK_NAMES),
  /** `unused` until the link is first tried. */
  state: z.enum(['working', 'failing', 'unused']),
  lastSuccessAt: timeSchema.nullable(),
  lastErrorAt: timeSchema.nullable(),
  lastError: z.string().nullable(),
  /** From 0 to 1, while the bridge imports the website's history. */
  imported: z.number().nullish(),
  /** Whether the bridge carries private messages. `limited` folders on the website would lose some. */
  messages: z.enum(['on', 'off', 'limited']).optional(),
});

export type LinkReport = z.infer<typeof linkSchema>;

/** Who may see each of the overview's figures. */
export const OVERVIEW_FIGURES = {
  openReports: ['moderate'],
  newFeedback: ['support'],
  recentCrashes: ['support'],
  adLocked: ['ads', 'members'],
  muted: ['moderate', 'members'],
} as const;

/** A figure is null, and a list empty, for staff who may not see it. */
const overviewSchema = z.object({
  now: timeSchema,
  online: z.number(),
  openReports: z.number().nullable(),
  newFeedback: z.number().nullable(),
  /** In the last 24 hours. */
  recentCrashes: z.number().nullable(),
  adLocked: z.number().nullable(),
  muted: z.number().nullable(),
  /** The last 24 hours, oldest first. */
  players: z.array(playerSampleSchema),
  links: z.array(linkSchema),
  /** Edits of the owner's files that are not in service, each naming its file and line. */
  badEdits: z.array(z.string()),
});

export type Overview = z.infer<typeof overviewSchema>;

export const readOverview = httpCall({
  summary: 'What needs attention, the players of the last 24 hours and the health of each link',
  method: 'GET',
  path: '/admin/overview',
  access: 'staff',
  answer: overviewSchema,
});

const observedBanSchema = z.object({
  id: z.string(),
  reason: z.string().nullable(),
  until: timeSchema.nullable(),
  /** When this server first saw it, which may be after the website issued it. */
  seenAt: timeSchema,
  /** `lifted` also covers a ban whose terms were changed. */
  state: z.enum(['inForce', 'expired', 'lifted']),
  liftedAt: timeSchema.nullable(),
});

export type ObservedBan = z.infer<typeof observedBanSchema>;

const memberDetailsSchema = z.object({
  user: userSchema,
  state: z.enum(['active', 'deactivated', 'erased']),
  online: z.boolean(),
  groups: z.array(groupSchema),
  formerNames: z.array(z.string()),
  /** False when the member holds a permission that the viewer lacks. */
  canAct: z.boolean(),
  canBeMuted: z.boolean(),
  /** Empty without the `characters` permission. */
  characters: z.array(characterSchema),
  /** Newest first. */
  bans: z.array(observedBanSchema),
});

export type MemberDetails = z.infer<typeof memberDetailsSchema>;

export const readMemberDetails = httpCall({
  summary: "A member's user data, characters and bans. Each reading is entered in the audit log",
  method: 'GET',
  path: '/admin/users/:id',
  access: ['members'],
  params: externalParams,
  answer: memberDetailsSchema,
});
