import { z } from 'zod';

import { fixedName } from './i18n';
import { phrase } from './phrase';
import { timeSchema } from './shapes';

export const roleSchema = z.enum(['player', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: z.string(),
  username: z.string(),
  // A role from a later server must not stop a sign-in.
  role: roleSchema.catch('player'),
  rank: z.string().nullable(),
  registeredAt: timeSchema.nullable(),
  lastLoginAt: timeSchema.nullable(),
  /** Whether a ban is in force now. */
  banned: z.boolean(),
  banReason: z.string().nullable(),
  banUntil: timeSchema.nullable(),
  adblockFlag: z.boolean(),
});

export type User = z.infer<typeof userSchema>;

/** The name of every erased member, which no other account is given. */
export const DELETED_MEMBER_NAME = fixedName(
  'Deleted member',
  phrase('member.deleted', 'Deleted member'),
);

export const isErased = (name: string): boolean => name === DELETED_MEMBER_NAME;
