import { z } from 'zod';

import { httpCall, serverEvent } from './call';
import {
  clientKeySchema,
  doneSchema,
  externalIdSchema,
  externalParams,
  listOf,
  pageQuery,
  serialIdSchema,
  serialParams,
  timeSchema,
} from './shapes';
import { TEXT_LIMITS, textSchema } from './text';

export const MAX_MUTE_MINUTES = 365 * 24 * 60;
/** One sweep takes the newest this many. A second one takes the rest. */
export const SWEEP_LIMIT = 200;

export const REPORT_REASONS = ['spam', 'harassment', 'offensive', 'cheating', 'other'] as const;
const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** What everyone can read, and admins can therefore hide. */
const publicKindSchema = z.enum(['chat', 'post']);
export type PublicKind = z.infer<typeof publicKindSchema>;

const subjectSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['chat', 'post', 'pm']), id: serialIdSchema }),
  z.object({ kind: z.literal('member'), id: externalIdSchema }),
]);
export type ReportSubject = z.infer<typeof subjectSchema>;
export type SubjectKind = ReportSubject['kind'];

export const isPublicKind = (kind: SubjectKind): kind is PublicKind =>
  kind === 'chat' || kind === 'post';

/** "3 days", in the largest unit that the length is a whole number of. */
export function muteLength(minutes: number): string {
  const [unit, size] =
    minutes % 1440 === 0 ? ['day', 1440] : minutes % 60 === 0 ? ['hour', 60] : ['minute', 1];
  return `${minutes / size} ${unit}${minutes === size ? '' : 's'}`;
}

export const personSchema = z.object({ id: z.string(), name: z.string() });
export type Person = z.infer<typeof personSchema>;

export const writingSchema = z.object({
  kind: publicKindSchema,
  id: z.string(),
  text: z.string(),
  hidden: z.boolean(),
  thread: z.object({ id: z.string(), title: z.string() }).nullable(),
  createdAt: timeSchema,
});
export type PublicWriting = z.infer<typeof writingSchema>;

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
});
export type Mute = z.infer<typeof muteSchema>;

/** Several of one member's messages or posts, hidden together and restored together. */
export const sweepSchema = sanctionSchema.extend({ kind: publicKindSchema, count: z.number() });
export type Sweep = z.infer<typeof sweepSchema>;

const reportSchema = z.object({
  id: z.string(),
  by: personSchema,
  reason: reportReasonSchema,
  note: z.string().nullable(),
  /** The subject's text when it was reported, whatever became of it. */
  text: z.string(),
  createdAt: timeSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** The reports about one subject, from the first until an admin closes them. */
const caseSchema = z.object({
  id: z.string(),
  subject: subjectSchema,
  /** Admins and erased members cannot be muted. */
  author: personSchema.extend({ canBeMuted: z.boolean(), mutedUntil: timeSchema.nullable() }),
  /** A public subject as it stands now. */
  writing: writingSchema.nullable(),
  reporterCount: z.number(),
  /** The first twenty at most, oldest first. */
  reports: z.array(reportSchema),
  closed: z
    .object({
      by: personSchema,
      at: timeSchema,
      mute: muteSchema.nullable(),
      sweep: sweepSchema.nullable(),
    })
    .nullable(),
});
export type ReportCase = z.infer<typeof caseSchema>;

const caseStatusSchema = z.enum(['open', 'closed']);
export type CaseStatus = z.infer<typeof caseStatusSchema>;

const muteOrderSchema = z.object({
  minutes: z.number().int().min(1).max(MAX_MUTE_MINUTES),
  reason: textSchema(TEXT_LIMITS.reason),
});
export type MuteOrder = z.infer<typeof muteOrderSchema>;

/** Names exactly what the admin saw counted: nothing written since is swept unseen. */
const sweepOrderSchema = z.object({
  kind: publicKindSchema,
  fromId: serialIdSchema,
  throughId: serialIdSchema,
});
export type SweepOrder = z.infer<typeof sweepOrderSchema>;

const verdictSchema = z.object({
  hide: z.boolean().optional(),
  sweep: sweepOrderSchema.optional(),
  mute: muteOrderSchema.optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;

const adminWrite = { access: 'admin', lock: 'open' } as const;

export const fileReport = httpCall({
  summary: 'Report a chat message, a post, a received private message or a member',
  method: 'POST',
  path: '/reports',
  access: 'member',
  lock: 'open',
  body: z.object({
    subject: subjectSchema,
    reason: reportReasonSchema,
    note: textSchema(TEXT_LIMITS.reason).optional(),
    clientKey: clientKeySchema,
  }),
  answer: doneSchema,
});

export const listCases = httpCall({
  summary: 'Reports grouped by subject, newest first',
  method: 'GET',
  path: '/admin/reports',
  access: 'admin',
  query: pageQuery.extend({
    status: caseStatusSchema.default('open'),
    authorId: externalIdSchema.optional(),
  }),
  answer: listOf(caseSchema),
});

export const countOpenCases = httpCall({
  summary: 'How many subjects have open reports',
  method: 'GET',
  path: '/admin/reports/count',
  access: 'admin',
  answer: z.object({ open: z.number() }),
});

export const closeCase = httpCall({
  summary: "Close a subject's reports, with any of hiding, sweeping and muting in the same step",
  method: 'POST',
  path: '/admin/reports/:id/close',
  ...adminWrite,
  params: serialParams,
  body: verdictSchema.extend({ clientKey: clientKeySchema }),
  answer: caseSchema,
});

export const listWritings = httpCall({
  summary: "A member's public chat messages or posts, hidden ones included, newest first",
  method: 'GET',
  path: '/admin/users/:id/writings',
  access: 'admin',
  params: externalParams,
  query: pageQuery.extend({ kind: publicKindSchema }),
  answer: listOf(writingSchema),
});

const recordSchema = z.object({
  /** The latest twenty of each, newest first. */
  mutes: z.array(muteSchema),
  sweeps: z.array(sweepSchema),
  reports: z.object({ open: z.number(), closed: z.number() }),
});
export type ModerationRecord = z.infer<typeof recordSchema>;

export const readModerationRecord = httpCall({
  summary: "A member's mutes and sweeps, and how often they were reported",
  method: 'GET',
  path: '/admin/users/:id/moderation',
  access: 'admin',
  params: externalParams,
  answer: recordSchema,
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

export const previewSweep = httpCall({
  summary: "Count a member's visible chat messages or posts of the last hours",
  method: 'GET',
  path: '/admin/users/:id/sweep',
  access: 'admin',
  params: externalParams,
  query: z.object({
    kind: publicKindSchema,
    hours: z.coerce.number<number>().int().min(1).max(720),
  }),
  answer: z.object({ count: z.number(), order: sweepOrderSchema.nullable() }),
});

export const sweepMember = httpCall({
  summary: 'Hide the messages or posts that were counted',
  method: 'POST',
  path: '/admin/users/:id/sweeps',
  ...adminWrite,
  params: externalParams,
  body: sweepOrderSchema.extend({ clientKey: clientKeySchema }),
  answer: sweepSchema,
});

export const revokeSweep = httpCall({
  summary: 'Restore what a sweep hid',
  method: 'POST',
  path: '/admin/sweeps/:id/revoke',
  ...adminWrite,
  params: serialParams,
  answer: sweepSchema,
});

export const muteMember = httpCall({
  summary: 'Mute a member for a time, in place of any mute in force',
  method: 'POST',
  path: '/admin/users/:id/mutes',
  ...adminWrite,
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

/** To admins, after a report or a sanction. It carries nothing: they fetch what they show. */
export const moderationChanged = serverEvent('moderation.changed');
