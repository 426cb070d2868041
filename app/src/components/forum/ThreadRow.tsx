import type { ForumThread } from '@rpg/contract/forum-shapes';

import { CardRow } from '@/components/ui/CardRow';
import { Initial } from '@/components/ui/Initial';
import { formatCount } from '@/lib/format/number';
import { formatRelative } from '@/lib/format/time';

interface ThreadRowProps {
  thread: ForumThread;
  now: number;
  onOpen: () => void;
}

export function ThreadRow({ thread, now, onOpen }: ThreadRowProps) {
  const replies = thread.postCount - 1;
  const when = formatRelative(thread.lastPostAt, now);
  return (
    <CardRow
      leading={<Initial name={thread.authorName} />}
      title={thread.title}
      titleLines={2}
      subtitle={`by ${thread.authorName}`}
      subtitleLines={1}
      meta={
        replies > 0
          ? `${formatCount(replies, 'reply', 'replies')} · ${thread.lastPosterName}, ${when}`
          : `No replies yet · ${when}`
      }
      onPress={onOpen}
    />
  );
}
