import { RECENT_POST_COUNT, THREADS_PER_PAGE } from '@rpg/contract/forum';
import { type Expression, sql, type SqlBool } from 'kysely';

import { type Params, prepared } from '../../../core/db/prepared';
import type { Db } from '../../../core/db/store';
import type { BoardAccess } from '../../access/boards/board-access';
import {
  type BoardArgs,
  boardArgsOf,
  moderatedThreads,
  postsWithThreads,
  publishedPosts,
  publishedThreads,
  readablePosts,
  readableThreads,
  type Reader,
} from '../../access/boards/conditions';
import { authorName, shownThreads } from './columns';

/** Most members find their recent posts among this many of the forum's newest. */
const NEWEST_POSTS_TRIED = 300;

type OnBoard = BoardArgs & { categoryId: string };

const threadsOn = (db: Db, param: Params<OnBoard>) =>
  shownThreads(db, param('userId'), param('categoryId'))
    .where('categoryId', '=', param('categoryId'))
    .where(readableThreads(param));

export const selectPinnedThreads = prepared((db, param: Params<OnBoard>) =>
  threadsOn(db, param)
    // A literal, as a partial index is not chosen for a bound parameter.
    .where('pinned', '>', sql.lit(0))
    .orderBy('pinned', 'desc')
    .orderBy('lastSequence', 'desc'),
);

export const selectGlobalThreads = prepared((db, param: Params<BoardArgs>) =>
  shownThreads(db, param('userId')).where(readableThreads(param)).where('global', '=', sql.lit(1)),
);

export const selectUnpinnedThreads = prepared((db, param: Params<OnBoard & { before: number }>) =>
  threadsOn(db, param)
    .where('pinned', '=', sql.lit(0))
    .where('lastSequence', '<', param('before'))
    .orderBy('lastSequence', 'desc')
    .limit(sql.lit(THREADS_PER_PAGE + 1)),
);

/** For ids that were found by the member's rights. */
export const selectThreadsById = prepared((db, param: Params<{ userId: string; ids: number[] }>) =>
  shownThreads(db, param('userId')).where(param.among('id', 'ids')),
);

export const selectThreadCounts = prepared((db) => db.selectFrom('threadCounts').selectAll());

export const countOwnThreads = prepared((db, param: Params<BoardArgs>) =>
  db
    .selectFrom('threads')
    .select(['categoryId', db.fn.countAll<number>().as('threads')])
    .where('authorId', '=', param('userId'))
    .where(publishedThreads(param))
    .groupBy('categoryId'),
);

/** Posts of many threads, with what their rows in a list show. */
export const listedPosts = (db: Db, reader: Reader) =>
  postsWithThreads(db)
    .select(['posts.id', 'threadId', 'posts.authorId', authorName(), 'createdAt', 'editedAt'])
    .select(['preview', 'categoryId', 'title', 'titleHidden'])
    .select(sql<string>`case when "preview" is null then "body" else '' end`.as('unpreviewed'))
    .where(publishedPosts(reader));

const amongNewestPosts = prepared((db, param: Params<BoardArgs>) => {
  const oldestTried = db
    .selectFrom('posts')
    .select('sequence')
    .orderBy('sequence', 'desc')
    .limit(sql.lit(1))
    .offset(sql.lit(NEWEST_POSTS_TRIED));
  return listedPosts(db, param)
    .where('sequence', '>', db.fn.coalesce(oldestTried, sql.lit(0)))
    .orderBy('sequence', 'desc')
    .limit(sql.lit(RECENT_POST_COUNT));
});

const activeThreads = prepared((db, param: Params<BoardArgs>) =>
  db
    .selectFrom('threads')
    .select(['id', 'lastSequence'])
    .where(publishedThreads(param))
    .where((eb) => eb('titleHidden', '=', 0).or('lastPostId', '<>', eb.ref('firstPostId')))
    .orderBy('lastSequence', 'desc')
    .limit(sql.lit(RECENT_POST_COUNT)),
);

const newestPostsIn = prepared(
  (db, param: Params<BoardArgs & { threadIds: number[]; from: number }>) => {
    const newest = db
      .selectFrom('posts')
      .select('id')
      .where(param.among('threadId', 'threadIds'))
      .where('sequence', '>=', param('from'))
      .where('pending', '=', 0)
      .where('hiddenBy', 'is', null)
      .orderBy('sequence', 'desc')
      .limit(sql.lit(RECENT_POST_COUNT));
    return listedPosts(db, param).where('posts.id', 'in', newest).orderBy('sequence', 'desc');
  },
);

export async function selectRecentPosts(db: Db, access: BoardAccess) {
  const boards = boardArgsOf(access);
  const newest = await amongNewestPosts(db, boards);
  if (newest.length === RECENT_POST_COUNT) return newest;
  // The latest posts lie in the threads with the latest last posts, however quiet the boards are.
  const active = await activeThreads(db, boards);
  const from = active[RECENT_POST_COUNT - 1]?.lastSequence ?? 0;
  return newestPostsIn(db, { threadIds: active.map(({ id }) => id), from, ...boards });
}

const externalThreads = prepared((db, param: Params<{ ids: string[] }>) =>
  db.selectFrom('threads').selectAll().where(param.among('externalId', 'ids')),
);

export const selectExternalThreads = async (db: Db, access: BoardAccess, ids: string[]) =>
  (await externalThreads(db, { ids })).filter((thread) => access.canRead(thread));

const externalPosts = prepared((db, param: Params<{ ids: string[] }>) =>
  postsWithThreads(db)
    .select(['posts.id', 'posts.externalId', 'threadId', 'pending', 'categoryId', 'postCount'])
    .select(['threads.authorId', 'threads.hiddenBy'])
    .where(param.among('posts.externalId', 'ids')),
);

export const selectExternalPosts = async (db: Db, access: BoardAccess, ids: string[]) =>
  (await externalPosts(db, { ids })).filter((row) => !row.pending && access.canRead(row));

/**
 * The posts that our reports and moderation deal with, which leaves the website's to the website.
 * What is hidden has text only for moderators.
 */
export const reportablePosts = (db: Db, access: BoardAccess) =>
  postsWithThreads(db)
    .select([
      'posts.id',
      'posts.authorId',
      'createdAt',
      'posts.hiddenBy',
      'threadId',
      'firstPostId',
    ])
    .select((eb) => {
      const shown = (column: 'body' | 'title', isPublic: Expression<SqlBool>) =>
        eb
          .case()
          .when(eb.or([isPublic, moderatedThreads(access)]))
          .then(eb.ref(column))
          .else('')
          .end();
      return [
        shown('body', eb('posts.hiddenBy', 'is', null)).as('text'),
        shown('title', eb('titleHidden', '=', 0)).as('title'),
      ];
    })
    .where(readablePosts(access.where((board) => !board.onWebsite)));

export const selectModeratedIds = (db: Db, access: BoardAccess, ids: number[]) =>
  postsWithThreads(db)
    .select('posts.id')
    .where('posts.id', 'in', ids)
    .where(moderatedThreads(access))
    .execute();

/** The ids of the posts that were deleted on the boards that the member moderates. */
export const deletedPosts = (db: Db, access: BoardAccess) =>
  db.selectFrom('deletedPosts').select('id').where(moderatedThreads(access, 'deletedPosts'));
