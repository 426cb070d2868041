import type { ReportStatus, Report } from '@rpg/contract/reports';
import { useState } from 'react';

import { ReportCard } from '@/components/moderation/ReportCard';
import { ResolutionSheet } from '@/components/moderation/ResolutionSheet';
import { ListPage } from '@/components/ui/ListPage';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { personIn } from '@/lib/admin/places';
import { useOpenReportCount } from '@/lib/admin/use-open-reports';
import { useReports } from '@/lib/moderation/queries';
import { itemsOf } from '@/lib/query/options';
import { useRouteParams } from '@/lib/use-route-params';

const TABS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
] as const;

const EMPTY = {
  open: {
    icon: 'checkmark-done-outline',
    tone: 'success',
    title: 'No open reports',
    hint: 'New ones appear here as they arrive.',
  },
  closed: {
    icon: 'archive-outline',
    title: 'No closed reports',
    hint: 'What you settle or dismiss is kept here.',
  },
} as const;

export default function ReportsScreen() {
  const about = personIn(useRouteParams<{ about?: string; name?: string }>());
  const [status, setStatus] = useState<ReportStatus>('open');
  const [acting, setActing] = useState<Report | null>(null);
  const query = useReports(status, about?.id);
  const open = useOpenReportCount();
  return (
    <>
      <ListPage
        title="Reports"
        subtitle={about ? `About ${about.name}` : open > 0 ? `${open} waiting` : undefined}
        back="/admin"
        header={
          <SegmentedTabs label="Reports" options={TABS} value={status} onChange={setStatus} />
        }
        query={query}
        items={itemsOf(query.data)}
        keyOf={({ id }) => id}
        renderItem={(item) => <ReportCard report={item} onAct={() => setActing(item)} />}
        empty={EMPTY[status]}
      />
      {acting && <ResolutionSheet report={acting} onClose={() => setActing(null)} />}
    </>
  );
}
