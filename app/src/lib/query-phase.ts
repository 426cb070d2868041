import type { FetchStatus } from '@tanstack/react-query';

/** What the screens need of a React Query result, plain or infinite. */
export interface QueryLike<Data = unknown> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  dataUpdatedAt: number;
  refetch: (options?: { cancelRefetch?: boolean }) => Promise<unknown>;
  isEnabled?: boolean;
  isFetchedAfterMount?: boolean;
  /** Older than its polling allows: see `useOverdue`. */
  overdue?: boolean;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
  /** These belong to a list that does not reach its newest item. */
  hasPreviousPage?: boolean;
  isFetchingPreviousPage?: boolean;
  isFetchPreviousPageError?: boolean;
  fetchPreviousPage?: () => Promise<unknown>;
}

type QueryPhase = 'loading' | 'failed' | 'stale' | 'fresh';

export function queryPhase(query: QueryLike): QueryPhase {
  const offline = query.fetchStatus === 'paused';
  if (query.data === undefined) {
    return offline || (query.error && query.fetchStatus === 'idle') ? 'failed' : 'loading';
  }
  const refreshFailed =
    query.error && !query.isFetchNextPageError && !query.isFetchPreviousPageError;
  return offline || refreshFailed || query.overdue ? 'stale' : 'fresh';
}
