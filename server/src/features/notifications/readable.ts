import type { Db } from '../../core/db/store';
import { postsWithThreads, publishedPosts } from '../access/boards/conditions';
import type { Caller } from '../access/caller';
import { chatAccessOf } from '../access/chatboxes';

type Readable = (db: Db, caller: Caller, ids: number[]) => Promise<{ id: number }[]>;

/** By the first part of a subject, such as `post` in `post:91`. */
const READABLE: Record<string, Readable> = {
  post: (db, { boards }, ids) =>
    postsWithThreads(db)
      .select('posts.id')
      .where('posts.id', 'in', ids)
      .where(publishedPosts(boards))
      .execute(),
  chat: (db, caller, ids) =>
    db
      .selectFrom('chatMessages')
      .select('id')
      .where('id', 'in', ids)
      .where('channel', 'in', chatAccessOf(caller).channels)
      .execute(),
};

/** Asked on delivery, as a thread may have moved or the member left a group since. */
export async function withoutUnreadable<Row extends { subject: string }>(
  db: Db,
  caller: Caller,
  rows: Row[],
): Promise<Row[]> {
  const withheld = new Set<string>();
  for (const [kind, selectReadable] of Object.entries(READABLE)) {
    const subjects = rows.map((row) => row.subject).filter((one) => one.startsWith(`${kind}:`));
    if (subjects.length === 0) continue;
    subjects.forEach((subject) => withheld.add(subject));
    const ids = subjects.map((subject) => Number(subject.slice(kind.length + 1)));
    for (const { id } of await selectReadable(db, caller, ids)) withheld.delete(`${kind}:${id}`);
  }
  return rows.filter(({ subject }) => !withheld.has(subject));
}
