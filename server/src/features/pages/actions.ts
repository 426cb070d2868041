import type { AdminEntry } from '@rpg/contract/admin-list';

import type { Db } from '../../core/db/store';
import { isBanned } from '../access/caller';
import { onlineSince } from '../presence/queries';
import { selectAdmins } from './queries';

export async function adminList(db: Db, now: number): Promise<AdminEntry[]> {
  return (await selectAdmins(db))
    .filter((admin) => !isBanned(admin, now))
    .map(({ id, username, rank, seenAt }) => ({
      userId: id,
      name: username,
      rank: rank || 'Admin',
      online: seenAt !== null && seenAt > onlineSince(now),
    }))
    .sort((a, b) => Number(b.online) - Number(a.online));
}
