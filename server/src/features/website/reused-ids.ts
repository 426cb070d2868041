import { DAY } from '../../core/clock';
import type { Services } from '../../core/services';
import type { FedAccount, Feed } from '../accounts/columns';
import { countFormerSince, freeReusedId, selectReusedIds } from '../accounts/former-members';
import { haltOnMassReuse } from './halt';
import { recordHealth } from './health';
import { mirrorAccounts } from './mirror';

/** Hands each reused id over to its newcomer, unless they are too many to be believed. */
export async function admitNewcomers(
  services: Services,
  newcomers: FedAccount[],
  feed: Feed,
): Promise<void> {
  if (await freeReusedIds(services)) await mirrorAccounts(services, newcomers, feed);
}

/** False while the sync has halted over them. */
export async function freeReusedIds(services: Services): Promise<boolean> {
  const { store } = services;
  const { ids, halt } = await store.write(async (tx) => {
    const ids = await selectReusedIds(tx.db);
    // Ingest and the hook may bring a changed date for everyone, one account at a time.
    const recent = ids.length > 0 ? await countFormerSince(tx.db, tx.now - DAY) : 0;
    return { ids, halt: await haltOnMassReuse(tx, ids.length, recent) };
  });
  if (!halt) for (const { id } of ids) await store.writeSlice((tx) => freeReusedId(tx, id));
  await recordHealth(services, 'accounts', { reuse: halt });
  return !halt;
}
