import { type AdminEntry, adminRank, staffRank } from '@rpg/contract/admin-list';
import { codedOf, textOf } from '@rpg/contract/phrase';

import type { Db } from '../../core/db/store';
import type { GroupSettings } from '../../core/settings/groups';
import { isBanned } from '../access/bans';
import { lookUpGroups } from '../access/groups/views';
import { NO_RIGHTS, rightsFrom } from '../access/rights';
import { onlineSince } from '../presence/queries';
import { selectStaff } from './queries';

/** The same for every reader, so it names no hidden group. */
export async function adminList(
  db: Db,
  settings: GroupSettings,
  now: number,
): Promise<AdminEntry[]> {
  const staff = (await selectStaff(db, settings)).filter((row) => !isBanned(row, now));
  const show = await lookUpGroups(db, settings, NO_RIGHTS, [...settings.keys()]);
  return staff
    .map((row) => {
      const { fullAdmin, groups: ids } = rightsFrom(row, settings);
      const groups = show(ids);
      const staffGroup = groups.find(({ id }) => settings.get(id)?.permissions.length);
      const rank = row.rank || (fullAdmin ? adminRank() : (staffGroup?.title ?? staffRank()));
      return {
        userId: row.id,
        name: row.username,
        rank: textOf(rank),
        rankPhrase: codedOf(rank),
        groups,
        online: !row.hidden && row.seenAt !== null && row.seenAt > onlineSince(now),
      };
    })
    .sort((a, b) => Number(b.online) - Number(a.online));
}
