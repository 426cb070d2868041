import type { Db } from '../core/db/store';

/** They describe the database itself, index other tables on SQLite, or carry events between instances. */
export const BOOKKEEPING =
  /^(sqlite_|searchPieces|postIndex|socket_io_|(migrations|appliedMigrations|migrationLock|backupFiles)$)/;

export type Tables = Record<string, Record<string, unknown>[]>;

/** PostgreSQL sorts and quotes the terms that a post is found by. */
export function comparable(row: Record<string, unknown>): Record<string, unknown> {
  const terms = typeof row.terms === 'string' && row.terms.replaceAll("'", '').split(' ');
  const values = terms ? { ...row, terms: terms.sort().join(' ') } : row;
  return Object.fromEntries(Object.entries(values).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Every row of every table, in an order that is the same on both databases. */
export async function readTables(db: Db): Promise<Tables> {
  const tables: Tables = {};
  for (const { name } of await db.introspection.getTables()) {
    if (BOOKKEEPING.test(name)) continue;
    const rows = await db
      .selectFrom(name as never)
      .selectAll()
      .execute();
    const texts = rows.map((row) => JSON.stringify(comparable(row)));
    tables[name] = texts.sort().map((text) => JSON.parse(text));
  }
  return tables;
}

export const emptyAmong = (tables: Tables): string[] =>
  Object.keys(tables).filter((name) => tables[name]!.length === 0);

/** Each `table.column` whose text holds a lower-case word somewhere. */
export function columnsHolding(tables: Tables, word: string): string[] {
  const holding = Object.entries(tables).flatMap(([table, rows]) =>
    rows
      .flatMap(Object.entries)
      .filter(([, value]) => typeof value === 'string' && value.toLowerCase().includes(word))
      .map(([column]) => `${table}.${column}`),
  );
  return [...new Set(holding)].sort();
}
