import { CHAT_PAGE_SIZE, type Channel } from '@rpg/contract/chat';
import { sql } from 'kysely';

import { nextIdIn } from '../../core/db/next-id';
import { type Params, prepared, preparedOne } from '../../core/db/prepared';
import type { Db } from '../../core/db/store';
import type { ChatAccess } from '../access/chatboxes';
import { usernameOf } from '../access/usernames';

const COLUMNS = [
  ...(['id', 'channel', 'authorId', 'text', 'createdAt', 'blockedBy', 'replyToId'] as const),
  usernameOf('chatMessages.authorId').as('authorName'),
];

const messages = (db: Db) => db.selectFrom('chatMessages').select(COLUMNS);

type Place = { channels: [Channel]; before: number };

/**
 * The chatbox is a list of one and part of the order, which only its index can give. Otherwise
 * PostgreSQL's plan for every chatbox walks through all messages to find a quiet one's.
 */
const newestFirst = (db: Db, param: Params<Place>) =>
  db
    .selectFrom('chatMessages')
    .where(param.among('channel', 'channels'))
    .where('id', '<', param('before'))
    .orderBy('channel', 'desc')
    .orderBy('id', 'desc');

const older = prepared((db, param: Params<Place>) =>
  newestFirst(db, param)
    .select(COLUMNS)
    .limit(sql.lit(CHAT_PAGE_SIZE + 1)),
);

export const selectLastBefore = preparedOne((db, param: Params<Place>) =>
  newestFirst(db, param).select('id').limit(sql.lit(1)),
);

export type ChatRow = Awaited<ReturnType<typeof older>>[number];

const asSeenWith = (access: ChatAccess, row: ChatRow): ChatRow =>
  row.blockedBy === null || access.seesBlockedText ? row : { ...row, text: '', replyToId: null };

const seenWith = (access: ChatAccess, rows: ChatRow[]): ChatRow[] =>
  rows
    .filter(({ channel }) => access.channels.includes(channel))
    .map((row) => asSeenWith(access, row));

/** Newest first, and one more than a page. */
export const selectOlder = async (db: Db, access: ChatAccess, channel: Channel, before: number) =>
  seenWith(access, await older(db, { channels: [channel], before }));

/** The page that follows a message, newest first. */
export async function selectNewer(db: Db, access: ChatAccess, channel: Channel, after: number) {
  const rows = await messages(db)
    .where('channel', '=', channel)
    .where('id', '>', after)
    .orderBy('id')
    .limit(CHAT_PAGE_SIZE)
    .execute();
  return seenWith(access, rows.reverse());
}

const byId = prepared((db, param: Params<{ ids: number[] }>) =>
  messages(db).where(param.among('id', 'ids')),
);

export const selectMessages = async (db: Db, access: ChatAccess, ids: number[]) =>
  ids.length === 0 ? [] : seenWith(access, await byId(db, { ids }));

export const nextMessageId = nextIdIn('chatMessages');

export const insertMessage = prepared(
  (db, param: Params<Omit<ChatRow, 'blockedBy' | 'authorName'>>) =>
    db.insertInto('chatMessages').values({
      id: param('id'),
      channel: param('channel'),
      authorId: param('authorId'),
      text: param('text'),
      createdAt: param('createdAt'),
      replyToId: param('replyToId'),
    }),
  { isDeferred: true },
);

export const selectLastSentAt = async (db: Db, channel: Channel, authorId: string) =>
  (
    await db
      .selectFrom('chatMessages')
      .select('createdAt')
      .where('authorId', '=', authorId)
      .where('channel', '=', channel)
      .orderBy('id', 'desc')
      .limit(1)
      .executeTakeFirst()
  )?.createdAt;

export const updateBlocker = (db: Db, ids: number[], blockedBy: string | null) =>
  db
    .updateTable('chatMessages')
    .set({ blockedBy })
    .where('id', 'in', ids)
    .returning(['id', 'channel'])
    .execute();

const mentionsIn = prepared((db, param: Params<{ messageIds: number[] }>) =>
  db
    .selectFrom('chatMentions')
    .select(['messageId', 'userId', 'name'])
    .where(param.among('messageId', 'messageIds'))
    .orderBy('userId'),
);

export const selectMentions = async (db: Db, messageIds: number[]) =>
  messageIds.length === 0 ? [] : mentionsIn(db, { messageIds });
