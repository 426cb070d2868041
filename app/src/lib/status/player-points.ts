import type { PlayerSample } from '@rpg/contract/status';

import type { ChartPoint } from '@/lib/charts/geometry';

/** The line lies at zero while the game was down, and breaks where nothing is known. */
export function playerPoints(samples: PlayerSample[], stepMs: number): ChartPoint[] {
  const points: ChartPoint[] = [];
  for (const sample of samples) {
    const at = Date.parse(sample.at);
    const due = (points.at(-1)?.at ?? Infinity) + stepMs;
    if (at > due) points.push({ at: due, value: null });
    points.push({ at, value: sample.players ?? 0 });
  }
  return points;
}
