import type { Db } from '../../core/db/store';
import type { GroupSettings } from '../../core/settings/groups';
import { BAN_COLUMNS } from '../access/bans';
import { GROUP_IDS } from '../access/groups/queries';
import { membersWhoMeet } from '../access/rights';

export const selectStaff = (db: Db, groups: GroupSettings) =>
  db
    .selectFrom('users')
    .leftJoin('presence', 'presence.userId', 'users.id')
    .select([
      'users.id',
      'username',
      'role',
      'rank',
      'presence.seenAt',
      'presence.hidden',
      GROUP_IDS,
    ])
    .select(BAN_COLUMNS)
    .where('users.id', 'in', membersWhoMeet(db, groups, 'staff'))
    .where('state', '=', 'active')
    .orderBy('nameKey')
    .execute();
