import {
  type ChangeWindow,
  type CharacterSummary,
  type FigureChange,
  figuresGained,
  type HistoryPoint,
  WINDOW_MS,
} from '@rpg/contract/characters';

import { heldAcross } from '../charts/geometry';
import type { FigureKey } from './roster';

export type ChartRange = ChangeWindow | 'all';

const SHORTEST_SPAN_MS = 3_600_000;

/** One figure over a range that ends at the server's `now`. */
export function seriesOf(
  { points, changes, now }: Pick<CharacterSummary, 'points' | 'changes' | 'now'>,
  key: FigureKey,
  range: ChartRange,
) {
  // An earlier point may no longer have held when the range began.
  const first = range === 'all' ? -Infinity : Date.parse(changes[range].from);
  const all = points
    .map((point) => ({ at: Date.parse(point.at), value: point[key] }))
    .filter(({ at }) => at >= first);
  // The game's clock may run a little ahead of the server's.
  const to = Math.max(Date.parse(now), all.at(-1)?.at ?? 0);
  const from =
    range === 'all' ? Math.min(all[0]?.at ?? to, to - SHORTEST_SPAN_MS) : to - WINDOW_MS[range];
  return { points: heldAcross(all, from, to), from, to };
}

type MoneyStep = FigureChange & { balance: number };

/** Each change of money between neighbouring points, which are given newest first. */
export const moneySteps = (history: HistoryPoint[]): MoneyStep[] =>
  history.flatMap((point, index) => {
    const before = history[index + 1];
    if (!before || before.money === point.money) return [];
    return { from: before.at, to: point.at, ...figuresGained(before, point), balance: point.money };
  });
