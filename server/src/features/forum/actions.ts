import { type ForumPost, type ForumThread, postModerated } from '@rpg/contract/forum';
import { excerpt } from '@rpg/contract/text';

import { toFlag } from '../../core/db/flag';
import type { Tx } from '../../core/db/store';
import { EVERYONE } from '../../core/hub';
import { Refusal } from '../../core/refusal';
import { createOnce } from '../access/actions';
import type { Caller } from '../access/caller';
import { lookUpNames } from '../access/usernames';
import { recordAudit } from '../audit/actions';
import { notify, withdrawNotifications } from '../notifications/actions';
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

/** The post keeps its place. An opening post takes the thread's title with it. */
export async function setPostHidden(
  tx: Tx,
  admin: Caller,
  id: number,
  hidden: boolean,
): Promise<void> {
  const held = await findPost(tx.db, id);
  if ((held.hiddenBy !== null) === hidden) return;
  const opensThread = held.position === 1;
  const hiddenBy = hidden ? admin.id : null;

  await queries.updatePost(tx.db, id, { hiddenBy });
  if (opensThread) await queries.updateTitleHidden(tx.db, held.threadId, toFlag(hidden));
  if (hidden) {
    // Every reply's notification quotes the title.
    const quoted = opensThread ? await queries.selectPostIds(tx.db, held.threadId) : [held];
    await withdrawNotifications(
      tx,
      quoted.map((post) => `post:${post.id}`),
    );
  }
  const action = hidden ? 'post.hide' : 'post.restore';
  await recordAudit(tx, {
    actorId: admin.id,
    action,
    targetUserId: held.authorId,
    subject: `post:${id}`,
  });
  const news = {
    post: toPost({ ...held, hiddenBy }, await lookUpNames(tx.db, [held.authorId])),
    threadTitle: titleOf(await findThread(tx.db, held.threadId)),
  };
  tx.afterCommit((hub) => hub.emit(EVERYONE, postModerated, news));
}
