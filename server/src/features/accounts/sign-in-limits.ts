import { createHmac } from 'node:crypto';

import type { Credentials } from '@rpg/contract/session';
import { nameKey } from '@rpg/contract/text';

import type { Services } from '../../core/services';
import type { SignInObstacle } from '../../links/website/account-source';
import { networkOf, type RateLimit, rateLimit } from '../access/rate-limit';
import { selectKnownDevices } from './queries';

export type SignInRefusal = SignInObstacle | 'bad_credentials';

/** Keyed digests of where an attempt comes from: the app's installation, if it says, and the address. */
export function deviceDigests(
  { secrets }: Services,
  { username, deviceKey }: Credentials,
  address: string,
): string[] {
  const digest = (...parts: string[]) =>
    createHmac('sha256', secrets.fingerprintKey)
      .update(JSON.stringify([...parts, nameKey(username)]))
      .digest('base64url');
  return [
    ...(deviceKey ? [digest('device', deviceKey)] : []),
    digest('address', networkOf(address)),
  ];
}

/**
 * Limits guesses. A device or address that has signed in under a name has an allowance of its own,
 * so that failures from elsewhere cannot lock its member out.
 */
export function createSignInLimits(services: Services) {
  const fromOnePlace = rateLimit(services, 10, 300);
  const fromOneAddress = rateLimit(services, 100, 300);
  const fromUnknownPlaces = rateLimit(services, 20, 300);
  const wrongCodes = rateLimit(services, 5, 900);

  /** `check` is given its rank in the queue: the recent failures of its address. */
  return async function withinLimits<Result extends { refusal?: SignInRefusal }>(
    given: Credentials,
    address: string,
    check: (rank: number) => Promise<Result>,
  ): Promise<Result> {
    const name = nameKey(given.username);
    const digests = deviceDigests(services, given, address);
    const known = await selectKnownDevices(services.store.db, digests);
    const device = digests.find((digest) => known.includes(digest));

    // Counted before the check, so that guesses sent at once cannot all pass, and taken back after.
    const spent: { limit: RateLimit; key: string; stands: SignInRefusal }[] = [];
    async function spend(limit: RateLimit, key: string, stands: SignInRefusal = 'bad_credentials') {
      const count = await limit.spend(key);
      spent.push({ limit, key, stands });
      return count;
    }

    let result: Result | undefined;
    try {
      await spend(fromOnePlace, device ?? `${networkOf(address)} ${name}`);
      const rank = device ? 0 : await spend(fromOneAddress, networkOf(address));
      if (!device) await spend(fromUnknownPlaces, name);
      if (given.code) await spend(wrongCodes, device ?? name, 'bad_code');
      return (result = await check(rank));
    } finally {
      for (const { limit, key, stands } of spent) if (result?.refusal !== stands) limit.refund(key);
    }
  };
}
