import { readStatus, STATUS_REFRESH_MS } from '@rpg/contract/status';
import { useQuery } from '@tanstack/react-query';

import { useOnline } from '@/lib/network/use-online';
import { callQuery } from '@/lib/query/options';
import { useNow } from '@/lib/use-now';

import { statusView } from './status-view';

const statusQuery = callQuery(readStatus, {}, { persist: true });

/** React Query holds the interval while the app is in the background. */
export function useServerStatus() {
  const query = useQuery({ ...statusQuery, refetchInterval: STATUS_REFRESH_MS });
  const reach = { phoneOnline: useOnline(), refreshFailed: query.isError };
  const now = useNow();
  return { query, view: query.data && statusView(query.data, reach, now) };
}
