import {
  type Conversation,
  conversationRead,
  type PrivateMessage,
  privateMessageArrived,
  privateMessageNotFound,
} from '@rpg/contract/messages';
import { excerpt } from '@rpg/contract/text';

import type { Db, Tx } from '../../core/db/store';
import { roomOf } from '../../core/hub';
import { found } from '../../core/refusal';
import { createOnce } from '../access/actions';
import type { Caller } from '../access/caller';
import { selectUsers } from '../accounts/queries';
import { notify, withdrawNotifications } from '../notifications/actions';
import * as queries from './queries';
import { findSide, toConversation, toPrivateMessage } from './reading';
import { canRead, memberNamed, requireOpenBothWays } from './recipients';

type Address = { username: string } | { conversationId: number };

async function recipientAt(db: Db, sender: Caller, address: Address) {
  if ('username' in address) return memberNamed(db, address.username);
  const side = await findSide(db, sender.id, address.conversationId);
  const [counterpart] = await selectUsers(db, [side.counterpartId]);
  return counterpart!;
}

async function deliver(
  tx: Tx,
  sender: Caller,
  address: Address,
  text: string,
): Promise<PrivateMessage> {
  const recipient = await recipientAt(tx.db, sender, address);
  await requireOpenBothWays(tx.db, sender, recipient);

  const recipientId = recipient.id;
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

export async function sendMessage(
  tx: Tx,
  sender: Caller,
  address: Address,
  { text, clientKey }: { text: string; clientKey: string },
): Promise<PrivateMessage & { recipientCanRead: boolean }> {
  async function recall(id: number): Promise<PrivateMessage> {
    const row = found(await queries.selectMessage(tx.db, id), privateMessageNotFound);
    return toPrivateMessage(
      row,
      (await findSide(tx.db, sender.id, row.conversationId)).theyReadThroughId,
    );
  }
  const message = await createOnce(
    tx,
    { authorId: sender.id, clientKey, content: ['pm', address, text] },
    () => deliver(tx, sender, address, text),
    recall,
  );
  const { counterpartId } = await findSide(tx.db, sender.id, Number(message.conversationId));
  return { ...message, recipientCanRead: await canRead(tx.db, counterpartId, tx.now) };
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
