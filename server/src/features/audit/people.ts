import type { Person } from '@rpg/contract/moderation';

import type { Db } from '../../core/db/store';
import { selectUsernames } from './queries';

export type People = (id: string) => Person;

/** Looks up present usernames in one query. An actor who is no member, such as a command, keeps its id. */
export async function peopleOf(db: Db, ids: (string | null)[]): Promise<People> {
  const wanted = [...new Set(ids)].filter((id) => id !== null);
  const rows = wanted.length > 0 ? await selectUsernames(db, wanted) : [];
  const names = new Map(rows.map(({ id, username }) => [id, username]));
  return (id) => ({ id, name: names.get(id) ?? id });
}
