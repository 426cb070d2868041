import { useDeferredValue, useEffect } from 'react';

import { queryClient } from './query/query-client';
import { createStore, useStore } from './store';

const LOOK_EVERY_MS = 200;
const PATIENCE_MS = 3000;

const isShown = createStore(false);

const isAwaitingData = (): boolean =>
  queryClient.isFetching({ predicate: ({ state }) => state.data === undefined }) > 0;

/** Notes when the first screen has its content. What can wait leaves it the network until then. */
export function useFirstContentWatch(hasScreen: boolean): void {
  useEffect(() => {
    if (!hasScreen) return;
    const deadline = Date.now() + PATIENCE_MS;
    const timer = setInterval(() => {
      if (isAwaitingData() && Date.now() < deadline) return;
      clearInterval(timer);
      isShown.set(true);
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [hasScreen]);
}

/** Turns true in a background render, so that drawing what waited holds up no touch. */
export const useAfterFirstContent = (): boolean => useDeferredValue(useStore(isShown));

export function afterFirstContent(work: () => void): void {
  if (isShown.get()) work();
  else isShown.subscribe(work);
}
