import type { Db } from '../../core/db/store';

export const selectIgnored = (db: Db, userId: string) =>
  db
    .selectFrom('ignores')
    .innerJoin('users', 'users.id', 'ignores.ignoredId')
    .select(['ignoredId as userId', 'username'])
    .where('ignores.userId', '=', userId)
    .orderBy('users.nameKey')
    .execute();

export const selectIgnore = (db: Db, userId: string, ignoredId: string) =>
  db
    .selectFrom('ignores')
    .select('createdAt')
    .where('userId', '=', userId)
    .where('ignoredId', '=', ignoredId)
    .executeTakeFirst();

export const insertIgnore = (db: Db, userId: string, ignoredId: string, createdAt: number) =>
  db
    .insertInto('ignores')
    .values({ userId, ignoredId, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const deleteIgnore = (db: Db, userId: string, ignoredId: string) =>
  db
    .deleteFrom('ignores')
    .where('userId', '=', userId)
    .where('ignoredId', '=', ignoredId)
    .execute();
