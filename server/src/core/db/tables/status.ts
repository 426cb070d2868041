export interface StatusTables {
  /** `players` is null when the server was down for the whole period that starts at `at`. */
  playerSamples: { at: number; players: number | null };
}
