import { hash } from 'node:crypto';

import { searchKey } from '@rpg/contract/text';

/** Scripts that put no spaces between words, or attach particles to them. */
const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}ー`;
const MARKS = String.raw`\p{M}{0,8}`;
// Longer words are taken in parts, which keeps every term within PostgreSQL's limit.
const WORD = new RegExp(
  String.raw`([${UNSPACED}]${MARKS})|(?:(?![${UNSPACED}])[\p{L}\p{N}]${MARKS}){1,40}`,
  'gu',
);
const ASCII = /^\w+$/;

interface Term {
  key: string;
  start: number;
  end: number;
}

// Folding can turn one letter into signs, as it does ½, and both indexes would split on those.
const keyOf = (word: string): string =>
  ASCII.test(word) ? word.toLowerCase() : searchKey(word).replace(/[^\p{L}\p{N}]/gu, '');

/** Each word of a text. In unspaced scripts, each character and each pair of neighbours. */
export function* termsIn(text: string): Generator<Term> {
  let previous: Term | undefined;
  for (const { 0: word, 1: character, index: start } of text.matchAll(WORD)) {
    const term = { key: keyOf(word), start, end: start + word.length };
    if (!term.key) continue;
    if (character && previous?.end === start)
      yield { key: previous.key + term.key, start: previous.start, end: term.end };
    yield term;
    previous = character ? term : undefined;
  }
}

/** What a post must hold to match. A pair makes its two characters needless. */
export function queryKeys(query: string): string[] {
  const terms = [...termsIn(query)];
  const isInPair = (term: Term) =>
    terms.some((other) => other !== term && other.start <= term.start && other.end >= term.end);
  return [...new Set(terms.filter((term) => !isInPair(term)).map(({ key }) => key))];
}

/** No word holds `§`, so no text can pose as a board or an author. */
const filterKey = (...parts: string[]): string =>
  `§${hash('sha256', JSON.stringify(parts)).slice(0, 12)}`;

export const boardKey = (categoryId: string): string => filterKey('board', categoryId);
export const authorKey = (userId: string): string => filterKey('author', userId);
/** For the threads that one member started on one board. */
export const starterKey = (categoryId: string, userId: string): string =>
  filterKey('starter', categoryId, userId);
