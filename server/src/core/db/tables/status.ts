import type { Ddl } from '../ddl';

export interface StatusTables {
  /** `players` is null when the server was down for the whole period that starts at `at`. */
  playerSamples: { at: number; players: number | null };
}

export async function createStatusTables(ddl: Ddl): Promise<void> {
  await ddl.table('playerSamples', { at: 'bigint not null', players: 'integer' }, ['at']);
}
