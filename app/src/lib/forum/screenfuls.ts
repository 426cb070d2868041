import type { ForumPost } from '@rpg/contract/forum-shapes';

/** In points: a card without its text, and the room that a letter takes. */
const BARE_CARD = 96;
const LETTER_AREA = 180;

export interface PlannedPost {
  /** From 1: the screenful that it is drawn with. */
  step: number;
  /** A guess, which holds its place until then. */
  height: number;
}

/** Plans a page's drawing: from the post that it opens at to the end, and then up from there. */
export function screenfuls(
  posts: readonly Pick<ForumPost, 'body'>[],
  openingIndex: number,
  screen: { width: number; height: number },
): PlannedPost[] {
  const plan = posts.map(({ body }) => ({
    step: 0,
    height: Math.round(BARE_CARD + (body.length * LETTER_AREA) / screen.width),
  }));
  let step = 1;
  let filled = 0;
  for (const post of [...plan.slice(openingIndex), ...plan.slice(0, openingIndex).reverse()]) {
    if (filled >= screen.height) [step, filled] = [step + 1, 0];
    post.step = step;
    filled += post.height;
  }
  return plan;
}
