import type { Generated } from 'kysely';

import type { Flag } from '../flag';

export interface ForumTables {
  threadCounts: { categoryId: string; threads: number };
  threads: {
    id: Generated<number>;
    categoryId: string;
    title: string;
    /** The title is hidden with the opening post. */
    titleHidden: Generated<Flag>;
    authorId: string;
    lastPostId: number;
    lastPosterId: string;
    lastPostAt: number;
    postCount: number;
  };
  posts: {
    id: Generated<number>;
    threadId: number;
    position: number;
    authorId: string;
    createdAt: number;
    editedAt: number | null;
    hiddenBy: string | null;
    body: string;
  };
}
