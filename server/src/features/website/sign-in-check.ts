import { isStorable } from '@rpg/contract/text';
import ipaddr from 'ipaddr.js';

import type { Services } from '../../core/services';
import type { AccountSource, SiteAccount } from '../../links/website/account-source';
import { accountSourceOf } from '../../links/website/choose-source';
import { LINKED_SOURCES } from '../accounts/actions';
import { type Feed, fingerprintOf } from '../accounts/columns';
import { type WebsiteCheck, websiteUnavailable } from '../accounts/sign-in';
import { readHalt } from './halt';
import { problemOf, recordHealth } from './health';
import { fullReadJob } from './jobs';
import { feedOf, mirrorAccounts } from './mirror';
import { admitNewcomers } from './reused-ids';

/** As the website sees it: an IPv4 visitor of a dual-stack server arrives as ::ffff:a.b.c.d. */
const plainAddress = (address = '') =>
  ipaddr.isValid(address) ? ipaddr.process(address).toString() : undefined;

async function mirrorOne(
  services: Services,
  source: AccountSource,
  account: SiteAccount,
  feed: Feed,
): Promise<void> {
  const { newcomers } = await mirrorAccounts(services, [account], feed);
  if (newcomers.length === 0) return;
  // A full read can tell one reused id from a change of everyone's date.
  if (source.listAccounts) await services.jobs.run(fullReadJob('accounts'));
  else await admitNewcomers(services, newcomers, feed);
}

/** How to ask the website about a sign-in, or null where none is linked. */
export function websiteCheckOf(services: Services): WebsiteCheck | null {
  const source = accountSourceOf(services.settings.current.website);
  if (!source) return null;

  return async (given, known, signal) => {
    if (signal.aborted) throw websiteUnavailable();
    if (!isStorable(given.username)) return { refusal: 'bad_credentials' };
    const feed = feedOf(services, source.kind);
    const knownIds = known.flatMap((user) => (LINKED_SOURCES.includes(user.source) ? user.id : []));
    const answer = await source
      .checkSignIn({ ...given, address: plainAddress(given.address) }, knownIds, {
        now: feed.asOf,
        signal,
      })
      .catch(async (error: unknown) => {
        if (!signal.aborted) await recordHealth(services, 'accounts', { live: problemOf(error) });
        throw websiteUnavailable();
      });

    if ('account' in answer) {
      const { account } = answer;
      await mirrorOne(services, source, account, feed);
      const fingerprint = fingerprintOf(account, feed.fingerprintKey);
      return { identity: { id: account.id, source: source.kind, fingerprint } };
    }
    if (answer.refusal !== 'unknown_name') return { refusal: answer.refusal };
    // A member lost in a mass disappearance has not typed a wrong password.
    if (knownIds.length > 0 && (await readHalt(services.store.db, 'accounts'))) {
      throw websiteUnavailable();
    }
    return { refusal: 'bad_credentials' };
  };
}
