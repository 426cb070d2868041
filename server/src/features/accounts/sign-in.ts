import { randomUUID } from 'node:crypto';

import type { StoredPassword } from '@rpg/contract/accounts';
import type { Credentials } from '@rpg/contract/session';
import { nameKey } from '@rpg/contract/text';
import pLimit from 'p-limit';

import type { UserRow } from '../../core/db/tables/accounts';
import { Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';
import { hashPassword } from '../../links/passwords/hash';
import { verifyPassword } from '../../links/passwords/verify';
import { openSession } from '../access/actions';
import { refuseIfBanned } from '../access/caller';
import { rateLimit } from '../access/rate-limit';
import { findByName } from './actions';
import { selectUsers } from './queries';

/** Half of Node's thread pool, which leaves the rest for files and name look-ups. */
const HASHES_AT_ONCE = 2;
const HASHES_WAITING = 200;

const wrongCredentials = () => new Refusal('bad_credentials', 'Wrong username or password.');

/** Returns the function that turns credentials into a session's id. */
export function createSignIn(services: Services) {
  const { store } = services;
  const hashing = pLimit(HASHES_AT_ONCE);
  // Both keys hold the address, so that nobody can lock another member out.
  const failuresByName = rateLimit(services, 10, 300);
  const failuresByAddress = rateLimit(services, 100, 300);
  let decoy: Promise<StoredPassword> | undefined;

  async function identify({ username, password }: Credentials): Promise<UserRow | undefined> {
    const user = await findByName(store.db, username);
    // An unknown name costs a hash too, so that the time taken tells nothing.
    const stored: StoredPassword = user?.password
      ? JSON.parse(user.password)
      : await (decoy ??= hashPassword(randomUUID()));
    return (await verifyPassword(password, stored, { username: user?.username ?? username }))
      ? user
      : undefined;
  }

  return async function signIn(credentials: Credentials, address: string): Promise<string> {
    if (hashing.pendingCount >= HASHES_WAITING)
      throw new Refusal('unavailable', 'Sign-in is busy. Try again in a moment.');
    const attempt = `${address} ${nameKey(credentials.username)}`;
    await failuresByName.spend(attempt);
    await failuresByAddress.spend(address);
    const user = await hashing(identify, credentials);
    if (!user) throw wrongCredentials();
    await failuresByName.refund(attempt);
    await failuresByAddress.refund(address);

    return store.write(async (tx) => {
      // The password may have changed while the old one was being checked.
      const [latest] = await selectUsers(tx.db, [user.id]);
      if (latest?.state !== 'active' || latest.fingerprint !== user.fingerprint)
        throw wrongCredentials();
      refuseIfBanned(latest, tx.now);
      return openSession(tx, user.id);
    });
  };
}
