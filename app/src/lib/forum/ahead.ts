import { readThreadPage } from '@rpg/contract/forum';
import type { ForumPost, ForumThread, ThreadPage } from '@rpg/contract/forum-shapes';
import type { Query } from '@tanstack/react-query';

import { callKey, callQuery } from '../query/options';
import { queryClient } from '../query/query-client';
import { connectionStore } from '../socket/connection';
import { listedThreadLink, placeOf, type ThreadPlace } from './places';
import { FRESH, threadPageQuery } from './queries';

// Pages that were fetched before a tap. Their keys begin like those of opened pages, so every
// change and every lost right reaches them too. They never go to the disk.

const KEPT_MS = 5 * 60_000;

const aheadKey = (id?: string) => [
  ...callKey(readThreadPage),
  { ...(id && { params: { id } }), ahead: true },
];

function holds({ page, items, firstUnreadId }: ThreadPage, place: ThreadPlace): boolean {
  if ('page' in place) return page === place.page;
  const postId = place.post === 'unread' ? firstUnreadId : place.post;
  return items.some(({ id }) => id === postId);
}

/** A copy that holds the place, and that no event has outdated or can have missed for long. */
function trueCopy(id: string, place: ThreadPlace): Query['state'] | undefined {
  const oldest = connectionStore.get() === 'connected' ? 0 : Date.now() - FRESH.staleTime;
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: aheadKey(id) })
    .map(({ state }) => state)
    .filter(({ isInvalidated, dataUpdatedAt }) => !isInvalidated && dataUpdatedAt > oldest)
    .find(({ data }) => holds(data as ThreadPage, place));
}

function aheadQuery(id: string, place: ThreadPlace) {
  const input = { params: { id }, query: place };
  const queryKey = [...callKey(readThreadPage), { ...input, ahead: true }];
  return { ...callQuery(readThreadPage, input), queryKey, gcTime: KEPT_MS, retry: false };
}

async function fetchAhead(id: string, place: ThreadPlace): Promise<void> {
  if (!trueCopy(id, place)) await queryClient.prefetchQuery(aheadQuery(id, place));
}

/** For a thread that is about to open. Its screen joins the request. */
export const fetchThreadAt = (id: string, place: ThreadPlace): Promise<void> =>
  'page' in place
    ? queryClient.prefetchQuery(threadPageQuery(id, place.page))
    : fetchAhead(id, place);

/** Waits for a fetch of this place that is under way, if there is one. */
export async function joinFetchAhead(id: string, place: ThreadPlace) {
  const { queryKey } = aheadQuery(id, place);
  if (queryClient.isFetching({ queryKey }) > 0) await fetchAhead(id, place);
  return takeFetchedAhead(id, place);
}

export const fetchThreadAhead = (thread: ForumThread): Promise<void> =>
  fetchAhead(thread.id, placeOf({ page: undefined, ...listedThreadLink(thread).params }));

export const fetchPostAhead = ({ id, threadId }: Pick<ForumPost, 'id' | 'threadId'>) =>
  fetchAhead(threadId, { post: id });

/** For when a thread, or the member's place in it, has changed. Without an id, for every thread. */
export const dropAhead = (threadId?: string): void =>
  queryClient.removeQueries({ queryKey: aheadKey(threadId) });

/** Hands a page that was fetched ahead to the thread's screen, unless that has a newer one. */
export function takeFetchedAhead(id: string, place: ThreadPlace): ThreadPage | undefined {
  const copy = trueCopy(id, place);
  if (!copy) return undefined;
  const page = copy.data as ThreadPage;
  const { queryKey } = threadPageQuery(id, page.page);
  const updatedAt = copy.dataUpdatedAt;
  if (updatedAt > (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0))
    queryClient.setQueryData(queryKey, page, { updatedAt });
  return page;
}
