import { t } from '@lingui/core/macro';
import { readPlayers, readStatus, readStatusHistory } from '@rpg/contract/status';

import { ServerDetails } from '@/components/status/ServerDetails';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { refreshCalls } from '@/lib/query/refresh';
import { useServerStatus } from '@/lib/status/use-server-status';

export default function ServerDataScreen() {
  const { query, view } = useServerStatus();
  return (
    <Page
      title={t`Server data`}
      subtitle={t`Refreshes every minute`}
      onRefresh={() => refreshCalls(readStatus, readPlayers, readStatusHistory)}
    >
      {query.data && view ? (
        <ServerDetails status={query.data} view={view} />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Page>
  );
}
