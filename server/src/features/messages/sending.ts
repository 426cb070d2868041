import type { Answer } from '@rpg/contract/call';
import {
  type PrivateMessage,
  privateMessageNotFound,
  type sendPrivateMessage,
} from '@rpg/contract/messages';

import type { Db, Tx } from '../../core/db/store';
import { found } from '../../core/refusal';
import { createOnce } from '../access/actions';
import type { Caller } from '../access/caller';
import { deliverTo } from './arrival';
import { privacyOf } from './privacy';
import { toPrivateMessage } from './reading/views';
import { type Address, canRead, recipientAt } from './recipients';
import { ensurePair, nextSequence } from './storage/mailboxes';
import { insertMessage, selectCounterpart, selectMessage } from './storage/queries';

export interface MessageDraft {
  address: Address;
  text: string;
  clientKey: string;
}

export const sendOf = (sender: Caller, { address, text, clientKey }: MessageDraft) => ({
  authorId: sender.id,
  clientKey,
  content: ['pm', address, text],
});

async function storeMessage(tx: Tx, sender: Caller, { address, text }: MessageDraft) {
  const recipient = await recipientAt(tx.db, sender, address);
  const row = await insertMessage(tx.db, {
    conversationId: await ensurePair(tx.db, [sender.id, recipient.id]),
    sequence: await nextSequence(tx),
    senderId: sender.id,
    text,
    createdAt: tx.now,
  });
  for (const holder of [
    { userId: sender.id, counterpartId: recipient.id, unread: false },
    { userId: recipient.id, counterpartId: sender.id, unread: true },
  ]) {
    await deliverTo(tx, row, holder, { senderName: sender.username });
  }
  return toPrivateMessage(row, false);
}

export async function recallMessage(db: Db, id: number): Promise<PrivateMessage> {
  const row = found(await selectMessage(db, id), privateMessageNotFound);
  return toPrivateMessage(row, row.seen === 1 && (await privacyOf(db, row.senderId)).seen);
}

/** Sends a message that only the app holds. */
export const sendOwnMessage = (tx: Tx, sender: Caller, draft: MessageDraft) =>
  createOnce(
    tx,
    sendOf(sender, draft),
    () => storeMessage(tx, sender, draft),
    (id) => recallMessage(tx.db, id),
  );

export async function showSent(
  db: Db,
  message: PrivateMessage,
  now: number,
): Promise<Answer<typeof sendPrivateMessage>> {
  const key = { userId: message.senderId, conversationId: Number(message.conversationId) };
  const side = await selectCounterpart(db, key);
  return { ...message, recipientCanRead: !!side && (await canRead(db, side.counterpartId, now)) };
}
