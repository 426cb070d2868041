import { type Figures, figuresGained } from '@rpg/contract/characters';

export interface Point extends Figures {
  at: number;
}

export interface Change extends Figures {
  from: number;
  to: number;
}

const between = (before: Point, after: Point): Change => ({
  from: before.at,
  to: after.at,
  ...figuresGained(before, after),
});

/**
 * The change from the last value known at `start` to the present one. A character first seen
 * later is measured from that sighting, so what it arrived with is no gain.
 */
export function changeSince(points: Point[], present: Point, start: number): Change {
  return between(points.findLast(({ at }) => at <= start) ?? points[0] ?? present, present);
}

/** The largest changes of money between neighbouring points that ended after `start`. */
export function largestJumps(points: Point[], start: number, count: number): Change[] {
  return points
    .flatMap((point, index) => {
      const before = points[index - 1];
      return before && point.at > start && point.money !== before.money
        ? [between(before, point)]
        : [];
    })
    .sort((a, b) => Math.abs(b.money) - Math.abs(a.money) || b.to - a.to)
    .slice(0, count);
}
