import { sql } from 'kysely';

import { type Params, prepared } from '../../../core/db/prepared';
import type { Db, Dialect } from '../../../core/db/store';
import type { BoardAccess } from '../../access/boards/board-access';
import { postsWithThreads } from '../../access/boards/conditions';
import { listedPosts } from '../reading/queries';

export const insertQueued = prepared((db, param: Params<{ sequences: number[] }>) =>
  db
    .insertInto('postsToIndex')
    .columns(['sequence'])
    .expression(
      db.selectFrom('posts').select('sequence').where(param.among('sequence', 'sequences')),
    )
    .onConflict((conflict) => conflict.doNothing()),
);

export type PostFilter = { threadId: number } | { authorId: string } | { id: number };

export const insertQueuedWhere = (db: Db, filter: PostFilter) =>
  db
    .insertInto('postsToIndex')
    .columns(['sequence'])
    .expression(
      db
        .selectFrom('posts')
        .select('sequence')
        .where((eb) => eb.and(filter)),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const selectQueued = (db: Db, limit: number) =>
  db
    .selectFrom('postsToIndex')
    .select('sequence')
    .orderBy('sequence', 'desc')
    .limit(limit)
    .execute();

/** Those of these posts that search may find. */
export const selectIndexable = (db: Db, sequences: number[]) =>
  postsWithThreads(db)
    .select(['posts.id', 'sequence', 'posts.authorId', 'body', 'format', 'tree'])
    .select(['categoryId', 'threads.authorId as starterId', 'title', 'firstPostId'])
    .where('sequence', 'in', sequences)
    .where('posts.hiddenBy', 'is', null)
    .where('threads.hiddenBy', 'is', null)
    .where('pending', '=', 0)
    .orderBy('sequence', 'desc')
    .execute();

export async function deleteEntries(db: Db, sequences: number[]): Promise<void> {
  await db.deleteFrom('postsToIndex').where('sequence', 'in', sequences).execute();
  await db.deleteFrom('postTerms').where('sequence', 'in', sequences).execute();
}

export const insertTerms = (db: Db, rows: { sequence: number; terms: string }[]) =>
  db.insertInto('postTerms').values(rows).execute();

export interface Match {
  /** A post holds all of these. */
  all: string[];
  /** And one of these. */
  any: string[];
  before: number;
  limit: number;
}

/** Keys hold only letters, digits and `§`, so they need no escaping. */
export async function selectMatches(db: Db, dialect: Dialect, match: Match): Promise<number[]> {
  const { all, any, before, limit } = match;
  const [quote, and, or] = dialect === 'sqlite' ? ['"', ' AND ', ' OR '] : ["'", ' & ', ' | '];
  const quoted = (keys: string[]) => keys.map((key) => quote + key + quote);
  const query = [...quoted(all), `(${quoted(any).join(or)})`].join(and);
  const matches =
    dialect === 'sqlite'
      ? sql`select rowid as "sequence" from "postIndex"
          where "postIndex" match ${query} and rowid < cast(${before} as integer) order by rowid desc`
      : sql`select "sequence" from "postTerms"
          where "terms" @@ ${query}::tsquery and "sequence" < ${before} order by "sequence" desc`;
  const { rows } = await sql<{ sequence: number }>`${matches} limit ${limit}`.execute(db);
  return rows.map(({ sequence }) => sequence);
}

/** The index may lag behind a move, so rights are checked here. */
export const selectFoundPosts = async (db: Db, access: BoardAccess, sequences: number[]) =>
  sequences.length === 0
    ? []
    : listedPosts(db, access)
        .select(['body', 'format', 'tree'])
        .where('sequence', 'in', sequences)
        .orderBy('sequence', 'desc')
        .execute();
