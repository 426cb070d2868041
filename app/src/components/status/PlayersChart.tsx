import { t } from '@lingui/core/macro';
import type { HistoryPeriod } from '@rpg/contract/status';

import { LineChart } from '@/components/charts/LineChart';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panel } from '@/components/ui/Panel';
import type { ChartPoint } from '@/lib/charts/geometry';

interface PlayersChartProps {
  period: HistoryPeriod;
  points: ChartPoint[];
  from: number;
  to: number;
}

export function PlayersChart({ period, ...chart }: PlayersChartProps) {
  if (chart.points.length === 0) {
    return (
      <EmptyState
        compact
        icon="pulse-outline"
        title={t`No player counts yet`}
        hint={t`They are recorded once the game server answers.`}
      />
    );
  }
  const label = period === 'day' ? t`Players over 24 hours` : t`Players over 7 days`;
  return (
    <Panel>
      <LineChart label={label} {...chart} fromZero />
    </Panel>
  );
}
