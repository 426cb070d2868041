import { t } from '@lingui/core/macro';
import { meets } from '@rpg/contract/groups';
import { OVERVIEW_FIGURES } from '@rpg/contract/admin';
import { router } from 'expo-router';

import { LinkHealth } from '@/components/admin/overview/LinkHealth';
import { PanelQueues } from '@/components/admin/overview/PanelQueues';
import { PanelTools } from '@/components/admin/overview/PanelTools';
import { PlayersToday } from '@/components/admin/overview/PlayersToday';
import { SearchButton } from '@/components/admin/overview/SearchButton';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StaleLine } from '@/components/ui/StaleLine';
import { failingLinks } from '@/lib/admin/link-labels';
import { panelAccess } from '@/lib/admin/panel-access';
import { useOverview } from '@/lib/admin/queries';
import { queryPhase } from '@/lib/query-phase';
import { useCan, useMe } from '@/lib/session/use-me';

export default function AdminOverviewScreen() {
  const me = useMe();
  const query = useOverview();
  const overview = query.data;
  const phase = queryPhase(query);
  const failing = overview && failingLinks(overview.links);
  const seesMembers = useCan('members');
  const counter = (label: string, filter: 'online' | 'muted' | 'adLocked') => ({
    label,
    value: overview?.[filter],
    onPress: seesMembers
      ? () => router.push({ pathname: '/panel/search', params: { filter } })
      : undefined,
  });
  const counters = [
    counter(t`Online`, 'online'),
    meets(me, OVERVIEW_FIGURES.muted) && counter(t`Muted`, 'muted'),
    meets(me, OVERVIEW_FIGURES.adLocked) && counter(t`Ad-locked`, 'adLocked'),
  ];
  return (
    <Page
      title={t`Admin panel`}
      counters={counters.filter((shown) => shown !== false)}
      headerExtra={meets(me, panelAccess('search')) && <SearchButton />}
      onRefresh={query.refetch}
    >
      {phase === 'failed' && <ErrorState compact error={query.error} onRetry={query.refetch} />}
      <StaleLine query={query} />
      <PanelQueues overview={overview} />
      {failing && <Notice tone="danger" message={failing} />}
      {overview?.badEdits.map((problem) => (
        <Notice
          key={problem}
          tone="warning"
          title={t`An edit is not in service`}
          message={problem}
        />
      ))}
      <PanelTools />
      {phase === 'loading' && <LoadingState compact />}
      {overview && (
        <>
          <SectionTitle title={t`Players in the last 24 hours`} />
          <PlayersToday overview={overview} />
        </>
      )}
      {overview && overview.links.length > 0 && (
        <>
          <SectionTitle title={t`Links`} />
          <LinkHealth links={overview.links} now={Date.parse(overview.now)} />
        </>
      )}
    </Page>
  );
}
