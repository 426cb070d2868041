import { DAY, HOUR, MINUTE } from '../../core/clock';

interface Tier {
  /** From this age on, only the last point of each `step` is kept. */
  age: number;
  step: number;
}

/** Each step divides the next, and each age lies just beyond a window that the app shows. */
const STORED_TIERS: Tier[] = [
  { age: 3 * HOUR, step: MINUTE },
  { age: 2 * DAY, step: HOUR },
  { age: 8 * DAY, step: 6 * HOUR },
  { age: 32 * DAY, step: DAY },
  { age: 366 * DAY, step: Infinity },
];

const CHART_TIERS: Tier[] = [
  { age: 0, step: 10 * MINUTE },
  { age: DAY, step: HOUR },
  { age: 7 * DAY, step: 6 * HOUR },
  { age: 30 * DAY, step: DAY },
];

const UNTHINNED_CHART_POINTS = 300;

function outlivedAt(tiers: Tier[], at: number, nextAt: number): number | null {
  const tier = tiers.find(({ step }) => Math.floor(at / step) === Math.floor(nextAt / step));
  // Counted from the later point, so that a value that held for long stays as long as it matters.
  return tier ? nextAt + tier.age : null;
}

/**
 * When a stored point may go, given the time of the point after it. That is known as soon as the
 * next one arrives, so thinning is a delete over an index and never reads a history.
 */
export const expiryOf = (at: number, nextAt: number): number | null =>
  outlivedAt(STORED_TIERS, at, nextAt);

/** Fewer points for a chart, from points in time order. The first, the last and those at the times `kept` stay. */
export function thinForChart<Point extends { at: number }>(
  points: Point[],
  now: number,
  kept: number[] = [],
): Point[] {
  if (points.length <= UNTHINNED_CHART_POINTS) return points;
  return points.filter((point, index) => {
    const next = points[index + 1];
    if (index === 0 || !next || kept.includes(point.at)) return true;
    return (outlivedAt(CHART_TIERS, point.at, next.at) ?? Infinity) > now;
  });
}
