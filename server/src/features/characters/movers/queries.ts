import { type MoverWindow, moverWindowSchema, WINDOW_MS } from '@rpg/contract/characters';
import { sql } from 'kysely';

import type { Db } from '../../../core/db/store';

/** Joins each character to `base`, the point that `changeSince` would count from. */
const againstBaseline = (db: Db, ids: string[], start: number) =>
  db
    .selectFrom('characters')
    .innerJoin('characterPoints as base', (join) =>
      join.onRef('base.characterId', '=', 'characters.id').on('base.at', '=', (eb) => {
        const points = eb
          .selectFrom('characterPoints as point')
          .select('point.at')
          .whereRef('point.characterId', '=', 'characters.id')
          .whereRef('point.at', '>=', 'characters.trackedSince')
          .limit(1);
        const heldAtStart = points
          .clearSelect()
          .select(
            sql<
              number | null
            >`case when "point"."outdatedAt" <= ${start} then null else "point"."at" end`.as('at'),
          )
          .where('point.at', '<=', start)
          .orderBy('point.at', 'desc');
        return eb.fn.coalesce(
          heldAtStart,
          points.where('point.at', '>', start).orderBy('point.at'),
        );
      }),
    )
    .where('characters.id', 'in', ids)
    .where('characters.removedAt', 'is', null);

const moneyGained = sql<number>`"characters"."money" - "base"."money"`;

/** Works out afresh each character's change, and when the window's start will next alter it. */
export async function reviewMoves(db: Db, ids: string[], now: number): Promise<void> {
  if (ids.length === 0) return;
  await db.deleteFrom('characterMoves').where('characterId', 'in', ids).execute();
  for (const span of moverWindowSchema.options) {
    const length = WINDOW_MS[span];
    const moves = againstBaseline(db, ids, now - length).select((eb) => [
      'characters.id',
      sql.lit(span).as('span'),
      moneyGained.as('change'),
      eb
        .selectFrom('characterPoints as later')
        .select(sql<number>`"later"."at" + ${sql.lit(length)}`.as('reviewAt'))
        .whereRef('later.characterId', '=', 'characters.id')
        .whereRef('later.at', '>', 'base.at')
        .whereRef('later.money', '!=', 'base.money')
        .orderBy('later.at')
        .limit(1)
        .as('reviewAt'),
    ]);
    await db
      .insertInto('characterMoves')
      .columns(['characterId', 'span', 'change', 'reviewAt'])
      .expression(db.selectFrom(moves.as('moves')).selectAll().where('reviewAt', 'is not', null))
      .execute();
  }
}

const idsOf = (rows: { characterId: string }[]) => rows.map(({ characterId }) => characterId);

export const selectDueForReview = (db: Db, now: number, limit: number) =>
  db
    .selectFrom('characterMoves')
    .select('characterId')
    .where('reviewAt', '<=', now)
    .orderBy('reviewAt')
    .limit(limit)
    .execute()
    .then(idsOf);

export const selectExtremes = (db: Db, span: MoverWindow, order: 'asc' | 'desc', limit: number) =>
  db
    .selectFrom('characterMoves')
    .select('characterId')
    .where('span', '=', span)
    .orderBy('change', order)
    .limit(limit)
    .execute()
    .then(idsOf);

export async function selectMoves(db: Db, ids: string[], start: number) {
  if (ids.length === 0) return [];
  return againstBaseline(db, ids, start)
    .leftJoin('users', 'users.id', 'characters.userId')
    .select([
      'characters.id as characterId',
      'characters.name',
      'characters.money',
      'characters.userId',
      'users.username',
      'base.at as from',
      moneyGained.as('change'),
      sql<number | null>`"characters"."playMinutes" - "base"."playMinutes"`.as('minutesPlayed'),
    ])
    .execute();
}
