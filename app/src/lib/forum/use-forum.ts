import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { cachedPages } from './cache';
import { holdsPlace } from './places';
import {
  categoriesQuery,
  recentPostsQuery,
  threadPageQuery,
  type ThreadPlace,
  threadsQuery,
} from './queries';

// Screens stay mounted behind others. Subscribing only in front makes a return fetch again.

export const useCategories = () => useQuery({ ...categoriesQuery, subscribed: useIsFocused() });

export const useCategory = (id: string) =>
  useCategories().data?.items.find((category) => category.id === id);

export const useRecentPosts = () => useQuery({ ...recentPostsQuery, subscribed: useIsFocused() });

export const useThreads = (categoryId: string) =>
  useInfiniteQuery({ ...threadsQuery(categoryId), subscribed: useIsFocused() });

export function useThreadPage(threadId: string, place: ThreadPlace) {
  const cached = cachedPages(threadId);
  // A page that was read by its number also opens offline by a post on it, and the reverse.
  const twin = cached.find(({ page }) => holdsPlace(page, place));
  const query = useQuery({
    ...threadPageQuery(threadId, place),
    initialData: twin?.page,
    initialDataUpdatedAt: twin?.fetchedAt,
    refetchOnMount: 'always',
    subscribed: useIsFocused(),
  });
  // The title and the pager stay while another page loads, or fails to.
  const known = query.data ?? cached[0]?.page;
  return { query, thread: known?.thread, pageCount: known?.pageCount };
}
