import { formatCompact, formatNumber } from '../format/number';
import { formatDay, formatTime } from '../format/time';

const TWO_DAYS = 2 * 86_400_000;

export const timeLabel = (at: number, span: number): string =>
  span <= TWO_DAYS ? formatTime(at) : formatDay(at);

/** Short labels where those are exact enough to tell the ticks apart. */
export function valueLabels(values: number[]): string[] {
  const short = values.map(formatCompact);
  return new Set(short).size === values.length ? short : values.map(formatNumber);
}
