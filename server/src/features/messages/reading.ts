import {
  type Conversation,
  conversationNotFound,
  MESSAGE_PAGE_SIZE,
  type PrivateMessage,
} from '@rpg/contract/messages';
import { excerpt } from '@rpg/contract/text';

import { toIso } from '../../core/clock';
import { cursorOf, toPage } from '../../core/db/paging';
import type { Db } from '../../core/db/store';
import { found } from '../../core/refusal';
import * as queries from './queries';
import { canRead } from './recipients';

export const toConversation = (side: queries.Side): Conversation => ({
  id: String(side.conversationId),
  participantIds: [side.userId, side.counterpartId].sort(),
  counterpartId: side.counterpartId,
  counterpartName: side.counterpartName,
  lastId: String(side.lastId),
  lastSenderId: side.lastSenderId,
  lastText: excerpt(side.lastText),
  lastAt: toIso(side.lastAt),
  unread: side.unread,
});

export const toPrivateMessage = (
  row: queries.MessageRow,
  recipientReadThroughId: number,
): PrivateMessage => ({
  id: String(row.id),
  conversationId: String(row.conversationId),
  senderId: row.senderId,
  text: row.text,
  createdAt: toIso(row.createdAt),
  read: row.id <= recipientReadThroughId,
});

export const findSide = async (
  db: Db,
  userId: string,
  conversationId: number,
): Promise<queries.Side> =>
  found(await queries.selectSide(db, userId, conversationId), conversationNotFound);

export async function readInbox(db: Db, userId: string, before: string | undefined) {
  const sides = await queries.selectInbox(db, userId, cursorOf(before));
  return {
    ...toPage(sides, MESSAGE_PAGE_SIZE, toConversation, (side) => side.lastId),
    unread: await queries.selectUnreadTotal(db, userId),
  };
}

export async function readConversation(
  db: Db,
  userId: string,
  id: number,
  before: string | undefined,
  now: number,
) {
  const side = await findSide(db, userId, id);
  const toItem = (row: queries.MessageRow) =>
    toPrivateMessage(row, row.senderId === userId ? side.theyReadThroughId : side.readThroughId);
  const rows = await queries.selectMessages(db, id, cursorOf(before));
  return {
    ...toPage(rows, MESSAGE_PAGE_SIZE, toItem, (row) => row.id),
    conversation: toConversation(side),
    recipientCanRead: await canRead(db, side.counterpartId, now),
  };
}
