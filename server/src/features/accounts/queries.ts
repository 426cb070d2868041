import type { Insertable, Updateable } from 'kysely';

import { type Params, prepared } from '../../core/db/prepared';
import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';

export const selectUsers = (db: Db, ids: string[]) =>
  db.selectFrom('users').selectAll().where('id', 'in', ids).execute();

/** The active accounts that claim a name, newest claim first. */
export const selectClaimants = prepared((db, param: Params<{ nameKey: string }>) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('nameKey', '=', param('nameKey'))
    .where('state', '=', 'active')
    .orderBy('claimedAt', 'desc')
    .orderBy('id', 'desc'),
);

export const insertUsers = (db: Db, rows: Insertable<Schema['users']>[]) =>
  db.insertInto('users').values(rows).execute();

export const updateUser = (db: Db, id: string, change: Updateable<Schema['users']>) =>
  db.updateTable('users').set(change).where('id', '=', id).execute();

export const touchUsers = (db: Db, ids: string[], asOf: number) =>
  db.updateTable('users').set({ asOf }).where('id', 'in', ids).execute();

export const insertObservedBan = (db: Db, row: Insertable<Schema['observedBans']>) =>
  db.insertInto('observedBans').values(row).execute();

export const liftObservedBans = (db: Db, userId: string, liftedAt: number) =>
  db
    .updateTable('observedBans')
    .set({ liftedAt })
    .where('userId', '=', userId)
    .where('liftedAt', 'is', null)
    .execute();

export const deactivateUsers = (db: Db, ids: string[], asOf: number) =>
  db
    .updateTable('users')
    .set({ state: 'deactivated', asOf })
    .where('id', 'in', ids)
    .where('state', '=', 'active')
    .where('asOf', '<=', asOf)
    .returning('id')
    .execute();
