import type { Generated } from 'kysely';

export interface BridgeTables {
  /** What each block of the website's ids held when it was last read whole. */
  bridgeBlocks: {
    kind: string;
    block: number;
    /** Null when the block is due to be read again. */
    checksum: string | null;
    /** How many of our records the website no longer had, and did not say so. */
    missing: number;
  };
  /** The records that were lately stored from an answer, by which a slower one knows itself. */
  bridgeUpdates: { id: Generated<number>; kind: string; itemId: number; at: number };
  /** The website's marks on threads that the import has yet to reach. */
  incomingReads: { externalId: string; userId: string; through: number };
}
