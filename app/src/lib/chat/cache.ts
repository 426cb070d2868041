import type { QueryClient, QueryKey } from '@tanstack/react-query';

const RETRY_EVERY_MS = 10_000;

export interface CachePlace {
  client: QueryClient;
  queryKey: QueryKey;
}

/** Options of a query that events keep true between fetches. */
export const KEPT_BY_EVENTS = {
  refetchOnReconnect: false,
  refetchInterval: ({ state }: { state: { error: Error | null } }) =>
    state.error ? RETRY_EVERY_MS : (false as const),
};

export function storeChanged({ client, queryKey }: CachePlace, data: unknown): void {
  const refreshFailed = !!client.getQueryState(queryKey)?.error;
  client.setQueryData(queryKey, data);
  // The write has cleared the error, but not the hole that the failure left.
  if (refreshFailed) void client.invalidateQueries({ queryKey }, { cancelRefetch: false });
}
