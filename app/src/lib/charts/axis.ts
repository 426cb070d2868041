import { formatCompact, formatNumber } from '../format/number';
import { formatDate, formatDay, formatTime } from '../format/time';

const DAY = 86_400_000;
/** Over a longer span, times of day would not say which day is meant. */
export const LONGEST_CLOCK_SPAN = 2 * DAY;
const LONGEST_SPAN_WITHOUT_YEAR = 300 * DAY;

export const isDayStart = (at: number): boolean => new Date(at).setHours(0, 0, 0, 0) === at;

export function timeLabel(at: number, span: number): string {
  if (!isDayStart(at)) return formatTime(at);
  return span > LONGEST_SPAN_WITHOUT_YEAR ? formatDate(at) : formatDay(at);
}

/** Short labels where those are exact enough to tell the ticks apart. */
export function valueLabels(values: number[]): string[] {
  const short = values.map(formatCompact);
  return new Set(short).size === values.length ? short : values.map(formatNumber);
}
