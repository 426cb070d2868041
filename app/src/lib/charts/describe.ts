import { t } from '@lingui/core/macro';

import type { ChartPoint } from './geometry';

/** What a chart shows, in words. */
export function describeChart(points: ChartPoint[], write: (value: number) => string): string {
  const values = points.flatMap(({ value }) => value ?? []);
  const first = values[0];
  const last = values.at(-1);
  if (first === undefined || last === undefined) return t`No figures for this period.`;

  const low = Math.min(...values);
  const high = Math.max(...values);
  const [start, end, lowest, highest] = [write(first), write(last), write(low), write(high)];
  if (low === high) return t`Steady at ${end}.`;

  return [
    last > first && t`Rose from ${start} to ${end}.`,
    last < first && t`Fell from ${start} to ${end}.`,
    last === first && t`Began and ended at ${end}.`,
    low < Math.min(first, last) && t`Lowest ${lowest}.`,
    high > Math.max(first, last) && t`Highest ${highest}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
