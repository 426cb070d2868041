import type { Insertable, Updateable } from 'kysely';

import { type Params, prepared } from '../../core/db/prepared';
import { deleteSome } from '../../core/db/retention';
import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';

export const selectUsers = (db: Db, ids: string[]) =>
  db.selectFrom('users').selectAll().where('id', 'in', ids).execute();

export const selectActiveMember = (db: Db, id: string) =>
  db
    .selectFrom('users')
    .select(['id', 'username'])
    .where('id', '=', id)
    .where('state', '=', 'active')
    .executeTakeFirst();

export const selectUnerasedMember = (db: Db, id: string) =>
  db
    .selectFrom('users')
    .select(['id', 'username', 'role', 'mutedUntil'])
    .where('id', '=', id)
    .where('state', '<>', 'erased')
    .executeTakeFirst();

const activeByNewestClaim = (db: Db) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('state', '=', 'active')
    .orderBy('claimedAt', 'desc')
    .orderBy('id', 'desc');

export const selectByName = prepared((db, param: Params<{ key: string }>) =>
  activeByNewestClaim(db).where('nameKey', '=', param('key')),
);

export const selectBySignInName = prepared((db, param: Params<{ key: string }>) =>
  activeByNewestClaim(db).where((eb) =>
    eb.or([
      eb('signInKey', '=', param('key')),
      eb.and([eb('nameKey', '=', param('key')), eb('signInKey', 'is', null)]),
    ]),
  ),
);

/** Takes a former username out of the member search. */
export const forgetName = (db: Db, userId: string, name: string) =>
  db
    .deleteFrom('searchNames')
    .where('userId', '=', userId)
    .where('characterId', '=', '')
    .where('name', '=', name)
    .execute();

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

const knownDevices = prepared((db, param: Params<{ digests: string[] }>) =>
  db.selectFrom('knownDevices').select('digest').where(param.among('digest', 'digests')),
);

export const selectKnownDevices = async (db: Db, digests: string[]): Promise<string[]> =>
  (await knownDevices(db, { digests })).map(({ digest }) => digest);

export const upsertKnownDevices = (db: Db, rows: Schema['knownDevices'][]) =>
  db
    .insertInto('knownDevices')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('digest').doUpdateSet(({ ref }) => ({
        userId: ref('excluded.userId'),
        usedAt: ref('excluded.usedAt'),
      })),
    )
    .execute();

export function keepNewestDevices(db: Db, userId: string, count: number) {
  const newest = db
    .selectFrom('knownDevices')
    .select('digest')
    .where('userId', '=', userId)
    .orderBy('usedAt', 'desc')
    .limit(count);
  return db
    .deleteFrom('knownDevices')
    .where('userId', '=', userId)
    .where('digest', 'not in', newest)
    .execute();
}

/** False if the code was there already. */
export async function insertUsedCode(db: Db, row: Schema['usedCodes']): Promise<boolean> {
  const insert = db
    .insertInto('usedCodes')
    .values(row)
    .onConflict((conflict) => conflict.doNothing());
  return (await insert.returning('digest').execute()).length > 0;
}

export const deleteUnusedSince = (db: Db, table: 'knownDevices' | 'usedCodes', since: number) =>
  deleteSome(db, table, ['digest'], (rows) => rows.where('usedAt', '<', since));
