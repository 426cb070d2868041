import type { Person } from '@rpg/contract/moderation';

import type { Db } from '../../core/db/store';
import { lookUpNames } from '../access/usernames';

export type People = (id: string) => Person;

/** Looks up present usernames in one query. An actor who is no member, such as a command, keeps its id. */
export async function peopleOf(db: Db, ids: (string | null)[]): Promise<People> {
  const nameOf = await lookUpNames(db, ids);
  return (id) => ({ id, name: nameOf(id) });
}
