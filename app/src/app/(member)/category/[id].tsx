import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { AdSlot } from '@/components/ads/AdSlot';
import { ThreadRow } from '@/components/forum/ThreadRow';
import { ListPage } from '@/components/ui/ListPage';
import { PillButton } from '@/components/ui/PillButton';
import { WriteLockNote } from '@/components/writing/WriteLockNote';
import { threadCountLabel } from '@/lib/forum/labels';
import { threadLink } from '@/lib/forum/places';
import { useCategory, useThreads } from '@/lib/forum/use-forum';
import { itemsOf } from '@/lib/query/options';
import { useNow } from '@/lib/use-now';
import { useWriteLock } from '@/lib/writing/use-write-lock';
import { useRouteParams } from '@/lib/use-route-params';

export default function CategoryScreen() {
  const { id } = useRouteParams<{ id: string }>();
  const category = useCategory(id);
  const threads = useThreads(id);
  const locked = useWriteLock() !== null;
  const now = useNow();
  const compose = () => router.push({ pathname: '/compose/thread/[id]', params: { id } });
  return (
    <ListPage
      title={category?.title ?? t`Forum`}
      subtitle={category && threadCountLabel(category.threadCount)}
      back="/forum"
      query={threads}
      items={itemsOf(threads.data)}
      keyOf={(thread) => thread.id}
      renderItem={(thread) => (
        <ThreadRow thread={thread} now={now} onOpen={() => router.push(threadLink(thread.id))} />
      )}
      empty={{
        icon: 'chatbubbles-outline',
        title: t`No threads yet`,
        hint: t`Start the first one.`,
      }}
      trailer={<AdSlot />}
      footer={
        category && (
          <>
            <WriteLockNote />
            <PillButton label={t`New thread`} icon="add" disabled={locked} onPress={compose} />
          </>
        )
      }
    />
  );
}
