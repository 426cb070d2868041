import { deleteSome } from '../../core/db/retention';
import type { Db } from '../../core/db/store';
import type { OutageRow } from '../../core/db/tables/status';

export async function raiseSample(db: Db, at: number, players: number | null): Promise<void> {
  await db
    .insertInto('playerSamples')
    .values({ at, players })
    .onConflict((conflict) =>
      players === null
        ? conflict.column('at').doNothing()
        : conflict
            .column('at')
            .doUpdateSet({ players })
            .where((row) =>
              row(row.fn.coalesce('playerSamples.players', row.lit(-1)), '<', players),
            ),
    )
    .execute();
}

export const selectSamples = (db: Db, since: number) =>
  db.selectFrom('playerSamples').selectAll().where('at', '>=', since).orderBy('at').execute();

export const deleteSamples = (db: Db, before: number) =>
  deleteSome(db, 'playerSamples', ['at'], (rows) => rows.where('at', '<', before));

export async function saveOutage(db: Db, outage: OutageRow): Promise<void> {
  await db
    .insertInto('outages')
    .values(outage)
    .onConflict((conflict) => conflict.column('startedAt').doUpdateSet(outage))
    .execute();
}

/** Newest first. */
export const selectOutages = (db: Db, since: number) =>
  db
    .selectFrom('outages')
    .selectAll()
    .where('until', '>=', since)
    .orderBy('startedAt', 'desc')
    .execute();

export const deleteOutages = (db: Db, before: number) =>
  deleteSome(db, 'outages', ['startedAt'], (rows) => rows.where('until', '<', before));
