import { STANDING } from '../../core/db/tables/search';

export interface Name {
  id: number;
  userId: string;
  standing: number;
  key: string;
}

/** One part of the results, which one index reads in order. */
export type Tier = { match: 'whole' } | { match: 'start'; standing: number } | { match: 'inside' };

export const TIERS: Tier[] = [
  { match: 'whole' },
  ...Object.values(STANDING).map((standing) => ({ match: 'start' as const, standing })),
  { match: 'inside' },
];

export const isUsernameStart = (tier: Tier): boolean =>
  tier.match === 'start' && tier.standing === STANDING.username;

/** The place in TIERS of a name that contains `wanted`. */
export function tierOf({ key, standing }: Name, wanted: string): number {
  if (key === wanted) return 0;
  return key.startsWith(wanted) ? 1 + standing : TIERS.length - 1;
}

export const byRank =
  (wanted: string) =>
  (a: Name, b: Name): number => {
    const tier = tierOf(a, wanted);
    const byKey = a.key === b.key ? 0 : a.key < b.key ? -1 : 1;
    const byName = tier === TIERS.length - 1 ? 0 : a.standing - b.standing || byKey;
    return tier - tierOf(b, wanted) || byName || a.id - b.id;
  };

/** A member is listed once, under the best of their names. Returns those names, best first. */
export function bestOfEachMember(names: Name[], wanted: string): Name[] {
  const best = new Map<string, Name>();
  for (const name of names.sort(byRank(wanted))) {
    if (!best.has(name.userId)) best.set(name.userId, name);
  }
  return [...best.values()];
}
