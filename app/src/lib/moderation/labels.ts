import type { PublicKind } from '@rpg/contract/moderation';
import type { ReportFiling, ReportReason, SubjectKind } from '@rpg/contract/reports';

import { formatCount } from '../format/number';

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

export const countOf = (count: number, kind: PublicKind): string =>
  formatCount(count, SUBJECT_NOUNS[kind]);

/** The reason given most often, as the start of a mute's reason. */
export function commonReason(reports: Pick<ReportFiling, 'reason'>[]): string {
  const reasons = reports.map(({ reason }) => reason).filter((reason) => reason !== 'other');
  const votes = (reason: ReportReason) => reasons.filter((given) => given === reason).length;
  const [first] = [...reasons].sort((a, b) => votes(b) - votes(a));
  return first ? REASON_LABELS[first] : '';
}
