import { LinkHealth } from '@/components/admin/overview/LinkHealth';
import { PanelMenu, TOOLS } from '@/components/admin/overview/PanelMenu';
import { PlayersChart } from '@/components/admin/overview/PlayersChart';
import { SearchButton } from '@/components/admin/overview/SearchButton';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StaleLine } from '@/components/ui/StaleLine';
import { failingLinks } from '@/lib/admin/link-labels';
import { useOverview } from '@/lib/admin/queries';
import { useOpenReportCount } from '@/lib/admin/use-open-reports';
import { queryPhase } from '@/lib/query-phase';

export default function AdminOverviewScreen() {
  const query = useOverview();
  const overview = query.data;
  const phase = queryPhase(query);
  const openReports = useOpenReportCount();
  const failing = overview && failingLinks(overview.links);
  return (
    <Page
      title="Admin panel"
      counters={[
        { label: 'Online', value: overview?.online },
        { label: 'Muted', value: overview?.muted },
        { label: 'Ad-locked', value: overview?.adLocked },
      ]}
      headerExtra={<SearchButton />}
      onRefresh={query.refetch}
    >
      {phase === 'failed' && <ErrorState compact error={query.error} onRetry={query.refetch} />}
      <StaleLine query={query} />
      <PanelMenu
        entries={[
          { label: 'Reports', icon: 'flag-outline', href: '/panel/reports', count: openReports },
          {
            label: 'Feedback',
            icon: 'bulb-outline',
            href: '/panel/feedback',
            count: overview?.newFeedback,
          },
          {
            label: 'Crashes',
            hint: 'Counted over 24 hours',
            icon: 'bug-outline',
            href: '/panel/crashes',
            count: overview?.recentCrashes,
          },
        ]}
      />
      {failing && <Notice tone="danger" message={failing} />}
      {overview?.badEdits.map((problem) => (
        <Notice key={problem} tone="warning" title="An edit is not in service" message={problem} />
      ))}
      <PanelMenu entries={TOOLS} />
      {phase === 'loading' && <LoadingState compact />}
      {overview && (
        <>
          <SectionTitle title="Players in the last 24 hours" />
          <PlayersChart overview={overview} />
          <SectionTitle title="Links" />
          <LinkHealth links={overview.links} now={Date.parse(overview.now)} />
        </>
      )}
    </Page>
  );
}
