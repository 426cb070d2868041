import { sql } from 'kysely';

import type { Db } from '../../core/db/store';

export const selectAdmins = (db: Db) =>
  db
    .selectFrom('users')
    .leftJoin('presence', 'presence.userId', 'users.id')
    .select(['users.id', 'username', 'rank', 'banned', 'banUntil', 'presence.seenAt'])
    // A literal, as a partial index is not chosen for a bound parameter.
    .where('role', '=', sql.lit('admin'))
    .where('state', '=', 'active')
    .orderBy('nameKey')
    .execute();
