import type { FeedbackStatus } from '@rpg/contract/feedback';
import { useState } from 'react';

import { FeedbackCard } from '@/components/feedback/FeedbackCard';
import { ListPage } from '@/components/ui/ListPage';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useFeedbackInbox } from '@/lib/feedback/inbox';
import { itemsOf } from '@/lib/query/options';

const STATUSES: { value: FeedbackStatus; label: string }[] = [
  { value: 'open', label: 'Open' },
  { value: 'handled', label: 'Handled' },
];

const EMPTY = {
  open: { title: 'No open feedback', hint: 'What members send through Contact arrives here.' },
  handled: { title: 'Nothing handled yet', hint: 'Mark open feedback as handled to keep it here.' },
};

export default function FeedbackInboxRoute() {
  const [status, setStatus] = useState<FeedbackStatus>('open');
  const query = useFeedbackInbox(status);
  return (
    <ListPage
      title="Feedback"
      back="/admin"
      header={
        <SegmentedTabs label="Feedback" options={STATUSES} value={status} onChange={setStatus} />
      }
      query={query}
      items={itemsOf(query.data)}
      keyOf={({ id }) => id}
      renderItem={(feedback) => <FeedbackCard feedback={feedback} />}
      empty={{ icon: 'bulb-outline', ...EMPTY[status] }}
    />
  );
}
