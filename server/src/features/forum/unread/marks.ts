import { type Expression, expressionBuilder, sql } from 'kysely';

import type { Schema } from '../../../core/db/schema';
import { SEQUENCE_PER_MS } from '../../../core/db/tables/forum';

export const ALL_BOARDS = '';

const eb = expressionBuilder<Schema, 'threads'>();

/** The sequence through which a member has read all of a board. What came before they joined counts as read. */
export const boardMark = (userId: Expression<string>, categoryId: Expression<string>) =>
  sql<number>`(select max("through") from (
    select ${sql.lit(SEQUENCE_PER_MS)} * case
      when "registeredAt" < "firstSeenAt" then "registeredAt" else "firstSeenAt" end as "through"
    from "users" where "users"."id" = ${userId}
    union all
    select "through" from "boardReads" where "boardReads"."userId" = ${userId}
      and ("boardReads"."categoryId" = ${sql.lit(ALL_BOARDS)} or "boardReads"."categoryId" = ${categoryId})
  ) as "reads")`;

const ownRow = (table: 'threadReads' | 'threadFollows', userId: Expression<string>) =>
  eb
    .selectFrom(`${table as 'threadReads'} as own`)
    .where('own.userId', '=', userId)
    .whereRef('own.threadId', '=', 'threads.id');

/** For a query on `threads`: how far the member has read each, given their mark on its board. */
export const readThrough = (userId: Expression<string>, mark: Expression<number>) =>
  sql<number>`coalesce(${ownRow('threadReads', userId).select('own.through').where('own.through', '>', mark)}, ${mark})`;

export const isUnread = (userId: Expression<string>, mark: Expression<number>) =>
  eb('threads.lastSequence', '>', readThrough(userId, mark));

export const isFollowed = (userId: Expression<string>) =>
  eb.exists(ownRow('threadFollows', userId).select('own.threadId'));
