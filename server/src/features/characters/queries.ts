import type { CharacterEvent } from '@rpg/contract/characters';

import type { Db } from '../../core/db/store';

/** A character's history from one ownership on. */
export interface Scope {
  characterId: string;
  fromOwnership: number;
}

const withReport = (db: Db) =>
  db
    .selectFrom('characters')
    .innerJoin('characterReports', 'characterReports.id', 'characters.id')
    .selectAll('characters')
    .select('characterReports.asOf');

export const selectCharacter = (db: Db, id: string) =>
  withReport(db).where('characters.id', '=', id).executeTakeFirst();

export const selectCharactersOf = (db: Db, userId: string, withRemoved: boolean) =>
  withReport(db)
    .where('userId', '=', userId)
    .$if(!withRemoved, (query) => query.where('removedAt', 'is', null))
    .orderBy('searchKey')
    .orderBy('characters.id')
    .execute();

const pointsIn = (db: Db, { characterId, fromOwnership }: Scope) =>
  db
    .selectFrom('characterPoints')
    .select(['at', 'outdatedAt', 'level', 'money', 'playMinutes'])
    .where('characterId', '=', characterId)
    .where('ownership', '>=', fromOwnership);

export const selectPoints = (db: Db, scope: Scope) => pointsIn(db, scope).orderBy('at').execute();

export const selectPointsBefore = (db: Db, scope: Scope, before: number, limit: number) =>
  pointsIn(db, scope).where('at', '<', before).orderBy('at', 'desc').limit(limit).execute();

export const selectEvents = (
  db: Db,
  { characterId, fromOwnership }: Scope,
  kinds: CharacterEvent['kind'][],
  limit: number,
) =>
  db
    .selectFrom('characterEvents')
    .select(['id', 'at', 'kind', 'from', 'to'])
    .where('characterId', '=', characterId)
    .where('ownership', '>=', fromOwnership)
    .where('kind', 'in', kinds)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
