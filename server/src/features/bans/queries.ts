import type { Insertable } from 'kysely';

import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';
import type { UserRow } from '../../core/db/tables/accounts';

const BANS_SHOWN = 50;

export const selectBan = (db: Db, id: number) =>
  db.selectFrom('appBans').selectAll().where('id', '=', id).executeTakeFirst();

export const selectBansOf = (db: Db, userId: string) =>
  db
    .selectFrom('appBans')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(BANS_SHOWN)
    .execute();

export const selectInForce = (db: Db, now: number, before: number, limit: number) =>
  db
    .selectFrom('appBans')
    .selectAll()
    .where('liftedAt', 'is', null)
    .where((eb) => eb.or([eb('until', 'is', null), eb('until', '>', now)]))
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();

export const insertBan = (db: Db, row: Insertable<Schema['appBans']>) =>
  db.insertInto('appBans').values(row).returningAll().executeTakeFirstOrThrow();

export const markLifted = (db: Db, id: number, liftedBy: string, liftedAt: number) =>
  db.updateTable('appBans').set({ liftedBy, liftedAt }).where('id', '=', id).execute();

export const setBanColumns = (
  db: Db,
  userId: string,
  columns: Pick<UserRow, 'appBanReason' | 'appBanUntil'>,
) => db.updateTable('users').set(columns).where('id', '=', userId).execute();

export const deleteBansOf = (db: Db, userId: string) =>
  db.deleteFrom('appBans').where('userId', '=', userId).execute();
