import { listCategories, listRecentPosts, listThreads, readThreadPage } from '@rpg/contract/forum';
import type { ForumPost, ForumThread, ThreadPage } from '@rpg/contract/forum-shapes';
import type { List } from '@rpg/contract/shapes';
import type { InfiniteData, Query } from '@tanstack/react-query';

import { callKey } from '../query/options';
import { queryClient } from '../query/query-client';
import { refreshCalls } from '../query/refresh';
import { pageWithPost, recentWithPost, threadsWithTitle } from './patches';
import { recentPostsQuery } from './queries';

const pagesOf = (id: string) => ({ queryKey: [...callKey(readThreadPage), { params: { id } }] });

/** The thread's cached pages, the most recently fetched first. */
export const cachedPages = (threadId: string): { page: ThreadPage; fetchedAt: number }[] =>
  queryClient
    .getQueryCache()
    .findAll(pagesOf(threadId))
    .flatMap(({ state }) =>
      state.data ? [{ page: state.data as ThreadPage, fetchedAt: state.dataUpdatedAt }] : [],
    )
    .sort((a, b) => b.fetchedAt - a.fetchedAt);

export const refreshForum = (): void =>
  void refreshCalls(listCategories, listRecentPosts, listThreads, readThreadPage);

/** What is not on screen is not fetched again, and may hold text that has been removed. */
export function dropClosedForumScreens(): void {
  for (const call of [listRecentPosts, listThreads, readThreadPage]) {
    queryClient.removeQueries({ queryKey: callKey(call), type: 'inactive' });
  }
}

/** A patch changes one post, so the rest keeps its age for the "as of" line. */
function patch<Data>(filter: Pick<Query, 'queryKey'>, change: (data: Data) => Data): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(filter)) {
    if (!state.data) continue;
    const updatedAt = state.dataUpdatedAt;
    queryClient.setQueryData(queryKey, change(state.data as Data), { updatedAt });
  }
}

/** Replaces every cached copy of a post, on screen or not, and then asks the server again. */
export function replacePost(post: ForumPost, threadTitle?: string): void {
  patch(pagesOf(post.threadId), pageWithPost(post, threadTitle));
  patch({ queryKey: recentPostsQuery.queryKey }, recentWithPost(post, threadTitle));
  if (threadTitle !== undefined) {
    patch<InfiniteData<List<ForumThread>>>({ queryKey: callKey(listThreads) }, (data) => ({
      ...data,
      pages: data.pages.map(threadsWithTitle(post.threadId, threadTitle)),
    }));
  }
  refreshForum();
}
