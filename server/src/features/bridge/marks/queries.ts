import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';

// Marks are only ever raised.

export const raiseBoardReads = (db: Db, marks: Schema['boardReads'][]) =>
  db
    .insertInto('boardReads')
    .values(marks)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'categoryId'])
        .doUpdateSet(({ ref }) => ({ through: ref('excluded.through') }))
        .whereRef('boardReads.through', '<', 'excluded.through'),
    )
    .returning('userId')
    .execute();

export const raiseThreadReads = (db: Db, marks: Schema['threadReads'][]) =>
  db
    .insertInto('threadReads')
    .values(marks)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'threadId'])
        .doUpdateSet(({ ref }) => ({ through: ref('excluded.through') }))
        .whereRef('threadReads.through', '<', 'excluded.through'),
    )
    .returning('userId')
    .execute();

export const upsertIncoming = (db: Db, marks: Schema['incomingReads'][]) =>
  db
    .insertInto('incomingReads')
    .values(marks)
    .onConflict((conflict) =>
      conflict
        .columns(['externalId', 'userId'])
        .doUpdateSet(({ ref }) => ({ through: ref('excluded.through') })),
    )
    .execute();

export const takeIncoming = (db: Db, externalIds: string[]) =>
  db.deleteFrom('incomingReads').where('externalId', 'in', externalIds).returningAll().execute();

export const selectOutgoing = (db: Db, limit: number) =>
  db.selectFrom('outgoingReads').selectAll().orderBy('through').limit(limit).execute();

/** A mark that has been raised meanwhile stays. */
export const deleteOutgoing = (db: Db, mark: Schema['outgoingReads']) =>
  db
    .deleteFrom('outgoingReads')
    .where((marks) => marks.and(mark))
    .execute();
