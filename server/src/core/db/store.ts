import type { CompiledQuery, Kysely } from 'kysely';

import type { Hub } from '../hub';
import type { Schema } from './schema';

export type Db = Kysely<Schema>;
export type Dialect = 'sqlite' | 'postgres';

/** A compiled query, with what saves PostgreSQL time. */
export interface Statement<Row = unknown> extends CompiledQuery<Row> {
  /** Under a name, each connection parses it only once. */
  name?: string;
  /** It only sets or releases a savepoint, so it can wait for the next statement. */
  isSavepoint?: true;
  /**
   * It returns nothing and has no cause to fail, so the write goes on without its answer. Should
   * it fail all the same, so does every write of its commit.
   */
  isDeferred?: true;
}

/** One write. It commits whole or not at all, and no other write runs beside it. */
export interface Tx {
  db: Db;
  now: number;
  /** Events are sent only through this, so a write that is rolled back sends none. */
  afterCommit(publish: (hub: Hub) => void): void;
}

export interface Connection {
  dialect: Dialect;
  reader: Db;
  /** Runs `work` in a transaction that excludes all others, on any instance. */
  exclusively(work: (db: Db) => Promise<void>): Promise<void>;
}

/** Takes deleted rows out of the files in the data folder. */
export interface Purger {
  /** Does all that is quick enough for a running server. */
  purgeDeleted(): Promise<void>;
  /** Does the rest, which holds up every call, so it is for the start of the server. */
  finishPurge(): Promise<void>;
}

/** What differs between the two databases. */
export interface Engine extends Connection {
  /** Absent on PostgreSQL, which keeps no file there. */
  purger?: Purger;
  isLeader(): Promise<boolean>;
  close(): Promise<void>;
}

export interface Store extends Pick<Engine, 'dialect' | 'purger' | 'isLeader' | 'close'> {
  /** For reads only. It sees what is committed. */
  db: Db;
  /** Resolves once the write is on disk. `work` must wait for nothing but `tx.db`. */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  /** Like `write`, for one slice of bulk work. Other writes overtake it. */
  writeSlice<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
}
