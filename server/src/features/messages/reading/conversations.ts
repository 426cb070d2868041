import type { Answer, ParsedInput } from '@rpg/contract/call';
import {
  type Conversation,
  conversationNotFound,
  type listConversations,
  type listPrivateMessages,
  MESSAGE_PAGE_SIZE,
} from '@rpg/contract/messages';

import { toFlag } from '../../../core/db/flag';
import { cursorOf, toPage } from '../../../core/db/paging';
import type { Db } from '../../../core/db/store';
import { found } from '../../../core/refusal';
import { privacyOf } from '../privacy';
import { canRead } from '../recipients';
import * as queries from './queries';
import { showConversations, toPrivateMessage } from './views';

type PageQuery = ParsedInput<typeof listPrivateMessages>['query'];

/** A pair's conversation stays open when its member has deleted every message. */
export async function findSide(db: Db, reader: queries.Reader, id: number): Promise<queries.Side> {
  const [side] = await queries.selectSides(db, reader, [id]);
  const isEmptied = side?.lastSequence === 0 && !side.standaloneId;
  return found(side?.lastId || isEmptied ? side : null, conversationNotFound);
}

export const showConversation = async (
  db: Db,
  reader: queries.Reader,
  id: number,
): Promise<Conversation> => (await showConversations(db, [await findSide(db, reader, id)]))[0]!;

export async function readInbox(
  db: Db,
  reader: queries.Reader,
  { folder, before }: ParsedInput<typeof listConversations>['query'],
): Promise<Answer<typeof listConversations>> {
  const archived = toFlag(folder === 'archive');
  const sides = await queries.selectInbox(db, reader, archived, cursorOf(before));
  const { items, next } = toPage(
    sides,
    MESSAGE_PAGE_SIZE,
    (side) => side,
    (side) => side.sequence!,
  );
  return {
    items: await showConversations(db, items),
    next,
    unread: await queries.selectUnreadTotal(db, reader),
  };
}

/** The sequence that a page lies at, and how many of its messages are newer than that. */
async function anchorOf(db: Db, reader: queries.Reader, id: number, query: PageQuery) {
  if (query.after) return { at: Number(query.after), newer: MESSAGE_PAGE_SIZE };
  const wanted =
    query.around && !query.before
      ? await queries.selectHeld(db, reader, Number(query.around))
      : null;
  if (wanted?.conversationId === id) return { at: wanted.sequence, newer: MESSAGE_PAGE_SIZE / 2 };
  return { at: cursorOf(query.before) - 1, newer: 0 };
}

async function selectPage(db: Db, reader: queries.Reader, id: number, query: PageQuery) {
  const { at, newer } = await anchorOf(db, reader, id, query);
  const older = MESSAGE_PAGE_SIZE - newer;
  const select = (side: '<' | '>', sequence: number, count: number) =>
    queries.selectMessages(db, reader, id, { side, sequence, limit: count + 1 });
  const below = await select('<', at + 1, older);
  const above = query.before || newer > 0 ? await select('>', at, newer) : [];
  return {
    rows: [...above.slice(0, newer).reverse(), ...below.slice(0, older)],
    next: below.length > older ? String(below[older - 1]?.sequence ?? at + 1) : null,
    newer: above.length > newer ? String(above[newer - 1]?.sequence ?? at) : null,
  };
}

export async function readConversation(
  db: Db,
  reader: queries.Reader,
  id: number,
  query: PageQuery,
  now: number,
): Promise<Answer<typeof listPrivateMessages>> {
  const conversation = await showConversation(db, reader, id);
  const { seen } = await privacyOf(db, reader.id);
  const { rows, next, newer } = await selectPage(db, reader, id, query);
  return {
    items: rows.map((row) =>
      toPrivateMessage(row, row.senderId === reader.id ? seen && row.seen === 1 : !row.unread),
    ),
    next,
    newer,
    conversation,
    recipientCanRead: await canRead(db, conversation.counterpartId, now),
  };
}
