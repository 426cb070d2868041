import { CHAT_PAGE_SIZE, type Channel } from '@rpg/contract/chat';

import { type Params, prepared, preparedOne } from '../../core/db/prepared';
import type { Db } from '../../core/db/store';
import type { ChatAccess } from '../access/chatboxes';

const messages = (db: Db) =>
  db
    .selectFrom('chatMessages')
    .select(['id', 'channel', 'authorId', 'text', 'createdAt', 'blockedBy']);

const page = prepared((db, param: Params<{ channel: Channel; before: number }>) =>
  messages(db)
    .where('channel', '=', param('channel'))
    .where('id', '<', param('before'))
    .orderBy('id', 'desc')
    .limit((eb) => eb.lit(CHAT_PAGE_SIZE + 1)),
);

export type ChatRow = Awaited<ReturnType<typeof page>>[number];

const asSeenWith = (access: ChatAccess, row: ChatRow): ChatRow =>
  row.blockedBy === null || access.seesBlockedText ? row : { ...row, text: '' };

export async function selectPage(
  db: Db,
  access: ChatAccess,
  channel: Channel,
  before: number,
): Promise<ChatRow[]> {
  const rows = access.channels.includes(channel) ? await page(db, { channel, before }) : [];
  return rows.map((row) => asSeenWith(access, row));
}

export async function selectMessage(db: Db, access: ChatAccess, id: number) {
  const row = await messages(db)
    .where('id', '=', id)
    .where('channel', 'in', access.channels)
    .executeTakeFirst();
  return row && asSeenWith(access, row);
}

export const insertMessage = preparedOne(
  (db, param: Params<Pick<ChatRow, 'channel' | 'authorId' | 'text' | 'createdAt'>>) =>
    db
      .insertInto('chatMessages')
      .values({
        channel: param('channel'),
        authorId: param('authorId'),
        text: param('text'),
        createdAt: param('createdAt'),
      })
      .returning('id'),
);

export const updateBlocker = (db: Db, id: number, blockedBy: string | null) =>
  db.updateTable('chatMessages').set({ blockedBy }).where('id', '=', id).execute();
