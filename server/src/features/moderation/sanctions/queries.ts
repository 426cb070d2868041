import type { PublicKind } from '@rpg/contract/moderation';
import type { Insertable, Updateable } from 'kysely';

import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';

const RECORD_LENGTH = 20;

export const updateMuted = (
  db: Db,
  id: string,
  mutedUntil: number | null,
  muteReason: string | null,
) => db.updateTable('users').set({ mutedUntil, muteReason }).where('id', '=', id).execute();

export const insertMute = (db: Db, mute: Insertable<Schema['mutes']>) =>
  db.insertInto('mutes').values(mute).returningAll().executeTakeFirstOrThrow();

export const selectMute = (db: Db, id: number) =>
  db.selectFrom('mutes').selectAll().where('id', '=', id).executeTakeFirst();

export const selectMutesOf = (db: Db, userId: string) =>
  db
    .selectFrom('mutes')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(RECORD_LENGTH)
    .execute();

export const selectMuteInForce = (db: Db, userId: string, now: number) =>
  db
    .selectFrom('mutes')
    .selectAll()
    .where('userId', '=', userId)
    .where('revokedAt', 'is', null)
    .where('until', '>', now)
    .executeTakeFirst();

export const markMuteRevoked = (db: Db, id: number, revocation: Updateable<Schema['mutes']>) =>
  db.updateTable('mutes').set(revocation).where('id', '=', id).execute();

export async function insertBulkRemoval(
  db: Db,
  bulkRemoval: Omit<Insertable<Schema['bulkRemovals']>, 'count'>,
  itemIds: number[],
) {
  const row = await db
    .insertInto('bulkRemovals')
    .values({ ...bulkRemoval, count: itemIds.length })
    .returningAll()
    .executeTakeFirstOrThrow();
  await db
    .insertInto('bulkRemovalItems')
    .values(itemIds.map((itemId) => ({ kind: row.kind, itemId, bulkRemovalId: row.id })))
    .execute();
  return row;
}

export const selectBulkRemoval = (db: Db, id: number) =>
  db.selectFrom('bulkRemovals').selectAll().where('id', '=', id).executeTakeFirst();

export const selectBulkRemovalsOf = (db: Db, userId: string) =>
  db
    .selectFrom('bulkRemovals')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(RECORD_LENGTH)
    .execute();

export const selectRemovedItems = (db: Db, bulkRemovalId: number) =>
  db
    .selectFrom('bulkRemovalItems')
    .select('itemId')
    .where('bulkRemovalId', '=', bulkRemovalId)
    .orderBy('itemId')
    .execute();

export const deleteRemovedItem = (db: Db, { kind, id }: { kind: PublicKind; id: number }) =>
  db.deleteFrom('bulkRemovalItems').where('kind', '=', kind).where('itemId', '=', id).execute();

export const markBulkRemovalRevoked = (db: Db, id: number, revokedBy: string, revokedAt: number) =>
  db.updateTable('bulkRemovals').set({ revokedBy, revokedAt }).where('id', '=', id).execute();

export async function deleteSanctionsOf(db: Db, userId: string): Promise<void> {
  const bulkRemovals = db.selectFrom('bulkRemovals').select('id').where('userId', '=', userId);
  await db.deleteFrom('bulkRemovalItems').where('bulkRemovalId', 'in', bulkRemovals).execute();
  await db.deleteFrom('bulkRemovals').where('userId', '=', userId).execute();
  await db.deleteFrom('mutes').where('userId', '=', userId).execute();
}
