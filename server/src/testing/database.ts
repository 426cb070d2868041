import { randomBytes } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import { migrate } from '../core/db/migrate';
import { openMigratedSqlite } from '../core/db/open';
import { maintainPostgres } from '../core/db/postgres';
import { DATABASE_FILE } from '../core/db/sqlite';

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** With RPG_TEST_POSTGRES set to a server's URL, each community gets a database of its own there. */
export async function createTestDatabase(
  server = process.env.RPG_TEST_POSTGRES,
  template = 'template1',
) {
  if (!server) return { url: undefined, drop: async () => {} };
  const name = `rpg_${randomBytes(6).toString('hex')}`;
  await administer(server, `create database ${name} template ${template}`);
  return {
    url: new URL(`/${name}`, server).href,
    drop: () => administer(server, `drop database ${name} with (force)`),
  };
}

/** Answers the name of a migrated database, for RPG_TEST_TEMPLATE. */
export async function createPostgresTemplate(server: string): Promise<string> {
  const { url } = await createTestDatabase(server);
  await maintainPostgres(url!, migrate);
  return new URL(url!).pathname.slice(1);
}

async function migratedSqliteFile(): Promise<Buffer> {
  const dir = mkdtempSync(join(tmpdir(), 'rpg-template-'));
  const engine = await openMigratedSqlite(dir);
  await engine.purger?.finishPurge();
  await engine.close();
  const file = readFileSync(join(dir, DATABASE_FILE));
  rmSync(dir, { recursive: true });
  return file;
}

let sqliteTemplate: Promise<Buffer> | undefined;

/** A copy of a database that was migrated once, since migrating takes longer than most tests. */
export async function createMigratedDatabase(dir: string) {
  const database = await createTestDatabase(undefined, process.env.RPG_TEST_TEMPLATE);
  if (database.url) return database;
  const file = await (sqliteTemplate ??= migratedSqliteFile());
  writeFileSync(join(dir, DATABASE_FILE), file, { mode: 0o600 });
  return database;
}
