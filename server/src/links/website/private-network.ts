import dns from 'node:dns/promises';

import { isPublicAddress, PLAIN_TEXT_PROBLEM } from '../../core/settings/plain-text';
import { LinkFailure } from './failure';

/** Refuses a host name that leads to a public address. The settings refuse a written address. */
export async function requirePrivateHost(host: string, setting: string, fix: string) {
  const found = await dns.lookup(host, { all: true }).catch(({ code }: NodeJS.ErrnoException) => {
    const problem = `${host} cannot be found (${code}), and may be a public address.`;
    throw new LinkFailure(setting, problem, `Check the name. ${fix}`);
  });
  if (found.some(({ address }) => isPublicAddress(address))) {
    throw new LinkFailure(setting, PLAIN_TEXT_PROBLEM, fix);
  }
}
