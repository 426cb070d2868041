import { POSTS_PER_PAGE } from '@rpg/contract/forum';
import { type Expression, sql } from 'kysely';

import { type Params, prepared, preparedOne } from '../../../core/db/prepared';
import type { Db } from '../../../core/db/store';
import { type PostRow, WITHDRAWN } from '../../../core/db/tables/forum';
import type { BoardAccess, ThreadVisibility } from '../../access/boards/board-access';
import { type BoardArgs, boardArgsOf, moderatedThreads } from '../../access/boards/conditions';
import { GROUP_IDS } from '../../access/groups/queries';
import { boardMark, readThrough } from '../unread/marks';
import { authorName, shownThreads } from './columns';

export const VERSIONS_PER_PAGE = 10;

interface Scope {
  threadId: number;
  userId: string;
  mostPending: PostRow['pending'];
}

/** One member's view of one thread. It is empty unless they may read the thread. */
export const scopeOf = (access: BoardAccess, thread: ThreadVisibility & { id: number }): Scope => ({
  threadId: access.canRead(thread) ? thread.id : 0,
  userId: access.userId,
  mostPending: access.get(thread.categoryId)?.canModerate ? WITHDRAWN : 0,
});

/** Read from the index alone, so that counting and skipping stay quick in a long thread. */
const postsIn = (
  db: Db,
  param: <Name extends keyof Scope>(name: Name) => Expression<Scope[Name]>,
) =>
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

const openedThread = preparedOne((db, param: Params<BoardArgs & { id: number }>) => {
  const userId = param('userId');
  const scope: { [Name in keyof Scope]: Expression<Scope[Name]> } = {
    threadId: sql.ref('threads.id'),
    userId,
    mostPending: sql`case when ${moderatedThreads(param)} then ${sql.lit(WITHDRAWN)} else 0 end`,
  };
  const posts = postsIn(db, (name) => scope[name]);
  const firstUnread = posts
    .where('sequence', '>', readThrough(userId, boardMark(userId, sql.ref('threads.categoryId'))))
    .where('hiddenBy', 'is', null)
    .orderBy('sequence')
    .limit(sql.lit(1));
  return shownThreads(db, userId)
    .select(['externalId', 'poll'])
    .select([
      posts.select(db.fn.countAll<number>().as('count')).$asScalar().as('postsGiven'),
      firstUnread.select('id').as('firstUnreadId'),
    ])
    .where('id', '=', param('id'));
});

/** With all that heads its pages, in one query. */
export async function selectOpenedThread(db: Db, access: BoardAccess, id: number) {
  const thread = await openedThread(db, { id, ...boardArgsOf(access) });
  return thread && access.canRead(thread) ? thread : undefined;
}

export const selectPage = prepared((db, param: Params<Scope & { skipped: number }>) => {
  const start = postsIn(db, param)
    .select('sequence')
    .orderBy('sequence')
    .limit(sql.lit(1))
    .offset(param('skipped'));
  return postsIn(db, param)
    .leftJoin('users', 'users.id', 'posts.authorId')
    .select(['posts.id', 'threadId', 'authorId', 'createdAt', 'editedAt', 'version', 'externalId'])
    .select(['body', 'format', 'tree', 'hiddenBy', 'pending', 'rank', GROUP_IDS])
    .select(authorName(sql.ref('username')))
    .where('sequence', '>=', start)
    .orderBy('sequence')
    .limit(sql.lit(POSTS_PER_PAGE));
});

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
