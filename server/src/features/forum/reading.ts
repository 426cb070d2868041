import {
  type ForumCategory,
  type ForumPost,
  type ForumThread,
  pageOfPost,
  POSTS_PER_PAGE,
  type RecentPost,
  type ThreadPage,
  THREADS_PER_PAGE,
} from '@rpg/contract/forum';
import type { List } from '@rpg/contract/shapes';
import { excerpt } from '@rpg/contract/text';

import { toIso, toIsoOrNull } from '../../core/clock';
import { cursorOf, toPage } from '../../core/db/paging';
import type { Db } from '../../core/db/store';
import { found } from '../../core/refusal';
import { lookUpNames, type NameOf } from '../access/usernames';
import type { Category } from './categories';
import * as queries from './queries';

export const titleOf = (thread: Pick<queries.ThreadRow, 'title' | 'titleHidden'>): string =>
  thread.titleHidden ? 'Title removed' : thread.title;

export const toThread = (row: queries.ThreadRow, nameOf: NameOf): ForumThread => ({
  id: String(row.id),
  categoryId: row.categoryId,
  title: titleOf(row),
  authorId: row.authorId,
  authorName: nameOf(row.authorId),
  lastPosterId: row.lastPosterId,
  lastPosterName: nameOf(row.lastPosterId),
  lastPostAt: toIso(row.lastPostAt),
  postCount: row.postCount,
});

export const toPost = (row: queries.PostRow, nameOf: NameOf): ForumPost => ({
  id: String(row.id),
  threadId: String(row.threadId),
  position: row.position,
  authorId: row.authorId,
  authorName: nameOf(row.authorId),
  body: row.hiddenBy === null ? row.body : '',
  hidden: row.hiddenBy !== null,
  createdAt: toIso(row.createdAt),
  editedAt: toIsoOrNull(row.editedAt),
});

export const peopleIn = (threads: queries.ThreadRow[]): string[] => [
  ...threads.map((thread) => thread.authorId),
  ...threads.map((thread) => thread.lastPosterId),
];

export const findThread = async (db: Db, id: number): Promise<queries.ThreadRow> =>
  found(await queries.selectThread(db, { id }), 'The thread');

export const findPost = async (db: Db, id: number): Promise<queries.PostRow> =>
  found(await queries.selectPost(db, { id }), 'The post');

export async function readCategories(db: Db, categories: Category[]): Promise<ForumCategory[]> {
  const counts = await queries.selectThreadCounts(db, {});
  return categories.map(({ id, title, description = null }, index) => ({
    id,
    title,
    description,
    order: index + 1,
    threadCount: counts.find(({ categoryId }) => categoryId === id)?.threads ?? 0,
  }));
}

export async function readThreads(
  db: Db,
  categoryId: string,
  before: string | undefined,
): Promise<List<ForumThread>> {
  const rows = await queries.selectThreads(db, { categoryId, before: cursorOf(before) });
  const nameOf = await lookUpNames(db, peopleIn(rows));
  return toPage(
    rows,
    THREADS_PER_PAGE,
    (row) => toThread(row, nameOf),
    (row) => row.lastPostId,
  );
}

/** Each body is cut to a preview. */
export async function readRecentPosts(db: Db): Promise<RecentPost[]> {
  const rows = await queries.selectRecentPosts(db, {});
  const nameOf = await lookUpNames(
    db,
    rows.map((row) => row.authorId),
  );
  return rows.map((row) =>
    Object.assign(toPost(row, nameOf), { body: excerpt(row.body), threadTitle: titleOf(row) }),
  );
}

async function pageHolding(db: Db, threadId: number, postId: number): Promise<number> {
  const post = await findPost(db, postId);
  return pageOfPost(found(post.threadId === threadId ? post : null, 'The post').position);
}

/** A page past the end gives the last one. */
export async function readPosts(
  db: Db,
  threadId: number,
  place: { page?: number; post?: string },
): Promise<ThreadPage> {
  const thread = await findThread(db, threadId);
  const pageCount = pageOfPost(thread.postCount);
  const page = Math.min(
    pageCount,
    place.post ? await pageHolding(db, threadId, Number(place.post)) : (place.page ?? 1),
  );
  const through = page * POSTS_PER_PAGE;
  const rows = await queries.selectPosts(db, {
    threadId,
    after: through - POSTS_PER_PAGE,
    through,
  });
  const nameOf = await lookUpNames(db, [...peopleIn([thread]), ...rows.map((row) => row.authorId)]);
  const items = rows.map((row) => toPost(row, nameOf));
  return { thread: toThread(thread, nameOf), items, page, pageCount };
}
