import { isPublicKind, type Report, type Resolution } from '@rpg/contract/reports';

import type { Tx } from '../../../core/db/store';
import { found, Refusal } from '../../../core/refusal';
import type { Caller } from '../../access/caller';
import { recordAudit } from '../../audit/actions';
import { peopleOf } from '../../audit/people';
import { tellAdmins } from '../announce';
import { applyMute } from '../sanctions/mutes';
import { applyBulkRemoval } from '../sanctions/bulk-removals';
import { setHidden } from '../content/actions';
import { markClosed, selectReport } from './queries';
import { readReport } from './views';

/** Carries out the whole resolution and closes the report, or does none of it. */
export async function resolveReport(
  tx: Tx,
  admin: Caller,
  id: number,
  resolution: Resolution,
): Promise<Report> {
  const { db, now } = tx;
  const { kind, subjectId, authorId, closedBy } = found(await selectReport(db, id), 'The report');
  if (closedBy !== null) {
    const person = await peopleOf(db, [closedBy]);
    throw new Refusal('conflict', `${person(closedBy).name} has already closed this report.`);
  }

  if (resolution.hide) {
    if (!isPublicKind(kind))
      throw new Refusal('invalid', 'Only chat messages and posts can be hidden.');
    await setHidden(tx, admin, { kind, id: Number(subjectId) }, true);
  }
  // After the hiding, so that undoing the bulk removal leaves the reported item hidden.
  const bulkRemoval =
    resolution.bulkRemoval && (await applyBulkRemoval(tx, admin, authorId, resolution.bulkRemoval));
  const mute = resolution.mute && (await applyMute(tx, admin, authorId, resolution.mute));

  await markClosed(db, id, {
    closedAt: now,
    closedBy: admin.id,
    muteId: mute ? Number(mute.id) : null,
    bulkRemovalId: bulkRemoval ? Number(bulkRemoval.id) : null,
  });
  await recordAudit(tx, {
    actorId: admin.id,
    action: resolution.hide || bulkRemoval || mute ? 'report.settle' : 'report.dismiss',
    targetUserId: authorId,
    subject: `${kind}:${subjectId}`,
  });
  tellAdmins(tx);
  return readReport(db, admin, id, now);
}
