import type { Answer } from '@rpg/contract/call';
import { listPushes } from '@rpg/contract/pushes';
import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';

import { useOverdue } from '../polling';
import { itemsOf, pagedQuery } from '../query/options';

const REFRESH_MS = 5000;

const refreshInterval = (pages: InfiniteData<Answer<typeof listPushes>, unknown> | undefined) =>
  itemsOf(pages).some(({ figures }) => figures.pending > 0) && REFRESH_MS;

export function usePushHistory() {
  const query = useInfiniteQuery({
    ...pagedQuery(listPushes, {}),
    refetchInterval: ({ state }) => refreshInterval(state.data),
  });
  return { query: useOverdue(query, refreshInterval(query.data)), pushes: itemsOf(query.data) };
}
