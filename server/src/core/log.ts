import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/** Database errors can hold the failing row's values, so only these fields are kept. */
const withoutValues = (error: NodeJS.ErrnoException) => ({
  type: error.name,
  code: error.code,
  message: error.message,
  stack: error.stack,
});

// On a full disk this drops lines. Pino's own stream would crash, or buffer them without limit.
process.stdout.on('error', () => {});

export const createLog = (level: string, destination: DestinationStream = process.stdout): Log =>
  pino({ level, base: null, serializers: { err: withoutValues } }, destination);
