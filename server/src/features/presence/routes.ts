import { changePresence, readPresence } from '@rpg/contract/chatboxes';

import { SECOND } from '../../core/clock';
import type { Feature } from '../access/api';
import { stateOf } from '../access/socket-review';
import { selectHidden, upsertHidden, upsertPresence } from './queries';

const HEARTBEAT = 20 * SECOND;
const MEMBERS_PER_WRITE = 500;

/** Presence is kept in the database, so a lost instance's members go offline by themselves. */
export const presenceRoutes: Feature = (api, { hub, jobs, store }) => {
  const seen = new Set<string>();

  async function record(): Promise<void> {
    const userIds = [...seen];
    seen.clear();
    while (userIds.length > 0) {
      const some = userIds.splice(0, MEMBERS_PER_WRITE);
      await store.writeSlice(({ db, now }) => upsertPresence(db, some, now));
    }
  }

  function see(userId: string): void {
    seen.add(userId);
    void jobs.run('presence');
  }

  api.http(readPresence, async ({ caller }) => ({
    hidden: await selectHidden(store.db, caller.id),
  }));
  api.http(changePresence, async ({ caller, body }) => {
    await store.write(({ db, now }) => upsertHidden(db, caller.id, body.hidden, now));
    return body;
  });

  hub.io.on('connection', (socket) => {
    const { id } = stateOf(socket).me;
    see(id);
    socket.on('disconnect', () => see(id));
  });

  jobs.every('presence', HEARTBEAT, record, { onEveryInstance: true });
  jobs.every(
    'presence heartbeat',
    HEARTBEAT,
    () => {
      for (const socket of hub.io.sockets.sockets.values()) seen.add(stateOf(socket).me.id);
      return jobs.run('presence');
    },
    { onEveryInstance: true },
  );
};
