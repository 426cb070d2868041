import type { ForumPost, ForumThread, RecentPost, ThreadPage } from '@rpg/contract/forum-shapes';
import type { List } from '@rpg/contract/shapes';

export const pageWithPost =
  (post: ForumPost, title?: string) =>
  (page: ThreadPage): ThreadPage => ({
    ...page,
    thread: { ...page.thread, title: title ?? page.thread.title },
    items: page.items.map((held) => (held.id === post.id ? post : held)),
  });

/** Recent posts leave out hidden ones. */
export const recentWithPost =
  (post: ForumPost, title?: string) =>
  (list: List<RecentPost>): List<RecentPost> => ({
    ...list,
    items: list.items
      .map((held) => {
        if (held.threadId !== post.threadId) return held;
        return {
          ...held,
          ...(held.id === post.id && post),
          threadTitle: title ?? held.threadTitle,
        };
      })
      .filter(({ hidden }) => !hidden),
  });

export const threadsWithTitle =
  (threadId: string, title: string) =>
  (list: List<ForumThread>): List<ForumThread> => ({
    ...list,
    items: list.items.map((thread) => (thread.id === threadId ? { ...thread, title } : thread)),
  });
