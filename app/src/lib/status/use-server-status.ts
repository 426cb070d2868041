import {
  type HistoryPeriod,
  readPlayers,
  readStatus,
  readStatusHistory,
  STATUS_REFRESH_MS,
} from '@rpg/contract/status';
import { useIsFocused } from 'expo-router';

import { useOnline } from '@/lib/network/use-online';
import { usePolledQuery } from '@/lib/polling';
import { callQuery } from '@/lib/query/options';
import { queryPhase } from '@/lib/query-phase';
import { useNow } from '@/lib/use-now';

import { statusView } from './status-view';

const statusQuery = callQuery(readStatus, {}, { persist: true });

/** React Query holds the interval while the app is in the background. */
export function useServerStatus() {
  const query = usePolledQuery({ ...statusQuery, refetchInterval: STATUS_REFRESH_MS });
  const reach = { phoneOnline: useOnline(), refreshFailed: queryPhase(query) === 'stale' };
  const now = useNow();
  return { query, view: query.data && statusView(query.data, reach, now) };
}

export const useStatusHistory = (period: HistoryPeriod) =>
  usePolledQuery({
    ...callQuery(readStatusHistory, { query: { period } }, { persist: true }),
    refetchInterval: STATUS_REFRESH_MS,
    subscribed: useIsFocused(),
  });

export const usePlayerNames = () =>
  usePolledQuery({
    ...callQuery(readPlayers, {}),
    refetchInterval: STATUS_REFRESH_MS,
    subscribed: useIsFocused(),
  });
