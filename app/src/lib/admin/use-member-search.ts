import { type MemberFilter, SEARCH_MAX_LENGTH, searchMembers } from '@rpg/contract/search';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { itemsOf, pagedQuery } from '../query/options';
import { useSettled } from '../use-settled';

const TYPING_PAUSE_MS = 150;

/** Searches as the text changes. The last results stay on screen until the next arrive. */
export function useMemberSearch(text: string, filter?: MemberFilter) {
  const q = useSettled(text.trim().slice(0, SEARCH_MAX_LENGTH), TYPING_PAUSE_MS);
  const query = useInfiniteQuery({
    ...pagedQuery(searchMembers, { query: { q, filter } }),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 60_000,
  });
  return { query, members: itemsOf(query.data) };
}
