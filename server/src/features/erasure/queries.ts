import { type Insertable, sql } from 'kysely';

import { deleteSome } from '../../core/db/retention';
import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';

const OWN_TABLES = ['presence', 'observedBans', 'ignores', 'feedback'] as const;

export const selectAnyConversation = (db: Db, userId: string) =>
  db
    .selectFrom('inboxes')
    .select(['conversationId', 'counterpartId'])
    .where('userId', '=', userId)
    .limit(1)
    .executeTakeFirst();

export function deleteSomeMessages(db: Db, conversationId: number, limit: number) {
  const oldest = db
    .selectFrom('privateMessages')
    .select('id')
    .where('conversationId', '=', conversationId)
    .orderBy('id')
    .limit(limit);
  return db.deleteFrom('privateMessages').where('id', 'in', oldest).returning('id').execute();
}

export async function deleteConversation(db: Db, id: number): Promise<void> {
  await db.deleteFrom('inboxes').where('conversationId', '=', id).execute();
  await db.deleteFrom('conversations').where('id', '=', id).execute();
}

export const selectPostsSince = (db: Db, authorId: string, since: number) =>
  db
    .selectFrom('posts')
    .select('id')
    .where('authorId', '=', authorId)
    .where('createdAt', '>=', since)
    .execute();

export async function deleteTracesOf(db: Db, userId: string): Promise<void> {
  for (const table of OWN_TABLES) await db.deleteFrom(table).where('userId', '=', userId).execute();
  await db.deleteFrom('ignores').where('ignoredId', '=', userId).execute();
  await db.deleteFrom('receipts').where('authorId', '=', userId).execute();
  await db.updateTable('crashReports').set({ userId: null }).where('userId', '=', userId).execute();
}

export const upsertTombstone = (db: Db, { id, source, ...blank }: Insertable<Schema['users']>) =>
  db
    .insertInto('users')
    .values({ id, source, ...blank })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(blank))
    .execute();

export function deletePresenceOfErased(db: Db): Promise<number> {
  const erased = db
    .selectFrom('users')
    .select('id')
    // The condition of the partial index, word for word, so that SQLite uses it.
    .where('state', '<>', sql.lit('active'))
    .where('state', '=', 'erased');
  return deleteSome(db, 'presence', ['userId'], (rows) => rows.where('userId', 'in', erased));
}
