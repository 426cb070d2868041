import { sql } from 'kysely';

import { type Params, prepared } from '../../../core/db/prepared';
import type { Db } from '../../../core/db/store';
import { LINKED_SOURCES } from '../../accounts/actions';

export const selectOrigins = prepared((db, param: Params<{ ids: string[] }>) =>
  db.selectFrom('users').select(['id', 'source', 'state']).where(param.among('id', 'ids')),
);

export const selectBannedIds = (db: Db) =>
  db
    .selectFrom('users')
    .select('id')
    // A literal, as a partial index is not chosen for a bound parameter.
    .where('banned', '=', sql.lit(1))
    .where('state', '=', 'active')
    .where('source', 'in', LINKED_SOURCES)
    .execute();

export const selectSessionOwner = (db: Db, sessionId: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'source', 'rightsClass'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();

/** The website's members who use the app: all of them, or those among `ids`. */
export const selectSignedIn = (db: Db, now: number, ids?: string[]) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('users.id')
    .distinct()
    .where('expiresAt', '>', now)
    .where('source', 'in', LINKED_SOURCES)
    .$if(ids !== undefined, (sessions) => sessions.where('userId', 'in', ids!))
    .execute();
