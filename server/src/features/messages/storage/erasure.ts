import { sql } from 'kysely';

import type { Db } from '../../../core/db/store';

const TEXT_COLUMNS = ['text', 'subject', 'tree'] as const;

/** A conversation goes `whole` with either of its pair, and otherwise with its sender alone. */
export const sidesToErase = (db: Db, userId: string) =>
  db
    .selectFrom('inboxes')
    .innerJoin('conversations', 'conversations.id', 'inboxes.conversationId')
    .select('conversationId')
    .select((eb) =>
      eb
        .case()
        .when(eb('standaloneId', '=', '').or('counterpartId', '=', userId))
        .then(1)
        .else(0)
        .end()
        .as('whole'),
    )
    .where('userId', '=', userId);

export const selectSomeMessages = (db: Db, conversationId: number, after: number, limit: number) =>
  db
    .selectFrom('privateMessages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('id', '>', after)
    .orderBy('id')
    .limit(limit)
    .execute();

type Row = Awaited<ReturnType<typeof selectSomeMessages>>[number];

/** With as many bytes as each text had, so that each row is overwritten where it lies. */
export function overwrite(db: Db, rows: Row[]) {
  const sizes = rows.flatMap((row) =>
    TEXT_COLUMNS.map((name) => Buffer.byteLength(row[name] ?? '')),
  );
  const filler = ' '.repeat(Math.max(...sizes));
  const blank = (name: string) => sql<string>`substr(${filler}, 1, octet_length(${sql.ref(name)}))`;
  return db
    .updateTable('privateMessages')
    .set(Object.fromEntries(TEXT_COLUMNS.map((name) => [name, blank(name)])))
    .where(
      'id',
      'in',
      rows.map(({ id }) => id),
    )
    .execute();
}

export async function insertErased(db: Db, externalIds: string[]): Promise<void> {
  if (externalIds.length === 0) return;
  await db
    .insertInto('erasedMessages')
    .values(externalIds.map((externalId) => ({ externalId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Answers who held them. */
export async function deleteMessages(db: Db, rows: Row[]) {
  const sequences = rows.map(({ sequence }) => sequence);
  await db.deleteFrom('privateMessages').where('sequence', 'in', sequences).execute();
  return db
    .deleteFrom('mailboxes')
    .where('sequence', 'in', sequences)
    .returning(['userId', 'sequence'])
    .execute();
}

export const deleteSides = (db: Db, conversationId: number, userId?: string) =>
  db
    .deleteFrom('inboxes')
    .where('conversationId', '=', conversationId)
    .$if(userId !== undefined, (sides) => sides.where('userId', '=', userId!))
    .returning('userId')
    .execute();
