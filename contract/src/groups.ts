import { z } from 'zod';

import { storableSchema } from './shapes';

export const PERMISSIONS = [
  'moderate',
  'members',
  'characters',
  'push',
  'push.everyone',
  'bans',
  'audit',
  'ads',
  'support',
] as const;

export type Permission = (typeof PERMISSIONS)[number];

/** Any member, anyone with a permission, or a holder of any listed permission. */
export type Requirement = 'member' | 'staff' | readonly [Permission, ...Permission[]];

/** A full admin's `permissions` list all of them. */
export interface Powers {
  fullAdmin: boolean;
  permissions: readonly string[];
}

export const can = ({ permissions }: Powers, permission: Permission): boolean =>
  permissions.includes(permission);

export const isStaff = ({ permissions }: Powers): boolean => permissions.length > 0;

export function meets(powers: Powers, requirement: Requirement): boolean {
  if (requirement === 'member') return true;
  if (requirement === 'staff') return isStaff(powers);
  return requirement.some((permission) => can(powers, permission));
}

/** Staff never act on someone who holds a permission that they lack. */
export const mayActOn = (actor: Powers, target: Powers): boolean =>
  actor.fullAdmin ||
  (!target.fullAdmin && target.permissions.every((held) => actor.permissions.includes(held)));

/** The group in which presets put a website's global moderators. */
export const MODERATORS = 'moderators';
/** Begins the id of every group from the game, and of no other. */
export const GAME_GROUP_PREFIX = 'game:';
/** These name the built-in chatboxes and audiences. */
export const RESERVED_GROUP_IDS = ['public', 'admin', 'everyone', 'staff', 'admins'];

export const groupIdSchema = storableSchema(128).regex(/^\P{Cc}+$/u);

export const groupSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** As `#rrggbb`. */
  colour: z.string().nullable(),
});

export type Group = z.infer<typeof groupSchema>;
