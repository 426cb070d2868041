import { z } from 'zod';

import { httpCall } from './call';
import { doneSchema, externalParams, timeSchema } from './shapes';

/** `requestedAt` is null while no request of the member's is open. */
const erasureRequestSchema = z.object({ requestedAt: timeSchema.nullable() });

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
