import type { Requests, Result } from '../../../links/bridge/protocol';
import { deletePost } from '../../forum/storage/posts';
import type { Bridge } from '../bridge';
import { mirrorWrite } from '../sync/answers';
import type { Collection } from '../sync/collection';
import * as queries from './queries';
import { mirrorPosts, mirrorThreads } from './store';

const among = <Item extends { id: number }>(items: Item[], ids: number[]): Item[] => {
  const wanted = new Set(ids);
  return items.filter(({ id }) => wanted.has(id));
};

export const POSTS: Collection<'posts'> = {
  name: 'posts',
  change: 'post',
  // By thread, so that each is summed up as seldom as can be, and a reply follows what it answers.
  idsIn: ({ posts }) =>
    posts
      .toSorted((a, b) => b.threadId - a.threadId || a.createdAt - b.createdAt || a.id - b.id)
      .map(({ id }) => id),
  accountsIn: ({ posts, threads }) => [...posts, ...threads].map(({ author }) => author.accountId),

  async store(slice, answer, ids) {
    const posts = among(answer.posts, ids);
    const threads = among(
      answer.threads,
      posts.map(({ threadId }) => threadId),
    );
    if (threads.length === 0) return;
    const current = await slice.claim(
      THREADS,
      threads.map(({ id }) => id),
    );
    slice.readAgain(POSTS, await mirrorPosts(slice, posts, threads, current));
  },

  heldIds: (db, ids) => queries.selectHeldIds(db, 'posts', ids),
  async remove({ tx }, ids) {
    for (const post of await queries.selectMirroredPosts(tx.db, ids)) await deletePost(tx, post);
  },
  count: queries.countMirroredPosts,
};

export const THREADS: Collection<'threads'> = {
  name: 'threads',
  change: 'thread',
  idsIn: ({ threads }) => threads.map(({ id }) => id),
  accountsIn: ({ threads }) => threads.map(({ author }) => author.accountId),
  store: (slice, { threads }, ids) => mirrorThreads(slice, among(threads, ids)),
  heldIds: (db, ids) => queries.selectHeldIds(db, 'threads', ids),

  // Its posts may have been merged into another thread. It goes with the last of them.
  async remove({ tx, readAgain }, ids) {
    const threads = await queries.selectMirroredThreads(tx.db, ids);
    if (threads.length > 0)
      readAgain(
        POSTS,
        await queries.selectPostIdsIn(
          tx.db,
          threads.map(({ id }) => id),
        ),
      );
  },
};

type ForumWrite = 'createPost' | 'editPost' | 'deletePost' | 'moderate';

/**
 * Makes a write on the website, and resolves once its answer is mirrored: `selectMirroredPosts` and
 * `selectMirroredThreads` then find the rows. A reply notifies the last poster.
 */
export function writeToForum<Write extends ForumWrite>(
  bridge: Bridge,
  action: Write,
  request: Requests[Write],
): Promise<Result<Write>>;
export function writeToForum(bridge: Bridge, action: ForumWrite, request: Requests[ForumWrite]) {
  const send = () => bridge.call(action, request);
  if ('postId' in request) return mirrorWrite(bridge, POSTS, send, () => [request.postId]);
  return action === 'createPost'
    ? mirrorWrite(bridge, POSTS, send)
    : mirrorWrite(bridge, THREADS, send);
}
