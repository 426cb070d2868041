import { type Expression, sql, type SqlBool } from 'kysely';

import type { Db, Dialect } from '../../core/db/store';
import { PIECE_SIZES, STANDING } from '../../core/db/tables/search';
import { PROFILE_COLUMNS } from '../access/caller';
import type { MemberSet } from './filters';
import { isUsernameStart, type Name, type Tier } from './ranking';

const LAST_CHARACTER = '\u{10FFFF}';
const NAME_COLUMNS = ['n.id', 'n.userId', 'n.standing', 'n.key'] as const;

export interface Search {
  db: Db;
  dialect: Dialect;
  /** A `searchKey`. Empty, it lists every username. */
  wanted: string;
  /** The kinds of name that the viewer may search by. */
  standings: number[];
  among: MemberSet | undefined;
  /** The same members as a condition on `users`, if there is one. */
  rowCondition?: Expression<SqlBool>;
}

/** Not LIKE, so that `%` and `_` are ordinary characters. */
function matches({ dialect, wanted }: Search, comparison: '> 0' | '> 1' = '> 0') {
  if (wanted === '') return sql<SqlBool>`"n"."standing" + 0 = ${sql.lit(STANDING.username)}`;
  const position = sql.raw(dialect === 'sqlite' ? 'instr' : 'strpos');
  return sql<SqlBool>`${position}("n"."key", ${wanted}) ${sql.raw(comparison)}`;
}

/** The longest indexed runs of characters, all of which a matching name holds. */
function piecesOf(wanted: string): string[] {
  const points = Array.from(wanted);
  const size = PIECE_SIZES.findLast((length) => length <= points.length) ?? 1;
  const pieces = points.slice(size - 1).map((_, at) => points.slice(at, at + size).join(''));
  return [...new Set(pieces)];
}

function namesInside(search: Search, after: Name | undefined) {
  const { db, dialect, wanted } = search;
  const pieces = piecesOf(wanted);
  if (dialect === 'postgres') {
    return db
      .selectFrom('searchNames as n')
      .where(matches(search, '> 1'))
      .where(sql<SqlBool>`"piecesOf"("n"."key") @> ${pieces}::text[]`)
      .where('n.id', '>', after?.id ?? 0)
      .orderBy('n.id');
  }
  const terms = pieces.map((piece) => Buffer.from(piece).toString('hex')).join(' ');
  // To SQLite a cross join fixes the order of the loops.
  return db
    .selectFrom(sql<{ rowid: number }>`"searchPieces"(${terms})`.as('p'))
    .crossJoin('searchNames as n')
    .whereRef('n.id', '=', 'p.rowid')
    .where(matches(search, '> 1'))
    .where('p.rowid', '>', sql<number>`cast(${after?.id ?? 0} as integer)`)
    .orderBy('p.rowid') as unknown as ReturnType<typeof namesStarting>;
}

const pastWholeMatches = ({ wanted }: Search) => ({
  key: wanted,
  id: Number.MAX_SAFE_INTEGER,
});

function namesStarting(search: Search, standing: number, after: Name | undefined) {
  const { key, id } = after ?? pastWholeMatches(search);
  return search.db
    .selectFrom('searchNames as n')
    .where('n.standing', '=', standing)
    .where(sql<SqlBool>`("n"."key", "n"."id") > (${key}, ${id})`)
    .where('n.key', '<', search.wanted + LAST_CHARACTER)
    .orderBy('n.key')
    .orderBy('n.id');
}

const namesEqual = ({ db, wanted, standings }: Search, after: Name | undefined) =>
  db
    .selectFrom('searchNames as n')
    .where('n.standing', 'in', standings)
    .where('n.key', '=', wanted)
    .where(sql<SqlBool>`("n"."standing", "n"."id") > (${after?.standing ?? 0}, ${after?.id ?? 0})`)
    .orderBy('n.standing')
    .orderBy('n.id');

function namesOfTier(search: Search, tier: Tier, after: Name | undefined) {
  if (tier.match === 'start') return namesStarting(search, tier.standing, after);
  return tier.match === 'whole' ? namesEqual(search, after) : namesInside(search, after);
}

