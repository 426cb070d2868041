import type { MemberDetails, ObservedBan } from '@rpg/contract/admin';
import { can, mayActOn } from '@rpg/contract/groups';
import { memberNotFound } from '@rpg/contract/refusal';

import { toIso, toIsoOrNull } from '../../core/clock';
import type { Store } from '../../core/db/store';
import { found } from '../../core/refusal';
import { type Caller, toUser } from '../access/caller';
import { lookUpGroups } from '../access/groups/views';
import { rightsFrom } from '../access/rights';
import { recordAudit } from '../audit/actions';
import { charactersOf } from '../characters/actions';
import { mayMute } from '../moderation/authority';
import { onlineSince } from '../presence/queries';
import { selectFormerUsernames, selectProfiles } from '../search/queries';
import { selectObservedBans } from './queries';

type BanRow = Awaited<ReturnType<typeof selectObservedBans>>[number];

function toBan({ id, reason, until, seenAt, liftedAt }: BanRow, now: number): ObservedBan {
  // A website often clears a ban's flag some time after the ban has run out.
  const ranOut = until !== null && until <= (liftedAt ?? now);
  return {
    id: String(id),
    reason,
    until: toIsoOrNull(until),
    seenAt: toIso(seenAt),
    liftedAt: toIsoOrNull(liftedAt),
    state: ranOut ? 'expired' : liftedAt === null ? 'inForce' : 'lifted',
  };
}

/** The opening is on disk before anything is shown. */
export async function openMemberDetails(
  store: Store,
  viewer: Caller,
  userId: string,
  now: number,
): Promise<MemberDetails> {
  const { db } = store;
  const profile = found((await selectProfiles(db, [userId]))[0], memberNotFound);
  await store.write((tx) =>
    recordAudit(tx, { actorId: viewer.id, action: 'member.view', targetUserId: userId }),
  );
  const rights = rightsFrom(profile, viewer.groupSettings);
  const showGroups = await lookUpGroups(db, viewer.groupSettings, viewer.rights, rights.groups);
  return {
    user: toUser(profile, now, viewer.groupSettings),
    state: profile.state,
    online: (profile.seenAt ?? 0) > onlineSince(now),
    groups: showGroups(rights.groups),
    formerNames: await selectFormerUsernames(db, userId),
    canAct: mayActOn(viewer.rights, rights),
    canBeMuted: mayMute(viewer, userId, rights),
    characters: can(viewer.rights, 'characters')
      ? await charactersOf(db, userId, { withRemoved: true })
      : [],
    bans: (await selectObservedBans(db, userId)).map((row) => toBan(row, now)),
  };
}
