import { constants } from 'node:os';

import { describeFailure } from './failure';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Unlike the default death by a signal, an exit lets unfinished files be removed. */
export function exitOnSignal(): void {
  for (const signal of STOP_SIGNALS)
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
}

/** Under npm, Ctrl+C arrives twice, so a repeated signal must not cut the shutdown short. */
export function closeOnSignal(close: () => Promise<unknown>): void {
  let closing: Promise<unknown> | undefined;
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      closing ??= close().then(
        () => process.exit(0),
        (error: unknown) => {
          console.error(describeFailure(error));
          process.exit(1);
        },
      );
    });
  }
}
