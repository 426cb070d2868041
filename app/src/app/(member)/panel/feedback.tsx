import { t } from '@lingui/core/macro';
import type { FeedbackStatus } from '@rpg/contract/feedback';
import { useState } from 'react';

import { FeedbackCard } from '@/components/feedback/FeedbackCard';
import { ListPage } from '@/components/ui/ListPage';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useFeedbackInbox } from '@/lib/feedback/inbox';
import { itemsOf } from '@/lib/query/options';

const statuses = (): { value: FeedbackStatus; label: string }[] => [
  { value: 'open', label: t`Open` },
  { value: 'handled', label: t`Handled` },
];

const emptyStates = () => ({
  open: { title: t`No open feedback`, hint: t`What members send through Contact arrives here.` },
  handled: {
    title: t`Nothing handled yet`,
    hint: t`Mark open feedback as handled to keep it here.`,
  },
});

export default function FeedbackInboxRoute() {
  const [status, setStatus] = useState<FeedbackStatus>('open');
  const query = useFeedbackInbox(status);
  return (
    <ListPage
      title={t`Feedback`}
      back="/admin"
      header={
        <SegmentedTabs
          label={t`Feedback`}
          options={statuses()}
          value={status}
          onChange={setStatus}
        />
      }
      query={query}
      items={itemsOf(query.data)}
      keyOf={({ id }) => id}
      renderItem={(feedback) => <FeedbackCard feedback={feedback} />}
      empty={{ icon: 'bulb-outline', ...emptyStates()[status] }}
    />
  );
}
