import { accountBanned, type Ban } from '@rpg/contract/session';
import { sql, type SqlBool } from 'kysely';

import { toIsoOrNull } from '../../core/clock';
import type { UserRow } from '../../core/db/tables/accounts';
import { Refusal } from '../../core/refusal';
import type { Secrets } from '../../core/secrets';
import { signToken } from './tokens';

/** The source's ban, the app's own and the game's. */
export const BAN_COLUMNS = [
  'users.banned',
  'users.banReason',
  'users.banUntil',
  'users.appBanReason',
  'users.appBanUntil',
  'users.gameBanReason',
  'users.gameBanUntil',
] as const;

export type BanColumns = Pick<
  UserRow,
  | 'banned'
  | 'banReason'
  | 'banUntil'
  | 'appBanReason'
  | 'appBanUntil'
  | 'gameBanReason'
  | 'gameBanUntil'
>;

export interface BanClaims {
  sub: string;
  /** When the ban was met, in milliseconds. */
  at: number;
}

/** Of the bans in force, the one that ends last. */
export function banOf(user: BanColumns, now: number): Ban | null {
  const bans = [
    { given: user.banned === 1, reason: user.banReason, until: user.banUntil },
    { given: user.appBanReason !== null, reason: user.appBanReason, until: user.appBanUntil },
    {
      given: user.gameBanReason !== null,
      reason: user.gameBanReason || null,
      until: user.gameBanUntil,
    },
  ];
  const ends = bans.map(({ given, until }) => (given ? (until ?? Infinity) : 0));
  const end = Math.max(...ends);
  if (end <= now) return null;
  const { reason, until } = bans[ends.indexOf(end)]!;
  return { reason, until: toIsoOrNull(until) };
}

export const isBanned = (user: BanColumns, now: number): boolean => banOf(user, now) !== null;

/** The parts of `isBanned` as conditions on `users`. Each matches a partial index. */
export const banConditions = (now: number) => [
  sql<SqlBool>`("banned" = 1 and coalesce("banUntil", ${now + 1}) > ${now})`,
  sql<SqlBool>`("appBanReason" is not null and coalesce("appBanUntil", ${now + 1}) > ${now})`,
  sql<SqlBool>`("gameBanReason" is not null and coalesce("gameBanUntil", ${now + 1}) > ${now})`,
];

/** A key of its own, so that a ban's token never passes for a session's. */
export const banKeyOf = ({ sessionKey }: Secrets): string => `ban:${sessionKey}`;

export function refuseIfBanned(
  user: BanColumns & Pick<UserRow, 'id'>,
  now: number,
  secrets: Secrets,
): void {
  const ban = banOf(user, now);
  if (!ban) return;
  throw new Refusal('banned', accountBanned(), {
    banReason: ban.reason,
    banUntil: ban.until,
    banToken: signToken(banKeyOf(secrets), { sub: user.id, at: now } satisfies BanClaims),
  });
}
