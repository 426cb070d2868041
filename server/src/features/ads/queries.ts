import { type Insertable, sql } from 'kysely';

import type { Flag } from '../../core/db/flag';
import { deleteSome } from '../../core/db/retention';
import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';

const BATCH = 500;
const count = sql<number>`count(*)`.as('count');

export const selectSessionSlot = (db: Db, sessionId: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['slotSeq', 'slotBlocked', 'adblockFlag'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();

export const updateSessionSlot = (db: Db, id: string, slotSeq: number, slotBlocked?: Flag) =>
  db.updateTable('sessions').set({ slotSeq, slotBlocked }).where('id', '=', id).execute();

export const updateUserLock = (
  db: Db,
  id: string,
  change: { adblockFlag: Flag } | { adExemptUntil: number | null },
) => db.updateTable('users').set(change).where('id', '=', id).execute();

export const selectUserLock = (db: Db, id: string) =>
  db
    .selectFrom('users')
    .select(['username', 'adblockFlag', 'adExemptUntil'])
    .where('id', '=', id)
    .where('state', '!=', 'erased')
    .executeTakeFirst();

export const countBlockedSessions = (db: Db, userId: string, now: number) =>
  db
    .selectFrom('sessions')
    .select(count)
    .where('userId', '=', userId)
    .where('slotBlocked', '=', 1)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();

export const countFlagged = (db: Db) =>
  db
    .selectFrom('users')
    .select(count)
    // A literal, so that the partial index applies.
    .where('adblockFlag', '=', sql.lit(1))
    .where('state', '=', 'active')
    .executeTakeFirstOrThrow();

export const selectFlaggedOrExempt = (
  db: Db,
  now: number,
  afterId: string | undefined,
  limit: number,
) =>
  db
    .selectFrom('users')
    .select(['id', 'username', 'adExemptUntil'])
    // The first condition is that of the index which holds them in order.
    .where(sql<boolean>`("adblockFlag" = 1 or "adExemptUntil" is not null)`)
    .where(sql<boolean>`("adblockFlag" = 1 or coalesce("adExemptUntil", 0) > ${now})`)
    .where('state', '=', 'active')
    .$if(afterId !== undefined, (query) =>
      query.where(
        sql<boolean>`("nameKey", "id") > (select "nameKey", "id" from "users" where "id" = ${afterId})`,
      ),
    )
    .orderBy('nameKey')
    .orderBy('id')
    .limit(limit)
    .execute();

export const countExempt = (db: Db, now: number) =>
  db.selectFrom('users').select(count).where('adExemptUntil', '>', now).executeTakeFirstOrThrow();

export const selectLapsedExemptions = (db: Db, now: number) =>
  db.selectFrom('users').select('id').where('adExemptUntil', '<=', now).limit(BATCH).execute();

export const insertLockEvent = (db: Db, event: Insertable<Schema['adLockEvents']>) =>
  db.insertInto('adLockEvents').values(event).returning('id').executeTakeFirstOrThrow();

const eventsOf = (db: Db, userId: string) =>
  db
    .selectFrom('adLockEvents as event')
    .leftJoin('users as admin', 'admin.id', 'event.adminId')
    .select(['event.id', 'event.kind', 'event.reason', 'event.until', 'event.createdAt'])
    .select('admin.username as adminName')
    .where('event.userId', '=', userId)
    .orderBy('event.id', 'desc');

export const selectLockEvents = (db: Db, userId: string, before: number, limit: number) =>
  eventsOf(db, userId).where('event.id', '<', before).limit(limit).execute();

export const selectLatestGrant = (db: Db, userId: string) =>
  eventsOf(db, userId).where('event.kind', '=', 'exempted').limit(1).executeTakeFirst();

export type LockEventRow = Awaited<ReturnType<typeof selectLockEvents>>[number];

export const deleteLockEventsOf = (db: Db, userId: string) =>
  db.deleteFrom('adLockEvents').where('userId', '=', userId).execute();

export const deleteOldLockEvents = (db: Db, before: number) =>
  deleteSome(db, 'adLockEvents', ['id'], (rows) => rows.where('createdAt', '<', before));

export const addToCounts = (db: Db, counts: Schema['adCounts']) =>
  db
    .insertInto('adCounts')
    .values(counts)
    .onConflict((conflict) =>
      conflict.columns(['day', 'adId']).doUpdateSet((row) => ({
        views: row('adCounts.views', '+', counts.views),
        clicks: row('adCounts.clicks', '+', counts.clicks),
      })),
    )
    .execute();

export const selectCounts = (db: Db, firstDay: string, lastDay: string) =>
  db
    .selectFrom('adCounts')
    .selectAll()
    .where('day', '>=', firstDay)
    .where('day', '<=', lastDay)
    .execute();

export const deleteOldCounts = (db: Db, beforeDay: string) =>
  deleteSome(db, 'adCounts', ['day', 'adId'], (rows) => rows.where('day', '<', beforeDay));
