import { readMemberDetails, readOverview } from '@rpg/contract/admin';
import { type AuditFilter, listAudit } from '@rpg/contract/audit';
import { listCrashes } from '@rpg/contract/crashes';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { usePolledQuery } from '../polling';
import { callQuery, pagedQuery } from '../query/options';

const OVERVIEW_REFRESH_MS = 30_000;

/** The drawer keeps the overview mounted, so it asks only while it is the screen in front. */
export const useOverview = () =>
  usePolledQuery({
    ...callQuery(readOverview, {}),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: OVERVIEW_REFRESH_MS,
  });

/** The server logs each fetch as an opening: so one for each, and none behind the admin's back. */
export const useMemberDetails = (id: string) =>
  useQuery({
    ...callQuery(readMemberDetails, { params: { id } }),
    refetchOnMount: 'always',
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

export const useAuditLog = (filter: AuditFilter) =>
  useInfiniteQuery({ ...pagedQuery(listAudit, { query: filter }), staleTime: 0, gcTime: 0 });

export const useCrashes = () => useInfiniteQuery(pagedQuery(listCrashes, {}));
