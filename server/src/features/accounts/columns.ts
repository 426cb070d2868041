import { createHmac } from 'node:crypto';

import type { AccountRecord } from '@rpg/contract/accounts';
import { cleanText, nameKey, searchKey, TEXT_LIMITS, textProblem } from '@rpg/contract/text';
import { DELETED_MEMBER_NAME } from '@rpg/contract/user';

import { DAY, fromIsoOrNull } from '../../core/clock';
import { toFlag } from '../../core/db/flag';
import type { AccountOrigin, UserRow } from '../../core/db/tables/accounts';

export interface Feed {
  source: AccountOrigin;
  asOf: number;
  fingerprintKey: string;
}

/** Its names are unchecked. `passwordMark` stands in for a password that only the website checks. */
export type FedAccount = AccountRecord & { passwordMark?: string | null };

export function fingerprintOf({ password, passwordMark }: FedAccount, key: string): string | null {
  const mark = password?.hash ?? passwordMark;
  return mark ? createHmac('sha256', key).update(mark).digest('base64url') : null;
}

/** Why the record's names cannot be used, or null. */
export function nameProblem({ username, displayName }: FedAccount): string | null {
  const problem = textProblem(username, TEXT_LIMITS.username);
  if (problem) return `username: ${problem}`;
  const shownProblem = displayName && textProblem(displayName, TEXT_LIMITS.username);
  if (shownProblem) return `displayName: ${shownProblem}`;
  const isReserved = nameKey(displayName || username) === nameKey(DELETED_MEMBER_NAME);
  return isReserved ? 'username: This name stands for erased members.' : null;
}

/** Whether the source has given this id to someone who registered after we first saw its holder. */
export function isAnotherPerson({ registeredAt }: FedAccount, held: UserRow): boolean {
  const registered = fromIsoOrNull(registeredAt);
  if (registered === null) return false;
  // A tombstone keeps no date but that of the erasure.
  if (held.state === 'erased') return registered > held.claimedAt;
  return (
    held.registeredAt !== null &&
    registered > held.registeredAt + DAY &&
    registered > held.firstSeenAt
  );
}

type Names = Pick<UserRow, 'username' | 'signInName'>;

export function namesOf({ username, displayName }: FedAccount): Names {
  const [signInName, shown] = [cleanText(username), cleanText(displayName || username)];
  return { username: shown, signInName: shown === signInName ? null : signInName };
}

function nameColumns({ username, signInName }: Names, held: UserRow | undefined, asOf: number) {
  const same = held?.username === username;
  return {
    username,
    nameKey: same ? held.nameKey : nameKey(username),
    searchKey: same ? held.searchKey : searchKey(username),
    claimedAt: same && held.state === 'active' ? held.claimedAt : asOf,
    signInName,
    signInKey: signInName && nameKey(signInName),
  };
}

export function mirroredColumns(
  record: FedAccount,
  names: Names,
  held: UserRow | undefined,
  feed: Feed,
) {
  const { banned, password } = record;
  // Until the id is handed over, what the earlier holder wrote must keep their name.
  const earlier = held && isAnotherPerson(record, held) ? held : null;
  return {
    state: 'active' as const,
    source: feed.source,
    role: record.role,
    rank: record.rank ?? null,
    registeredAt: earlier ? earlier.registeredAt : fromIsoOrNull(record.registeredAt),
    idReused: toFlag(earlier !== null),
    banned: toFlag(banned),
    banReason: banned ? (record.banReason ?? null) : null,
    banUntil: banned ? fromIsoOrNull(record.banUntil) : null,
    // A bridge tells of them with the rights, and not with the account.
    restrictions:
      feed.source === 'bridge'
        ? (held?.restrictions ?? '')
        : [...new Set(record.restrictions)].sort().join(),
    password: password ? JSON.stringify(password) : (held?.password ?? null),
    fingerprint: fingerprintOf(record, feed.fingerprintKey) ?? held?.fingerprint ?? null,
    ...nameColumns(earlier ?? names, held, feed.asOf),
  };
}

export type Mirrored = ReturnType<typeof mirroredColumns>;
