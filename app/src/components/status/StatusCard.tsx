import { router } from 'expo-router';

import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { useServerStatus } from '@/lib/status/use-server-status';

import { MaintenanceNote } from './MaintenanceNote';
import { StatusSummary } from './StatusSummary';

export function StatusCard() {
  const { query, view } = useServerStatus();
  if (!query.data || !view) {
    return (
      <QueryView compact query={query}>
        {() => null}
      </QueryView>
    );
  }
  return (
    <Panel testID="status-card" onPress={() => router.navigate('/server')}>
      <StatusSummary status={query.data} view={view} />
      {!!query.data.maintenance && <MaintenanceNote brief note={query.data.maintenance} />}
    </Panel>
  );
}
