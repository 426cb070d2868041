import { isIPv6 } from 'node:net';

import { describeFailure } from './failure';

export interface Address {
  port: number;
  host: string;
}

export const isEveryNetwork = (host: string): boolean => host === '0.0.0.0' || host === '::';

export const originOf = ({ host, port }: Address): string =>
  `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

/** The address at which this machine reaches a server that listens on `address`. */
export const localOrigin = ({ host, port }: Address): string =>
  originOf({ host: isEveryNetwork(host) ? '127.0.0.1' : host, port });

/** Under npm, Ctrl+C arrives twice, so a repeated signal must not cut the shutdown short. */
export function closeOnSignal(close: () => Promise<unknown>): void {
  let closing: Promise<unknown> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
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
