import { type AnyColumn, type SelectQueryBuilder, sql } from 'kysely';

import type { Schema } from './schema';
import type { Db } from './store';

/** Few enough that deleting them never holds up chat. */
export const RETENTION_SLICE = 200;

type Rows<Table extends keyof Schema> = SelectQueryBuilder<Schema, Table, object>;

/** Deletes one slice of the rows that `expired` picks, and answers how many. For `jobs.prune`. */
export async function deleteSome<Table extends keyof Schema>(
  db: Db,
  table: Table,
  key: AnyColumn<Schema, Table>[],
  expired: (rows: Rows<Table>) => Rows<Table>,
): Promise<number> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const slice = expired(db.selectFrom(table) as Rows<Table>)
    .select(key)
    .limit(RETENTION_SLICE);
  const { numDeletedRows } = await db
    .deleteFrom<keyof Schema>(table)
    .where(sql<boolean>`(${columns}) in ${slice}`)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
