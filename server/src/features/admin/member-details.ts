import type { MemberDetails, ObservedBan } from '@rpg/contract/admin';

import { toIso, toIsoOrNull } from '../../core/clock';
import type { Store } from '../../core/db/store';
import { found } from '../../core/refusal';
import { toUser } from '../access/caller';
import { recordAudit } from '../audit/actions';
import { charactersOf } from '../characters/actions';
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
  adminId: string,
  userId: string,
  now: number,
): Promise<MemberDetails> {
  const { db } = store;
  const profile = found((await selectProfiles(db, [userId]))[0], 'The member');
  await store.write((tx) =>
    recordAudit(tx, { actorId: adminId, action: 'member.view', targetUserId: userId }),
  );
  return {
    user: toUser(profile, now),
    state: profile.state,
    online: (profile.seenAt ?? 0) > onlineSince(now),
    formerNames: await selectFormerUsernames(db, userId),
    characters: await charactersOf(db, userId, { withRemoved: true }),
    bans: (await selectObservedBans(db, userId)).map((row) => toBan(row, now)),
  };
}
