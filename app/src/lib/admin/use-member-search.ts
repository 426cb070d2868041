import {
  type MemberFilter,
  SEARCH_MAX_LENGTH,
  searchCharacters,
  searchMembers,
} from '@rpg/contract/search';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { itemsOf, pagedQuery } from '../query/options';
import { useSettled } from '../use-settled';

const TYPING_PAUSE_MS = 150;

const useTyped = (text: string) =>
  useSettled(text.trim().slice(0, SEARCH_MAX_LENGTH), TYPING_PAUSE_MS);

/** The last results stay on screen until the next arrive. */
const WHILE_TYPING = { placeholderData: keepPreviousData, staleTime: 0, gcTime: 60_000 };

export function useMemberSearch(text: string, filter?: MemberFilter) {
  const q = useTyped(text);
  const query = useInfiniteQuery({
    ...pagedQuery(searchMembers, { query: { q, filter } }),
    ...WHILE_TYPING,
  });
  return { query, members: itemsOf(query.data) };
}

export function useCharacterSearch(text: string) {
  const q = useTyped(text);
  const query = useInfiniteQuery({
    ...pagedQuery(searchCharacters, { query: { q } }),
    ...WHILE_TYPING,
  });
  return { query, characters: itemsOf(query.data) };
}
