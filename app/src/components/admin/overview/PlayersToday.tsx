import type { Overview } from '@rpg/contract/admin';
import { WINDOW_MS } from '@rpg/contract/characters';
import { PLAYER_SAMPLE_MS } from '@rpg/contract/status';
import { useMemo } from 'react';

import { PlayersChart } from '@/components/status/PlayersChart';
import { playerPoints } from '@/lib/status/player-points';

export function PlayersToday({ overview: { players, now } }: { overview: Overview }) {
  const points = useMemo(() => playerPoints(players, PLAYER_SAMPLE_MS), [players]);
  const to = Date.parse(now);
  return <PlayersChart period="day" points={points} from={to - WINDOW_MS.day} to={to} />;
}
