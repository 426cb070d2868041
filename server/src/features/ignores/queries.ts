import { type Params, preparedOne } from '../../core/db/prepared';
import type { Db } from '../../core/db/store';
import type { GroupSettings } from '../../core/settings/groups';
import { membersWhoMeet } from '../access/rights';

/** An ignore is kept while its target is staff, but has no effect. */
const inForce = (db: Db, groups: GroupSettings) =>
  db.selectFrom('ignores').where('ignoredId', 'not in', membersWhoMeet(db, groups, 'staff'));

export const selectIgnored = (db: Db, groups: GroupSettings, userId: string) =>
  inForce(db, groups)
    .innerJoin('users', 'users.id', 'ignores.ignoredId')
    .select(['ignoredId as userId', 'username'])
    .where('ignores.userId', '=', userId)
    .orderBy('users.nameKey')
    .execute();

const storedIgnore = preparedOne((db, param: Params<{ userId: string; ignoredId: string }>) =>
  db
    .selectFrom('ignores')
    .select('createdAt')
    .where('userId', '=', param('userId'))
    .where('ignoredId', '=', param('ignoredId')),
);

/** Most pairs have none, so who is staff is worked out only when there is one. */
export const selectIgnore = async (
  db: Db,
  groups: GroupSettings,
  userId: string,
  ignoredId: string,
) =>
  (await storedIgnore(db, { userId, ignoredId })) &&
  inForce(db, groups)
    .select('createdAt')
    .where('userId', '=', userId)
    .where('ignoredId', '=', ignoredId)
    .executeTakeFirst();

export const selectIgnorersOf = (db: Db, ignoredId: string) =>
  db.selectFrom('ignores').select('userId').where('ignoredId', '=', ignoredId).execute();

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
