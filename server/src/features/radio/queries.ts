import type { Db } from '../../core/db/store';

export const selectSessionIds = (db: Db, userId: string) =>
  db.selectFrom('sessions').select('id').where('userId', '=', userId).execute();
