import { onlineManager, QueryClient } from '@tanstack/react-query';

import { isTemporary, refusalOf } from '../api/failure';

export type CacheMeta = {
  /**
   * Kept on disk. `essential` never ages out, and is the last to go when space runs short.
   * `live` may change every second, and is stored apart.
   */
  persist?: boolean | 'essential' | 'live';
  /** The same for everyone, so it outlives a sign-out in memory. */
  public?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: CacheMeta;
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: 60 * 60_000,
      // A paused query would look like loading for ever; a failed one can say what is wrong.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) =>
        failures < 1 && onlineManager.isOnline() && isTemporary(error) && !refusalOf(error),
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Ordinary lists can hold admin data too, such as blocked text, so all but the essentials go. */
export function dropAdminData(): void {
  queryClient.getMutationCache().clear();
  void queryClient.resetQueries({
    predicate: ({ meta }) => meta?.persist !== 'essential' && !meta?.public,
  });
}
