import { plural, t } from '@lingui/core/macro';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { isValid } from 'date-fns/isValid';

import { dateFormat } from './formatters';
import { UNKNOWN } from './number';

type Instant = string | number | Date | null | undefined;
type Now = number | Date;

const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;
const DAY = { day: 'numeric', month: 'short' } as const;

const clock = dateFormat(CLOCK);
const day = dateFormat(DAY);
const weekday = dateFormat({ ...DAY, weekday: 'short' });
const dayAndYear = dateFormat({ ...DAY, year: 'numeric' });
const dayAndClock = dateFormat({ ...DAY, ...CLOCK });
const full = dateFormat({ ...DAY, year: 'numeric', ...CLOCK });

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

export const formatAsOf = (at: Instant, now: Now = Date.now()): string => {
  const moment = formatMoment(at, now);
  return t`as of ${moment}`;
};

/** "5 min ago" for what is recent, and the date for the rest. */
export const formatRelative = (at: Instant, now: Now = Date.now()): string =>
  ifKnown(at, (date) => {
    const minutes = differenceInMinutes(now, date);
    // A phone's clock may run behind the server's, which puts a new post in the future.
    if (minutes < 1) return t`just now`;
    if (minutes < 60) return plural(minutes, { one: '# min ago', other: '# min ago' });
    const days = differenceInCalendarDays(now, date);
    const hours = Math.floor(minutes / 60);
    if (hours < 24 || days === 0) return plural(hours, { one: '# h ago', other: '# h ago' });
    if (days === 1) return t`yesterday`;
    if (days < 7) return plural(days, { one: '# day ago', other: '# days ago' });
    return (isSameYear(date, now) ? day : dayAndYear).format(date);
  });

export const formatDayLabel = (at: Instant, now: Now = Date.now()): string =>
  ifKnown(at, (date) => {
    const days = differenceInCalendarDays(now, date);
    if (days === 0) return t`Today`;
    if (days === 1) return t`Yesterday`;
    return (isSameYear(date, now) ? weekday : dayAndYear).format(date);
  });

const inSeconds = (count: number) => plural(count, { one: '# second', other: '# seconds' });
const inMinutes = (count: number) => plural(count, { one: '# min', other: '# min' });
const inHours = (count: number) => plural(count, { one: '# h', other: '# h' });
const inDays = (count: number) => plural(count, { one: '# d', other: '# d' });

/** Players count their time in hours, however many there are. */
export function formatPlayTime(minutes: number | null | undefined): string {
  if (minutes == null || !(minutes >= 0)) return UNKNOWN;
  const whole = Math.floor(minutes);
  if (whole < 60) return inMinutes(whole);
  const hours = inHours(Math.floor(whole / 60));
  return whole % 60 === 0 ? hours : `${hours} ${inMinutes(whole % 60)}`;
}

export function formatDuration(seconds: number | null | undefined): string {
  if (seconds == null || !(seconds >= 0)) return UNKNOWN;
  if (seconds < 60) return inSeconds(Math.floor(seconds));
  const hours = Math.floor(seconds / 3600);
  if (hours < 24) return formatPlayTime(seconds / 60);
  const days = inDays(Math.floor(hours / 24));
  return hours % 24 === 0 ? days : `${days} ${inHours(hours % 24)}`;
}
