import type { Role } from '@rpg/contract/user';
import type { Generated, Selectable } from 'kysely';

import type { Flag } from '../flag';

export type AccountOrigin = 'command' | 'ingest' | 'sql' | 'hook' | 'bridge';

interface UsedDigest {
  digest: string;
  userId: string;
  usedAt: number;
}

export interface AccountsTables {
  users: {
    id: string;
    source: AccountOrigin;
    /** An erased row is the tombstone that keeps the next sync from undoing the erasure. */
    state: 'active' | 'deactivated' | 'erased';
    /** The name that is shown. */
    username: string;
    nameKey: string;
    searchKey: string;
    /** Set where the member signs in under another name, which is shown to nobody. */
    signInName: Generated<string | null>;
    signInKey: Generated<string | null>;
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
    /** A linked game account's ban, where those close the app. Empty for one without a reason. */
    gameBanReason: Generated<string | null>;
    gameBanUntil: Generated<number | null>;
    /** What the source keeps the member from doing, joined by commas. */
    restrictions: Generated<string>;
    /** Which of the website's sets of rights is theirs, where a bridge links it. */
    rightsClass: Generated<string | null>;
    /** The source has given this id to a newcomer, and it is not yet handed over. */
    idReused: Generated<Flag>;
    /** A StoredPassword as JSON, for accounts whose password we check ourselves. */
    password: string | null;
    /** A keyed digest of the password's hash, by which a change is noticed. */
    fingerprint: string | null;
    asOf: number;
    firstSeenAt: number;
    lastLoginAt: Generated<number | null>;
    adblockFlag: Generated<Flag>;
    termsAcceptedAt: Generated<number | null>;
    adExemptUntil: Generated<number | null>;
    mutedUntil: Generated<number | null>;
    muteReason: Generated<string | null>;
  };
  /** The installations and addresses from which a member has signed in. */
  knownDevices: UsedDigest;
  /** The second-factor codes that have opened a session. */
  usedCodes: UsedDigest;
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
