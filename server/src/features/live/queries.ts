import type { Db } from '../../core/db/store';

const PRUNE_BATCH = 1000;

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

export async function deleteEventsBefore(db: Db, before: number): Promise<number> {
  const some = db
    .selectFrom('outsideEvents')
    .select('id')
    .where('receivedAt', '<', before)
    .limit(PRUNE_BATCH);
  const result = await db.deleteFrom('outsideEvents').where('id', 'in', some).executeTakeFirst();
  return Number(result.numDeletedRows);
}
