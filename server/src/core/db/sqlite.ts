import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Schema } from './schema';
import { createPurger } from './sqlite-purge';
import type { Db, Engine } from './store';

export const DATABASE_FILE = 'community.db';

const BEGIN = CompiledQuery.raw('begin immediate');
const COMMIT = CompiledQuery.raw('commit');

/** How much of the file is read through a memory map, which saves a copy. */
const MAPPED_BYTES = 256 * 1024 * 1024;

/** Small, because a checkpoint blocks every call while it writes this many pages. */
const CHECKPOINT_PAGES = 300;

function withStatementCache(connection: Database.Database): Db {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 400,
    memoMethod: (sql) => connection.prepare(sql),
  });
  const database = {
    prepare: (sql: string) => statements.memo(sql),
    close: () => connection.close(),
  };
  return new Kysely<Schema>({ dialect: new SqliteDialect({ database }) });
}

export function openSqlite(dir: string): Engine {
  const path = join(dir, DATABASE_FILE);
  // SQLite would create the file readable by all.
  closeSync(openSync(path, 'a', 0o600));
  const writing = new Database(path);
  writing.pragma('journal_mode = WAL');
  writing.pragma('synchronous = FULL');
  writing.pragma('foreign_keys = ON');
  writing.pragma('secure_delete = ON');
  writing.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  // Otherwise each write's savepoint keeps its undo log in a file.
  writing.pragma('temp_store = MEMORY');
  // A second connection, so that reads never see a batch that may yet be undone.
  const reading = new Database(path);
  reading.pragma('query_only = ON');
  reading.pragma(`mmap_size = ${MAPPED_BYTES}`);
  const writer = withStatementCache(writing);

  return {
    dialect: 'sqlite',
    reader: withStatementCache(reading),
    async exclusively(work) {
      await writer.executeQuery(BEGIN);
      try {
        await work(writer);
        await writer.executeQuery(COMMIT);
      } finally {
        if (writing.inTransaction) writing.exec('rollback');
      }
    },
    purger: createPurger(writing),
    isLeader: async () => true,
    async close() {
      reading.close();
      writing.close();
    },
  };
}
