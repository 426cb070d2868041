import { z } from 'zod';

import { codedSchema, type Phrase, phrase } from './phrase';

export const REFUSAL_STATUS = {
  invalid: 400,
  unauthorized: 401,
  bad_credentials: 401,
  code_required: 401,
  bad_code: 401,
  not_activated: 403,
  banned: 403,
  adblock: 403,
  muted: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  update_required: 426,
  rate_limited: 429,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const refusalSchema = z.object({
  error: z.enum(Object.keys(REFUSAL_STATUS) as [RefusalCode, ...RefusalCode[]]),
  /** In English, for scripts. The app words `code` and `data` instead. */
  message: z.string(),
  ...codedSchema.partial().shape,
  banReason: z.string().nullable().optional(),
  banUntil: z.string().nullable().optional(),
  /** Reads this ban, and does nothing else. */
  banToken: z.string().optional(),
  retryAfterSec: z.number().optional(),
});

export type RefusalBody = z.infer<typeof refusalSchema>;

export const nothingHere = phrase('call.notFound', 'Nothing is here.');
export const requestTooLarge = phrase('call.tooLarge', 'The request is too large.');
export const databaseUnavailable = phrase(
  'call.databaseUnavailable',
  'The server’s database is unavailable or full. Try again soon.',
);
export const serverFault = phrase('call.fault', 'Something went wrong on the server.');
export const memberNotFound = phrase('member.notFound', 'The member was not found.');
export const signInAgain = phrase('session.ended', 'Sign in again.');
export const updateRequired = phrase(
  'build.updateRequired',
  'This version of the app is no longer accepted. Update it.',
);

const retryInSeconds = phrase<{ seconds: number }>(
  'call.retryInSeconds',
  'Too many attempts. Try again in {seconds, plural, one {# second} other {# seconds}}.',
);
const retryInMinutes = phrase<{ minutes: number }>(
  'call.retryInMinutes',
  'Too many attempts. Try again in {minutes, plural, one {# minute} other {# minutes}}.',
);

export const tooManyAttempts = (seconds: number): Phrase =>
  seconds < 60 ? retryInSeconds({ seconds }) : retryInMinutes({ minutes: Math.ceil(seconds / 60) });
