import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Db } from '../../core/db/store';
import { countMembers, type MemberSet } from './filters';
import { type Search, selectListed, selectMatchingNames, selectTier } from './queries';
import {
  bestOfEachMember,
  byRank,
  isUsernameStart,
  type Name,
  type Tier,
  tierOf,
  TIERS,
} from './ranking';

/** Up to this many members, reading all their names beats walking the index past everyone else. */
const FEW_MEMBERS = 1500;
const FIRST_READ = 48;
const LARGEST_READ = 384;
const USERNAMES_STARTING = TIERS.findIndex(isUsernameStart);

const isFew = async (db: Db, members: MemberSet) =>
  (await countMembers(db, members.limit(FEW_MEMBERS + 1))) <= FEW_MEMBERS;

/** The best names in one tier, read from its index. */
async function* namesIn(search: Search, tier: Tier, after: Name | undefined): AsyncGenerator<Name> {
  for (let limit = FIRST_READ; ; limit = Math.min(limit * 2, LARGEST_READ)) {
    const read = await selectTier(search, tier, after, limit);
    const passing = read.filter(({ passes }) => passes);
    if (passing.length > 0) {
      const names = await selectMatchingNames(
        search,
        passing.map(({ userId }) => userId),
      );
      const best = new Set(bestOfEachMember(names, search.wanted).map(({ id }) => id));
      yield* passing.filter(({ id }) => best.has(id));
    }
    if (read.length < limit) return;
    after = read.at(-1);
    // SQLite answers without leaving the event loop's turn.
    await nextTurn();
  }
}

/** Each matching member's best name, in the order of the results, from after `start`. Gives a page at least. */
export async function* matchingNames(search: Search, start?: Name): AsyncGenerator<Name> {
  const { db, among, rowCondition, wanted } = search;
  if (rowCondition && wanted === '')
    return yield* await selectListed(search, rowCondition, start, FIRST_READ);

  const first = start ? tierOf(start, wanted) : 0;
  // A filter with an index by username often fills the page from there, however many it holds.
  const firstUnindexed = Math.max(first, rowCondition ? USERNAMES_STARTING + 1 : 0);
  for (const [index, tier] of TIERS.entries()) {
    if (among && index === firstUnindexed && (await isFew(db, among))) {
      const names = bestOfEachMember(await selectMatchingNames(search, among), wanted);
      return yield* names.filter(
        (name) => tierOf(name, wanted) >= index && (!start || byRank(wanted)(name, start) > 0),
      );
    }
    if (tier.match === 'start' && !search.standings.includes(tier.standing)) continue;
    if (index < first || (wanted === '' && !isUsernameStart(tier))) continue;
    yield* namesIn(search, tier, index === first ? start : undefined);
  }
}
