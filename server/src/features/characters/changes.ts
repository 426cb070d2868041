import { type Figures, figuresGained } from '@rpg/contract/characters';

export interface Point extends Figures {
  at: number;
  outdatedAt?: number | null;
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
 * The change from the value that held at `start` to the present one. Where that value was thinned
 * away, or the character was first seen later, it counts from the first point after `start`.
 */
export function changeSince(points: Point[], present: Point, start: number): Change {
  const last = points.findLastIndex(({ at }) => at <= start);
  const held = last >= 0 && (points[last]!.outdatedAt ?? Infinity) > start;
  return between(points[held ? last : last + 1] ?? present, present);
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
