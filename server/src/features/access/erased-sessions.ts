import { deleteSome } from '../../core/db/retention';
import type { Db } from '../../core/db/store';

export const markSessionsErased = (db: Db, userId: string) =>
  db
    .insertInto('erasedSessions')
    .columns(['id', 'expiresAt'])
    .expression(db.selectFrom('sessions').select(['id', 'expiresAt']).where('userId', '=', userId))
    .execute();

export const isSessionErased = async (db: Db, id: string): Promise<boolean> =>
  (await db.selectFrom('erasedSessions').select('id').where('id', '=', id).execute()).length > 0;

export const deleteErasedSessions = (db: Db, now: number) =>
  deleteSome(db, 'erasedSessions', ['id'], (rows) => rows.where('expiresAt', '<=', now));
