import {
  exemptedUntil,
  type grantExemption as grantCall,
  type reportSlot,
} from '@rpg/contract/ads';
import type { ParsedInput } from '@rpg/contract/call';
import { memberNotFound, signInAgain } from '@rpg/contract/refusal';

import { DAY, toIso } from '../../core/clock';
import { toFlag } from '../../core/db/flag';
import type { Db, Store, Tx } from '../../core/db/store';
import { found, Refusal } from '../../core/refusal';
import { accessChanged, createOnce } from '../access/actions';
import type { Caller } from '../access/caller';
import { requireAuthorityOver } from '../access/rights';
import { recordAudit } from '../audit/actions';
import { dayOf } from './catalog';
import { deleteCheckOf, deleteOldChecks, upsertCheck } from './check-queries';
import { reviewMassBlock } from './mass-block';
import * as queries from './queries';

/** Longer than the longest exemption, whose grant must stay readable. */
const RETENTION = 400 * DAY;
const CHECK_RETENTION = 7 * DAY;

export async function sessionSlot(db: Db, sessionId: string) {
  const slot = await queries.selectSessionSlot(db, sessionId);
  if (!slot) throw new Refusal('unauthorized', signInAgain());
  return slot;
}

type Report = ParsedInput<typeof reportSlot>['body'] & {
  /** False when a failed load has a known cause on our side. */
  conclusive: boolean;
};

/** A report that is not believed uses up its `seq`, and flags nobody. */
export async function recordReport(tx: Tx, caller: Caller, report: Report) {
  const { db, now } = tx;
  const { adblockFlag, seq, conclusive } = report;
  const held = await sessionSlot(db, caller.sessionId);
  if (seq <= held.slotSeq) return { seq: held.slotSeq, stale: true, believed: conclusive };

  let believed = conclusive;
  if (conclusive) {
    const turnedBlocked = adblockFlag && !held.adblockFlag;
    const turnedBlockedAt = turnedBlocked ? now : adblockFlag ? undefined : null;
    await upsertCheck(db, caller.id, { checkedAt: now, turnedBlockedAt });
    const suspended = await reviewMassBlock(tx, caller.groupSettings, turnedBlocked);
    believed = !adblockFlag || !suspended;
  }

  const blocked = toFlag(adblockFlag);
  await queries.updateSessionSlot(db, caller.sessionId, seq, believed ? blocked : undefined);
  if (!believed) return { seq, stale: false, believed };

  if (blocked !== held.adblockFlag) {
    await queries.updateUserLock(db, caller.id, { adblockFlag: blocked });
    const kind = adblockFlag ? 'flagged' : 'cleared';
    await queries.insertLockEvent(db, { userId: caller.id, kind, createdAt: now });
  }
  if (blocked !== held.adblockFlag || blocked !== held.slotBlocked) {
    await accessChanged(tx, [caller.id]);
  }
  return { seq, stale: false, believed };
}

export async function recordCount({ db, now }: Tx, adId: string, kind: 'view' | 'click') {
  const [views, clicks] = kind === 'view' ? [1, 0] : [0, 1];
  await queries.addToCounts(db, { day: dayOf(now), adId, views, clicks });
}

export async function exempt(
  tx: Tx,
  admin: Caller,
  userId: string,
  { days, reason, clientKey }: ParsedInput<typeof grantCall>['body'],
): Promise<void> {
  const { db, now } = tx;
  found(await queries.selectUserLock(db, userId), memberNotFound);
  await requireAuthorityOver(db, admin, userId);
  const adminId = admin.id;
  const until = now + days * DAY;

  async function grant() {
    await queries.updateUserLock(db, userId, { adExemptUntil: until });
    const event = { userId, adminId, reason, until, createdAt: now };
    const { id } = await queries.insertLockEvent(db, { ...event, kind: 'exempted' });
    await recordAudit(tx, {
      actorId: adminId,
      action: 'exemption.grant',
      targetUserId: userId,
      detail: exemptedUntil({ until: toIso(until), reason }),
    });
    await accessChanged(tx, [userId]);
    return { id: String(id) };
  }

  const send = { authorId: adminId, clientKey, content: ['exemption', userId, days, reason] };
  await createOnce(tx, send, grant, async (id) => ({ id: String(id) }));
}

/** Does nothing when no exemption is in force. */
export async function endExemption(tx: Tx, admin: Caller, userId: string): Promise<void> {
  const { db, now } = tx;
  const { adExemptUntil } = found(await queries.selectUserLock(db, userId), memberNotFound);
  await requireAuthorityOver(db, admin, userId);
  const adminId = admin.id;
  if ((adExemptUntil ?? 0) <= now) return;
  await queries.updateUserLock(db, userId, { adExemptUntil: null });
  await queries.insertLockEvent(db, { userId, kind: 'revoked', adminId, createdAt: now });
  await recordAudit(tx, { actorId: adminId, action: 'exemption.revoke', targetUserId: userId });
  await accessChanged(tx, [userId]);
}

/** The gate goes by the time alone. This tells the members' open apps. */
export async function closeLapsedExemptions(store: Store, now: number): Promise<void> {
  if ((await queries.selectLapsedExemptions(store.db, now)).length === 0) return;
  await store.write(async (tx) => {
    const ids = (await queries.selectLapsedExemptions(tx.db, tx.now)).map(({ id }) => id);
    for (const id of ids) await queries.updateUserLock(tx.db, id, { adExemptUntil: null });
    await accessChanged(tx, ids);
  });
}

export const pruneAdRecords = async ({ db, now }: Tx): Promise<number> =>
  (await queries.deleteOldLockEvents(db, now - RETENTION)) +
  (await deleteOldChecks(db, now - CHECK_RETENTION)) +
  (await queries.deleteOldCounts(db, dayOf(now - RETENTION)));

export async function eraseLockHistory({ db }: Tx, userId: string): Promise<void> {
  await queries.deleteLockEventsOf(db, userId);
  await deleteCheckOf(db, userId);
}
