import { type Channel, chatboxPath, mentionedYou } from '@rpg/contract/chat';
import { findMentions, MENTIONS_PER_MESSAGE, possibleNames } from '@rpg/contract/mentions';
import type { Person } from '@rpg/contract/moderation';
import { NOTIFICATION_MAX_AGE_MS } from '@rpg/contract/notifications';
import { excerpt, searchKey } from '@rpg/contract/text';

import type { Db, Tx } from '../../core/db/store';
import type { Caller } from '../access/caller';
import { readsChatbox, requireChatbox } from '../access/chatboxes';
import { rightsFrom } from '../access/rights';
import { selectIgnore } from '../ignores/queries';
import { notify, withdrawNotifications } from '../notifications/actions';
import * as queries from './mention-queries';
import type { ChatRow } from './queries';

const subjectOf = (id: number) => `chat:${id}`;

/** Where two accounts share a name, the later claim wins. */
async function membersNamedIn(db: Db, text: string) {
  const keys = possibleNames(text);
  if (keys.length === 0) return [];
  const rows = await queries.selectNamed(db, keys);
  return findMentions(text, new Map(rows.map((row) => [row.nameKey, row])));
}

/** Only the chatbox's readers can be mentioned. Answers how many were. */
export async function recordMentions(tx: Tx, author: Caller, message: ChatRow): Promise<number> {
  const { id, channel, text } = message;
  const { groupSettings } = author;
  const names = new Map<string, string>();
  for (const { member, name } of await membersNamedIn(tx.db, text)) {
    const holder = { rights: rightsFrom(member, groupSettings), groupSettings };
    if (names.size < MENTIONS_PER_MESSAGE && readsChatbox(holder, channel)) {
      names.set(member.id, name);
    }
  }

  for (const [userId, name] of names) {
    await queries.insertMention(tx.db, { messageId: id, userId, channel, name });
    if (userId === author.id) continue;
    if (await selectIgnore(tx.db, groupSettings, userId, author.id)) continue;
    await notify(tx, {
      kind: 'mention',
      audience: { userId },
      title: mentionedYou({ name: author.username }),
      body: excerpt(text),
      link: `${chatboxPath(channel)}?message=${id}`,
      subject: subjectOf(id),
    });
  }
  return names.size;
}

export const withdrawMentions = (tx: Tx, messageIds: number[]): Promise<void> =>
  withdrawNotifications(tx, messageIds.map(subjectOf));

/** For an erasure: the messages stay, but their notifications name the author. */
export async function withdrawMentionsBy(tx: Tx, authorId: string): Promise<void> {
  const messages = await queries.selectMentioningSince(
    tx.db,
    authorId,
    tx.now - NOTIFICATION_MAX_AGE_MS,
  );
  await withdrawMentions(
    tx,
    messages.map(({ id }) => id),
  );
}

export async function suggestReaders(
  db: Db,
  caller: Caller,
  channel: Channel,
  text: string,
): Promise<Person[]> {
  requireChatbox(caller, channel);
  return queries.selectReadersByPrefix(db, caller, channel, searchKey(text));
}
