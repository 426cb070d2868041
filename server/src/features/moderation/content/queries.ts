import type { PublicKind } from '@rpg/contract/moderation';
import { sql } from 'kysely';

import type { Db } from '../../../core/db/store';

const publicChat = (db: Db) =>
  db
    .selectFrom('chatMessages')
    .select(['id', 'authorId', 'text', 'createdAt', 'blockedBy as hiddenBy'])
    .select([
      sql<number | null>`null`.as('threadId'),
      sql<string | null>`null`.as('title'),
      sql<number | null>`null`.as('position'),
    ])
    .where('channel', '=', 'public');

const posts = (db: Db) =>
  db
    .selectFrom('posts')
    .innerJoin('threads', 'threads.id', 'posts.threadId')
    .select(['posts.id', 'posts.authorId', 'body as text', 'createdAt', 'hiddenBy'])
    .select(['threadId', 'title', 'position'])
    .$castTo<ContentRow>();

export interface ContentRow {
  id: number;
  authorId: string;
  text: string;
  createdAt: number;
  hiddenBy: string | null;
  threadId: number | null;
  title: string | null;
  position: number | null;
}

/** Chat messages and posts in one shape. Both databases flatten the subquery. */
const contents = (db: Db, kind: PublicKind) =>
  db.selectFrom((kind === 'chat' ? publicChat(db).$castTo<ContentRow>() : posts(db)).as('w'));

const byAuthor = (db: Db, kind: PublicKind, authorId: string, before: number) =>
  contents(db, kind)
    .where('authorId', '=', authorId)
    .where('id', '<', before)
    .orderBy('id', 'desc');

export const selectContent = (db: Db, kind: PublicKind, id: number) =>
  contents(db, kind).selectAll().where('id', '=', id).executeTakeFirst();

interface ContentQuery {
  kind: PublicKind;
  authorId: string;
  before: number;
  limit: number;
}

export const selectContentBy = (db: Db, { kind, authorId, before, limit }: ContentQuery) =>
  byAuthor(db, kind, authorId, before).selectAll().limit(limit).execute();

export const selectVisible = (db: Db, { kind, authorId, before, limit }: ContentQuery) =>
  byAuthor(db, kind, authorId, before)
    .select(['id', 'createdAt'])
    .where('hiddenBy', 'is', null)
    .limit(limit)
    .execute();
