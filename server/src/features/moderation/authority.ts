import { can, mayActOn } from '@rpg/contract/groups';
import { notOnYourself } from '@rpg/contract/moderation';

import type { Db } from '../../core/db/store';
import { Refusal } from '../../core/refusal';
import { type Caller, toUser } from '../access/caller';
import {
  membersWhoMeet,
  requireAuthorityOver,
  type Rights,
  rightsFrom,
  rightsOf,
} from '../access/rights';
import { selectProfiles } from '../search/queries';

export const mayMute = (actor: Caller, userId: string, rights: Rights): boolean =>
  userId !== actor.id && !rights.fullAdmin && mayActOn(actor.rights, rights);

/** Only a full admin takes back what was done to themselves. */
export async function requireAuthorityToUndo(db: Db, actor: Caller, userId: string): Promise<void> {
  if (userId === actor.id && !actor.rights.fullAdmin)
    throw new Refusal('forbidden', notOnYourself());
  await requireAuthorityOver(db, actor, userId);
}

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
