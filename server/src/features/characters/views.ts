import {
  type Character,
  type CharacterAdminView,
  type CharacterEvent,
  type CharacterStory,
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
export type Viewer = 'owner' | 'admin';

const EVENTS_PER_GROUP = 200;
const JUMPS_SHOWN = 5;

/** Each group has its own limit, so that level-ups never crowd out a transfer. */
const EVENT_GROUPS: Record<Viewer, CharacterEvent['kind'][][]> = {
  owner: [['level'], ['rename']],
  admin: [['level'], ['rename'], ['transfer', 'removal', 'return']],
};

const scopeOf = ({ id, tenure }: HeldCharacter, viewer: Viewer): queries.Scope => ({
  characterId: id,
  fromTenure: viewer === 'owner' ? tenure : 0,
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

async function readStory(db: Db, held: HeldCharacter, viewer: Viewer, now: number) {
  const points = await queries.selectPoints(db, scopeOf(held, viewer));
  const since = viewer === 'owner' ? held.ownedSince : held.trackedSince;
  const tracked = points.filter(({ at }) => at >= since);
  const present = { ...held, at: held.changedAt };
  const changeOver = (length: number) => toChange(changeSince(tracked, present, now - length));
  const story: CharacterStory = {
    character: toCharacter(held),
    now: toIso(now),
    points: thinForChart(points, now).map(toPoint),
    changes: {
      day: changeOver(WINDOW_MS.day),
      week: changeOver(WINDOW_MS.week),
      month: changeOver(WINDOW_MS.month),
    },
    events: await timeline(db, held, viewer, [points[0]?.at ?? since, since]),
  };
  return { story, tracked };
}

export const storyOf = async (db: Db, held: HeldCharacter, now: number): Promise<CharacterStory> =>
  (await readStory(db, held, 'owner', now)).story;

export async function adminViewOf(
  db: Db,
  held: HeldCharacter,
  now: number,
): Promise<CharacterAdminView> {
  const { story, tracked } = await readStory(db, held, 'admin', now);
  const parties = story.events.flatMap(({ kind, from, to }) =>
    kind === 'transfer' && from && to ? [from, to] : [],
  );
  const members = await selectUsernames(db, [held.userId, ...parties]);
  const usernames = new Map(members.map(({ id, username }) => [id, username]));
  const nameOf = (id: string | null) => id && (usernames.get(id) ?? id);
  return {
    ...story,
    events: story.events.map((event) =>
      event.kind === 'transfer'
        ? { ...event, from: nameOf(event.from), to: nameOf(event.to) }
        : event,
    ),
    owner: { id: held.userId, username: usernames.get(held.userId) ?? null },
    jumps: largestJumps(tracked, now - WINDOW_MS.month, JUMPS_SHOWN).map(toChange),
  };
}
