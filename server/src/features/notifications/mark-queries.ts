import { deleteSome } from '../../core/db/retention';
import type { Db } from '../../core/db/store';
import { recipientOf } from './queries';

export const selectMarksFrom = (db: Db, userId: string, firstId: number) =>
  db
    .selectFrom('notificationReads')
    .select('notificationId')
    .where('userId', '=', userId)
    .where('notificationId', '>=', firstId)
    .execute();

export const selectAddressedTo = (db: Db, userId: string, ids: number[]) =>
  db
    .selectFrom('notifications')
    .select('id')
    .where('id', 'in', ids)
    .where('recipient', 'in', [recipientOf(userId), 'admins', 'everyone'])
    .execute();

/** Answers those that are new. */
export const insertMarks = (db: Db, userId: string, notifications: { id: number }[]) =>
  db
    .insertInto('notificationReads')
    .values(notifications.map(({ id }) => ({ userId, notificationId: id })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('notificationId')
    .execute();

/** A mark ends its use when no notification as old as its own is left. */
export const deleteSpentMarks = (db: Db): Promise<number> =>
  deleteSome(db, 'notificationReads', ['userId', 'notificationId'], (rows) =>
    rows.where(({ eb, fn, lit, selectFrom }) =>
      eb(
        'notificationId',
        '<',
        fn.coalesce(
          selectFrom('notifications').select('id').orderBy('id').limit(1),
          lit(Number.MAX_SAFE_INTEGER),
        ),
      ),
    ),
  );
