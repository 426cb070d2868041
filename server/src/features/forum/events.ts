import type { ServerEvent } from '@rpg/contract/call';
import {
  postModerated,
  postsModeratedInBulk,
  type ThreadChange,
  threadChanged,
  threadRemoved,
} from '@rpg/contract/forum';

import type { Tx } from '../../core/db/store';
import type { PostRow, ThreadRow } from '../../core/db/tables/forum';
import { EVERYONE, type Hub, signal } from '../../core/hub';
import { pendingReaderOf, type ThreadVisibility } from '../access/boards/board-access';
import { stateOf } from '../access/socket-review';
import { lookUpNames } from '../access/usernames';

import { authorNameOf, titleOf, toPost } from './reading/views';
import { countApprovedThrough } from './storage/queries';

interface ForumEvent {
  name: string;
  payload: unknown;
  threadId: string;
  before: ThreadVisibility;
  /** Null once the thread is deleted. */
  after: ThreadVisibility | null;
  /** The author of the pending post that the event is about. */
  pendingAuthorId: string | null;
}

const forumEvent = signal<ForumEvent>('forum.event');

const visibilityOf = ({ categoryId, authorId, hiddenBy, postCount }: ThreadRow) => ({
  categoryId,
  authorId,
  hiddenBy,
  postCount,
});

function publish<Payload>(
  tx: Tx,
  { name }: ServerEvent<Payload>,
  payload: NoInfer<Payload>,
  [before, after]: [ThreadRow, ThreadRow | null],
  post?: PostRow,
): void {
  tx.afterCommit((hub) =>
    hub.raise(forumEvent, {
      name,
      payload,
      threadId: String(before.id),
      before: visibilityOf(before),
      after: after && visibilityOf(after),
      pendingAuthorId: post?.pending ? pendingReaderOf(post) : null,
    }),
  );
}

/** Each instance picks among its own sockets, by their rights at the moment of delivery. */
export function deliverForumEvents(hub: Hub): void {
  hub.on(forumEvent, ({ name, payload, threadId, before, after, pendingAuthorId }) => {
    const readers: string[] = [];
    const formerReaders: string[] = [];
    for (const socket of hub.io.sockets.sockets.values()) {
      const { boards } = stateOf(socket);
      if (!after || !boards.canRead(after)) {
        if (boards.canRead(before)) formerReaders.push(socket.id);
      } else if (
        pendingAuthorId === null ||
        boards.canReadPending(after.categoryId, pendingAuthorId)
      )
        readers.push(socket.id);
    }
    // To Socket.IO an empty list means everyone.
    if (readers.length > 0) hub.io.local.to(readers).emit(name, payload);
    if (formerReaders.length > 0)
      hub.io.local.to(formerReaders).emit(threadRemoved.name, { threadId });
  });
}

export function announceThread(tx: Tx, before: ThreadRow, after: ThreadRow): void {
  const place = { categoryId: after.categoryId, threadId: String(after.id) };
  publish(tx, threadChanged, { ...place, change: 'thread', postId: null }, [before, after]);
}

export function announcePost(
  tx: Tx,
  change: ThreadChange['change'],
  post: PostRow,
  before: ThreadRow,
  after: ThreadRow | null,
): void {
  const place = { categoryId: before.categoryId, threadId: String(before.id) };
  publish(tx, threadChanged, { ...place, change, postId: String(post.id) }, [before, after], post);
}

/** Carries the post, so that phones drop a hidden text without asking the server first. */
export async function announceModeration(tx: Tx, row: PostRow, thread: ThreadRow): Promise<void> {
  const position = await countApprovedThrough(tx.db, row);
  const post = toPost(row, position, authorNameOf(row, await lookUpNames(tx.db, [row.authorId])));
  const title = { threadTitle: titleOf(thread), titleHidden: thread.titleHidden === 1 };
  publish(tx, postModerated, { post, ...title }, [thread, thread], row);
}

/** It names no board, thread or post, so everyone may hear it. */
export const announceBulkModeration = (tx: Tx): void =>
  tx.afterCommit((hub) => hub.emit(EVERYONE, postsModeratedInBulk, { spreadMs: hub.spreadMs }));
