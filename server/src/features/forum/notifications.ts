import { repliedIn } from '@rpg/contract/forum-rules';
import { NOTIFICATION_MAX_AGE_MS } from '@rpg/contract/notifications';

import type { Db, Tx } from '../../core/db/store';
import {
  NO_ACCOUNT,
  type PostRow,
  SEQUENCE_PER_MS,
  type ThreadRow,
} from '../../core/db/tables/forum';
import type { GroupSettings } from '../../core/settings/groups';
import { lookUpNames } from '../access/usernames';
import { selectIgnore } from '../ignores/queries';
import { notify, reviseNotifications, withdrawNotifications } from '../notifications/actions';
import { authorNameOf, previewOf } from './reading/views';
import { selectPostsAfter } from './storage/queries';

const subjectOf = ({ id }: { id: number }) => `post:${id}`;

/** The thread's last poster, unless a reply by this author is not to notify them. */
export async function lastPosterToNotify(
  db: Db,
  groups: GroupSettings,
  userId: string,
  authorId: string,
): Promise<string | null> {
  if (userId === NO_ACCOUNT || userId === authorId) return null;
  return (await selectIgnore(db, groups, userId, authorId)) ? null : userId;
}

/** Whether the member may read it is decided on delivery. */
export async function notifyOfReply(
  tx: Tx,
  userId: string | null,
  thread: ThreadRow,
  post: PostRow,
  name: string,
): Promise<void> {
  if (userId === null) return;
  await notify(tx, {
    kind: 'forumReply',
    audience: { userId },
    title: repliedIn({ name, title: thread.title }),
    body: previewOf(post),
    link: `/thread/${thread.id}?post=${post.id}`,
    subject: subjectOf(post),
    createdAt: post.createdAt,
  });
}

export const reviseReplyNotification = (tx: Tx, post: PostRow): Promise<void> =>
  reviseNotifications(tx, subjectOf(post), { body: previewOf(post) });

export const withdrawReplyNotifications = (tx: Tx, posts: { id: number }[]): Promise<void> =>
  withdrawNotifications(tx, posts.map(subjectOf));

/** Only these can still have a notification, and each of those quotes the thread's title. */
const freshPosts = ({ db, now }: Tx, thread: ThreadRow) =>
  selectPostsAfter(db, thread.id, (now - NOTIFICATION_MAX_AGE_MS) * SEQUENCE_PER_MS - 1);

export const withdrawThreadNotifications = async (tx: Tx, thread: ThreadRow): Promise<void> =>
  withdrawReplyNotifications(tx, await freshPosts(tx, thread));

export async function reviseThreadNotifications(tx: Tx, thread: ThreadRow): Promise<void> {
  const posts = await freshPosts(tx, thread);
  const nameOf = await lookUpNames(
    tx.db,
    posts.map(({ authorId }) => authorId),
  );
  for (const post of posts) {
    const title = repliedIn({ name: authorNameOf(post, nameOf), title: thread.title });
    await reviseNotifications(tx, subjectOf(post), { title });
  }
}
