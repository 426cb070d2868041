import type { ModerationRecord } from '@rpg/contract/sanctions';

import type { Db, Tx } from '../../core/db/store';
import { tellAdmins } from './announce';
import { countReports, deleteReportsOf } from './reports/queries';
import { deleteSanctionsOf, selectMutesOf, selectBulkRemovalsOf } from './sanctions/queries';
import { toMute, toBulkRemoval } from './sanctions/views';

export async function recordOf(db: Db, userId: string, now: number): Promise<ModerationRecord> {
  const mutes = await selectMutesOf(db, userId);
  const bulkRemovals = await selectBulkRemovalsOf(db, userId);
  return {
    mutes: await Promise.all(mutes.map((row) => toMute(db, row, now))),
    bulkRemovals: await Promise.all(bulkRemovals.map((row) => toBulkRemoval(db, row))),
    reports: {
      open: await countReports(db, 'open', userId),
      closed: await countReports(db, 'closed', userId),
    },
  };
}

/** Reports hold copies of private messages and names, so they go with either party. */
export async function eraseModeration(tx: Tx, userId: string): Promise<void> {
  await deleteReportsOf(tx.db, userId);
  await deleteSanctionsOf(tx.db, userId);
  tellAdmins(tx);
}
