import type { RefusalBody } from '@rpg/contract/refusal';
import type { FastifyError } from 'fastify';

import { isOutage } from '../../core/db/outage';
import type { Log } from '../../core/log';
import { Refusal } from '../../core/refusal';

function fromFramework({ statusCode = 500, code, message }: FastifyError): Refusal | undefined {
  if (statusCode === 413) return new Refusal('too_large', 'The request is too large.');
  if (statusCode === 415)
    return new Refusal('invalid', 'Send JSON, as "Content-Type: application/json".');
  if (statusCode === 404 || code === 'FST_ERR_MAX_PARAM_LENGTH')
    return new Refusal('not_found', 'Nothing is here.');
  return statusCode < 500 ? new Refusal('invalid', message) : undefined;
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
    ? new Refusal('unavailable', "The server's database is unavailable or full. Try again soon.")
    : {
        status: 500,
        body: { error: 'unavailable', message: 'Something went wrong on the server.' },
      };
}
