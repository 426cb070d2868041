import { phrase } from '@rpg/contract/phrase';

import { Refusal } from './refusal';

export interface JsonLimits {
  /** In any one list or object. */
  entries: number;
  /** Lists and objects, which take far more memory than their two bytes. */
  containers: number;
  values: number;
}

const MAX_DEPTH = 64;

const jsonTooLarge = phrase<{ limit: number; what: string }>(
  'call.jsonTooLarge',
  'The request holds more than {limit, number} {what, select, entries {entries in one list} containers {lists and objects} levels {levels} other {values}}.',
);

const tooMany = (limit: number, what: keyof JsonLimits | 'levels') =>
  new Refusal('too_large', jsonTooLarge({ limit, what }));

function endOfString(text: string, start: number): number {
  let at = start + 1;
  while (at < text.length && text[at] !== '"') at += text[at] === '\\' ? 2 : 1;
  return at;
}

/** Counts without building anything, and stops at the first limit. Syntax is left to the parser. */
export function checkJsonSize(text: string, limits: JsonLimits): void {
  const outerEntries: number[] = [];
  let [entries, containers, values] = [0, 0, 0];
  for (let at = 0; at < text.length; at++) {
    switch (text[at]) {
      case '"':
        at = endOfString(text, at);
        break;
      case '[':
      case '{':
        if (++containers > limits.containers) throw tooMany(limits.containers, 'containers');
        if (outerEntries.push(entries) > MAX_DEPTH) throw tooMany(MAX_DEPTH, 'levels');
        entries = 1;
        break;
      case ']':
      case '}':
        entries = outerEntries.pop() ?? 0;
        break;
      case ',':
        if (++entries > limits.entries) throw tooMany(limits.entries, 'entries');
        if (++values >= limits.values) throw tooMany(limits.values, 'values');
    }
  }
}

/** How many values a parsed value holds. It stops counting once past `limit`. */
export function countValues(value: unknown, limit: number): number {
  const found = [value];
  for (const next of found) {
    if (typeof next !== 'object' || next === null) continue;
    for (const inner of Object.values(next)) if (found.push(inner) > limit) return found.length;
  }
  return found.length;
}
