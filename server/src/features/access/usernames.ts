import type { Db } from '../../core/db/store';
import { selectUsernames } from './queries';

export type NameOf = (userId: string) => string;

/** Looks up present usernames in one query. An id that is no member's stands for itself. */
export async function lookUpNames(db: Db, userIds: (string | null)[]): Promise<NameOf> {
  const ids = [...new Set(userIds)].filter((id) => id !== null);
  const members = ids.length > 0 ? await selectUsernames(db, { ids }) : [];
  const names = new Map(members.map(({ id, username }) => [id, username]));
  return (id) => names.get(id) ?? id;
}
