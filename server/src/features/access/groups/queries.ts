import { sql } from 'kysely';

import { type Params, prepared } from '../../../core/db/prepared';
import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';
import type { GroupSource } from '../../../core/db/tables/groups';

/** No id holds a control character. */
export const GROUP_SEPARATOR = '\n';

/** A column for any query on `users`: the member's group ids in one text, or null. */
export const GROUP_IDS = sql<string | null>`(
  select string_agg("groupId", ${sql.lit(GROUP_SEPARATOR)}) from "memberGroups"
  where "memberGroups"."userId" = "users"."id")`.as('groupIds');

export const selectRolesAndGroups = prepared((db, param: Params<{ ids: string[] }>) =>
  db.selectFrom('users').select(['id', 'role', GROUP_IDS]).where(param.among('id', 'ids')),
);

export const selectMemberships = (db: Db, source: GroupSource, userIds: string[]) =>
  db
    .selectFrom('memberGroups')
    .select(['userId', 'groupId'])
    .where('userId', 'in', userIds)
    .where('source', '=', source)
    .execute();

export const deleteMemberships = (db: Db, source: GroupSource, userIds: string[]) =>
  db
    .deleteFrom('memberGroups')
    .where('userId', 'in', userIds)
    .where('source', '=', source)
    .execute();

export const insertMemberships = (db: Db, rows: Schema['memberGroups'][]) =>
  db.insertInto('memberGroups').values(rows).execute();

export const selectDetails = prepared((db, param: Params<{ ids: string[] }>) =>
  db.selectFrom('groupDetails').selectAll().where(param.among('id', 'ids')),
);

export const selectDetailsFrom = (db: Db, source: GroupSource) =>
  db.selectFrom('groupDetails').selectAll().where('source', '=', source).execute();

export const deleteDetails = (db: Db, source: GroupSource) =>
  db.deleteFrom('groupDetails').where('source', '=', source).execute();

export const insertDetails = (db: Db, rows: Schema['groupDetails'][]) =>
  db.insertInto('groupDetails').values(rows).execute();

/** The ids of the full admins, and of the members of these groups. */
export function adminsAndMembersOf(db: Db, groupIds: string[]) {
  // A literal, as a partial index is not chosen for a bound parameter.
  const admins = db.selectFrom('users').select('id').where('role', '=', sql.lit('admin'));
  if (groupIds.length === 0) return admins;
  return admins.union(
    db.selectFrom('memberGroups').select('userId as id').where('groupId', 'in', groupIds),
  );
}
