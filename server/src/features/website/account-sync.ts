import type { Services } from '../../core/services';
import type { AccountSource } from '../../links/website/account-source';
import { ERASED, LINKED_SOURCES } from '../accounts/actions';
import type { FedAccount } from '../accounts/columns';
import { recordHealth, RowCount } from './health';
import { deactivateMissing, feedOf, forEachRow, mirrorAccounts, mirrorGroups } from './mirror';
import { firstSyncProgress } from './progress';
import { selectAccountsAfter, selectSignedInAfter } from './queries';
import { admitNewcomers } from './reused-ids';

/** Mirrors every account, and only then deactivates those that the read did not hold. */
export async function syncAccounts(services: Services, source: AccountSource, signal: AbortSignal) {
  if (!source.listAccounts) return;
  const feed = feedOf(services, source.kind);
  const { asOf } = feed;
  const seen = new Set<string>();
  const newcomers: FedAccount[] = [];
  const rows = new RowCount();
  const progress = await firstSyncProgress(services, 'accounts');

  const { groups } = await source.listAccounts({ now: asOf, signal }, async (accounts) => {
    const mirrored = await mirrorAccounts(services, accounts, feed);
    newcomers.push(...mirrored.newcomers);
    rows.read += accounts.length;
    progress.advance(rows.read);
    for (const [index, { id }] of accounts.entries()) {
      const outcome = mirrored.outcomes[index];
      seen.add(id);
      if (typeof outcome === 'object' && outcome !== ERASED) rows.skip(id, outcome.refused);
    }
  });
  rows.requireSomeUsable(source.setting);
  await mirrorGroups(services, groups);
  await admitNewcomers(services, newcomers, feed);

  const missing: string[] = [];
  let total = 0;
  await forEachRow(
    (after) => selectAccountsAfter(services.store.db, after),
    (held) => {
      if (held.state !== 'active' || !LINKED_SOURCES.includes(held.source)) return;
      total++;
      if (!seen.has(held.id) && held.asOf <= asOf) missing.push(held.id);
    },
  );
  const halt = await deactivateMissing(services, missing, { asOf, total, empty: !rows.read });
  await recordHealth(services, 'accounts', { cycle: halt }, rows.note);
  progress.finish(rows.read - rows.skipped);
}

async function signedInIds({ store, clock }: Services): Promise<string[]> {
  const now = clock();
  const ids = new Set<string>();
  await forEachRow(
    (after) => selectSignedInAfter(store.db, after),
    ({ id, source, expiresAt }) => {
      if (expiresAt > now && LINKED_SOURCES.includes(source)) ids.add(id);
    },
  );
  return [...ids];
}

/**
 * Reads again everyone who holds a session. Returns the ids that are missing or reused, where a
 * full read is to decide about them. A source without one is taken at its word.
 */
export async function recheckSessions(
  services: Services,
  source: AccountSource,
  stopping: AbortSignal,
): Promise<string[]> {
  const ids = await signedInIds(services);
  const feed = feedOf(services, source.kind);
  const reading = { now: feed.asOf, signal: stopping };
  const newcomers: FedAccount[] = [];
  const { missing, groups, fault } = await source.recheck(ids, reading, async (accounts) => {
    newcomers.push(...(await mirrorAccounts(services, accounts, feed)).newcomers);
  });
  await mirrorGroups(services, groups);
  const live = fault?.message ?? null;
  if (source.listAccounts) {
    await recordHealth(services, 'accounts', { live });
    return [...missing, ...newcomers.map(({ id }) => id)];
  }
  await admitNewcomers(services, newcomers, feed);
  const before = { asOf: feed.asOf, total: ids.length, empty: false };
  const cycle = await deactivateMissing(services, missing, before);
  await recordHealth(services, 'accounts', { live, cycle });
  return [];
}
