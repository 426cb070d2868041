import {
  type Character,
  type CharacterAdminView,
  type CharacterEvent,
  type CharacterSummary,
  type FigureChange,
  POINTS_PER_PAGE,
  type HistoryPoint,
  WINDOW_MS,
} from '@rpg/contract/characters';

import { toIso, toIsoOrNull } from '../../core/clock';
import { cursorOf, toPage } from '../../core/db/paging';
import type { Db } from '../../core/db/store';
import type { CharacterRow } from '../../core/db/tables/characters';
import { selectUsernames } from '../access/queries';
import { type Change, changeSince, largestJumps, type Point } from './changes';
import * as queries from './queries';
import { thinForChart } from './thinning';

export type HeldCharacter = CharacterRow & { asOf: number };
export type Viewer = 'owner' | 'staff';

const EVENTS_PER_GROUP = 200;
const JUMPS_SHOWN = 5;

/** Each group has its own limit, so that level-ups never crowd out a transfer. */
const EVENT_GROUPS: Record<Viewer, CharacterEvent['kind'][][]> = {
  owner: [['level'], ['rename']],
  staff: [['level'], ['rename'], ['transfer', 'removal', 'return']],
};

const scopeOf = ({ id, ownership }: HeldCharacter, viewer: Viewer): queries.Scope => ({
  characterId: id,
  fromOwnership: viewer === 'owner' ? ownership : 0,
});

export const toCharacter = (row: HeldCharacter): Character => ({
  id: row.id,
  userId: row.userId,
  name: row.name,
  level: row.level,
  money: row.money,
  playMinutes: row.playMinutes,
  createdAt: toIsoOrNull(row.createdAt),
  details: JSON.parse(row.details) as Character['details'],
  wealth: JSON.parse(row.wealth ?? '[]') as string[],
  asOf: toIso(row.asOf),
  removedAt: toIsoOrNull(row.removedAt),
});

const toPoint = (point: Point): HistoryPoint => ({ ...point, at: toIso(point.at) });

const toChange = (change: Change): FigureChange => ({
  ...change,
  from: toIso(change.from),
  to: toIso(change.to),
});

export async function historyPage(db: Db, held: HeldCharacter, viewer: Viewer, before?: string) {
  const scope = scopeOf(held, viewer);
  const rows = await queries.selectPointsBefore(db, scope, cursorOf(before), POINTS_PER_PAGE + 1);
  // A character has one point for each time, so the time is its sequence.
  return toPage(rows, POINTS_PER_PAGE, toPoint, ({ at }) => at);
}

async function timeline(db: Db, held: HeldCharacter, viewer: Viewer, sightings: number[]) {
  const groups = await Promise.all(
    EVENT_GROUPS[viewer].map((kinds) =>
      queries.selectEvents(db, scopeOf(held, viewer), kinds, EVENTS_PER_GROUP),
    ),
  );
  const seen = [...new Set(sightings)].map(
    (at) => ({ id: -at, at, kind: 'seen', from: null, to: null }) as const,
  );
  return [...groups.flat(), ...seen]
    .sort((a, b) => b.at - a.at || b.id - a.id)
    .map((event): CharacterEvent => ({ ...event, id: String(event.id), at: toIso(event.at) }));
}

async function readSummary(db: Db, held: HeldCharacter, viewer: Viewer, now: number) {
  const points = await queries.selectPoints(db, scopeOf(held, viewer));
  const since = viewer === 'owner' ? held.ownedSince : held.trackedSince;
  const tracked = points.filter(({ at }) => at >= since);
  const present = { ...held, at: held.changedAt };
  const changeOver = (length: number) => changeSince(tracked, present, now - length);
  const day = changeOver(WINDOW_MS.day);
  const week = changeOver(WINDOW_MS.week);
  const month = changeOver(WINDOW_MS.month);
  const summary: CharacterSummary = {
    character: toCharacter(held),
    now: toIso(now),
    points: thinForChart(points, now, [day.from, week.from, month.from]).map(toPoint),
    changes: { day: toChange(day), week: toChange(week), month: toChange(month) },
    events: await timeline(db, held, viewer, [points[0]?.at ?? since, since]),
  };
  return { summary, tracked };
}

export const summaryOf = async (
  db: Db,
  held: HeldCharacter,
  now: number,
): Promise<CharacterSummary> => (await readSummary(db, held, 'owner', now)).summary;

export async function adminViewOf(
  db: Db,
  held: HeldCharacter,
  now: number,
): Promise<CharacterAdminView> {
  const { summary, tracked } = await readSummary(db, held, 'staff', now);
  const parties = summary.events.flatMap(({ kind, from, to }) =>
    kind === 'transfer' && from !== null && to !== null ? [from, to] : [],
  );
  const members = await selectUsernames(db, { ids: [held.userId, ...parties] });
  const usernames = new Map(members.map(({ id, username }) => [id, username]));
  const nameOf = (id: string | null) => id && (usernames.get(id) ?? id);
  return {
    ...summary,
    events: summary.events.map((event) =>
      event.kind === 'transfer'
        ? { ...event, from: nameOf(event.from), to: nameOf(event.to) }
        : event,
    ),
    owner: { id: held.userId, username: usernames.get(held.userId) ?? null },
    jumps: largestJumps(tracked, now - WINDOW_MS.month, JUMPS_SHOWN).map(toChange),
  };
}
