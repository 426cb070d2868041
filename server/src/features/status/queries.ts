import { deleteSome } from '../../core/db/retention';
import type { Db } from '../../core/db/store';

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
