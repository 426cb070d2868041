import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { isValid } from 'date-fns/isValid';

import { formatNumber, UNKNOWN } from './number';

type Instant = string | number | Date | null | undefined;
type Now = number | Date;

const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;
const DAY = { day: 'numeric', month: 'short' } as const;

const clock = new Intl.DateTimeFormat(undefined, CLOCK);
const day = new Intl.DateTimeFormat(undefined, DAY);
const weekday = new Intl.DateTimeFormat(undefined, { ...DAY, weekday: 'short' });
const dayAndYear = new Intl.DateTimeFormat(undefined, { ...DAY, year: 'numeric' });
const dayAndClock = new Intl.DateTimeFormat(undefined, { ...DAY, ...CLOCK });
const full = new Intl.DateTimeFormat(undefined, { ...DAY, year: 'numeric', ...CLOCK });

function ifKnown(instant: Instant, write: (date: Date) => string): string {
  const date = new Date(instant ?? NaN);
  return isValid(date) ? write(date) : UNKNOWN;
}

export const formatTime = (at: Instant): string => ifKnown(at, (date) => clock.format(date));
export const formatDay = (at: Instant): string => ifKnown(at, (date) => day.format(date));

export const formatDate = (at: Instant): string => ifKnown(at, (date) => dayAndYear.format(date));
export const formatDateTime = (at: Instant): string => ifKnown(at, (date) => full.format(date));

/** The time, with as much of the date as differs from today's. */
export const formatMoment = (at: Instant, now: Now = Date.now()): string =>
  ifKnown(at, (date) => {
    if (isSameDay(date, now)) return clock.format(date);
    return (isSameYear(date, now) ? dayAndClock : full).format(date);
  });

export const formatAsOf = (at: Instant, now: Now = Date.now()): string =>
  `as of ${formatMoment(at, now)}`;

/** "5 min ago" for what is recent, and the date for the rest. */
export const formatRelative = (at: Instant, now: Now = Date.now()): string =>
  ifKnown(at, (date) => {
    const minutes = differenceInMinutes(now, date);
    // A phone's clock may run behind the server's, which puts a new post in the future.
    if (minutes < 1) return 'just now';
    if (minutes < 60) return `${minutes} min ago`;
    const days = differenceInCalendarDays(now, date);
    if (minutes < 24 * 60 || days === 0) return `${Math.floor(minutes / 60)} h ago`;
    if (days < 7) return days === 1 ? 'yesterday' : `${days} days ago`;
    return (isSameYear(date, now) ? day : dayAndYear).format(date);
  });

export const formatDayLabel = (at: Instant, now: Now = Date.now()): string =>
  ifKnown(at, (date) => {
    const days = differenceInCalendarDays(now, date);
    if (days === 0) return 'Today';
    if (days === 1) return 'Yesterday';
    return (isSameYear(date, now) ? weekday : dayAndYear).format(date);
  });

const twoUnits = (large: number, largeUnit: string, small: number, smallUnit: string): string =>
  `${formatNumber(large)} ${largeUnit}${small === 0 ? '' : ` ${small} ${smallUnit}`}`;

/** Players count their time in hours, however many there are. */
export function formatPlayTime(minutes: number | null | undefined): string {
  if (minutes == null || !(minutes >= 0)) return UNKNOWN;
  const whole = Math.floor(minutes);
  return whole < 60 ? `${whole} min` : twoUnits(Math.floor(whole / 60), 'h', whole % 60, 'min');
}

export function formatDuration(seconds: number | null | undefined): string {
  if (seconds == null || !(seconds >= 0)) return UNKNOWN;
  if (seconds < 60) return `${Math.floor(seconds)} s`;
  const hours = Math.floor(seconds / 3600);
  if (hours < 24) return formatPlayTime(seconds / 60);
  return twoUnits(Math.floor(hours / 24), 'd', hours % 24, 'h');
}
