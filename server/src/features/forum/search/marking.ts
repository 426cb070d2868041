import type { MarkedText } from '@rpg/contract/forum-search';

import { termsIn } from './terms';

const SNIPPET_LENGTH = 180;
/** How much of the snippet comes before the match. */
const LEAD_LENGTH = 40;

export function markMatches(text: string, keys: string[]): MarkedText {
  const pieces: MarkedText = [];
  let done = 0;
  function take(end: number, match: boolean): void {
    if (end <= done) return;
    const last = pieces.at(-1);
    if (last?.match === match) last.text += text.slice(done, end);
    else pieces.push({ text: text.slice(done, end), match });
    done = end;
  }
  for (const { key, start, end } of termsIn(text)) {
    if (!keys.includes(key)) continue;
    take(start, false);
    take(end, true);
  }
  take(text.length, false);
  return pieces;
}

function firstMatchIn(text: string, keys: string[]): number {
  if (keys.length > 0)
    for (const { key, start } of termsIn(text)) if (keys.includes(key)) return start;
  return 0;
}

/** One line around the first match, or the start of the text. */
export function snippetOf(text: string, keys: string[]): string {
  const match = firstMatchIn(text, keys);
  const start = Math.max(0, match - LEAD_LENGTH);
  const end = start + SNIPPET_LENGTH;
  const lead = text.slice(start, match);
  // A cut can fall inside a word, or between the halves of a surrogate pair.
  const before = start > 0 ? `…${lead.replace(/^\S*\s|^\p{Cs}/u, '')}` : lead;
  const rest = text.slice(match, end).replace(/\p{Cs}$/u, '');
  return `${before}${rest}${end < text.length ? '…' : ''}`.replace(/\s+/g, ' ');
}
