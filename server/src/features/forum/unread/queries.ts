import { THREADS_PER_PAGE } from '@rpg/contract/forum';
import { expressionBuilder, sql } from 'kysely';

import { type Params, prepared } from '../../../core/db/prepared';
import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';
import type { BoardAccess } from '../../access/boards/board-access';
import { publishedThreads } from '../../access/boards/conditions';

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

const ownRow = (table: 'threadReads' | 'threadFollows', userId: string) =>
  eb
    .selectFrom(`${table as 'threadReads'} as own`)
    .where('own.userId', '=', userId)
    .whereRef('own.threadId', '=', 'threads.id');

export const selectThreadMarks = (db: Db, userId: string, ids: number[]) =>
  db
    .selectFrom('threads')
    .select([
      'id',
      ownRow('threadReads', userId).select('own.through').as('through'),
      ownRow('threadFollows', userId).select('own.threadId').as('followedId'),
    ])
    .where('id', 'in', ids)
    .execute();

/** The boards as a table, so that each is searched only from its own mark onwards. */
function withMarks(db: Db, access: BoardAccess, marks: BoardMarks) {
  const rows = access.all().map(({ id }) => sql`(${id}, cast(${marks(id)} as bigint))`);
  return db.with(
    'marks(categoryId, through)',
    () => sql<{ categoryId: string; through: number }>`(values ${sql.join(rows)})`,
  );
}

const isOnBoard = (access: BoardAccess) =>
  eb.and([
    eb('threads.categoryId', '=', sql.ref<string>('marks.categoryId')),
    publishedThreads(access),
  ]);

function isUnread(access: BoardAccess) {
  const caughtUp = ownRow('threadReads', access.userId)
    .select('own.threadId')
    .whereRef('own.through', '>=', 'threads.lastSequence');
  return eb.and([
    eb('threads.lastSequence', '>', sql.ref<number>('marks.through')),
    isOnBoard(access),
    eb.not(eb.exists(caughtUp)),
  ]);
}

/** For each board, its latest thread and its latest unread one. */
export async function selectBoardActivity(db: Db, access: BoardAccess, marks: BoardMarks) {
  if (access.all().length === 0) return [];
  const latest = db.selectFrom('threads').select('id').orderBy('lastSequence', 'desc').limit(1);
  return withMarks(db, access, marks)
    .selectFrom('marks')
    .select([
      'categoryId',
      latest.where(isOnBoard(access)).$asScalar().$castTo<number | null>().as('latestId'),
      latest.where(isUnread(access)).$asScalar().$castTo<number | null>().as('unreadId'),
    ])
    .execute();
}

export async function selectUnreadThreads(
  db: Db,
  access: BoardAccess,
  marks: BoardMarks,
  { followed, before }: { followed: boolean; before: number },
) {
  if (access.all().length === 0) return [];
  const follows = db
    .selectFrom('threadFollows')
    .select('threadId')
    .where('userId', '=', access.userId);
  const marked = withMarks(db, access, marks);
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
    .where(isUnread(access))
    .where(eb('threads.lastSequence', '<', before))
    .orderBy(sql.ref('threads.lastSequence'), 'desc')
    .limit(THREADS_PER_PAGE + 1)
    .execute();
}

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
