import type { Me } from '@rpg/contract/session';
import type { User } from '@rpg/contract/user';

import { toIso, toIsoOrNull } from '../../core/clock';
import type { UserRow } from '../../core/db/tables/accounts';
import { Refusal } from '../../core/refusal';
import type { GroupSettings } from '../../core/settings/groups';
import { GROUP_IDS } from './groups/queries';
import { requireRight, type RightsColumns, rightsFrom, type RightsHolder, roleOf } from './rights';

type BanColumns = Pick<UserRow, 'banned' | 'banReason' | 'banUntil'>;

/** The columns that `toUser` needs. */
export const PROFILE_COLUMNS = [
  'users.id',
  'users.username',
  'users.role',
  'users.rank',
  'users.registeredAt',
  'users.lastLoginAt',
  'users.banned',
  'users.banReason',
  'users.banUntil',
  'users.adblockFlag',
  GROUP_IDS,
] as const;

export type ProfileRow = BanColumns &
  RightsColumns &
  Pick<UserRow, 'id' | 'username' | 'rank' | 'registeredAt' | 'lastLoginAt' | 'adblockFlag'>;

/** A member who has passed the gate, as the database holds them at this moment. */
export interface Caller
  extends ProfileRow, RightsHolder, Pick<UserRow, 'adExemptUntil' | 'mutedUntil' | 'muteReason'> {
  sessionId: string;
  slotBlocked: number;
}

export const isBanned = (
  { banned, banUntil }: Omit<BanColumns, 'banReason'>,
  now: number,
): boolean => banned === 1 && (banUntil === null || banUntil > now);

export function refuseIfBanned(user: BanColumns, now: number): void {
  if (!isBanned(user, now)) return;
  throw new Refusal('banned', 'This account is banned.', {
    banReason: user.banReason,
    banUntil: toIsoOrNull(user.banUntil),
  });
}

export const requireAdmin = (caller: Caller): void => requireRight(caller, 'admin');

export function toUser(row: ProfileRow, now: number, groups: GroupSettings = new Map()): User {
  const banned = isBanned(row, now);
  return {
    id: row.id,
    username: row.username,
    role: roleOf(rightsFrom(row, groups)),
    rank: row.rank,
    registeredAt: toIsoOrNull(row.registeredAt),
    lastLoginAt: toIsoOrNull(row.lastLoginAt),
    banned,
    banReason: banned ? row.banReason : null,
    banUntil: banned ? toIsoOrNull(row.banUntil) : null,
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
