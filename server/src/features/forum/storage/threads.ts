import type { Tx } from '../../../core/db/store';
import { type ThreadRow, WITHDRAWN } from '../../../core/db/tables/forum';
import { together } from '../../../core/db/together';
import { announceThread } from '../events';
import { reviseThreadNotifications, withdrawThreadNotifications } from '../notifications';
import { queuePosts, queuePostsIn } from '../search/indexing';
import * as queries from './queries';

export type ThreadFields = Pick<
  ThreadRow,
  | 'externalId'
  | 'categoryId'
  | 'title'
  | 'authorId'
  | 'guestName'
  | 'pinned'
  | 'global'
  | 'poll'
  | 'locked'
  | 'hiddenBy'
>;

const isCounted = (thread: ThreadRow | null): thread is ThreadRow =>
  thread !== null && thread.hiddenBy === null && thread.postCount > 0;

async function recount({ db }: Tx, before: ThreadRow, after: ThreadRow | null): Promise<void> {
  const [from, to] = [before, after].map((thread) => isCounted(thread) && thread.categoryId);
  if (from === to) return;
  if (from) await queries.addToThreadCount(db, { categoryId: from, threads: -1 });
  if (to) await queries.addToThreadCount(db, { categoryId: to, threads: 1 });
}

/** Every change to a thread's row passes here, so that what depends on it follows. */
async function save(tx: Tx, before: ThreadRow, change: Partial<ThreadRow>): Promise<ThreadRow> {
  const after = { ...before, ...change };
  const changed = (...keys: (keyof ThreadRow)[]) => keys.some((key) => before[key] !== after[key]);
  await queries.updateThread(tx.db, { id: before.id, ...change });
  await recount(tx, before, after);
  if (changed('categoryId')) await queries.moveDeletedPosts(tx.db, after.id, after.categoryId);

  if (changed('categoryId', 'authorId', 'hiddenBy')) await queuePostsIn(tx, after.id);
  else if (changed('title', 'firstPostId') && before.firstPostId !== 0)
    await queuePosts(tx, [{ id: before.firstPostId }, { id: after.firstPostId }]);

  if (changed('hiddenBy', 'titleHidden') && (after.hiddenBy !== null || after.titleHidden))
    await withdrawThreadNotifications(tx, after);
  // After a move, this makes the phones of those who can no longer read it drop theirs.
  else if (changed('title', 'categoryId')) await reviseThreadNotifications(tx, after);
  return after;
}

/** A thread with no posts yet. The same write must store or move at least one into it. */
export const storeThread = (
  { db }: Tx,
  fields: Pick<ThreadFields, 'categoryId' | 'title' | 'authorId'> & Partial<ThreadFields>,
): Promise<ThreadRow> =>
  queries.insertThread(db, {
    ...fields,
    lastPostId: 0,
    lastPosterId: fields.authorId,
    lastPostAt: 0,
    postCount: 0,
  });

/** Pins, locks, moves, retitles, hides or restores it. */
export async function updateThread(
  tx: Tx,
  thread: ThreadRow,
  change: Partial<ThreadFields>,
): Promise<ThreadRow> {
  if (Object.keys(change).length === 0) return thread;
  const after = await save(tx, thread, change);
  announceThread(tx, thread, after);
  return after;
}

/** Works out again what follows from its posts. A thread that has none left is deleted. */
export async function summariseThread(tx: Tx, thread: ThreadRow): Promise<ThreadRow | null> {
  const { db } = tx;
  const { id } = thread;
  const [firstApproved, lastPublished, approved] = await together([
    queries.selectFirstPost(db, { id, mostPending: 0 }),
    queries.selectLastPublishedPost(db, { id }),
    queries.countApprovedPosts(db, { id }),
  ]);
  const first =
    firstApproved ?? (await queries.selectFirstPost(db, { id, mostPending: WITHDRAWN }));
  if (!first) {
    await queries.deleteThread(db, id);
    await recount(tx, thread, null);
    return null;
  }
  const last = lastPublished ?? first;
  return save(tx, thread, {
    firstPostId: first.id,
    titleHidden: first.hiddenBy === null || first.pending ? 0 : 1,
    lastPostId: last.id,
    lastSequence: last.sequence,
    lastPosterId: last.authorId,
    lastGuestName: last.guestName,
    lastPostAt: last.createdAt,
    postCount: approved!.count,
  });
}
