import type { ServerResponse } from 'node:http';

import { radioFull } from '@rpg/contract/radio';

import { SECOND } from '../../core/clock';
import { Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';
import { accessChangesWaiting } from '../access/actions';
import type { Caller } from '../access/caller';
import type { Gate } from '../access/gate';
import { selectAccessChanges, selectLastAccessChange } from '../access/queries';

const JOB = 'review listeners';
/** A phone that changes network leaves a dead connection behind, and iOS opens two to start. */
const STREAMS_PER_MEMBER = 3;

interface Listener {
  userId: string;
  sessionId: string;
  response: ServerResponse;
  mustPassGate: boolean;
}

/** Who listens to this instance's relay: no more than the cap, and only while their session is good. */
export async function relayListeners({ hub, jobs, settings, store }: Services, gate: Gate) {
  const listeners = new Set<Listener>();
  let lastChange = await selectLastAccessChange(store.db);

  const streamsOf = (userId: string) => [...listeners].filter((each) => each.userId === userId);
  const isFull = () => listeners.size >= (settings.current.radio?.maxListeners ?? 0);

  function drop(listener: Listener): void {
    listeners.delete(listener);
    listener.response.destroy();
  }

  async function review(): Promise<void> {
    for (;;) {
      const changes = await selectAccessChanges(store.db, { after: lastChange });
      if (changes.length === 0) break;
      const changed = new Set(changes.map(({ userId }) => userId));
      for (const each of listeners) each.mustPassGate ||= changed.has(each.userId);
      lastChange = changes.at(-1)!.id;
    }
    for (const listener of listeners) {
      if (!listener.mustPassGate) continue;
      listener.mustPassGate = false;
      await gate.loadCaller(listener.sessionId).catch(() => drop(listener));
    }
  }

  // The signal makes it immediate. The poll finds what a command in another process wrote.
  jobs.every(JOB, SECOND, review, { onEveryInstance: true });
  hub.on(accessChangesWaiting, () => void jobs.run(JOB));

  return {
    isFullFor: (userId: string) => isFull() && streamsOf(userId).length === 0,

    /** Past either limit, a member's new stream takes the place of their oldest. */
    admit({ id: userId, sessionId }: Caller, response: ServerResponse): void {
      const own = streamsOf(userId);
      if (isFull() || own.length >= STREAMS_PER_MEMBER) {
        if (!own[0]) throw new Refusal('unavailable', radioFull());
        drop(own[0]);
      }
      // A ban may have come between the check of the ticket and now.
      const listener = { userId, sessionId, response, mustPassGate: true };
      listeners.add(listener);
      response.once('close', () => listeners.delete(listener));
    },

    dropAll: () => listeners.forEach(drop),
  };
}
