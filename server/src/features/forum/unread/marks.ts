import type { Db } from '../../../core/db/store';
import { SEQUENCE_PER_MS, type ThreadRow } from '../../../core/db/tables/forum';
import { ALL_BOARDS, type BoardMarks, selectBoardReads, selectThreadMarks } from './queries';

/** What was posted before a member joined counts as read. */
export async function lookUpBoardMarks(db: Db, userId: string): Promise<BoardMarks> {
  const rows = await selectBoardReads(db, { userId });
  const marks = new Map(rows.map(({ categoryId, through }) => [categoryId, through]));
  const joinedAt = Math.min(rows[0]?.registeredAt ?? Infinity, rows[0]?.firstSeenAt ?? 0);
  const everywhere = Math.max(joinedAt * SEQUENCE_PER_MS, marks.get(ALL_BOARDS) ?? 0);
  return (categoryId) => Math.max(everywhere, marks.get(categoryId) ?? 0);
}

/** Gives, for any of these threads, how far the member has read it and whether they follow it. */
export async function lookUpMarks(db: Db, userId: string, threads: ThreadRow[]) {
  const ids = threads.map(({ id }) => id);
  const boardMarks = await lookUpBoardMarks(db, userId);
  const rows = ids.length > 0 ? await selectThreadMarks(db, { userId, ids }) : [];
  const threadMarks = new Map(rows.map((row) => [row.id, row]));
  return ({ id, categoryId, lastSequence }: ThreadRow) => {
    const own = threadMarks.get(id);
    const through = Math.max(boardMarks(categoryId), own?.through ?? 0);
    return { through, unread: lastSequence > through, following: own?.followedId === id };
  };
}
