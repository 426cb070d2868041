import { LRUCache } from 'lru-cache';

/** Milliseconds since 1970, the form in which every time is stored. */
export type Clock = () => number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const padded = (n: number, digits: number) => String(Math.floor(n)).padStart(digits, '0');
const MINUTES = Array.from(
  { length: 1440 },
  (_, n) => `T${padded(n / 60, 2)}:${padded(n % 60, 2)}`,
);
const SECONDS = Array.from({ length: 60 }, (_, n) => `:${padded(n, 2)}`);
const FRACTIONS = Array.from({ length: 1000 }, (_, n) => `.${padded(n, 3)}Z`);
const dates = new LRUCache<number, string>({
  max: 4000,
  memoMethod: (day) => new Date(day * DAY).toISOString().split('T')[0]!,
});

/** The same as `toISOString`, which is slow enough to show on a page of 50 messages. */
export function toIso(time: number): string {
  const day = Math.floor(time / DAY);
  const ms = Math.floor(time - day * DAY);
  const second = SECONDS[Math.floor(ms / SECOND) % 60]! + FRACTIONS[ms % SECOND]!;
  return dates.memo(day) + MINUTES[Math.floor(ms / MINUTE)]! + second;
}

export const toIsoOrNull = (time: number | null): string | null =>
  time === null ? null : toIso(time);
export const fromIsoOrNull = (iso: string | null | undefined): number | null =>
  iso ? Date.parse(iso) : null;
