import { RECENT_POST_COUNT, THREADS_PER_PAGE } from '@rpg/contract/forum';
import type { Insertable, Updateable } from 'kysely';

import type { Flag } from '../../core/db/flag';
import { type Params, prepared, preparedOne } from '../../core/db/prepared';
import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';

const threads = (db: Db) => db.selectFrom('threads').selectAll();
const posts = (db: Db) => db.selectFrom('posts').selectAll('posts');

export const selectThreads = prepared((db, param: Params<{ categoryId: string; before: number }>) =>
  threads(db)
    .where('categoryId', '=', param('categoryId'))
    .where('lastPostId', '<', param('before'))
    .orderBy('lastPostId', 'desc')
    .limit((eb) => eb.lit(THREADS_PER_PAGE + 1)),
);

export const selectThread = preparedOne((db, param: Params<{ id: number }>) =>
  threads(db).where('threads.id', '=', param('id')),
);

export const selectPosts = prepared(
  (db, param: Params<{ threadId: number; after: number; through: number }>) =>
    posts(db)
      .where('threadId', '=', param('threadId'))
      .where('position', '>', param('after'))
      .where('position', '<=', param('through'))
      .orderBy('position'),
);

export const selectPost = preparedOne((db, param: Params<{ id: number }>) =>
  posts(db).where('posts.id', '=', param('id')),
);

export const selectRecentPosts = prepared((db) =>
  posts(db)
    .innerJoin('threads', 'threads.id', 'posts.threadId')
    .select(['title', 'titleHidden'])
    .where('hiddenBy', 'is', null)
    .orderBy('posts.id', 'desc')
    .limit((eb) => eb.lit(RECENT_POST_COUNT)),
);

export type ThreadRow = Awaited<ReturnType<typeof selectThreads>>[number];
export type PostRow = Awaited<ReturnType<typeof selectPosts>>[number];

export const selectThreadCounts = prepared((db) => db.selectFrom('threadCounts').selectAll());

export const selectPostIds = (db: Db, threadId: number) =>
  db.selectFrom('posts').select('id').where('threadId', '=', threadId).execute();

export async function insertThread(db: Db, thread: Insertable<Schema['threads']>): Promise<number> {
  await db
    .insertInto('threadCounts')
    .values({ categoryId: thread.categoryId, threads: 1 })
    .onConflict((conflict) =>
      conflict
        .column('categoryId')
        .doUpdateSet((eb) => ({ threads: eb('threadCounts.threads', '+', 1) })),
    )
    .execute();
  return (await db.insertInto('threads').values(thread).returning('id').executeTakeFirstOrThrow())
    .id;
}

type NewPost = Pick<PostRow, 'threadId' | 'position' | 'authorId' | 'createdAt' | 'body'>;

export const insertPost = preparedOne((db, param: Params<NewPost>) =>
  db
    .insertInto('posts')
    .values({
      threadId: param('threadId'),
      position: param('position'),
      authorId: param('authorId'),
      createdAt: param('createdAt'),
      body: param('body'),
    })
    .returning('id'),
);

export const updateLastPost = prepared((db, param: Params<NewPost & { id: number }>) =>
  db
    .updateTable('threads')
    .set({
      lastPostId: param('id'),
      lastPosterId: param('authorId'),
      lastPostAt: param('createdAt'),
      postCount: param('position'),
    })
    .where('id', '=', param('threadId')),
);

export const updatePost = (db: Db, id: number, change: Updateable<Schema['posts']>) =>
  db.updateTable('posts').set(change).where('id', '=', id).execute();

export const updateTitleHidden = (db: Db, id: number, titleHidden: Flag) =>
  db.updateTable('threads').set({ titleHidden }).where('id', '=', id).execute();
