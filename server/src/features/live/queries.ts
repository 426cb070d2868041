import { deleteSome } from '../../core/db/retention';
import type { Db } from '../../core/db/store';

/** Answers whether the id is new. */
export async function claimEvent(db: Db, id: string, receivedAt: number): Promise<boolean> {
  const row = await db
    .insertInto('outsideEvents')
    .values({ id, receivedAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export const deleteEventsBefore = (db: Db, before: number) =>
  deleteSome(db, 'outsideEvents', ['id'], (rows) => rows.where('receivedAt', '<', before));
