import { THREADS_PER_PAGE } from '@rpg/contract/forum';
import type { Board, ForumCategory, ForumThread, RecentPost } from '@rpg/contract/forum-shapes';
import type { List } from '@rpg/contract/shapes';

import { cursorOf, toPage } from '../../../core/db/paging';
import type { Db } from '../../../core/db/store';
import type { ThreadRow } from '../../../core/db/tables/forum';
import { type BoardAccess, seesOwnThreadsOnly } from '../../access/boards/board-access';
import { boardArgsOf } from '../../access/boards/conditions';
import { lookUpNames } from '../../access/usernames';
import { lookUpMarks, lookUpBoardMarks } from '../unread/marks';
import { selectBoardActivity } from '../unread/queries';
import * as queries from './queries';
import { type ListedPostRow, toListedPost, toThread } from './views';

export const peopleIn = (threads: ThreadRow[]): string[] =>
  threads.flatMap((thread) => [thread.authorId, thread.lastPosterId]);

/** Adds the names, and the member's unread and following marks. */
export async function showThreads(db: Db, userId: string, rows: ThreadRow[]) {
  const marksOf = await lookUpMarks(db, userId, rows);
  const nameOf = await lookUpNames(db, peopleIn(rows));
  return rows.map((row) => toThread(row, marksOf(row), nameOf));
}

export const showThread = async (db: Db, userId: string, row: ThreadRow): Promise<ForumThread> =>
  (await showThreads(db, userId, [row]))[0]!;

export async function showListedPosts(db: Db, rows: ListedPostRow[]): Promise<RecentPost[]> {
  const nameOf = await lookUpNames(
    db,
    rows.map(({ authorId }) => authorId),
  );
  return rows.map((row) => toListedPost(row, nameOf));
}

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
  const activity = await selectBoardActivity(db, access, await lookUpBoardMarks(db, access.userId));
  const latestIds = activity.flatMap(({ latestId }) => latestId ?? []);
  const latest = await showThreads(
    db,
    access.userId,
    await queries.selectThreadsById(db, access, latestIds),
  );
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
  ...boardArgsOf(access.where((other) => other === board)),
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
    (row) => row,
    (row) => row.lastSequence,
  );
  return { items: await showThreads(db, access.userId, [...pinned, ...items]), next };
}

export const readRecentPosts = async (db: Db, access: BoardAccess): Promise<RecentPost[]> =>
  showListedPosts(db, await queries.selectRecentPosts(db, access));
