import type { Insertable } from 'kysely';

import { deleteSome } from '../../core/db/retention';
import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';

export const insertReportOnce = (db: Db, report: Insertable<Schema['crashReports']>) =>
  db
    .insertInto('crashReports')
    .values(report)
    .onConflict((conflict) => conflict.column('eventId').doNothing())
    .execute();

/** Reads the whole table, which retention keeps small. */
export function selectGroups(db: Db, before: number, limit: number) {
  const groups = db
    .selectFrom('crashReports')
    .select(({ fn }) => [
      fn.max('id').as('latestId'),
      fn.min('createdAt').as('firstAt'),
      fn.max('fatal').as('anyFatal'),
      fn.countAll<number>().as('count'),
      fn.count<number>('device').distinct().as('deviceCount'),
    ])
    .groupBy('groupKey');
  return db
    .selectFrom(groups.as('grouped'))
    .innerJoin('crashReports', 'id', 'latestId')
    .select(['id', 'groupKey', 'appVersion', 'device', 'stack', 'createdAt'])
    .select(['firstAt', 'anyFatal', 'count', 'deviceCount'])
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

/** Deletes some reports that are older than `cutoff` or not among the newest `kept`. */
export const deleteSurplus = async (db: Db, cutoff: number, kept: number): Promise<number> =>
  (await deleteSome(db, 'crashReports', ['id'], (rows) => rows.where('createdAt', '<', cutoff))) ||
  deleteSome(db, 'crashReports', ['id'], (rows) => rows.orderBy('id', 'desc').offset(kept));
