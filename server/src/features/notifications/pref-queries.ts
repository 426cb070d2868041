import { deleteSome } from '../../core/db/retention';
import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';

export const selectSwitchedOff = (db: Db, userId: string) =>
  db
    .selectFrom('notificationPrefs')
    .select(['kind', 'sinceId'])
    .where('userId', '=', userId)
    .where('enabled', '=', 0)
    .execute();

export const upsertPref = (db: Db, row: Schema['notificationPrefs']) =>
  db
    .insertInto('notificationPrefs')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'kind'])
        .doUpdateSet({ enabled: row.enabled, sinceId: row.sinceId }),
    )
    .execute();

export const insertGap = (db: Db, row: Schema['notificationGaps']) =>
  db
    .insertInto('notificationGaps')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** A gap ends its use when the last notification in it has expired. */
export const deleteSpentGaps = (db: Db): Promise<number> =>
  deleteSome(db, 'notificationGaps', ['userId', 'kind', 'throughId'], (rows) =>
    rows.where(({ exists, not, selectFrom }) =>
      not(exists(selectFrom('notifications').select('id').whereRef('id', '<=', 'throughId'))),
    ),
  );
