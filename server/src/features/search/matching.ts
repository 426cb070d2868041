import { setImmediate as nextTurn } from 'node:timers/promises';

import { STANDING } from '../../core/db/tables/search';
import { countMembers } from './filters';
import { type Search, selectListed, selectMatchingNames, selectTier } from './queries';
import { bestOfEachMember, byRank, type Name, tierOf, TIERS } from './ranking';

/** Up to this many members, reading all their names beats walking the index past everyone else. */
const FEW_MEMBERS = 1500;
const FIRST_READ = 48;
const LARGEST_READ = 384;

async function* tierByTier(search: Search, start: Name | undefined): AsyncGenerator<Name> {
  const { wanted } = search;
  const first = start ? tierOf(start, wanted) : 0;
  for (const [index, tier] of TIERS.entries()) {
    const listsUsernames = tier.match === 'start' && tier.standing === STANDING.username;
    if (tier.match !== 'inside' && !search.standings.includes(tier.standing)) continue;
    if (index < first || (wanted === '' && !listsUsernames)) continue;

    let after = index === first ? start : undefined;
    for (let limit = FIRST_READ; ; limit = Math.min(limit * 2, LARGEST_READ)) {
      const read = await selectTier(search, tier, after, limit);
      const passing = read.filter(({ passes }) => passes);
      if (passing.length > 0) {
        const names = await selectMatchingNames(
          search,
          passing.map(({ userId }) => userId),
        );
        const best = new Set(bestOfEachMember(names, wanted).map(({ id }) => id));
        yield* passing.filter(({ id }) => best.has(id));
      }
      if (read.length < limit) break;
      after = read.at(-1);
      // SQLite answers without leaving the event loop's turn.
      await nextTurn();
    }
  }
}

/** Each matching member's best name, in the order of the results, from after `start`. Gives a page at least. */
export async function* matchingNames(search: Search, start?: Name): AsyncGenerator<Name> {
  const { db, among, rowCondition, wanted } = search;
  if (rowCondition && wanted === '')
    return yield* await selectListed(search, rowCondition, start, FIRST_READ);
  if (!among || (await countMembers(db, among.limit(FEW_MEMBERS + 1))) > FEW_MEMBERS)
    return yield* tierByTier(search, start);

  const names = await selectMatchingNames(search, among);
  yield* bestOfEachMember(names, wanted).filter(
    (name) => !start || byRank(wanted)(name, start) > 0,
  );
}
