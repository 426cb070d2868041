import type { Credentials } from '@rpg/contract/session';
import { nameKey } from '@rpg/contract/text';

import type { UserRow } from '../../core/db/tables/accounts';
import { Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';
import { verifyOrStall } from '../../links/passwords/verify';
import { openSession } from '../access/actions';
import { refuseIfBanned } from '../access/bans';
import { rateLimit } from '../access/rate-limit';
import { claimantsOf } from './actions';
import { selectUsers } from './queries';
import { createTurnstile } from './turnstile';

/** The account whose password was right, and the fingerprint of that password. */
export type Identity = Pick<UserRow, 'id' | 'source' | 'fingerprint'>;

/** Null for wrong credentials. `claimants` are the accounts known to bear the name. */
export type LiveCheck = (given: Credentials, claimants: UserRow[]) => Promise<Identity | null>;

const SIGN_INS = { running: 24, waiting: 200 };

const wrongCredentials = () => new Refusal('bad_credentials', 'Wrong username or password.');

/**
 * Returns the function that turns credentials into a session's id. `liveCheck` gives the way to
 * ask the website, where one is linked.
 */
export function createSignIn(services: Services, liveCheck: () => LiveCheck | null) {
  const { settings, store } = services;
  // Both keys hold the address, so that nobody can lock another member out.
  const failuresByName = rateLimit(services, 10, 300);
  const failuresByAddress = rateLimit(services, 100, 300);
  const inTurn = createTurnstile(SIGN_INS);

  async function identify(credentials: Credentials): Promise<Identity | null> {
    const claimants = await claimantsOf(store.db, credentials.username);
    const [user] = claimants;
    const askWebsite = liveCheck();
    if (askWebsite && !user?.password) return askWebsite(credentials, claimants);
    const right = await verifyOrStall(credentials.password, JSON.parse(user?.password ?? 'null'), {
      username: user?.username ?? '',
      pepper: user?.source === 'ingest' ? settings.current.website.pepper : undefined,
    });
    return right && user ? user : null;
  }

  /** Only wrong credentials count against the limits: an outage does not. */
  async function identifyWithinLimits(credentials: Credentials, address: string) {
    const attempt = `${address} ${nameKey(credentials.username)}`;
    await failuresByName.spend(attempt);
    const failures = await failuresByAddress.spend(address);
    let identity: Identity | null | undefined;
    try {
      // So a flood waits behind the members, and is the first to be turned away.
      identity = await inTurn(failures, () => identify(credentials));
      return identity;
    } finally {
      if (identity !== null) {
        failuresByName.refund(attempt);
        failuresByAddress.refund(address);
      }
    }
  }

  return async function signIn(credentials: Credentials, address: string): Promise<string> {
    const identity = await identifyWithinLimits(credentials, address);
    if (!identity) throw wrongCredentials();

    return store.write(async (tx) => {
      const [latest] = await selectUsers(tx.db, [identity.id]);
      if (latest?.state !== 'active' || latest.source !== identity.source) throw wrongCredentials();
      // The password may have changed while the old one was being checked.
      if (identity.fingerprint && latest.fingerprint !== identity.fingerprint) {
        throw wrongCredentials();
      }
      refuseIfBanned(latest, tx.now, services.secrets);
      return openSession(tx, identity.id);
    });
  };
}
