import { MINUTE } from '../../core/clock';
import type { Services } from '../../core/services';
import type { HookSettings } from '../../core/settings/website';
import { recheckByHook } from '../../links/website/hook';
import type { AccountSource } from '../../links/website/presets';
import { RECHECK_BATCH } from '../../links/website/site-account';
import { readAllAccounts, recheckBySql } from '../../links/website/sql-accounts';
import { ERASED, LINKED_SOURCES } from '../accounts/actions';
import { recordHealth, Tally } from './health';
import { deactivateMissing, feedOf, mirrorAccounts, walk } from './mirror';
import { selectAccountsAfter, selectSignedInAfter } from './queries';

/** Mirrors every account, and only then deactivates those that the read did not hold. */
export async function syncAccounts(services: Services, source: AccountSource, signal: AbortSignal) {
  const feed = feedOf(services, 'sql');
  const { asOf } = feed;
  const seen = new Set<string>();
  const tally = new Tally();

  await readAllAccounts(source, { now: asOf, signal }, async (slice) => {
    const accounts = slice.map(({ account }) => account);
    const outcomes = await mirrorAccounts(services, accounts, feed);
    tally.read += accounts.length;
    for (const [index, { id }] of accounts.entries()) {
      const outcome = outcomes[index];
      seen.add(id);
      if (typeof outcome === 'object' && outcome !== ERASED) tally.skip(id, outcome.refused);
    }
  });
  tally.requireSomeUsable(source.accounts.setting);

  const missing: string[] = [];
  let total = 0;
  await walk(
    (after) => selectAccountsAfter(services.store.db, after),
    (held) => {
      if (held.state !== 'active' || !LINKED_SOURCES.includes(held.source)) return;
      total++;
      if (!seen.has(held.id) && held.asOf <= asOf) missing.push(held.id);
    },
  );
  const halt = await deactivateMissing(services, missing, { asOf, total, empty: !tally.read });
  await recordHealth(services, 'accounts', { cycle: halt }, tally.note);
}

async function signedInIds({ store, clock }: Services): Promise<string[]> {
  const now = clock();
  const ids = new Set<string>();
  await walk(
    (after) => selectSignedInAfter(store.db, after),
    ({ id, source, expiresAt }) => {
      if (expiresAt > now && LINKED_SOURCES.includes(source)) ids.add(id);
    },
  );
  return [...ids];
}

/** Reads again everyone who holds a session. Returns those not found, for a full read to judge. */
export async function recheckSessionsBySql(
  services: Services,
  source: AccountSource,
  stopping: AbortSignal,
): Promise<string[]> {
  const ids = await signedInIds(services);
  const feed = feedOf(services, 'sql');
  const signal = AbortSignal.any([stopping, AbortSignal.timeout(MINUTE)]);
  const notFound: string[] = [];
  await recheckBySql(source, { ids, now: feed.asOf, signal }, async ({ accounts, missing }) => {
    notFound.push(...missing);
    await mirrorAccounts(services, accounts, feed);
  });
  await recordHealth(services, 'accounts', { live: null });
  return notFound;
}

/** The hook has no full read: its word that an account is gone counts once every batch is in. */
export async function recheckSessionsByHook(
  services: Services,
  hook: HookSettings,
  stopping: AbortSignal,
): Promise<void> {
  const ids = await signedInIds(services);
  const feed = feedOf(services, 'hook');
  const gone: string[] = [];
  let live: string | null = null;
  // With nobody signed in, one empty call still shows that the hook works.
  for (let start = 0; start === 0 || start < ids.length; start += RECHECK_BATCH) {
    stopping.throwIfAborted();
    const { accounts, missing, fault } = await recheckByHook(
      hook,
      ids.slice(start, start + RECHECK_BATCH),
    );
    gone.push(...missing);
    if (fault) live = fault.message;
    await mirrorAccounts(services, accounts, feed);
  }
  const before = { asOf: feed.asOf, total: ids.length, empty: false };
  const halt = await deactivateMissing(services, gone, before);
  await recordHealth(services, 'accounts', { live, cycle: halt });
}
