import { THREADS_PER_PAGE } from '@rpg/contract/forum';
import { expressionBuilder, sql } from 'kysely';

import { type Params, prepared } from '../../../core/db/prepared';
import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';
import { type BoardAccess, seesOwnThreadsOnly } from '../../access/boards/board-access';
import { type BoardArgs, boardArgsOf, publishedThreads } from '../../access/boards/conditions';
import { boardMark, isUnread } from './marks';

const eb = expressionBuilder<Schema, 'threads'>();

/** The boards that have threads, so that each is searched only from its own mark onwards. */
const withMarks = (db: Db, param: Params<BoardArgs>) =>
  db.with(
    (table) => table('marks').materialized(),
    (from) =>
      from
        .selectFrom('threadCounts')
        .select('categoryId')
        .select(boardMark(param('userId'), sql.ref('threadCounts.categoryId')).as('through'))
        .where(param.among('categoryId', 'readable')),
  );

const isOnBoard = (param: Params<BoardArgs>) =>
  eb.and([
    eb('threads.categoryId', '=', sql.ref<string>('marks.categoryId')),
    publishedThreads(param),
  ]);

const isUnreadOnBoard = (param: Params<BoardArgs>) =>
  eb.and([
    isOnBoard(param),
    // The next condition implies this one, which bounds the search of the index.
    eb('threads.lastSequence', '>', sql.ref<number>('marks.through')),
    isUnread(param('userId'), sql.ref('marks.through')),
  ]);

const boardActivity = (ownOnly: boolean) =>
  prepared((db, param: Params<BoardArgs>) => {
    const latest = db
      .selectFrom('threads')
      .select('id')
      // The rights imply it. Without it, all of the board is searched for the member's few threads.
      .$if(ownOnly, (threads) => threads.where('authorId', '=', param('userId')))
      .orderBy('lastSequence', 'desc')
      .limit(sql.lit(1));
    return withMarks(db, param)
      .selectFrom('marks')
      .select([
        'categoryId',
        latest.where(isOnBoard(param)).$asScalar().$castTo<number | null>().as('latestId'),
        latest.where(isUnreadOnBoard(param)).$asScalar().$castTo<number | null>().as('unreadId'),
      ]);
  });

const [ownActivity, sharedActivity] = [boardActivity(true), boardActivity(false)];

/** For each board, its latest thread and its latest unread one. */
export async function selectBoardActivity(db: Db, access: BoardAccess) {
  const ownOnly = access.where(seesOwnThreadsOnly);
  const shared = await sharedActivity(
    db,
    boardArgsOf(access.where((board) => !ownOnly.get(board.id))),
  );
  const own = ownOnly.all().length > 0 ? await ownActivity(db, boardArgsOf(ownOnly)) : [];
  return [...shared, ...own];
}

const unreadThreads = (followed: boolean) =>
  prepared((db, param: Params<BoardArgs & { before: number }>) => {
    const follows = db
      .selectFrom('threadFollows')
      .select('threadId')
      .where('userId', '=', param('userId'));
    const marked = withMarks(db, param);
    // SQLite keeps the order of a cross join, and must start from the few follows or the few boards.
    const threads = followed
      ? marked
          .selectFrom(follows.as('follows'))
          .crossJoin('threads')
          .crossJoin('marks')
          .whereRef('threads.id', '=', 'follows.threadId')
          .select(['threads.id', 'threads.lastSequence'])
      : marked
          .selectFrom('marks')
          .crossJoin('threads')
          .where('threads.id', 'not in', follows)
          .select(['threads.id', 'threads.lastSequence']);
    return threads
      .where(isUnreadOnBoard(param))
      .where(eb('threads.lastSequence', '<', param('before')))
      .orderBy(sql.ref('threads.lastSequence'), 'desc')
      .limit(sql.lit(THREADS_PER_PAGE + 1));
  });

const [followedUnread, otherUnread] = [unreadThreads(true), unreadThreads(false)];

export const selectUnreadThreads = (
  db: Db,
  access: BoardAccess,
  { followed, before }: { followed: boolean; before: number },
) => (followed ? followedUnread : otherUnread)(db, { before, ...boardArgsOf(access) });

export const raiseThreadRead = prepared((db, param: Params<Schema['threadReads']>) =>
  db
    .insertInto('threadReads')
    .values({ userId: param('userId'), threadId: param('threadId'), through: param('through') })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'threadId'])
        .doUpdateSet({ through: param('through') })
        .where('threadReads.through', '<', param('through')),
    )
    .returning('threadId'),
);

export const upsertBoardReads = (db: Db, userId: string, categoryIds: string[], through: number) =>
  db
    .insertInto('boardReads')
    .values(categoryIds.map((categoryId) => ({ userId, categoryId, through })))
    .onConflict((conflict) => conflict.columns(['userId', 'categoryId']).doUpdateSet({ through }))
    .execute();

export const queueRead = (db: Db, mark: Schema['outgoingReads']) =>
  db
    .insertInto('outgoingReads')
    .values(mark)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'kind', 'target']).doUpdateSet({ through: mark.through }),
    )
    .execute();

export async function deleteReadMarks(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('threadReads').where('userId', '=', userId).execute();
  await db.deleteFrom('boardReads').where('userId', '=', userId).execute();
}

export const insertFollow = (db: Db, follow: Schema['threadFollows']) =>
  db
    .insertInto('threadFollows')
    .values(follow)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const deleteFollows = (db: Db, which: { userId: string; threadId?: number }) =>
  db
    .deleteFrom('threadFollows')
    .where((follows) => follows.and(which))
    .execute();
