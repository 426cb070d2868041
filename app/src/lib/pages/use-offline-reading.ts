import { PAGE_KEYS } from '@rpg/contract/pages';
import { useEffect } from 'react';

import { useAfterFirstContent } from '../first-content';
import { queryClient } from '../query/query-client';
import { useOnConnect } from '../socket/hooks';
import { infoPageQuery, vehiclesQuery } from './queries';

// Long enough that a connection that keeps dropping does not download everything each time.
const staleTime = 60 * 60_000;

function fetchReading(): void {
  for (const key of PAGE_KEYS) void queryClient.prefetchQuery({ ...infoPageQuery(key), staleTime });
  void queryClient.prefetchQuery({ ...vehiclesQuery, staleTime });
}

/** Fetches the pages and vehicle guides ahead, so that they open offline without an earlier visit. */
export function useOfflineReading(): void {
  const isDue = useAfterFirstContent();
  useEffect(() => {
    if (isDue) fetchReading();
  }, [isDue]);
  useOnConnect(() => isDue && fetchReading());
}
