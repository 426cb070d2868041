import type { Db, Tx } from '../../core/db/store';
import type { Caller } from '../access/caller';
import { chatAccessOf } from '../access/chatboxes';
import { bulkModerated } from './broadcast';

/** The messages that the viewer can report or moderate, blocked ones included. */
export const readableMessages = (db: Db, viewer: Caller) =>
  db
    .selectFrom('chatMessages')
    .select(['id', 'authorId', 'text', 'createdAt', 'blockedBy as hiddenBy'])
    .where('channel', '=', 'public')
    .where('channel', 'in', chatAccessOf(viewer).channels);

/** For ids from `readableMessages`. One event tells of them all, and the caller audits it. */
export async function setMessagesBlocked(
  tx: Tx,
  admin: Caller,
  ids: number[],
  blocked: boolean,
): Promise<void> {
  const blockedBy = blocked ? admin.id : null;
  await tx.db.updateTable('chatMessages').set({ blockedBy }).where('id', 'in', ids).execute();
  const blocker = blocked && { blockedBy: admin.id, blockedByName: admin.username };
  tx.afterCommit((hub) =>
    hub.raise(bulkModerated, { channel: 'public', ids: ids.map(String), blocked, ...blocker }),
  );
}
