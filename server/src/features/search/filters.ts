import type { MemberFilter } from '@rpg/contract/search';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';
import { banConditions } from '../access/bans';
import { onlineSince } from '../presence/queries';

export type MemberSet = SelectQueryBuilder<Schema, never, { id: string }>;

// Each condition reads a partial index, and must hold literals for the planner to see that.

/** The filters that a member's own row decides. */
type RowFilter = Exclude<MemberFilter, 'admins' | 'online'>;

/** A member who meets any of these passes the filter. */
const conditionsOf = (filter: RowFilter, now: number): Expression<SqlBool>[] =>
  ({
    banned: banConditions(now),
    muted: [sql<SqlBool>`"mutedUntil" > ${now}`],
    adLocked: [sql<SqlBool>`"adblockFlag" = 1 and coalesce("adExemptUntil", 0) <= ${now}`],
  })[filter];

/** Someone with two bans is in it twice. */
export function memberSet(db: Db, filter: Exclude<MemberFilter, 'admins'>, now: number): MemberSet {
  if (filter === 'online') {
    return db.selectFrom('presence').select('userId as id').where('seenAt', '>', onlineSince(now));
  }
  return conditionsOf(filter, now)
    .map((condition) => db.selectFrom('users').select('id').where(condition))
    .reduce((all, part) => all.unionAll(part));
}

/** The conditions of the indexes that hold each filter's members in the order of their names. */
const LISTED: Record<RowFilter, string> = {
  banned: '("banned" = 1 or "appBanReason" is not null or "gameBanReason" is not null)',
  muted: '"mutedUntil" is not null',
  adLocked: '"adblockFlag" = 1',
};

/** The filter as one condition on `users`, where it can be one. */
export const rowConditionOf = (filter: MemberFilter | undefined, now: number) =>
  filter && filter !== 'admins' && filter !== 'online'
    ? sql<SqlBool>`(${sql.join(conditionsOf(filter, now), sql` or `)}) and ${sql.raw(LISTED[filter])}`
    : undefined;

export async function countMembers(db: Db, members: MemberSet): Promise<number> {
  const counted = db.selectFrom(members.as('m')).select(db.fn.countAll<number>().as('count'));
  return (await counted.executeTakeFirstOrThrow()).count;
}
