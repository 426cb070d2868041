import { PUSH_PAGE_SIZE, type PushAudience } from '@rpg/contract/pushes';
import { type Insertable, sql } from 'kysely';

import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';

const pushes = (db: Db) =>
  db
    .selectFrom('pushes')
    .innerJoin('users as sender', 'sender.id', 'pushes.sentBy')
    .leftJoin('users as target', 'target.id', 'pushes.targetUserId')
    .selectAll('pushes')
    .select(['sender.username as sentByName', 'target.username as targetName']);

export const selectPush = (db: Db, id: number) =>
  pushes(db).where('pushes.id', '=', id).executeTakeFirst();

export const selectPushesBefore = (db: Db, before: number, globalOnly: boolean) =>
  pushes(db)
    .$if(globalOnly, (query) => query.where('pushes.targetUserId', 'is', null))
    .where('pushes.id', '<', before)
    .orderBy('pushes.id', 'desc')
    .limit(PUSH_PAGE_SIZE + 1)
    .execute();

export type PushRow = Awaited<ReturnType<typeof selectPushesBefore>>[number];

export const insertPush = (db: Db, row: Insertable<Schema['pushes']>) =>
  db.insertInto('pushes').values(row).returning('id').executeTakeFirstOrThrow();

export const linkNotification = (db: Db, id: number, notificationId: number | null) =>
  db.updateTable('pushes').set({ notificationId }).where('id', '=', id).execute();

/** Counts all and subtracts the few who have left, so that no account row is read. */
export async function countEveryone(db: Db): Promise<PushAudience> {
  const count = db.fn.countAll().as('count');
  const gone = db.selectFrom('users').where('state', '<>', sql.lit('active'));
  const off = db
    .selectFrom('notificationPrefs')
    .where('kind', '=', 'push')
    .where('enabled', '=', 0);
  const counts = await db
    .selectNoFrom([
      db.selectFrom('users').select(count).as('all'),
      gone.select(count).as('gone'),
      off.select(count).as('off'),
      off.where('userId', 'in', gone.select('id')).select(count).as('offAndGone'),
    ])
    .executeTakeFirstOrThrow();
  return {
    audience: Number(counts.all) - Number(counts.gone),
    optedOut: Number(counts.off) - Number(counts.offAndGone),
  };
}
