import { CHAT_PAGE_SIZE, type Channel } from '@rpg/contract/chat';

import { prepared, preparedOne } from '../../core/db/prepared';
import type { Db } from '../../core/db/store';

const messages = (db: Db) =>
  db.selectFrom('chatMessages').select(['id', 'authorId', 'text', 'createdAt', 'blockedBy']);

export const selectPage = prepared((db, args: { channel: Channel; before: number }) =>
  messages(db)
    .where('channel', '=', args.channel)
    .where('id', '<', args.before)
    .orderBy('id', 'desc')
    .limit((eb) => eb.lit(CHAT_PAGE_SIZE + 1)),
);

export const selectMessage = preparedOne((db, { id }: { id: number }) =>
  messages(db).select('channel').where('id', '=', id),
);

export type ChatRow = Awaited<ReturnType<typeof selectPage>>[number];

export const insertMessage = preparedOne(
  (
    db,
    {
      channel,
      authorId,
      text,
      createdAt,
    }: Pick<ChatRow, 'authorId' | 'text' | 'createdAt'> & { channel: Channel },
  ) => db.insertInto('chatMessages').values({ channel, authorId, text, createdAt }).returning('id'),
);

export const updateBlocker = prepared((db, args: { id: number; blockedBy: string | null }) =>
  db.updateTable('chatMessages').set({ blockedBy: args.blockedBy }).where('id', '=', args.id),
);
