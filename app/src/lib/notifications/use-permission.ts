import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryClient } from '../query/query-client';
import { askPermission, readPermission, watchPermission } from './permission';

const queryKey = ['notification-permission'];

const ask = async (): Promise<void> =>
  void queryClient.setQueryData(queryKey, await askPermission());

/** Read again whenever the app comes back, as from the system's settings. */
export function usePermission() {
  const { data, refetch } = useQuery({
    queryKey,
    queryFn: readPermission,
    staleTime: 0,
    refetchOnWindowFocus: true,
  });
  useEffect(() => watchPermission(() => void refetch()), [refetch]);
  return { permission: data, ask };
}
