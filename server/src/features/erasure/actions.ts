import { OWNER_ID } from '@rpg/contract/audit';
import { erasedByCommand, erasedByIngest } from '@rpg/contract/erasure';
import { NOTIFICATION_MAX_AGE_MS } from '@rpg/contract/notifications';
import { DELETED_MEMBER_NAME } from '@rpg/contract/user';

import type { Store, Tx } from '../../core/db/store';
import type { UserRow } from '../../core/db/tables/accounts';
import { closeAllSessions } from '../access/actions';
import { markSessionsErased } from '../access/erased-sessions';
import { eraseGroups } from '../access/groups/actions';
import { selectUsers } from '../accounts/queries';
import { eraseLockHistory } from '../ads/actions';
import { recordAudit } from '../audit/actions';
import { eraseBans } from '../bans/actions';
import { eraseCharacters } from '../characters/actions';
import { withdrawMentionsBy } from '../chat/mentions';
import { eraseForumData } from '../forum/actions';
import { eraseSomeMessages, overwriteMessages } from '../messages/erasure';
import { eraseGameLinks } from '../game-links/actions';
import { eraseModeration } from '../moderation/actions';
import { eraseNotificationsOf, withdrawNotifications } from '../notifications/actions';
import * as queries from './queries';
import { eraseAttributions } from './quotes';

type Source = 'ingest' | 'command';

/** Every column, so that a new one does not compile until its erasure is decided. */
const tombstone = (id: string, source: Source, now: number): UserRow => ({
  id,
  source,
  state: 'erased',
  username: DELETED_MEMBER_NAME,
  nameKey: '',
  searchKey: '',
  signInName: null,
  signInKey: null,
  claimedAt: now,
  role: 'player',
  rank: null,
  registeredAt: null,
  banned: 0,
  banReason: null,
  banUntil: null,
  appBanReason: null,
  appBanUntil: null,
  gameBanReason: null,
  gameBanUntil: null,
  restrictions: '',
  rightsClass: null,
  idReused: 0,
  password: null,
  fingerprint: null,
  asOf: now,
  firstSeenAt: 0,
  lastLoginAt: null,
  adblockFlag: 0,
  adExemptUntil: null,
  mutedUntil: null,
  muteReason: null,
  termsAcceptedAt: null,
});

/** A reply stays, but its notification names the author. */
async function withdrawReplyNotifications(tx: Tx, userId: string): Promise<void> {
  const posts = await queries.selectPostsSince(tx.db, userId, tx.now - NOTIFICATION_MAX_AGE_MS);
  await withdrawNotifications(
    tx,
    posts.map(({ id }) => `post:${id}`),
  );
}

async function eraseProfile(tx: Tx, userId: string, source: Source): Promise<void> {
  const [held] = await selectUsers(tx.db, [userId]);
  if (held?.state === 'erased') return;
  await queries.upsertTombstone(tx.db, tombstone(userId, source, tx.now));
  await markSessionsErased(tx.db, userId);
  await closeAllSessions(tx, [userId]);
  await queries.deleteTracesOf(tx.db, userId);
  await withdrawReplyNotifications(tx, userId);
  for (const erase of [
    eraseGroups,
    eraseBans,
    eraseCharacters,
    eraseGameLinks,
    withdrawMentionsBy,
    eraseForumData,
    eraseModeration,
    eraseNotificationsOf,
    eraseLockHistory,
  ]) {
    await erase(tx, userId);
  }
  await recordAudit(tx, {
    actorId: OWNER_ID,
    action: 'member.erase',
    targetUserId: userId,
    detail: source === 'command' ? erasedByCommand() : erasedByIngest(),
  });
}

/**
 * Whatever can be large goes first, in slices. The profile goes in the write that finds none left,
 * so an interrupted erasure can be run again under the same name.
 */
export async function eraseMember(store: Store, userId: string, source: Source): Promise<void> {
  await overwriteMessages(store, userId);
  await eraseAttributions(store, userId);
  for (const deleteSome of queries.LARGE_SETS) {
    while ((await store.writeSlice(({ db }) => deleteSome(db, userId))) > 0);
  }

  async function step(tx: Tx): Promise<boolean> {
    if (await eraseSomeMessages(tx, userId)) return false;
    await eraseProfile(tx, userId, source);
    return true;
  }
  let finished = false;
  while (!finished) finished = await store.writeSlice(step);
  await store.purger?.purgeDeleted();
}
