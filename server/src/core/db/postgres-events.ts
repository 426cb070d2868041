import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { createAdapter } from '@socket.io/postgres-adapter';
import pLimit from 'p-limit';
import type pg from 'pg';

import { SECOND } from '../clock';
import { type Hub, signal } from '../hub';
import { isOutage } from './outage';
import { createServingPool, sendHeartbeats } from './postgres-pool';
import { shareSignals } from './postgres-signals';

const RETRY_PAUSE = SECOND;
/** The adapter's default is one more than NOTIFY takes. Larger events go through a table. */
const NOTIFY_MAX_BYTES = 7999;
const PEER_SILENCE_LIMIT = 15 * SECOND;

export const instanceHeartbeat = signal<{ instance: string; running: boolean }>('instance');

/** Apps catch up when they reconnect, so no event stays missed. */
function reconnectApps(hub: Hub): void {
  for (const socket of hub.io.sockets.sockets.values()) socket.conn.close();
}

/** An instance that vanishes may have committed a write without sending its event. */
function watchPeers(hub: Hub) {
  const self = randomUUID();
  const deadlines = new Map<string, NodeJS.Timeout>();

  function forget(instance: string): void {
    clearTimeout(deadlines.get(instance));
    deadlines.delete(instance);
  }

  hub.on(instanceHeartbeat, ({ instance, running }) => {
    forget(instance);
    if (!running || instance === self) return;
    const vanished = () => (forget(instance), reconnectApps(hub));
    deadlines.set(instance, setTimeout(vanished, PEER_SILENCE_LIMIT).unref());
  });

  return {
    announce: (running: boolean) => hub.raise(instanceHeartbeat, { instance: self, running }),
    forgetAll: () => [...deadlines.keys()].forEach(forget),
  };
}

/** Carries the hub's events between instances. Returns the way to stop. */
export function shareEvents(connectionString: string, hub: Hub, report: (error: Error) => void) {
  // One connection for LISTEN and one for NOTIFY, so that events never queue behind reads.
  const pool = createServingPool(connectionString, 2);
  const peers = watchPeers(hub);
  const inOrder = pLimit(1);
  let listening: Promise<pg.PoolClient> | undefined;
  let hasListened = false;
  let stopping = false;
  let givenUp: unknown;

  /** Sends events one at a time, so they stay in order, and retries them during an outage. */
  const query = (text: string, values?: unknown[]) =>
    inOrder(async () => {
      while (!givenUp) {
        try {
          return await pool.query(text, values);
        } catch (error) {
          if (!isOutage(error)) throw error;
          if (stopping) givenUp = error;
          else await sleep(RETRY_PAUSE);
        }
      }
      throw givenUp;
    });

  function hold(client: pg.PoolClient): pg.PoolClient {
    client.once('error', report).once('end', () => {
      // The adapter never gives back a lost connection, which would use up the pool.
      client.release(true);
      listening = undefined;
      peers.forgetAll();
    });
    if (hasListened) reconnectApps(hub);
    hasListened = true;
    peers.announce(true);
    void sendHeartbeats(() =>
      client.query('select 1').finally(() => stopping || peers.announce(true)),
    );
    return client;
  }

  /** The adapter takes a connection of its own only to listen. */
  function connect(): Promise<pg.PoolClient> {
    // After a failed LISTEN the adapter starts two retries, and would deliver every event twice.
    if (listening || stopping) return new Promise(() => {});
    return (listening = pool.connect().then(hold, (error: unknown) => {
      listening = undefined;
      throw error;
    }));
  }

  hub.io.adapter(
    createAdapter({ query, connect } as pg.Pool, {
      errorHandler: report,
      payloadThreshold: NOTIFY_MAX_BYTES,
    }),
  );
  const signals = shareSignals(hub, report);

  return async (): Promise<void> => {
    stopping = true;
    // If it is closed before LISTEN has finished, the adapter never releases the connection.
    await listening?.then((client) => client.query('select 1')).catch(() => {});
    peers.announce(false);
    signals.flush();
    peers.forgetAll();
    await hub.io.sockets.adapter.close();
    await inOrder(() => pool.end());
  };
}
