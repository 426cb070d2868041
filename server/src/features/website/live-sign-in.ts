import { cleanText, isStorable } from '@rpg/contract/text';

import { Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';
import type { HookSettings } from '../../core/settings/website';
import { verifyOrStall } from '../../links/passwords/verify';
import { signInByHook } from '../../links/website/hook';
import { type AccountSource, accountSourceOf } from '../../links/website/presets';
import type { SiteAccount } from '../../links/website/site-account';
import { findAccountsNamed } from '../../links/website/sql-accounts';
import { type Feed, fingerprintOf, LINKED_SOURCES } from '../accounts/actions';
import type { Identity, LiveCheck } from '../accounts/sign-in';
import { readHalt } from './halt';
import { problemOf, recordHealth } from './health';
import { feedOf, mirrorAccounts } from './mirror';

const unavailable = () =>
  new Refusal('unavailable', 'The website cannot confirm your account right now. Try again soon.');

async function admit(services: Services, account: SiteAccount, feed: Feed): Promise<Identity> {
  await mirrorAccounts(services, [account], feed);
  const fingerprint = fingerprintOf(account, feed.fingerprintKey);
  return { id: account.id, source: feed.source, fingerprint };
}

const bySql =
  (services: Services, source: AccountSource): LiveCheck =>
  async ({ username, password }, claimants) => {
    const feed = feedOf(services, 'sql');
    const name = cleanText(username);
    const knownIds = claimants.flatMap((user) =>
      LINKED_SOURCES.includes(user.source) ? user.id : [],
    );
    const [found] = await findAccountsNamed(source, { name, knownIds, now: feed.asOf });
    // A member lost in a mass disappearance has not typed a wrong password.
    if (!found && knownIds.length > 0 && (await readHalt(services.store.db, 'accounts'))) {
      throw unavailable();
    }
    const context = { username: found?.storedName ?? name, pepper: source.pepper };
    const right = await verifyOrStall(password, found?.password ?? null, context);
    return right && found ? admit(services, found.account, feed) : null;
  };

const byHook =
  (services: Services, hook: HookSettings): LiveCheck =>
  async ({ username, password }) => {
    const feed = feedOf(services, 'hook');
    const account = await signInByHook(hook, cleanText(username), password);
    return account && admit(services, account, feed);
  };

/** How to ask the website about a sign-in, or null where none is linked. */
export function liveCheckOf(services: Services): LiveCheck | null {
  const { website } = services.settings.current;
  const source = accountSourceOf(website);
  const check = source ? bySql(services, source) : website.hook && byHook(services, website.hook);
  if (!check) return null;
  return async (credentials, claimants) => {
    if (!isStorable(credentials.username)) return null;
    try {
      return await check(credentials, claimants);
    } catch (error) {
      await recordHealth(services, 'accounts', { live: problemOf(error) });
      throw unavailable();
    }
  };
}
