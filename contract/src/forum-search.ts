import { z } from 'zod';

import { httpCall } from './call';
import { recentPostSchema } from './forum-shapes';
import { externalIdSchema, listOf, pageQuery, storableSchema } from './shapes';

export const MAX_SEARCH_LENGTH = 100;

/** A text in pieces, in order. Those that match the search are to be marked. */
export const markedSchema = z.array(z.object({ text: z.string(), match: z.boolean() }));
export type MarkedText = z.infer<typeof markedSchema>;

/** `markedBody` is the part of the post around its first match. */
const searchResultSchema = recentPostSchema.extend({
  markedTitle: markedSchema,
  markedBody: markedSchema,
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchForum = httpCall({
  summary: "Posts that hold every word, newest first. A thread's title counts for its first post",
  method: 'GET',
  path: '/forum/search',
  access: 'member',
  query: pageQuery.extend({
    /** May be left out when an author is given. */
    q: storableSchema(MAX_SEARCH_LENGTH).default(''),
    /** The boards below it count too. */
    categoryId: externalIdSchema.optional(),
    authorId: externalIdSchema.optional(),
  }),
  answer: listOf(searchResultSchema),
});
