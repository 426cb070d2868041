import {
  can,
  isStaff,
  mayActOn,
  meets,
  type Permission,
  PERMISSIONS,
  type Powers,
  type Requirement,
} from '@rpg/contract/groups';
import { notOnYourself } from '@rpg/contract/moderation';
import { memberOutranksYou, permissionMissing } from '@rpg/contract/session';
import type { Role } from '@rpg/contract/user';

import type { Db } from '../../core/db/store';
import {
  ADMINS,
  EVERYONE,
  groupModeratorsRoom,
  groupRoom,
  permissionRoom,
  STAFF,
} from '../../core/hub';
import { Refusal } from '../../core/refusal';
import type { GroupSettings } from '../../core/settings/groups';
import { adminsAndMembersOf, GROUP_SEPARATOR, selectRolesAndGroups } from './groups/queries';

/** What a member may do and see. Only this file makes one. */
export interface Rights extends Powers {
  permissions: readonly Permission[];
  /** Their groups that community.yaml lists, in its order. */
  groups: readonly string[];
}

/** Someone who has passed the gate, with the owner's groups as they stood at that moment. */
export interface RightsHolder {
  rights: Rights;
  groupSettings: GroupSettings;
}

export interface RightsColumns {
  /** The source's role. `admin` here is a full admin. */
  role: Role;
  /** The `GROUP_IDS` column. */
  groupIds: string | null;
}

export const NO_RIGHTS: Rights = { fullAdmin: false, permissions: [], groups: [] };

/** Of the `GROUP_IDS` column, the groups that community.yaml lists, in its order. */
export function listedGroupsOf(groupIds: string | null, settings: GroupSettings): string[] {
  const held = groupIds?.split(GROUP_SEPARATOR).filter((id) => settings.has(id)) ?? [];
  return held.length > 1 ? [...settings.keys()].filter((id) => held.includes(id)) : held;
}

export function rightsFrom({ role, groupIds }: RightsColumns, settings: GroupSettings): Rights {
  const fullAdmin = role === 'admin';
  if (groupIds === null && !fullAdmin) return NO_RIGHTS;
  const groups = listedGroupsOf(groupIds, settings);
  const isGranted = (name: Permission) =>
    groups.some((id) => settings.get(id)!.permissions.includes(name));
  const permissions = PERMISSIONS.filter((name) => fullAdmin || isGranted(name));
  return { fullAdmin, permissions, groups };
}

/** Looks up other members' rights in one query. An id that is no member's has none. */
export async function lookUpRights(
  db: Db,
  settings: GroupSettings,
  userIds: string[],
): Promise<(userId: string) => Rights> {
  const rows = userIds.length > 0 ? await selectRolesAndGroups(db, { ids: userIds }) : [];
  const rights = new Map(rows.map((row) => [row.id, rightsFrom(row, settings)]));
  return (userId) => rights.get(userId) ?? NO_RIGHTS;
}

export const rightsOf = async (db: Db, settings: GroupSettings, userId: string): Promise<Rights> =>
  (await lookUpRights(db, settings, [userId]))(userId);

/** The role that answers show. */
export const roleOf = (rights: Rights): Role => (isStaff(rights) ? 'admin' : 'player');

export function requireRight({ rights }: RightsHolder, requirement: Requirement): void {
  if (meets(rights, requirement)) return;
  throw new Refusal('forbidden', permissionMissing());
}

/** For every staff action that has a member as its target. */
export async function requireAuthorityOver(
  db: Db,
  { rights, groupSettings }: RightsHolder,
  userId: string,
): Promise<void> {
  if (mayActOn(rights, await rightsOf(db, groupSettings, userId))) return;
  throw new Refusal('forbidden', memberOutranksYou());
}

/** Only a full admin takes back what someone else did to them. `doneBy` is null when nothing was. */
export async function requireAuthorityToUndo(
  db: Db,
  actor: RightsHolder & { id: string },
  userId: string,
  doneBy: string | null,
): Promise<void> {
  if (userId === actor.id && (doneBy ?? actor.id) !== actor.id && !actor.rights.fullAdmin)
    throw new Refusal('forbidden', notOnYourself());
  await requireAuthorityOver(db, actor, userId);
}

/** A query of the `id` of everyone who meets a staff requirement, active or not. */
export function membersWhoMeet(
  db: Db,
  settings: GroupSettings,
  requirement: Exclude<Requirement, 'member'>,
) {
  const granting = [...settings]
    .filter(([, { permissions }]) => meets({ fullAdmin: false, permissions }, requirement))
    .map(([id]) => id);
  return adminsAndMembersOf(db, granting);
}

/** The socket rooms that these rights open. */
export const roomsOf = (rights: Rights): string[] => [
  EVERYONE,
  ...(isStaff(rights) ? [STAFF] : []),
  ...(rights.fullAdmin ? [ADMINS] : []),
  ...rights.permissions.map(permissionRoom),
  ...rights.groups.map(groupRoom),
  ...(can(rights, 'moderate') ? rights.groups.map(groupModeratorsRoom) : []),
];
