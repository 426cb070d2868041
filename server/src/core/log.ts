import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/** Drivers hang the failing row's values on their errors, so only these fields are kept. */
const withoutValues = (error: NodeJS.ErrnoException) => ({
  type: error.name,
  code: error.code,
  message: error.message,
  stack: error.stack,
});

export const createLog = (level: string, destination?: DestinationStream): Log =>
  pino({ level, base: null, serializers: { err: withoutValues } }, destination);
