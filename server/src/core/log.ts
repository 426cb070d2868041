import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/** Drivers hang the failing row's values on their errors, so only these fields are kept. */
const withoutValues = (error: NodeJS.ErrnoException) => ({
  type: error.name,
  code: error.code,
  message: error.message,
  stack: error.stack,
});

// On a full disk, lines are lost. Pino's own stream would end the process, or hoard them.
process.stdout.on('error', () => {});

export const createLog = (level: string, destination: DestinationStream = process.stdout): Log =>
  pino({ level, base: null, serializers: { err: withoutValues } }, destination);
