import type { Me } from '@rpg/contract/session';
import type { User } from '@rpg/contract/user';

import { toIso, toIsoOrNull } from '../../core/clock';
import type { UserRow } from '../../core/db/tables/accounts';
import type { GroupSettings } from '../../core/settings/groups';
import { BAN_COLUMNS, type BanColumns, banOf } from './bans';
import type { BoardAccess } from './boards/board-access';
import { GROUP_IDS } from './groups/queries';
import { type RightsColumns, rightsFrom, type RightsHolder, roleOf } from './rights';

/** The columns that `toUser` needs. */
export const PROFILE_COLUMNS = [
  'users.id',
  'users.username',
  'users.role',
  'users.rank',
  'users.registeredAt',
  'users.lastLoginAt',
  ...BAN_COLUMNS,
  'users.adblockFlag',
  GROUP_IDS,
] as const;

type ProfileRow = BanColumns &
  RightsColumns &
  Pick<UserRow, 'id' | 'username' | 'rank' | 'registeredAt' | 'lastLoginAt' | 'adblockFlag'>;

/** A member who has passed the gate, as the database holds them at this moment. */
export interface Caller
  extends ProfileRow, RightsHolder, Pick<UserRow, 'adExemptUntil' | 'mutedUntil' | 'muteReason'> {
  sessionId: string;
  boards: BoardAccess;
  slotBlocked: number;
  termsAcceptedAt: number | null;
  restrictions: string;
  rightsClass: string | null;
}

export function toUser(row: ProfileRow, now: number, groups: GroupSettings): User {
  const ban = banOf(row, now);
  return {
    id: row.id,
    username: row.username,
    role: roleOf(rightsFrom(row, groups)),
    rank: row.rank,
    registeredAt: toIsoOrNull(row.registeredAt),
    lastLoginAt: toIsoOrNull(row.lastLoginAt),
    banned: ban !== null,
    banReason: ban?.reason ?? null,
    banUntil: ban?.until ?? null,
    adblockFlag: row.adblockFlag === 1,
  };
}

export const muteOf = (
  { mutedUntil, muteReason }: Pick<Caller, 'mutedUntil' | 'muteReason'>,
  now: number,
): Me['mute'] =>
  mutedUntil !== null && mutedUntil > now
    ? { until: toIso(mutedUntil), reason: muteReason ?? '' }
    : null;

/** Whether the lock, when enforced, applies to this session. */
export const runsAdBlocker = (caller: Caller, now: number): boolean =>
  (caller.adblockFlag === 1 || caller.slotBlocked === 1) && (caller.adExemptUntil ?? 0) <= now;
