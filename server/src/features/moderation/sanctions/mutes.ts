import { type Mute, muteLength, type MuteOrder } from '@rpg/contract/sanctions';

import { MINUTE } from '../../../core/clock';
import type { Tx } from '../../../core/db/store';
import { found, Refusal } from '../../../core/refusal';
import { accessChanged } from '../../access/actions';
import type { Caller } from '../../access/caller';
import { recordAudit } from '../../audit/actions';
import { tellAdmins } from '../announce';
import * as queries from './queries';
import { readMute, toMute } from './views';

export async function applyMute(
  tx: Tx,
  admin: Caller,
  userId: string,
  { minutes, reason }: MuteOrder,
): Promise<Mute> {
  const { db, now } = tx;
  const member = found(await queries.selectMember(db, userId), 'The member');
  if (member.role === 'admin') {
    throw new Refusal(
      'invalid',
      'An admin cannot be muted. Change their role on the website first.',
    );
  }
  const until = now + minutes * MINUTE;
  await queries.revokeMutesOf(db, userId, admin.id, now);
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
    detail: `For ${muteLength(minutes)}: ${reason}`,
  });
  tellAdmins(tx);
  return toMute(db, row, now);
}

/** Lifting a mute that has ended or been replaced does nothing, least of all to its successor. */
export async function liftMute(tx: Tx, admin: Caller, id: number): Promise<Mute> {
  const { db, now } = tx;
  const { userId, revokedAt, until } = found(await queries.selectMute(db, id), 'The mute');
  if (revokedAt === null && until > now) {
    await queries.revokeMutesOf(db, userId, admin.id, now);
    await queries.updateMuted(db, userId, null, null);
    await accessChanged(tx, [userId]);
    await recordAudit(tx, {
      actorId: admin.id,
      action: 'mute.revoke',
      targetUserId: userId,
      subject: `mute:${id}`,
    });
    tellAdmins(tx);
  }
  return readMute(db, id, now);
}
