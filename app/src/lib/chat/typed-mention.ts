import { mentionBefore } from '@rpg/contract/mentions';

/** Where the cursor stands after an edit. Platforms report it at different moments, or not at all. */
export function cursorAfterEdit(before: string, after: string): number {
  const shared = Math.min(before.length, after.length);
  let head = 0;
  while (head < shared && before[head] === after[head]) head++;
  let tail = 0;
  while (tail < shared - head && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return after.length - tail;
}

/** The text with the mention at the cursor completed. */
export function withMention(text: string, cursor: number, name: string): string {
  const start = mentionBefore(text, cursor)?.start ?? cursor;
  return `${text.slice(0, start)}@${name} ${text.slice(cursor).replace(/^ /, '')}`;
}
