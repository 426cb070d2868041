import { type ForumPost, type ForumThread } from '@rpg/contract/forum';
import { excerpt } from '@rpg/contract/text';

import type { Tx } from '../../core/db/store';
import { Refusal } from '../../core/refusal';
import { createOnce } from '../access/actions';
import type { Caller } from '../access/caller';
import { lookUpNames } from '../access/usernames';
import { notify } from '../notifications/actions';
import * as queries from './queries';
import { findPost, findThread, peopleIn, titleOf, toPost, toThread } from './reading';

interface Writing {
  body: string;
  clientKey: string;
}

async function appendPost(
  { db, now }: Tx,
  author: Caller,
  threadId: number,
  position: number,
  body: string,
): Promise<ForumPost> {
  const fresh = { threadId, position, authorId: author.id, createdAt: now, body };
  const row = { ...fresh, id: (await queries.insertPost(db, fresh))!.id };
  await queries.updateLastPost(db, row);
  return toPost({ ...row, editedAt: null, hiddenBy: null }, () => author.username);
}

export function openThread(
  tx: Tx,
  author: Caller,
  categoryId: string,
  { title, body, clientKey }: Writing & { title: string },
): Promise<ForumThread> {
  const authorId = author.id;

  async function recall(id: number): Promise<ForumThread> {
    const thread = await findThread(tx.db, id);
    return toThread(thread, await lookUpNames(tx.db, peopleIn([thread])));
  }

  async function create(): Promise<ForumThread> {
    const empty = { lastPostId: 0, lastPosterId: authorId, lastPostAt: tx.now, postCount: 0 };
    const id = await queries.insertThread(tx.db, { categoryId, title, authorId, ...empty });
    await appendPost(tx, author, id, 1, body);
    return recall(id);
  }

  return createOnce(
    tx,
    { authorId, clientKey, content: ['thread', categoryId, title, body] },
    create,
    recall,
  );
}

export function reply(
  tx: Tx,
  author: Caller,
  threadId: number,
  { body, clientKey }: Writing,
): Promise<ForumPost> {
  async function create(): Promise<ForumPost> {
    const thread = await findThread(tx.db, threadId);
    const post = await appendPost(tx, author, threadId, thread.postCount + 1, body);
    if (thread.lastPosterId === author.id) return post;
    await notify(tx, {
      kind: 'forumReply',
      audience: { userId: thread.lastPosterId },
      title: `${author.username} replied in ${titleOf(thread)}`,
      body: excerpt(body),
      link: `/thread/${threadId}?post=${post.id}`,
      subject: `post:${post.id}`,
    });
    return post;
  }

  return createOnce(
    tx,
    { authorId: author.id, clientKey, content: ['post', threadId, body] },
    create,
    async (id) => toPost(await findPost(tx.db, id), () => author.username),
  );
}

export async function revisePost(
  { db, now }: Tx,
  editor: Caller,
  id: number,
  body: string,
): Promise<ForumPost> {
  const post = await findPost(db, id);
  if (post.authorId !== editor.id)
    throw new Refusal('forbidden', 'Only its author can edit a post.');
  if (post.hiddenBy !== null) throw new Refusal('forbidden', 'A removed post cannot be edited.');
  const change = { body, editedAt: now };
  await queries.updatePost(db, id, change);
  return toPost({ ...post, ...change }, () => editor.username);
}
