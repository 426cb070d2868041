import type { ExpressionBuilder } from 'kysely';

import { deleteSome } from '../../../core/db/retention';
import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';
import type { CharacterRow, FeedSource } from '../../../core/db/tables/characters';
import type { GameLinkRow } from '../../../core/db/tables/game-links';
import type { EventRow, PointRow } from './transition';

/** The digest of an erased member's character, which stays away until someone links it. */
export const ERASED_DIGEST = 'erased';

type ReportRow = Schema['characterReports'];

/** For an upsert: each column takes the value of the row that was to be inserted. */
const replacing = <Row extends object>(row: Row, key: (keyof Row)[]) =>
  Object.fromEntries(
    Object.keys(row)
      .filter((column) => !key.includes(column as keyof Row))
      .map((column) => [
        column,
        (eb: ExpressionBuilder<{ excluded: Record<string, never> }, 'excluded'>) =>
          eb.ref(`excluded.${column}`),
      ]),
  );

export const selectReports = (db: Db, ids: string[]) =>
  db.selectFrom('characterReports').selectAll().where('id', 'in', ids).execute();

export const selectReportsAfter = (db: Db, id: string, limit: number) =>
  db
    .selectFrom('characterReports')
    .selectAll()
    .where('id', '>', id)
    .orderBy('id')
    .limit(limit)
    .execute();

export async function selectCharacters(db: Db, ids: string[]): Promise<CharacterRow[]> {
  if (ids.length === 0) return [];
  return db.selectFrom('characters').selectAll().where('id', 'in', ids).execute();
}

export const selectCharactersOn = (db: Db, gameAccountId: string) =>
  db
    .selectFrom('characters')
    .selectAll()
    .where('gameAccountId', '=', gameAccountId)
    .where('removedAt', 'is', null)
    .execute();

export async function selectLinks(db: Db, gameAccountIds: string[]): Promise<GameLinkRow[]> {
  if (gameAccountIds.length === 0) return [];
  return db
    .selectFrom('gameLinks')
    .selectAll()
    .where('gameAccountId', 'in', gameAccountIds)
    .execute();
}

export const selectGroupsOf = (db: Db, userIds: string[]) =>
  db
    .selectFrom('characters')
    .select(['userId', 'groups'])
    .where('userId', 'in', userIds)
    .where('removedAt', 'is', null)
    .execute();

export async function selectErasedAmong(db: Db, userIds: string[]): Promise<string[]> {
  if (userIds.length === 0) return [];
  const users = await db
    .selectFrom('users')
    .select(['id', 'state'])
    .where('id', 'in', userIds)
    .execute();
  return users.filter(({ state }) => state === 'erased').map(({ id }) => id);
}

export async function touchReports(db: Db, ids: string[], asOf: number, source: FeedSource) {
  if (ids.length === 0) return;
  await db
    .updateTable('characterReports')
    .set(source === 'sql' ? { asOf, source } : { asOf })
    .where('id', 'in', ids)
    .execute();
}

export async function upsertReports(db: Db, rows: ReportRow[]): Promise<void> {
  if (!rows[0]) return;
  const changes = replacing(rows[0], ['id']);
  await db
    .insertInto('characterReports')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .execute();
}

export async function upsertCharacters(db: Db, rows: CharacterRow[]): Promise<void> {
  if (!rows[0]) return;
  const changes = replacing(rows[0], ['id']);
  await db
    .insertInto('characters')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .execute();
}

export async function upsertPoints(db: Db, rows: PointRow[]): Promise<void> {
  if (!rows[0]) return;
  const changes = replacing(rows[0], ['characterId', 'at']);
  await db
    .insertInto('characterPoints')
    .values(rows)
    .onConflict((conflict) => conflict.columns(['characterId', 'at']).doUpdateSet(changes))
    .execute();
}

export async function insertEvents(db: Db, rows: EventRow[]): Promise<void> {
  if (rows.length > 0) await db.insertInto('characterEvents').values(rows).execute();
}

export const deleteExpiredPoints = (db: Db, now: number) =>
  deleteSome(db, 'characterPoints', ['characterId', 'at'], (rows) =>
    rows.where('expiresAt', '<=', now),
  );

/** Also deletes what a character of another member went through while it was this member's. */
export async function deleteCharactersOf(db: Db, userId: string): Promise<void> {
  const owned = db.selectFrom('characters').select('id').where('userId', '=', userId);
  const ownEvents = db.selectFrom('characterEvents').where('userId', '=', userId);
  const ownerships = ownEvents
    .select(['characterId', 'ownership'])
    .$asTuple('characterId', 'ownership');
  const everOwned = ownEvents.select('characterId');

  await db
    .deleteFrom('characterPoints')
    .where((eb) => eb(eb.refTuple('characterId', 'ownership'), 'in', ownerships))
    .execute();
  await db
    .updateTable('characters')
    .set((eb) => ({ trackedSince: eb.ref('ownedSince') }))
    .where('id', 'in', everOwned)
    .execute();
  await db
    .updateTable('characterMoves')
    .set({ reviewAt: 0 })
    .where('characterId', 'in', everOwned)
    .execute();
  await db.deleteFrom('characterEvents').where('userId', '=', userId).execute();

  for (const table of ['characterPoints', 'characterEvents', 'characterMoves'] as const) {
    await db.deleteFrom(table).where('characterId', 'in', owned).execute();
  }
  await db.updateTable('characterReports').set({ digest: null }).where('id', 'in', owned).execute();
  await db
    .updateTable('characterReports')
    .set({ digest: ERASED_DIGEST })
    .where('id', 'in', owned.where('gameAccountId', 'is not', null))
    .execute();
  await db.deleteFrom('characters').where('userId', '=', userId).execute();
}
