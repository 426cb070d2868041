import type { FeedbackShelf } from '@rpg/contract/feedback';
import { useState } from 'react';

import { FeedbackCard } from '@/components/feedback/FeedbackCard';
import { ListPage } from '@/components/ui/ListPage';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useFeedbackInbox } from '@/lib/feedback/inbox';
import { itemsOf } from '@/lib/query/options';

const SHELVES: { value: FeedbackShelf; label: string }[] = [
  { value: 'open', label: 'Open' },
  { value: 'handled', label: 'Handled' },
];

const EMPTY = {
  open: { title: 'No open feedback', hint: 'What members send through Contact arrives here.' },
  handled: { title: 'Nothing handled yet', hint: 'Mark open feedback as handled to keep it here.' },
};

export default function FeedbackInboxRoute() {
  const [shelf, setShelf] = useState<FeedbackShelf>('open');
  const query = useFeedbackInbox(shelf);
  return (
    <ListPage
      title="Feedback"
      back="/admin"
      header={
        <SegmentedTabs label="Feedback" options={SHELVES} value={shelf} onChange={setShelf} />
      }
      query={query}
      items={itemsOf(query.data)}
      keyOf={({ id }) => id}
      renderItem={(feedback) => <FeedbackCard feedback={feedback} />}
      empty={{ icon: 'bulb-outline', ...EMPTY[shelf] }}
    />
  );
}
