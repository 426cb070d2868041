import type { ParsedInput } from '@rpg/contract/call';
import { type MemberHit, SEARCH_PAGE_SIZE, type searchMembers } from '@rpg/contract/search';
import type { List } from '@rpg/contract/shapes';
import { cleanText, searchKey } from '@rpg/contract/text';

import { toPage } from '../../core/db/paging';
import type { Db, Store } from '../../core/db/store';
import { STANDING } from '../../core/db/tables/search';
import { Refusal } from '../../core/refusal';
import { toUser } from '../access/caller';
import { onlineSince } from '../presence/queries';
import { matchingNames } from './matching';
import { isMember, memberSet, type Search, selectNames, selectProfiles } from './queries';
import type { Name } from './ranking';

type Found = Pick<MemberHit, 'id' | 'match'>;

async function nameBefore(db: Db, before: string | undefined): Promise<Name | undefined> {
  if (before === undefined) return undefined;
  const [name] = await selectNames(db, [Number(before)]);
  if (!name) throw new Refusal('conflict', 'The results have changed. Search again.');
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

async function toHits(db: Db, found: Found[], now: number): Promise<MemberHit[]> {
  if (found.length === 0) return [];
  const profiles = await selectProfiles(
    db,
    found.map(({ id }) => id),
  );
  return found.flatMap(({ id, match }) =>
    profiles
      .filter((profile) => profile.id === id)
      .map((profile) => ({
        ...toUser(profile, now),
        online: (profile.seenAt ?? 0) > onlineSince(now),
        muted: (profile.mutedUntil ?? 0) > now,
        active: profile.state === 'active',
        match,
      })),
  );
}

export async function findMembers(
  { db, dialect }: Store,
  { q, filter, before }: ParsedInput<typeof searchMembers>['query'],
  now: number,
): Promise<List<MemberHit>> {
  const typed = cleanText(q);
  const among = filter && memberSet(db, filter, now);
  const search: Search = { db, dialect, wanted: searchKey(typed), among };

  const names: Name[] = [];
  // Text of nothing but accents has an empty key, yet is not a wish to see everyone.
  if (search.wanted !== '' || typed === '') {
    for await (const name of matchingNames(search, await nameBefore(db, before))) {
      if (name.userId !== typed && names.push(name) > SEARCH_PAGE_SIZE) break;
    }
  }
  const page = toPage(
    names,
    SEARCH_PAGE_SIZE,
    (name) => name,
    ({ id }) => id,
  );
  const found = await explain(db, page.items);
  if (before === undefined && (await isMember(search, typed))) {
    found.unshift({ id: typed, match: { kind: 'id', text: typed, former: false } });
  }

  const hits = await toHits(db, found, now);
  const spelledSo = ({ username }: MemberHit) => Number(username === typed);
  return { items: hits.sort((a, b) => spelledSo(b) - spelledSo(a)), next: page.next };
}
