import { listPushes } from '@rpg/contract/pushes';
import { useInfiniteQuery } from '@tanstack/react-query';

import { itemsOf, pagedQuery } from '../query/options';

const REFRESH_MS = 5000;

export function usePushHistory() {
  const query = useInfiniteQuery({
    ...pagedQuery(listPushes, {}),
    refetchInterval: ({ state }) =>
      itemsOf(state.data).some(({ figures }) => figures.pending > 0) && REFRESH_MS,
  });
  return { query, pushes: itemsOf(query.data) };
}
