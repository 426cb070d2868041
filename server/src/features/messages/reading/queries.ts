import { MESSAGE_PAGE_SIZE } from '@rpg/contract/messages';
import { type Expression, type Selectable, sql } from 'kysely';

import type { Flag } from '../../../core/db/flag';
import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';

export type MessageRow = Selectable<Schema['privateMessages']>;

export interface Reader {
  id: string;
  /** Whether the website's messages are closed to them. */
  ownOnly: boolean;
}

/** A literal, as a partial index is not chosen for a bound parameter. */
export const SET = sql.lit<Flag>(1);

/** The messages that a member holds and may read. Every read of a message starts here. */
export const heldBy = (db: Db, { id, ownOnly }: Reader) =>
  db
    .selectFrom('mailboxes')
    .innerJoin('privateMessages as message', 'message.sequence', 'mailboxes.sequence')
    .where('mailboxes.userId', '=', id)
    .$if(ownOnly, (held) => held.where('message.externalId', 'is', null));

export const heldIn = (db: Db, reader: Reader, conversationId: number | Expression<number>) =>
  heldBy(db, reader).where('mailboxes.conversationId', '=', conversationId);

const MINE = sql.ref<number>('mine.conversationId');

const lastSequenceOf = (db: Db, reader: Reader): Expression<number> =>
  reader.ownOnly
    ? heldIn(db, reader, MINE)
        .select('mailboxes.sequence')
        .orderBy('mailboxes.sequence', 'desc')
        .limit(1)
        .$asScalar()
    : sql.ref<number>('mine.lastSequence');

const sidesOf = (db: Db, reader: Reader) =>
  db
    .selectFrom('inboxes as mine')
    .innerJoin('conversations', 'conversations.id', 'mine.conversationId')
    .leftJoin('users', 'users.id', 'mine.counterpartId')
    .leftJoin('privateMessages as last', (join) =>
      join.on('last.sequence', '=', lastSequenceOf(db, reader)),
    )
    .selectAll('mine')
    .select(['standaloneId', 'users.username as counterpartName'])
    .select(['last.id as lastId', 'last.senderId', 'last.createdAt', 'last.sequence'])
    .select(['last.text', 'last.subject', 'last.tree', 'last.audience'])
    .select(
      heldIn(db, reader, MINE)
        .where('unread', '=', SET)
        .select(db.fn.countAll<number>().as('count'))
        .$asScalar()
        .as('unread'),
    )
    .where('mine.userId', '=', reader.id);

export const selectInbox = (db: Db, reader: Reader, archived: Flag, before: number) =>
  sidesOf(db, reader)
    .where('mine.archived', '=', archived)
    .where(lastSequenceOf(db, reader), '>', 0)
    .where(lastSequenceOf(db, reader), '<', before)
    .orderBy(lastSequenceOf(db, reader), 'desc')
    .limit(MESSAGE_PAGE_SIZE + 1)
    .execute();

export const selectSides = (db: Db, reader: Reader, conversationIds: number[]) =>
  sidesOf(db, reader).where('mine.conversationId', 'in', conversationIds).execute();

/** A conversation as one participant holds it, with its newest message. */
export type Side = Awaited<ReturnType<typeof selectInbox>>[number];

export async function selectUnreadTotal(db: Db, reader: Reader): Promise<number> {
  const { count } = await heldBy(db, reader)
    .innerJoin('inboxes', (join) =>
      join
        .onRef('inboxes.conversationId', '=', 'mailboxes.conversationId')
        .onRef('inboxes.userId', '=', 'mailboxes.userId'),
    )
    .select(db.fn.countAll<number>().as('count'))
    .where('unread', '=', SET)
    .where('archived', '=', 0)
    .where('muted', '=', 0)
    .executeTakeFirstOrThrow();
  return count;
}

/** Those nearest to `sequence` come first. */
export const selectMessages = (
  db: Db,
  reader: Reader,
  conversationId: number,
  { side, sequence, limit }: { side: '<' | '>'; sequence: number; limit: number },
) =>
  heldIn(db, reader, conversationId)
    .selectAll('message')
    .select('unread')
    .where('mailboxes.sequence', side, sequence)
    .orderBy('mailboxes.sequence', side === '<' ? 'desc' : 'asc')
    .limit(limit)
    .execute();

export const selectHeld = (db: Db, reader: Reader, id: number) =>
  heldBy(db, reader).selectAll('message').where('message.id', '=', id).executeTakeFirst();

export async function selectHeldIds(db: Db, reader: Reader, ids: number[]): Promise<number[]> {
  const held = heldBy(db, reader).select('message.id').where('message.id', 'in', ids);
  return (await held.execute()).map(({ id }) => id);
}

export const selectNewestHeld = (db: Db, reader: Reader, before: number, limit: number) =>
  heldBy(db, reader)
    .select(['id', 'message.conversationId', 'message.sequence', 'senderId', 'createdAt'])
    .select(['text', 'subject'])
    .where('mailboxes.sequence', '<', before)
    .orderBy('mailboxes.sequence', 'desc')
    .limit(limit)
    .execute();
