import { listAllSections, listSections } from '@rpg/contract/character-sections';
import type { MoverWindow } from '@rpg/contract/characters';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isRefusal } from '../api/failure';
import { itemsOf } from '../query/options';
import { queryClient } from '../query/query-client';
import { refreshCalls } from '../query/refresh';
import {
  adminViewQuery,
  historyQuery,
  moversQuery,
  ownCharactersQuery,
  sectionsQuery,
  summaryQuery,
} from './queries';
import { moneySteps } from './series';

/** Bounds the requests for a member who holds very many characters. */
const SUMMARIES_FETCHED_AHEAD = 8;
const SUMMARY_FRESH_MS = 60_000;

/** Also fetches their pages, so that those open at once and read offline. */
export function useOwnCharacters() {
  const query = useQuery(ownCharactersQuery);
  const characters = query.data?.items;
  useEffect(() => {
    for (const { id } of characters?.slice(0, SUMMARIES_FETCHED_AHEAD) ?? []) {
      void queryClient.prefetchQuery({ ...summaryQuery(id), staleTime: SUMMARY_FRESH_MS });
    }
    // A refresh cancels these fetches, even one that leaves the list as it was.
  }, [characters, query.dataUpdatedAt]);
  return query;
}

/** A character that has left the member is `gone`, though the cache may still hold it. */
export function useCharacterSummary(id: string) {
  const query = useQuery(summaryQuery(id));
  return { query, gone: isRefusal(query.error, 'not_found') };
}

export const useCharacterAdminView = (id: string) => useQuery(adminViewQuery(id));
export const useSections = (id: string, forStaff: boolean) => useQuery(sectionsQuery(id, forStaff));
export const useMovers = (window: MoverWindow) => useQuery(moversQuery(window));

export const refreshSections = () => refreshCalls(listSections, listAllSections);

export function useMoneySteps(id: string, whole: boolean) {
  const query = useInfiniteQuery(historyQuery(id, whole));
  return { query, steps: moneySteps(itemsOf(query.data)) };
}
