import type { ModerationRecord } from '@rpg/contract/sanctions';

import type { Db, Tx } from '../../core/db/store';
import type { Caller } from '../access/caller';
import { withdrawNotifications } from '../notifications/actions';
import { tellModerators } from './announce';
import { deleteReportsOf, selectReportsAbout } from './reports/queries';
import { countVisibleReports } from './reports/views';
import { deleteSanctionsOf, selectMutesOf, selectBulkRemovalsOf } from './sanctions/queries';
import { toMute, toBulkRemoval } from './sanctions/views';

export async function recordOf(
  db: Db,
  viewer: Caller,
  userId: string,
  now: number,
): Promise<ModerationRecord> {
  const mutes = await selectMutesOf(db, userId);
  const bulkRemovals = await selectBulkRemovalsOf(db, userId);
  return {
    mutes: await Promise.all(mutes.map((row) => toMute(db, row, now))),
    bulkRemovals: await Promise.all(bulkRemovals.map((row) => toBulkRemoval(db, row))),
    reports: {
      open: await countVisibleReports(db, viewer, { status: 'open', authorId: userId }, now),
      closed: await countVisibleReports(db, viewer, { status: 'closed', authorId: userId }, now),
    },
  };
}

/** Reports hold copies of private messages and names, so they go with either party. */
export async function eraseModeration(tx: Tx, userId: string): Promise<void> {
  const reports = await selectReportsAbout(tx.db, userId);
  await withdrawNotifications(
    tx,
    reports.map(({ id }) => `report:${id}`),
  );
  await deleteReportsOf(tx.db, userId);
  await deleteSanctionsOf(tx.db, userId);
  tellModerators(tx);
}
