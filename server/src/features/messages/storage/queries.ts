import { type Insertable, sql, type Updateable } from 'kysely';

import type { Flag } from '../../../core/db/flag';
import { type Params, preparedOne } from '../../../core/db/prepared';
import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';

interface SideKey {
  conversationId: number;
  userId: string;
}

export const selectPrivacy = preparedOne((db, param: Params<{ userId: string }>) =>
  db.selectFrom('messagePrivacy').selectAll().where('userId', '=', param('userId')),
);

export const upsertPrivacy = (db: Db, row: Schema['messagePrivacy']) =>
  db
    .insertInto('messagePrivacy')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();

/** Only a pair's conversation has one. */
export const selectCounterpart = preparedOne((db, param: Params<SideKey>) =>
  db
    .selectFrom('inboxes')
    .innerJoin('conversations', 'conversations.id', 'inboxes.conversationId')
    .select('counterpartId')
    .where('conversationId', '=', param('conversationId'))
    .where('userId', '=', param('userId'))
    .where('standaloneId', '=', ''),
);

export const selectDeactivated = (db: Db, nameKey: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('nameKey', '=', nameKey)
    .where('state', '=', 'deactivated')
    .orderBy('claimedAt', 'desc')
    .executeTakeFirst();

interface ConversationKey {
  firstId: string;
  secondId: string;
  standaloneId: string;
}

export const selectConversation = preparedOne((db, param: Params<ConversationKey>) =>
  db
    .selectFrom('conversations')
    .select('id')
    .where('firstId', '=', param('firstId'))
    .where('secondId', '=', param('secondId'))
    .where('standaloneId', '=', param('standaloneId')),
);

export const insertConversation = (db: Db, key: ConversationKey) =>
  db.insertInto('conversations').values(key).returning('id').executeTakeFirstOrThrow();

export async function deleteConversation(db: Db, id: number): Promise<void> {
  await db.deleteFrom('inboxes').where('conversationId', '=', id).execute();
  await db.deleteFrom('conversations').where('id', '=', id).execute();
}

type Arrival = SideKey & { counterpartId: string; lastSequence: number };

export const upsertSide = preparedOne((db, param: Params<Arrival>) =>
  db
    .insertInto('inboxes')
    .values({
      conversationId: param('conversationId'),
      userId: param('userId'),
      counterpartId: param('counterpartId'),
      lastSequence: param('lastSequence'),
    })
    .onConflict((conflict) =>
      conflict.columns(['conversationId', 'userId']).doUpdateSet({
        lastSequence: sql`case when excluded."lastSequence" > "inboxes"."lastSequence"
          then excluded."lastSequence" else "inboxes"."lastSequence" end`,
      }),
    )
    .returning(['archived', 'muted']),
);

export const updateSide = (db: Db, key: SideKey, changes: Updateable<Schema['inboxes']>) =>
  db
    .updateTable('inboxes')
    .set(changes)
    .where('conversationId', '=', key.conversationId)
    .where('userId', '=', key.userId)
    .execute();

export const selectLastHeld = (db: Db, { conversationId, userId }: SideKey) =>
  db
    .selectFrom('mailboxes')
    .select('sequence')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();

export const selectLastSequence = preparedOne((db) =>
  db.selectFrom('privateMessages').select('sequence').orderBy('sequence', 'desc').limit(1),
);

export const selectMessage = (db: Db, id: number) =>
  db.selectFrom('privateMessages').selectAll().where('id', '=', id).executeTakeFirst();

export const insertMessage = (db: Db, message: Insertable<Schema['privateMessages']>) =>
  db.insertInto('privateMessages').values(message).returningAll().executeTakeFirstOrThrow();

export const deleteMessage = (db: Db, id: number) =>
  db.deleteFrom('privateMessages').where('id', '=', id).execute();

export const insertCopy = preparedOne(
  (db, param: Params<SideKey & { sequence: number; unread: Flag }>) =>
    db
      .insertInto('mailboxes')
      .values({
        userId: param('userId'),
        sequence: param('sequence'),
        conversationId: param('conversationId'),
        unread: param('unread'),
      })
      .returning('userId'),
);

export const deleteCopy = (db: Db, userId: string, sequence: number) =>
  db
    .deleteFrom('mailboxes')
    .where('userId', '=', userId)
    .where('sequence', '=', sequence)
    .execute();

export const selectAnyCopy = (db: Db, sequence: number) =>
  db
    .selectFrom('mailboxes')
    .select('userId')
    .where('sequence', '=', sequence)
    .limit(1)
    .executeTakeFirst();
