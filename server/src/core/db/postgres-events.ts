import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';

import type { Hub } from '../hub';

/** Carries the hub's events between instances. Returns the way to stop. */
export function shareEvents(pool: pg.Pool, hub: Hub, report: (error: Error) => void) {
  let hasListened = false;
  let connecting: Promise<pg.PoolClient> | undefined;

  async function listen(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    // The adapter never gives back a lost connection, which would use up the pool.
    client.once('end', () => client.release(true));
    // What others sent in the gap is gone. Apps catch up when they reconnect.
    if (hasListened) for (const socket of hub.io.sockets.sockets.values()) socket.conn.close();
    hasListened = true;
    return client;
  }

  // The adapter takes a connection of its own only to listen.
  const source = { query: pool.query.bind(pool), connect: () => (connecting = listen()) };
  hub.joinCluster(createAdapter(source as pg.Pool, { errorHandler: report }));

  return async (): Promise<void> => {
    // Closed before its LISTEN is through, the adapter would keep the connection for ever.
    await connecting?.then((client) => client.query('select 1')).catch(() => {});
    await hub.io.sockets.adapter.close();
  };
}
