import { MINUTE } from '../../core/clock';
import type { Db } from '../../core/db/store';

/** A member is online while `presence.seenAt` is later than this. */
export const onlineSince = (now: number): number => now - MINUTE;

export const upsertPresence = (db: Db, userIds: string[], seenAt: number) =>
  db
    .insertInto('presence')
    .values(userIds.map((userId) => ({ userId, seenAt })))
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ seenAt }))
    .execute();
