import { postModerated, postsModeratedInBulk } from '@rpg/contract/forum';

import { toFlag } from '../../core/db/flag';
import type { Db, Tx } from '../../core/db/store';
import { EVERYONE } from '../../core/hub';
import type { Caller } from '../access/caller';
import { lookUpNames } from '../access/usernames';
import { recordAudit } from '../audit/actions';
import { withdrawNotifications } from '../notifications/actions';
import * as queries from './queries';
import { findPost, findThread, titleOf, toPost } from './reading';

/** The posts that the viewer can report or moderate, hidden ones included. */
export const readablePosts = (db: Db, _viewer: Caller) =>
  db
    .selectFrom('posts')
    .innerJoin('threads', 'threads.id', 'posts.threadId')
    .select(['posts.id', 'posts.authorId', 'body as text', 'createdAt', 'hiddenBy'])
    .select(['threadId', 'title', 'position']);

/** A post keeps its place. An opening post takes the thread's title with it. */
async function updateHidden(tx: Tx, ids: number[], hiddenBy: string | null): Promise<void> {
  const posts = await tx.db
    .updateTable('posts')
    .set({ hiddenBy })
    .where('id', 'in', ids)
    .returning(['threadId', 'position'])
    .execute();
  const quoted = [...ids];
  for (const { threadId } of posts.filter(({ position }) => position === 1)) {
    await queries.updateTitleHidden(tx.db, threadId, toFlag(hiddenBy !== null));
    // Every reply's notification quotes the title.
    for (const { id } of await queries.selectPostIds(tx.db, threadId)) quoted.push(id);
  }
  if (hiddenBy === null) return;
  await withdrawNotifications(
    tx,
    quoted.map((id) => `post:${id}`),
  );
}

export async function setPostHidden(
  tx: Tx,
  admin: Caller,
  id: number,
  hidden: boolean,
): Promise<void> {
  const held = await findPost(tx.db, id);
  if ((held.hiddenBy !== null) === hidden) return;
  const hiddenBy = hidden ? admin.id : null;
  await updateHidden(tx, [id], hiddenBy);
  await recordAudit(tx, {
    actorId: admin.id,
    action: hidden ? 'post.hide' : 'post.restore',
    targetUserId: held.authorId,
    subject: `post:${id}`,
  });
  const news = {
    post: toPost({ ...held, hiddenBy }, await lookUpNames(tx.db, [held.authorId])),
    threadTitle: titleOf(await findThread(tx.db, held.threadId)),
  };
  tx.afterCommit((hub) => hub.emit(EVERYONE, postModerated, news));
}

/** For ids from `readablePosts`. One event tells of them all, and the caller audits it. */
export async function setPostsHidden(
  tx: Tx,
  admin: Caller,
  ids: number[],
  hidden: boolean,
): Promise<void> {
  await updateHidden(tx, ids, hidden ? admin.id : null);
  tx.afterCommit((hub) => hub.emit(EVERYONE, postsModeratedInBulk, { spreadMs: hub.spreadMs }));
}
