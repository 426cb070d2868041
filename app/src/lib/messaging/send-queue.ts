import { onSessionWipe } from '../session/wipe';
import { createStore } from '../store';

/** The sends under way, oldest first. Outside React, as a send outlives its screen. */
const queue = createStore<readonly { draftName: string; clientKey: string }[]>([]);
export const emptySendQueue = (): void => queue.set([]);
onSessionWipe(emptySendQueue);

export const isQueued = (key: string): boolean =>
  queue.get().some(({ clientKey }) => clientKey === key);

export const leaveQueue = (key: string): void =>
  queue.set(queue.get().filter(({ clientKey }) => clientKey !== key));

/** Resolves once the earlier sends of this composer have left, so that messages keep their order. */
export const waitForTurn = (draftName: string, clientKey: string): Promise<void> =>
  new Promise((resolve) => {
    const unsubscribe = queue.subscribe(() => {
      const first = queue.get().find((send) => send.draftName === draftName);
      if (first?.clientKey !== clientKey && isQueued(clientKey)) return;
      unsubscribe();
      resolve();
    });
    queue.set([...queue.get(), { draftName, clientKey }]);
  });
