import {
  cannotPost,
  deleteProblem,
  editConflict,
  editProblem,
  replyProblem,
  type ThreadContext,
} from '@rpg/contract/forum-rules';
import type { Board, ForumPost, ForumThread } from '@rpg/contract/forum-shapes';
import type { Phrase } from '@rpg/contract/phrase';
import { textLength } from '@rpg/contract/text';
import { tooLong } from '@rpg/contract/validation';

import type { Db, Tx } from '../../core/db/store';
import type { PostRow, ThreadRow } from '../../core/db/tables/forum';
import { together } from '../../core/db/together';
import { Refusal } from '../../core/refusal';
import { createOnce } from '../access/actions';
import type { BoardAccess } from '../access/boards/board-access';
import type { Caller } from '../access/caller';
import { lastPosterToNotify, notifyOfReply } from './notifications';
import { findPost, findThread } from './reading/find';
import { showThread } from './reading/lists';
import { readPost } from './reading/posts';
import { scopeOf, selectPosition } from './reading/thread-queries';
import { threadFlagsOf, toPost } from './reading/views';
import { deletePost, insertPosts, nextSequence, publishPosts, updatePost } from './storage/posts';
import { deleteVersionsBy } from './storage/queries';
import { storeThread } from './storage/threads';
import { markReadThrough, setFollowing } from './unread/actions';
import { deleteFollows, deleteReadMarks } from './unread/queries';
import type { NewReply, NewThread, PostEdit } from './writers/writer';

export const contextOf = (access: BoardAccess, thread: ThreadRow): ThreadContext => ({
  userId: access.userId,
  board: access.require(thread.categoryId),
  thread: threadFlagsOf(thread),
});

export function refuseOn(problem: Phrase | null): void {
  if (problem) throw new Refusal('forbidden', problem);
}

export function requireFit(body: string, { maxPostLength: max }: Board): void {
  if (body.length > max && textLength(body) > max) throw new Refusal('invalid', tooLong({ max }));
}

export const ownershipOf = (post: PostRow) => ({
  authorId: post.authorId,
  hidden: post.hiddenBy !== null,
});

export function requirePostable(access: BoardAccess, categoryId: string, body: string): void {
  const board = access.require(categoryId);
  refuseOn(board.canPost ? null : cannotPost());
  requireFit(body, board);
}

export function requireRepliable(access: BoardAccess, thread: ThreadRow, body: string): void {
  refuseOn(replyProblem(contextOf(access, thread)));
  requireFit(body, access.require(thread.categoryId));
}

export async function findEditable(db: Db, access: BoardAccess, id: number) {
  const { post, thread } = await findPost(db, access, id);
  refuseOn(editProblem(contextOf(access, thread), ownershipOf(post)));
  return { post, thread };
}

async function insertPost(
  tx: Tx,
  thread: ThreadRow,
  { body, ...post }: { authorId: string; sequence: number; body: string },
) {
  const text = { body, format: 'bbcode', tree: null } as const;
  return (await insertPosts(tx, thread, [{ createdAt: tx.now, text, ...post }]))[0]!;
}

export function startThread(
  tx: Tx,
  access: BoardAccess,
  categoryId: string,
  { title, body, clientKey }: NewThread,
): Promise<ForumThread> {
  const authorId = access.userId;
  const recall = async (id: number) =>
    showThread(tx.db, authorId, await findThread(tx.db, access, id));

  async function create(): Promise<ForumThread> {
    requirePostable(access, categoryId, body);
    const thread = await storeThread(tx, { categoryId, title, authorId });
    const post = await insertPost(tx, thread, { authorId, sequence: await nextSequence(tx), body });
    await publishPosts(tx, thread, [post]);
    await markReadThrough(tx, authorId, post);
    await setFollowing(tx, authorId, thread.id, true);
    return recall(thread.id);
  }

  const content = ['thread', categoryId, title, body];
  return createOnce(tx, { authorId, clientKey, content }, create, recall);
}

export async function reply(
  tx: Tx,
  { id: authorId, username, boards: access, groupSettings }: Caller,
  threadId: number,
  { body, clientKey }: NewReply,
): Promise<ForumPost> {
  const { db } = tx;
  const place = together([findThread(db, access, threadId), nextSequence(tx)]);

  async function create(): Promise<ForumPost> {
    const [thread, sequence] = await place;
    requireRepliable(access, thread, body);
    const [post, notified] = await together([
      insertPost(tx, thread, { authorId, sequence, body }),
      lastPosterToNotify(db, groupSettings, thread.lastPosterId, authorId),
    ]);
    const [position] = await together([
      selectPosition(db, scopeOf(access, thread), sequence),
      publishPosts(tx, thread, [post]),
      markReadThrough(tx, authorId, post),
      notifyOfReply(tx, notified, thread, post, username),
    ]);
    return toPost(post, position, username);
  }

  const content = ['post', threadId, body];
  const recall = (id: number) => readPost(db, access, id);
  const [post] = await together([
    createOnce(tx, { authorId, clientKey, content }, create, recall),
    place,
  ]);
  return post;
}

/** The same text again is no edit and no conflict, which makes a retry safe. */
export async function editPost(
  tx: Tx,
  access: BoardAccess,
  id: number,
  { body, version }: PostEdit,
): Promise<ForumPost> {
  const { post, thread } = await findEditable(tx.db, access, id);
  if (body !== post.body) {
    requireFit(body, access.require(thread.categoryId));
    if (version !== undefined && version !== post.version)
      throw new Refusal('conflict', editConflict());
    await updatePost(tx, post, {
      text: { body, format: post.format, tree: null },
      editedAt: tx.now,
    });
  }
  return readPost(tx.db, access, id);
}

export async function deleteOwnPost(tx: Tx, access: BoardAccess, id: number): Promise<void> {
  const { post, thread } = await findPost(tx.db, access, id);
  const scope = scopeOf(access, thread);
  const isLast =
    (await selectPosition(tx.db, scope, post.sequence)) === (await selectPosition(tx.db, scope));
  refuseOn(deleteProblem(contextOf(access, thread), ownershipOf(post), isLast));
  await deletePost(tx, post);
}

/** A member's posts stay, and what only they or moderators could see goes. */
export async function eraseForumData({ db }: Tx, userId: string): Promise<void> {
  await deleteReadMarks(db, userId);
  await deleteFollows(db, { userId });
  await deleteVersionsBy(db, userId);
}
