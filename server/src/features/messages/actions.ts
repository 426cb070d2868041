import {
  type Conversation,
  conversationRead,
  mailboxChanged,
  privateMessageNotFound,
} from '@rpg/contract/messages';

import { toFlag } from '../../core/db/flag';
import type { Tx } from '../../core/db/store';
import { roomOf } from '../../core/hub';
import { found } from '../../core/refusal';
import { withdrawNotifications } from '../notifications/actions';
import { privacyOf } from './privacy';
import { findSide, showConversation } from './reading/conversations';
import { type Reader, selectHeld } from './reading/queries';
import { notificationSubject, removeCopy } from './storage/mailboxes';
import { updateSide } from './storage/queries';
import { selectMarked, unreadThrough, updateRead, updateSeen } from './storage/read-marks';

/** Answers whether there was an unread message up to `sequence`. */
async function withdrawUnread(tx: Tx, reader: Reader, conversationId: number, sequence: number) {
  const unread = await unreadThrough(tx.db, reader, conversationId, sequence)
    .select(['id', 'audience'])
    .execute();
  await withdrawNotifications(
    tx,
    unread.map((message) => notificationSubject(message, reader.id)),
  );
  return unread.length > 0;
}

/** What is read stays read, and a mark never covers a message that comes later. */
export async function markRead(
  tx: Tx,
  reader: Reader,
  conversationId: number,
  throughId: number,
): Promise<Conversation> {
  const { db } = tx;
  const { counterpartId, standaloneId } = await findSide(db, reader, conversationId);
  const through = await selectMarked(db, reader, conversationId, throughId);
  if (through && (await withdrawUnread(tx, reader, conversationId, through.sequence))) {
    await updateRead(db, reader, conversationId, through.sequence);
    const told = [reader.id];
    if (!standaloneId && (await privacyOf(db, reader.id)).seen) {
      await updateSeen(db, conversationId, counterpartId, through.sequence);
      if ((await privacyOf(db, counterpartId)).seen) told.push(counterpartId);
    }
    const mark = {
      conversationId: String(conversationId),
      readerId: reader.id,
      throughId: String(through.id),
      throughSequence: through.sequence,
    };
    tx.afterCommit((hub) => hub.emit(told.map(roomOf), conversationRead, mark));
  }
  return showConversation(db, reader, conversationId);
}

export async function fileConversation(
  tx: Tx,
  reader: Reader,
  conversationId: number,
  change: Partial<Pick<Conversation, 'archived' | 'muted'>>,
): Promise<Conversation> {
  const conversation = { ...(await showConversation(tx.db, reader, conversationId)), ...change };
  const flags = { archived: toFlag(conversation.archived), muted: toFlag(conversation.muted) };
  await updateSide(tx.db, { conversationId, userId: reader.id }, flags);
  if (change.muted || change.archived)
    await withdrawUnread(tx, reader, conversationId, Number.MAX_SAFE_INTEGER);
  tx.afterCommit((hub) => hub.emit(roomOf(reader.id), mailboxChanged, null));
  return conversation;
}

export async function deleteOwnCopy(tx: Tx, reader: Reader, id: number): Promise<void> {
  const message = found(await selectHeld(tx.db, reader, id), privateMessageNotFound);
  await removeCopy(tx, message, reader.id);
}
