import { listCategories, listRecentPosts, listThreads, readThreadPage } from '@rpg/contract/forum';
import { searchForum } from '@rpg/contract/forum-search';
import type {
  ForumCategory,
  ForumPost,
  ForumThread,
  RecentPost,
  ThreadPage,
} from '@rpg/contract/forum-shapes';
import { listUnreadThreads } from '@rpg/contract/forum-unread';
import { listMemberPosts } from '@rpg/contract/members';
import type { List } from '@rpg/contract/shapes';
import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';

import { callKey } from '../query/options';
import { queryClient } from '../query/query-client';
import { refresh, refreshCalls } from '../query/refresh';

const THREAD_LISTS = [listThreads, listUnreadThreads];
const POST_LISTS = [listRecentPosts, listMemberPosts, searchForum];

const pagesOf = (id: string): QueryKey => [...callKey(readThreadPage), { params: { id } }];

const holdsData = ({ state }: Query) => state.data !== undefined;

const heldUnder = (queryKey: QueryKey) =>
  queryClient.getQueryCache().findAll({ queryKey, predicate: holdsData });

/** The thread's cached pages, the most recently fetched first. */
export const cachedPages = (threadId: string): ThreadPage[] =>
  heldUnder(pagesOf(threadId))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(({ state }) => state.data as ThreadPage);

/** A patch changes a part, so the rest keeps its age for the "as of" line. */
function patch<Data>(prefix: QueryKey, change: (data: Data) => Data): void {
  for (const { queryKey, state } of heldUnder(prefix)) {
    const updatedAt = state.dataUpdatedAt;
    queryClient.setQueryData(queryKey, change(state.data as Data), { updatedAt });
  }
}

/** Null takes an item out. */
function patchItems<Item>(queryKey: QueryKey, change: (item: Item) => Item | null): void {
  const inList = (list: List<Item>) => ({
    ...list,
    items: list.items.map(change).filter((item) => item !== null),
  });
  patch<List<Item> | InfiniteData<List<Item>>>(queryKey, (data) =>
    'pages' in data ? { ...data, pages: data.pages.map(inList) } : inList(data),
  );
}

type Change<Item> = (item: Item) => Item | null;

function patchListedThread(id: string, change: Change<ForumThread>): void {
  const ifSame = (thread: ForumThread) => (thread.id === id ? change(thread) : thread);
  for (const call of THREAD_LISTS) patchItems(callKey(call), ifSame);
  patchItems<ForumCategory>(callKey(listCategories), (board) => ({
    ...board,
    latestThread: board.latestThread && ifSame(board.latestThread),
  }));
}

function patchListedPosts(threadId: string, change: Change<RecentPost>): void {
  for (const call of POST_LISTS)
    patchItems<RecentPost>(callKey(call), (post) =>
      post.threadId === threadId ? change(post) : post,
    );
}

/** Search and profiles are left alone: they are fetched again when they come to the front. */
export const refreshLists = (): void =>
  void refreshCalls(listCategories, listRecentPosts, ...THREAD_LISTS);

export const refreshThread = (id: string): Promise<void> => refresh(pagesOf(id));

export const refreshForum = (): void =>
  void refreshCalls(listCategories, readThreadPage, ...THREAD_LISTS, ...POST_LISTS);

/** What is not on screen is not fetched again, and may hold text that has been removed. */
export function dropClosedForumScreens(): void {
  for (const call of [listCategories, readThreadPage, ...THREAD_LISTS, ...POST_LISTS]) {
    void queryClient.resetQueries({ queryKey: callKey(call), type: 'inactive' });
  }
}

/** Takes a thread that the member can no longer read off every screen, and off the disk. */
export function forgetThread(id: string): void {
  void queryClient.resetQueries({ queryKey: pagesOf(id), predicate: holdsData });
  patchListedThread(id, () => null);
  patchListedPosts(id, () => null);
}

export function forgetPost({ id, threadId }: Pick<ForumPost, 'id' | 'threadId'>): void {
  patchItems<ForumPost>(pagesOf(threadId), (post) => (post.id === id ? null : post));
  patchListedPosts(threadId, (post) => (post.id === id ? null : post));
}

export function patchThread(id: string, change: Partial<ForumThread>): void {
  patch<ThreadPage>(pagesOf(id), (page) => ({ ...page, thread: { ...page.thread, ...change } }));
  patchListedThread(id, (thread) => ({ ...thread, ...change }));
  const { title } = change;
  if (title === undefined) return;
  const markedTitle = [{ text: title, match: false }];
  patchListedPosts(id, (post) => ({
    ...post,
    threadTitle: title,
    ...('markedTitle' in post && { markedTitle }),
  }));
}

/** Replaces every cached copy of a post, on screen or not. Lists leave out a hidden one. */
export function replacePost(post: ForumPost): void {
  patchItems<ForumPost>(pagesOf(post.threadId), (held) =>
    held.id === post.id ? { ...post, position: held.position } : held,
  );
  if (post.hidden) patchListedPosts(post.threadId, (held) => (held.id === post.id ? null : held));
}

/** Every thread of which the phone holds a title or a post. */
export function cachedThreadIds(): string[] {
  const dataOf = <Data>(queryKey: QueryKey) =>
    heldUnder(queryKey).map(({ state }) => state.data as Data);
  const itemsIn = <Item>(queryKey: QueryKey) =>
    dataOf<List<Item> | InfiniteData<List<Item>>>(queryKey)
      .flatMap((data) => ('pages' in data ? data.pages : data))
      .flatMap(({ items }) => items);
  const threads = [
    ...dataOf<ThreadPage>(callKey(readThreadPage)).map(({ thread }) => thread),
    ...THREAD_LISTS.flatMap((call) => itemsIn<ForumThread>(callKey(call))),
    ...itemsIn<ForumCategory>(callKey(listCategories)).flatMap((board) => board.latestThread ?? []),
  ];
  const posts = POST_LISTS.flatMap((call) => itemsIn<RecentPost>(callKey(call)));
  return [...new Set([...threads.map(({ id }) => id), ...posts.map(({ threadId }) => threadId)])];
}
