import { isDeepStrictEqual } from 'node:util';

import { GAME_GROUP_PREFIX, groupIdSchema } from '@rpg/contract/groups';

import { chunks } from '../../../core/chunks';
import { toFlag } from '../../../core/db/flag';
import type { Db, Tx } from '../../../core/db/store';
import type { GroupSource } from '../../../core/db/tables/groups';
import { accessChanged, everyonesAccessChanged } from '../actions';
import * as queries from './queries';

const ROWS_PER_INSERT = 1000;

/** All of one member's groups from one source. */
interface Membership {
  userId: string;
  groups: readonly string[];
}

interface GroupDetails {
  id: string;
  title: string;
  /** Six hexadecimal digits, with or without `#`. Anything else counts as none. */
  colour?: string | null;
  hidden?: boolean;
}

/** So that a website cannot grant a game's group, nor the game a website's. */
const belongsTo = (source: GroupSource, id: string): boolean =>
  groupIdSchema.safeParse(id).success && id.startsWith(GAME_GROUP_PREFIX) === (source === 'game');

/** Those that `setGroups` would change, found by reading alone. Of two for one member, the later stands. */
export async function changedMemberships(
  db: Db,
  source: GroupSource,
  memberships: Membership[],
): Promise<Membership[]> {
  if (memberships.length === 0) return [];
  const wanted = new Map(memberships.map(({ userId, groups }) => [userId, groups]));
  const rows = await queries.selectMemberships(db, source, [...wanted.keys()]);
  const held = new Map([...wanted.keys()].map((userId) => [userId, new Set<string>()]));
  for (const { userId, groupId } of rows) held.get(userId)!.add(groupId);
  return [...wanted].flatMap(([userId, given]) => {
    const groups = new Set(given.filter((id) => belongsTo(source, id)));
    return isDeepStrictEqual(groups, held.get(userId)) ? [] : [{ userId, groups: [...groups] }];
  });
}

/** Replaces a slice of members' groups from one source. Their open sockets follow at once. */
export async function setGroups(
  tx: Tx,
  source: GroupSource,
  memberships: Membership[],
): Promise<void> {
  const changed = await changedMemberships(tx.db, source, memberships);
  if (changed.length === 0) return;
  const userIds = changed.map(({ userId }) => userId);
  const rows = changed.flatMap(({ userId, groups }) =>
    groups.map((groupId) => ({ userId, groupId, source })),
  );
  await queries.deleteMemberships(tx.db, source, userIds);
  for (const some of chunks(rows, ROWS_PER_INSERT)) await queries.insertMemberships(tx.db, some);
  await accessChanged(tx, userIds);
}

export async function eraseGroups(tx: Tx, userId: string): Promise<void> {
  await setGroups(tx, 'account', [{ userId, groups: [] }]);
  await setGroups(tx, 'game', [{ userId, groups: [] }]);
}

function colourOf(given: string | null | undefined): string | null {
  const digits = /^#?([\da-f]{6})$/i.exec(given ?? '')?.[1];
  return digits ? `#${digits.toLowerCase()}` : null;
}

/** Replaces the names, colours and hidden marks of all of a source's groups. */
export async function setGroupDetails(
  tx: Tx,
  source: GroupSource,
  groups: GroupDetails[],
): Promise<void> {
  const byId = <Row extends { id: string }>(rows: Row[]) =>
    new Map(rows.map((row) => [row.id, { ...row }]));
  const wanted = byId(
    groups
      .filter(({ id }) => belongsTo(source, id))
      .map(({ id, title, colour, hidden = false }) => ({
        id,
        source,
        title,
        colour: colourOf(colour),
        hidden: toFlag(hidden),
      })),
  );
  if (isDeepStrictEqual(wanted, byId(await queries.selectDetailsFrom(tx.db, source)))) return;
  await queries.deleteDetails(tx.db, source);
  for (const some of chunks([...wanted.values()], ROWS_PER_INSERT))
    await queries.insertDetails(tx.db, some);
  tx.afterCommit((hub) => hub.raise(everyonesAccessChanged, null));
}
