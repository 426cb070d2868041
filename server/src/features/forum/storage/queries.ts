import { type Insertable, sql, type Updateable } from 'kysely';

import { type Params, prepared, preparedByColumns, preparedOne } from '../../../core/db/prepared';
import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';
import type { PostRow, ThreadRow } from '../../../core/db/tables/forum';

// These ask for no rights, as only the write path uses them. Members' reads are in ../reading.

const SUMMARY = ['id', 'sequence', 'authorId', 'guestName', 'createdAt', 'hiddenBy'] as const;

const postsOf = (db: Db, param: Params<{ id: number }>) =>
  db.selectFrom('posts').where('threadId', '=', param('id'));

export const selectThread = preparedOne((db, param: Params<{ id: number }>) =>
  db.selectFrom('threads').selectAll().where('id', '=', param('id')),
);

export const selectPost = preparedOne((db, param: Params<{ id: number }>) =>
  db.selectFrom('posts').selectAll().where('id', '=', param('id')),
);

export const selectFirstPost = preparedOne(
  (db, param: Params<{ id: number; mostPending: PostRow['pending'] }>) =>
    postsOf(db, param)
      .select(SUMMARY)
      .select('pending')
      .where('pending', '<=', param('mostPending'))
      .orderBy('sequence')
      .limit(sql.lit(1)),
);

export const selectLastPublishedPost = preparedOne((db, param: Params<{ id: number }>) =>
  postsOf(db, param)
    .select(SUMMARY)
    .where('hiddenBy', 'is', null)
    .where('pending', '=', 0)
    .orderBy('sequence', 'desc')
    .limit(sql.lit(1)),
);

export const countApprovedPosts = preparedOne((db, param: Params<{ id: number }>) =>
  postsOf(db, param).select(db.fn.countAll<number>().as('count')).where('pending', '=', 0),
);

export const selectPostsAfter = (db: Db, threadId: number, sequence: number) =>
  db
    .selectFrom('posts')
    .select(SUMMARY)
    .where('threadId', '=', threadId)
    .where('sequence', '>', sequence)
    .execute();

const selectNewestPost = preparedOne((db) =>
  db.selectFrom('posts').select('sequence').orderBy('sequence', 'desc').limit(sql.lit(1)),
);

export const selectLatestSequence = async (db: Db): Promise<number> =>
  (await selectNewestPost(db, {}))?.sequence ?? 0;

export const insertThread = (db: Db, thread: Insertable<Schema['threads']>) =>
  db.insertInto('threads').values(thread).returningAll().executeTakeFirstOrThrow();

export const updateThread = preparedByColumns<Partial<ThreadRow> & { id: number }, unknown>(
  (db, { id, ...change }) => db.updateTable('threads').set(change).where('id', '=', id),
  { isDeferred: true },
);

export async function deleteThread(db: Db, id: number): Promise<void> {
  await db.deleteFrom('threadReads').where('threadId', '=', id).execute();
  await db.deleteFrom('threadFollows').where('threadId', '=', id).execute();
  await db.deleteFrom('threads').where('id', '=', id).execute();
}

export const addToThreadCount = prepared((db, param: Params<Schema['threadCounts']>) =>
  db
    .insertInto('threadCounts')
    .values({ categoryId: param('categoryId'), threads: param('threads') })
    .onConflict((conflict) =>
      conflict
        .column('categoryId')
        .doUpdateSet((eb) => ({ threads: eb('threadCounts.threads', '+', param('threads')) })),
    ),
);

const insertPost = preparedByColumns<Insertable<Schema['posts']>, PostRow>((db, post) =>
  db.insertInto('posts').values(post).returningAll(),
);

export const insertPosts = (db: Db, posts: Insertable<Schema['posts']>[]) =>
  posts.length === 1
    ? insertPost(db, posts[0]!)
    : db.insertInto('posts').values(posts).returningAll().execute();

export const updatePost = (db: Db, id: number, change: Updateable<Schema['posts']>) =>
  db.updateTable('posts').set(change).where('id', '=', id).execute();

export const updateHiddenBy = (db: Db, ids: number[], hiddenBy: string | null) =>
  db
    .updateTable('posts')
    .set({ hiddenBy })
    .where('id', 'in', ids)
    .returning(['id', 'threadId', 'sequence'])
    .execute();

export const insertVersion = (db: Db, version: Schema['postVersions']) =>
  db.insertInto('postVersions').values(version).execute();

export const moveDeletedPosts = (db: Db, threadId: number, categoryId: string) =>
  db.updateTable('deletedPosts').set({ categoryId }).where('threadId', '=', threadId).execute();

export async function deletePost(db: Db, id: number, thread: ThreadRow): Promise<void> {
  const place = { id, threadId: thread.id, categoryId: thread.categoryId };
  await db.insertInto('deletedPosts').values(place).execute();
  await db.deleteFrom('postVersions').where('postId', '=', id).execute();
  await db.deleteFrom('posts').where('id', '=', id).execute();
}

export const deleteVersionsBy = (db: Db, authorId: string) =>
  db
    .deleteFrom('postVersions')
    .where('postId', 'in', db.selectFrom('posts').select('id').where('authorId', '=', authorId))
    .execute();

export async function countApprovedThrough(db: Db, post: PostRow): Promise<number> {
  const { count } = await db
    .selectFrom('posts')
    .select(db.fn.countAll<number>().as('count'))
    .where('threadId', '=', post.threadId)
    .where('sequence', '<=', post.sequence)
    .where('pending', '=', 0)
    .executeTakeFirstOrThrow();
  return count;
}
