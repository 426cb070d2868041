import { isIP } from 'node:net';

import { isLocalHost } from '../local-host';

export const PLAIN_TEXT_PROBLEM = 'This is a public address, and the link is not encrypted.';
export const HOOK_FIX = 'Use https://, or set `tunnel: true` if a tunnel protects it.';
export const DATABASE_FIX = 'Set `tls: true`, or `tunnel: true` if a tunnel protects it.';

/** False for a host name, which must be looked up first. */
export const isPublicAddress = (host: string): boolean => isIP(host) !== 0 && !isLocalHost(host);

/** The host to which the hook's passwords travel readable, or null. */
export function plainHookHost({ url, tunnel }: { url: string; tunnel: boolean }): string | null {
  const address = URL.canParse(url) ? new URL(url) : null;
  return address?.protocol === 'http:' && !tunnel ? address.hostname.replace(/^\[|]$/g, '') : null;
}

/** The host from which the database's hashes travel readable, or null. */
export const plainDatabaseHost = (database: {
  host: string;
  socket?: string;
  tls: boolean;
  tunnel: boolean;
}): string | null => (database.socket || database.tls || database.tunnel ? null : database.host);
