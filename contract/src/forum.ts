import { z } from 'zod';

import { httpCall, serverEvent } from './call';
import {
  categorySchema,
  type ForumPost,
  postSchema,
  recentPostSchema,
  threadPageSchema,
  threadSchema,
} from './forum-shapes';
import { POST_FORMATS } from './markup/post';
import {
  clientKeySchema,
  doneSchema,
  externalIdSchema,
  externalParams,
  listOf,
  pageQuery,
  serialIdSchema,
  serialParams,
  timeSchema,
} from './shapes';
import { TEXT_LIMITS, textSchema } from './text';

export const POSTS_PER_PAGE = 20;
export const THREADS_PER_PAGE = 20;
export const RECENT_POST_COUNT = 30;

/** The most that an owner may allow. The limit in force is the board's `maxPostLength`. */
export const LONGEST_POST = 60_000;

export const pageOfPost = (position: number): number => Math.ceil(position / POSTS_PER_PAGE);

const body = textSchema({ min: 1, max: LONGEST_POST });
const bodyLimit = 256 * 1024;
const title = textSchema(TEXT_LIMITS.threadTitle);

export const listCategories = httpCall({
  summary: 'The boards that the member may read, each followed by those below it',
  method: 'GET',
  path: '/forum/categories',
  access: 'member',
  answer: listOf(categorySchema),
});

export const listRecentPosts = httpCall({
  summary: 'The latest posts of all threads that the member may read',
  method: 'GET',
  path: '/forum/recent',
  access: 'member',
  answer: listOf(recentPostSchema),
});

export const listThreads = httpCall({
  summary: "A board's threads by latest activity. The first page begins with the pinned ones",
  method: 'GET',
  path: '/forum/categories/:id/threads',
  access: 'member',
  params: externalParams,
  query: pageQuery,
  answer: listOf(threadSchema),
});

export const startThread = httpCall({
  summary: 'Start a thread, and follow it',
  method: 'POST',
  path: '/forum/categories/:id/threads',
  access: 'member',
  lock: 'locked',
  bodyLimit,
  params: externalParams,
  body: z.object({ title, body, clientKey: clientKeySchema }),
  answer: threadSchema,
});

export const MAX_THREADS_ASKED = 100;

export const findReadableThreads = httpCall({
  summary: 'Which of these threads the member may read, for a phone that holds copies of them',
  method: 'GET',
  path: '/forum/readable',
  access: 'member',
  query: z.object({
    /** Separated by commas. */
    ids: z
      .string()
      .regex(new RegExp(`^(\\d{1,15}(,|$)){0,${MAX_THREADS_ASKED}}$`))
      .default(''),
  }),
  answer: z.object({ ids: z.array(z.string()) }),
});

export const readThreadPage = httpCall({
  summary: 'A page of a thread: by its number, by a post on it, or where reading goes on',
  method: 'GET',
  path: '/forum/threads/:id/posts',
  access: 'member',
  params: serialParams,
  query: z.object({
    page: z.coerce.number<number>().int().min(1).optional(),
    /** `unread` gives the page of the first unread post, or the last page if all are read. */
    post: z.union([serialIdSchema, z.literal('unread')]).optional(),
  }),
  answer: threadPageSchema,
});

export const replyToThread = httpCall({
  summary: 'Reply to a thread',
  method: 'POST',
  path: '/forum/threads/:id/posts',
  access: 'member',
  lock: 'locked',
  bodyLimit,
  params: serialParams,
  body: z.object({ body, clientKey: clientKeySchema }),
  answer: postSchema,
});

export const changeThread = httpCall({
  summary: 'Pin, lock, move, retitle or hide a thread. Its author may change the title alone',
  method: 'PATCH',
  path: '/forum/threads/:id',
  access: 'member',
  // An author's new title is refused like a `locked` write.
  lock: 'open',
  publishes: ['title'],
  params: serialParams,
  body: z
    .object({
      pinned: z.boolean(),
      locked: z.boolean(),
      hidden: z.boolean(),
      categoryId: externalIdSchema,
      title,
    })
    .partial(),
  answer: threadSchema,
});

export const readPost = httpCall({
  summary: 'One post, as it is now',
  method: 'GET',
  path: '/forum/posts/:id',
  access: 'member',
  params: serialParams,
  answer: postSchema,
});

const postSourceSchema = z.object({ body: z.string(), version: z.number() });

export type PostSource = z.infer<typeof postSourceSchema>;

export const readPostSource = httpCall({
  summary:
    "The text and version that an edit begins from. On the website's boards, a post's own body has no tags",
  method: 'GET',
  path: '/forum/posts/:id/source',
  access: 'member',
  params: serialParams,
  answer: postSourceSchema,
});

export const editPost = httpCall({
  summary: "Edit one's own post, which keeps its format",
  method: 'PATCH',
  path: '/forum/posts/:id',
  access: 'member',
  lock: 'locked',
  bodyLimit,
  params: serialParams,
  body: z.object({
    body,
    /** The version that the edit began from. If the post has changed since, it is a `conflict`. */
    version: z.int().min(1).optional(),
  }),
  answer: postSchema,
});

export const deletePost = httpCall({
  summary:
    "Delete one's own post while it is the last of its thread. An only post takes the thread",
  method: 'DELETE',
  path: '/forum/posts/:id',
  access: 'member',
  lock: 'open',
  params: serialParams,
  answer: doneSchema,
});

export const hidePost = httpCall({
  summary: "Hide or restore a post, as one of its board's moderators",
  method: 'PUT',
  path: '/forum/posts/:id/hidden',
  access: 'member',
  lock: 'open',
  params: serialParams,
  body: z.object({ hidden: z.boolean() }),
  answer: postSchema,
});

export const approvePost = httpCall({
  summary: "Publish a post that awaits approval, as one of its board's moderators",
  method: 'POST',
  path: '/forum/posts/:id/approve',
  access: 'member',
  lock: 'open',
  params: serialParams,
  answer: postSchema,
});

const postVersionSchema = z.object({
  version: z.number(),
  body: z.string(),
  format: z.enum(POST_FORMATS),
  writtenAt: timeSchema,
});

export type PostVersion = z.infer<typeof postVersionSchema>;

export const listPostVersions = httpCall({
  summary: "A post's present and earlier texts, newest first, for its board's moderators",
  method: 'GET',
  path: '/forum/posts/:id/versions',
  access: 'member',
  params: serialParams,
  query: pageQuery,
  answer: listOf(postVersionSchema),
});

export interface ThreadChange {
  categoryId: string;
  threadId: string;
  /** `thread` is its title, board, pin, lock or hidden mark, and has no `postId`. */
  change: 'post' | 'edit' | 'delete' | 'thread';
  postId: string | null;
}

/** To those who may read the thread. It carries no text: they fetch what they show. */
export const threadChanged = serverEvent<ThreadChange>('thread.changed');

/** To those who could read the thread and no longer can. Every cached trace of it must go. */
export const threadRemoved = serverEvent<{ threadId: string }>('thread.removed');

/** A post was hidden or restored: cached copies of it, and of its thread's title, are outdated. */
export const postModerated = serverEvent<{
  post: ForumPost;
  threadTitle: string;
  titleHidden: boolean;
}>('post.moderated');

/** Stands for all the events of a bulk removal, or of its undoing. Apps fetch again within `spreadMs`. */
export const postsModeratedInBulk = serverEvent<{ spreadMs: number }>('posts.moderated');
