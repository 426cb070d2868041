import type { Db } from '../../../core/db/store';
import type { UserRow } from '../../../core/db/tables/accounts';
import { LINKED_SOURCES } from '../../accounts/actions';

export type Standing = Pick<UserRow, 'rightsClass' | 'restrictions'>;

/** A page of all accounts in id order, so that the work for one page is bounded. */
export const selectStandingsAfter = (db: Db, after: string) =>
  db
    .selectFrom('users')
    .select(['id', 'source', 'state', 'rightsClass', 'restrictions'])
    .where('id', '>', after)
    .orderBy('id')
    .limit(2000)
    .execute();

export const updateStanding = (db: Db, ids: string[], standing: Standing) =>
  db
    .updateTable('users')
    .set(standing)
    .where('id', 'in', ids)
    .where('state', '<>', 'erased')
    .where('source', 'in', LINKED_SOURCES)
    .execute();
