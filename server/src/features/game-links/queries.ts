import { type Insertable, sql } from 'kysely';

import { deleteSome } from '../../core/db/retention';
import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';
import type { UserRow } from '../../core/db/tables/accounts';
import type { GameBanRow } from '../../core/db/tables/game-links';

const BANS_PER_PAGE = 2000;

export const selectLink = (db: Db, id: number) =>
  db.selectFrom('gameLinks').selectAll().where('id', '=', id).executeTakeFirst();

export const selectLinksOf = (db: Db, userIds: string[]) =>
  db
    .selectFrom('gameLinks')
    .leftJoin('gameBans', 'gameBans.gameAccountId', 'gameLinks.gameAccountId')
    .selectAll('gameLinks')
    .select(['gameBans.gameAccountId as bannedId', 'gameBans.reason', 'gameBans.until'])
    .where('userId', 'in', userIds)
    .orderBy('id')
    .execute();

export const selectCharacterNames = (db: Db, gameAccountId: string, limit: number) =>
  db
    .selectFrom('characters')
    .select('name')
    .where('gameAccountId', '=', gameAccountId)
    .where('removedAt', 'is', null)
    .orderBy('name')
    .limit(limit)
    .execute();

export const insertLink = (db: Db, row: Insertable<Schema['gameLinks']>) =>
  db.insertInto('gameLinks').values(row).execute();

export const deleteLink = (db: Db, id: number) =>
  db.deleteFrom('gameLinks').where('id', '=', id).execute();

export const deleteLinksOf = (db: Db, userId: string) =>
  db.deleteFrom('gameLinks').where('userId', '=', userId).execute();

export const insertCode = (db: Db, row: Schema['gameLinkCodes']) =>
  db.insertInto('gameLinkCodes').values(row).execute();

export const deleteCodesOf = (db: Db, userId: string) =>
  db.deleteFrom('gameLinkCodes').where('userId', '=', userId).execute();

export const takeCode = (db: Db, digest: string, now: number) =>
  db
    .deleteFrom('gameLinkCodes')
    .where('digest', '=', digest)
    .where('expiresAt', '>', now)
    .returning('userId')
    .executeTakeFirst();

export const deleteExpiredCodes = (db: Db, now: number) =>
  deleteSome(db, 'gameLinkCodes', ['digest'], (rows) => rows.where('expiresAt', '<=', now));

export const selectBansAfter = (db: Db, after: string) =>
  db
    .selectFrom('gameBans')
    .select(['gameAccountId as id', 'reason', 'until'])
    .where('gameAccountId', '>', after)
    .orderBy('gameAccountId')
    .limit(BANS_PER_PAGE)
    .execute();

export async function replaceBans(db: Db, ids: string[], rows: GameBanRow[]): Promise<void> {
  await db.deleteFrom('gameBans').where('gameAccountId', 'in', ids).execute();
  if (rows.length > 0) await db.insertInto('gameBans').values(rows).execute();
}

/** The members whom a game ban has shut out, or those whom one could. */
export const selectMembersWithBans = (db: Db, closeApp: boolean) =>
  (closeApp
    ? db
        .selectFrom('gameBans')
        .innerJoin('gameLinks', 'gameLinks.gameAccountId', 'gameBans.gameAccountId')
        .select('userId')
    : db.selectFrom('users').select('id as userId').where('gameBanReason', 'is not', sql.lit(null))
  ).execute();

export const selectBanColumns = (db: Db, userIds: string[]) =>
  db
    .selectFrom('users')
    .select(['id', 'gameBanReason', 'gameBanUntil'])
    .where('id', 'in', userIds)
    .execute();

export const setBanColumns = (
  db: Db,
  userId: string,
  columns: Pick<UserRow, 'gameBanReason' | 'gameBanUntil'>,
) => db.updateTable('users').set(columns).where('id', '=', userId).execute();
