import type { ForumPost, ThreadPage } from '@rpg/contract/forum-shapes';

import type { ThreadPlace } from './queries';

export const threadLink = (id: string) => ({ pathname: '/thread/[id]', params: { id } }) as const;

export const postLink = ({ id, threadId }: Pick<ForumPost, 'id' | 'threadId'>) =>
  ({ pathname: '/thread/[id]', params: { id: threadId, post: id } }) as const;

export const categoryLink = (id: string) =>
  ({ pathname: '/category/[id]', params: { id } }) as const;

/** Reads a thread's address, which anyone may have typed. */
export function placeOf({ post, page }: { post?: string; page?: string }): ThreadPlace {
  if (post) return { post };
  const number = Number(page);
  return { page: Number.isSafeInteger(number) && number > 0 ? number : 1 };
}

export const holdsPlace = (page: ThreadPage, place: ThreadPlace): boolean =>
  'post' in place ? page.items.some(({ id }) => id === place.post) : page.page === place.page;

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
