import { listCategories, listRecentPosts, listThreads, readThreadPage } from '@rpg/contract/forum';

import { callQuery, pagedQuery } from '../query/options';

/** A place in a thread: the page that holds a post, or a page by its number. */
export type ThreadPlace = { post: string } | { page: number };

const KEPT = { persist: true };
// No event announces new posts, so a screen that is opened again asks again.
const FRESH = { staleTime: 2000 };

export const categoriesQuery = { ...callQuery(listCategories, {}, KEPT), ...FRESH };
export const recentPostsQuery = { ...callQuery(listRecentPosts, {}, KEPT), ...FRESH };

export const threadsQuery = (id: string) => ({
  ...pagedQuery(listThreads, { params: { id } }, KEPT),
  ...FRESH,
});

export const threadPageQuery = (id: string, place: ThreadPlace) => ({
  ...callQuery(readThreadPage, { params: { id }, query: place }, KEPT),
  ...FRESH,
});
