import { type CharacterRecord, moneyOf } from '@rpg/contract/character-records';
import { type CharacterEvent, NO_OWNER } from '@rpg/contract/characters';
import { GAME_GROUP_PREFIX } from '@rpg/contract/groups';
import { searchKey } from '@rpg/contract/text';
import type { Insertable } from 'kysely';

import { fromIsoOrNull } from '../../../core/clock';
import type { CharacterRow, CharactersTables } from '../../../core/db/tables/characters';
import { expiryOf } from '../thinning';

export type PointRow = CharactersTables['characterPoints'];
export type EventRow = Insertable<CharactersTables['characterEvents']>;

/** What one report does to one character. */
export interface Transition {
  held: CharacterRow | undefined;
  row: CharacterRow;
  points: PointRow[];
  events: EventRow[];
}

const gameGroupId = (id: string) =>
  id.startsWith(GAME_GROUP_PREFIX) ? id : GAME_GROUP_PREFIX + id;

const jsonOrNull = (value: object | null | undefined) =>
  value && Object.keys(value).length > 0 ? JSON.stringify(value) : null;

export const reportedColumns = (record: CharacterRecord) => ({
  id: record.id,
  userId: record.userId ?? NO_OWNER,
  gameAccountId: record.userId ? null : (record.gameAccountId ?? null),
  name: record.name,
  level: record.level ?? null,
  money: moneyOf(record),
  playMinutes: record.playMinutes ?? null,
  createdAt: fromIsoOrNull(record.createdAt),
  details: JSON.stringify(record.details ?? {}),
  groups: jsonOrNull(record.groups?.map(gameGroupId).sort()),
  wealth: jsonOrNull(record.wealth),
  sections: jsonOrNull(record.sections),
});

export type Reported = ReturnType<typeof reportedColumns>;

function pointOf(row: CharacterRow): PointRow {
  const { id, changedAt, ownership, level, money, playMinutes } = row;
  const figures = { level, money, playMinutes };
  return {
    characterId: id,
    at: changedAt,
    ownership,
    ...figures,
    outdatedAt: null,
    expiresAt: null,
  };
}

/** The new point, after the one that it outdates. A point with the same time is simply replaced. */
function pointsAfter(held: CharacterRow, row: CharacterRow): PointRow[] {
  const at = row.changedAt;
  if (held.changedAt === at) return [pointOf(row)];
  // Each owner's first and last point never expire.
  const expires = held.changedAt > held.ownedSince && held.ownership === row.ownership;
  const expiresAt = expires ? expiryOf(held.changedAt, at) : null;
  return [{ ...pointOf(held), outdatedAt: at, expiresAt }, pointOf(row)];
}

function eventOf(
  { id, userId, ownership }: CharacterRow,
  at: number,
  kind: CharacterEvent['kind'],
  from: string | null = null,
  to: string | null = null,
): EventRow {
  return { characterId: id, userId, ownership, at, kind, from, to };
}

function eventsBetween(held: CharacterRow, next: Reported, at: number): EventRow[] {
  const levelled = held.level !== null && next.level !== null && held.level !== next.level;
  return [
    held.removedAt !== null && eventOf(held, at, 'return'),
    levelled && eventOf(held, at, 'level', String(held.level), String(next.level)),
    held.name !== next.name && eventOf(held, at, 'rename', held.name, next.name),
    held.userId !== next.userId && eventOf(held, at, 'transfer', held.userId, next.userId),
  ].filter((event) => event !== false);
}

/** Without members, the game accounts tell one player from another. */
const changesHands = (held: CharacterRow, next: Reported): boolean =>
  held.userId !== next.userId ||
  (next.userId === NO_OWNER && held.gameAccountId !== next.gameAccountId);

export function afterReport(
  held: CharacterRow | undefined,
  next: Reported,
  asOf: number,
): Transition {
  // A link may have been made after the game read these figures.
  const at = Math.max(asOf, held?.changedAt ?? asOf);
  const present = { searchKey: searchKey(next.name), removedAt: null, ...next };
  const newOwnership = { ownership: (held?.ownership ?? 0) + 1, ownedSince: at, changedAt: at };
  const transferred = !held || changesHands(held, next);

  // Games give a deleted character's id to the next one made in its slot.
  if (!held || (held.removedAt !== null && (transferred || held.name !== next.name))) {
    const row = { trackedSince: at, ...present, ...newOwnership };
    return { held, row, points: [pointOf(row)], events: [] };
  }

  const events = eventsBetween(held, next, at);
  if (transferred) {
    const row = { ...held, ...present, ...newOwnership };
    return { held, row, points: pointsAfter(held, row), events };
  }
  if (
    held.money === next.money &&
    held.level === next.level &&
    held.playMinutes === next.playMinutes
  ) {
    return { held, row: { ...held, ...present }, points: [], events };
  }

  const row = { ...held, ...present, changedAt: at };
  return { held, row, points: pointsAfter(held, row), events };
}

/** A game account's first member also gets the history from before the link: it is nobody else's. */
export function afterLinkChange(held: CharacterRow, userId: string, now: number): Transition {
  const row = { ...held, userId };
  if (held.userId === NO_OWNER && held.ownership === 1)
    return { held, row, points: [], events: [] };
  const at = Math.max(now, held.changedAt + 1);
  const moved = { ...row, ownership: held.ownership + 1, ownedSince: at, changedAt: at };
  return {
    held,
    row: moved,
    points: pointsAfter(held, moved),
    events: eventsBetween(held, moved, at),
  };
}

export const afterRemoval = (held: CharacterRow, at: number): Transition => ({
  held,
  row: { ...held, removedAt: at },
  points: [],
  events: [eventOf(held, at, 'removal')],
});
