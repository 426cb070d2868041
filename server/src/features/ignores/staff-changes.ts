import { ignoredChanged } from '@rpg/contract/ignores';

import { SECOND } from '../../core/clock';
import { roomOf } from '../../core/hub';
import type { Services } from '../../core/services';
import { accessChangesWaiting } from '../access/actions';
import { membersWhoMeet } from '../access/rights';
import { selectIgnored, selectIgnorersOf } from './queries';

const JOB = 'follow staff in ignore lists';

/** When someone joins or leaves the staff, sends those who ignore them their new list. */
export async function followStaffChanges({ hub, jobs, settings, store }: Services): Promise<void> {
  async function staffIds(): Promise<Set<string>> {
    const rows = await membersWhoMeet(store.db, settings.current.groups, 'staff').execute();
    return new Set(rows.map(({ id }) => id));
  }

  async function sendList(userId: string): Promise<void> {
    if (!hub.io.sockets.adapter.rooms.has(roomOf(userId))) return;
    const ignored = await selectIgnored(store.db, settings.current.groups, userId);
    hub.emitHere(roomOf(userId), ignoredChanged, ignored);
  }

  let before = await staffIds();

  async function compare(): Promise<void> {
    const now = await staffIds();
    for (const id of [...before, ...now].filter((id) => before.has(id) !== now.has(id))) {
      for (const { userId } of await selectIgnorersOf(store.db, id)) await sendList(userId);
    }
    before = now;
  }

  // The timer finds what a command in another process wrote.
  jobs.every(JOB, 5 * SECOND, compare, { onEveryInstance: true, waitFirst: true });
  hub.on(accessChangesWaiting, () => void jobs.run(JOB));
  settings.onChange(() => void jobs.run(JOB));
}
