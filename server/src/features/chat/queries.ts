import { CHAT_PAGE_SIZE, type Channel } from '@rpg/contract/chat';

import { prepared, preparedOne } from '../../core/db/prepared';
import type { Db } from '../../core/db/store';

const messages = (db: Db) =>
  db
    .selectFrom('chatMessages as message')
    .innerJoin('users as author', 'author.id', 'message.authorId')
    .leftJoin('users as blocker', 'blocker.id', 'message.blockedBy')
    .select(['message.id', 'channel', 'authorId', 'text', 'createdAt', 'blockedBy'])
    .select(['author.username as authorName', 'blocker.username as blockedByName']);

export const selectPage = prepared((db, args: { channel: Channel; before: number }) =>
  messages(db)
    .where('channel', '=', args.channel)
    .where('message.id', '<', args.before)
    .orderBy('message.id', 'desc')
    .limit((eb) => eb.lit(CHAT_PAGE_SIZE + 1)),
);

export const selectMessage = preparedOne((db, { id }: { id: number }) =>
  messages(db).where('message.id', '=', id),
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
    }: Pick<ChatRow, 'channel' | 'authorId' | 'text' | 'createdAt'>,
  ) => db.insertInto('chatMessages').values({ channel, authorId, text, createdAt }).returning('id'),
);

export const updateBlocker = prepared((db, args: { id: number; blockedBy: string | null }) =>
  db.updateTable('chatMessages').set({ blockedBy: args.blockedBy }).where('id', '=', args.id),
);
