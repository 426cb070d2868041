import { join } from 'node:path';

import Database from 'better-sqlite3';
import { sql } from 'kysely';

import { OwnerError } from '../refusal';
import { isUpToDate } from './migrate';
import { migrateSqliteIn, serialKeysOf, tablesOf } from './move';
import { maintainPostgres } from './postgres';
import { DATABASE_FILE } from './sqlite';
import type { Db } from './store';

const FETCH = sql<Record<string, unknown>>`fetch 5000 from copying`;

async function requireSameRelease(db: Db): Promise<void> {
  const { rows } = await sql<{ found: unknown }>`select to_regclass('migrations') found`.execute(
    db,
  );
  if (!rows[0]!.found) throw new OwnerError('The database at DATABASE_URL holds no community.');
  if (!(await isUpToDate(db)))
    throw new OwnerError('Another release wrote this database. Back it up with that release.');
}

/**
 * What the triggers would write is among the rows being copied, except for SQLite's own search
 * index. Returns the statements that bring them back.
 */
function dropTriggers(target: Database.Database): string {
  const triggers = target
    .prepare<[], { name: string; sql: string }>(
      `select name, sql from sqlite_schema trigger where type = 'trigger' and not exists
       (select 1 from pragma_table_list where type = 'virtual' and instr(trigger.sql, name))`,
    )
    .all();
  for (const { name } of triggers) target.exec(`drop trigger "${name}"`);
  return triggers.map((trigger) => trigger.sql).join(';');
}

async function copyTable(db: Db, target: Database.Database, name: string): Promise<void> {
  const columns = target.prepare(`select * from "${name}"`).columns();
  const places = columns.map((column) => `@${column.name}`);
  const insert = target.prepare(`insert into "${name}" values (${places.join()})`);
  await sql`declare copying cursor for select * from ${sql.table(name)}`.execute(db);
  for (let { rows } = await FETCH.execute(db); rows.length; { rows } = await FETCH.execute(db))
    for (const row of rows) insert.run(row);
  await sql`close copying`.execute(db);
}

/** Copies the id counters, so that a deleted row's id is not used again. */
async function copySequences(db: Db, target: Database.Database): Promise<void> {
  target.exec('delete from sqlite_sequence');
  const insert = target.prepare('insert into sqlite_sequence values (?, cast(? as integer))');
  for (const { name, key } of serialKeysOf(target)) {
    const sequence = sql`pg_get_serial_sequence(quote_ident(${name}), ${key})`;
    const last = sql<{ seq: number | null }>`select pg_sequence_last_value(${sequence}) seq`;
    insert.run(name, (await last.execute(db)).rows[0]!.seq ?? 0);
  }
}

/** Makes in `dir` a SQLite database that holds one moment of PostgreSQL. It holds up no write. */
export async function snapshotPostgres(databaseUrl: string, dir: string): Promise<void> {
  await migrateSqliteIn(dir);
  const target = new Database(join(dir, DATABASE_FILE));
  try {
    target.exec('pragma journal_mode = delete; pragma foreign_keys = off; begin');
    const triggers = dropTriggers(target);
    await maintainPostgres(databaseUrl, ({ reader }) =>
      reader
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(async (db) => {
          await requireSameRelease(db);
          for (const name of tablesOf(target)) await copyTable(db, target, name);
          await copySequences(db, target);
        }),
    );
    target.exec(`${triggers}; commit`);
  } finally {
    target.close();
  }
}
