import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { diskCopy } from './disk-copy';
import { queryClient } from './query-client';

const KEY = 'rpg.cache';
/** Raise this when a persisted answer changes its shape. */
const VERSION = 1;

let stopSaving: (() => void) | null = null;

/** Restores the cache if it is this member's, discards it if not, and saves it from then on. */
export async function openCache(ownerId: string): Promise<void> {
  let open = true;
  const persister = createAsyncStoragePersister({
    key: KEY,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Saving is throttled, so a write can come due after the sign-out.
      setItem: async (key, value) => open && AsyncStorage.setItem(key, value),
    },
    serialize: (saved) =>
      JSON.stringify({
        ...saved,
        clientState: { mutations: [], queries: diskCopy(saved.clientState.queries, Date.now()) },
      }),
  });
  const shared = { queryClient, persister, buster: `${VERSION}:${ownerId}` };
  // A damaged cache is removed by the library, and saving must start all the same.
  await persistQueryClientRestore({
    ...shared,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch(() => undefined);
  const unsubscribe = persistQueryClientSubscribe({
    ...shared,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) => !!query.meta?.persist && query.state.data !== undefined,
    },
  });
  stopSaving = () => {
    open = false;
    unsubscribe();
  };
}

export function closeCache(): void {
  stopSaving?.();
  stopSaving = null;
  queryClient.getMutationCache().clear();
  queryClient.removeQueries({ predicate: (query) => !query.meta?.public });
}

export const eraseCache = (): Promise<void> => AsyncStorage.removeItem(KEY);
