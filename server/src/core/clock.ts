/** Milliseconds since 1970, the form in which every time is stored. */
export type Clock = () => number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (time: number): string => new Date(time).toISOString();
export const toIsoOrNull = (time: number | null): string | null =>
  time === null ? null : toIso(time);
export const fromIsoOrNull = (iso: string | null | undefined): number | null =>
  iso ? Date.parse(iso) : null;
