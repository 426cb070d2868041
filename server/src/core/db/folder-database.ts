import { randomUUID } from 'node:crypto';
import { existsSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'kysely';
import { z } from 'zod';

import { readOwnerFile } from '../owner-file';
import { yamlParser } from '../owner-yaml';
import { OwnerError } from '../refusal';
import { sharedValue } from './shared-value';
import { DATABASE_FILE } from './sqlite';
import type { Connection, Db } from './store';

/** Names the folder's database. A PostgreSQL one is known by an id, since its address may change. */
export const RECORD_FILE = 'database.json';

const recordSchema = z.discriminatedUnion('database', [
  z.object({ database: z.literal('sqlite') }),
  z.object({ database: z.literal('postgres'), id: z.string() }),
]);

type DatabaseRecord = z.infer<typeof recordSchema>;

/** `pending` marks a copy that no folder uses yet, which a repeated command may replace. */
export const postgresIdentity = sharedValue<{ id: string; pending?: boolean }>('database');

const OVERRULE = `If you are sure, delete ${RECORD_FILE} there.`;

/** Missing in a new folder, and in one that 1.0.0 served last. */
export const readRecord = (dir: string): DatabaseRecord | undefined =>
  existsSync(join(dir, RECORD_FILE))
    ? readOwnerFile(dir, RECORD_FILE, yamlParser(recordSchema))
    : undefined;

export function writeRecord(dir: string, record: DatabaseRecord): void {
  const draft = join(dir, `${RECORD_FILE}.${randomUUID()}`);
  writeFileSync(draft, `${JSON.stringify(record)}\n`, { mode: 0o600, flush: true });
  renameSync(draft, join(dir, RECORD_FILE));
}

export function requireOwnSqlite(dir: string): void {
  const record = readRecord(dir);
  if (record?.database === 'postgres')
    throw new OwnerError(`${dir} keeps its community in PostgreSQL. Set DATABASE_URL.`);
  if (record && !existsSync(join(dir, DATABASE_FILE)))
    throw new OwnerError(`${dir} has lost its ${DATABASE_FILE}. Restore a backup.`);
}

/** Only reads, so that the wrong database is never migrated. */
export async function requireOwnPostgres(dir: string, db: Db): Promise<void> {
  const record = readRecord(dir);
  const { rows } = await sql<{ found: unknown }>`select to_regclass('users') found`.execute(db);
  const hasTables = Boolean(rows[0]!.found);
  const identity = hasTables ? await postgresIdentity.read(db) : undefined;

  if (record?.database === 'postgres') {
    if (identity?.id === record.id) return;
    throw new OwnerError(`DATABASE_URL names another database than that of ${dir}. ${OVERRULE}`);
  }
  const usesSqlite = new OwnerError(
    `${dir} keeps its community in SQLite. Unset DATABASE_URL, or run move-to-postgres.`,
  );
  // On a folder of 1.0.0, one command without DATABASE_URL makes an empty SQLite file and its record.
  if (record && hasTables && !identity)
    throw new OwnerError(`${dir} is tied to SQLite, and not to that database. ${OVERRULE}`);
  if (record) throw usesSqlite;
  if (!existsSync(join(dir, DATABASE_FILE))) return;
  // A move by 1.0.0 left the SQLite file behind, and wrote no record.
  const member = hasTables && (await db.selectFrom('users').select('id').limit(1).execute())[0];
  if (!member) throw usesSqlite;
}

/** Ties a folder to the migrated database that has passed the check above. */
export async function rememberDatabase(dir: string, connection: Connection): Promise<void> {
  const isKnown = existsSync(join(dir, RECORD_FILE));
  if (connection.dialect === 'sqlite') {
    if (!isKnown) writeRecord(dir, { database: 'sqlite' });
    return;
  }
  let id = '';
  await connection.exclusively(async (db) => {
    const held = await postgresIdentity.read(db);
    id = held?.id ?? randomUUID();
    if (!held || held.pending) await postgresIdentity.write({ db }, { id });
  });
  if (!isKnown) writeRecord(dir, { database: 'postgres', id });
}
