import type { ModerationRecord } from '@rpg/contract/sanctions';

import type { Db, Tx } from '../../core/db/store';
import { tellAdmins } from './announce';
import { countCases, deleteReportsOf } from './reports/queries';
import { deleteSanctionsOf, selectMutesOf, selectSweepsOf } from './sanctions/queries';
import { toMute, toSweep } from './sanctions/views';

export async function recordOf(db: Db, userId: string, now: number): Promise<ModerationRecord> {
  const mutes = await selectMutesOf(db, userId);
  const sweeps = await selectSweepsOf(db, userId);
  return {
    mutes: await Promise.all(mutes.map((row) => toMute(db, row, now))),
    sweeps: await Promise.all(sweeps.map((row) => toSweep(db, row))),
    reports: {
      open: await countCases(db, 'open', userId),
      closed: await countCases(db, 'closed', userId),
    },
  };
}

/** Reports hold copies of private messages and names, so they go with either party. */
export async function eraseModeration(tx: Tx, userId: string): Promise<void> {
  await deleteReportsOf(tx.db, userId);
  await deleteSanctionsOf(tx.db, userId);
  tellAdmins(tx);
}
