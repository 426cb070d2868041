import { t } from '@lingui/core/macro';
import { threadChanged } from '@rpg/contract/forum';
import type { ThreadPage } from '@rpg/contract/forum-shapes';
import { useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { FloatingChip } from '@/components/ui/FloatingChip';
import { PillButton } from '@/components/ui/PillButton';
import { QueryState } from '@/components/ui/QueryView';
import { useReadMark } from '@/lib/forum/read-marks';
import type { Opening } from '@/lib/forum/use-thread';
import type { QueryLike } from '@/lib/query-phase';
import { useServerEvent } from '@/lib/socket/hooks';
import { space } from '@/theme/tokens';

import { PostCard } from './PostCard';
import { PostMenu } from './PostMenu';
import { ThreadNotes, UnreadDivider } from './ThreadNotes';
import { useDrawnPosts } from './use-drawn-posts';
import { usePostScroll } from './use-post-scroll';

// The header has two lines for the title.
const LONGEST_HEADER_TITLE = 36;
const HEAD = 'head';

interface PostScrollerProps {
  threadId: string;
  query: QueryLike<ThreadPage>;
  opening: Opening | undefined;
  /** Changes whenever the member asks for a place, even the same one. */
  visit: string;
  frame: ScrollViewProps;
  onTurn: (page: number) => void;
  onGoTo: (postId: string) => void;
}

export function PostScroller(props: PostScrollerProps) {
  const { threadId, query, opening, visit, frame, onTurn, onGoTo } = props;
  const { data: page } = query;
  const posts = page?.items ?? [];
  const rows = useDrawnPosts(page, opening?.postId);
  const waiting = rows.filter(({ heldHeight }) => heldHeight).length;
  const rowIds = [HEAD, ...posts.map(({ id }) => id)];
  const { scroller, scrolling, rowProps, release, seenId } = usePostScroll(
    rowIds,
    // The notes above a page's first post stay in sight.
    opening?.postId === posts[0]?.id ? HEAD : opening?.postId,
    visit,
    waiting,
  );
  const [menuPostId, setMenuPostId] = useState<string | null>(null);
  useReadMark(page, waiting === 0 ? seenId : undefined);

  // The first post that came while the thread was open, until the member gets to it.
  const [arrivedId, setArrivedId] = useState<string | null>(null);
  useServerEvent(threadChanged, ({ change, postId, ...event }) => {
    if (event.threadId !== threadId) return;
    const isAwaited = postId === opening?.postId || !page;
    if (!isAwaited) release();
    if (change === 'post' && !isAwaited) setArrivedId((held) => held ?? postId);
    if (change === 'delete' && postId === arrivedId) setArrivedId(null);
  });
  const arrivedAt = rowIds.indexOf(arrivedId ?? '');
  const isReached = arrivedAt > 0 && arrivedAt <= rowIds.indexOf(seenId ?? '');
  if (arrivedId && (isReached || arrivedId === opening?.postId)) setArrivedId(null);
  const hasNextPage = !!page && page.page < page.pageCount;
  const missingPost = opening?.reason === 'missingPost';

  return (
    <>
      <ScrollView
        {...frame}
        {...scrolling}
        ref={scroller}
        onScroll={(event) => {
          frame.onScroll?.(event);
          scrolling.onScroll?.(event);
        }}
        contentContainerStyle={[frame.contentContainerStyle, styles.gapless]}
      >
        <View {...rowProps(HEAD)} style={styles.head}>
          {/* With the gap, this puts room above whatever follows, and none if nothing does. */}
          <View />
          <QueryState query={query}>
            {(loaded) => <ThreadNotes page={loaded} missingPost={missingPost} />}
          </QueryState>
        </View>
        {page &&
          rows.map(({ post, heldHeight }) => {
            const { id, position } = post;
            const { title } = page.thread;
            const reason = id === opening?.postId ? opening.reason : undefined;
            return (
              <View key={id} {...rowProps(id)} style={styles.row}>
                {reason === 'unread' && position > 1 && <UnreadDivider />}
                {heldHeight ? (
                  <View style={{ height: heldHeight }} />
                ) : (
                  <PostCard
                    post={post}
                    author={page.authors.find((author) => author.id === post.authorId)}
                    heading={
                      position === 1 && title.length > LONGEST_HEADER_TITLE ? title : undefined
                    }
                    marked={reason === 'link'}
                    canModerate={page.board.canModerate}
                    onOpenMenu={setMenuPostId}
                  />
                )}
              </View>
            );
          })}
        {hasNextPage && (
          <PillButton
            label={t`Read on`}
            variant="secondary"
            icon="arrow-down"
            onPress={() => onTurn(page.page + 1)}
            style={styles.next}
          />
        )}
      </ScrollView>
      {!!arrivedId && (arrivedAt > 0 || hasNextPage) && (
        <FloatingChip label={t`New posts`} edge="bottom" onPress={() => onGoTo(arrivedId)} />
      )}
      {page && <PostMenu page={page} postId={menuPostId} onClose={() => setMenuPostId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  gapless: { gap: 0, paddingTop: 0 },
  head: { gap: space.md },
  row: { paddingTop: space.md },
  next: { marginTop: space.md },
});
