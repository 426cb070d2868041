export type Row = Record<string, unknown>;

/** Text columns with a binary collation, and BLOBs, arrive as bytes. */
export const textOf = (cell: unknown): string | null =>
  cell === null || cell === undefined ? null : String(cell);

/** The driver parses a JSON column, but not JSON that a text column or function holds. */
export function parsedOf(cell: unknown): unknown {
  const value = Buffer.isBuffer(cell) ? String(cell) : cell;
  if (typeof value !== 'string' || !/^[[{]/.test(value)) return value;
  try {
    return JSON.parse(value);
  } catch {
    return value;
  }
}

const MAX_JSON_DEPTH = 4;

function wordsOf(value: unknown, depth: number): string {
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  if (depth === MAX_JSON_DEPTH) return '…';
  const parts = Object.entries(value).flatMap(([key, inner]) => {
    const words = wordsOf(inner, depth + 1);
    return words && !Array.isArray(value) ? `${key}: ${words}` : words || [];
  });
  return parts.join(', ');
}

/** For members to read: JSON loses its brackets and quotes, and NULL is empty. */
export const plainTextOf = (cell: unknown): string => wordsOf(parsedOf(cell), 0);

const FIRST_PRINTABLE = 0x20;

/** A BIT column arrives as bytes, but so does a binary text such as '0', which must stay false. */
export const flagOf = (cell: unknown): boolean =>
  Buffer.isBuffer(cell) && cell.every((byte) => byte < FIRST_PRINTABLE)
    ? cell.some((byte) => byte > 0)
    : Number(textOf(cell)) > 0;

/** Fractions are dropped. What is not a number gives NaN, which the record's rules refuse. */
export const wholeOf = (cell: unknown): number | null =>
  cell === null || cell === undefined ? null : Math.trunc(Number(String(cell))) + 0;

const DAY_MS = 86_400_000;
const YEAR_9999_MS = Date.UTC(9999, 0, 1);
const LARGEST_INTEGERS = [2 ** 31 - 1, 2 ** 32 - 1];
const SQL_TIME = /^(\d{4}-\d\d-\d\d)(?: (\d\d:\d\d:\d\d))?/;

/**
 * Unix seconds, or a DATE or DATETIME on the database's clock. Null for the values that stand for
 * "unknown" or "for ever": NULL, zero and below, a zero date, and the largest that a column holds.
 */
export function timeOf(cell: unknown, utcOffsetMs: number): string | null {
  const text = textOf(cell) ?? '';
  const [, date, time = '00:00:00'] = SQL_TIME.exec(text) ?? [];
  const ms = date ? Date.parse(`${date}T${time}Z`) - utcOffsetMs : Number(text) * 1000;
  const isReal = ms > DAY_MS && ms < YEAR_9999_MS && !LARGEST_INTEGERS.includes(ms / 1000);
  return isReal ? new Date(ms).toISOString() : null;
}
