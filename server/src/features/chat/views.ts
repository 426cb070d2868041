import { type ChatMessage, quoteOf } from '@rpg/contract/chat';

import { toIso } from '../../core/clock';
import type { Db } from '../../core/db/store';
import type { ChatAccess } from '../access/chatboxes';
import { lookUpNames } from '../access/usernames';
import { type ChatRow, selectMentions, selectMessages } from './queries';

/** A message without who blocked it, what it quotes and whom it mentions. */
export const toBareMessage = (row: ChatRow): ChatMessage => ({
  id: String(row.id),
  channel: row.channel,
  authorId: row.authorId,
  authorName: row.authorName ?? row.authorId,
  text: row.text,
  createdAt: toIso(row.createdAt),
  status: row.blockedBy === null ? 'visible' : 'blocked',
});

/** Looks up all that these rows refer to, and returns the way to show each. */
export async function lookUpMessages(db: Db, access: ChatAccess, rows: ChatRow[]) {
  const quotedIds = rows.map(({ replyToId }) => replyToId).filter((id) => id !== null);
  const quoted = await selectMessages(db, access, quotedIds);
  const mentioning = rows.filter(({ text }) => text.includes('@')).map(({ id }) => id);
  const mentioned = await selectMentions(db, mentioning);
  const blockers = access.seesBlockedText ? rows.map(({ blockedBy }) => blockedBy) : [];
  const nameOf = await lookUpNames(db, blockers);

  return (row: ChatRow): ChatMessage => {
    const original = quoted.find(({ id }) => id === row.replyToId);
    const mentions = mentioned
      .filter(({ messageId }) => messageId === row.id)
      .map(({ userId, name }) => ({ userId, name }));
    const { blockedBy } = row;
    const message = toBareMessage(row);
    if (blockedBy !== null && access.seesBlockedText)
      Object.assign(message, { blockedBy, blockedByName: nameOf(blockedBy) });
    if (original) message.replyTo = quoteOf(toBareMessage(original));
    if (mentions.length > 0) message.mentions = mentions;
    return message;
  };
}
