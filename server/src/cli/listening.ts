import { isIPv6 } from 'node:net';

export interface Address {
  port: number;
  host: string;
}

export const DEFAULT_ADDRESS: Address = { port: 3000, host: '127.0.0.1' };

export const isEveryNetwork = (host: string): boolean => host === '0.0.0.0' || host === '::';

export const originOf = ({ host, port }: Address): string =>
  `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

/** The address at which this machine reaches a server that listens on `address`. */
export const localOrigin = ({ host, port }: Address): string =>
  originOf({ host: isEveryNetwork(host) ? '127.0.0.1' : host, port });
