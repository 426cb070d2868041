import { sql } from 'kysely';

import { type Params, prepared, preparedOne } from '../../../core/db/prepared';
import { deleteSome } from '../../../core/db/retention';
import type { Schema } from '../../../core/db/schema';
import type { Db } from '../../../core/db/store';
import { MAX_BLOCKS } from '../../../links/bridge/protocol';

const selectNewestUpdate = preparedOne((db) =>
  db.selectFrom('bridgeUpdates').select('id').orderBy('id', 'desc').limit(1),
);

export const selectLastUpdateId = async (db: Db): Promise<number> =>
  (await selectNewestUpdate(db, {}))?.id ?? 0;

export const selectUpdatesAfter = prepared((db, param: Params<{ kind: string; after: number }>) =>
  db
    .selectFrom('bridgeUpdates')
    .select(['id', 'itemId'])
    .where('id', '>', param('after'))
    .where('kind', '=', param('kind')),
);

export const insertUpdates = (db: Db, kind: string, ids: number[], at: number) =>
  db
    .insertInto('bridgeUpdates')
    .values(ids.map((itemId) => ({ kind, itemId, at })))
    .returning('id')
    .execute();

export const deleteUpdatesBefore = (db: Db, time: number) =>
  deleteSome(db, 'bridgeUpdates', ['id'], (rows) => rows.where('at', '<', time));

export const upsertBlocks = (db: Db, blocks: Schema['bridgeBlocks'][]) =>
  db
    .insertInto('bridgeBlocks')
    .values(blocks)
    .onConflict((conflict) =>
      conflict.columns(['kind', 'block']).doUpdateSet(({ ref }) => ({
        checksum: ref('excluded.checksum'),
        missing: ref('excluded.missing'),
      })),
    )
    .execute();

export const expireBlocks = (db: Db, kind: string, blocks: number[]) =>
  db
    .insertInto('bridgeBlocks')
    .values(blocks.map((block) => ({ kind, block, checksum: null, missing: 0 })))
    .onConflict((conflict) => conflict.columns(['kind', 'block']).doUpdateSet({ checksum: null }))
    .execute();

const blocksOf = (db: Db, kind: string) =>
  db.selectFrom('bridgeBlocks').selectAll().where('kind', '=', kind);

export const selectBlocks = (db: Db, kind: string, first: number, last: number) =>
  blocksOf(db, kind).where('block', '>=', first).where('block', '<=', last).execute();

export const selectLastBlock = (db: Db, kind: string, before = Number.MAX_SAFE_INTEGER) =>
  blocksOf(db, kind)
    .where('block', '<', before)
    .orderBy('block', 'desc')
    .limit(1)
    .executeTakeFirst();

/** About how many requests for checksums cover the blocks that the mirror holds. */
export async function countSteps(db: Db, kind: string): Promise<number> {
  const step = sql`${sql.ref('block')} / ${sql.lit(MAX_BLOCKS)}`;
  const { steps } = await db
    .selectFrom('bridgeBlocks')
    .select(db.fn.count<number>(step).distinct().as('steps'))
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();
  return steps;
}

export const selectBlocksWithMissing = (db: Db, kind: string) =>
  blocksOf(db, kind).where('missing', '>', 0).execute();
