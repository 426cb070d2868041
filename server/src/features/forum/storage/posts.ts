import { nodesOf, type PostText, previewText } from '@rpg/contract/markup/post';
import { isFresh } from '@rpg/contract/notifications';
import { excerpt } from '@rpg/contract/text';

import type { Tx } from '../../../core/db/store';
import { type PostRow, SEQUENCE_PER_MS, type ThreadRow } from '../../../core/db/tables/forum';
import { together } from '../../../core/db/together';
import { announceBulkModeration, announceModeration, announcePost } from '../events';
import { reviseReplyNotification, withdrawReplyNotifications } from '../notifications';
import { queuePosts, unindexPost } from '../search/indexing';
import * as queries from './queries';
import { summariseThread } from './threads';

type PostFields = Pick<
  PostRow,
  'externalId' | 'authorId' | 'guestName' | 'editedAt' | 'hiddenBy' | 'pending'
>;

export interface NewPost
  extends
    Pick<PostRow, 'sequence' | 'authorId' | 'createdAt'>,
    Partial<Omit<PostFields, 'authorId'>> {
  text: PostText;
}

export interface PostChange extends Partial<PostFields> {
  text?: PostText;
  /** Moves the post, which takes its place there by its sequence. */
  threadId?: number;
  /** Both, when the website gives the post another time. */
  sequence?: number;
  createdAt?: number;
}

const textColumns = (text: PostText) => ({
  body: text.body,
  format: text.format,
  tree: text.tree && JSON.stringify(text.tree),
  preview: excerpt(previewText(nodesOf(text))),
});

/** For a post written here and now: after every other, whatever the clock does. */
export async function nextSequence({ db, now }: Tx): Promise<number> {
  const next = Math.max(now * SEQUENCE_PER_MS, (await queries.selectLatestSequence(db)) + 1);
  return next % 2 === 1 ? next : next + 1;
}

/** The first half of `storePosts`. The same write must pass the rows to `publishPosts`. */
export const insertPosts = (tx: Tx, thread: ThreadRow, posts: NewPost[]): Promise<PostRow[]> =>
  queries.insertPosts(
    tx.db,
    posts.map(({ text, ...post }) => ({
      // SQLite would store null for a column that only some of the rows give.
      pending: 0,
      ...post,
      ...textColumns(text),
      threadId: thread.id,
    })),
  );

/** Brings the thread, the search and open apps up to date with its new posts. */
export async function publishPosts(tx: Tx, thread: ThreadRow, rows: PostRow[]): Promise<ThreadRow> {
  const after = (await together([summariseThread(tx, thread), queuePosts(tx, rows)]))[0]!;
  // Old posts are history being filled in, which would only flood the sockets.
  for (const post of rows)
    if (isFresh(post.createdAt, tx.now)) announcePost(tx, 'post', post, after, after);
  return after;
}

/** Adds up to 1,000 posts of any age, in any order. It checks no right and notifies nobody. */
export async function storePosts(
  tx: Tx,
  thread: ThreadRow,
  posts: [NewPost, ...NewPost[]],
): Promise<{ thread: ThreadRow; posts: PostRow[] }> {
  const rows = await insertPosts(tx, thread, posts);
  return { thread: await publishPosts(tx, thread, rows), posts: rows };
}

const threadOf = async ({ db }: Tx, { threadId }: { threadId: number }): Promise<ThreadRow> =>
  (await queries.selectThread(db, { id: threadId }))!;

/** Edits, hides, restores, approves or moves a post. The text that an edit replaces is kept. */
export async function updatePost(tx: Tx, before: PostRow, change: PostChange): Promise<PostRow> {
  const { text, ...fields } = change;
  const isEdit = text !== undefined && text.body !== before.body;
  const columns = {
    ...fields,
    ...(text && textColumns(text)),
    version: before.version + Number(isEdit),
  };
  const after = { ...before, ...columns };
  if (isEdit) {
    const { id: postId, version, format, body } = before;
    const writtenAt = before.editedAt ?? before.createdAt;
    await queries.insertVersion(tx.db, { postId, version, format, body, writtenAt });
  }
  await queries.updatePost(tx.db, before.id, columns);
  await unindexPost(tx, before);
  await queuePosts(tx, [after]);

  const hasMoved = after.threadId !== before.threadId;
  if (hasMoved || after.hiddenBy !== null || after.pending)
    await withdrawReplyNotifications(tx, [after]);
  else if (text) await reviseReplyNotification(tx, after);

  if (hasMoved) await leaveThread(tx, before);
  const threadBefore = await threadOf(tx, after);
  const thread = (await summariseThread(tx, threadBefore))!;
  if (after.pending > before.pending) announcePost(tx, 'delete', before, threadBefore, thread);
  if (after.hiddenBy !== before.hiddenBy) await announceModeration(tx, after, thread);
  const hasArrived = hasMoved || after.pending < before.pending;
  announcePost(tx, hasArrived ? 'post' : 'edit', after, thread, thread);
  return after;
}

/** Hides or restores many posts, with one event for the lot. */
export async function updateHiddenPosts(tx: Tx, ids: number[], hiddenBy: string | null) {
  const posts = await queries.updateHiddenBy(tx.db, ids, hiddenBy);
  if (posts.length === 0) return;
  await queuePosts(tx, posts);
  if (hiddenBy !== null) await withdrawReplyNotifications(tx, posts);
  for (const threadId of new Set(posts.map((post) => post.threadId)))
    await summariseThread(tx, await threadOf(tx, { threadId }));
  announceBulkModeration(tx);
}

async function leaveThread(tx: Tx, post: PostRow): Promise<void> {
  const before = await threadOf(tx, post);
  announcePost(tx, 'delete', post, before, await summariseThread(tx, before));
}

/** For good, with its earlier versions. A thread goes with its last post. */
export async function deletePost(tx: Tx, post: PostRow): Promise<void> {
  await queries.deletePost(tx.db, post.id, await threadOf(tx, post));
  await unindexPost(tx, post);
  await withdrawReplyNotifications(tx, [post]);
  await leaveThread(tx, post);
}
