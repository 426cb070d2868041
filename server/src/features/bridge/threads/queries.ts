import { type Params, prepared, preparedOne } from '../../../core/db/prepared';
import type { Db } from '../../../core/db/store';

const asText = (ids: number[]) => ids.map(String);

const selectThreads = prepared((db, param: Params<{ ids: string[] }>) =>
  db.selectFrom('threads').selectAll().where(param.among('externalId', 'ids')),
);

const selectPosts = prepared((db, param: Params<{ ids: string[] }>) =>
  db.selectFrom('posts').selectAll().where(param.among('externalId', 'ids')),
);

/** By the website's ids. */
export const selectMirroredThreads = (db: Db, ids: number[]) =>
  selectThreads(db, { ids: asText(ids) });

/** By the website's ids. */
export const selectMirroredPosts = (db: Db, ids: number[]) => selectPosts(db, { ids: asText(ids) });

const idsOf = (rows: { externalId: string | null }[]) => rows.map((row) => Number(row.externalId));

export const selectHeldIds = async (db: Db, table: 'threads' | 'posts', ids: number[]) =>
  idsOf(
    await db
      .selectFrom(table)
      .select('externalId')
      .where('externalId', 'in', asText(ids))
      .execute(),
  );

export const selectPostIdsIn = async (db: Db, threadIds: number[]) =>
  idsOf(
    await db.selectFrom('posts').select('externalId').where('threadId', 'in', threadIds).execute(),
  );

export async function countMirroredPosts(db: Db): Promise<number> {
  const { count } = await db
    .selectFrom('posts')
    .select(db.fn.countAll<number>().as('count'))
    .where('externalId', 'is not', null)
    .executeTakeFirstOrThrow();
  return count;
}

export const selectTakenSequences = prepared((db, param: Params<{ sequences: number[] }>) =>
  db.selectFrom('posts').select('sequence').where(param.among('sequence', 'sequences')),
);

export const selectPublishedBefore = preparedOne(
  (db, param: Params<{ threadId: number; sequence: number }>) =>
    db
      .selectFrom('posts')
      .select('authorId')
      .where('threadId', '=', param('threadId'))
      .where('sequence', '<', param('sequence'))
      .where('pending', '=', 0)
      .orderBy('sequence', 'desc')
      .limit(1),
);
