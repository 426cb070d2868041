import type { MoverWindow } from '@rpg/contract/characters';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isRefusal } from '../api/failure';
import { itemsOf } from '../query/options';
import { queryClient } from '../query/query-client';
import {
  adminViewQuery,
  historyQuery,
  moversQuery,
  ownCharactersQuery,
  storyQuery,
} from './queries';
import { moneySteps } from './series';

/** Bounds the requests for a member who holds very many characters. */
const STORIES_FETCHED_AHEAD = 8;
const STORY_FRESH_MS = 60_000;

/** Also fetches their pages, so that those open at once and read offline. */
export function useOwnCharacters() {
  const query = useQuery(ownCharactersQuery);
  const characters = query.data?.items;
  useEffect(() => {
    for (const { id } of characters?.slice(0, STORIES_FETCHED_AHEAD) ?? []) {
      void queryClient.prefetchQuery({ ...storyQuery(id), staleTime: STORY_FRESH_MS });
    }
    // A refresh cancels these fetches, even one that leaves the list as it was.
  }, [characters, query.dataUpdatedAt]);
  return query;
}

/** A character that has left the member is `gone`, though the cache may still hold it. */
export function useCharacterStory(id: string) {
  const query = useQuery(storyQuery(id));
  return { query, gone: isRefusal(query.error, 'not_found') };
}

export const useCharacterAdminView = (id: string) => useQuery(adminViewQuery(id));
export const useMovers = (window: MoverWindow) => useQuery(moversQuery(window));

export function useMoneySteps(id: string, whole: boolean) {
  const query = useInfiniteQuery(historyQuery(id, whole));
  return { query, steps: moneySteps(itemsOf(query.data)) };
}
