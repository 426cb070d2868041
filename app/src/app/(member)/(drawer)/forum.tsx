import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdSlot } from '@/components/ads/AdSlot';
import { BoardCard } from '@/components/forum/lists/BoardCard';
import { ForumShortcuts } from '@/components/forum/lists/ForumShortcuts';
import { MarkReadDialog } from '@/components/forum/lists/MarkReadDialog';
import { ListPage } from '@/components/ui/ListPage';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { boardsUnder } from '@/lib/forum/boards';
import { useCategories } from '@/lib/forum/use-forum';
import { useNow } from '@/lib/use-now';
import { space } from '@/theme/tokens';

export default function ForumScreen() {
  const categories = useCategories();
  const boards = categories.data?.items ?? [];
  const topBoards = boardsUnder(boards, null);
  // It would seem to belong to the heading above it.
  const firstAfterHeadings = topBoards.find(
    (board, at) => !board.heading && topBoards[at - 1]?.heading,
  );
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
        renderItem={(board) => (
          <View style={styles.row}>
            {board === firstAfterHeadings && <SectionTitle title={t`More boards`} />}
            <BoardCard board={board} boards={boards} now={now} />
          </View>
        )}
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

const styles = StyleSheet.create({ row: { gap: space.md } });
