import type { CharacterEvent, Figures, MoverWindow } from '@rpg/contract/characters';
import type { Generated } from 'kysely';

export type FeedSource = 'ingest' | 'sql';

export interface CharacterRow extends Figures {
  id: string;
  /** `NO_OWNER` while nobody has linked its game account. */
  userId: string;
  /** Set where a link decides the owner, and not the source. */
  gameAccountId: string | null;
  name: string;
  searchKey: string;
  createdAt: number | null;
  /** JSON, as are the next three. */
  details: string;
  groups: string | null;
  wealth: string | null;
  sections: string | null;
  /** Counts its owners. A member sees only the history of the present ownership. */
  ownership: number;
  ownedSince: number;
  /** Its first sighting, or that of the new character that took over a removed one's id. */
  trackedSince: number;
  /** The time of its newest point of history. */
  changedAt: number;
  removedAt: number | null;
}

export interface CharactersTables {
  characters: CharacterRow;
  /**
   * The newest report of each id, kept apart so that an unchanged record rewrites a few bytes.
   * A row without a digest is a tombstone.
   */
  characterReports: { id: string; source: FeedSource; asOf: number; digest: string | null };
  characterPoints: Figures & {
    characterId: string;
    at: number;
    ownership: number;
    /** When the next point came, which may since have been thinned away. Null for the newest. */
    outdatedAt: number | null;
    expiresAt: number | null;
  };
  /** An event that ends an ownership belongs to that ownership and its owner. */
  characterEvents: Pick<CharacterEvent, 'kind' | 'from' | 'to'> & {
    id: Generated<number>;
    characterId: string;
    userId: string;
    ownership: number;
    at: number;
  };
  /** The change of money over a window, which holds until `reviewAt` unless a report comes first. */
  characterMoves: { characterId: string; span: MoverWindow; change: number; reviewAt: number };
}
