import { postNotFound, threadNotFound } from '@rpg/contract/forum-rules';

import type { Db } from '../../../core/db/store';
import type { PostRow, ThreadRow } from '../../../core/db/tables/forum';
import { found } from '../../../core/refusal';
import { type BoardAccess, pendingReaderOf } from '../../access/boards/board-access';
import { selectPost, selectThread } from '../storage/queries';

/** A thread that the member may not read is `not_found`, like one that does not exist. */
export async function findThread(db: Db, access: BoardAccess, id: number): Promise<ThreadRow> {
  const thread = await selectThread(db, { id });
  return found(thread && access.canRead(thread) ? thread : null, threadNotFound);
}

export async function findReadableIds(db: Db, access: BoardAccess, ids: number[]) {
  const threads = await db.selectFrom('threads').selectAll().where('id', 'in', ids).execute();
  return threads.filter((thread) => access.canRead(thread)).map(({ id }) => String(id));
}

export async function findPost(
  db: Db,
  access: BoardAccess,
  id: number,
): Promise<{ post: PostRow; thread: ThreadRow }> {
  const post = found(await selectPost(db, { id }), postNotFound);
  const thread = found(await selectThread(db, { id: post.threadId }), postNotFound);
  const isReadable =
    access.canRead(thread) &&
    (!post.pending || access.canReadPending(thread.categoryId, pendingReaderOf(post)));
  return found(isReadable ? { post, thread } : null, postNotFound);
}

export async function findPostIn(
  db: Db,
  access: BoardAccess,
  threadId: number,
  postId: number,
): Promise<PostRow> {
  const { post } = await findPost(db, access, postId);
  return found(post.threadId === threadId ? post : null, postNotFound);
}
