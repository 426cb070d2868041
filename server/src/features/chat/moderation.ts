import type { Db, Tx } from '../../core/db/store';
import type { Caller } from '../access/caller';
import { chatGroupsOf } from '../access/chatboxes';
import { bulkModerated } from './broadcast';
import { withdrawMentions } from './mentions';
import { updateBlocker } from './queries';

export const moderatedChatboxes = (viewer: Caller) => ['public', ...chatGroupsOf(viewer)];

/** The messages that the viewer can report or moderate, blocked ones included. */
export const readableMessages = (db: Db, viewer: Caller) =>
  db
    .selectFrom('chatMessages')
    .select(['id', 'channel', 'authorId', 'text', 'createdAt', 'blockedBy as hiddenBy'])
    .where('channel', 'in', moderatedChatboxes(viewer));

/** For ids from `readableMessages`. One event a chatbox tells of them, and the caller audits it. */
export async function setMessagesBlocked(
  tx: Tx,
  admin: Caller,
  ids: number[],
  blocked: boolean,
): Promise<void> {
  const rows = await updateBlocker(tx.db, ids, blocked ? admin.id : null);
  if (blocked) await withdrawMentions(tx, ids);
  const blocker = blocked && { blockedBy: admin.id, blockedByName: admin.username };
  for (const channel of new Set(rows.map((row) => row.channel))) {
    const changed = rows.filter((row) => row.channel === channel);
    const change = { channel, ids: changed.map(({ id }) => String(id)), blocked, ...blocker };
    tx.afterCommit((hub) => hub.raise(bulkModerated, change));
  }
}
