import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { diskCopy } from './disk-copy';
import { queryClient } from './query-client';

// A key is rewritten whole, so a busy chatbox must not share one with all that was ever read.
const KEYS = { settled: 'rpg.cache', live: 'rpg.cache.live' };
/** Raise this when a persisted answer changes its shape. */
const VERSION = 2;

const keyOf = ({ meta }: Pick<Query, 'meta'>): string | null =>
  meta?.persist ? KEYS[meta.persist === 'live' ? 'live' : 'settled'] : null;

/** The start of a fetch changes nothing on disk, and saving then would delay the screen's draw. */
const changesData = (event: QueryCacheNotifyEvent): boolean =>
  event.type === 'updated'
    ? ['success', 'setState'].includes(event.action.type)
    : ['added', 'removed'].includes(event.type) && event.query.state.data !== undefined;

let savers: (() => void)[] = [];

/** Restores what is under `key`, and saves its queries until the result is called. */
async function keepUnder(key: string, ownerId: string): Promise<() => void> {
  let open = true;
  const persister = createAsyncStoragePersister({
    key,
    storage: {
      getItem: (name) => AsyncStorage.getItem(name),
      removeItem: (name) => AsyncStorage.removeItem(name),
      // Saving is throttled, so a write can come due after the sign-out.
      setItem: async (name, value) => open && AsyncStorage.setItem(name, value),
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

  const dehydrateOptions = {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query: Query) => keyOf(query) === key && query.state.data !== undefined,
  };
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (!changesData(event) || keyOf(event.query) !== key) return;
    void persistQueryClientSave({ ...shared, dehydrateOptions });
  });
  return () => {
    open = false;
    unsubscribe();
  };
}

/** Restores the cache if it is this member's, discards it if not, and saves it from then on. */
export async function openCache(ownerId: string): Promise<void> {
  savers = await Promise.all(Object.values(KEYS).map((key) => keepUnder(key, ownerId)));
}

export function closeCache(): void {
  savers.splice(0).forEach((stop) => stop());
  queryClient.getMutationCache().clear();
  queryClient.removeQueries({ predicate: (query) => !query.meta?.public });
}

export const eraseCache = (): Promise<void> => AsyncStorage.multiRemove(Object.values(KEYS));
