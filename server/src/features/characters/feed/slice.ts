import { hash } from 'node:crypto';

import { charactersChanged, NO_OWNER } from '@rpg/contract/characters';

import type { Tx } from '../../../core/db/store';
import type { FeedSource } from '../../../core/db/tables/characters';
import { roomOf } from '../../../core/hub';
import type { Outcome } from '../../access/ingest';
import { reviewMoves } from '../movers/queries';
import { ownersIn, updateGameGroups } from './owners';
import * as queries from './queries';
import { afterRemoval, afterReport, type Reported, type Transition } from './transition';

export interface Feed {
  source: FeedSource;
  asOf: number;
}

/** What the game says of one id: its present state, or null when it is gone. */
export interface Update {
  id: string;
  state: Reported | null;
}

const DIGEST_LENGTH = 16;

const digestOf = (state: Reported | null): string | null =>
  state && hash('sha256', JSON.stringify(state), 'base64url').slice(0, DIGEST_LENGTH);

const byId = <Row extends { id: string }>(rows: Row[]) => new Map(rows.map((row) => [row.id, row]));

export async function storeTransitions(tx: Tx, transitions: Transition[]): Promise<void> {
  const { db, now } = tx;
  await queries.upsertCharacters(
    db,
    transitions.map(({ row }) => row),
  );
  await queries.upsertPoints(
    db,
    transitions.flatMap(({ points }) => points),
  );
  await queries.insertEvents(
    db,
    transitions.flatMap(({ events }) => events),
  );

  const moved = transitions.filter(
    ({ held, row }) => held && (held.money !== row.money || held.removedAt !== row.removedAt),
  );
  await reviewMoves(
    db,
    moved.map(({ row }) => row.id),
    now,
  );

  await updateGameGroups(tx, transitions);
  tx.afterCommit((hub) => hub.emit(ownersIn(transitions).map(roomOf), charactersChanged, null));
}

/** Applies a slice with a fixed number of statements. `changed` counts the characters it altered. */
export async function applyUpdates(
  tx: Tx,
  updates: Update[],
  { source, asOf }: Feed,
): Promise<{ outcomes: Outcome[]; changed: number }> {
  const { db } = tx;
  // An equal time wins, so of two updates of one id the later stands.
  const latest = byId(updates);
  const reports = byId(await queries.selectReports(db, [...latest.keys()]));
  const isStale = ({ id }: Update) => (reports.get(id)?.asOf ?? -Infinity) > asOf;

  const unchanged: string[] = [];
  const changed: (Update & { digest: string | null })[] = [];
  for (const update of latest.values()) {
    if (isStale(update)) continue;
    const digest = digestOf(update.state);
    if (digest === reports.get(update.id)?.digest) unchanged.push(update.id);
    else changed.push({ digest, ...update });
  }
  await queries.touchReports(db, unchanged, asOf, source);

  const links = await queries.selectLinks(
    db,
    changed.flatMap(({ state }) => state?.gameAccountId ?? []),
  );
  const members = new Map(links.map(({ gameAccountId, userId }) => [gameAccountId, userId]));
  const ownerOf = ({ userId, gameAccountId }: Reported) =>
    (gameAccountId && members.get(gameAccountId)) || userId;

  const erased = new Set(
    await queries.selectErasedAmong(
      db,
      changed.flatMap(({ state }) => state?.userId ?? []),
    ),
  );
  const staysErased = ({ id, state }: Update) =>
    state !== null &&
    ownerOf(state) === NO_OWNER &&
    reports.get(id)?.digest === queries.ERASED_DIGEST;
  const isErased = (update: Update) =>
    update.state !== null && (erased.has(update.state.userId) || staysErased(update));
  const known = changed.filter(({ id }) => reports.has(id)).map(({ id }) => id);
  const characters = byId(await queries.selectCharacters(db, known));

  // A character that passes to an erased member leaves its present owner all the same.
  const transitions = changed.flatMap((update) => {
    const held = characters.get(update.id);
    if (update.state && !isErased(update)) {
      return afterReport(held, { ...update.state, userId: ownerOf(update.state) }, asOf);
    }
    return held?.removedAt === null ? afterRemoval(held, asOf) : [];
  });
  await storeTransitions(tx, transitions);
  await queries.upsertReports(
    db,
    changed.map((update) => ({
      id: update.id,
      // What the SQL link has once read stays its to remove, though ingest may report in between.
      source: reports.get(update.id)?.source === 'sql' ? 'sql' : source,
      asOf,
      digest: staysErased(update) ? queries.ERASED_DIGEST : isErased(update) ? null : update.digest,
    })),
  );

  const outcomes = updates.map((update): Outcome => {
    if (isStale(update)) return 'stale';
    return isErased(update) ? { refused: 'userId: This account was erased.' } : 'accepted';
  });
  return { outcomes, changed: transitions.length };
}
