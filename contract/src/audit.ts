import { z } from 'zod';

import { httpCall } from './call';
import { personSchema } from './moderation';
import { codedSchema } from './phrase';
import { externalIdSchema, listOf, pageQuery, timeSchema } from './shapes';

/** Every action that the log records, under the topic by which it is filtered. */
export const AUDIT_TOPICS = {
  moderation: [
    'chat.block',
    'chat.unblock',
    'slowMode.set',
    'slowMode.end',
    'notice.pin',
    'notice.unpin',
    'post.hide',
    'post.restore',
    'post.approve',
    'thread.pin',
    'thread.unpin',
    'thread.lock',
    'thread.unlock',
    'thread.move',
    'thread.retitle',
    'thread.hide',
    'thread.restore',
    'bulkRemoval.apply',
    'bulkRemoval.revoke',
    'mute.apply',
    'mute.revoke',
  ],
  bans: ['ban.apply', 'ban.lift'],
  reports: ['report.settle', 'report.dismiss', 'report.reopen'],
  gameLinks: ['gameLink.move', 'gameLink.remove'],
  views: ['member.view'],
  pushes: ['push.send'],
  exemptions: ['exemption.grant', 'exemption.revoke'],
  feedback: ['feedback.handle', 'feedback.reopen'],
  erasures: ['member.erase', 'erasure.decline'],
} as const;

/** The id of the actor in what is done by a command or with the ingest key. */
export const OWNER_ID = 'The owner';

export type AuditTopic = keyof typeof AUDIT_TOPICS;
export type AuditAction = (typeof AUDIT_TOPICS)[AuditTopic][number];

const auditEntrySchema = z.object({
  id: z.string(),
  createdAt: timeSchema,
  actor: personSchema,
  action: z.string(),
  target: personSchema.nullable(),
  /** Such as `chat:12`. */
  subject: z.string().nullable(),
  detail: z.string().nullable(),
  detailPhrase: codedSchema.nullable(),
});

export type AuditEntry = z.infer<typeof auditEntrySchema>;

const auditFilterSchema = z.object({
  topic: z.enum(Object.keys(AUDIT_TOPICS) as [AuditTopic, ...AuditTopic[]]).optional(),
  actorId: externalIdSchema.optional(),
  targetId: externalIdSchema.optional(),
});

export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const listAudit = httpCall({
  summary: 'Who did what to whom and when, newest first',
  method: 'GET',
  path: '/admin/audit',
  access: ['audit'],
  query: pageQuery.extend(auditFilterSchema.shape),
  answer: listOf(auditEntrySchema),
});
