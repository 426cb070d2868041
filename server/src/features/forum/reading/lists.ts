import { THREADS_PER_PAGE } from '@rpg/contract/forum';
import { threadNotFound } from '@rpg/contract/forum-rules';
import type { Board, ForumCategory, ForumThread, RecentPost } from '@rpg/contract/forum-shapes';
import type { List } from '@rpg/contract/shapes';

import { cursorOf, toPage } from '../../../core/db/paging';
import type { Db } from '../../../core/db/store';
import type { ThreadRow } from '../../../core/db/tables/forum';
import { found } from '../../../core/refusal';
import { type BoardAccess, seesOwnThreadsOnly } from '../../access/boards/board-access';
import { boardArgsOf } from '../../access/boards/conditions';
import { selectBoardActivity } from '../unread/queries';
import * as queries from './queries';
import { toListedPost, toThread } from './views';

/** In the order of `ids`, which were found by the member's rights. */
export async function showThreads(db: Db, userId: string, ids: number[]): Promise<ForumThread[]> {
  const rows = ids.length > 0 ? await queries.selectThreadsById(db, { userId, ids }) : [];
  return rows.sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id)).map(toThread);
}

export const showThread = async (db: Db, userId: string, row: ThreadRow): Promise<ForumThread> =>
  found((await showThreads(db, userId, [row.id]))[0], threadNotFound);

async function countThreads(db: Db, access: BoardAccess): Promise<Map<string, number>> {
  const ownOnly = access.where(seesOwnThreadsOnly);
  const shared = await queries.selectThreadCounts(db, {});
  const own =
    ownOnly.all().length > 0 ? await queries.countOwnThreads(db, boardArgsOf(ownOnly)) : [];
  const counts = [...shared.filter(({ categoryId }) => !ownOnly.get(categoryId)), ...own];
  return new Map(counts.map(({ categoryId, threads }) => [categoryId, threads]));
}

export async function readCategories(db: Db, access: BoardAccess): Promise<ForumCategory[]> {
  const counts = await countThreads(db, access);
  const activity = await selectBoardActivity(db, access);
  const latestIds = activity.flatMap(({ latestId }) => latestId ?? []);
  const latest = await showThreads(db, access.userId, latestIds);
  const latestOn = new Map(latest.map((thread) => [thread.categoryId, thread]));
  const unread = new Set<string>();
  for (const { categoryId, unreadId } of activity) {
    let board = unreadId === null ? undefined : access.get(categoryId);
    for (; board; board = access.get(board.parentId ?? '')) unread.add(board.id);
  }
  return access.all().map((board, index) => ({
    order: index + 1,
    threadCount: counts.get(board.id) ?? 0,
    unread: unread.has(board.id),
    latestThread: latestOn.get(board.id) ?? null,
    ...board,
  }));
}

const argsOn = (access: BoardAccess, board: Board) => ({
  categoryId: board.id,
  ...boardArgsOf(access, [board]),
});

/** The website's global announcements head each of its boards. */
async function pinnedOn(db: Db, access: BoardAccess, board: Board) {
  const own = await queries.selectPinnedThreads(db, argsOn(access, board));
  if (!board.onWebsite || board.heading) return own;
  const others = access.where((other) => other !== board);
  const global = await queries.selectGlobalThreads(db, boardArgsOf(others));
  return [...own, ...global].sort((left, right) => right.pinned - left.pinned);
}

export async function readThreads(
  db: Db,
  access: BoardAccess,
  categoryId: string,
  before: string | undefined,
): Promise<List<ForumThread>> {
  const board = access.require(categoryId);
  const pinned = before === undefined ? await pinnedOn(db, access, board) : [];
  const { items, next } = toPage(
    await queries.selectUnpinnedThreads(db, { before: cursorOf(before), ...argsOn(access, board) }),
    THREADS_PER_PAGE,
    toThread,
    (row) => row.lastSequence,
  );
  return { items: [...pinned.map(toThread), ...items], next };
}

export const readRecentPosts = async (db: Db, access: BoardAccess): Promise<RecentPost[]> =>
  (await queries.selectRecentPosts(db, access)).map(toListedPost);
