import { t } from '@lingui/core/macro';
import type { Overview } from '@rpg/contract/admin';

import { useOpenReportCount } from '@/lib/admin/use-open-reports';

import { PanelMenu } from './PanelMenu';

/** What waits for staff. */
export function PanelQueues({ overview }: { overview: Overview | undefined }) {
  const openReports = useOpenReportCount();
  return (
    <PanelMenu
      entries={[
        { label: t`Reports`, icon: 'flag-outline', screen: 'reports', count: openReports },
        {
          label: t`Feedback`,
          icon: 'bulb-outline',
          screen: 'feedback',
          count: overview?.newFeedback,
        },
        {
          label: t`Crashes`,
          hint: t`Counted over 24 hours`,
          icon: 'bug-outline',
          screen: 'crashes',
          count: overview?.recentCrashes,
        },
      ]}
    />
  );
}
