import type { Generated, Selectable } from 'kysely';

export interface GameLinksTables {
  gameLinks: {
    id: Generated<number>;
    gameAccountId: string;
    userId: string;
    name: string | null;
    linkedAt: number;
  };
  /** A member's one unused code, as a keyed digest. */
  gameLinkCodes: { digest: string; userId: string; expiresAt: number };
  /** The game's bans in force, linked or not, so that a new link brings its ban at once. */
  gameBans: { gameAccountId: string; reason: string | null; until: number | null };
}

export type GameLinkRow = Selectable<GameLinksTables['gameLinks']>;
export type GameBanRow = GameLinksTables['gameBans'];
