import { type Expression, expressionBuilder, type InferResult, sql } from 'kysely';

import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';
import { usernameOf } from '../../access/usernames';
import { boardMark, isFollowed, isUnread } from '../unread/marks';

const eb = expressionBuilder<Schema, 'threads' | 'posts'>();

const nameIn = (
  id: 'posts.authorId' | 'threads.authorId' | 'threads.lastPosterId',
  guestName: 'posts.guestName' | 'threads.guestName' | 'threads.lastGuestName',
  username: Expression<string | null> = usernameOf(id),
) => sql<string>`coalesce(${eb.ref(guestName)}, ${username}, ${eb.ref(id)})`;

/** A column for a query on `posts`. One that has joined the author passes their `username`. */
export const authorName = (username?: Expression<string | null>) =>
  nameIn('posts.authorId', 'posts.guestName', username).as('authorName');

/**
 * Threads as one member is shown them, with names and marks. The caller checks the rights.
 * Given the board that they are all on, its mark is looked up once.
 */
export const shownThreads = (
  db: Db,
  userId: Expression<string>,
  categoryId: Expression<string> = eb.ref('threads.categoryId'),
) =>
  db
    .selectFrom('threads')
    .select(['id', 'categoryId', 'title', 'titleHidden', 'authorId', 'firstPostId', 'postCount'])
    .select(['lastPostId', 'lastPosterId', 'lastPostAt', 'lastSequence'])
    .select(['pinned', 'locked', 'hiddenBy'])
    .select([
      nameIn('threads.authorId', 'threads.guestName').as('authorName'),
      nameIn('threads.lastPosterId', 'threads.lastGuestName').as('lastPosterName'),
      isUnread(userId, boardMark(userId, categoryId)).as('unread'),
      isFollowed(userId).as('following'),
    ]);

export type ShownThreadRow = InferResult<ReturnType<typeof shownThreads>>[number];
