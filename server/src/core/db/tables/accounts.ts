import type { Role } from '@rpg/contract/user';
import type { Generated, Selectable } from 'kysely';

import type { Ddl, Flag } from '../ddl';
import { createTrigger } from '../triggers';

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
    role: Role;
    rank: string | null;
    registeredAt: number | null;
    banned: Flag;
    banReason: string | null;
    banUntil: number | null;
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

export async function createAccountsTables({ table, index, serial }: Ddl): Promise<void> {
  await table(
    'users',
    {
      id: 'text not null',
      source: 'text not null',
      state: 'text not null',
      username: 'text not null',
      nameKey: 'text not null',
      searchKey: 'text not null',
      claimedAt: 'bigint not null',
      role: 'text not null',
      rank: 'text',
      registeredAt: 'bigint',
      banned: 'integer not null',
      banReason: 'text',
      banUntil: 'bigint',
      password: 'text',
      fingerprint: 'text',
      asOf: 'bigint not null',
      firstSeenAt: 'bigint not null',
      lastLoginAt: 'bigint',
      adblockFlag: 'integer not null default 0',
      adExemptUntil: 'bigint',
      mutedUntil: 'bigint',
      muteReason: 'text',
    },
    ['id'],
  );
  await index('users', ['nameKey']);
  await index('users', ['role'], { where: `"role" = 'admin'` });

  await table('observedBans', {
    id: serial,
    userId: 'text not null',
    reason: 'text',
    until: 'bigint',
    seenAt: 'bigint not null',
    liftedAt: 'bigint',
  });
  await index('observedBans', ['userId']);
}

/** The key of the shared value that counts changes of username, whichever process makes them. */
export const RENAMES = 'renames';

export const countRenames = (ddl: Ddl): Promise<void> =>
  createTrigger(ddl, {
    name: 'users_renames_counted',
    after: 'update of "username" on "users"',
    when: 'new."username" <> old."username"',
    statements: [
      `insert into "sharedValues" ("key", "value") values ('${RENAMES}', '1') on conflict ("key")
       do update set "value" = cast(cast("sharedValues"."value" as bigint) + 1 as text)`,
    ],
  });
