import { type Answer, type HttpCall, isStaffCall } from '@rpg/contract/call';
import type { List } from '@rpg/contract/shapes';
import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryKey,
  queryOptions,
} from '@tanstack/react-query';
import type { z } from 'zod';

import { type RequestInput, untypedRequest } from '../api/client';
import type { Exchange } from '../api/transport';
import type { CacheMeta } from './query-client';

type ListCall = HttpCall & { answer: z.ZodType<List<unknown>> };

/** The prefix of every query made from this call, for invalidating or patching them all. */
export const callKey = (call: HttpCall): QueryKey => [call.path];

function keeping(call: HttpCall, meta: CacheMeta) {
  if (!meta.persist) return { meta };
  if (isStaffCall(call)) throw new Error(`${call.path} is admin data: keep it in memory.`);
  return { meta, gcTime: Infinity };
}

/** Options for `useQuery`, `prefetchQuery` and, through `.queryKey`, a typed `setQueryData`. */
export const callQuery = <C extends HttpCall>(
  call: C,
  input: RequestInput<C>,
  meta: CacheMeta = {},
) =>
  queryOptions({
    queryKey: [...callKey(call), input] as QueryKey,
    queryFn: (): Promise<Answer<C>> => untypedRequest(call, input as Exchange),
    ...keeping(call, meta),
  });

/** Options for `useInfiniteQuery` over a call that answers `{ items, next }` and takes `?before=`. */
export const pagedQuery = <C extends ListCall>(
  call: C,
  input: RequestInput<C>,
  meta: CacheMeta = {},
) =>
  infiniteQueryOptions({
    queryKey: [...callKey(call), input, 'pages'] as QueryKey,
    queryFn: ({ pageParam }): Promise<Answer<C>> => {
      const { params, query } = input as { params?: unknown; query?: object };
      return untypedRequest(call, { params, query: { ...query, before: pageParam ?? undefined } });
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as List<unknown>).next,
    ...keeping(call, meta),
  });

export const itemsOf = <Item>(data: InfiniteData<List<Item>, unknown> | undefined): Item[] =>
  data?.pages.flatMap((page) => page.items) ?? [];
