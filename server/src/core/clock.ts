/** Milliseconds since 1970, the form in which every time is stored. */
export type Clock = () => number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const twoDigits = (n: number) => (n < 10 ? `0${n}` : `${n}`);

/** The same as `toISOString`, which is slow enough to show on a page of 50 messages. */
export function toIso(time: number): string {
  const at = new Date(time);
  const year = at.getUTCFullYear();
  if (!(year >= 1000 && year <= 9999)) return at.toISOString();
  const day = `${year}-${twoDigits(at.getUTCMonth() + 1)}-${twoDigits(at.getUTCDate())}`;
  const minute = `${twoDigits(at.getUTCHours())}:${twoDigits(at.getUTCMinutes())}`;
  const fraction = String(at.getUTCMilliseconds()).padStart(3, '0');
  return `${day}T${minute}:${twoDigits(at.getUTCSeconds())}.${fraction}Z`;
}

export const toIsoOrNull = (time: number | null): string | null =>
  time === null ? null : toIso(time);
export const fromIsoOrNull = (iso: string | null | undefined): number | null =>
  iso ? Date.parse(iso) : null;
