import { type Mover, MOVERS_PER_SIDE, type MoverWindow, WINDOW_MS } from '@rpg/contract/characters';

import { toIso } from '../../../core/clock';
import type { Db, Store } from '../../../core/db/store';
import { SLICE_SIZE } from '../../access/ingest';
import * as queries from './queries';

/** Spare candidates stand in for leaders whose change has left the window since its last review. */
const CANDIDATES = 3 * MOVERS_PER_SIDE;

/** The stored changes only nominate. Each figure shown is read from the history at `now`. */
export async function largestMoves(db: Db, span: MoverWindow, now: number) {
  const nominated = await Promise.all([
    queries.selectExtremes(db, span, 'desc', CANDIDATES),
    queries.selectExtremes(db, span, 'asc', CANDIDATES),
    queries.selectDueForReview(db, now, SLICE_SIZE),
  ]);
  const rows = await queries.selectMoves(db, [...new Set(nominated.flat())], now - WINDOW_MS[span]);
  const movers = rows
    .map(({ userId, username, from, ...move }): Mover => ({
      ...move,
      from: toIso(from),
      owner: { id: userId, username },
    }))
    .sort((a, b) => Math.abs(b.change) - Math.abs(a.change) || a.name.localeCompare(b.name));
  return {
    gains: movers.filter(({ change }) => change > 0).slice(0, MOVERS_PER_SIDE),
    losses: movers.filter(({ change }) => change < 0).slice(0, MOVERS_PER_SIDE),
  };
}

/** Follows the windows as they slide past old changes. */
export async function reviewDueMoves(store: Store, stopping: AbortSignal): Promise<void> {
  let reviewed = SLICE_SIZE;
  while (reviewed === SLICE_SIZE && !stopping.aborted) {
    reviewed = await store.writeSlice(async ({ db, now }) => {
      const due = await queries.selectDueForReview(db, now, SLICE_SIZE);
      await queries.reviewMoves(db, due, now);
      return due.length;
    });
  }
}
