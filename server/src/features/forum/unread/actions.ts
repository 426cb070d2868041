import { THREADS_PER_PAGE } from '@rpg/contract/forum';
import type { ForumThread } from '@rpg/contract/forum-shapes';
import { readMarksChanged } from '@rpg/contract/forum-unread';
import type { List } from '@rpg/contract/shapes';

import { cursorOf } from '../../../core/db/paging';
import type { Db, Tx } from '../../../core/db/store';
import type { PostRow } from '../../../core/db/tables/forum';
import { roomOf } from '../../../core/hub';
import type { BoardAccess } from '../../access/boards/board-access';
import { showThreads } from '../reading/lists';
import { selectLatestSequence } from '../storage/queries';
import { ALL_BOARDS } from './marks';
import * as queries from './queries';

/** Begins a cursor that is still among the followed threads. */
const FOLLOWED = 'f';

export function tellDevices(tx: Tx, userId: string, threadId: number | null): void {
  const payload = { threadId: threadId === null ? null : String(threadId) };
  tx.afterCommit((hub) => hub.emit(roomOf(userId), readMarksChanged, payload));
}

export async function markReadThrough(tx: Tx, userId: string, post: PostRow): Promise<void> {
  const { threadId, sequence: through } = post;
  const raised = await queries.raiseThreadRead(tx.db, { userId, threadId, through });
  if (raised.length === 0) return;
  tellDevices(tx, userId, threadId);
  if (post.externalId !== null)
    await queries.queueRead(tx.db, { userId, kind: 'thread', target: String(threadId), through });
}

export async function markAllRead(tx: Tx, access: BoardAccess, categoryId?: string): Promise<void> {
  const { userId } = access;
  const boards = categoryId ? access.within(categoryId).all() : [{ id: ALL_BOARDS }];
  // The one mark for every board replaces all the others.
  if (!categoryId) await queries.deleteReadMarks(tx.db, userId);
  const ids = boards.map(({ id }) => id);
  const through = await selectLatestSequence(tx.db);
  await queries.upsertBoardReads(tx.db, userId, ids, through);
  for (const target of ids) {
    const covered = target ? [access.require(target)] : access.all();
    if (covered.some((board) => board.onWebsite && !board.heading))
      await queries.queueRead(tx.db, { userId, kind: 'board', target, through });
  }
  tellDevices(tx, userId, null);
}

export async function setFollowing(tx: Tx, userId: string, threadId: number, following: boolean) {
  await (following ? queries.insertFollow : queries.deleteFollows)(tx.db, { userId, threadId });
  tellDevices(tx, userId, threadId);
}

export async function readUnreadThreads(
  db: Db,
  access: BoardAccess,
  cursor: string | undefined,
): Promise<List<ForumThread>> {
  const select = (followed: boolean, before?: string) =>
    queries.selectUnreadThreads(db, access, { followed, before: cursorOf(before) });

  const amongFollowed = cursor?.startsWith(FOLLOWED) ?? true;
  const followed = amongFollowed ? await select(true, cursor?.slice(FOLLOWED.length)) : [];
  const isFull = followed.length > THREADS_PER_PAGE;
  const others = isFull ? [] : await select(false, amongFollowed ? undefined : cursor);
  const rows = [...followed, ...others];
  const shown = rows.slice(0, THREADS_PER_PAGE);
  const prefix = followed.length >= THREADS_PER_PAGE ? FOLLOWED : '';
  return {
    items: await showThreads(
      db,
      access.userId,
      shown.map(({ id }) => id),
    ),
    next: rows.length > shown.length ? `${prefix}${shown.at(-1)!.lastSequence}` : null,
  };
}
