import { MAX_SEARCH_LENGTH } from '@rpg/contract/forum-search';
import { searchPrivateMessages } from '@rpg/contract/messages';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { itemsOf, pagedQuery } from '../query/options';
import { useSettled } from '../use-settled';
import { archiveQuery, inboxQuery } from './queries';

const TYPING_PAUSE_MS = 250;

export type Folder = 'inbox' | 'archive';

export const useFolder = (folder: Folder) =>
  useInfiniteQuery(folder === 'inbox' ? inboxQuery : archiveQuery);

export const useUnreadTotal = (): number | undefined => useFolder('inbox').data?.pages[0]?.unread;

export function useMessageSearch(text: string) {
  const q = useSettled(text.trim().slice(0, MAX_SEARCH_LENGTH), TYPING_PAUSE_MS);
  const query = useInfiniteQuery({
    ...pagedQuery(searchPrivateMessages, { query: { q } }),
    placeholderData: q ? keepPreviousData : undefined,
    enabled: q !== '',
    staleTime: 0,
    gcTime: 0,
  });
  const results = itemsOf(query.data);

  // A page of a large mailbox can be empty, and "nothing found" must wait for the last one.
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const isOpen = results.length === 0 && (hasNextPage || isFetching);
  useEffect(() => {
    if (isOpen && !isFetching && !isError) void fetchNextPage();
  }, [isOpen, isFetching, isError, fetchNextPage, query.data]);
  return { query: isOpen ? { ...query, data: undefined, hasNextPage: false } : query, results };
}
