import type { Role } from '@rpg/contract/user';
import type { Generated, Selectable } from 'kysely';

import type { Flag } from '../flag';

export type AccountSource = 'command' | 'ingest' | 'sql' | 'hook';

export interface AccountsTables {
  users: {
    id: string;
    source: AccountSource;
    /** An erased row is the tombstone that keeps the next sync from undoing the erasure. */
    state: 'active' | 'deactivated' | 'erased';
    username: string;
    nameKey: string;
    searchKey: string;
    /** When the account took its name: of two claims, the newer wins. */
    claimedAt: number;
    /** As the source states it. `admin` is a full admin. */
    role: Role;
    rank: string | null;
    registeredAt: number | null;
    banned: Flag;
    banReason: string | null;
    banUntil: number | null;
    /** The app's own ban, which always has a reason. */
    appBanReason: Generated<string | null>;
    appBanUntil: Generated<number | null>;
    /** A StoredPassword as JSON, for accounts whose password we check ourselves. */
    password: string | null;
    /** A keyed digest of the password's hash, by which a change is noticed. */
    fingerprint: string | null;
    asOf: number;
    firstSeenAt: number;
    lastLoginAt: Generated<number | null>;
    adblockFlag: Generated<Flag>;
    adExemptUntil: Generated<number | null>;
    mutedUntil: Generated<number | null>;
    muteReason: Generated<string | null>;
  };
  observedBans: {
    id: Generated<number>;
    userId: string;
    reason: string | null;
    until: number | null;
    seenAt: number;
    /** When the source stopped reporting this ban, or changed its terms. */
    liftedAt: number | null;
  };
}

export type UserRow = Selectable<AccountsTables['users']>;
