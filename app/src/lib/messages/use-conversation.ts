import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { isRefusal } from '../api/failure';
import { itemsOf } from '../query/options';
import { forgetConversation } from './cache';
import { conversationQuery } from './queries';

export function useConversation(id: string) {
  const query = useInfiniteQuery(conversationQuery(id));
  const { data, error } = query;
  const gone = isRefusal(error, 'not_found', 'invalid');

  // The conversation was erased while this device was away, and its copy must go too.
  useEffect(() => {
    if (gone && data) forgetConversation(id);
  }, [gone, data, id]);

  const messages = useMemo(() => itemsOf(data), [data]);
  return { query, gone, messages, conversation: data?.pages[0]?.conversation };
}
