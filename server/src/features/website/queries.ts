import type { Db } from '../../core/db/store';

const PAGE = 2000;

/** A page of all accounts in id order, so that the work for one page is bounded. */
export const selectAccountsAfter = (db: Db, after: string) =>
  db
    .selectFrom('users')
    .select(['id', 'source', 'state', 'asOf'])
    .where('id', '>', after)
    .orderBy('id')
    .limit(PAGE)
    .execute();

/** A page of the accounts that hold a session, in id order and once for each session. */
export const selectSignedInAfter = (db: Db, after: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.userId as id', 'users.source', 'sessions.expiresAt'])
    .where('sessions.userId', '>', after)
    .orderBy('sessions.userId')
    .limit(PAGE)
    .execute();
