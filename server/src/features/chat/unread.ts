import type { Channel } from '@rpg/contract/chat';
import {
  type ChatboxState,
  chatRead,
  UNREAD_IDS_LISTED,
  type UnreadIds,
} from '@rpg/contract/chatboxes';

import type { Db, Tx } from '../../core/db/store';
import { roomOf } from '../../core/hub';
import type { Caller } from '../access/caller';
import { chatAccessOf, requireChatbox } from '../access/chatboxes';
import { selectIgnored } from '../ignores/queries';
import { selectLastBefore } from './queries';
import { lookUpRules } from './rules';
import {
  type Mark,
  raiseMark,
  selectMarks,
  selectUnread,
  selectUnreadMentions,
} from './unread-queries';

/** The mark only rises, and never past the newest message. */
export async function markRead(tx: Tx, reader: Caller, channel: Channel, throughId: number) {
  requireChatbox(reader, channel);
  const newest = await selectLastBefore(tx.db, { channels: [channel], before: throughId + 1 });
  if (!newest) return;
  const raised = await raiseMark(tx.db, { userId: reader.id, channel, throughId: newest.id });
  if (raised.length === 0) return;
  const mark = { channel, throughId: String(newest.id) };
  tx.afterCommit((hub) => hub.emit(roomOf(reader.id), chatRead, mark));
}

const toUnreadIds = (rows: { id: number }[]): UnreadIds => ({
  ids: rows.slice(0, UNREAD_IDS_LISTED).map(({ id }) => String(id)),
  more: rows.length > UNREAD_IDS_LISTED,
});

async function unreadAfter(db: Db, mark: Mark, uncounted: string[], since: number) {
  const newest = await selectUnread(db, mark, uncounted);
  const unread = newest.filter(({ createdAt }) => createdAt >= since);
  const mentions = unread.length === 0 ? [] : await selectUnreadMentions(db, mark, uncounted);
  return { unread: toUnreadIds(unread), mentions: toUnreadIds(mentions) };
}

export async function chatboxesOf(
  db: Db,
  reader: Caller,
  onlineIn: (channel: Channel) => number,
): Promise<ChatboxState[]> {
  const { id: userId, groupSettings } = reader;
  const { channels } = chatAccessOf(reader);
  const rulesOf = await lookUpRules(db, channels);
  const marks = await selectMarks(db, userId);
  const ignored = await selectIgnored(db, groupSettings, userId);
  const uncounted = [userId, ...ignored.map((member) => member.userId)];

  const states: ChatboxState[] = [];
  for (const channel of channels) {
    const throughId = marks.find((mark) => mark.channel === channel)?.throughId ?? 0;
    // A newcomer has not missed what was said before they joined.
    const since = throughId === 0 ? (reader.registeredAt ?? 0) : 0;
    states.push({
      ...rulesOf(channel),
      ...(await unreadAfter(db, { userId, channel, throughId }, uncounted, since)),
      readThroughId: String(throughId),
      online: onlineIn(channel),
    });
  }
  return states;
}
