import { plural, t } from '@lingui/core/macro';
import type { ForumThread } from '@rpg/contract/forum-shapes';

export const threadCountLabel = (count: number): string =>
  plural(count, { one: '# thread', other: '# threads' });

export const threadByline = ({ postCount, authorName }: ForumThread): string =>
  t`${plural(postCount, { one: '# post', other: '# posts' })} · by ${authorName}`;
