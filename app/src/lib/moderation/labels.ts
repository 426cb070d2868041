import { msg, plural, t } from '@lingui/core/macro';
import type { PublicKind } from '@rpg/contract/moderation';
import type { ReportFiling, ReportReason } from '@rpg/contract/reports';
import { muteLength } from '@rpg/contract/sanctions';

export const REASON_LABELS = {
  spam: msg`Spam`,
  harassment: msg`Harassment`,
  offensive: msg`Offensive content`,
  cheating: msg`Cheating or scam`,
  other: msg`Something else`,
} satisfies Record<ReportReason, object>;

const chatWords = () => ({
  hide: t`Block`,
  restore: t`Unblock`,
  hidden: t`Blocked`,
  hideOne: t`Block message`,
  restoreOne: t`Unblock message`,
  hideThis: t`Block this message`,
  hideRecent: t`Block recent messages`,
  hideTheirRecent: t`Block their recent chat messages`,
  none: t`No messages yet`,
  hideCount: (count: number) =>
    plural(count, { one: 'Block # message', other: 'Block # messages' }),
  hiddenCount: (count: number) =>
    plural(count, { one: '# message blocked', other: '# messages blocked' }),
  visibleCount: (count: number) =>
    plural(count, { one: '# message still visible', other: '# messages still visible' }),
  restored: t`The message is unblocked.`,
});

const postWords = (): ReturnType<typeof chatWords> => ({
  hide: t`Hide`,
  restore: t`Restore`,
  hidden: t`Hidden`,
  hideOne: t`Hide post`,
  restoreOne: t`Restore post`,
  hideThis: t`Hide this post`,
  hideRecent: t`Hide recent posts`,
  hideTheirRecent: t`Hide their recent posts`,
  none: t`No posts yet`,
  hideCount: (count) => plural(count, { one: 'Hide # post', other: 'Hide # posts' }),
  hiddenCount: (count) => plural(count, { one: '# post hidden', other: '# posts hidden' }),
  visibleCount: (count) =>
    plural(count, { one: '# post still visible', other: '# posts still visible' }),
  restored: t`The post is restored.`,
});

/** Chat messages are blocked, and posts are hidden. */
export const wordsFor = (kind: PublicKind) => (kind === 'chat' ? chatWords() : postWords());

export function formatMuteLength(minutes: number): string {
  const { unit, count } = muteLength(minutes);
  if (unit === 'day') return plural(count, { one: '# day', other: '# days' });
  if (unit === 'hour') return plural(count, { one: '# hour', other: '# hours' });
  return plural(count, { one: '# minute', other: '# minutes' });
}

/** The reason given most often, as the start of a mute's reason. */
export function commonReason(filings: Pick<ReportFiling, 'reason'>[]): string {
  const reasons = filings.map(({ reason }) => reason).filter((reason) => reason !== 'other');
  const votes = (reason: ReportReason) => reasons.filter((given) => given === reason).length;
  const [first] = [...reasons].sort((a, b) => votes(b) - votes(a));
  return first ? t(REASON_LABELS[first]) : '';
}
