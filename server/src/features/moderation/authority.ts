import { can, mayActOn } from '@rpg/contract/groups';

import type { Db } from '../../core/db/store';
import { type Caller, toUser } from '../access/caller';
import { membersWhoMeet, type Rights, rightsFrom, rightsOf } from '../access/rights';
import { selectProfiles } from '../search/queries';

export const mayMute = (actor: Caller, userId: string, rights: Rights): boolean =>
  userId !== actor.id && !rights.fullAdmin && mayActOn(actor.rights, rights);

/** Whether this member moderates and nobody else could close a report about them. */
export async function handlesOwnReports(
  db: Db,
  { groupSettings }: Caller,
  userId: string,
  now: number,
): Promise<boolean> {
  const rights = await rightsOf(db, groupSettings, userId);
  if (!can(rights, 'moderate')) return false;
  const moderators = await membersWhoMeet(db, groupSettings, ['moderate']).execute();
  const profiles = await selectProfiles(
    db,
    moderators.map(({ id }) => id),
  );
  return !profiles.some(
    (other) =>
      other.id !== userId &&
      other.state === 'active' &&
      !toUser(other, now, groupSettings).banned &&
      mayActOn(rightsFrom(other, groupSettings), rights),
  );
}
