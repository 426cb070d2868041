import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import { sql } from 'kysely';

import { OwnerError } from '../refusal';
import { postgresIdentity, readRecord, writeRecord } from './folder-database';
import { migrate, MIGRATION_TABLES } from './migrate';
import { openMigratedSqlite } from './open';
import { maintainPostgres } from './postgres';
import { DATABASE_FILE } from './sqlite';
import type { Db } from './store';

/** Keeps the widest table under PostgreSQL's 65,535 parameters. */
const ROWS_PER_INSERT = 1000;
/** A table that is known to be small gets plans without an index, which stay while it grows. */
const FEWEST_ROWS_TO_ANALYZE = 1000;

/** Fails while anything else has the file open, since its later writes would be left behind. */
function openAlone(path: string): Database.Database {
  const source = new Database(path, { timeout: 0 });
  try {
    return source.exec('pragma locking_mode = exclusive; begin exclusive');
  } catch (error) {
    source.close();
    if ((error as NodeJS.ErrnoException).code !== 'SQLITE_BUSY') throw error;
    throw new OwnerError('The SQLite database is in use. Stop the server, then move.');
  }
}

/** Leaves out the search index's virtual and shadow tables: PostgreSQL indexes the names itself. */
export const tablesOf = (source: Database.Database): string[] =>
  source
    .prepare<[], string>(
      `select name from pragma_table_list where type = 'table' and name not glob 'sqlite_*'`,
    )
    .pluck()
    .all()
    .filter((name) => !MIGRATION_TABLES.includes(name));

async function copyTable(source: Database.Database, db: Db, name: string): Promise<number> {
  const table = sql.table(name);
  if ((await sql`select 1 from ${table} limit 1`.execute(db)).rows.length > 0) {
    throw new OwnerError('That PostgreSQL database already holds a community. Use an empty one.');
  }
  const select = source.prepare<[], unknown[]>(`select * from "${name}"`).raw();
  const columns = sql.join(select.columns().map((column) => sql.id(column.name)));
  const waiting: unknown[][] = [];
  let copied = 0;

  async function insert(): Promise<void> {
    const rows = waiting.splice(0).map((row) => sql`(${sql.join(row)})`);
    await sql`insert into ${table} (${columns}) values ${sql.join(rows)}`.execute(db);
    copied += rows.length;
  }

  // Triggers are off, since the rows that they would write are copied too.
  await sql`alter table ${table} disable trigger user`.execute(db);
  for (const row of select.iterate()) if (waiting.push(row) === ROWS_PER_INSERT) await insert();
  if (waiting.length > 0) await insert();
  await sql`alter table ${table} enable trigger user`.execute(db);
  if (copied >= FEWEST_ROWS_TO_ANALYZE) await sql`analyze ${table}`.execute(db);
  return copied;
}

export const serialKeysOf = (source: Database.Database) =>
  source
    .prepare<[], { name: string; key: string }>(
      `select owner.name, info.name as key from sqlite_schema owner, pragma_table_info(owner.name) info
       where owner.type = 'table' and owner.sql like '%autoincrement%' and pk`,
    )
    .all();

/** From SQLite's own counters, not the greatest id, so that a deleted row's id is not used again. */
async function copySequences(source: Database.Database, db: Db): Promise<void> {
  const counter = source.prepare('select seq from sqlite_sequence where name = ?').pluck();
  for (const { name, key } of serialKeysOf(source)) {
    const seq = counter.get(name);
    const sequence = sql`pg_get_serial_sequence(quote_ident(${name}), ${key})`;
    if (seq) await sql`select setval(${sequence}, ${seq})`.execute(db);
  }
}

export const migrateSqliteIn = async (dir: string): Promise<void> =>
  (await openMigratedSqlite(dir)).close();

/** An interrupted command may have left a copy that no folder uses. */
async function dropPendingCopy(db: Db, tables: string[]): Promise<void> {
  if (!(await postgresIdentity.read(db))?.pending) return;
  await sql`truncate ${sql.join(tables.map((name) => sql.table(name)))}`.execute(db);
}

/**
 * Copies everything or nothing, and ties the folder to the copy. The command can be repeated
 * until `publish` has run. Resolves to the row count.
 */
export async function copyToPostgres(dir: string, databaseUrl: string, publish = () => {}) {
  if (readRecord(dir)?.database === 'postgres')
    throw new OwnerError(`${dir} already keeps its community in PostgreSQL.`);
  const path = join(dir, DATABASE_FILE);
  if (!existsSync(path)) throw new OwnerError(`${dir} holds no ${DATABASE_FILE} to move.`);
  await migrateSqliteIn(dir);

  const source = openAlone(path);
  const id = randomUUID();
  let copied = 0;
  await maintainPostgres(databaseUrl, async (target) => {
    await migrate(target);
    await target.exclusively(async (db) => {
      const tables = tablesOf(source);
      await dropPendingCopy(db, tables);
      for (const name of tables) copied += await copyTable(source, db, name);
      await copySequences(source, db);
      await postgresIdentity.write({ db }, { id, pending: true });
    });
    writeRecord(dir, { database: 'postgres', id });
    source.close();
    publish();
    await target.exclusively((db) => postgresIdentity.write({ db }, { id }));
  }).finally(() => source.close());
  return copied;
}
