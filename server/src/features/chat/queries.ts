import { CHAT_PAGE_SIZE, type Channel } from '@rpg/contract/chat';

import { type Params, prepared, preparedOne } from '../../core/db/prepared';
import type { Db } from '../../core/db/store';

const messages = (db: Db) =>
  db.selectFrom('chatMessages').select(['id', 'authorId', 'text', 'createdAt', 'blockedBy']);

const pageWhereChannel = (comparison: '=' | '<>', channel: Channel) =>
  prepared((db, param: Params<{ before: number }>) =>
    messages(db)
      .where('channel', comparison, channel)
      .where('id', '<', param('before'))
      .orderBy('id', 'desc')
      .limit((eb) => eb.lit(CHAT_PAGE_SIZE + 1)),
  );

export const selectPageOf = {
  // Nearly all messages are public, so reading along the table beats a lookup for each from the index.
  public: pageWhereChannel('<>', 'admin'),
  admin: pageWhereChannel('=', 'admin'),
} satisfies Record<Channel, unknown>;

export const selectMessage = preparedOne((db, param: Params<{ id: number }>) =>
  messages(db).select('channel').where('id', '=', param('id')),
);

export type ChatRow = Awaited<ReturnType<typeof selectPageOf.public>>[number];

export const insertMessage = preparedOne(
  (db, param: Params<Pick<ChatRow, 'authorId' | 'text' | 'createdAt'> & { channel: Channel }>) =>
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

export const updateBlocker = prepared(
  (db, param: Params<{ id: number; blockedBy: string | null }>) =>
    db
      .updateTable('chatMessages')
      .set({ blockedBy: param('blockedBy') })
      .where('id', '=', param('id')),
);
