import { t } from '@lingui/core/macro';
import type { ServerStatus } from '@rpg/contract/status';

import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import { formatDuration, formatMoment } from '@/lib/format/time';
import { type StatusView, uptimeHint } from '@/lib/status/status-view';

import { ConnectPanel } from './ConnectPanel';
import { MaintenanceNote } from './MaintenanceNote';
import { PlayerHistory } from './PlayerHistory';
import { PlayersInGame } from './PlayersInGame';
import { StatusSummary } from './StatusSummary';

export function ServerDetails({ status, view }: { status: ServerStatus; view: StatusView }) {
  return (
    <>
      <Panel>
        <StatusSummary status={status} view={view} />
        {!!status.maintenance && <MaintenanceNote note={status.maintenance} />}
      </Panel>
      <ConnectPanel status={status} />
      <Panel rows>
        <DetailRow
          icon="timer-outline"
          label={t`Uptime`}
          hint={uptimeHint(status)}
          value={formatDuration(status.uptimeSec)}
        />
        <DetailRow icon="pricetag-outline" label={t`Version`} value={status.version} />
        <DetailRow
          icon="refresh-outline"
          label={t`Last restart`}
          value={formatMoment(status.lastRestartAt)}
        />
        <DetailRow
          icon="pulse-outline"
          label={t`Last checked`}
          value={formatMoment(status.fetchedAt)}
        />
      </Panel>
      {status.showsPlayers && status.online && <PlayersInGame players={status.players} />}
      <PlayerHistory />
    </>
  );
}
