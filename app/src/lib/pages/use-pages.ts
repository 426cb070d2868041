import type { PageKey } from '@rpg/contract/pages';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { usePolledQuery } from '../polling';
import { adminsQuery, infoPageQuery, vehiclesQuery } from './queries';

const PRESENCE_REFRESH_MS = 30_000;

export const useInfoPage = (key: PageKey) =>
  useQuery({ ...infoPageQuery(key), subscribed: useIsFocused() });

export const useVehicles = () => useQuery({ ...vehiclesQuery, subscribed: useIsFocused() });

export const useAdmins = () =>
  usePolledQuery({
    ...adminsQuery,
    staleTime: 0,
    refetchInterval: PRESENCE_REFRESH_MS,
    subscribed: useIsFocused(),
  });
