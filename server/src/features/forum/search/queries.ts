import { sql } from 'kysely';

import { type Params, prepared } from '../../../core/db/prepared';
import type { Db, Dialect } from '../../../core/db/store';
import type { PostRow } from '../../../core/db/tables/forum';
import type { BoardAccess } from '../../access/boards/board-access';
import { postsWithThreads } from '../../access/boards/conditions';
import { listedPosts } from '../reading/queries';

const queuedBy = <Column extends keyof PostRow>(column: Column) =>
  prepared((db, param: Params<{ values: PostRow[Column][] }>) =>
    db
      .insertInto('postsToIndex')
      .columns(['sequence'])
      .expression(db.selectFrom('posts').select('sequence').where(param.among(column, 'values')))
      .onConflict((conflict) => conflict.doNothing()),
  );

export const insertQueuedById = queuedBy('id');
export const insertQueuedByThread = queuedBy('threadId');
export const insertQueuedByAuthor = queuedBy('authorId');

export const selectQueued = prepared((db, param: Params<{ limit: number }>) =>
  db
    .selectFrom('postsToIndex')
    .select('sequence')
    .orderBy('sequence', 'desc')
    .limit(param('limit')),
);

type Sequences = Params<{ sequences: number[] }>;

/** Those of these posts that search may find. */
export const selectIndexable = prepared((db, param: Sequences) =>
  postsWithThreads(db)
    .select(['posts.id', 'sequence', 'posts.authorId', 'body', 'format', 'tree'])
    .select(['categoryId', 'threads.authorId as starterId', 'title', 'firstPostId'])
    .where(param.among('sequence', 'sequences'))
    .where('posts.hiddenBy', 'is', null)
    .where('threads.hiddenBy', 'is', null)
    .where('pending', '=', 0)
    .orderBy('sequence', 'desc'),
);

const deleteFrom = (table: 'postsToIndex' | 'postTerms') =>
  prepared((db, param: Sequences) =>
    db.deleteFrom(table).where(param.among('sequence', 'sequences')),
  );

const deleteQueued = deleteFrom('postsToIndex');
const deleteTerms = deleteFrom('postTerms');

export async function deleteEntries(db: Db, sequences: number[]): Promise<void> {
  await deleteQueued(db, { sequences });
  await deleteTerms(db, { sequences });
}

export const insertTerms = (db: Db, rows: { sequence: number; terms: string }[]) =>
  db.insertInto('postTerms').values(rows).execute();

interface Match {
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
