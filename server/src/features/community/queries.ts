import type { Db } from '../../core/db/store';

export const markTermsAccepted = (db: Db, userId: string, now: number) =>
  db
    .updateTable('users')
    .set({ termsAcceptedAt: now })
    .where('id', '=', userId)
    .where('termsAcceptedAt', 'is', null)
    .execute();
