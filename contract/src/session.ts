import { z } from 'zod';

import { httpCall, serverEvent } from './call';
import { groupSchema } from './groups';
import { phrase } from './phrase';
import type { RefusalBody } from './refusal';
import { doneSchema, timeSchema } from './shapes';
import { type Role, userSchema } from './user';

export const INTEGRITY_HEADER = 'x-app-integrity';
/** `<application id>/<version>` as the system reports them. It must agree with the token. */
export const BUILD_HEADER = 'x-app-build';
/** The `<meta>` name under which the served web app finds its integrity token. */
export const WEB_INTEGRITY_META = 'app-integrity';

export interface SocketAuth {
  token: string;
  integrity: string;
  build?: string;
}

export interface SessionClaims {
  sub: string;
  sid: string;
  role: Role;
  iat: number;
  exp: number;
}

export interface IntegrityClaims {
  app: string;
  version: string;
  build: string;
  /** Missing from the tokens of 1.0.0. */
  protocol?: number;
  /** The public key of the backend's own crash endpoint. */
  crashKey: string;
  /** Set when the owner sends crashes to Sentry instead. */
  sentryDsn?: string;
}

export const meSchema = userSchema.extend({
  /** Whether this session's writes are refused with `adblock`. */
  adLocked: z.boolean(),
  /** Whether they must accept the terms of use before they write. */
  needsTerms: z.boolean().default(false),
  mute: z.object({ until: timeSchema, reason: z.string() }).nullable(),
  /** What the member's website keeps them from doing. */
  restrictions: z.array(z.string()).default([]),
  fullAdmin: z.boolean(),
  /** Not an enum, as a later server may name more. */
  permissions: z.array(z.string()),
  /** The boards that they may read, by id: as `own` (their own threads), `read` or `moderate`. */
  boards: z.record(z.string(), z.string()),
  groups: z.array(groupSchema.extend({ chat: z.boolean() })),
  /** The groups whose chatbox they read. */
  chatboxes: z.array(groupSchema).default([]),
});

export type Me = z.infer<typeof meSchema>;

const grantSchema = z.object({ token: z.string(), user: meSchema });
export type Grant = z.infer<typeof grantSchema>;

export const credentialsSchema = z.object({
  username: z.string().max(400).trim().min(1),
  password: z.string().min(1).max(1024),
  /** The second factor, once an attempt without it has been answered `code_required`. */
  code: z
    .string()
    .max(100)
    .overwrite((typed) => typed.replace(/\s/g, ''))
    .optional(),
  /** A random value that an installation keeps. Others' guesses do not slow one that has signed in. */
  deviceKey: z.string().min(16).max(128).optional(),
});

export type Credentials = z.infer<typeof credentialsSchema>;

export const startSession = httpCall({
  summary: 'Sign in with the website account',
  method: 'POST',
  path: '/session',
  access: 'build',
  lock: 'open',
  body: credentialsSchema,
  answer: grantSchema,
});

export const endSession = httpCall({
  summary: 'Sign out',
  method: 'DELETE',
  path: '/session',
  access: 'member',
  evenIfBanned: true,
  lock: 'open',
  answer: doneSchema,
});

/** A session's id is random and known only to its holder, and alone it can do nothing but this. */
export const revokeSession = httpCall({
  summary: 'End a session by its id, which is the `sid` of its token',
  method: 'POST',
  path: '/session/revoke',
  access: 'build',
  lock: 'open',
  body: z.object({ sessionId: z.uuid() }),
  answer: doneSchema,
});

export const banSchema = z.object({ reason: z.string().nullable(), until: timeSchema.nullable() });
export type Ban = z.infer<typeof banSchema>;

/** A POST, so that the token stays out of proxies' logs. */
export const readOwnBan = httpCall({
  summary: 'The ban that a `banToken` was issued for, or null once it is over',
  method: 'POST',
  path: '/session/ban',
  access: 'build',
  lock: 'open',
  body: z.object({ banToken: z.string().max(2000) }),
  answer: z.object({ ban: banSchema.nullable() }),
});

export const renewSession = httpCall({
  summary: 'Get a fresh token for the same session',
  method: 'POST',
  path: '/session/renew',
  access: 'member',
  lock: 'open',
  answer: grantSchema,
});

export const readMe = httpCall({
  summary: 'The signed-in member',
  method: 'GET',
  path: '/me',
  access: 'member',
  answer: meSchema,
});

export const accountBanned = phrase('session.banned', 'This account is banned.');
export const youAreMuted = phrase<{ reason: string }>('session.muted', 'You are muted: {reason}');
export const adBlockerActive = phrase(
  'session.adLocked',
  'Writing is disabled while an ad blocker is active.',
);
export const permissionMissing = phrase('rights.missing', 'You do not have permission to do this.');
export const memberOutranksYou = phrase(
  'rights.outranked',
  'This member holds a permission that you lack.',
);

/** Sent when the member's name, rights, mute or ad-block lock changes. */
export const meChanged = serverEvent('me.changed', meSchema);
/** Followed by a close. A refused connection carries the same body as its error's `data`. */
export const sessionEnded = serverEvent<RefusalBody>('session.ended');
