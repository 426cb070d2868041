import { z } from 'zod';

import { httpCall } from './call';
import { phrase } from './phrase';
import { listOf, pageQuery, storableSchema } from './shapes';
import { userSchema } from './user';

export const SEARCH_PAGE_SIZE = 30;
export const SEARCH_MAX_LENGTH = 200;

export const MEMBER_FILTERS = ['admins', 'banned', 'muted', 'adLocked', 'online'] as const;
export type MemberFilter = (typeof MEMBER_FILTERS)[number];

const memberHitSchema = userSchema.extend({
  online: z.boolean(),
  muted: z.boolean(),
  /** False once the account has disappeared from its source. */
  active: z.boolean(),
  /** What matched, when it was not the present username. */
  match: z
    .object({
      kind: z.enum(['id', 'username', 'character']),
      text: z.string(),
      former: z.boolean(),
    })
    .nullable(),
});

export type MemberHit = z.infer<typeof memberHitSchema>;

export const searchMembers = httpCall({
  summary:
    'Find members by id or any part of a present or former username, and with `characters` by character name',
  method: 'GET',
  path: '/admin/users',
  access: ['members'],
  query: pageQuery.extend({
    q: storableSchema(SEARCH_MAX_LENGTH).default(''),
    filter: z.enum(MEMBER_FILTERS).optional(),
  }),
  answer: listOf(memberHitSchema),
});

const characterHitSchema = z.object({ id: z.string(), name: z.string(), former: z.boolean() });
export type CharacterHit = z.infer<typeof characterHitSchema>;

export const searchCharacters = httpCall({
  summary: "Find each member's best matching character by any part of a present or former name",
  method: 'GET',
  path: '/admin/character-search',
  access: ['characters'],
  query: pageQuery.extend({ q: storableSchema(SEARCH_MAX_LENGTH).default('') }),
  answer: listOf(characterHitSchema),
});

export const resultsChanged = phrase(
  'search.resultsChanged',
  'The results have changed. Search again.',
);
