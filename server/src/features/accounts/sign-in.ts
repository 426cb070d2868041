import { createHmac } from 'node:crypto';
import { once } from 'node:events';

import type { Credentials } from '@rpg/contract/session';
import * as words from '@rpg/contract/sign-in';

import { SECOND } from '../../core/clock';
import type { Tx } from '../../core/db/store';
import type { UserRow } from '../../core/db/tables/accounts';
import { Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';
import { secondFactorObstacle } from '../../links/passwords/one-time-code';
import { createSignInQueue } from '../../links/passwords/sign-in-queue';
import { verifyOrStall } from '../../links/passwords/verify';
import type { SignInAttempt } from '../../links/website/account-source';
import { openSession } from '../access/actions';
import { refuseIfBanned } from '../access/bans';
import { findBySignInName } from './actions';
import { insertUsedCode, keepNewestDevices, selectUsers, upsertKnownDevices } from './queries';
import { createSignInLimits, deviceDigests, type SignInRefusal } from './sign-in-limits';

/** The account whose password was right, and the fingerprint of that password. */
type Identity = Pick<UserRow, 'id' | 'source' | 'fingerprint'>;

export type SignInResult = { identity: Identity; refusal?: never } | { refusal: SignInRefusal };

/** `known` are the accounts that bore the name when last read. */
export type WebsiteCheck = (
  given: SignInAttempt,
  known: UserRow[],
  deadline: AbortSignal,
) => Promise<SignInResult>;

const QUEUE = { running: 24, waiting: 200 };
/** Each has its own allowance of guesses. */
const KNOWN_DEVICES = 20;
const WEBSITE_DEADLINE = 9 * SECOND;

const REFUSALS: Record<SignInRefusal, () => Refusal> = {
  bad_credentials: () => new Refusal('bad_credentials', words.wrongCredentials()),
  not_activated: () => new Refusal('not_activated', words.notActivated()),
  address_banned: () => new Refusal('forbidden', words.addressBanned()),
  code_required: () => new Refusal('code_required', words.codeRequired()),
  bad_code: () => new Refusal('bad_code', words.wrongCode()),
  unsupported_second_factor: () => new Refusal('forbidden', words.unsupportedSecondFactor()),
};

export const websiteUnavailable = () => new Refusal('unavailable', words.websiteUnavailable());

/** Returns the function that turns credentials into a session's id. */
export function createSignIn(services: Services, websiteCheck: () => WebsiteCheck | null) {
  const { clock, secrets, settings, store } = services;
  const withinLimits = createSignInLimits(services);
  // Two queues, so that a website that hangs holds up none of the accounts that we check ourselves.
  const [localQueue, websiteQueue] = [createSignInQueue(QUEUE), createSignInQueue(QUEUE)];

  async function checkLocally(given: SignInAttempt, user?: UserRow): Promise<SignInResult> {
    const stored = JSON.parse(user?.password ?? 'null');
    const right = await verifyOrStall(given.password, stored, {
      username: user?.signInName ?? user?.username ?? '',
      rank: given.rank,
      pepper: user?.source === 'ingest' ? settings.current.website.pepper : undefined,
    });
    if (!right || !user) return { refusal: 'bad_credentials' };
    const factors = stored.totpSecret ? [stored.totpSecret] : [];
    const refusal = secondFactorObstacle(factors, given.code, clock());
    return refusal ? { refusal } : { identity: user };
  }

  async function check(given: SignInAttempt & { rank: number }): Promise<SignInResult> {
    const { rank } = given;
    const known = await findBySignInName(store.db, given.username);
    const askWebsite = known[0]?.password ? null : websiteCheck();
    if (!askWebsite) return localQueue(rank, () => checkLocally(given, known[0]));
    const deadline = AbortSignal.timeout(WEBSITE_DEADLINE);
    return Promise.race([
      websiteQueue(rank, () => askWebsite(given, known, deadline)),
      once(deadline, 'abort').then(() => Promise.reject(websiteUnavailable())),
    ]);
  }

  async function admit(tx: Tx, identity: Identity, given: Credentials, address: string) {
    const [latest] = await selectUsers(tx.db, [identity.id]);
    if (latest?.idReused) throw websiteUnavailable();
    // The password may have changed while the old one was being checked.
    const rekeyed = identity.fingerprint && latest?.fingerprint !== identity.fingerprint;
    if (latest?.state !== 'active' || latest.source !== identity.source || rekeyed) {
      throw REFUSALS.bad_credentials();
    }
    refuseIfBanned(latest, tx.now, secrets);
    const use = { userId: latest.id, usedAt: tx.now };
    if (given.code) {
      const digest = createHmac('sha256', secrets.fingerprintKey)
        .update(`code ${given.code} ${latest.id}`)
        .digest('base64url');
      const isFirstUse = await insertUsedCode(tx.db, { digest, ...use });
      if (!isFirstUse) throw new Refusal('bad_code', words.codeAlreadyUsed());
    }
    const digests = deviceDigests(services, given, address);
    await upsertKnownDevices(
      tx.db,
      digests.map((digest) => ({ digest, ...use })),
    );
    await keepNewestDevices(tx.db, latest.id, KNOWN_DEVICES);
    return openSession(tx, latest.id);
  }

  return async function signIn(given: Credentials, address: string): Promise<string> {
    const result = await withinLimits(given, address, (rank) => check({ ...given, address, rank }));
    if (result.refusal) throw REFUSALS[result.refusal]();
    return store.write((tx) => admit(tx, result.identity, given, address));
  };
}
