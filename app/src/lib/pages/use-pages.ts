import type { PageKey } from '@rpg/contract/pages';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { usePolledQuery } from '../polling';
import { refresh } from '../query/refresh';
import { useOnConnect } from '../socket/hooks';
import { adminsQuery, infoPageQuery, vehiclesQuery } from './queries';

const PRESENCE_REFRESH_MS = 30_000;

export const useInfoPage = (key: PageKey) =>
  useQuery({ ...infoPageQuery(key), subscribed: useIsFocused() });

export const useVehicles = () => useQuery({ ...vehiclesQuery, subscribed: useIsFocused() });

export function useAdmins() {
  // An admin who opens the app here is online only once their own socket is.
  useOnConnect(() => refresh(adminsQuery.queryKey));
  return usePolledQuery({
    ...adminsQuery,
    staleTime: 0,
    refetchInterval: PRESENCE_REFRESH_MS,
    subscribed: useIsFocused(),
  });
}
