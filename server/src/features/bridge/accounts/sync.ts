import { chunks } from '../../../core/chunks';
import type { Db } from '../../../core/db/store';
import { readGroups, toSiteAccount } from '../../../links/bridge/accounts';
import { MAX_IDS } from '../../../links/bridge/protocol';
import { SLICE_SIZE } from '../../access/ingest';
import { applyAccounts, deactivateAccounts, LINKED_SOURCES } from '../../accounts/actions';
import { fullReadJob } from '../../website/jobs';
import { feedOf, mirrorAccounts, mirrorGroups, withFittedText } from '../../website/mirror';
import type { Bridge } from '../bridge';
import { selectBannedIds, selectOrigins } from './queries';

/** Which of these ids of the website's are the same members here. A namesake by ingest is not. */
async function lookUpMembers(db: Db, accountIds: (string | null)[]): Promise<Set<string>> {
  const ids = [...new Set(accountIds)].filter((id) => id !== null);
  const rows = ids.length > 0 ? await selectOrigins(db, { ids }) : [];
  const members = rows.filter(
    (row) => row.state === 'erased' || LINKED_SOURCES.includes(row.source),
  );
  return new Set(members.map(({ id }) => id));
}

/** Mirrors these accounts. The website has named them, so one that it no longer has is gone. */
export async function refreshAccounts(bridge: Bridge, accountIds: string[]): Promise<void> {
  const { store, jobs } = bridge;
  for (const ids of chunks(accountIds, MAX_IDS)) {
    const feed = feedOf(bridge, 'bridge');
    const { accounts } = await bridge.call('accounts', { ids });
    const active = accounts.filter((account) => account.active).map(toSiteAccount);
    const { newcomers } = await mirrorAccounts(bridge, active, feed);
    if (newcomers.length > 0) void jobs.run(fullReadJob('accounts'));

    const kept = new Set(active.map(({ id }) => id));
    const gone = await lookUpMembers(
      store.db,
      ids.filter((id) => !kept.has(id)),
    );
    for (const some of chunks([...gone], SLICE_SIZE))
      await store.writeSlice((tx) => deactivateAccounts(tx, some, feed.asOf));
  }
}

/** Mirrors those that have never been, inactive ones too, so that what they wrote stays theirs. */
export async function admitAccounts(bridge: Bridge, accountIds: (string | null)[]): Promise<void> {
  const { store } = bridge;
  const named = [...new Set(accountIds)].filter((id) => id !== null);
  for (const some of chunks(named, MAX_IDS)) {
    const known = new Set((await selectOrigins(store.db, { ids: some })).map(({ id }) => id));
    const ids = some.filter((id) => !known.has(id));
    if (ids.length === 0) continue;
    const feed = feedOf(bridge, 'bridge');
    for (const slice of chunks((await bridge.call('accounts', { ids })).accounts, SLICE_SIZE)) {
      const inactive = slice.flatMap(({ id, active }) => (active ? [] : id));
      await store.writeSlice(async (tx) => {
        await applyAccounts(tx, slice.map(toSiteAccount).map(withFittedText), feed);
        if (inactive.length > 0) await deactivateAccounts(tx, inactive, feed.asOf);
      });
    }
  }
}

export async function refreshBans(bridge: Bridge): Promise<void> {
  const there = new Set((await bridge.call('banned', {})).accountIds);
  const here = new Set((await selectBannedIds(bridge.store.db)).map(({ id }) => id));
  await refreshAccounts(
    bridge,
    [...there, ...here].filter((id) => there.has(id) !== here.has(id)),
  );
}

export const refreshGroups = async (bridge: Bridge): Promise<void> =>
  mirrorGroups(bridge, await readGroups(bridge.call));
