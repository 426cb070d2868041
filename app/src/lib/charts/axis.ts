import { formatCompact, formatNumber } from '../format/number';
import { formatTime } from '../format/time';

const TWO_DAYS = 2 * 86_400_000;
const day = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });

export const timeLabel = (at: number, span: number): string =>
  span <= TWO_DAYS ? formatTime(at) : day.format(at);

/** Short labels where those are exact enough to tell the ticks apart. */
export function valueLabels(values: number[]): string[] {
  const short = values.map(formatCompact);
  return new Set(short).size === values.length ? short : values.map(formatNumber);
}
