import { STANDING } from '../../core/db/tables/search';

export interface Name {
  id: number;
  userId: string;
  standing: number;
  key: string;
}

/** One part of the results, which one index reads in order. */
export type Tier = { match: 'whole' | 'start'; standing: number } | { match: 'inside' };

const STANDINGS = Object.values(STANDING);

export const TIERS: Tier[] = [
  ...STANDINGS.map((standing) => ({ match: 'whole' as const, standing })),
  ...STANDINGS.map((standing) => ({ match: 'start' as const, standing })),
  { match: 'inside' },
];

/** The place in TIERS of a name that contains `wanted`. */
export function tierOf({ key, standing }: Name, wanted: string): number {
  if (key === wanted) return standing;
  return key.startsWith(wanted) ? STANDINGS.length + standing : TIERS.length - 1;
}

export const byRank =
  (wanted: string) =>
  (a: Name, b: Name): number => {
    const tier = tierOf(a, wanted);
    const byKey = tier === TIERS.length - 1 || a.key === b.key ? 0 : a.key < b.key ? -1 : 1;
    return tier - tierOf(b, wanted) || byKey || a.id - b.id;
  };

/** A member is listed once, under the best of their names. Returns those names, best first. */
export function bestOfEachMember(names: Name[], wanted: string): Name[] {
  const best = new Map<string, Name>();
  for (const name of names.sort(byRank(wanted))) {
    if (!best.has(name.userId)) best.set(name.userId, name);
  }
  return [...best.values()];
}
