import type { Kysely } from 'kysely';

import type { Clock } from '../clock';
import type { Hub } from '../hub';
import type { Log } from '../log';
import { migrate } from './migrations';
import type { Schema } from './schema';
import { Writer } from './writer';

export type Db = Kysely<Schema>;
export type Dialect = 'sqlite' | 'postgres';

/** One write. It commits whole or not at all, and no other write runs beside it. */
export interface Tx {
  db: Db;
  now: number;
  /** The only way to the hub from a write, so that no event tells of what never happened. */
  afterCommit(publish: (hub: Hub) => void): void;
}

export interface Access {
  dialect: Dialect;
  reader: Db;
  /** Runs `work` in a transaction that excludes all others, on any instance. */
  exclusively(work: (db: Db) => Promise<void>): Promise<void>;
}

/** What differs between the two databases. */
export interface Engine extends Access {
  isLeader(): Promise<boolean>;
  close(): Promise<void>;
}

export interface Store extends Pick<Engine, 'dialect' | 'isLeader' | 'close'> {
  /** For reads only. It sees what is committed. */
  db: Db;
  /** Resolves once the write is on disk. `work` must wait for nothing but `tx.db`. */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  /** Like `write`, for one slice of bulk work. Other writes overtake it. */
  writeSlice<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
}

interface StoreOptions {
  dir: string;
  databaseUrl: string | undefined;
  clock: Clock;
  log: Log;
  hub: Hub;
}

export async function openMigratedSqlite(dir: string): Promise<Engine> {
  const engine = (await import('./sqlite')).openSqlite(dir);
  try {
    await migrate(engine);
    return engine;
  } catch (error) {
    await engine.close();
    throw error;
  }
}

export async function openStore({
  dir,
  databaseUrl,
  clock,
  log,
  hub,
}: StoreOptions): Promise<Store> {
  const engine = databaseUrl
    ? await (await import('./postgres')).openPostgres(databaseUrl, hub, log)
    : await openMigratedSqlite(dir);
  const writer = new Writer(engine, clock, hub, log);
  return {
    dialect: engine.dialect,
    db: engine.reader,
    write: (work) => writer.write('prompt', work),
    writeSlice: (work) => writer.write('bulk', work),
    isLeader: engine.isLeader,
    async close() {
      await writer.idle();
      await engine.close();
    },
  };
}
