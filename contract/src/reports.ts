import { z } from 'zod';

import { httpCall } from './call';
import { adminWrite, personSchema, type PublicKind, publicContentSchema } from './moderation';
import { phrase } from './phrase';
import {
  muteOrderSchema,
  muteSchema,
  bulkRemovalOrderSchema,
  bulkRemovalSchema,
} from './sanctions';
import {
  clientKeySchema,
  doneSchema,
  externalIdSchema,
  listOf,
  pageQuery,
  serialIdSchema,
  serialParams,
  timeSchema,
} from './shapes';
import { TEXT_LIMITS, textSchema } from './text';

export const REPORT_REASONS = ['spam', 'harassment', 'offensive', 'cheating', 'other'] as const;
const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

const subjectSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['chat', 'post', 'pm']), id: serialIdSchema }),
  z.object({ kind: z.literal('member'), id: externalIdSchema }),
]);
export type ReportSubject = z.infer<typeof subjectSchema>;
export type SubjectKind = ReportSubject['kind'];

export const isPublicKind = (kind: SubjectKind): kind is PublicKind =>
  kind === 'chat' || kind === 'post';

const filingSchema = z.object({
  id: z.string(),
  /** Null in a report about the viewer, which also has no note and no private text. */
  by: personSchema.nullable(),
  reason: reportReasonSchema,
  note: z.string().nullable(),
  /** The subject's text when it was reported, whatever became of it. */
  text: z.string(),
  createdAt: timeSchema,
});
export type ReportFiling = z.infer<typeof filingSchema>;

/** The reports about one subject, from the first until an admin closes them. */
const reportSchema = z.object({
  id: z.string(),
  subject: subjectSchema,
  /** False when the author holds a permission that the viewer lacks. */
  canAct: z.boolean(),
  author: personSchema.extend({ canBeMuted: z.boolean(), mutedUntil: timeSchema.nullable() }),
  /** A public subject as it stands now. */
  content: publicContentSchema.nullable(),
  reporterCount: z.number(),
  /** The first twenty at most, oldest first. */
  reports: z.array(filingSchema),
  closed: z
    .object({
      by: personSchema,
      at: timeSchema,
      mute: muteSchema.nullable(),
      bulkRemoval: bulkRemovalSchema.nullable(),
    })
    .nullable(),
});
export type Report = z.infer<typeof reportSchema>;

const reportStatusSchema = z.enum(['open', 'closed']);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

const resolutionSchema = z.object({
  hide: z.boolean().optional(),
  bulkRemoval: bulkRemovalOrderSchema.optional(),
  mute: muteOrderSchema.optional(),
});
export type Resolution = z.infer<typeof resolutionSchema>;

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

export const listReports = httpCall({
  summary: 'Reports grouped by subject, newest first',
  method: 'GET',
  path: '/admin/reports',
  access: ['moderate'],
  query: pageQuery.extend({
    status: reportStatusSchema.default('open'),
    authorId: externalIdSchema.optional(),
  }),
  answer: listOf(reportSchema),
});

export const countOpenReports = httpCall({
  summary: 'How many subjects have open reports',
  method: 'GET',
  path: '/admin/reports/count',
  access: ['moderate'],
  answer: z.object({ open: z.number() }),
});

export const closeReport = httpCall({
  summary:
    "Close a subject's reports, with any of hiding, bulk removal and muting in the same step",
  method: 'POST',
  path: '/admin/reports/:id/close',
  ...adminWrite,
  publishes: ['mute'],
  params: serialParams,
  body: resolutionSchema.extend({ clientKey: clientKeySchema }),
  answer: reportSchema,
});

export const reopenReport = httpCall({
  summary: 'Open a closed report again. What was hidden or muted stays so',
  method: 'POST',
  path: '/admin/reports/:id/reopen',
  ...adminWrite,
  params: serialParams,
  answer: reportSchema,
});

export const reportNotFound = phrase('report.notFound', 'The report was not found.');
export const subjectNotFound = phrase(
  'report.subjectNotFound',
  'What you are reporting was not found.',
);
export const reportingYourself = phrase('report.yourself', 'You cannot report yourself.');
export const alreadyClosed = phrase<{ name: string }>(
  'report.alreadyClosed',
  '{name} has already closed this report.',
);
export const notHideable = phrase(
  'report.notHideable',
  'Only chat messages and posts can be hidden.',
);
export const reportHandled = phrase('report.handled', 'Your report was dealt with');
export const actionWasTaken = phrase<{ name: string }>(
  'report.actionTaken',
  'The staff acted on your report about {name}. Thank you.',
);
export const reportWasReviewed = phrase<{ name: string }>(
  'report.reviewed',
  'The staff reviewed your report about {name} and closed it. Thank you.',
);
