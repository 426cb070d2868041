import { listAppBans, listBansInForce } from '@rpg/contract/bans';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { callQuery, pagedQuery } from '../query/options';

export const useBansOf = (id: string) =>
  useQuery({ ...callQuery(listAppBans, { params: { id } }), staleTime: 0 });

export const useBansInForce = () =>
  useInfiniteQuery({ ...pagedQuery(listBansInForce, {}), staleTime: 0 });
