import { isFresh } from '@rpg/contract/notifications';

import { SECOND } from '../../../core/clock';
import type { PostRow, ThreadRow } from '../../../core/db/tables/forum';
import type { BridgePost, BridgeThread } from '../../../links/bridge/records';
import { lookUpNames } from '../../access/usernames';
import { lastPosterToNotify, notifyOfReply } from '../../forum/notifications';
import { authorNameOf } from '../../forum/reading/views';
import { type NewPost, type PostChange, storePosts, updatePost } from '../../forum/storage/posts';
import { selectThread } from '../../forum/storage/queries';
import { storeThread, type ThreadFields, updateThread } from '../../forum/storage/threads';
import { applyWaitingMarks } from '../marks/incoming';
import type { Slice } from '../sync/collection';
import {
  type AuthorOf,
  changesTo,
  lookUpAuthors,
  postFields,
  postText,
  threadFields,
} from './fields';
import * as queries from './queries';
import { sequencesFor } from './sequences';

const byExternalId = <Row extends { externalId: string | null }>(rows: Row[]) =>
  new Map(rows.map((row) => [Number(row.externalId), row]));

const reviseThread = (
  { tx, style }: Slice,
  held: ThreadRow,
  thread: BridgeThread,
  authorOf: AuthorOf,
) =>
  updateThread(
    tx,
    held,
    changesTo<Partial<ThreadFields>>(
      held,
      threadFields(thread, authorOf(thread.author, held), style),
    ),
  );

/** A thread arrives with its first mirrored post, so this only updates. */
export async function mirrorThreads(slice: Slice, threads: BridgeThread[]): Promise<void> {
  const { db } = slice.tx;
  const held = await queries.selectMirroredThreads(
    db,
    threads.map(({ id }) => id),
  );
  const authorOf = await lookUpAuthors(db, [
    ...threads.map(({ author }) => author.accountId),
    ...held.map(({ authorId }) => authorId),
  ]);
  for (const row of held)
    await reviseThread(
      slice,
      row,
      threads.find(({ id }) => String(id) === row.externalId)!,
      authorOf,
    );
}

async function notifyLastPoster({ tx, bridge }: Slice, post: PostRow): Promise<void> {
  if (post.pending || !isFresh(post.createdAt, tx.now)) return;
  const previous = await queries.selectPublishedBefore(tx.db, post);
  if (!previous) return;
  const thread = (await selectThread(tx.db, { id: post.threadId }))!;
  if (thread.hiddenBy !== null) return;
  const { groups } = bridge.settings.current;
  const userId = await lastPosterToNotify(tx.db, groups, previous.authorId, post.authorId);
  const name = authorNameOf(post, await lookUpNames(tx.db, [post.authorId]));
  await notifyOfReply(tx, userId, thread, post, name);
}

async function revisePost(slice: Slice, held: PostRow, wanted: PostChange): Promise<void> {
  const { text, ...fields } = wanted;
  const change: PostChange = changesTo<PostChange>(held, fields);
  if (JSON.stringify(text?.tree) !== held.tree) change.text = text;
  if (Object.keys(change).length === 0) return;
  const after = await updatePost(slice.tx, held, change);
  const isApproved = held.pending === 1 && held.editedAt === null && after.editedAt === null;
  if (isApproved) await notifyLastPoster(slice, after);
}

/**
 * Stores posts with their threads. A thread whose id is not among the `current` has been stored
 * from another answer meanwhile. Returns the posts that could not be placed for that reason.
 */
export async function mirrorPosts(
  slice: Slice,
  posts: BridgePost[],
  threads: BridgeThread[],
  current: number[],
): Promise<number[]> {
  const { tx, style, site } = slice;
  const held = byExternalId(
    await queries.selectMirroredPosts(
      tx.db,
      posts.map(({ id }) => id),
    ),
  );
  const heldThreads = byExternalId(
    await queries.selectMirroredThreads(
      tx.db,
      threads.map(({ id }) => id),
    ),
  );
  const authorOf = await lookUpAuthors(tx.db, [
    ...[...posts, ...threads].map(({ author }) => author.accountId),
    ...[...held.values(), ...heldThreads.values()].map(({ authorId }) => authorId),
  ]);
  const redated = posts.filter((post) => held.get(post.id)?.createdAt !== post.createdAt * SECOND);
  const sequences = await sequencesFor(tx, redated);
  const unplaced: number[] = [];
  const begun: ThreadRow[] = [];
  let hasMovedPosts = false;

  async function place(thread: BridgeThread): Promise<ThreadRow | undefined> {
    let row = heldThreads.get(thread.id);
    // A post that has left it for an earlier thread of this slice has changed it, or emptied it.
    if (row && hasMovedPosts) row = await selectThread(tx.db, row);
    if (!current.includes(thread.id)) return row;
    if (row) return reviseThread(slice, row, thread, authorOf);
    begun.push(await storeThread(tx, threadFields(thread, authorOf(thread.author), style)));
    return begun.at(-1);
  }

  for (const thread of threads) {
    const own = posts.filter(({ threadId }) => threadId === thread.id);
    const row = await place(thread);
    if (!row) {
      unplaced.push(...own.map(({ id }) => id));
      continue;
    }
    const wanted = (post: BridgePost): NewPost => ({
      sequence: sequences.get(post.id) ?? held.get(post.id)!.sequence,
      text: postText(post, style),
      ...postFields(post, thread),
      ...authorOf(post.author, held.get(post.id)),
    });

    const [first, ...others] = own.filter(({ id }) => !held.has(id)).map(wanted);
    const added = first ? (await storePosts(tx, row, [first, ...others])).posts : [];
    for (const post of own) {
      const before = held.get(post.id);
      hasMovedPosts ||= before !== undefined && before.threadId !== row.id;
      if (before) await revisePost(slice, before, { threadId: row.id, ...wanted(post) });
    }
    for (const post of added)
      if (Number(post.externalId) > site.history.posts) await notifyLastPoster(slice, post);
  }
  await applyWaitingMarks(tx, begun);
  return unplaced;
}
