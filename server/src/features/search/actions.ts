import type { ParsedInput } from '@rpg/contract/call';
import { can } from '@rpg/contract/groups';
import {
  type CharacterHit,
  type MemberHit,
  resultsChanged,
  SEARCH_PAGE_SIZE,
  type searchCharacters,
  type searchMembers,
} from '@rpg/contract/search';
import type { List } from '@rpg/contract/shapes';
import { cleanText, searchKey } from '@rpg/contract/text';

import { toPage } from '../../core/db/paging';
import type { Db, Store } from '../../core/db/store';
import { STANDING } from '../../core/db/tables/search';
import { Refusal } from '../../core/refusal';
import { type Caller, toUser } from '../access/caller';
import { membersWhoMeet } from '../access/rights';
import { onlineSince } from '../presence/queries';
import { memberSet, rowConditionOf } from './filters';
import { matchingNames } from './matching';
import { isMember, type Search, selectNames, selectProfiles } from './queries';
import type { Name } from './ranking';

const USERNAMES = [STANDING.username, STANDING.formerUsername];
const CHARACTER_NAMES = [STANDING.character, STANDING.formerCharacter];

type Found = Pick<MemberHit, 'id' | 'match'>;

async function nameBefore(db: Db, before: string | undefined): Promise<Name | undefined> {
  if (before === undefined) return undefined;
  const [name] = await selectNames(db, [Number(before)]);
  if (!name) throw new Refusal('conflict', resultsChanged());
  return name;
}

async function explain(db: Db, names: Name[]): Promise<Found[]> {
  if (names.length === 0) return [];
  const rows = await selectNames(
    db,
    names.map(({ id }) => id),
  );
  return names.map(({ id, userId, standing }) => {
    const row = rows.find((candidate) => candidate.id === id);
    if (!row || standing === STANDING.username) return { id: userId, match: null };
    const kind = row.characterId === '' ? 'username' : 'character';
    return { id: userId, match: { kind, text: row.name, former: standing !== STANDING.character } };
  });
}

async function toHits(db: Db, viewer: Caller, found: Found[], now: number): Promise<MemberHit[]> {
  if (found.length === 0) return [];
  const profiles = await selectProfiles(
    db,
    found.map(({ id }) => id),
  );
  return found.flatMap(({ id, match }) =>
    profiles
      .filter((profile) => profile.id === id)
      .map((profile) => ({
        ...toUser(profile, now, viewer.groupSettings),
        online: (profile.seenAt ?? 0) > onlineSince(now),
        muted: (profile.mutedUntil ?? 0) > now,
        active: profile.state === 'active',
        match,
      })),
  );
}

/** `exceptId` is a member who is listed apart. */
async function pageOfNames(
  search: Search,
  before: string | undefined,
  exceptId?: string,
): Promise<List<Name>> {
  const names: Name[] = [];
  for await (const name of matchingNames(search, await nameBefore(search.db, before))) {
    if (name.userId !== exceptId && names.push(name) > SEARCH_PAGE_SIZE) break;
  }
  return toPage(
    names,
    SEARCH_PAGE_SIZE,
    (name) => name,
    ({ id }) => id,
  );
}

export async function findCharacters(
  { db, dialect }: Store,
  { q, before }: ParsedInput<typeof searchCharacters>['query'],
): Promise<List<CharacterHit>> {
  const search = {
    db,
    dialect,
    wanted: searchKey(q),
    standings: CHARACTER_NAMES,
    among: undefined,
  };
  const { items, next } = await pageOfNames(search, before);
  if (items.length === 0) return { items: [], next };
  const rows = await selectNames(
    db,
    items.map(({ id }) => id),
  );
  const hits = items
    .flatMap((name) => rows.filter(({ id }) => id === name.id))
    .map(({ characterId, name, standing }) => ({
      id: characterId,
      name,
      former: standing !== STANDING.character,
    }));
  return { items: hits, next };
}

export async function findMembers(
  { db, dialect }: Store,
  viewer: Caller,
  { q, filter, before }: ParsedInput<typeof searchMembers>['query'],
  now: number,
): Promise<List<MemberHit>> {
  const typed = cleanText(q);
  const among =
    filter === 'admins'
      ? membersWhoMeet(db, viewer.groupSettings, 'staff')
      : filter && memberSet(db, filter, now);
  const standings = can(viewer.rights, 'characters')
    ? [...USERNAMES, ...CHARACTER_NAMES]
    : USERNAMES;
  const rowCondition = rowConditionOf(filter, now);
  const search: Search = { db, dialect, wanted: searchKey(typed), standings, among, rowCondition };

  // Text of nothing but accents has an empty key, yet is not a wish to see everyone.
  const page =
    search.wanted !== '' || typed === ''
      ? await pageOfNames(search, before, typed)
      : { items: [], next: null };
  const found = await explain(db, page.items);
  if (before === undefined && (await isMember(search, typed))) {
    found.unshift({ id: typed, match: { kind: 'id', text: typed, former: false } });
  }

  const hits = await toHits(db, viewer, found, now);
  const spelledSo = ({ username }: MemberHit) => Number(username === typed);
  return { items: hits.sort((a, b) => spelledSo(b) - spelledSo(a)), next: page.next };
}
