import type { PostFormat } from '@rpg/contract/markup/post';
import type { Generated, Selectable } from 'kysely';

import type { Flag } from '../flag';

/** The `authorId` of what has no account behind it. `guestName` then holds the name. */
export const NO_ACCOUNT = '';

/** A post's `sequence` is close to its time in milliseconds, multiplied by this. */
export const SEQUENCE_PER_MS = 100;

/** The `pending` of a post that the website has removed, which not even its author is given. */
export const WITHDRAWN = 2;

export interface ForumTables {
  /** Of the threads that are neither hidden nor awaiting approval. */
  threadCounts: { categoryId: string; threads: number };
  threads: {
    id: Generated<number>;
    /** Its id at the source of its board, when that is not ours. */
    externalId: string | null;
    categoryId: string;
    title: string;
    authorId: string;
    guestName: string | null;
    /** 0 when not pinned. A higher number comes first. */
    pinned: Generated<number>;
    /** It is pinned on every board of its source. */
    global: Generated<Flag>;
    /** Nodes as JSON, which are drawn above the first post. */
    poll: string | null;
    locked: Generated<Flag>;
    hiddenBy: string | null;
    // The rest follows from the thread's posts.
    /** The title is hidden with the first post. */
    titleHidden: Generated<Flag>;
    firstPostId: Generated<number>;
    /** The last post that is neither hidden nor pending, or else the first post. */
    lastPostId: number;
    lastSequence: Generated<number>;
    lastPosterId: string;
    lastGuestName: string | null;
    lastPostAt: number;
    /** Leaves out pending posts, so 0 means that the thread awaits approval. */
    postCount: number;
  };
  posts: {
    id: Generated<number>;
    externalId: string | null;
    threadId: number;
    /**
     * Its unique place in the order of the whole forum. Posts written here
     * take odd numbers, and leave the even ones to imports.
     */
    sequence: number;
    authorId: string;
    guestName: string | null;
    createdAt: number;
    editedAt: number | null;
    version: Generated<number>;
    hiddenBy: string | null;
    /** 1 while it awaits approval. */
    pending: Generated<Flag | typeof WITHDRAWN>;
    body: string;
    format: Generated<PostFormat>;
    /** As JSON, when another forum has parsed the body. */
    tree: string | null;
    /** Null for a post from 1.0.0, whose body has no tags. */
    preview: string | null;
  };
  /** The texts that edits replaced. */
  postVersions: {
    postId: number;
    version: number;
    writtenAt: number;
    format: PostFormat;
    body: string;
  };
  /** Where they were, so that deleting a post does not keep its reports from the moderators. */
  deletedPosts: { id: number; threadId: number; categoryId: string };
  /** `through` is the sequence of the last post read. */
  threadReads: { userId: string; threadId: number; through: number };
  /** An empty `categoryId` stands for every board. */
  boardReads: { userId: string; categoryId: string; through: number };
  /** Marks that the website has yet to hear of. `target` is our id, or empty for every board. */
  outgoingReads: { userId: string; kind: 'thread' | 'board'; target: string; through: number };
  threadFollows: { userId: string; threadId: number };
  /** The posts whose row in `postTerms` is due to be made again. */
  postsToIndex: { sequence: number };
  /** What a post is found by, separated by spaces. */
  postTerms: { sequence: number; terms: string };
}

export type ThreadRow = Selectable<ForumTables['threads']>;
export type PostRow = Selectable<ForumTables['posts']>;
