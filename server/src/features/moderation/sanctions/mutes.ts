import { notOnYourself } from '@rpg/contract/moderation';
import { memberNotFound } from '@rpg/contract/refusal';
import {
  adminNotMutable,
  type Mute,
  mutedFor,
  muteLength,
  muteNotFound,
  type MuteOrder,
} from '@rpg/contract/sanctions';

import { MINUTE } from '../../../core/clock';
import type { Tx } from '../../../core/db/store';
import { found, Refusal } from '../../../core/refusal';
import { accessChanged, createOnce } from '../../access/actions';
import type { Caller } from '../../access/caller';
import { requireAuthorityOver, requireAuthorityToUndo } from '../../access/rights';
import { selectUnerasedMember } from '../../accounts/queries';
import { recordAudit } from '../../audit/actions';
import { tellModerators } from '../announce';
import * as queries from './queries';
import { readMute, toMute } from './views';

/** Answers the mute that is then in force, which may be an earlier and longer one. */
export async function applyMute(
  tx: Tx,
  admin: Caller,
  userId: string,
  { minutes, reason, shorten }: MuteOrder,
): Promise<Mute> {
  const { db, now } = tx;
  const member = found(await selectUnerasedMember(db, userId), memberNotFound);
  await requireAuthorityOver(db, admin, userId);
  if (member.role === 'admin') throw new Refusal('invalid', adminNotMutable());
  if (userId === admin.id) throw new Refusal('forbidden', notOnYourself());

  const until = now + minutes * MINUTE;
  const held = await queries.selectMuteInForce(db, userId, now);
  if (held && held.until > until && !shorten) return toMute(db, held, now);
  if (held)
    await queries.markMuteRevoked(db, held.id, {
      revokedBy: admin.id,
      revokedAt: now,
      replaced: 1,
    });
  const row = await queries.insertMute(db, {
    userId,
    adminId: admin.id,
    reason,
    until,
    createdAt: now,
  });
  await queries.updateMuted(db, userId, until, reason);
  await accessChanged(tx, [userId]);
  await recordAudit(tx, {
    actorId: admin.id,
    action: 'mute.apply',
    targetUserId: userId,
    subject: `mute:${row.id}`,
    detail: mutedFor({ ...muteLength(minutes), reason }),
  });
  tellModerators(tx);
  return toMute(db, row, now);
}

export const muteOnce = (
  tx: Tx,
  admin: Caller,
  userId: string,
  { clientKey, ...order }: MuteOrder & { clientKey: string },
): Promise<Mute> =>
  createOnce(
    tx,
    { authorId: admin.id, clientKey, content: ['mute', userId, order] },
    () => applyMute(tx, admin, userId, order),
    (id) => readMute(tx.db, id, tx.now),
  );

/** Lifting a mute that has ended or been replaced does nothing, least of all to its successor. */
export async function liftMute(tx: Tx, admin: Caller, id: number): Promise<Mute> {
  const { db, now } = tx;
  const { userId, adminId, revokedAt, until } = found(
    await queries.selectMute(db, id),
    muteNotFound,
  );
  await requireAuthorityToUndo(db, admin, userId, adminId);
  if (revokedAt === null && until > now) {
    await queries.markMuteRevoked(db, id, { revokedBy: admin.id, revokedAt: now });
    await queries.updateMuted(db, userId, null, null);
    await accessChanged(tx, [userId]);
    await recordAudit(tx, {
      actorId: admin.id,
      action: 'mute.revoke',
      targetUserId: userId,
      subject: `mute:${id}`,
    });
    tellModerators(tx);
  }
  return readMute(db, id, now);
}
