import type { ChatboxState } from '@rpg/contract/chatboxes';
import { queryOptions } from '@tanstack/react-query';

import { refresh } from '../query/refresh';
import { type CachePlace, KEPT_BY_EVENTS, storeChanged } from './cache';
import { createJournal } from './journal';
import { lacksIds, type Reader, type StateChange, withStateChange } from './unread';

/** A bulk removal shortens everyone's list at the same moment. */
const REFILL_SPREAD_MS = 10_000;

interface StateSource extends CachePlace {
  fetchStates: () => Promise<ChatboxState[]>;
  reader: () => Reader;
  /** Read marks that the server may not have yet. */
  unconfirmed: () => StateChange[];
}

/** Keeps every chatbox's unread messages, notice and online count equal to the server's. */
export function createStateFeed({ fetchStates, reader, unconfirmed, ...place }: StateSource) {
  const { client, queryKey } = place;
  const journal = createJournal<StateChange>();
  let refill: ReturnType<typeof setTimeout> | undefined;

  const changed = (states: ChatboxState[], change: StateChange) =>
    states.map((state) => withStateChange(state, change, reader()));

  function catchUp(): Promise<void> {
    stop();
    return refresh(queryKey, client);
  }

  function stop(): void {
    clearTimeout(refill);
    refill = undefined;
  }

  function refilled(states: ChatboxState[]): ChatboxState[] {
    if (states.some(lacksIds)) refill ??= setTimeout(catchUp, Math.random() * REFILL_SPREAD_MS);
    return states;
  }

  function apply(change: StateChange): void {
    journal.record(change);
    const held = client.getQueryData<ChatboxState[]>(queryKey);
    if (held) storeChanged(place, refilled(changed(held, change)));
  }

  const options = queryOptions({
    ...KEPT_BY_EVENTS,
    queryKey,
    queryFn: () =>
      journal.during(async (changes) => {
        const states = await fetchStates();
        return refilled([...changes, ...unconfirmed()].reduce(changed, states));
      }),
  });

  return { options, apply, catchUp, stop };
}
