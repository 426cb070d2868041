import { SECOND } from './clock';
import { sharedValue } from './db/shared-value';
import type { Emission } from './hub';
import type { Services } from './services';

// A command holds no sockets, so it leaves its events in the database for a server to send.
const waiting = sharedValue<Emission[]>('relay');

export async function leaveEvents({ store }: Services, events: Emission[]): Promise<void> {
  if (events.length === 0) return;
  await store.write(async (tx) =>
    waiting.write(tx, [...((await waiting.read(tx.db)) ?? []), ...events]),
  );
}

export function relayEvents({ jobs, store }: Services): void {
  jobs.every('relay events', SECOND, async () => {
    if (!(await waiting.read(store.db))?.length) return;
    await store.write(async (tx) => {
      for (const event of (await waiting.read(tx.db)) ?? []) {
        tx.afterCommit((hub) => hub.send(event));
      }
      await waiting.write(tx, []);
    });
  });
}
