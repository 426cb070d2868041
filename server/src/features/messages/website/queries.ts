import type { Updateable } from 'kysely';

import { type Params, preparedOne } from '../../../core/db/prepared';
import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';
import { heldBy, SET } from '../reading/queries';

export const selectMirrored = (db: Db, ids: number[]) =>
  db.selectFrom('privateMessages').selectAll().where('externalId', 'in', ids.map(String)).execute();

export async function selectHeldIds(db: Db, ids: number[]): Promise<number[]> {
  const rows = await db
    .selectFrom('privateMessages')
    .select('externalId')
    .where('externalId', 'in', ids.map(String))
    .execute();
  return rows.map(({ externalId }) => Number(externalId));
}

export async function countMirrored(db: Db): Promise<number> {
  const { count } = await db
    .selectFrom('privateMessages')
    .select(db.fn.countAll<number>().as('count'))
    .where('externalId', 'is not', null)
    .executeTakeFirstOrThrow();
  return count;
}

export const selectErased = (db: Db, ids: number[]) =>
  db.selectFrom('erasedMessages').selectAll().where('externalId', 'in', ids.map(String)).execute();

export const selectAccounts = (db: Db, ids: string[]) =>
  db
    .selectFrom('users')
    .select(['id', 'source', 'state', 'username', 'rightsClass'])
    .where('id', 'in', ids)
    .execute();

export const selectCopies = (db: Db, sequence: number) =>
  db
    .selectFrom('mailboxes')
    .select(['userId', 'unread'])
    .where('sequence', '=', sequence)
    .execute();

export const selectCopy = preparedOne((db, param: Params<{ userId: string; sequence: number }>) =>
  db
    .selectFrom('mailboxes')
    .select('unread')
    .where('userId', '=', param('userId'))
    .where('sequence', '=', param('sequence')),
);

/** The sequences in use from this one up, as far as a free one is likely to be. */
export const selectSequencesFrom = (db: Db, sequence: number) =>
  db
    .selectFrom('privateMessages')
    .select('sequence')
    .where('sequence', '>=', sequence)
    .where('sequence', '<', sequence + 100)
    .execute();

export const selectNewestIn = (db: Db, conversationId: number) =>
  db
    .selectFrom('inboxes')
    .innerJoin('privateMessages', 'privateMessages.sequence', 'inboxes.lastSequence')
    .select(['sequence', 'externalId'])
    .where('inboxes.conversationId', '=', conversationId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();

export const updateMessage = (db: Db, id: number, changes: Updateable<Schema['privateMessages']>) =>
  db.updateTable('privateMessages').set(changes).where('id', '=', id).execute();

export const updateCopies = (
  db: Db,
  userId: string,
  sequences: number[],
  changes: Updateable<Schema['mailboxes']>,
) =>
  db
    .updateTable('mailboxes')
    .set(changes)
    .where('userId', '=', userId)
    .where('sequence', 'in', sequences)
    .execute();

export const selectUnreadMirrored = (db: Db, userId: string) =>
  heldBy(db, { id: userId, ownOnly: false })
    .select('externalId')
    .where('unread', '=', SET)
    .where('externalId', 'is not', null)
    .execute();

export const selectReadsToSend = (db: Db, limit: number) =>
  db
    .selectFrom('mailboxes')
    .innerJoin('privateMessages', 'privateMessages.sequence', 'mailboxes.sequence')
    .select(['userId', 'mailboxes.sequence', 'externalId'])
    .where('readToSend', '=', SET)
    .limit(limit)
    .execute();
