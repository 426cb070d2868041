import type { ForumPost, ForumThread } from '@rpg/contract/forum-shapes';

/** Opens at the first unread post, or at the top if there is none. */
export const threadLink = (id: string) => ({ pathname: '/thread/[id]', params: { id } }) as const;

/** A thread that is known to be read opens without asking the server where. */
export const listedThreadLink = ({ id, unread }: ForumThread) =>
  unread ? threadLink(id) : ({ pathname: '/thread/[id]', params: { id, page: '1' } } as const);

export const postLink = ({ id, threadId }: Pick<ForumPost, 'id' | 'threadId'>) =>
  ({ pathname: '/thread/[id]', params: { id: threadId, post: id } }) as const;

export const categoryLink = (id: string) =>
  ({ pathname: '/category/[id]', params: { id } }) as const;

export const profileLink = (id: string) => ({ pathname: '/member/[id]', params: { id } }) as const;

export const replyLink = (id: string) =>
  ({ pathname: '/compose/reply/[id]', params: { id } }) as const;

export interface ThreadAddress {
  post?: string;
  page?: string;
}

/** A page by its number, or the page that holds a post. That may be `unread`. */
export type ThreadPlace = { post: string } | { page: number };

/** Reads a thread's address, which anyone may have typed. */
export function placeOf({ post, page }: ThreadAddress): ThreadPlace {
  if (post && /^[1-9]\d{0,14}$/.test(post)) return { post };
  if (page === undefined) return { post: 'unread' };
  const number = Number(page);
  return { page: Number.isSafeInteger(number) && number > 0 ? number : 1 };
}

const NEIGHBOURS = [-3, -2, -1, 0, 1, 2, 3];
const STRIDES = 16;

/** The pages to offer for a jump: all of a short thread; of a long one, the near and a spread. */
export function pageChoices(page: number, pageCount: number): number[] {
  const spread = Array.from({ length: STRIDES + 1 }, (_, step) =>
    Math.round(1 + (step * (pageCount - 1)) / STRIDES),
  );
  return [...new Set([...spread, ...NEIGHBOURS.map((offset) => page + offset)])]
    .filter((choice) => choice >= 1 && choice <= pageCount)
    .sort((a, b) => a - b);
}
