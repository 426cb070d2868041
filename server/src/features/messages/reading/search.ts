import { setImmediate as nextTurn } from 'node:timers/promises';

import type { FoundMessage } from '@rpg/contract/messages';
import type { List } from '@rpg/contract/shapes';

import { toIso } from '../../../core/clock';
import { cursorOf } from '../../../core/db/paging';
import type { Db } from '../../../core/db/store';
import { markMatches, snippetOf } from '../../forum/search/marking';
import { queryKeys, termsIn } from '../../forum/search/terms';
import { type Reader, selectNewestHeld, selectSides } from './queries';
import { showConversations } from './views';

// One member's messages are few enough to read through, so no index holds a second copy of them.

const RESULTS_PER_PAGE = 20;
const MESSAGES_PER_TURN = 200;
/** A page ends here however little it has found, and `next` goes on. */
const MESSAGES_PER_PAGE = 5000;

/** The words of a text that begin with a key, if every key begins one. */
function matchingWords(text: string, keys: string[]): string[] | null {
  const words = new Set<string>();
  for (const { key: word } of termsIn(text))
    if (keys.some((key) => word.startsWith(key))) words.add(word);
  const matching = [...words];
  return keys.every((key) => matching.some((word) => word.startsWith(key))) ? matching : null;
}

type Match = Omit<FoundMessage, 'counterpartName' | 'shared'>;

async function findMatches(db: Db, reader: Reader, keys: string[], before: number) {
  const items: Match[] = [];
  for (let read = 0; read < MESSAGES_PER_PAGE; read += MESSAGES_PER_TURN) {
    const rows = await selectNewestHeld(db, reader, before, MESSAGES_PER_TURN);
    for (const row of rows) {
      const whole = row.subject ? `${row.subject}: ${row.text}` : row.text;
      const words = matchingWords(whole, keys);
      if (words && items.length === RESULTS_PER_PAGE) return { items, next: String(before) };
      before = row.sequence;
      if (!words) continue;
      // A subject is repeated in every reply, so it shows only where the text does not match.
      const shown = matchingWords(row.text, keys) ? row.text : whole;
      items.push({
        id: String(row.id),
        conversationId: String(row.conversationId),
        senderId: row.senderId,
        createdAt: toIso(row.createdAt),
        markedText: markMatches(snippetOf(shown, words), words),
      });
    }
    if (rows.length < MESSAGES_PER_TURN) return { items, next: null };
    await nextTurn();
  }
  return { items, next: String(before) };
}

export async function searchMessages(
  db: Db,
  reader: Reader,
  { q, before }: { q: string; before?: string },
): Promise<List<FoundMessage>> {
  const keys = queryKeys(q);
  if (keys.length === 0) return { items: [], next: null };
  const { items, next } = await findMatches(db, reader, keys, cursorOf(before));
  const ids = items.map(({ conversationId }) => Number(conversationId));
  const sides = ids.length > 0 ? await selectSides(db, reader, ids) : [];
  const conversations = await showConversations(db, sides);
  return {
    items: items.flatMap((match) => {
      const held = conversations.find(({ id }) => id === match.conversationId);
      if (!held) return [];
      return { ...match, counterpartName: held.counterpartName, shared: !!held.standalone?.shared };
    }),
    next,
  };
}
