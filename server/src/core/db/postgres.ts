import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import { SECOND } from '../clock';
import type { Hub } from '../hub';
import type { Log } from '../log';
import { shareEvents } from './postgres-events';
import type { Schema } from './schema';
import type { Engine } from './store';

const WRITE_LOCK = 7_270_001;
const LEADER_LOCK = 7_270_002;

// Ids, times and money are all safe integers.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** The leader holds a lock on a connection of its own, which ends with the instance. */
function contestLeadership(pool: pg.Pool) {
  let held: pg.PoolClient | undefined;
  let contest: Promise<boolean> | undefined;

  function resign(): void {
    held?.release(true);
    held = undefined;
  }

  async function tryLock(): Promise<boolean> {
    const client = await pool.connect();
    try {
      const { rows } = await client.query('select pg_try_advisory_lock($1) as won', [LEADER_LOCK]);
      if (rows[0].won) held = client.once('error', resign);
      return held !== undefined;
    } finally {
      if (held !== client) client.release();
    }
  }

  const isLeader = async (): Promise<boolean> =>
    held !== undefined || (contest ??= tryLock().finally(() => (contest = undefined)));

  return { isLeader, resign };
}

export function openPostgres(connectionString: string, hub: Hub, log: Log): Engine {
  const report = (error: Error) => log.error({ err: error }, 'database connection failed');
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 12,
    keepAlive: true,
    connectionTimeoutMillis: 5 * SECOND,
  });
  // An error event that nobody hears ends the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', report));

  const db = new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });
  const leadership = contestLeadership(pool);
  const stopSharing = shareEvents(pool, hub, report);

  return {
    dialect: 'postgres',
    reader: db,
    exclusively: (work) =>
      db.transaction().execute(async (transaction) => {
        await sql`select pg_advisory_xact_lock(${WRITE_LOCK})`.execute(transaction);
        await work(transaction);
      }),
    isLeader: leadership.isLeader,
    async close() {
      leadership.resign();
      await stopSharing();
      await pool.end();
    },
  };
}
