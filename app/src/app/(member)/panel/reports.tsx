import { plural, t } from '@lingui/core/macro';
import type { ReportStatus, Report } from '@rpg/contract/reports';
import { useState } from 'react';

import { ReportCard } from '@/components/moderation/ReportCard';
import { ResolutionSheet } from '@/components/moderation/ResolutionSheet';
import { ListPage } from '@/components/ui/ListPage';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { aboutLabel, personIn } from '@/lib/admin/places';
import { useOpenReportCount } from '@/lib/admin/use-open-reports';
import { useReports } from '@/lib/moderation/queries';
import { itemsOf } from '@/lib/query/options';
import { useRouteParams } from '@/lib/use-route-params';

const tabs = () =>
  [
    { value: 'open', label: t`Open` },
    { value: 'closed', label: t`Closed` },
  ] as const;

const emptyStates = () =>
  ({
    open: {
      icon: 'checkmark-done-outline',
      tone: 'success',
      title: t`No open reports`,
      hint: t`New ones appear here as they arrive.`,
    },
    closed: {
      icon: 'archive-outline',
      title: t`No closed reports`,
      hint: t`What you settle or dismiss is kept here.`,
    },
  }) as const;

export default function ReportsScreen() {
  const about = personIn(useRouteParams<{ about?: string; name?: string }>());
  const [status, setStatus] = useState<ReportStatus>('open');
  const [acting, setActing] = useState<Report | null>(null);
  const query = useReports(status, about?.id);
  const open = useOpenReportCount();
  const reports = itemsOf(query.data);
  return (
    <>
      <ListPage
        title={t`Reports`}
        subtitle={
          about
            ? aboutLabel(about)
            : open > 0
              ? plural(open, { one: '# waiting', other: '# waiting' })
              : undefined
        }
        back="/admin"
        header={
          <SegmentedTabs label={t`Reports`} options={tabs()} value={status} onChange={setStatus} />
        }
        query={query}
        items={reports}
        keyOf={({ id }) => id}
        renderItem={(item) => <ReportCard report={item} onAct={() => setActing(item)} />}
        empty={emptyStates()[status]}
      />
      {acting && (
        <ResolutionSheet
          report={reports.find(({ id }) => id === acting.id) ?? acting}
          onClose={() => setActing(null)}
        />
      )}
    </>
  );
}
