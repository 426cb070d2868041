import type { Db } from '../../core/db/store';
import type { Caller } from './caller';
import { selectUsernames } from './queries';

export type NameOf = (userId: string) => string;
/** Looks up present usernames. An id that is no member's stands for itself. */
export type Usernames = (userIds: (string | null)[]) => Promise<NameOf>;

/** About 25 MB. */
const MOST_REMEMBERED = 250_000;

/** Not a Map: most ids are numerals, which an object finds without hashing them. */
const nobody = () => ({ names: Object.create(null) as Record<string, string>, count: 0 });

export const usernamesIn =
  (db: Db, known = nobody()): Usernames =>
  async (userIds) => {
    const { names } = known;
    const missing = userIds.filter((id): id is string => id !== null && names[id] === undefined);
    if (missing.length > 0) {
      const members = await selectUsernames(db, missing);
      for (const { id, username } of members) names[id] = username;
      known.count += members.length;
    }
    return (id) => names[id] ?? id;
  };

/**
 * Joining the authors costs as much as reading a page, so names are remembered until any changes.
 * The gate reads the count of renames on every call, so no answer holds a name from before one.
 */
export function rememberUsernames(db: Db): (caller: Caller) => Usernames {
  let known = nobody();
  let knownAfter = 0;
  return ({ renames }) => {
    // A new object, so that a read still under way cannot put an old name into it.
    if (renames > knownAfter || known.count > MOST_REMEMBERED) known = nobody();
    knownAfter = Math.max(knownAfter, renames);
    return usernamesIn(db, known);
  };
}
