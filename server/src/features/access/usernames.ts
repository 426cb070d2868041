import { sql } from 'kysely';

import type { Db } from '../../core/db/store';
import { selectUsernames } from './queries';

export type NameOf = (userId: string) => string;

/** A column for a page of rows: the present username of the member in `column`, or null. */
export const usernameOf = (column: string) =>
  sql<string | null>`(select "username" from "users" where "users"."id" = ${sql.ref(column)})`;

/** Looks up present usernames in one query. An id that is no member's stands for itself. */
export async function lookUpNames(db: Db, userIds: (string | null)[]): Promise<NameOf> {
  const ids = [...new Set(userIds)].filter((id) => id !== null);
  const members = ids.length > 0 ? await selectUsernames(db, { ids }) : [];
  const names = new Map(members.map(({ id, username }) => [id, username]));
  return (id) => names.get(id) ?? id;
}
