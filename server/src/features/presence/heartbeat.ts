import { chunks } from '../../core/chunks';
import { SECOND } from '../../core/clock';
import type { Services } from '../../core/services';
import { stateOf } from '../access/socket-review';
import { upsertPresence } from './queries';

const JOB = 'presence';
const HEARTBEAT = 20 * SECOND;
const MEMBERS_PER_WRITE = 500;

/** Presence is kept in the database, so a lost instance's members go offline by themselves. */
export function recordPresence({ hub, jobs, store }: Services): void {
  const seen = new Set<string>();

  async function record(): Promise<void> {
    const userIds = [...seen];
    seen.clear();
    for (const some of chunks(userIds, MEMBERS_PER_WRITE))
      await store.writeSlice(({ db, now }) => upsertPresence(db, some, now));
  }

  function see(userId: string): void {
    seen.add(userId);
    void jobs.run(JOB);
  }

  function seeEveryone(): Promise<void> {
    for (const socket of hub.io.sockets.sockets.values()) seen.add(stateOf(socket).me.id);
    return jobs.run(JOB);
  }

  hub.io.on('connection', (socket) => {
    const { id } = stateOf(socket).me;
    see(id);
    socket.on('disconnect', () => see(id));
  });
  jobs.every(JOB, HEARTBEAT, record, { onEveryInstance: true });
  jobs.every('presence heartbeat', HEARTBEAT, seeEveryone, { onEveryInstance: true });
}
