import { sql } from 'kysely';

import { deleteSome } from '../../core/db/retention';
import type { Db } from '../../core/db/store';

export async function clearFlags(db: Db, userIds: string[]): Promise<void> {
  await db.updateTable('users').set({ adblockFlag: 0 }).where('id', 'in', userIds).execute();
  await db.updateTable('sessions').set({ slotBlocked: 0 }).where('userId', 'in', userIds).execute();
}

/** A `turnedBlockedAt` that is left out keeps its value. */
export const upsertCheck = (
  db: Db,
  userId: string,
  check: { checkedAt: number; turnedBlockedAt?: number | null },
) =>
  db
    .insertInto('adChecks')
    .values({ userId, ...check })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(check))
    .execute();

export const countChecksSince = (db: Db, since: number) =>
  db
    .selectFrom('adChecks')
    .select([
      sql<number>`count(*)`.as('checked'),
      sql<number>`count(*) filter (where "turnedBlockedAt" >= ${since})`.as('blocked'),
    ])
    .where('checkedAt', '>=', since)
    .executeTakeFirstOrThrow();

export const selectLatestChecks = (db: Db, limit: number) =>
  db
    .selectFrom('adChecks')
    .select('turnedBlockedAt')
    .orderBy('checkedAt', 'desc')
    .limit(limit)
    .execute();

export const selectFlaggedSince = (db: Db, since: number) =>
  db
    .selectFrom('adChecks')
    .innerJoin('users', 'users.id', 'adChecks.userId')
    .select('users.id')
    .where('checkedAt', '>=', since)
    .where('turnedBlockedAt', '>=', since)
    .where('adblockFlag', '=', 1)
    .execute();

export const deleteCheckOf = (db: Db, userId: string) =>
  db.deleteFrom('adChecks').where('userId', '=', userId).execute();

export const deleteOldChecks = (db: Db, before: number) =>
  deleteSome(db, 'adChecks', ['userId'], (rows) => rows.where('checkedAt', '<', before));
