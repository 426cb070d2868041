import { listConversations, listPrivateMessages, readMessagePrivacy } from '@rpg/contract/messages';
import { infiniteQueryOptions, type QueryKey } from '@tanstack/react-query';

import { request } from '../api/client';
import { callKey, callQuery, pagedQuery } from '../query/options';
import { queryClient } from '../query/query-client';

export const inboxQuery = pagedQuery(listConversations, { query: {} }, { persist: true });
export const archiveQuery = pagedQuery(listConversations, { query: { folder: 'archive' } });
export const privacyQuery = callQuery(readMessagePrivacy, {}, { persist: true });

/** The prefix of every query of one conversation. */
export const conversationKey = (id: string): QueryKey => [
  ...callKey(listPrivateMessages),
  { params: { id } },
];

interface Place {
  before?: string;
  after?: string;
  around?: string;
}

/** It begins at the newest message, or `around` one, and pages both ways from there. */
export const conversationQuery = (id: string, around?: string) =>
  infiniteQueryOptions({
    queryKey: [...conversationKey(id), around ?? 'newest'] as QueryKey,
    queryFn: ({ pageParam }) => request(listPrivateMessages, { params: { id }, query: pageParam }),
    initialPageParam: { around } as Place,
    getNextPageParam: ({ next }): Place | null => (next ? { before: next } : null),
    getPreviousPageParam: ({ newer }): Place | null => (newer ? { after: newer } : null),
    ...(around ? { gcTime: 0 } : { meta: { persist: true }, gcTime: Infinity }),
  });

/** Events keep a held conversation true, or outdate it. Fetching marks nothing as read. */
export const fetchConversationAhead = (id: string): Promise<void> =>
  queryClient.prefetchInfiniteQuery({ ...conversationQuery(id), pages: 1, staleTime: Infinity });
