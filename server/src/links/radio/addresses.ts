import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';

import { isPublicIp } from '../../core/local-host';
import { hostOf, portOf } from './connect';

/**
 * Resolves each address on the way to a station. The station writes its own redirects and
 * playlists, so they may not lead to anything private but the address that the owner configured.
 */
export function stationAddresses(configured: URL): (url: URL) => Promise<LookupAddress[]> {
  let own: LookupAddress[] | undefined;

  function isAllowed(url: URL, ip: string): boolean {
    if (isPublicIp(ip)) return true;
    const toPlainPort = configured.protocol === 'https:' && url.protocol === 'http:';
    const isOwnPort = portOf(url) === portOf(configured) || toPlainPort;
    return isOwnPort && !!own?.some(({ address }) => address === ip);
  }

  return async (url) => {
    if (!/^https?:$/.test(url.protocol)) throw new Error(`${url.href} is not an http(s) address.`);
    const found = await lookup(hostOf(url), { all: true });
    if (!own) return (own = found);
    const allowed = found.filter(({ address }) => isAllowed(url, address));
    if (allowed.length > 0) return allowed;
    throw new Error(
      `The station leads to ${url.host}, a private address, which is not fetched. ` +
        'If that is your stream, configure its own address.',
    );
  };
}
