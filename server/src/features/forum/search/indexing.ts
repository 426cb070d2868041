import { nodesOf, plainText } from '@rpg/contract/markup/post';

import type { Store, Tx } from '../../../core/db/store';
import { textOf } from '../reading/views';
import * as queries from './queries';
import { authorKey, boardKey, starterKey, termsIn } from './terms';

// Indexing waits in a queue, so that moving a long thread or importing many holds up no write.

const POSTS_PER_SLICE = 100;
const CHARACTERS_PER_SLICE = 40_000;
/** Keeps a post within the size of a `tsvector`. */
const MAX_TERMS = 30_000;

export type Indexable = Awaited<ReturnType<typeof queries.selectIndexable>>[number];

export const queuePosts = ({ db }: Tx, posts: { id: number }[]) =>
  queries.insertQueuedById(db, { values: posts.map(({ id }) => id) });

export const queuePostsIn = ({ db }: Tx, threadId: number) =>
  queries.insertQueuedByThread(db, { values: [threadId] });

export const queuePostsBy = ({ db }: Tx, authorId: string) =>
  queries.insertQueuedByAuthor(db, { values: [authorId] });

/** At once, so that words which were edited out or hidden find nothing meanwhile. */
export const unindexPost = ({ db }: Tx, { sequence }: { sequence: number }) =>
  queries.deleteEntries(db, [sequence]);

export function termsOf(post: Indexable): string {
  const { categoryId, starterId, authorId } = post;
  const keys = new Set([
    boardKey(categoryId),
    starterKey(categoryId, starterId),
    authorKey(authorId),
  ]);
  const title = post.id === post.firstPostId ? post.title : '';
  for (const { key } of termsIn(`${title}\n${plainText(nodesOf(textOf(post)))}`))
    if (keys.add(key).size >= MAX_TERMS) break;
  return [...keys].join(' ');
}

async function indexSlice({ db }: Tx): Promise<void> {
  const waiting = await queries.selectQueued(db, { limit: POSTS_PER_SLICE });
  const queued = waiting.map(({ sequence }) => sequence);
  if (queued.length === 0) return;
  const rows: { sequence: number; terms: string }[] = [];
  let characters = 0;
  for (const post of await queries.selectIndexable(db, { sequences: queued })) {
    // FTS5 starts a new segment whenever its ids fall, so the rows go in rising.
    rows.unshift({ sequence: post.sequence, terms: termsOf(post) });
    if ((characters += post.body.length) > CHARACTERS_PER_SLICE) break;
  }
  const oldest = characters > CHARACTERS_PER_SLICE ? rows[0]!.sequence : 0;
  await queries.deleteEntries(
    db,
    queued.filter((sequence) => sequence >= oldest),
  );
  if (rows.length > 0) await queries.insertTerms(db, rows);
}

/** Indexes the newest of the waiting posts. Answers whether there were any. */
export async function indexSomePosts(store: Store): Promise<boolean> {
  if ((await queries.selectQueued(store.db, { limit: 1 })).length === 0) return false;
  await store.writeSlice(indexSlice);
  return true;
}
