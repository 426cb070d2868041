import type { ChartPoint } from './geometry';

/** What a chart shows, in words. */
export function describeChart(points: ChartPoint[], write: (value: number) => string): string {
  const values = points.flatMap(({ value }) => value ?? []);
  const first = values[0];
  const last = values.at(-1);
  if (first === undefined || last === undefined) return 'No figures for this period.';

  const low = Math.min(...values);
  const high = Math.max(...values);
  if (low === high) return `Steady at ${write(last)}.`;

  const course =
    first === last
      ? `Began and ended at ${write(last)}.`
      : `${last > first ? 'Rose' : 'Fell'} from ${write(first)} to ${write(last)}.`;
  return [
    course,
    low < Math.min(first, last) && `Lowest ${write(low)}.`,
    high > Math.max(first, last) && `Highest ${write(high)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
