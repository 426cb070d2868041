import type { Answer, ParsedInput } from '@rpg/contract/call';
import {
  type previewSweep,
  type Sweep,
  SWEEP_LIMIT,
  type SweepOrder,
} from '@rpg/contract/sanctions';

import { HOUR } from '../../../core/clock';
import { cursorOf } from '../../../core/db/paging';
import type { Db, Tx } from '../../../core/db/store';
import type { SweepRow } from '../../../core/db/tables/moderation';
import { found } from '../../../core/refusal';
import type { Caller } from '../../access/caller';
import { recordAudit } from '../../audit/actions';
import { tellAdmins } from '../announce';
import { setHidden } from '../writings/actions';
import { selectVisible } from '../writings/queries';
import * as queries from './queries';
import { readSweep, toSweep } from './views';

/** Most members wrote little in the window, and each of their rows lies on a page of its own. */
const FIRST_READ = 8;

export async function countRecent(
  db: Db,
  authorId: string,
  { kind, hours }: ParsedInput<typeof previewSweep>['query'],
  now: number,
): Promise<Answer<typeof previewSweep>> {
  const isRecent = ({ createdAt }: { createdAt: number }) => createdAt >= now - hours * HOUR;
  const latest = (limit: number) =>
    selectVisible(db, { kind, authorId, before: cursorOf(undefined), limit });
  const few = await latest(FIRST_READ);
  const visible = few.slice(FIRST_READ - 1).some(isRecent) ? await latest(SWEEP_LIMIT) : few;
  const oldest = visible.findLastIndex(isRecent);
  if (oldest < 0) return { count: 0, order: null };
  const order = { kind, fromId: String(visible[oldest]!.id), throughId: String(visible[0]!.id) };
  return { count: oldest + 1, order };
}

async function carryOut(
  tx: Tx,
  admin: Caller,
  sweep: SweepRow,
  itemIds: number[],
  hidden: boolean,
) {
  const { kind, count } = sweep;
  for (const id of itemIds) await setHidden(tx, admin, { kind, id }, hidden);
  await recordAudit(tx, {
    actorId: admin.id,
    action: hidden ? 'sweep.apply' : 'sweep.revoke',
    targetUserId: sweep.userId,
    subject: `sweep:${sweep.id}`,
    detail: `${count} ${kind === 'chat' ? 'chat message' : 'post'}${count === 1 ? '' : 's'}`,
  });
  tellAdmins(tx);
}

/** Null when nothing of what was counted is still visible. */
export async function applySweep(
  tx: Tx,
  admin: Caller,
  userId: string,
  { kind, fromId, throughId }: SweepOrder,
): Promise<Sweep | null> {
  const { db, now } = tx;
  const stretch = { kind, authorId: userId, before: Number(throughId) + 1, limit: SWEEP_LIMIT };
  const itemIds = (await selectVisible(db, stretch))
    .map(({ id }) => id)
    .filter((id) => id >= Number(fromId));
  if (itemIds.length === 0) return null;

  const sweep = await queries.insertSweep(
    db,
    { userId, kind, adminId: admin.id, createdAt: now },
    itemIds,
  );
  await carryOut(tx, admin, sweep, itemIds, true);
  return toSweep(db, sweep);
}

export async function undoSweep(tx: Tx, admin: Caller, id: number): Promise<Sweep> {
  const sweep = found(await queries.selectSweep(tx.db, id), 'The sweep');
  if (sweep.revokedAt === null) {
    await queries.markSweepRevoked(tx.db, id, admin.id, tx.now);
    const items = await queries.selectSweptItems(tx.db, id);
    await carryOut(
      tx,
      admin,
      sweep,
      items.map(({ itemId }) => itemId),
      false,
    );
  }
  return readSweep(tx.db, id);
}
