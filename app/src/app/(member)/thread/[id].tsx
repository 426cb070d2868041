import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { PostList } from '@/components/forum/PostList';
import { ThreadFooter } from '@/components/forum/ThreadFooter';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { threadByline } from '@/lib/forum/labels';
import { categoryLink, placeOf } from '@/lib/forum/places';
import { useThreadPage } from '@/lib/forum/use-forum';
import { useRouteParams } from '@/lib/use-route-params';

export default function ThreadScreen() {
  const { id, ...address } = useRouteParams<{ id: string; post?: string; page?: string }>();
  const place = placeOf(address);
  const { query, thread, pageCount } = useThreadPage(id, place);
  const scroller = useRef<ScrollView>(null);
  const scrollTo = (y: number) =>
    requestAnimationFrame(() => scroller.current?.scrollTo({ y, animated: false }));

  function turnTo(page: number) {
    router.setParams({ page: String(page), post: undefined });
    scrollTo(0);
  }

  return (
    <Page
      title={thread?.title ?? t`Thread`}
      subtitle={thread && threadByline(thread)}
      back={thread ? categoryLink(thread.categoryId) : '/forum'}
      onRefresh={query.refetch}
      scrollRef={scroller}
      footer={
        pageCount !== undefined && (
          <ThreadFooter
            page={query.data?.page ?? ('page' in place ? place.page : undefined)}
            pageCount={pageCount}
            onTurn={turnTo}
            onReply={() => router.push({ pathname: '/compose/reply/[id]', params: { id } })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(page) => (
          <PostList
            key={address.post}
            page={page}
            markedId={address.post}
            onMarkPlaced={scrollTo}
          />
        )}
      </QueryView>
    </Page>
  );
}
