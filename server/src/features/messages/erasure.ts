import { conversationRemoved } from '@rpg/contract/messages';

import type { Store, Tx } from '../../core/db/store';
import { roomOf } from '../../core/hub';
import { withdrawNotifications } from '../notifications/actions';
import * as queries from './storage/erasure';
import { notificationSubject, removeCopy } from './storage/mailboxes';
import { deleteConversation } from './storage/queries';

const MESSAGES_PER_WRITE = 200;

const externalIdsOf = (rows: { externalId: string | null }[]) =>
  rows.flatMap(({ externalId }) => externalId ?? []);

/** A deletion moves the rows beside it, and SQLite may keep their old copies in the file. */
export async function overwriteMessages(store: Store, userId: string): Promise<void> {
  for (const { conversationId, whole } of await queries.sidesToErase(store.db, userId).execute()) {
    let after = whole ? 0 : undefined;
    while (after !== undefined) {
      const from = after;
      after = await store.writeSlice(async ({ db }) => {
        const rows = await queries.selectSomeMessages(db, conversationId, from, MESSAGES_PER_WRITE);
        // First, or a sync could write the text again.
        await queries.insertErased(db, externalIdsOf(rows));
        if (rows.length > 0) await queries.overwrite(db, rows);
        return rows[MESSAGES_PER_WRITE - 1]?.id;
      });
    }
  }
}

/** Answers false once the member has no conversation left. */
export async function eraseSomeMessages(tx: Tx, userId: string): Promise<boolean> {
  const { db } = tx;
  const side = await queries.sidesToErase(db, userId).limit(1).executeTakeFirst();
  if (!side) return false;
  const { conversationId } = side;
  const rows = await queries.selectSomeMessages(db, conversationId, 0, MESSAGES_PER_WRITE);
  if (!side.whole) {
    for (const row of rows) await removeCopy(tx, row, userId);
    await queries.deleteSides(db, conversationId, userId);
    return true;
  }

  if (rows.length > 0) {
    await queries.insertErased(db, externalIdsOf(rows));
    const bySequence = new Map(rows.map((row) => [row.sequence, row]));
    const copies = await queries.deleteMessages(db, rows);
    await withdrawNotifications(
      tx,
      copies.map((copy) => notificationSubject(bySequence.get(copy.sequence)!, copy.userId)),
    );
  }
  if (rows.length < MESSAGES_PER_WRITE) {
    const rooms = (await queries.deleteSides(db, conversationId)).map((held) =>
      roomOf(held.userId),
    );
    await deleteConversation(db, conversationId);
    const removed = { conversationId: String(conversationId) };
    tx.afterCommit((hub) => hub.emit(rooms, conversationRemoved, removed));
  }
  return true;
}
