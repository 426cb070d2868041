import { counterpartTyping, mailboxChanged, type MessagePrivacy } from '@rpg/contract/messages';

import { toFlag } from '../../core/db/flag';
import type { Db, Tx } from '../../core/db/store';
import { type Hub, roomOf } from '../../core/hub';
import type { Caller } from '../access/caller';
import { selectIgnore } from '../ignores/queries';
import { selectCounterpart, selectPrivacy, upsertPrivacy } from './storage/queries';

export async function privacyOf(db: Db, userId: string): Promise<MessagePrivacy> {
  const row = await selectPrivacy(db, { userId });
  return { typing: row?.typing !== 0, seen: row?.seen !== 0 };
}

export async function changePrivacy(
  tx: Tx,
  userId: string,
  change: Partial<MessagePrivacy>,
): Promise<MessagePrivacy> {
  const { typing, seen } = { ...(await privacyOf(tx.db, userId)), ...change };
  await upsertPrivacy(tx.db, { userId, typing: toFlag(typing), seen: toFlag(seen) });
  tx.afterCommit((hub) => hub.emit(roomOf(userId), mailboxChanged, null));
  return { typing, seen };
}

/** It stores nothing, and its answer never says whether the counterpart was told. */
export async function relayTyping(db: Db, hub: Hub, caller: Caller, id: number): Promise<void> {
  const side = await selectCounterpart(db, { userId: caller.id, conversationId: id });
  if (!side) return;
  for (const [one, other] of [
    [caller.id, side.counterpartId],
    [side.counterpartId, caller.id],
  ] as const) {
    if (!(await privacyOf(db, one)).typing) return;
    if (await selectIgnore(db, caller.groupSettings, one, other)) return;
  }
  hub.emit(roomOf(side.counterpartId), counterpartTyping, { conversationId: String(id) });
}
