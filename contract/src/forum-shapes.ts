import { z } from 'zod';

import { groupSchema } from './groups';
import type { MarkupNode } from './markup/nodes';
import { POST_FORMATS } from './markup/post';
import { timeSchema } from './shapes';

/** Besides posting and replying. The first two apply to the member's own posts. */
export const BOARD_TOOLS = [
  'edit',
  'delete',
  'report',
  'approve',
  'hide',
  'lock',
  'pin',
  'move',
  'retitle',
] as const;

export type BoardTool = (typeof BOARD_TOOLS)[number];

/** A board, with what this member may do on it. The API calls boards categories. */
export const boardSchema = z.object({
  id: z.string(),
  parentId: z.string().nullable(),
  title: z.string(),
  description: z.string().nullable(),
  /** Fills the form for a new thread. */
  template: z.string().nullable(),
  maxPostLength: z.number(),
  /** Members see only the threads that they started, and the board's moderators see all. */
  ownThreads: z.boolean(),
  canPost: z.boolean(),
  canReply: z.boolean(),
  /** The member sees what is hidden or awaits approval. */
  canModerate: z.boolean(),
  /** Of `BOARD_TOOLS`. `approve` also restores what was hidden. */
  allows: z.array(z.string() as z.ZodType<BoardTool>),
  /** The community's website stores it, and decides the rights on it. */
  onWebsite: z.boolean(),
  // The rest is for the website's boards.
  /** It only groups the boards below it, and holds no threads. */
  heading: z.boolean().optional(),
  /** The BBCode tags that the website knows. Our own boards take them all. */
  tags: z.array(z.string()).optional(),
  showsAttachments: z.boolean().optional(),
  /** While the website is away, when it was last heard from. */
  asOf: timeSchema.nullish(),
});

/** Null for a post with no account behind it, which has only a name. */
const authorIdSchema = z.string().nullable();

export const threadSchema = z.object({
  id: z.string(),
  categoryId: z.string(),
  title: z.string(),
  /** The first post is hidden, and the title with it: `title` reads "Title removed". */
  titleHidden: z.boolean(),
  authorId: authorIdSchema,
  authorName: z.string(),
  firstPostId: z.string(),
  /** The last post that is not hidden. */
  lastPostId: z.string(),
  lastPosterId: authorIdSchema,
  lastPosterName: z.string(),
  lastPostAt: timeSchema,
  postCount: z.number(),
  pinned: z.boolean(),
  locked: z.boolean(),
  /** Only the board's moderators are given a hidden thread. */
  hidden: z.boolean(),
  /** It awaits approval. Only its author and the board's moderators are given it. */
  pending: z.boolean(),
  unread: z.boolean(),
  following: z.boolean(),
});

export const categorySchema = boardSchema.extend({
  order: z.number(),
  threadCount: z.number(),
  /** Here or on a board below. */
  unread: z.boolean(),
  latestThread: threadSchema.nullable(),
});

const postBase = z.object({
  id: z.string(),
  threadId: z.string(),
  authorId: authorIdSchema,
  authorName: z.string(),
  /** Empty for everyone while the post is hidden: moderators read it among its versions. */
  body: z.string(),
  hidden: z.boolean(),
  createdAt: timeSchema,
  editedAt: timeSchema.nullable(),
});

/** Pass it to `nodesOf` to draw it. */
export const postSchema = postBase.extend({
  /** From 1, among the thread's posts that this member is given. Hidden ones keep their place. */
  position: z.number(),
  format: z.enum(POST_FORMATS),
  // The server makes the tree, so its nodes are not checked one by one.
  tree: z.array(z.any() as z.ZodType<MarkupNode>).nullable(),
  /** Rises with each edit. */
  version: z.number(),
  /** Its id on the website, by which a quote on the website's boards names it. */
  websiteId: z.string().nullable(),
  /** It awaits approval. Only its author and the board's moderators are given it. */
  pending: z.boolean(),
});

/** A post in a list of many threads. Its `body` is a short preview, without tags. */
export const recentPostSchema = postBase.extend({
  categoryId: z.string(),
  threadTitle: z.string(),
  titleHidden: z.boolean(),
});

export const threadPageSchema = z.object({
  board: boardSchema,
  thread: threadSchema,
  items: z.array(postSchema),
  /** The page's authors who have a rank or a group to show. */
  authors: z.array(
    z.object({ id: z.string(), rank: z.string().nullable(), group: groupSchema.nullable() }),
  ),
  /** On any page of the thread. */
  firstUnreadId: z.string().nullable(),
  page: z.number(),
  pageCount: z.number(),
});

export type Board = z.infer<typeof boardSchema>;
export type ForumCategory = z.infer<typeof categorySchema>;
export type ForumThread = z.infer<typeof threadSchema>;
export type ForumPost = z.infer<typeof postSchema>;
export type RecentPost = z.infer<typeof recentPostSchema>;
export type ThreadPage = z.infer<typeof threadPageSchema>;
