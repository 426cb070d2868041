import { z } from 'zod';

import { httpCall } from './call';
import { phrase } from './phrase';
import { doneSchema, externalParams, timeSchema } from './shapes';

/** `requestedAt` is null while no request of the member's is open. */
const erasureRequestSchema = z.object({
  requestedAt: timeSchema.nullable(),
  /** Present when the latest request was declined. */
  declined: z.object({ at: timeSchema, reason: z.string() }).optional(),
});

export type ErasureRequest = z.infer<typeof erasureRequestSchema>;

export const readErasureRequest = httpCall({
  summary: 'Whether my request for erasure is waiting for the admins',
  method: 'GET',
  path: '/me/erasure-request',
  access: 'member',
  answer: erasureRequestSchema,
});

export const requestErasure = httpCall({
  summary: 'Ask the admins to erase my personal data. Asking twice adds nothing',
  method: 'PUT',
  path: '/me/erasure-request',
  access: 'member',
  lock: 'open',
  answer: erasureRequestSchema,
});

export const eraseAccount = httpCall({
  summary: "Erase a member's personal data, and refuse the id from then on",
  method: 'DELETE',
  path: '/accounts/:id',
  access: 'ingest',
  lock: 'open',
  params: externalParams,
  answer: doneSchema,
});

/** The reason of an `unauthorized` refusal, on which the app erases the member's drafts too. */
export const accountErased = phrase('erasure.done', 'This account was erased.');
export const erasedByCommand = phrase('erasure.byCommand', 'By command');
export const erasedByIngest = phrase('erasure.byIngest', 'By ingest');
