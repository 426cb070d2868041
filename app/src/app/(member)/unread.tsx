import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { MarkReadDialog } from '@/components/forum/lists/MarkReadDialog';
import { ThreadRow } from '@/components/forum/lists/ThreadRow';
import { ListPage } from '@/components/ui/ListPage';
import { fetchThreadAhead } from '@/lib/forum/ahead';
import { useBoardTitles, useUnreadThreads } from '@/lib/forum/use-forum';
import { itemsOf } from '@/lib/query/options';
import { useNow } from '@/lib/use-now';

export default function UnreadScreen() {
  const unread = useUnreadThreads();
  const threads = itemsOf(unread.data);
  const titles = useBoardTitles();
  const now = useNow();
  const [marking, setMarking] = useState(false);
  return (
    <>
      <ListPage
        title={t`Unread`}
        subtitle={t`Threads that you follow come first`}
        back="/forum"
        action={{
          icon: 'checkmark-done',
          label: t`Mark all read`,
          disabled: threads.length === 0,
          onPress: () => setMarking(true),
        }}
        live
        query={unread}
        items={threads}
        keyOf={({ id }) => id}
        fetchAhead={fetchThreadAhead}
        renderItem={(thread) => (
          <ThreadRow thread={thread} boardTitle={titles.get(thread.categoryId)} now={now} />
        )}
        empty={{
          icon: 'checkmark-done',
          title: t`You have read everything`,
          hint: t`Threads with new posts appear here.`,
        }}
      />
      <MarkReadDialog visible={marking} onClose={() => setMarking(false)} />
    </>
  );
}
