import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import type { Params } from '../../../core/db/prepared';
import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';
import type { BoardAccess } from './board-access';

const eb = expressionBuilder<Schema, 'threads' | 'posts' | 'deletedPosts'>();

type OnBoard = 'threads' | 'deletedPosts';

/** A member's rights as the arguments of a prepared query, on all their boards or on some. */
export function boardArgsOf(access: BoardAccess, boards = access.all()) {
  return {
    userId: access.userId,
    readable: boards.map(({ id }) => id),
    moderated: boards.filter((board) => board.canModerate).map(({ id }) => id),
    ownThreads: boards.filter((board) => board.ownThreads).map(({ id }) => id),
  };
}

export type BoardArgs = ReturnType<typeof boardArgsOf>;

/** Each condition takes the rights themselves, or a prepared query's names for them. */
export type Reader = BoardAccess | Params<BoardArgs>;

function isOn(
  reader: Reader,
  boards: Exclude<keyof BoardArgs, 'userId'>,
  table: OnBoard = 'threads',
): Expression<SqlBool> {
  const column = `${table}.categoryId` as const;
  if (typeof reader === 'function') return reader.among(column, boards);
  const ids = boardArgsOf(reader)[boards];
  return ids.length === 0 ? eb.lit(false) : eb(column, 'in', ids);
}

const idOf = (reader: Reader) => (typeof reader === 'function' ? reader('userId') : reader.userId);

export const moderatedThreads = (reader: Reader, table?: OnBoard): Expression<SqlBool> =>
  isOn(reader, 'moderated', table);

/** For a query on `threads`: those that the member may open. It is `canRead` in SQL. */
export function readableThreads(reader: Reader): Expression<SqlBool> {
  const isShared = eb.and([eb.not(isOn(reader, 'ownThreads')), eb('threads.postCount', '>', 0)]);
  const isOwn = eb('threads.authorId', '=', idOf(reader));
  return eb.and([
    isOn(reader, 'readable'),
    eb.or([
      moderatedThreads(reader),
      eb.and([eb.or([isOwn, isShared]), eb('threads.hiddenBy', 'is', null)]),
    ]),
  ]);
}

/** Those that count in lists of many boards: readable, and neither hidden nor pending. */
export const publishedThreads = (reader: Reader): Expression<SqlBool> =>
  eb.and([
    readableThreads(reader),
    eb('threads.hiddenBy', 'is', null),
    eb('threads.postCount', '>', 0),
  ]);

/** For a query on `posts` joined with `threads`: the same for posts. */
export const publishedPosts = (reader: Reader): Expression<SqlBool> =>
  eb.and([publishedThreads(reader), eb('posts.hiddenBy', 'is', null), eb('posts.pending', '=', 0)]);

/** Those that the member is given in a thread, where a hidden one keeps its place. */
export const readablePosts = (reader: Reader): Expression<SqlBool> =>
  eb.and([
    readableThreads(reader),
    eb.or([
      eb('posts.pending', '=', 0),
      eb('posts.authorId', '=', idOf(reader)).and('posts.pending', '=', 1),
      moderatedThreads(reader),
    ]),
  ]);

/** A cross join, or SQLite may start from all of a board's threads to find a few posts. */
export const postsWithThreads = (db: Db) =>
  db.selectFrom('posts').crossJoin('threads').whereRef('threads.id', '=', 'posts.threadId');
