import type { Db } from '../../core/db/store';
import type { BoardAccess } from '../access/boards/board-access';
import { postsWithThreads, publishedPosts } from '../access/boards/conditions';

const postIdOf = (subject: string) =>
  subject.startsWith('post:') ? Number(subject.slice(5)) : null;

/** Asked on delivery, as a thread may have moved or the member left a group since the reply. */
export async function withoutUnreadablePosts<Row extends { subject: string }>(
  db: Db,
  access: BoardAccess,
  rows: Row[],
): Promise<Row[]> {
  const ids = rows.flatMap(({ subject }) => postIdOf(subject) ?? []);
  if (ids.length === 0) return rows;
  const readable = await postsWithThreads(db)
    .select('posts.id')
    .where('posts.id', 'in', ids)
    .where(publishedPosts(access))
    .execute();
  const allowed = new Set([null, ...readable.map(({ id }) => id)]);
  return rows.filter(({ subject }) => allowed.has(postIdOf(subject)));
}
