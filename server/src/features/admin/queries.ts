import type { Db } from '../../core/db/store';

const BANS_SHOWN = 50;

const count = (db: Db) => db.fn.countAll<number>().as('count');

export const countNewFeedback = (db: Db) =>
  db
    .selectFrom('feedback')
    .select(count(db))
    .where('handledAt', 'is', null)
    .executeTakeFirstOrThrow();

export const countCrashesSince = (db: Db, since: number) =>
  db
    .selectFrom('crashReports')
    .select(count(db))
    .where('createdAt', '>', since)
    .executeTakeFirstOrThrow();

export const selectObservedBans = (db: Db, userId: string) =>
  db
    .selectFrom('observedBans')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(BANS_SHOWN)
    .execute();
