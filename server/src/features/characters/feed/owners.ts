import { NO_OWNER } from '@rpg/contract/characters';

import type { Tx } from '../../../core/db/store';
import { setGroups } from '../../access/groups/actions';
import { selectGroupsOf } from './queries';
import type { Transition } from './transition';

/** The members who held or now hold these characters. */
export const ownersIn = (transitions: Transition[]): string[] =>
  [...new Set(transitions.flatMap(({ held, row }) => [row.userId, (held ?? row).userId]))].filter(
    (id) => id !== NO_OWNER,
  );

const changesGroups = ({ held, row }: Transition): boolean =>
  (held?.groups ?? null) !== row.groups ||
  (row.groups !== null && (held?.userId !== row.userId || held.removedAt !== row.removedAt));

/** A member is in the game's groups of all their present characters. */
export async function updateGameGroups(tx: Tx, transitions: Transition[]): Promise<void> {
  const groups = new Map(
    ownersIn(transitions.filter(changesGroups)).map((id) => [id, [] as string[]]),
  );
  if (groups.size === 0) return;
  for (const row of await selectGroupsOf(tx.db, [...groups.keys()])) {
    groups.get(row.userId)!.push(...(JSON.parse(row.groups ?? '[]') as string[]));
  }
  await setGroups(
    tx,
    'game',
    [...groups].map(([userId, ids]) => ({ userId, groups: ids })),
  );
}
