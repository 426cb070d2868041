import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { isRefusal } from '../api/failure';
import { itemsOf } from '../query/options';
import { queryClient } from '../query/query-client';
import { forgetConversation } from './cache';
import { conversationQuery } from './queries';

export function useConversation(id: string, around?: string) {
  const options = conversationQuery(id, around);
  const query = useInfiniteQuery(options);
  const { data, error } = query;
  const gone = isRefusal(error, 'not_found', 'invalid');

  // The conversation was erased while this device was away, and its copy must go too.
  useEffect(() => {
    if (gone && data) forgetConversation(id);
  }, [gone, data, id]);

  async function fetchNextPage() {
    // Paging cancels a refresh that is under way, which would leave out what was missed.
    const behind = queryClient.getQueryState(options.queryKey)?.isInvalidated;
    if (behind && (await query.refetch({ cancelRefetch: false })).isError) return;
    await query.fetchNextPage();
  }

  const messages = useMemo(() => itemsOf(data), [data]);
  return {
    query: { ...query, fetchNextPage },
    gone,
    messages,
    conversation: data?.pages[0]?.conversation,
    recipientCanRead: data?.pages[0]?.recipientCanRead ?? true,
  };
}
