import type { ForumCategory, ForumThread } from '@rpg/contract/forum-shapes';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardRow } from '@/components/ui/CardRow';
import { Glyph } from '@/components/ui/Glyph';
import { IconSquare } from '@/components/ui/IconSquare';
import { Initial } from '@/components/ui/Initial';
import { Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Touchable } from '@/components/ui/Touchable';
import { formatRelative } from '@/lib/format/time';
import { boardsUnder } from '@/lib/forum/boards';
import { lastPostByline, threadCountLabel } from '@/lib/forum/labels';
import { categoryLink, postLink, threadLink } from '@/lib/forum/places';
import { useLargeText } from '@/theme/large-text';
import { space } from '@/theme/tokens';

import { NewMark } from './NewMark';

interface BoardCardProps {
  board: ForumCategory;
  /** All that the member may read. */
  boards: ForumCategory[];
  now: number;
}

const ICON_SIZE = 40;

function LastPostRow({ thread, now }: { thread: ForumThread; now: number }) {
  const { id, title, unread, lastPostId } = thread;
  const byline = lastPostByline(thread, now);
  const large = useLargeText();
  const lines = large ? 2 : 1;
  return (
    <Touchable
      onPress={() =>
        router.push(unread ? threadLink(id) : postLink({ id: lastPostId, threadId: id }))
      }
      style={styles.row}
    >
      {!large && (
        <View style={styles.lead}>
          <Initial name={thread.lastPosterName} size={28} />
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="small" bold={unread} numberOfLines={lines}>
          {title}
        </AppText>
        <AppText variant="meta" tone="muted" numberOfLines={lines}>
          {byline}
        </AppText>
      </View>
    </Touchable>
  );
}

function SubBoardRow({ board, now }: { board: ForumCategory; now: number }) {
  const { latestThread: latest } = board;
  const facts = [
    !board.heading && threadCountLabel(board.threadCount),
    latest && formatRelative(latest.lastPostAt, now),
  ];
  return (
    <Touchable onPress={() => router.push(categoryLink(board.id))} style={styles.row}>
      <View style={styles.lead}>
        <Glyph name="return-down-forward" />
      </View>
      <View style={styles.words}>
        <AppText variant="small" bold>
          {board.title}
        </AppText>
        <AppText variant="meta" tone="muted" numberOfLines={1}>
          {[...facts, latest?.title].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {board.unread ? <NewMark /> : <Glyph name="chevron-forward" size={18} />}
    </Touchable>
  );
}

export const BoardCard = memo(function BoardCard({ board, boards, now }: BoardCardProps) {
  const subBoards = boardsUnder(boards, board.id);
  if (board.heading) {
    return (
      <View style={styles.section}>
        <SectionTitle title={board.title} />
        {subBoards.map((below) => (
          <BoardCard key={below.id} board={below} boards={boards} now={now} />
        ))}
      </View>
    );
  }

  const { unread, latestThread, threadCount } = board;
  const icon = board.ownThreads ? 'shield' : 'albums';
  return (
    <Panel rows>
      <CardRow
        plain
        leading={
          <IconSquare
            icon={unread ? icon : `${icon}-outline`}
            tone={unread ? 'accent' : 'neutral'}
            size={ICON_SIZE}
          />
        }
        title={board.title}
        subtitle={board.description}
        subtitleLines={2}
        meta={threadCountLabel(threadCount)}
        mark={unread && <NewMark />}
        chevron={!unread}
        onPress={() => router.push(categoryLink(board.id))}
      />
      {latestThread && <LastPostRow thread={latestThread} now={now} />}
      {subBoards.map((below) => (
        <SubBoardRow key={below.id} board={below} now={now} />
      ))}
    </Panel>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  section: { gap: space.md },
  lead: { width: ICON_SIZE, alignItems: 'center' },
  words: { flex: 1 },
});
