import { listPostVersions } from '@rpg/contract/forum';
import { MAX_SEARCH_LENGTH, searchForum, type SearchResult } from '@rpg/contract/forum-search';
import { findMembers, listMemberPosts, readProfile } from '@rpg/contract/members';
import type { List } from '@rpg/contract/shapes';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { callQuery, pagedQuery } from '../query/options';
import { useScreenInFront } from '../use-screen-in-front';
import { useSettled } from '../use-settled';
import { categoriesQuery, recentPostsQuery, threadsQuery, unreadThreadsQuery } from './queries';

const TYPING_PAUSE_MS = 250;

// Screens stay mounted behind others. They follow the cache there, but only the front one fetches.

export const useCategories = () => useQuery({ ...categoriesQuery, enabled: useScreenInFront() });

export const useBoardTitles = () =>
  new Map(useCategories().data?.items.map(({ id, title }) => [id, title]));

export const useRecentPosts = () => useQuery({ ...recentPostsQuery, enabled: useScreenInFront() });

export const useThreads = (categoryId: string) =>
  useInfiniteQuery({ ...threadsQuery(categoryId), enabled: useScreenInFront() });

export const useUnreadThreads = () =>
  useInfiniteQuery({ ...unreadThreadsQuery, enabled: useScreenInFront() });

export const useProfile = (id: string) => useQuery(callQuery(readProfile, { params: { id } }));

export const useMemberPosts = (id: string) =>
  useInfiniteQuery(pagedQuery(listMemberPosts, { params: { id } }));

export const usePostVersions = (id: string) =>
  useInfiniteQuery({ ...pagedQuery(listPostVersions, { params: { id } }), gcTime: 0 });

const useTyped = (text: string) =>
  useSettled(text.trim().slice(0, MAX_SEARCH_LENGTH), TYPING_PAUSE_MS);

const WHILE_TYPING = { placeholderData: keepPreviousData, staleTime: 0, gcTime: 0 };

const NOTHING_ASKED = {
  data: { pages: [] as List<SearchResult>[], pageParams: [] },
  hasNextPage: false,
  refetch: () => Promise.resolve(),
};

export function useForumSearch(text: string, filter: { categoryId?: string; authorId?: string }) {
  const q = useTyped(text);
  const asked = q !== '' || filter.authorId !== undefined;
  const query = useInfiniteQuery({
    ...pagedQuery(searchForum, { query: { q, ...filter } }),
    ...WHILE_TYPING,
    enabled: asked,
  });
  // With nothing to look for, the result is an empty list.
  return { asked, query: asked ? query : { ...query, ...NOTHING_ASKED } };
}

export const useMembersNamed = (text: string) =>
  useQuery({ ...callQuery(findMembers, { query: { q: useTyped(text) } }), ...WHILE_TYPING });
