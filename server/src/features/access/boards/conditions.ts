import type { Board } from '@rpg/contract/forum-shapes';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';
import type { BoardAccess } from './board-access';

const eb = expressionBuilder<Schema, 'threads' | 'posts' | 'deletedPosts'>();

type OnBoard = 'threads' | 'deletedPosts';

const isOn = (boards: Board[], table: OnBoard = 'threads'): Expression<SqlBool> =>
  boards.length === 0
    ? eb.lit(false)
    : eb(
        `${table}.categoryId`,
        'in',
        boards.map(({ id }) => id),
      );

export const moderatedThreads = (access: BoardAccess, table?: OnBoard): Expression<SqlBool> =>
  isOn(
    access.all().filter((board) => board.canModerate),
    table,
  );

/** For a query on `threads`: those that the member may open. It is `canRead` in SQL. */
export function readableThreads(access: BoardAccess): Expression<SqlBool> {
  const boards = access.all();
  const isShared = eb.and([
    eb.not(isOn(boards.filter((board) => board.ownThreads))),
    eb('threads.postCount', '>', 0),
  ]);
  const isOwn = eb('threads.authorId', '=', access.userId);
  return eb.and([
    isOn(boards),
    eb.or([
      moderatedThreads(access),
      eb.and([eb.or([isOwn, isShared]), eb('threads.hiddenBy', 'is', null)]),
    ]),
  ]);
}

/** Those that count in lists of many boards: readable, and neither hidden nor pending. */
export const publishedThreads = (access: BoardAccess): Expression<SqlBool> =>
  eb.and([
    readableThreads(access),
    eb('threads.hiddenBy', 'is', null),
    eb('threads.postCount', '>', 0),
  ]);

/** For a query on `posts` joined with `threads`: the same for posts. */
export const publishedPosts = (access: BoardAccess): Expression<SqlBool> =>
  eb.and([publishedThreads(access), eb('posts.hiddenBy', 'is', null), eb('posts.pending', '=', 0)]);

/** Those that the member is given in a thread, where a hidden one keeps its place. */
export const readablePosts = (access: BoardAccess): Expression<SqlBool> =>
  eb.and([
    readableThreads(access),
    eb.or([
      eb('posts.pending', '=', 0),
      eb('posts.authorId', '=', access.userId).and('posts.pending', '=', 1),
      moderatedThreads(access),
    ]),
  ]);

/** A cross join, or SQLite may start from all of a board's threads to find a few posts. */
export const postsWithThreads = (db: Db) =>
  db.selectFrom('posts').crossJoin('threads').whereRef('threads.id', '=', 'posts.threadId');
