import { POSTS_PER_PAGE, RECENT_POST_COUNT, THREADS_PER_PAGE } from '@rpg/contract/forum';
import { type Expression, sql, type SqlBool } from 'kysely';

import { type Params, prepared, preparedOne } from '../../../core/db/prepared';
import type { Db } from '../../../core/db/store';
import { type PostRow, type ThreadRow, WITHDRAWN } from '../../../core/db/tables/forum';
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

export const VERSIONS_PER_PAGE = 10;

type OnBoard = BoardArgs & { categoryId: string };

const threads = (db: Db, param: Params<BoardArgs>) =>
  db.selectFrom('threads').selectAll().where(readableThreads(param));

export const selectPinnedThreads = prepared((db, param: Params<OnBoard>) =>
  threads(db, param)
    .where('categoryId', '=', param('categoryId'))
    // A literal, as a partial index is not chosen for a bound parameter.
    .where('pinned', '>', sql.lit(0))
    .orderBy('pinned', 'desc')
    .orderBy('lastSequence', 'desc'),
);

export const selectGlobalThreads = prepared((db, param: Params<BoardArgs>) =>
  threads(db, param).where('global', '=', sql.lit(1)),
);

export const selectUnpinnedThreads = prepared((db, param: Params<OnBoard & { before: number }>) =>
  threads(db, param)
    .where('categoryId', '=', param('categoryId'))
    .where('pinned', '=', sql.lit(0))
    .where('lastSequence', '<', param('before'))
    .orderBy('lastSequence', 'desc')
    .limit(sql.lit(THREADS_PER_PAGE + 1)),
);

const threadsById = prepared((db, param: Params<{ ids: number[] }>) =>
  db.selectFrom('threads').selectAll().where(param.among('id', 'ids')),
);

export const selectThreadsById = async (db: Db, access: BoardAccess, ids: number[]) =>
  (await threadsById(db, { ids })).filter((thread) => access.canRead(thread));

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
    .select(['posts.id', 'threadId', 'sequence', 'posts.authorId', 'posts.guestName'])
    .select(['createdAt', 'editedAt', 'preview', 'body', 'categoryId', 'title', 'titleHidden'])
    .where(publishedPosts(reader));

const activeThreads = prepared((db, param: Params<BoardArgs>) =>
  db
    .selectFrom('threads')
    .select(['id', 'lastSequence'])
    .where(publishedThreads(param))
    .where((eb) => eb('titleHidden', '=', 0).or('lastPostId', '<>', eb.ref('firstPostId')))
    .orderBy('lastSequence', 'desc')
    .limit(sql.lit(RECENT_POST_COUNT)),
);

const newestPosts = prepared(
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

/** The latest posts lie in the threads with the latest last posts, however few boards are open. */
export async function selectRecentPosts(db: Db, access: BoardAccess) {
  const boards = boardArgsOf(access);
  const active = await activeThreads(db, boards);
  const from = active[RECENT_POST_COUNT - 1]?.lastSequence ?? 0;
  return newestPosts(db, { threadIds: active.map(({ id }) => id), from, ...boards });
}

interface Scope {
  threadId: number;
  userId: string;
  mostPending: PostRow['pending'];
}

/** One member's view of one thread. It is empty unless they may read the thread. */
export const scopeOf = (access: BoardAccess, thread: ThreadRow): Scope => ({
  threadId: access.canRead(thread) ? thread.id : 0,
  userId: access.userId,
  mostPending: access.get(thread.categoryId)?.canModerate ? WITHDRAWN : 0,
});

/** Read from the index alone, so that counting and skipping stay quick in a long thread. */
const postsIn = (db: Db, param: Params<Scope>) =>
  db
    .selectFrom('posts')
    .where('threadId', '=', param('threadId'))
    .where((eb) =>
      eb('pending', '<=', param('mostPending')).or(
        eb('authorId', '=', param('userId')).and('pending', '=', 1),
      ),
    );

const countThrough = preparedOne((db, param: Params<Scope & { sequence: number }>) =>
  postsIn(db, param)
    .select(db.fn.countAll<number>().as('count'))
    .where('sequence', '<=', param('sequence')),
);

/** Without a sequence, that of the thread's last post. */
export const selectPosition = async (db: Db, scope: Scope, sequence = Number.MAX_SAFE_INTEGER) =>
  (await countThrough(db, { sequence, ...scope }))!.count;

export const selectPage = prepared((db, param: Params<Scope & { skipped: number }>) => {
  const start = postsIn(db, param)
    .select('sequence')
    .orderBy('sequence')
    .limit(sql.lit(1))
    .offset(param('skipped'));
  return postsIn(db, param)
    .selectAll()
    .where('sequence', '>=', start)
    .orderBy('sequence')
    .limit(sql.lit(POSTS_PER_PAGE));
});

export const selectFirstPostAfter = preparedOne((db, param: Params<Scope & { sequence: number }>) =>
  postsIn(db, param)
    .select(['id', 'sequence'])
    .where('sequence', '>', param('sequence'))
    .where('hiddenBy', 'is', null)
    .orderBy('sequence')
    .limit(sql.lit(1)),
);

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

export const selectVersions = (db: Db, scope: Scope, postId: number, before: number) =>
  db
    .selectFrom('postVersions')
    .innerJoin('posts', 'posts.id', 'postId')
    .selectAll('postVersions')
    .where('postId', '=', postId)
    .where('threadId', '=', scope.threadId)
    .where('postVersions.version', '<', before)
    .orderBy('postVersions.version', 'desc')
    .limit(VERSIONS_PER_PAGE + 1)
    .execute();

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
