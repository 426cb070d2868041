import { z } from 'zod';

import { httpCall, serverEvent } from './call';
import {
  clientKeySchema,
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

/** Posts are numbered from 1 in their thread, and a hidden post keeps its number. */
export const pageOfPost = (position: number): number => Math.ceil(position / POSTS_PER_PAGE);

export const categorySchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string().nullable(),
  order: z.number(),
  threadCount: z.number(),
});

export const threadSchema = z.object({
  id: z.string(),
  categoryId: z.string(),
  title: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  lastPosterId: z.string(),
  lastPosterName: z.string(),
  lastPostAt: timeSchema,
  postCount: z.number(),
});

export const postSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  position: z.number(),
  authorId: z.string(),
  authorName: z.string(),
  /** Empty for everyone while the post is hidden: admins read it in the panel. */
  body: z.string(),
  hidden: z.boolean(),
  createdAt: timeSchema,
  editedAt: timeSchema.nullable(),
});

export const recentPostSchema = postSchema.extend({ threadTitle: z.string() });

export const threadPageSchema = z.object({
  thread: threadSchema,
  items: z.array(postSchema),
  page: z.number(),
  pageCount: z.number(),
});

export type ForumCategory = z.infer<typeof categorySchema>;
export type ForumThread = z.infer<typeof threadSchema>;
export type ForumPost = z.infer<typeof postSchema>;
export type RecentPost = z.infer<typeof recentPostSchema>;
export type ThreadPage = z.infer<typeof threadPageSchema>;

const body = textSchema(TEXT_LIMITS.post);

export const listCategories = httpCall({
  summary: 'The forum categories',
  method: 'GET',
  path: '/forum/categories',
  access: 'member',
  answer: listOf(categorySchema),
});

export const listRecentPosts = httpCall({
  summary: 'The latest posts of all threads',
  method: 'GET',
  path: '/forum/recent',
  access: 'member',
  answer: listOf(recentPostSchema),
});

export const listThreads = httpCall({
  summary: "A category's threads by latest activity",
  method: 'GET',
  path: '/forum/categories/:id/threads',
  access: 'member',
  params: externalParams,
  query: pageQuery,
  answer: listOf(threadSchema),
});

export const startThread = httpCall({
  summary: 'Start a thread',
  method: 'POST',
  path: '/forum/categories/:id/threads',
  access: 'member',
  lock: 'locked',
  params: externalParams,
  body: z.object({ title: textSchema(TEXT_LIMITS.threadTitle), body, clientKey: clientKeySchema }),
  answer: threadSchema,
});

export const readThreadPage = httpCall({
  summary: 'A page of a thread, by its number or by a post on it',
  method: 'GET',
  path: '/forum/threads/:id/posts',
  access: 'member',
  params: serialParams,
  query: z.object({
    page: z.coerce.number<number>().int().min(1).optional(),
    post: serialIdSchema.optional(),
  }),
  answer: threadPageSchema,
});

export const replyToThread = httpCall({
  summary: 'Reply to a thread',
  method: 'POST',
  path: '/forum/threads/:id/posts',
  access: 'member',
  lock: 'locked',
  params: serialParams,
  body: z.object({ body, clientKey: clientKeySchema }),
  answer: postSchema,
});

export const editPost = httpCall({
  summary: "Edit one's own post",
  method: 'PATCH',
  path: '/forum/posts/:id',
  access: 'member',
  lock: 'locked',
  params: serialParams,
  body: z.object({ body }),
  answer: postSchema,
});

/** A post was hidden or restored: cached copies of it, and of its thread's title, are outdated. */
export const postModerated = serverEvent<{ post: ForumPost; threadTitle: string }>(
  'post.moderated',
);

/** Stands for all the events of a bulk removal, or of its undoing. Apps fetch again within `spreadMs`. */
export const postsModeratedInBulk = serverEvent<{ spreadMs: number }>('posts.moderated');
