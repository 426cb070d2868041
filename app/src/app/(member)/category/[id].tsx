import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';

import { AdSlot } from '@/components/ads/AdSlot';
import { BoardCard } from '@/components/forum/lists/BoardCard';
import { MarkReadDialog } from '@/components/forum/lists/MarkReadDialog';
import { ThreadRow } from '@/components/forum/lists/ThreadRow';
import { WebsiteAwayNote } from '@/components/forum/WebsiteAwayNote';
import { IconButton } from '@/components/ui/IconButton';
import { ListPage } from '@/components/ui/ListPage';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { WriteLockNote } from '@/components/writing/WriteLockNote';
import { fetchThreadAhead } from '@/lib/forum/ahead';
import { boardsUnder } from '@/lib/forum/boards';
import { threadCountLabel } from '@/lib/forum/labels';
import { categoryLink } from '@/lib/forum/places';
import { useCategories, useThreads } from '@/lib/forum/use-forum';
import { itemsOf } from '@/lib/query/options';
import { useNow } from '@/lib/use-now';
import { useRouteParams } from '@/lib/use-route-params';
import { useWriteLock } from '@/lib/writing/use-write-lock';

export default function CategoryScreen() {
  const { id } = useRouteParams<{ id: string }>();
  const boards = useCategories().data?.items ?? [];
  const board = boards.find((one) => one.id === id);
  const subBoards = boardsUnder(boards, id);
  const threads = useThreads(id);
  const locked = useWriteLock() !== null;
  const now = useNow();
  const [marking, setMarking] = useState(false);
  const compose = () => router.push({ pathname: '/compose/thread/[id]', params: { id } });
  const search = () => router.push({ pathname: '/search', params: { board: id } });

  const header = board && (board.asOf || board.ownThreads || subBoards.length > 0) && (
    <>
      <WebsiteAwayNote board={board} />
      {board.ownThreads && (
        <Notice
          icon="shield-outline"
          message={t`Each thread here is seen only by its author and the board’s moderators.`}
        />
      )}
      {subBoards.map((below) => (
        <BoardCard key={below.id} board={below} boards={boards} now={now} />
      ))}
    </>
  );
  const empty = {
    icon: 'chatbubbles-outline',
    title: t`No threads yet`,
    hint: board?.canPost ? t`Start the first one.` : undefined,
  } as const;

  return (
    <>
      <ListPage
        title={board?.title ?? t`Forum`}
        subtitle={board && !board.heading ? threadCountLabel(board.threadCount) : undefined}
        back={board?.parentId ? categoryLink(board.parentId) : '/forum'}
        aside={
          board?.unread && (
            <IconButton
              icon="checkmark-done"
              label={t`Mark all read`}
              variant="onBrand"
              onPress={() => setMarking(true)}
            />
          )
        }
        action={board && { icon: 'search', label: t`Search this board`, onPress: search }}
        overlap={!subBoards[0]?.heading}
        live
        query={threads}
        items={itemsOf(threads.data)}
        keyOf={(thread) => thread.id}
        fetchAhead={fetchThreadAhead}
        renderItem={(thread) => <ThreadRow thread={thread} now={now} />}
        header={header}
        empty={subBoards.length > 0 ? undefined : empty}
        trailer={<AdSlot />}
        footer={
          board?.canPost &&
          !board.heading && (
            <>
              <WriteLockNote />
              <PillButton label={t`New thread`} icon="add" disabled={locked} onPress={compose} />
            </>
          )
        }
      />
      <MarkReadDialog visible={marking} board={board} onClose={() => setMarking(false)} />
    </>
  );
}
