import { t } from '@lingui/core/macro';
import type { Overview } from '@rpg/contract/admin';
import { WINDOW_MS } from '@rpg/contract/characters';
import { PLAYER_SAMPLE_MS } from '@rpg/contract/status';
import { useMemo } from 'react';

import { LineChart } from '@/components/charts/LineChart';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panel } from '@/components/ui/Panel';
import { playerPoints } from '@/lib/status/player-points';

export function PlayersChart({ overview: { players, now } }: { overview: Overview }) {
  const points = useMemo(() => playerPoints(players, PLAYER_SAMPLE_MS), [players]);
  const to = Date.parse(now);
  if (points.length === 0) {
    return (
      <EmptyState
        compact
        icon="pulse-outline"
        title={t`No player counts yet`}
        hint={t`They are recorded once the game server answers.`}
      />
    );
  }
  return (
    <Panel>
      <LineChart
        label={t`Players over 24 hours`}
        points={points}
        from={to - WINDOW_MS.day}
        to={to}
        fromZero
      />
    </Panel>
  );
}
