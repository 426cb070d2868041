import { sql } from 'kysely';

import type { Db } from '../../core/db/store';
import { STANDING } from '../../core/db/tables/search';

const usernames = (db: Db) =>
  db
    .selectFrom('searchNames')
    .select(['name', 'key'])
    .where('standing', 'in', [STANDING.username, STANDING.formerUsername]);

export const selectNamesOf = (db: Db, userId: string) =>
  usernames(db).where('userId', '=', userId).execute();

export const selectNamesakes = (db: Db, userId: string, key: string) =>
  usernames(db).where('key', '=', key).where('userId', '<>', userId).execute();

export const selectPostIdsOf = (db: Db, authorId: string) =>
  db.selectFrom('posts').select('id').where('authorId', '=', authorId).execute();

export const selectPostIdsFrom = (db: Db, from: number, limit: number) =>
  db.selectFrom('posts').select('id').where('id', '>=', from).orderBy('id').limit(limit).execute();

const mayQuote = (column: string) => sql<boolean>`lower(${sql.ref(column)}) like '%[quote%'`;

/** The present and earlier texts of our own posts within a range of ids. */
export function selectQuotingTexts(db: Db, from: number, through: number) {
  const own = db
    .selectFrom('posts')
    .where('id', '>=', from)
    .where('id', '<=', through)
    .where('externalId', 'is', null)
    .where('posts.format', '=', 'bbcode');
  const earlier = own
    .innerJoin('postVersions', 'postId', 'id')
    .select(['id', 'postVersions.version', 'postVersions.body'])
    .where(mayQuote('postVersions.body'));
  return own.select(['id', 'version', 'body']).where(mayQuote('body')).unionAll(earlier).execute();
}

export async function updateText(db: Db, text: { id: number; version: number; body: string }) {
  const { id, version, body } = text;
  await db
    .updateTable('posts')
    .set({ body })
    .where((posts) => posts.and({ id, version }))
    .execute();
  await db
    .updateTable('postVersions')
    .set({ body })
    .where((versions) => versions.and({ postId: id, version }))
    .execute();
}

export const selectQuotingFilings = (db: Db) =>
  db
    .selectFrom('reportFilings')
    .innerJoin('reports', 'reports.id', 'reportId')
    .select(['reportFilings.id', 'text'])
    .where('kind', '=', 'post')
    .where(mayQuote('text'))
    .execute();

export const updateFiling = (db: Db, id: number, text: string) =>
  db.updateTable('reportFilings').set({ text }).where('id', '=', id).execute();
