import { titleRemoved } from '@rpg/contract/forum-rules';
import type { ForumPost, ForumThread, RecentPost } from '@rpg/contract/forum-shapes';
import type { PostText } from '@rpg/contract/markup/post';
import { excerpt } from '@rpg/contract/text';

import { toIso, toIsoOrNull } from '../../../core/clock';
import { NO_ACCOUNT, type PostRow, type ThreadRow } from '../../../core/db/tables/forum';
import type { NameOf } from '../../access/usernames';

type Authored = Pick<PostRow, 'authorId' | 'guestName'>;
type Dated = Pick<PostRow, 'id' | 'threadId' | 'createdAt' | 'editedAt'>;

export type ListedPostRow = Authored &
  Dated &
  Pick<PostRow, 'sequence' | 'preview' | 'body'> &
  Pick<ThreadRow, 'categoryId' | 'title' | 'titleHidden'>;

const NO_TEXT: PostText = { body: '', format: 'plain', tree: null };

const accountOf = (id: string) => (id === NO_ACCOUNT ? null : id);

export const authorNameOf = ({ authorId, guestName }: Authored, nameOf: NameOf): string =>
  authorId === NO_ACCOUNT ? (guestName ?? '') : nameOf(authorId);

export const titleOf = (thread: Pick<ThreadRow, 'title' | 'titleHidden'>): string =>
  thread.titleHidden ? titleRemoved().message : thread.title;

export const previewOf = (post: Pick<PostRow, 'preview' | 'body'>): string =>
  post.preview ?? excerpt(post.body);

export const textOf = (post: Pick<PostRow, 'body' | 'format' | 'tree'>): PostText => ({
  body: post.body,
  format: post.format,
  tree: post.tree === null ? null : JSON.parse(post.tree),
});

/** What the contract's rules ask about a thread. */
export const threadFlagsOf = (row: ThreadRow) => ({
  authorId: accountOf(row.authorId),
  titleHidden: row.titleHidden === 1,
  locked: row.locked === 1,
  hidden: row.hiddenBy !== null,
  pending: row.postCount === 0 && row.hiddenBy === null,
});

export const toThread = (
  row: ThreadRow,
  marks: Pick<ForumThread, 'unread' | 'following'>,
  nameOf: NameOf,
): ForumThread => ({
  id: String(row.id),
  categoryId: row.categoryId,
  title: titleOf(row),
  authorName: authorNameOf(row, nameOf),
  firstPostId: String(row.firstPostId),
  lastPostId: String(row.lastPostId),
  lastPosterId: accountOf(row.lastPosterId),
  lastPosterName: authorNameOf(
    { authorId: row.lastPosterId, guestName: row.lastGuestName },
    nameOf,
  ),
  lastPostAt: toIso(row.lastPostAt),
  postCount: row.postCount,
  pinned: row.pinned > 0,
  unread: marks.unread,
  following: marks.following,
  ...threadFlagsOf(row),
});

// Spelled out, because Node is slow to add fields to an object that begins with a spread.
export function toPost(row: PostRow, position: number, nameOf: NameOf): ForumPost {
  const hidden = row.hiddenBy !== null;
  const { body, format, tree } = hidden ? NO_TEXT : textOf(row);
  return {
    id: String(row.id),
    threadId: String(row.threadId),
    authorId: accountOf(row.authorId),
    authorName: authorNameOf(row, nameOf),
    createdAt: toIso(row.createdAt),
    editedAt: toIsoOrNull(row.editedAt),
    body,
    format,
    tree,
    position,
    version: row.version,
    websiteId: row.externalId,
    hidden,
    pending: row.pending === 1,
  };
}

export const toListedPost = (row: ListedPostRow, nameOf: NameOf): RecentPost => ({
  id: String(row.id),
  threadId: String(row.threadId),
  authorId: accountOf(row.authorId),
  authorName: authorNameOf(row, nameOf),
  createdAt: toIso(row.createdAt),
  editedAt: toIsoOrNull(row.editedAt),
  body: previewOf(row),
  hidden: false,
  categoryId: row.categoryId,
  threadTitle: titleOf(row),
  titleHidden: row.titleHidden === 1,
});
