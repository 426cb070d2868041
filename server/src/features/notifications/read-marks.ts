import { inboxChanged, type InboxItem, type ListedNotification } from '@rpg/contract/notifications';
import type { List } from '@rpg/contract/shapes';

import { deleteSome } from '../../core/db/retention';
import type { Db, Tx } from '../../core/db/store';
import { roomOf } from '../../core/hub';
import type { Caller } from '../access/caller';
import { recipientOf } from './queries';

export async function withReadMarks(
  db: Db,
  caller: Caller,
  { items, next }: List<InboxItem>,
): Promise<List<ListedNotification>> {
  if (items.length === 0) return { items: [], next };
  const marks = await db
    .selectFrom('notificationReads')
    .select('notificationId')
    .where('userId', '=', caller.id)
    .where('notificationId', '>=', Number(items.at(-1)!.id))
    .execute();
  const read = new Set(marks.map(({ notificationId }) => String(notificationId)));
  return { items: items.map((item) => ({ ...item, read: read.has(item.id) })), next };
}

export async function markRead(tx: Tx, { id: userId }: Caller, ids: string[]): Promise<void> {
  const own = await tx.db
    .selectFrom('notifications')
    .select('id')
    .where('id', 'in', ids.map(Number))
    .where('recipient', 'in', [recipientOf(userId), 'admins', 'everyone'])
    .execute();
  if (own.length === 0) return;
  const added = await tx.db
    .insertInto('notificationReads')
    .values(own.map(({ id }) => ({ userId, notificationId: id })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('notificationId')
    .execute();
  if (added.length === 0) return;
  tx.afterCommit((hub) => hub.emit(roomOf(userId), inboxChanged, { spreadMs: 0 }));
}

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
