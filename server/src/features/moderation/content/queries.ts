import type { PublicKind } from '@rpg/contract/moderation';

import type { Db } from '../../../core/db/store';
import type { Caller } from '../../access/caller';
import { readableMessages } from '../../chat/moderation';
import { reportablePosts } from '../../forum/reading/queries';

export interface ContentRow {
  id: number;
  authorId: string;
  text: string;
  createdAt: number;
  hiddenBy: string | null;
  /** Of a chat message. */
  channel?: string;
  /** These three belong to posts. */
  threadId?: number;
  title?: string;
  firstPostId?: number;
}

/** Chat messages or posts in one shape. Both databases flatten the subquery. */
export const readableContent = (db: Db, viewer: Caller, kind: PublicKind) =>
  db.selectFrom(
    kind === 'chat'
      ? readableMessages(db, viewer).$castTo<ContentRow>().as('content')
      : reportablePosts(db, viewer.boards).$castTo<ContentRow>().as('content'),
  );

export const selectContent = (db: Db, viewer: Caller, kind: PublicKind, id: number) =>
  readableContent(db, viewer, kind).selectAll().where('id', '=', id).executeTakeFirst();

export async function selectReadableIds(db: Db, viewer: Caller, kind: PublicKind, ids: number[]) {
  if (ids.length === 0) return [];
  const readable = readableContent(db, viewer, kind).select('id').where('id', 'in', ids);
  return (await readable.execute()).map(({ id }) => id);
}

export async function selectReadableThreadIds(db: Db, viewer: Caller, ids: number[]) {
  if (ids.length === 0) return [];
  const readable = readableContent(db, viewer, 'post')
    .select('threadId')
    .distinct()
    .where('threadId', 'in', ids);
  return (await readable.execute()).flatMap(({ threadId }) => threadId ?? []);
}

interface ContentQuery {
  kind: PublicKind;
  authorId: string;
  before: number;
  limit: number;
}

const byAuthor = (db: Db, viewer: Caller, { kind, authorId, before, limit }: ContentQuery) =>
  readableContent(db, viewer, kind)
    .where('authorId', '=', authorId)
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(limit);

export const selectContentBy = (db: Db, viewer: Caller, query: ContentQuery) =>
  byAuthor(db, viewer, query).selectAll().execute();

export const selectVisible = (db: Db, viewer: Caller, query: ContentQuery) =>
  byAuthor(db, viewer, query).select(['id', 'createdAt']).where('hiddenBy', 'is', null).execute();
