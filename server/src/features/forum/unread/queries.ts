import { THREADS_PER_PAGE } from '@rpg/contract/forum';
import { type Expression, expressionBuilder, sql } from 'kysely';

import { type Params, prepared } from '../../../core/db/prepared';
import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';
import type { BoardAccess } from '../../access/boards/board-access';
import { type BoardArgs, boardArgsOf, publishedThreads } from '../../access/boards/conditions';

/** The sequence through which a member has read all of a board. */
export type BoardMarks = (categoryId: string) => number;

export const ALL_BOARDS = '';

export const selectBoardReads = prepared((db, param: Params<{ userId: string }>) =>
  db
    .selectFrom('users')
    .leftJoin('boardReads', 'boardReads.userId', 'users.id')
    .select(['registeredAt', 'firstSeenAt', 'categoryId', 'through'])
    .where('users.id', '=', param('userId')),
);

const eb = expressionBuilder<Schema, 'threads'>();

const ownRow = (table: 'threadReads' | 'threadFollows', userId: Expression<string>) =>
  eb
    .selectFrom(`${table as 'threadReads'} as own`)
    .where('own.userId', '=', userId)
    .whereRef('own.threadId', '=', 'threads.id');

export const selectThreadMarks = prepared((db, param: Params<{ userId: string; ids: number[] }>) =>
  db
    .selectFrom('threads')
    .select([
      'id',
      ownRow('threadReads', param('userId')).select('own.through').as('through'),
      ownRow('threadFollows', param('userId')).select('own.threadId').as('followedId'),
    ])
    .where(param.among('id', 'ids')),
);

/** `everywhere` is the member's mark for every board. */
type MarkArgs = BoardArgs & { everywhere: number };

const markArgsOf = (access: BoardAccess, marks: BoardMarks): MarkArgs => ({
  everywhere: marks(ALL_BOARDS),
  ...boardArgsOf(access),
});

/** The boards that have threads, so that each is searched only from its own mark onwards. */
const withMarks = (db: Db, param: Params<MarkArgs>) =>
  db.with(
    (table) => table('marks').materialized(),
    (from) =>
      from
        .selectFrom('threadCounts')
        .leftJoin('boardReads', (join) =>
          join
            .on('boardReads.userId', '=', param('userId'))
            .onRef('boardReads.categoryId', '=', 'threadCounts.categoryId')
            .on('boardReads.through', '>', param('everywhere')),
        )
        .select('threadCounts.categoryId')
        .select(({ fn }) => fn.coalesce('boardReads.through', param('everywhere')).as('through'))
        .where(param.among('threadCounts.categoryId', 'readable')),
  );

const isOnBoard = (param: Params<BoardArgs>) =>
  eb.and([
    eb('threads.categoryId', '=', sql.ref<string>('marks.categoryId')),
    publishedThreads(param),
  ]);

function isUnread(param: Params<BoardArgs>) {
  const caughtUp = ownRow('threadReads', param('userId'))
    .select('own.threadId')
    .whereRef('own.through', '>=', 'threads.lastSequence');
  return eb.and([
    eb('threads.lastSequence', '>', sql.ref<number>('marks.through')),
    isOnBoard(param),
    eb.not(eb.exists(caughtUp)),
  ]);
}

const boardActivity = prepared((db, param: Params<MarkArgs>) => {
  const latest = db
    .selectFrom('threads')
    .select('id')
    .orderBy('lastSequence', 'desc')
    .limit(sql.lit(1));
  return withMarks(db, param)
    .selectFrom('marks')
    .select([
      'categoryId',
      latest.where(isOnBoard(param)).$asScalar().$castTo<number | null>().as('latestId'),
      latest.where(isUnread(param)).$asScalar().$castTo<number | null>().as('unreadId'),
    ]);
});

/** For each board, its latest thread and its latest unread one. */
export const selectBoardActivity = (db: Db, access: BoardAccess, marks: BoardMarks) =>
  boardActivity(db, markArgsOf(access, marks));

const unreadThreads = (followed: boolean) =>
  prepared((db, param: Params<MarkArgs & { before: number }>) => {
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
          .selectAll('threads')
      : marked
          .selectFrom('marks')
          .crossJoin('threads')
          .where('threads.id', 'not in', follows)
          .selectAll('threads');
    return threads
      .where(isUnread(param))
      .where(eb('threads.lastSequence', '<', param('before')))
      .orderBy(sql.ref('threads.lastSequence'), 'desc')
      .limit(sql.lit(THREADS_PER_PAGE + 1));
  });

const [followedUnread, otherUnread] = [unreadThreads(true), unreadThreads(false)];

export const selectUnreadThreads = (
  db: Db,
  access: BoardAccess,
  marks: BoardMarks,
  { followed, before }: { followed: boolean; before: number },
) => (followed ? followedUnread : otherUnread)(db, { before, ...markArgsOf(access, marks) });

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
