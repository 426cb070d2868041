import { privateMessageDeleted } from '@rpg/contract/messages';

import { toFlag } from '../../../core/db/flag';
import type { Db, Tx } from '../../../core/db/store';
import { NO_ACCOUNT } from '../../../core/db/tables/forum';
import { roomOf } from '../../../core/hub';
import { withdrawNotifications } from '../../notifications/actions';
import type { MessageRow } from '../reading/queries';
import * as queries from './queries';

/** Leaves room between two milliseconds for messages that are stored in the same one. */
export const SEQUENCES_PER_MS = 100;

type Placed = Pick<MessageRow, 'id' | 'conversationId' | 'sequence' | 'audience'>;

/** Each recipient of a message to several reads, and so withdraws, their own notification. */
export const notificationSubject = (message: Pick<Placed, 'id' | 'audience'>, userId: string) =>
  message.audience === null ? `pm:${message.id}` : `pm:${message.id}:${userId}`;

export async function nextSequence({ db, now }: Tx): Promise<number> {
  const last = await queries.selectLastSequence(db, {});
  return Math.max(now * SEQUENCES_PER_MS, (last?.sequence ?? 0) + 1);
}

/** Both members get a side at once, even one who holds no message, so that erasure finds it. */
export async function ensurePair(db: Db, pair: [string, string]): Promise<number> {
  const [firstId, secondId] = pair.toSorted() as typeof pair;
  const key = { firstId, secondId, standaloneId: '' };
  const held = await queries.selectConversation(db, key);
  if (held) return held.id;
  const { id: conversationId } = await queries.insertConversation(db, key);
  for (const [userId, counterpartId] of [pair, pair.toReversed() as typeof pair])
    await queries.upsertSide(db, { conversationId, userId, counterpartId, lastSequence: 0 });
  return conversationId;
}

/** For one message of the website's. Its sender gets a side for the same reason. */
export async function ensureStandalone(
  db: Db,
  senderId: string,
  standaloneId: string,
): Promise<number> {
  const key = { firstId: '', secondId: senderId, standaloneId };
  const { id } =
    (await queries.selectConversation(db, key)) ?? (await queries.insertConversation(db, key));
  const side = { conversationId: id, userId: senderId, counterpartId: senderId, lastSequence: 0 };
  if (senderId !== NO_ACCOUNT) await queries.upsertSide(db, side);
  return id;
}

export interface Holder {
  userId: string;
  counterpartId: string;
  unread: boolean;
}

/** Puts a message in a member's mailbox. Answers how they keep its conversation. */
export async function addCopy(db: Db, message: Placed, { userId, counterpartId, unread }: Holder) {
  const { conversationId, sequence } = message;
  await queries.insertCopy(db, { userId, sequence, conversationId, unread: toFlag(unread) });
  const side = { conversationId, userId, counterpartId, lastSequence: sequence };
  return (await queries.upsertSide(db, side))!;
}

/** Takes a message out of a member's mailbox, and deletes it once nobody holds it. */
export async function removeCopy(
  tx: Tx,
  message: Placed & Pick<MessageRow, 'senderId'>,
  userId: string,
): Promise<void> {
  const { db } = tx;
  const { id, conversationId, sequence } = message;
  await queries.deleteCopy(db, userId, sequence);
  const side = { conversationId, userId };
  const last = await queries.selectLastHeld(db, side);
  await queries.updateSide(db, side, { lastSequence: last?.sequence ?? 0 });
  if (userId !== message.senderId)
    await withdrawNotifications(tx, [notificationSubject(message, userId)]);
  const deleted = { conversationId: String(conversationId), id: String(id) };
  tx.afterCommit((hub) => hub.emit(roomOf(userId), privateMessageDeleted, deleted));

  if (await queries.selectAnyCopy(db, sequence)) return;
  await queries.deleteMessage(db, id);
  if (message.audience !== null) await queries.deleteConversation(db, conversationId);
}
