import { z } from 'zod';

import { httpCall } from './call';
import { clientKeySchema } from './shapes';

const key = z.object({ clientKey: clientKeySchema });
/** The id of what the send created, or null if it was not stored. */
const answer = z.object({ id: z.string().nullable() });

export const findSend = httpCall({
  summary: 'Whether a send of the caller, whose answer was lost, was stored',
  method: 'GET',
  path: '/me/sends',
  access: 'member',
  query: key,
  answer,
});

export const cancelSend = httpCall({
  summary: 'Make sure that a send is never stored, unless it already is',
  method: 'POST',
  path: '/me/sends/cancel',
  access: 'member',
  lock: 'open',
  body: key,
  answer,
});
