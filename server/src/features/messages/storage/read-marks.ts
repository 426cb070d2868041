import { type ExpressionBuilder, sql } from 'kysely';

import type { Flag } from '../../../core/db/flag';
import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';
import { heldIn, type Reader, SET } from '../reading/queries';

/** The message with this id or, if the member holds none, the newest that was stored before it. */
export async function selectMarked(db: Db, reader: Reader, conversationId: number, id: number) {
  const held = heldIn(db, reader, conversationId).select(['id', 'message.sequence']);
  return (
    (await held.where('id', '=', id).executeTakeFirst()) ??
    held.where('id', '<', id).orderBy('mailboxes.sequence', 'desc').limit(1).executeTakeFirst()
  );
}

export const unreadThrough = (db: Db, reader: Reader, conversationId: number, sequence: number) =>
  heldIn(db, reader, conversationId)
    .where('unread', '=', SET)
    .where('mailboxes.sequence', '<=', sequence);

const isOnWebsite = (eb: ExpressionBuilder<Schema, 'mailboxes'>) =>
  eb
    .selectFrom('privateMessages')
    .select(eb.fn.countAll<Flag>().as('count'))
    .whereRef('privateMessages.sequence', '=', 'mailboxes.sequence')
    .where('externalId', 'is not', null)
    .$asScalar();

export const updateRead = (db: Db, reader: Reader, conversationId: number, sequence: number) =>
  db
    .updateTable('mailboxes')
    .set((eb) => ({ unread: 0, readToSend: isOnWebsite(eb) }))
    .where('userId', '=', reader.id)
    .where(
      'sequence',
      'in',
      unreadThrough(db, reader, conversationId, sequence).select('mailboxes.sequence'),
    )
    .execute();

export const updateSeen = (db: Db, conversationId: number, senderId: string, sequence: number) =>
  db
    .updateTable('privateMessages')
    .set({ seen: 1 })
    .where('conversationId', '=', conversationId)
    .where('senderId', '=', senderId)
    .where('seen', '=', sql.lit<Flag>(0))
    .where('sequence', '<=', sequence)
    .execute();
