import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';

import type { QueryLike } from '../query-phase';

/** Fetches a screen's query whenever the screen comes to the front, however fresh the cache is. */
export function useRefreshOnFocus(query: QueryLike): void {
  const screen = use(NavigationContext);
  // Joining a fetch that is under way keeps it to one call for each visit.
  const refresh = useEffectEvent(() => {
    if (query.isEnabled) void query.refetch({ cancelRefetch: false });
  });
  const refreshCached = useEffectEvent(() => query.isFetchedAfterMount || refresh());

  useEffect(() => {
    if (screen?.isFocused()) refreshCached();
    return screen?.addListener('focus', () => refresh());
  }, [screen]);
}
