import {
  listCategories,
  listRecentPosts,
  listThreads,
  readPostSource,
  readThreadPage,
} from '@rpg/contract/forum';
import type { ThreadPage } from '@rpg/contract/forum-shapes';
import { listUnreadThreads } from '@rpg/contract/forum-unread';

import { request } from '../api/client';
import { isRefusal } from '../api/failure';
import { callQuery, pagedQuery } from '../query/options';
import { forgetThread } from './cache';

const KEPT = { persist: true };
// A screen that is opened again asks again, in case an event was missed.
export const FRESH = { staleTime: 2000 };

export const categoriesQuery = { ...callQuery(listCategories, {}, KEPT), ...FRESH };
export const recentPostsQuery = { ...callQuery(listRecentPosts, {}, KEPT), ...FRESH };
export const unreadThreadsQuery = { ...pagedQuery(listUnreadThreads, {}, KEPT), ...FRESH };

export const threadsQuery = (id: string) => ({
  ...pagedQuery(listThreads, { params: { id } }, KEPT),
  ...FRESH,
});

/** Not kept, so that an edit never begins from an old text. */
export const postSourceQuery = (id: string) => ({
  ...callQuery(readPostSource, { params: { id } }),
  gcTime: 0,
});

export function threadPageQuery(id: string, page: number) {
  const input = { params: { id }, query: { page } };
  const queryFn = (): Promise<ThreadPage> =>
    request(readThreadPage, input).catch((error: unknown) => {
      if (isRefusal(error, 'not_found')) forgetThread(id);
      throw error;
    });
  return { ...callQuery(readThreadPage, input, KEPT), ...FRESH, queryFn };
}