/** Where it has no index, a filter only marks the rows, so that `limit` bounds the work however few pass. */
export async function selectTier(
  search: Search,
  tier: Tier,
  after: Name | undefined,
  limit: number,
) {
  const { among, rowCondition } = search;
  if (rowCondition && isUsernameStart(tier)) {
    const listed = await selectListed(
      search,
      rowCondition,
      after ?? pastWholeMatches(search),
      limit,
    );
    return listed.map((name) => ({ passes: true, ...name }));
  }
  // Not `exists`, for which PostgreSQL would hash the whole set on every read.
  const passes = among
    ? sql<SqlBool>`(select 1 from ${among} as "m" where "m"."id" = "n"."userId" limit 1) is not null`
    : sql<SqlBool>`true`;
  return namesOfTier(search, tier, after)
    .select(NAME_COLUMNS)
    .select(passes.as('passes'))
    .limit(limit)
    .execute();
}

/** Of those who meet a condition, the usernames that start as wanted, in order. */
export function selectListed(
  { db, dialect, wanted }: Search,
  condition: Expression<SqlBool>,
  after: Pick<Name, 'key' | 'id'> | undefined,
  limit: number,
): Promise<Name[]> {
  // The two are equal, but on PostgreSQL only the second sorts by its bytes.
  const key = sql.ref<string>(dialect === 'sqlite' ? 'users.searchKey' : 'n.key');
  return db
    .selectFrom('users')
    .crossJoin('searchNames as n')
    .select(NAME_COLUMNS)
    .whereRef('n.userId', '=', 'users.id')
    .where(sql<SqlBool>`"n"."standing" + 0 = ${sql.lit(STANDING.username)}`)
    .where(condition)
    .where(key, '>=', after?.key ?? '')
    .where(key, '<', wanted + LAST_CHARACTER)
    .where(sql<SqlBool>`(${key}, "n"."id") > (${after?.key ?? ''}, ${after?.id ?? 0})`)
    .orderBy(key)
    .orderBy('n.id')
    .limit(limit)
    .execute();
}

/**
 * A character whose account has not arrived belongs to nobody who could be listed.
 * `+ 0` keeps the planner on the index by member.
 */
export const selectMatchingNames = (
  search: Search,
  userIds: string[] | MemberSet,
): Promise<Name[]> =>
  search.db
    .selectFrom('users')
    .crossJoin('searchNames as n')
    .select(NAME_COLUMNS)
    .whereRef('n.userId', '=', 'users.id')
    .where('users.id', 'in', userIds)
    .where('users.state', '!=', 'erased')
    .where(matches(search))
    .where(sql<SqlBool>`"n"."standing" + 0 in (${sql.join(search.standings)})`)
    .execute();

export const selectNames = (db: Db, ids: number[]) =>
  db.selectFrom('searchNames').selectAll().where('id', 'in', ids).execute();

export const selectFormerUsernames = (db: Db, userId: string) =>
  db
    .selectFrom('searchNames')
    .select(['id', 'name', 'standing'])
    .where('userId', '=', userId)
    .where('characterId', '=', '')
    .execute()
    .then((rows) => rows.filter(({ standing }) => standing === STANDING.formerUsername))
    .then((rows) => rows.sort((a, b) => b.id - a.id).map(({ name }) => name));

export const selectProfiles = (db: Db, userIds: string[]) =>
  db
    .selectFrom('users')
    .leftJoin('presence', 'presence.userId', 'users.id')
    .select(PROFILE_COLUMNS)
    .select(['users.state', 'users.searchKey', 'users.mutedUntil', 'presence.seenAt'])
    .where('users.id', 'in', userIds)
    .execute();

export async function isMember({ db, among }: Search, id: string): Promise<boolean> {
  let query = db.selectFrom('users').select('id').where('id', '=', id);
  if (among)
    query = query.where((eb) =>
      eb.exists(eb.selectFrom(among.as('m')).select('m.id').where('m.id', '=', id)),
    );
  return (await query.where('state', '!=', 'erased').executeTakeFirst()) !== undefined;
}
