import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';

import { onSessionWipe } from '../session/wipe';
import { createStore, useStore } from '../store';

const KEY = 'rpg.pictures';

// A picture's host learns its reader's address, so nothing loads that the member did not ask for.
const always = createStore(false);
const tapped = createStore<ReadonlySet<string>>(new Set());

export function setAlwaysLoadPictures(chosen: boolean): void {
  always.set(chosen);
  (chosen ? AsyncStorage.setItem(KEY, 'always') : AsyncStorage.removeItem(KEY)).catch(() => {});
}

export function setUpPictures(): void {
  AsyncStorage.getItem(KEY).then(
    (saved) => always.set(saved !== null),
    () => {},
  );
  onSessionWipe(() => {
    setAlwaysLoadPictures(false);
    tapped.set(new Set());
  });
}

export const loadPicture = (url: string): void => tapped.set(new Set(tapped.get()).add(url));

export const useAlwaysLoadPictures = (): boolean => useStore(always);

export function useMayLoadPicture(url: string): boolean {
  const wasTapped = useSyncExternalStore(tapped.subscribe, () => tapped.get().has(url));
  return useAlwaysLoadPictures() || wasTapped;
}
