import type { PublicKind, ReportReason, SubjectKind } from '@rpg/contract/moderation';

export const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  harassment: 'Harassment',
  offensive: 'Offensive content',
  cheating: 'Cheating or scam',
  other: 'Something else',
};

export const SUBJECT_NOUNS: Record<SubjectKind, string> = {
  chat: 'message',
  post: 'post',
  pm: 'private message',
  member: 'member',
};

/** Chat messages are blocked and posts are hidden, as members see it said. */
export const HIDING_WORDS = {
  chat: { hide: 'Block', hidden: 'Blocked', restore: 'Unblock', restored: 'Unblocked' },
  post: { hide: 'Hide', hidden: 'Hidden', restore: 'Restore', restored: 'Restored' },
} as const satisfies Record<PublicKind, object>;
