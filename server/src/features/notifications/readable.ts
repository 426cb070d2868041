import type { Db } from '../../core/db/store';
import type { Api, ReadableIds } from '../access/api';
import { postsWithThreads, publishedPosts } from '../access/boards/conditions';
import type { Caller } from '../access/caller';
import { chatAccessOf } from '../access/chatboxes';

export type ReadableSubjects = Api['readableSubjects'];

const idsOf = (rows: { id: number }[]) => rows.map(({ id }) => id);

export const readablePostIds =
  (db: Db): ReadableIds =>
  ({ boards }, ids) =>
    postsWithThreads(db)
      .select('posts.id')
      .where('posts.id', 'in', ids)
      .where(publishedPosts(boards))
      .execute()
      .then(idsOf);

export const readableChatIds =
  (db: Db): ReadableIds =>
  (caller, ids) =>
    db
      .selectFrom('chatMessages')
      .select('id')
      .where('id', 'in', ids)
      .where('channel', 'in', chatAccessOf(caller).channels)
      .execute()
      .then(idsOf);

const idOf = ({ subject }: { subject: string }) => Number(subject.split(':')[1]);

/** Asked on delivery, as a thread may have moved or the member lost a right since. */
export async function withoutUnreadable<Row extends { subject: string }>(
  subjects: ReadableSubjects,
  caller: Caller,
  rows: Row[],
): Promise<Row[]> {
  const withheld = new Set<Row>();
  for (const [kind, readableOf] of subjects) {
    const ofKind = rows.filter(({ subject }) => subject.startsWith(`${kind}:`));
    if (ofKind.length === 0) continue;
    const readable = await readableOf(caller, ofKind.map(idOf));
    for (const row of ofKind) if (!readable.includes(idOf(row))) withheld.add(row);
  }
  return rows.filter((row) => !withheld.has(row));
}
