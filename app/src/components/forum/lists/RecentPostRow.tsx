import { t } from '@lingui/core/macro';
import { isolate } from '@rpg/contract/bidi';
import { shownName } from '@rpg/contract/i18n';
import type { RecentPost } from '@rpg/contract/forum-shapes';
import { excerpt } from '@rpg/contract/text';

import { CardRow } from '@/components/ui/CardRow';
import { Initial } from '@/components/ui/Initial';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { formatRelative } from '@/lib/format/time';

export const noRecentPosts = (): EmptyStateProps => ({
  icon: 'newspaper-outline',
  title: t`No posts yet`,
  hint: t`Open the forum and start the first thread.`,
});

interface RecentPostRowProps {
  post: RecentPost;
  now: number;
  onOpen: () => void;
  /** One of several in a card. */
  compact?: boolean;
}

export function RecentPostRow({ post, now, onOpen, compact }: RecentPostRowProps) {
  return (
    <CardRow
      plain={compact}
      leading={<Initial name={post.authorName} size={compact ? 40 : 48} />}
      title={post.threadTitle}
      titleLines={compact ? 1 : 2}
      subtitle={excerpt(post.body)}
      subtitleLines={compact ? 1 : 2}
      meta={`${isolate(shownName(post.authorName))} · ${formatRelative(post.createdAt, now)}`}
      onPress={onOpen}
    />
  );
}
