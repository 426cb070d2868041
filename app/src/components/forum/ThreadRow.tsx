import { plural, t } from '@lingui/core/macro';
import type { ForumThread } from '@rpg/contract/forum-shapes';

import { CardRow } from '@/components/ui/CardRow';
import { Initial } from '@/components/ui/Initial';
import { formatRelative } from '@/lib/format/time';

interface ThreadRowProps {
  thread: ForumThread;
  now: number;
  onOpen: () => void;
}

export function ThreadRow({ thread, now, onOpen }: ThreadRowProps) {
  const { authorName, lastPosterName } = thread;
  const replies = thread.postCount - 1;
  const when = formatRelative(thread.lastPostAt, now);
  return (
    <CardRow
      leading={<Initial name={thread.authorName} />}
      title={thread.title}
      titleLines={2}
      subtitle={t`by ${authorName}`}
      subtitleLines={1}
      meta={
        replies > 0
          ? t`${plural(replies, { one: '# reply', other: '# replies' })} · ${lastPosterName}, ${when}`
          : t`No replies yet · ${when}`
      }
      onPress={onOpen}
    />
  );
}
