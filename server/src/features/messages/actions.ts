import {
  type Conversation,
  conversationRead,
  type PrivateMessage,
  privateMessageArrived,
} from '@rpg/contract/messages';
import { excerpt } from '@rpg/contract/text';

import type { Db, Tx } from '../../core/db/store';
import type { UserRow } from '../../core/db/tables/accounts';
import { roomOf } from '../../core/hub';
import { found, Refusal } from '../../core/refusal';
import { createOnce } from '../access/actions';
import type { Caller } from '../access/caller';
import { findByName } from '../accounts/actions';
import { selectUsers } from '../accounts/queries';
import { selectIgnore } from '../ignores/queries';
import { notify, withdrawNotifications } from '../notifications/actions';
import * as queries from './queries';
import { findSide, toConversation, toPrivateMessage } from './reading';

type Address = { username: string } | { conversationId: number };

async function recipientAt(db: Db, sender: Caller, address: Address): Promise<UserRow> {
  if ('username' in address) {
    const named = await findByName(db, address.username);
    if (!named) throw new Refusal('not_found', 'No member has that username.');
    return named;
  }
  const { counterpartId } = await findSide(db, sender.id, address.conversationId);
  const [counterpart] = await selectUsers(db, [counterpartId]);
  if (counterpart?.state !== 'active')
    throw new Refusal('not_found', 'This member has left the community.');
  return counterpart;
}

async function deliver(
  tx: Tx,
  sender: Caller,
  address: Address,
  text: string,
): Promise<PrivateMessage> {
  const { id: recipientId } = await recipientAt(tx.db, sender, address);
  if (recipientId === sender.id) throw new Refusal('invalid', 'You cannot message yourself.');
  if (await selectIgnore(tx.db, recipientId, sender.id))
    throw new Refusal('forbidden', 'This member does not accept your messages.');

  const conversationId = await queries.ensureConversation(tx.db, [sender.id, recipientId]);
  const row = await queries.insertMessage(
    tx.db,
    { conversationId, senderId: sender.id, text, createdAt: tx.now },
    recipientId,
  );
  const message = toPrivateMessage(row, 0);
  tx.afterCommit((hub) =>
    hub.emit([roomOf(sender.id), roomOf(recipientId)], privateMessageArrived, message),
  );
  await notify(tx, {
    kind: 'pm',
    audience: { userId: recipientId },
    title: sender.username,
    body: excerpt(text),
    link: `/conversation/${conversationId}`,
    subject: `pm:${row.id}`,
  });
  return message;
}

export function sendMessage(
  tx: Tx,
  sender: Caller,
  address: Address,
  { text, clientKey }: { text: string; clientKey: string },
): Promise<PrivateMessage> {
  async function recall(id: number): Promise<PrivateMessage> {
    const row = found(await queries.selectMessage(tx.db, id), 'The message');
    return toPrivateMessage(
      row,
      (await findSide(tx.db, sender.id, row.conversationId)).theyReadThroughId,
    );
  }
  return createOnce(
    tx,
    { authorId: sender.id, clientKey, content: ['pm', address, text] },
    () => deliver(tx, sender, address, text),
    recall,
  );
}

/** The mark only moves forward, and never past the newest message. */
export async function markRead(
  tx: Tx,
  readerId: string,
  conversationId: number,
  requestedId: number,
): Promise<Conversation> {
  const held = await findSide(tx.db, readerId, conversationId);
  const throughId = Math.min(requestedId, held.lastId);
  if (throughId <= held.readThroughId) return toConversation(held);

  const nowRead = await queries.selectUnreadIds(tx.db, held, throughId);
  const side = { ...held, readThroughId: throughId, unread: held.unread - nowRead.length };
  await queries.updateReadMark(tx.db, side);
  await withdrawNotifications(
    tx,
    nowRead.map(({ id }) => `pm:${id}`),
  );
  const mark = { conversationId: String(conversationId), readerId, throughId: String(throughId) };
  tx.afterCommit((hub) =>
    hub.emit([roomOf(readerId), roomOf(held.counterpartId)], conversationRead, mark),
  );
  return toConversation(side);
}
