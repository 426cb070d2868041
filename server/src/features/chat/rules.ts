import type { AuditAction } from '@rpg/contract/audit';
import type { ParsedInput } from '@rpg/contract/call';
import type { Channel } from '@rpg/contract/chat';
import {
  type changeChatbox,
  type ChatboxRules,
  slowModeSet,
  slowModeWait,
} from '@rpg/contract/chatboxes';
import { can } from '@rpg/contract/groups';
import type { Wording } from '@rpg/contract/phrase';

import { SECOND, toIso } from '../../core/clock';
import type { Db, Tx } from '../../core/db/store';
import { Refusal } from '../../core/refusal';
import type { Caller } from '../access/caller';
import { requireChatbox } from '../access/chatboxes';
import { lookUpNames } from '../access/usernames';
import { recordAudit } from '../audit/actions';
import { rulesChanged } from './broadcast';
import { selectLastSentAt } from './queries';
import { type RuleChange, selectPause, selectRules, upsertRules } from './rule-queries';

/** Looks up the slow mode and the notice of chatboxes that the caller reads. */
export async function lookUpRules(db: Db, channels: Channel[]) {
  const rows = await selectRules(db, channels);
  const nameOf = await lookUpNames(
    db,
    rows.map(({ pinnedBy }) => pinnedBy),
  );
  return (channel: Channel): ChatboxRules => {
    const row = rows.find((held) => held.channel === channel);
    const notice = row?.notice
      ? { text: row.notice, authorName: nameOf(row.pinnedBy!), pinnedAt: toIso(row.pinnedAt!) }
      : null;
    return { channel, slowModeSeconds: row?.slowModeSeconds ?? 0, notice };
  };
}

/** The seconds for which slow mode still holds this author back. */
export async function lookUpWait({ db, now }: Tx, author: Caller, channel: Channel) {
  const pause = (await selectPause(db, { channel }))?.slowModeSeconds;
  if (!pause || can(author.rights, 'moderate')) return 0;
  const lastSentAt = (await selectLastSentAt(db, channel, author.id)) ?? 0;
  return Math.min(pause, Math.ceil((lastSentAt - now) / SECOND + pause));
}

export function requireNoWait(seconds: number): void {
  if (seconds <= 0) return;
  throw new Refusal('rate_limited', slowModeWait({ seconds }), { retryAfterSec: seconds });
}

export async function changeRules(
  tx: Tx,
  moderator: Caller,
  channel: Channel,
  { slowModeSeconds, notice }: ParsedInput<typeof changeChatbox>['body'],
): Promise<ChatboxRules> {
  requireChatbox(moderator, channel);
  const read = async () => (await lookUpRules(tx.db, [channel]))(channel);
  const held = await read();

  async function apply(change: RuleChange, action: AuditAction, detail?: Wording) {
    await upsertRules(tx.db, channel, change);
    await recordAudit(tx, { actorId: moderator.id, action, subject: `chatbox:${channel}`, detail });
  }

  if (slowModeSeconds !== undefined && slowModeSeconds !== held.slowModeSeconds) {
    if (slowModeSeconds === 0) await apply({ slowModeSeconds }, 'slowMode.end');
    else
      await apply({ slowModeSeconds }, 'slowMode.set', slowModeSet({ seconds: slowModeSeconds }));
  }
  if (notice !== undefined && notice !== (held.notice?.text ?? null)) {
    const pinned = { notice, pinnedBy: moderator.id, pinnedAt: tx.now };
    await apply(pinned, notice ? 'notice.pin' : 'notice.unpin');
  }
  const rules = await read();
  tx.afterCommit((hub) => hub.raise(rulesChanged, rules));
  return rules;
}
