import type { Db } from '../../core/db/store';
import type { Caller } from './caller';
import { selectUsernames } from './queries';

export type NameOf = (userId: string) => string;
/** Looks up present usernames. An id that is no member's stands for itself. */
export type Usernames = (userIds: (string | null)[]) => Promise<NameOf>;

/** About 25 MB. */
const MOST_REMEMBERED = 250_000;

export const usernamesIn =
  (db: Db, known = new Map<string, string>()): Usernames =>
  async (userIds) => {
    const missing = userIds.filter((id): id is string => id !== null && !known.has(id));
    if (missing.length > 0) {
      for (const { id, username } of await selectUsernames(db, missing)) known.set(id, username);
    }
    return (id) => known.get(id) ?? id;
  };

/**
 * Joining the authors costs as much as reading a page, so names are remembered until any changes.
 * The gate reads the count of renames on every call, so no answer holds a name from before one.
 */
export function rememberUsernames(db: Db): (caller: Caller) => Usernames {
  let known = new Map<string, string>();
  let knownAfter = 0;
  return ({ renames }) => {
    // A new map, so that a read still under way cannot put an old name into it.
    if (renames > knownAfter || known.size > MOST_REMEMBERED) known = new Map();
    knownAfter = Math.max(knownAfter, renames);
    return usernamesIn(db, known);
  };
}
