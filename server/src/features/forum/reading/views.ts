import { titleRemoved } from '@rpg/contract/forum-rules';
import type { ForumPost, ForumThread, RecentPost } from '@rpg/contract/forum-shapes';
import type { PostText } from '@rpg/contract/markup/post';
import { excerpt } from '@rpg/contract/text';

import { toIso, toIsoOrNull } from '../../../core/clock';
import { NO_ACCOUNT, type PostRow, type ThreadRow } from '../../../core/db/tables/forum';
import type { NameOf } from '../../access/usernames';
import type { ShownThreadRow } from './columns';

type Authored = Pick<PostRow, 'authorId' | 'guestName'>;
type PostHead = Pick<PostRow, 'id' | 'threadId' | 'authorId' | 'createdAt' | 'editedAt'>;

type ShownPostRow = PostHead &
  Pick<PostRow, 'body' | 'format' | 'tree' | 'version' | 'externalId' | 'hiddenBy' | 'pending'>;

type ListedPostRow = PostHead &
  Pick<ThreadRow, 'categoryId' | 'title' | 'titleHidden'> & {
    authorName: string;
    preview: string | null;
    /** The body, of a post that has no preview. */
    unpreviewed: string;
  };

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
export const threadFlagsOf = (
  row: Pick<ThreadRow, 'authorId' | 'titleHidden' | 'locked' | 'hiddenBy' | 'postCount'>,
) => ({
  authorId: accountOf(row.authorId),
  titleHidden: row.titleHidden === 1,
  locked: row.locked === 1,
  hidden: row.hiddenBy !== null,
  pending: row.postCount === 0 && row.hiddenBy === null,
});

export const toThread = (row: ShownThreadRow): ForumThread => ({
  id: String(row.id),
  categoryId: row.categoryId,
  title: titleOf(row),
  authorName: row.authorName,
  firstPostId: String(row.firstPostId),
  lastPostId: String(row.lastPostId),
  lastPosterId: accountOf(row.lastPosterId),
  lastPosterName: row.lastPosterName,
  lastPostAt: toIso(row.lastPostAt),
  postCount: row.postCount,
  pinned: row.pinned > 0,
  unread: Boolean(row.unread),
  following: Boolean(row.following),
  ...threadFlagsOf(row),
});

// Spelled out, because Node is slow to add fields to an object that begins with a spread.
export function toPost(row: ShownPostRow, position: number, authorName: string): ForumPost {
  const hidden = row.hiddenBy !== null;
  const { body, format, tree } = hidden ? NO_TEXT : textOf(row);
  return {
    id: String(row.id),
    threadId: String(row.threadId),
    authorId: accountOf(row.authorId),
    authorName,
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

export const toListedPost = (row: ListedPostRow): RecentPost => ({
  id: String(row.id),
  threadId: String(row.threadId),
  authorId: accountOf(row.authorId),
  authorName: row.authorName,
  createdAt: toIso(row.createdAt),
  editedAt: toIsoOrNull(row.editedAt),
  body: previewOf({ preview: row.preview, body: row.unpreviewed }),
  hidden: false,
  categoryId: row.categoryId,
  threadTitle: titleOf(row),
  titleHidden: row.titleHidden === 1,
});
