import type { Insertable } from 'kysely';

import { type Params, prepared, preparedOne } from '../../core/db/prepared';
import { deleteSome } from '../../core/db/retention';
import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';
import { BAN_COLUMNS } from './bans';
import { PROFILE_COLUMNS } from './caller';

export const selectCaller = preparedOne((db, param: Params<{ sessionId: string; now: number }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(PROFILE_COLUMNS)
    .select([
      'adExemptUntil',
      'termsAcceptedAt',
      'mutedUntil',
      'muteReason',
      'restrictions',
      'rightsClass',
      'slotBlocked',
      'sessions.id as sessionId',
    ])
    .where('sessions.id', '=', param('sessionId'))
    .where('expiresAt', '>', param('now'))
    .where('state', '=', 'active'),
);

export const selectUsernames = prepared((db, param: Params<{ ids: string[] }>) =>
  db.selectFrom('users').select(['id', 'username']).where(param.among('id', 'ids')),
);

export async function insertSession(
  db: Db,
  session: Insertable<Schema['sessions']>,
): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
  await db
    .updateTable('users')
    .set({ lastLoginAt: session.createdAt })
    .where('id', '=', session.userId)
    .execute();
}

export const extendSession = (db: Db, id: string, expiresAt: number) =>
  db.updateTable('sessions').set({ expiresAt }).where('id', '=', id).execute();

export const selectSession = (db: Db, id: string) =>
  db.selectFrom('sessions').select('userId').where('id', '=', id).executeTakeFirst();

export const selectBanState = (db: Db, userId: string) =>
  db
    .selectFrom('users')
    .select([...BAN_COLUMNS, 'lastLoginAt'])
    .where('id', '=', userId)
    .where('state', '=', 'active')
    .executeTakeFirst();

export const deleteSession = (db: Db, id: string) =>
  db.deleteFrom('sessions').where('id', '=', id).execute();

export const deleteSessionsOf = (db: Db, userIds: string[]) =>
  db.deleteFrom('sessions').where('userId', 'in', userIds).execute();

export const insertAccessChanges = (db: Db, userIds: string[], createdAt: number) =>
  db
    .insertInto('accessChanges')
    .values(userIds.map((userId) => ({ userId, createdAt })))
    .execute();

export const selectAccessChanges = prepared((db, param: Params<{ after: number }>) =>
  db
    .selectFrom('accessChanges')
    .select(['id', 'userId'])
    .where('id', '>', param('after'))
    .orderBy('id')
    .limit(1000),
);

export async function selectLastAccessChange(db: Db): Promise<number> {
  const row = await db
    .selectFrom('accessChanges')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.id ?? 0;
}

export const selectReceipt = preparedOne(
  (db, param: Params<{ authorId: string; clientKey: string }>) =>
    db
      .selectFrom('receipts')
      .select(['digest', 'resultId', 'awaits'])
      .where('authorId', '=', param('authorId'))
      .where('clientKey', '=', param('clientKey')),
);

export const insertReceipt = prepared(
  (db, param: Params<Schema['receipts']>) =>
    db.insertInto('receipts').values({
      authorId: param('authorId'),
      clientKey: param('clientKey'),
      digest: param('digest'),
      resultId: param('resultId'),
      awaits: param('awaits'),
      createdAt: param('createdAt'),
    }),
  { isDeferred: true },
);

export const settleReceipt = (
  db: Db,
  { authorId, clientKey }: { authorId: string; clientKey: string },
  outcome: { resultId: number; digest?: string },
) =>
  db
    .updateTable('receipts')
    .set({ ...outcome, awaits: null })
    .where('authorId', '=', authorId)
    .where('clientKey', '=', clientKey)
    .where('awaits', 'is not', null)
    .execute();

export const deleteExpiredSessions = (db: Db, now: number) =>
  deleteSome(db, 'sessions', ['id'], (rows) => rows.where('expiresAt', '<=', now));

export const deleteAccessChanges = (db: Db, before: number) =>
  deleteSome(db, 'accessChanges', ['id'], (rows) => rows.where('createdAt', '<', before));

export const deleteReceipts = (db: Db, before: number) =>
  deleteSome(db, 'receipts', ['authorId', 'clientKey'], (rows) =>
    rows.where('createdAt', '<', before),
  );
