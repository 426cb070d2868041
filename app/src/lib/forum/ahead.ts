import { readThreadPage } from '@rpg/contract/forum';
import type { ForumPost, ForumThread, ThreadPage } from '@rpg/contract/forum-shapes';
import type { Query } from '@tanstack/react-query';

import { callKey, callQuery } from '../query/options';
import { queryClient } from '../query/query-client';
import { connectionStore } from '../socket/connection';
import { listedThreadLink, placeOf, type ThreadPlace } from './places';
import { threadPageQuery } from './queries';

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

/** A copy that holds the place, and that no event has outdated or can have missed. */
function trueCopy(id: string, place: ThreadPlace): Query['state'] | undefined {
  if (connectionStore.get() !== 'connected') return undefined;
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: aheadKey(id) })
    .map(({ state }) => state)
    .find(({ data, isInvalidated }) => data && !isInvalidated && holds(data as ThreadPage, place));
}

async function fetchAhead(id: string, place: ThreadPlace): Promise<void> {
  if (trueCopy(id, place)) return;
  const input = { params: { id }, query: place };
  await queryClient.prefetchQuery({
    ...callQuery(readThreadPage, input),
    queryKey: [...callKey(readThreadPage), { ...input, ahead: true }],
    gcTime: KEPT_MS,
    retry: false,
  });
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
