import { type QueryKey, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { QueryLike } from './query-phase';

/** The time that a refresh gets to answer before the value counts as old. */
export const REFRESH_GRACE_MS = 5000;
/** A screen that opens on an old value waits this long, so that a quick answer moves nothing. */
const OPENING_GRACE_MS = 1000;

/**
 * Marks a query `overdue` once its value is older than polling every `intervalMs` allows.
 * A stalled connection raises no error for half a minute, so the age alone decides.
 */
export function useOverdue<Query extends QueryLike>(query: Query, intervalMs: number | false) {
  const { dataUpdatedAt } = query;
  const [overdueValueAt, setOverdueValueAt] = useState<number | null>(null);
  useEffect(() => {
    if (intervalMs === false) return;
    const age = Math.max(0, Date.now() - dataUpdatedAt);
    const left = Math.max(intervalMs + REFRESH_GRACE_MS - age, OPENING_GRACE_MS);
    const timer = setTimeout(() => setOverdueValueAt(dataUpdatedAt), left);
    return () => {
      clearTimeout(timer);
      setOverdueValueAt(null);
    };
  }, [dataUpdatedAt, intervalMs]);
  return { ...query, overdue: overdueValueAt === dataUpdatedAt };
}

/** `useQuery` for a value that refreshes on its own. Screens show an overdue one with "as of". */
export function usePolledQuery<Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key> & { refetchInterval: number },
) {
  const polling = options.enabled !== false && options.subscribed !== false;
  return useOverdue(useQuery(options), polling && options.refetchInterval);
}
