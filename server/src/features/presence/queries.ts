import { sql } from 'kysely';

import { MINUTE } from '../../core/clock';
import { toFlag } from '../../core/db/flag';
import type { Db } from '../../core/db/store';
import { GROUP_IDS } from '../access/groups/queries';

/** A member is online while `presence.seenAt` is later than this. */
export const onlineSince = (now: number): number => now - MINUTE;

export const upsertPresence = (db: Db, userIds: string[], seenAt: number) =>
  db
    .insertInto('presence')
    .values(userIds.map((userId) => ({ userId, seenAt })))
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ seenAt }))
    .execute();

/** By name, without those who hide. */
export const selectShownOnline = (db: Db, now: number) =>
  db
    .selectFrom('presence')
    .innerJoin('users', 'users.id', 'presence.userId')
    .select(['users.id', 'username', 'role', GROUP_IDS])
    .where('seenAt', '>', onlineSince(now))
    .where('hidden', '=', 0)
    .where('state', '=', 'active')
    // An expression, or the database may walk every account in the order of its name.
    .orderBy(sql`"nameKey" || ''`)
    .execute();

export async function selectHidden(db: Db, userId: string): Promise<boolean> {
  const own = db.selectFrom('presence').select('hidden').where('userId', '=', userId);
  return (await own.executeTakeFirst())?.hidden === 1;
}

export const upsertHidden = (db: Db, userId: string, hidden: boolean, now: number) =>
  db
    .insertInto('presence')
    .values({ userId, seenAt: now, hidden: toFlag(hidden) })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ hidden: toFlag(hidden) }))
    .execute();
