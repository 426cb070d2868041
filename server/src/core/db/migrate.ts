import { type Kysely, type Migration, Migrator, sql } from 'kysely';

import { OwnerError } from '../refusal';
import { createDdl } from './ddl';
import { MIGRATIONS } from './migration-list';
import type { Connection, Db, Dialect } from './store';

const APPLIED = 'appliedMigrations';
const LOCK = 'migrationLock';

/** They describe the database itself, so a copy of a community leaves them out. */
export const MIGRATION_TABLES = [APPLIED, LOCK, 'migrations'];

async function appliedNames(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables();
  if (!tables.some(({ name }) => name === APPLIED)) return [];
  const { rows } = await sql<{ name: string }>`select name from ${sql.id(APPLIED)}`.execute(db);
  return rows.map(({ name }) => name);
}

export const isUpToDate = async (db: Db): Promise<boolean> =>
  (await appliedNames(db)).sort().join() === Object.keys(MIGRATIONS).join();

async function runMigrator(db: Db, dialect: Dialect): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, load]): [string, Migration] => [
    name,
    { up: async (within: Kysely<unknown>) => (await load()).up(createDdl(within, dialect)) },
  ]);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
    migrationTableName: APPLIED,
    migrationLockTableName: LOCK,
  }).migrateToLatest();
  if (error) throw error;
}

/** Applies all pending migrations or none. */
export async function migrate({ dialect, reader, exclusively }: Connection): Promise<void> {
  if ((await appliedNames(reader)).some((name) => !(name in MIGRATIONS))) {
    throw new OwnerError('A later release wrote this database. Upgrade, or restore a backup.');
  }
  // Kysely takes a lock and a transaction on PostgreSQL, and neither on SQLite.
  if (dialect === 'postgres') await runMigrator(reader, dialect);
  else await exclusively((db) => runMigrator(db, dialect));
}
