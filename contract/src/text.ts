import { z } from 'zod';

import { type Phrase, phrase } from './phrase';
import { blank, tooLong, tooShort } from './validation';

export interface TextLimit {
  min: number;
  max: number;
}

export const TEXT_LIMITS = {
  username: { min: 1, max: 100 },
  chat: { min: 1, max: 300 },
  privateMessage: { min: 1, max: 1000 },
  threadTitle: { min: 3, max: 100 },
  post: { min: 1, max: 5000 },
  feedbackSubject: { min: 1, max: 100 },
  feedbackText: { min: 10, max: 2000 },
  pushTitle: { min: 1, max: 100 },
  pushBody: { min: 1, max: 500 },
  reason: { min: 1, max: 300 },
} as const satisfies Record<string, TextLimit>;

// With the u flag a surrogate pair is one code point, so the range matches lone halves only.
const UNSTORABLE = /[\u0000\uD800-\uDFFF]/u;
// U+2800, the blank Braille cell, is a symbol to Unicode but draws nothing.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;
// Normalising shrinks text by a small factor at most, so anything longer is refused unread.
const RAW_UNITS_PER_CHARACTER = 16;
// Normalising sorts each run of marks, in quadratic time. Unicode's stream-safe limit is 30.
// The two halfwidth katakana sound marks are letters that decompose to marks.
const LONG_MARK_RUN = /[\p{M}\uFF9E\uFF9F]{31}/u;

export const unstorable = phrase(
  'input.unstorable',
  'The text holds a character that cannot be stored.',
);
const tooManyMarks = phrase('input.tooManyMarks', 'The text has too many accents on one letter.');

/** Text with a longer run of marks than any script needs is left as it is. */
const normalize = (raw: string, form: 'NFC' | 'NFKD'): string =>
  LONG_MARK_RUN.test(raw) ? raw : raw.normalize(form);

export const cleanText = (raw: string): string => normalize(raw, 'NFC').trim();

/** The length that counters show and limits apply to. */
export const textLength = (raw: string): number => Array.from(cleanText(raw)).length;

export const isStorable = (raw: string): boolean => !UNSTORABLE.test(raw);

function findProblem(raw: string, { min, max }: TextLimit): Phrase | null {
  if (raw.length > max * RAW_UNITS_PER_CHARACTER) return tooLong({ max });
  if (!isStorable(raw)) return unstorable();
  if (LONG_MARK_RUN.test(raw)) return tooManyMarks();
  if (!VISIBLE.test(raw)) return blank();
  const length = textLength(raw);
  if (length < min) return tooShort({ min });
  return length > max ? tooLong({ max }) : null;
}

/** Why the text cannot be sent, in words for its writer, or null. */
export const textProblem = (raw: string, limit: TextLimit): string | null =>
  findProblem(raw, limit)?.message ?? null;

export const textSchema = (limit: TextLimit) =>
  z
    .string()
    .check(({ value: raw, issues }) => {
      const found = findProblem(raw, limit);
      if (!found) return;
      const params = { problem: () => found };
      issues.push({ code: 'custom', input: raw, message: found.message, params, continue: false });
    })
    .overwrite(cleanText)
    .describe(`${limit.min} to ${limit.max} code points after NFC and trimming`);

/** The form under which usernames match. Upper case comes between so that ß, ẞ and ς fold too. */
export const nameKey = (name: string): string =>
  cleanText(
    cleanText(name)
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      .replace(/i\u0307/g, 'i'),
  );

const APOSTROPHES = /['`´‘’ʼ]/g;
const SEPARATORS = /[\s_.\u2010-\u2015-]+/g;

/**
 * Looser than `nameKey`: search also ignores accents, strokes, apostrophes and how words are
 * joined. Keys are stored, so a change here needs a migration.
 */
export const searchKey = (name: string): string =>
  normalize(nameKey(name.replace(APOSTROPHES, '')), 'NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[łøđħς]/g, (letter) => 'lodhσ'.charAt('łøđħς'.indexOf(letter)))
    .replace(SEPARATORS, ' ');

const UNTIDY_SPACE = /\s{2,}|[^\S ]/g;
const SURROGATE = /[\uD800-\uDFFF]/;

/** One line of at most `max` code points, for previews. */
export function excerpt(text: string, max = 140): string {
  const line = text.slice(0, max * 4).replace(UNTIDY_SPACE, ' ');
  // Splitting is slow, and only a surrogate pair needs it.
  const points = SURROGATE.test(line) ? Array.from(line) : line;
  if (points.length <= max && text.length <= max * 4) return line;
  const kept = points.slice(0, Math.min(max, points.length) - 1);
  return `${typeof kept === 'string' ? kept : kept.join('')}…`;
}
