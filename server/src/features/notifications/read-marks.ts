import { inboxChanged, type InboxItem, type ListedNotification } from '@rpg/contract/notifications';
import type { List } from '@rpg/contract/shapes';

import type { Db, Tx } from '../../core/db/store';
import { roomOf } from '../../core/hub';
import type { Caller } from '../access/caller';
import { insertMarks, selectAddressedTo, selectMarksFrom } from './mark-queries';

export async function withReadMarks(
  db: Db,
  caller: Caller,
  { items, next }: List<InboxItem>,
): Promise<List<ListedNotification>> {
  if (items.length === 0) return { items: [], next };
  const marks = await selectMarksFrom(db, caller.id, Number(items.at(-1)!.id));
  const read = new Set(marks.map(({ notificationId }) => String(notificationId)));
  return { items: items.map((item) => ({ ...item, read: read.has(item.id) })), next };
}

export async function markRead(tx: Tx, { id: userId }: Caller, ids: string[]): Promise<void> {
  const own = await selectAddressedTo(tx.db, userId, ids.map(Number));
  if (own.length === 0) return;
  const added = await insertMarks(tx.db, userId, own);
  if (added.length === 0) return;
  tx.afterCommit((hub) => hub.emit(roomOf(userId), inboxChanged, { spreadMs: 0 }));
}
