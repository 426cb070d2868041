import { accountBanned, type Ban } from '@rpg/contract/session';
import { sql, type SqlBool } from 'kysely';

import { toIsoOrNull } from '../../core/clock';
import type { UserRow } from '../../core/db/tables/accounts';
import { Refusal } from '../../core/refusal';
import type { Secrets } from '../../core/secrets';
import { signToken } from './tokens';

/** The source's ban and the app's own. */
export const BAN_COLUMNS = [
  'users.banned',
  'users.banReason',
  'users.banUntil',
  'users.appBanReason',
  'users.appBanUntil',
] as const;

export type BanColumns = Pick<
  UserRow,
  'banned' | 'banReason' | 'banUntil' | 'appBanReason' | 'appBanUntil'
>;

export interface BanClaims {
  sub: string;
  /** When the ban was met, in milliseconds. */
  at: number;
}

/** Of two bans in force, the one that ends later. */
export function banOf(user: BanColumns, now: number): Ban | null {
  const ownEnd = user.appBanReason === null ? 0 : (user.appBanUntil ?? Infinity);
  const sourceEnd = user.banned === 1 ? (user.banUntil ?? Infinity) : 0;
  if (Math.max(ownEnd, sourceEnd) <= now) return null;
  return ownEnd > sourceEnd
    ? { reason: user.appBanReason, until: toIsoOrNull(user.appBanUntil) }
    : { reason: user.banReason, until: toIsoOrNull(user.banUntil) };
}

export const isBanned = (user: BanColumns, now: number): boolean => banOf(user, now) !== null;

/** `isBanned` as a condition on `users`. Each half matches a partial index. */
export const bannedCondition = (now: number) => sql<SqlBool>`(
  ("banned" = 1 and coalesce("banUntil", ${now + 1}) > ${now})
  or ("appBanReason" is not null and coalesce("appBanUntil", ${now + 1}) > ${now}))`;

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
