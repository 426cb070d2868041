import { MESSAGE_PAGE_SIZE } from '@rpg/contract/messages';
import type { Insertable, Selectable } from 'kysely';

import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';

export type MessageRow = Selectable<Schema['privateMessages']>;

const sidesOf = (db: Db, userId: string) =>
  db
    .selectFrom('inboxes as mine')
    .innerJoin('inboxes as theirs', (join) =>
      join
        .onRef('theirs.conversationId', '=', 'mine.conversationId')
        .onRef('theirs.userId', '=', 'mine.counterpartId'),
    )
    .innerJoin('users', 'users.id', 'mine.counterpartId')
    .innerJoin('privateMessages as last', 'last.id', 'mine.lastId')
    .selectAll('mine')
    .select(['theirs.readThroughId as theyReadThroughId', 'users.username as counterpartName'])
    .select(['last.senderId as lastSenderId', 'last.text as lastText', 'last.createdAt as lastAt'])
    .where('mine.userId', '=', userId);

export const selectInbox = (db: Db, userId: string, before: number) =>
  sidesOf(db, userId)
    .where('mine.lastId', '<', before)
    .orderBy('mine.lastId', 'desc')
    .limit(MESSAGE_PAGE_SIZE + 1)
    .execute();

export const selectSide = (db: Db, userId: string, conversationId: number) =>
  sidesOf(db, userId).where('mine.conversationId', '=', conversationId).executeTakeFirst();

/** A conversation as one participant holds it. */
export type Side = Awaited<ReturnType<typeof selectInbox>>[number];

export async function selectUnreadTotal(db: Db, userId: string): Promise<number> {
  const { total } = await db
    .selectFrom('inboxes')
    .select((eb) => eb.fn.sum<number | null>('unread').as('total'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return total ?? 0;
}

export const selectMessages = (db: Db, conversationId: number, before: number) =>
  db
    .selectFrom('privateMessages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(MESSAGE_PAGE_SIZE + 1)
    .execute();

export const selectMessage = (db: Db, id: number) =>
  db.selectFrom('privateMessages').selectAll().where('id', '=', id).executeTakeFirst();

export const selectDeactivated = (db: Db, nameKey: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('nameKey', '=', nameKey)
    .where('state', '=', 'deactivated')
    .orderBy('claimedAt', 'desc')
    .executeTakeFirst();

export const selectUnreadIds = (db: Db, side: Side, throughId: number) =>
  db
    .selectFrom('privateMessages')
    .select('id')
    .where('conversationId', '=', side.conversationId)
    .where('senderId', '=', side.counterpartId)
    .where('id', '>', side.readThroughId)
    .where('id', '<=', throughId)
    .execute();

export async function ensureConversation(db: Db, pair: [string, string]): Promise<number> {
  const [firstId, secondId] = pair.toSorted() as typeof pair;
  const held = await db
    .selectFrom('conversations')
    .select('id')
    .where('firstId', '=', firstId)
    .where('secondId', '=', secondId)
    .executeTakeFirst();
  return (
    held ??
    (await db
      .insertInto('conversations')
      .values({ firstId, secondId })
      .returning('id')
      .executeTakeFirstOrThrow())
  ).id;
}

/** Stores the message and moves it to the top of both inboxes. */
export async function insertMessage(
  db: Db,
  message: Insertable<Schema['privateMessages']>,
  recipientId: string,
): Promise<MessageRow> {
  const row = await db
    .insertInto('privateMessages')
    .values(message)
    .returningAll()
    .executeTakeFirstOrThrow();
  const { conversationId, senderId, id: lastId } = row;
  const side = { conversationId, lastId, readThroughId: 0 };
  await db
    .insertInto('inboxes')
    .values([
      { ...side, userId: senderId, counterpartId: recipientId, unread: 0 },
      { ...side, userId: recipientId, counterpartId: senderId, unread: 1 },
    ])
    .onConflict((conflict) =>
      conflict.columns(['conversationId', 'userId']).doUpdateSet((eb) => ({
        lastId,
        unread: eb('inboxes.unread', '+', eb.ref('excluded.unread')),
      })),
    )
    .execute();
  return row;
}

export const updateReadMark = (db: Db, { conversationId, userId, readThroughId, unread }: Side) =>
  db
    .updateTable('inboxes')
    .set({ readThroughId, unread })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();
