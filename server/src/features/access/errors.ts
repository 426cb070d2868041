import { phrase } from '@rpg/contract/phrase';
import {
  databaseUnavailable,
  nothingHere,
  type RefusalBody,
  requestTooLarge,
  serverFault,
} from '@rpg/contract/refusal';
import type { FastifyError } from 'fastify';

import { isOutage } from '../../core/db/outage';
import type { Log } from '../../core/log';
import { Refusal } from '../../core/refusal';

const jsonNeeded = phrase('call.jsonNeeded', 'Send JSON, as "Content-Type: application/json".');
const malformed = phrase('call.malformed', 'The request could not be read.');

function fromFramework({ statusCode = 500, code, message }: FastifyError): Refusal | undefined {
  if (statusCode === 413) return new Refusal('too_large', requestTooLarge());
  if (statusCode === 415) return new Refusal('invalid', jsonNeeded());
  if (statusCode === 404 || code === 'FST_ERR_MAX_PARAM_LENGTH')
    return new Refusal('not_found', nothingHere());
  return statusCode < 500 ? new Refusal('invalid', { ...malformed(), message }) : undefined;
}

/** What the caller is told of any failure. Faults of ours are logged, and never described. */
export function answerFailure(
  error: unknown,
  call: string,
  log: Log,
): { status: number; body: RefusalBody } {
  const refusal = error instanceof Refusal ? error : fromFramework(error as FastifyError);
  if (refusal) return refusal;
  log.error({ err: error, call }, 'call failed');
  return isOutage(error)
    ? new Refusal('unavailable', databaseUnavailable())
    : { status: 500, body: new Refusal('unavailable', serverFault()).body };
}
