import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';

import { OpenQuoted } from '@/components/markup/Markup';
import { PageFrame } from '@/components/ui/PageFrame';
import { findPost } from '@/lib/forum/actions';
import { cachedPages } from '@/lib/forum/cache';
import { threadByline } from '@/lib/forum/labels';
import { categoryLink, placeOf, postLink, type ThreadAddress } from '@/lib/forum/places';
import { useThread } from '@/lib/forum/use-thread';
import { useRefreshOnFocus } from '@/lib/query/use-refresh-on-focus';

import { PostScroller } from './PostScroller';
import { ThreadFooter } from './ThreadFooter';
import { ThreadMenu } from './ThreadMenu';

export function ThreadView({ id, address }: { id: string; address: ThreadAddress }) {
  const place = placeOf(address);
  const { query, opening, known } = useThread(id, place);
  useRefreshOnFocus(query);
  const [menuOpen, setMenuOpen] = useState(false);
  const [jumps, setJumps] = useState(0);

  const jump = useCallback((to: ThreadAddress) => {
    router.setParams({ page: undefined, post: undefined, ...to });
    setJumps((count) => count + 1);
  }, []);
  const turnTo = (page: number) => jump({ page: String(page) });

  const openQuoted = useCallback(
    async (postId: string) => {
      const held = cachedPages(id).flatMap(({ items }) => items);
      const post = held.find((one) => one.id === postId) ?? (await findPost(postId));
      if (post?.threadId === id) jump({ post: postId });
      else if (post) router.push(postLink(post));
    },
    [id, jump],
  );

  return (
    <PageFrame
      title={known?.thread.title ?? t`Thread`}
      subtitle={known && threadByline(known.thread, known.board.title)}
      back={known ? categoryLink(known.board.id) : '/forum'}
      overlap={false}
      action={
        known && {
          icon: 'ellipsis-vertical',
          label: t`Thread options`,
          onPress: () => setMenuOpen(true),
        }
      }
      onRefresh={query.refetch}
      footer={
        known && (
          <ThreadFooter
            known={known}
            page={query.data?.page ?? opening?.page}
            onTurn={turnTo}
            onReplied={(post) => jump({ post: post.id })}
          />
        )
      }
    >
      {(frame) => (
        <OpenQuoted value={openQuoted}>
          <PostScroller
            threadId={id}
            query={query}
            opening={opening}
            visit={JSON.stringify([place, jumps])}
            frame={frame}
            onTurn={turnTo}
            onGoTo={(post) => jump({ post })}
          />
          {known && (
            <ThreadMenu page={known} visible={menuOpen} onClose={() => setMenuOpen(false)} />
          )}
        </OpenQuoted>
      )}
    </PageFrame>
  );
}
