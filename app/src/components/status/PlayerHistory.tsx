import { t } from '@lingui/core/macro';
import { HISTORY_PERIODS, type HistoryPeriod, type StatusHistory } from '@rpg/contract/status';
import { useMemo, useState } from 'react';

import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { formatNumber } from '@/lib/format/number';
import { formatMoment } from '@/lib/format/time';
import { playerPoints } from '@/lib/status/player-points';
import { useStatusHistory } from '@/lib/status/use-server-status';

import { Outages } from './Outages';
import { PlayersChart } from './PlayersChart';

function Figures({ history, period }: { history: StatusHistory; period: HistoryPeriod }) {
  const { samples, peak, outageCount } = history;
  const points = useMemo(
    () => playerPoints(samples, HISTORY_PERIODS[period].stepMs),
    [samples, period],
  );
  return (
    <>
      <PlayersChart
        period={period}
        points={points}
        from={Date.parse(history.from)}
        to={Date.parse(history.to)}
      />
      {peak && (
        <Panel rows>
          <DetailRow
            icon="trending-up-outline"
            label={t`Peak`}
            hint={formatMoment(peak.at)}
            value={formatNumber(peak.players)}
          />
        </Panel>
      )}
      {(points.length > 0 || outageCount > 0) && (
        <Outages history={history} hasGaps={points.some(({ value }) => value === null)} />
      )}
    </>
  );
}

export function PlayerHistory() {
  const [period, setPeriod] = useState<HistoryPeriod>('day');
  const query = useStatusHistory(period);
  const periods = [
    { value: 'day', label: t`24 hours` },
    { value: 'week', label: t`7 days` },
  ] as const;
  return (
    <>
      <SectionTitle title={t`Players over time`} />
      <SegmentedTabs label={t`Period`} options={periods} value={period} onChange={setPeriod} />
      <QueryView compact query={query}>
        {(history) => <Figures key={period} history={history} period={period} />}
      </QueryView>
    </>
  );
}
