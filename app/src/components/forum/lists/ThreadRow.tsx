import { plural, t } from '@lingui/core/macro';
import type { ForumThread } from '@rpg/contract/forum-shapes';
import { router } from 'expo-router';
import { memo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardRow } from '@/components/ui/CardRow';
import { IconSquare } from '@/components/ui/IconSquare';
import { Initial } from '@/components/ui/Initial';
import { Wrap } from '@/components/ui/Wrap';
import { formatRelative } from '@/lib/format/time';
import { lastPostByline } from '@/lib/forum/labels';
import { listedThreadLink } from '@/lib/forum/places';

import { NewMark } from './NewMark';

interface ThreadRowProps {
  thread: ForumThread;
  now: number;
  /** In a list of many boards. */
  boardTitle?: string;
}

export const ThreadRow = memo(function ThreadRow({ thread, now, boardTitle }: ThreadRowProps) {
  const { authorName, unread, pinned, locked, following, hidden, pending } = thread;
  const replies = thread.postCount - 1;
  const last = lastPostByline(thread, now);
  const when = formatRelative(thread.lastPostAt, now);
  return (
    <CardRow
      leading={
        pinned ? <IconSquare icon="pin" size={40} round /> : <Initial name={authorName} size={40} />
      }
      title={thread.title}
      titleLines={2}
      meta={
        replies > 0
          ? t`${plural(replies, { one: '# reply', other: '# replies' })} · ${last}`
          : t`No replies yet · ${when}`
      }
      onPress={() => router.push(listedThreadLink(thread))}
      mark={unread && <NewMark />}
    >
      <Wrap>
        <AppText variant="small" tone="muted" numberOfLines={2}>
          {boardTitle ? t`${boardTitle} · by ${authorName}` : t`by ${authorName}`}
        </AppText>
        {pinned && <Badge label={t`Pinned`} tone="neutral" icon="pin" />}
        {locked && <Badge label={t`Locked`} tone="warning" icon="lock-closed" />}
        {following && <Badge label={t`Following`} tone="neutral" icon="bookmark" />}
        {hidden && <Badge label={t`Hidden`} tone="danger" icon="eye-off" />}
        {pending && <Badge label={t`Awaits approval`} tone="warning" icon="hourglass" />}
      </Wrap>
    </CardRow>
  );
});
