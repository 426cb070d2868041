import { isPublicKind, type ReportCase, type Verdict } from '@rpg/contract/reports';

import type { Tx } from '../../../core/db/store';
import { found, Refusal } from '../../../core/refusal';
import type { Caller } from '../../access/caller';
import { recordAudit } from '../../audit/actions';
import { peopleOf } from '../../audit/people';
import { tellAdmins } from '../announce';
import { applyMute } from '../sanctions/mutes';
import { applySweep } from '../sanctions/sweeps';
import { setHidden } from '../writings/actions';
import { markClosed, selectCase } from './queries';
import { readCase } from './views';

/** Carries out the whole verdict and closes the case, or does none of it. */
export async function settleCase(
  tx: Tx,
  admin: Caller,
  id: number,
  verdict: Verdict,
): Promise<ReportCase> {
  const { db, now } = tx;
  const { kind, subjectId, authorId, closedBy } = found(await selectCase(db, id), 'The report');
  if (closedBy !== null) {
    const person = await peopleOf(db, [closedBy]);
    throw new Refusal('conflict', `${person(closedBy).name} has already closed this report.`);
  }

  // The sweep goes first, so that it holds as many as were counted and its undoing restores them all.
  const sweep = verdict.sweep && (await applySweep(tx, admin, authorId, verdict.sweep));
  if (verdict.hide) {
    if (!isPublicKind(kind))
      throw new Refusal('invalid', 'Only chat messages and posts can be hidden.');
    await setHidden(tx, admin, { kind, id: Number(subjectId) }, true);
  }
  const mute = verdict.mute && (await applyMute(tx, admin, authorId, verdict.mute));

  await markClosed(db, id, {
    closedAt: now,
    closedBy: admin.id,
    muteId: mute ? Number(mute.id) : null,
    sweepId: sweep ? Number(sweep.id) : null,
  });
  await recordAudit(tx, {
    actorId: admin.id,
    action: verdict.hide || sweep || mute ? 'report.settle' : 'report.dismiss',
    targetUserId: authorId,
    subject: `${kind}:${subjectId}`,
  });
  tellAdmins(tx);
  return readCase(db, id, now);
}
