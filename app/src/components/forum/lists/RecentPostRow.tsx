import { t } from '@lingui/core/macro';
import { isolate } from '@rpg/contract/bidi';
import { shownName } from '@rpg/contract/i18n';
import type { RecentPost } from '@rpg/contract/forum-shapes';
import { excerpt } from '@rpg/contract/text';
import { router } from 'expo-router';
import { memo } from 'react';

import { CardRow } from '@/components/ui/CardRow';
import { Initial } from '@/components/ui/Initial';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { formatRelative } from '@/lib/format/time';
import { postLink } from '@/lib/forum/places';

export const noRecentPosts = (): EmptyStateProps => ({
  icon: 'newspaper-outline',
  title: t`No posts yet`,
  hint: t`Open the forum and start the first thread.`,
  action: { label: t`Open the forum`, onPress: () => router.navigate('/forum') },
});

interface RecentPostRowProps {
  post: RecentPost;
  now: number;
  /** One of several in a card. */
  compact?: boolean;
  /** On the author's own page. */
  withoutAuthor?: boolean;
}

export const RecentPostRow = memo(function RecentPostRow({
  post,
  now,
  compact,
  withoutAuthor,
}: RecentPostRowProps) {
  const when = formatRelative(post.createdAt, now);
  return (
    <CardRow
      plain={compact}
      leading={!withoutAuthor && <Initial name={post.authorName} size={compact ? 40 : 48} />}
      title={post.threadTitle}
      titleLines={compact ? 1 : 2}
      subtitle={excerpt(post.body)}
      subtitleLines={compact ? 1 : 2}
      meta={withoutAuthor ? when : `${isolate(shownName(post.authorName))} · ${when}`}
      onPress={() => router.push(postLink(post))}
    />
  );
});
