import type { Flag } from '../flag';

export interface OutageRow {
  startedAt: number;
  /** When the game was seen back if `recovered`, or else last seen down. */
  until: number;
  recovered: Flag;
}

export interface StatusTables {
  /** `players` is null when the server was down for the whole period that starts at `at`. */
  playerSamples: { at: number; players: number | null };
  outages: OutageRow;
}
