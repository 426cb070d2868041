import { type Params, prepared } from '../../core/db/prepared';
import type { Db } from '../../core/db/store';
import { STANDING } from '../../core/db/tables/search';
import { GROUP_IDS } from '../access/groups/queries';

const MEMBERS_FOUND = 20;
const AFTER_ANY_CHARACTER = '\u{10FFFF}';

export const selectProfiles = prepared((db, param: Params<{ ids: string[] }>) =>
  db
    .selectFrom('users')
    .select(['id', 'username', 'role', 'rank', 'registeredAt', 'state', GROUP_IDS])
    .where(param.among('id', 'ids')),
);

/** Present usernames only: former names and characters are for staff. */
export const membersByPrefix = (db: Db, key: string) =>
  db
    .selectFrom('searchNames')
    .innerJoin('users', 'users.id', 'searchNames.userId')
    .select('users.id')
    .where('standing', '=', STANDING.username)
    .where('key', '>=', key)
    .where('key', '<', key + AFTER_ANY_CHARACTER)
    .where('state', '=', 'active')
    .orderBy('key');

export const selectIdsByPrefix = (db: Db, key: string) =>
  membersByPrefix(db, key).limit(MEMBERS_FOUND).execute();
