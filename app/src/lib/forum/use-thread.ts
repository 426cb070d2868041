import { readThreadPage } from '@rpg/contract/forum';
import type { ThreadPage } from '@rpg/contract/forum-shapes';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { request } from '../api/client';
import { isRefusal } from '../api/failure';
import type { QueryLike } from '../query-phase';
import { queryClient } from '../query/query-client';
import { useScreenInFront } from '../use-screen-in-front';
import { joinFetchAhead, takeFetchedAhead } from './ahead';
import { cachedPages } from './cache';
import type { ThreadPlace } from './places';
import { threadPageQuery } from './queries';

/** Where a thread opens. It is worked out once, as reading moves the first unread post. */
export interface Opening {
  page: number;
  postId?: string;
  reason?: 'link' | 'unread' | 'missingPost';
}

function openingOn({ page, firstUnreadId }: ThreadPage, post: string): Opening {
  if (post !== 'unread') return { page, postId: post, reason: 'link' };
  return firstUnreadId ? { page, postId: firstUnreadId, reason: 'unread' } : { page: 1 };
}

function knownOpening(threadId: string, place: ThreadPlace): Opening | undefined {
  const ahead = takeFetchedAhead(threadId, place);
  if ('page' in place) return place;
  const held =
    ahead ?? cachedPages(threadId).find(({ items }) => items.some(({ id }) => id === place.post));
  return held && openingOn(held, place.post);
}

async function findOpening(id: string, place: ThreadPlace): Promise<Opening> {
  if ('page' in place) return place;
  const { post } = place;
  const ahead = await joinFetchAhead(id, place);
  if (ahead) return openingOn(ahead, post);
  try {
    const found = await request(readThreadPage, { params: { id }, query: { post } });
    queryClient.setQueryData(threadPageQuery(id, found.page).queryKey, found);
    return openingOn(found, post);
  } catch (error) {
    // The page's own query then tells a lost thread from a lost post.
    if (post === 'unread') return { page: cachedPages(id)[0]?.page ?? 1 };
    if (isRefusal(error, 'not_found')) return { page: 1, reason: 'missingPost' };
    throw error;
  }
}

export function useThread(id: string, place: ThreadPlace) {
  const opening = useQuery({
    queryKey: ['opening', useId(), id, place],
    queryFn: () => findOpening(id, place),
    initialData: () => knownOpening(id, place),
    staleTime: 'static',
    gcTime: 0,
  });
  const page = useQuery({
    ...threadPageQuery(id, opening.data?.page ?? 0),
    enabled: useScreenInFront() && opening.data !== undefined,
    refetchOnMount: 'always',
  });
  const query: QueryLike<typeof page.data & {}> = opening.data
    ? page
    : { ...opening, data: undefined, isEnabled: false };
  // The title and the pager stay while another page loads, or fails to.
  return { query, opening: opening.data, known: page.data ?? cachedPages(id)[0] };
}
