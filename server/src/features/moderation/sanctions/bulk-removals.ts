import type { Answer, ParsedInput } from '@rpg/contract/call';
import {
  BULK_REMOVAL_LIMIT,
  type BulkRemoval,
  bulkRemovalNotFound,
  type BulkRemovalOrder,
  itemCount,
  nothingToRemove,
  type previewBulkRemoval,
} from '@rpg/contract/sanctions';

import { HOUR } from '../../../core/clock';
import { cursorOf } from '../../../core/db/paging';
import type { Db, Tx } from '../../../core/db/store';
import type { BulkRemovalRow } from '../../../core/db/tables/moderation';
import { found, Refusal } from '../../../core/refusal';
import { createOnce } from '../../access/actions';
import type { Caller } from '../../access/caller';
import { requireAuthorityOver, requireAuthorityToUndo } from '../../access/rights';
import { recordAudit } from '../../audit/actions';
import { tellModerators } from '../announce';
import { setAllHidden } from '../content/actions';
import { selectReadableIds, selectVisible } from '../content/queries';
import * as queries from './queries';
import { readBulkRemoval, toBulkRemoval } from './views';

/** Most members wrote little in the window, and each of their rows lies on a page of its own. */
const FIRST_READ = 8;

export async function countRecent(
  db: Db,
  viewer: Caller,
  authorId: string,
  { kind, hours }: ParsedInput<typeof previewBulkRemoval>['query'],
  now: number,
): Promise<Answer<typeof previewBulkRemoval>> {
  const isRecent = ({ createdAt }: { createdAt: number }) => createdAt >= now - hours * HOUR;
  const latest = (limit: number) =>
    selectVisible(db, viewer, { kind, authorId, before: cursorOf(undefined), limit });
  const few = await latest(FIRST_READ);
  const visible = few.slice(FIRST_READ - 1).some(isRecent) ? await latest(BULK_REMOVAL_LIMIT) : few;
  const oldest = visible.findLastIndex(isRecent);
  if (oldest < 0) return { count: 0, order: null };
  const order = { kind, fromId: String(visible[oldest]!.id), throughId: String(visible[0]!.id) };
  return { count: oldest + 1, order };
}

async function carryOut(
  tx: Tx,
  admin: Caller,
  bulkRemoval: BulkRemovalRow,
  itemIds: number[],
  hidden: boolean,
) {
  const { kind } = bulkRemoval;
  if (itemIds.length > 0) await setAllHidden(tx, admin, kind, itemIds, hidden);
  await recordAudit(tx, {
    actorId: admin.id,
    action: hidden ? 'bulkRemoval.apply' : 'bulkRemoval.revoke',
    targetUserId: bulkRemoval.userId,
    subject: `bulkRemoval:${bulkRemoval.id}`,
    detail: itemCount({ kind, count: itemIds.length }),
  });
  tellModerators(tx);
}

/** Null when nothing of what was counted is still visible. */
export async function applyBulkRemoval(
  tx: Tx,
  admin: Caller,
  userId: string,
  { kind, fromId, throughId }: BulkRemovalOrder,
): Promise<BulkRemoval | null> {
  const { db, now } = tx;
  await requireAuthorityOver(db, admin, userId);
  const range = {
    kind,
    authorId: userId,
    before: Number(throughId) + 1,
    limit: BULK_REMOVAL_LIMIT,
  };
  const itemIds = (await selectVisible(db, admin, range))
    .map(({ id }) => id)
    .filter((id) => id >= Number(fromId));
  if (itemIds.length === 0) return null;

  const bulkRemoval = await queries.insertBulkRemoval(
    db,
    { userId, kind, adminId: admin.id, createdAt: now },
    itemIds,
  );
  await carryOut(tx, admin, bulkRemoval, itemIds, true);
  return toBulkRemoval(db, bulkRemoval);
}

export function removeOnce(
  tx: Tx,
  admin: Caller,
  userId: string,
  { clientKey, ...order }: BulkRemovalOrder & { clientKey: string },
): Promise<BulkRemoval> {
  async function create(): Promise<BulkRemoval> {
    const bulkRemoval = await applyBulkRemoval(tx, admin, userId, order);
    if (!bulkRemoval) throw new Refusal('conflict', nothingToRemove());
    return bulkRemoval;
  }

  const send = { authorId: admin.id, clientKey, content: ['bulkRemoval', userId, order] };
  return createOnce(tx, send, create, (id) => readBulkRemoval(tx.db, id));
}

export async function undoBulkRemoval(tx: Tx, admin: Caller, id: number): Promise<BulkRemoval> {
  const bulkRemoval = found(await queries.selectBulkRemoval(tx.db, id), bulkRemovalNotFound);
  await requireAuthorityToUndo(tx.db, admin, bulkRemoval.userId, bulkRemoval.adminId);
  if (bulkRemoval.revokedAt === null) {
    await queries.markBulkRemovalRevoked(tx.db, id, admin.id, tx.now);
    const items = await queries.selectRemovedItems(tx.db, id);
    const ids = items.map(({ itemId }) => itemId);
    await carryOut(
      tx,
      admin,
      bulkRemoval,
      await selectReadableIds(tx.db, admin, bulkRemoval.kind, ids),
      false,
    );
  }
  return readBulkRemoval(tx.db, id);
}
