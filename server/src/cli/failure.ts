import { inspect } from 'node:util';

import { OwnerError, Refusal } from '../core/refusal';

const ADVICE: Record<string, string> = {
  EADDRINUSE: 'Stop what uses that port, or choose another with --port.',
  EADDRNOTAVAIL: 'Give --host an address of this machine.',
};

/** One line for what the owner can mend, and the whole stack for a fault of ours. */
export function describeFailure(error: unknown): string {
  if (error instanceof OwnerError || error instanceof Refusal) return `error: ${error.message}`;
  const { code, message, name } = error as NodeJS.ErrnoException;
  if (name === 'ExitPromptError') return 'Cancelled.';
  if (typeof code !== 'string' || code.startsWith('ERR_')) return `error: ${inspect(error)}`;
  return `error: ${message || code}${ADVICE[code] ? `. ${ADVICE[code]}` : ''}`;
}
