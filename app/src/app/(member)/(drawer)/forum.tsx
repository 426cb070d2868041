import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { AdSlot } from '@/components/ads/AdSlot';
import { BoardCard } from '@/components/forum/lists/BoardCard';
import { ForumShortcuts } from '@/components/forum/lists/ForumShortcuts';
import { MarkReadDialog } from '@/components/forum/lists/MarkReadDialog';
import { ListPage } from '@/components/ui/ListPage';
import { boardsUnder } from '@/lib/forum/boards';
import { useCategories } from '@/lib/forum/use-forum';
import { useNow } from '@/lib/use-now';

export default function ForumScreen() {
  const categories = useCategories();
  const boards = categories.data?.items ?? [];
  const topBoards = boardsUnder(boards, null);
  const now = useNow();
  const [marking, setMarking] = useState(false);
  return (
    <>
      <ListPage
        title={t`Forum`}
        action={{
          icon: 'checkmark-done',
          label: t`Mark all read`,
          disabled: !boards.some(({ unread }) => unread),
          onPress: () => setMarking(true),
        }}
        headerExtra={<ForumShortcuts />}
        overlap={!topBoards[0]?.heading}
        query={categories}
        items={topBoards}
        keyOf={({ id }) => id}
        renderItem={(board) => <BoardCard board={board} boards={boards} now={now} />}
        empty={{
          icon: 'albums-outline',
          title: t`No boards yet`,
          hint: t`The team has not opened the forum. Check back later.`,
        }}
        trailer={<AdSlot />}
      />
      <MarkReadDialog visible={marking} onClose={() => setMarking(false)} />
    </>
  );
}
