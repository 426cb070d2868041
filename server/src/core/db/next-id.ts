import { sql, SqliteAdapter } from 'kysely';

import { preparedOne } from './prepared';
import type { Schema } from './schema';
import type { Tx } from './store';

/**
 * The id for a write's next row in a table with a serial `id`, so that its insert can be deferred.
 * Like the database's own, it is above every id that the table ever held.
 */
export function nextIdIn(table: keyof Schema): (tx: Tx) => Promise<number> {
  const name = sql.lit(table);
  const select = preparedOne((db) => {
    const next =
      db.getExecutor().adapter instanceof SqliteAdapter
        ? sql<number>`1 + max(
            coalesce((select seq from sqlite_sequence where name = ${name}), 0),
            coalesce((select max("id") from ${sql.table(table)}), 0))`
        : sql<number>`nextval(pg_get_serial_sequence(quote_ident(${name}), 'id'))`;
    return db.selectNoFrom(next.as('id'));
  });
  return async ({ db }) => (await select(db, {}))!.id;
}
