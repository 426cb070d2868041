import type { AuditAction } from '@rpg/contract/audit';
import {
  actionWasTaken,
  alreadyClosed,
  isPublicKind,
  notHideable,
  type Report,
  reportHandled,
  reportWasReviewed,
  type Resolution,
} from '@rpg/contract/reports';

import type { Tx } from '../../../core/db/store';
import type { ReportRow } from '../../../core/db/tables/moderation';
import { Refusal } from '../../../core/refusal';
import { createOnce } from '../../access/actions';
import type { Caller } from '../../access/caller';
import { requireAuthorityOver } from '../../access/rights';
import { recordAudit } from '../../audit/actions';
import { peopleOf } from '../../audit/people';
import { notify, withdrawNotifications } from '../../notifications/actions';
import { setHidden } from '../content/actions';
import { applyBulkRemoval } from '../sanctions/bulk-removals';
import { applyMute } from '../sanctions/mutes';
import { deleteRemovedItem } from '../sanctions/queries';
import * as queries from './queries';
import { findReport, readReport } from './views';
import { announceReport } from './visibility';

async function hideSubject(tx: Tx, admin: Caller, { kind, subjectId }: ReportRow): Promise<void> {
  if (!isPublicKind(kind)) throw new Refusal('invalid', notHideable());
  const item = { kind, id: Number(subjectId) };
  await setHidden(tx, admin, item, true);
  // It is now hidden in its own right, even if a bulk removal got there first.
  await deleteRemovedItem(tx.db, item);
}

async function tellReporters(tx: Tx, { id, authorId }: ReportRow, acted: boolean): Promise<void> {
  const { name } = (await peopleOf(tx.db, [authorId]))(authorId);
  for (const { reporterId } of await queries.selectReporters(tx.db, id)) {
    await notify(tx, {
      kind: 'report',
      audience: { userId: reporterId },
      title: reportHandled(),
      body: (acted ? actionWasTaken : reportWasReviewed)({ name }),
      link: null,
      subject: `report:${id}`,
    });
  }
}

async function record(tx: Tx, admin: Caller, row: ReportRow, action: AuditAction): Promise<void> {
  const subject = `${row.kind}:${row.subjectId}`;
  await recordAudit(tx, { actorId: admin.id, action, targetUserId: row.authorId, subject });
  await announceReport(tx, admin, row.authorId);
}

/** Carries out the whole resolution and closes the report, or does none of it. */
async function resolveReport(
  tx: Tx,
  admin: Caller,
  id: number,
  resolution: Resolution,
): Promise<Report> {
  const { db, now } = tx;
  const row = await findReport(db, admin, id, now);
  const { authorId, closedBy } = row;
  await requireAuthorityOver(db, admin, authorId);
  if (closedBy !== null) {
    const { name } = (await peopleOf(db, [closedBy]))(closedBy);
    throw new Refusal('conflict', alreadyClosed({ name }));
  }

  // Before the bulk removal, whose undoing must leave the reported item hidden.
  if (resolution.hide) await hideSubject(tx, admin, row);
  const bulkRemoval =
    resolution.bulkRemoval && (await applyBulkRemoval(tx, admin, authorId, resolution.bulkRemoval));
  const mute = resolution.mute && (await applyMute(tx, admin, authorId, resolution.mute));
  await queries.markClosed(db, id, {
    closedAt: now,
    closedBy: admin.id,
    muteId: mute ? Number(mute.id) : null,
    bulkRemovalId: bulkRemoval ? Number(bulkRemoval.id) : null,
  });

  const acted = Boolean(resolution.hide || bulkRemoval || mute);
  await tellReporters(tx, row, acted);
  await record(tx, admin, row, acted ? 'report.settle' : 'report.dismiss');
  return readReport(db, admin, id, now);
}

export const resolveOnce = (
  tx: Tx,
  admin: Caller,
  reportId: string,
  { clientKey, ...resolution }: Resolution & { clientKey: string },
): Promise<Report> =>
  createOnce(
    tx,
    { authorId: admin.id, clientKey, content: ['resolution', reportId, resolution] },
    () => resolveReport(tx, admin, Number(reportId), resolution),
    (id) => readReport(tx.db, admin, id, tx.now),
  );

/** A subject has one open report, so any that was filed since joins this one. */
export async function undoClosing(tx: Tx, admin: Caller, id: number): Promise<Report> {
  const { db, now } = tx;
  const row = await findReport(db, admin, id, now);
  await requireAuthorityOver(db, admin, row.authorId);
  if (row.closing !== null) {
    const later = await queries.selectOpenReport(db, { kind: row.kind, id: row.subjectId });
    if (later) await queries.mergeReports(db, later.id, id);
    await queries.markOpen(db, id);
    await withdrawNotifications(tx, [`report:${id}`]);
    await record(tx, admin, row, 'report.reopen');
  }
  return readReport(db, admin, id, now);
}
