import { type Channel, chatboxPath, mentionedYou } from '@rpg/contract/chat';
import { SUGGESTIONS_LISTED } from '@rpg/contract/chatboxes';
import { findMentions, MENTIONS_PER_MESSAGE, possibleNames } from '@rpg/contract/mentions';
import type { Person } from '@rpg/contract/moderation';
import { NOTIFICATION_MAX_AGE_MS } from '@rpg/contract/notifications';
import { excerpt, searchKey } from '@rpg/contract/text';
import { sql } from 'kysely';

import type { Db, Tx } from '../../core/db/store';
import type { Caller } from '../access/caller';
import { readsChatbox, requireChatbox } from '../access/chatboxes';
import { adminsAndMembersOf, GROUP_IDS } from '../access/groups/queries';
import { membersWhoMeet, rightsFrom } from '../access/rights';
import { selectIgnore } from '../ignores/queries';
import { membersByPrefix } from '../members/queries';
import { notify, withdrawNotifications } from '../notifications/actions';
import type { ChatRow } from './queries';

const subjectOf = (id: number) => `chat:${id}`;

/** Where two accounts share a name, the later claim comes last and so wins. */
async function membersNamedIn(db: Db, text: string) {
  const keys = possibleNames(text);
  if (keys.length === 0) return [];
  const rows = await db
    .selectFrom('users')
    .select(['id', 'nameKey', 'role', GROUP_IDS])
    .where('nameKey', 'in', keys)
    .where('state', '=', 'active')
    .orderBy('claimedAt')
    .execute();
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
    await tx.db
      .insertInto('chatMentions')
      .values({ messageId: id, userId, channel, name })
      .execute();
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
  const messages = await tx.db
    .selectFrom('chatMessages')
    .select('id')
    .where('authorId', '=', authorId)
    .where('createdAt', '>=', tx.now - NOTIFICATION_MAX_AGE_MS)
    .where('text', 'like', '%@%')
    .execute();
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
  const key = searchKey(text);
  if (channel === 'public') {
    return membersByPrefix(db, key)
      .select('username as name')
      .where('users.id', '<>', caller.id)
      .limit(SUGGESTIONS_LISTED)
      .execute();
  }
  // Read from the few readers, and not from all the names that begin so.
  const readers =
    channel === 'admin'
      ? membersWhoMeet(db, caller.groupSettings, 'staff')
      : adminsAndMembersOf(db, [channel]);
  return db
    .selectFrom('users')
    .select(['id', 'username as name'])
    .where('id', 'in', readers)
    .where('id', '<>', caller.id)
    .where('state', '=', 'active')
    .where(sql<boolean>`substr("searchKey", 1, ${sql.lit([...key].length)}) = ${key}`)
    .orderBy('searchKey')
    .limit(SUGGESTIONS_LISTED)
    .execute();
}
