import { type Insertable, sql } from 'kysely';

import { deleteSome } from '../../core/db/retention';
import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';
import { recipientOf } from '../notifications/queries';

const OWN_TABLES = [
  'presence',
  'chatReads',
  'chatMentions',
  'observedBans',
  'knownDevices',
  'usedCodes',
  'ignores',
  'feedback',
  'incomingReads',
  'outgoingReads',
  'messagePrivacy',
] as const;

/** Each deletes one slice of the rows that an active member has by the thousand. */
export const LARGE_SETS: ((db: Db, userId: string) => Promise<number>)[] = [
  (db, userId) =>
    deleteSome(db, 'chatMentions', ['messageId', 'userId'], (rows) =>
      rows.where('userId', '=', userId),
    ),
  (db, userId) =>
    deleteSome(db, 'receipts', ['authorId', 'clientKey'], (rows) =>
      rows.where('authorId', '=', userId),
    ),
  (db, userId) =>
    deleteSome(db, 'notifications', ['id'], (rows) =>
      rows.where('recipient', '=', recipientOf(userId)),
    ),
  (db, userId) =>
    deleteSome(db, 'characterPoints', ['characterId', 'at'], (rows) =>
      rows.where(
        'characterId',
        'in',
        db.selectFrom('characters').select('id').where('userId', '=', userId),
      ),
    ),
];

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
