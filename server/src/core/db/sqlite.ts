import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Schema } from './schema';
import type { Db, Engine } from './store';

export const DATABASE_FILE = 'community.db';

const BEGIN = CompiledQuery.raw('begin immediate');
const COMMIT = CompiledQuery.raw('commit');

function withStatementCache(connection: Database.Database): Db {
  const statements = new LRUCache<string, Database.Statement>({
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
  // A second connection, so that reads never see a batch that may yet be undone.
  const reading = new Database(path);
  reading.pragma('query_only = ON');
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
    isLeader: async () => true,
    async close() {
      reading.close();
      writing.close();
    },
  };
}
