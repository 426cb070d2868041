import { z } from 'zod';

import { httpCall, serverEvent } from './call';
import { groupSchema } from './groups';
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
  /** The public key of the backend's own crash endpoint. */
  crashKey: string;
  /** Set when the owner sends crashes to Sentry instead. */
  sentryDsn?: string;
}

export const meSchema = userSchema.extend({
  /** Whether this session's writes are refused with `adblock`. */
  adLocked: z.boolean(),
  mute: z.object({ until: timeSchema, reason: z.string() }).nullable(),
  fullAdmin: z.boolean(),
  /** Not an enum, as a later server may name more. */
  permissions: z.array(z.string()),
  groups: z.array(groupSchema.extend({ chat: z.boolean() })),
});

export type Me = z.infer<typeof meSchema>;

const grantSchema = z.object({ token: z.string(), user: meSchema });
export type Grant = z.infer<typeof grantSchema>;

export const credentialsSchema = z.object({
  username: z.string().max(400).trim().min(1, 'Enter your username.'),
  password: z.string().min(1, 'Enter your password.').max(1024),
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
  lock: 'open',
  answer: doneSchema,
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

/** Sent when the member's name, rights, mute or ad-block lock changes. */
export const meChanged = serverEvent<Me>('me.changed');
/** Followed by a close. A refused connection carries the same body as its error's `data`. */
export const sessionEnded = serverEvent<RefusalBody>('session.ended');
