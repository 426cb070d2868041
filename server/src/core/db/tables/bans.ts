import type { Generated, Selectable } from 'kysely';

export interface BansTables {
  /** The bans that staff gave. The latest is copied to the member's row, where the gate reads it. */
  appBans: {
    id: Generated<number>;
    userId: string;
    bannedBy: string;
    reason: string;
    until: number | null;
    createdAt: number;
    liftedBy: Generated<string | null>;
    liftedAt: Generated<number | null>;
  };
}

export type AppBanRow = Selectable<BansTables['appBans']>;
