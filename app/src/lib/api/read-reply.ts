import { REFUSAL_STATUS, type RefusalBody, refusalSchema } from '@rpg/contract/refusal';
import { z } from 'zod';

import { CallFailure } from './failure';
import { readKnown } from './known-parts';

// The code tells a later server's refusal from a proxy's error page.
const laterRefusalSchema = refusalSchema.extend({ error: z.string(), code: z.string() });

/**
 * The refusal in a reply, if it is one of ours. Over HTTP it has to agree with the status, so that
 * a portal's 401 ends no session. One of an unknown kind is shown, and has no other effect.
 */
export function readRefusal(reply: unknown, status?: number): RefusalBody | null {
  const known = refusalSchema.safeParse(reply).data;
  if (known) return status === undefined || REFUSAL_STATUS[known.error] === status ? known : null;
  const later = laterRefusalSchema.safeParse(reply).data;
  return later ? { ...later, error: (status ?? 0) >= 500 ? 'unavailable' : 'invalid' } : null;
}

/** `otherwise` is the failure for a reply that is no answer to this call. */
export function readAnswer<Shape extends z.ZodType>(
  schema: Shape,
  reply: unknown,
  otherwise: 'unreadable' | 'server',
): z.output<Shape> {
  const reading = readKnown(schema, reply);
  if ('data' in reading) return reading.data;
  throw new CallFailure(reading.problem === 'unknownKind' ? 'outdated' : otherwise);
}
