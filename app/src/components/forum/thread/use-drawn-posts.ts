import type { ThreadPage } from '@rpg/contract/forum-shapes';
import { useWindowDimensions } from 'react-native';

import { screenfuls } from '@/lib/forum/screenfuls';
import { useSteps } from '@/lib/use-steps';
import { contentColumn, space } from '@/theme/tokens';

/** The least that the header and the footer take, and what lies on both sides of a post's text. */
const BARS = 140;
const MARGINS = 4 * space.lg;

/** Draws a page a screenful at a time. `heldHeight` is set for each post that is still to come. */
export function useDrawnPosts(page: ThreadPage | undefined, openingId: string | undefined) {
  const { width, height } = useWindowDimensions();
  const posts = page?.items ?? [];
  const plan = screenfuls(
    posts,
    Math.max(
      0,
      posts.findIndex(({ id }) => id === openingId),
    ),
    { width: Math.min(width, contentColumn.maxWidth) - MARGINS, height: height - BARS },
  );
  const steps = useSteps(Math.max(1, ...plan.map(({ step }) => step)), page?.page);
  return posts.map((post, at) => ({
    post,
    heldHeight: plan[at]!.step > steps ? plan[at]!.height : undefined,
  }));
}
