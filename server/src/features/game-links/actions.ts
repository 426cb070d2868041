import type { AuditAction } from '@rpg/contract/audit';
import { characterFeedMoved, NO_OWNER } from '@rpg/contract/characters';
import * as words from '@rpg/contract/game-links';
import type { Phrase } from '@rpg/contract/phrase';
import { memberNotFound } from '@rpg/contract/refusal';

import type { Tx } from '../../core/db/store';
import type { GameLinkRow } from '../../core/db/tables/game-links';
import { permissionRoom, roomOf } from '../../core/hub';
import { found, Refusal } from '../../core/refusal';
import type { Caller } from '../access/caller';
import { requireAuthorityOver } from '../access/rights';
import { selectActiveMember } from '../accounts/queries';
import { recordAudit } from '../audit/actions';
import { reassignCharacters } from '../characters/actions';
import { selectLinks } from '../characters/feed/queries';
import { notify } from '../notifications/actions';
import { applyBansTo } from './bans';
import * as queries from './queries';

/** What a member has shown to be theirs. */
export interface Proof {
  gameAccountIds: string[];
  name?: string | null;
}

async function linksChanged(tx: Tx, userId: string, proved: boolean): Promise<void> {
  await applyBansTo(tx, [userId]);
  tx.afterCommit((hub) => {
    hub.emit(roomOf(userId), words.gameLinksChanged, { proved });
    hub.emit(permissionRoom('characters'), characterFeedMoved, null);
  });
}

/** Tells the member, and the audit log, that someone else has ended their link. */
async function reportLoss(
  tx: Tx,
  { id, userId, name, gameAccountId }: GameLinkRow,
  by: { actorId: string; action: AuditAction; why: (data: { account: string }) => Phrase },
): Promise<void> {
  const subject = `gameLink:${id}`;
  await recordAudit(tx, { actorId: by.actorId, action: by.action, targetUserId: userId, subject });
  await notify(tx, {
    kind: 'push',
    audience: { userId },
    title: words.gameAccountUnlinked(),
    body: by.why({ account: name ?? gameAccountId }),
    link: '/account',
    subject,
  });
}

/** Links the accounts to the member, and takes them from whoever held them. */
export async function linkAccounts(tx: Tx, userId: string, proof: Proof) {
  const { db, now } = tx;
  const member = found(await selectActiveMember(db, userId), memberNotFound);
  const own = (await queries.selectLinksOf(db, [userId])).map((link) => link.gameAccountId);
  const fresh = [...new Set(proof.gameAccountIds)].filter((id) => !own.includes(id));
  if (own.length + fresh.length > words.MAX_GAME_LINKS) {
    throw new Refusal('conflict', words.tooManyGameLinks({ limit: words.MAX_GAME_LINKS }));
  }

  const taken = await selectLinks(db, fresh);
  for (const { id } of taken) await queries.deleteLink(db, id);
  for (const gameAccountId of fresh) {
    await queries.insertLink(db, { gameAccountId, userId, name: proof.name, linkedAt: now });
    await reassignCharacters(tx, gameAccountId, userId);
  }
  // A FiveM player has two licences, and their former member is told once.
  for (const link of new Map(taken.map((link) => [link.userId, link])).values()) {
    await reportLoss(tx, link, {
      actorId: userId,
      action: 'gameLink.move',
      why: words.provedByAnother,
    });
    await linksChanged(tx, link.userId, false);
  }
  await linksChanged(tx, userId, true);
  return { userId, username: member.username };
}

async function unlink(tx: Tx, { id, userId, gameAccountId }: GameLinkRow): Promise<void> {
  await queries.deleteLink(tx.db, id);
  await reassignCharacters(tx, gameAccountId, NO_OWNER);
  await linksChanged(tx, userId, false);
}

export async function unlinkOwnAccount(tx: Tx, caller: Caller, id: number): Promise<void> {
  const link = await queries.selectLink(tx.db, id);
  await unlink(tx, found(link?.userId === caller.id ? link : null, words.linkNotFound));
}

export async function removeLink(tx: Tx, caller: Caller, id: number): Promise<void> {
  const link = found(await queries.selectLink(tx.db, id), words.linkNotFound);
  await requireAuthorityOver(tx.db, caller, link.userId);
  await unlink(tx, link);
  await reportLoss(tx, link, {
    actorId: caller.id,
    action: 'gameLink.remove',
    why: words.removedByStaff,
  });
}

export async function eraseGameLinks({ db }: Tx, userId: string): Promise<void> {
  await queries.deleteLinksOf(db, userId);
  await queries.deleteCodesOf(db, userId);
}
