import {
  alreadyBanned,
  type AppBan,
  type banMember,
  bannedForGood,
  bannedUntil,
  banNotFound,
  cannotBanSelf,
} from '@rpg/contract/bans';
import type { ParsedInput } from '@rpg/contract/call';
import { memberNotFound } from '@rpg/contract/refusal';

import { MINUTE, toIso } from '../../core/clock';
import type { Tx } from '../../core/db/store';
import type { AppBanRow } from '../../core/db/tables/bans';
import { found, Refusal } from '../../core/refusal';
import { accessChanged, createOnce } from '../access/actions';
import type { Caller } from '../access/caller';
import { requireAuthorityOver } from '../access/rights';
import { selectUnerasedMember } from '../accounts/queries';
import { recordAudit } from '../audit/actions';
import * as queries from './queries';
import { isInForce, toBans } from './views';

async function readBan({ db, now }: Tx, caller: Caller, id: number): Promise<AppBan> {
  const [ban] = await toBans(
    db,
    caller,
    [found(await queries.selectBan(db, id), banNotFound)],
    now,
  );
  return ban!;
}

const banInForce = async ({ db, now }: Tx, userId: string) =>
  (await queries.selectBansOf(db, userId)).find((row) => isInForce(row, now));

export function applyBan(
  tx: Tx,
  caller: Caller,
  userId: string,
  { minutes, reason, clientKey }: ParsedInput<typeof banMember>['body'],
): Promise<AppBan> {
  const { db, now } = tx;
  async function create(): Promise<AppBan> {
    found(await selectUnerasedMember(db, userId), memberNotFound);
    if (userId === caller.id) throw new Refusal('invalid', cannotBanSelf());
    await requireAuthorityOver(db, caller, userId);
    // A second ban must not shorten the first unnoticed.
    if (await banInForce(tx, userId)) throw new Refusal('conflict', alreadyBanned());

    const until = minutes === null ? null : now + minutes * MINUTE;
    const row = { userId, bannedBy: caller.id, reason, until, createdAt: now };
    const { id } = await queries.insertBan(db, row);
    await queries.setBanColumns(db, userId, { appBanReason: reason, appBanUntil: until });
    await accessChanged(tx, [userId]);
    await recordAudit(tx, {
      actorId: caller.id,
      action: 'ban.apply',
      targetUserId: userId,
      subject: `ban:${id}`,
      detail: until === null ? bannedForGood() : bannedUntil({ until: toIso(until) }),
    });
    return readBan(tx, caller, id);
  }
  const content = ['ban', userId, minutes, reason];
  return createOnce(tx, { authorId: caller.id, clientKey, content }, create, (id) =>
    readBan(tx, caller, id),
  );
}

async function lift(tx: Tx, actorId: string, { id, userId }: AppBanRow): Promise<void> {
  await queries.markLifted(tx.db, id, actorId, tx.now);
  await queries.setBanColumns(tx.db, userId, { appBanReason: null, appBanUntil: null });
  await recordAudit(tx, {
    actorId,
    action: 'ban.lift',
    targetUserId: userId,
    subject: `ban:${id}`,
  });
}

/** Changes nothing once the ban is over. */
export async function liftBanById(tx: Tx, caller: Caller, id: number): Promise<AppBan> {
  const row = found(await queries.selectBan(tx.db, id), banNotFound);
  await requireAuthorityOver(tx.db, caller, row.userId);
  if (isInForce(row, tx.now)) await lift(tx, caller.id, row);
  return readBan(tx, caller, id);
}

/** For the owner's command. Answers whether there was a ban to lift. */
export async function liftBanOf(tx: Tx, actorId: string, userId: string): Promise<boolean> {
  const row = await banInForce(tx, userId);
  if (row) await lift(tx, actorId, row);
  return row !== undefined;
}

export async function eraseBans({ db }: Tx, userId: string): Promise<void> {
  await queries.deleteBansOf(db, userId);
}
