import { plural, t } from '@lingui/core/macro';
import type { ForumThread } from '@rpg/contract/forum-shapes';

import { formatRelative } from '../format/time';

export const threadCountLabel = (count: number): string =>
  plural(count, { one: '# thread', other: '# threads' });

export const threadByline = ({ postCount }: ForumThread, board: string): string =>
  t`${board} · ${plural(postCount, { one: '# post', other: '# posts' })}`;

export function lastPostByline({ lastPosterName, lastPostAt }: ForumThread, now: number): string {
  const when = formatRelative(lastPostAt, now);
  return t`${lastPosterName}, ${when}`;
}
