import { type ChatMessage, quoteOf } from '@rpg/contract/chat';

import { toIso } from '../../core/clock';
import type { Db } from '../../core/db/store';
import type { ChatAccess } from '../access/chatboxes';
import { lookUpNames, type NameOf } from '../access/usernames';
import { type ChatRow, selectMentions, selectMessages } from './queries';

/** A message without what it quotes and whom it mentions. */
export function toBareMessage(row: ChatRow, nameOf: NameOf, access: ChatAccess): ChatMessage {
  const { channel, authorId, text, blockedBy } = row;
  return {
    id: String(row.id),
    channel,
    authorId,
    authorName: nameOf(authorId),
    text,
    createdAt: toIso(row.createdAt),
    status: blockedBy === null ? 'visible' : 'blocked',
    ...(blockedBy !== null &&
      access.seesBlockedText && { blockedBy, blockedByName: nameOf(blockedBy) }),
  };
}

/** Looks up all that these rows refer to, and returns the way to show each. */
export async function lookUpMessages(db: Db, access: ChatAccess, rows: ChatRow[]) {
  const quotedIds = rows.flatMap(({ replyToId }) => replyToId ?? []);
  const quoted = await selectMessages(db, access, quotedIds);
  const mentioning = rows.filter(({ text }) => text.includes('@')).map(({ id }) => id);
  const mentioned = await selectMentions(db, mentioning);
  const people = [...rows, ...quoted].flatMap((row) => [row.authorId, row.blockedBy]);
  const nameOf = await lookUpNames(db, people);

  return (row: ChatRow): ChatMessage => {
    const original = quoted.find(({ id }) => id === row.replyToId);
    const mentions = mentioned
      .filter(({ messageId }) => messageId === row.id)
      .map(({ userId, name }) => ({ userId, name }));
    const message = toBareMessage(row, nameOf, access);
    if (original) message.replyTo = quoteOf(toBareMessage(original, nameOf, access));
    if (mentions.length > 0) message.mentions = mentions;
    return message;
  };
}
