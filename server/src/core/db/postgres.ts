import { Kysely, PostgresDialect } from 'kysely';
import type pg from 'pg';

import type { Hub } from '../hub';
import type { Log } from '../log';
import { inTransaction, readerOver } from './postgres-driver';
import { shareEvents } from './postgres-events';
import {
  createMaintenancePool,
  createServingPool,
  PLAN_ONCE,
  sendHeartbeats,
} from './postgres-pool';
import type { Schema } from './schema';
import type { Connection, Db, Engine } from './store';

const WRITE_LOCK = 7_270_001;
const LEADER_LOCK = 7_270_002;

/** The leader holds a lock on a connection of its own, which ends with the instance. */
function electLeader(pool: pg.Pool) {
  let held: pg.PoolClient | undefined;
  let attempt: Promise<boolean> | undefined;

  function resign(client = held): void {
    if (client !== held) return;
    held?.release(true);
    held = undefined;
  }

  function lead(client: pg.PoolClient): void {
    held = client.once('error', () => resign(client));
    void sendHeartbeats(() => client.query('select 1')).then(() => resign(client));
  }

  async function tryLock(): Promise<boolean> {
    const client = await pool.connect();
    try {
      const { rows } = await client.query('select pg_try_advisory_lock($1) as won', [LEADER_LOCK]);
      if (rows[0].won) lead(client);
      return held !== undefined;
    } finally {
      if (held !== client) client.release();
    }
  }

  const isLeader = async (): Promise<boolean> =>
    held !== undefined || (attempt ??= tryLock().finally(() => (attempt = undefined)));

  return { isLeader, resign };
}

const connectThrough = (pool: pg.Pool, reader: Db): Connection => ({
  dialect: 'postgres',
  reader,
  exclusively: (work) =>
    inTransaction(pool, `begin; select pg_advisory_xact_lock(${WRITE_LOCK})`, work),
});

/** For work whose statements may take minutes. */
export async function maintainPostgres<Result>(
  connectionString: string,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const pool = createMaintenancePool(connectionString);
  const reader = new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });
  return work(connectThrough(pool, reader)).finally(() => pool.end());
}

/** The database must be migrated. */
export function openPostgres(connectionString: string, hub: Hub, log: Log): Engine {
  const pool = createServingPool(connectionString, 7);
  const preparedPool = createServingPool(connectionString, 3, PLAN_ONCE);
  const leadership = electLeader(pool);
  const stopSharing = shareEvents(connectionString, hub, (error) =>
    log.error({ err: error }, 'sharing events failed'),
  );

  return {
    ...connectThrough(pool, readerOver(pool, preparedPool)),
    isLeader: leadership.isLeader,
    async close() {
      leadership.resign();
      await Promise.all([stopSharing(), pool.end(), preparedPool.end()]);
    },
  };
}
