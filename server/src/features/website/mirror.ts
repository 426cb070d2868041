import { setImmediate as nextTurn } from 'node:timers/promises';

import { externalIdSchema } from '@rpg/contract/shapes';
import { excerpt, isStorable } from '@rpg/contract/text';

import { chunks } from '../../core/chunks';
import type { Services } from '../../core/services';
import type { SiteGroup } from '../../links/website/account-source';
import { setGroupDetails } from '../access/groups/actions';
import { type Outcome, SLICE_SIZE } from '../access/ingest';
import { applyAccounts, deactivateAccounts, planAccounts } from '../accounts/actions';
import type { FedAccount, Feed } from '../accounts/columns';
import { type Disappearance, haltOnMassDisappearance } from './halt';

const BAD_ID = { refused: 'id: use 1 to 128 characters.' };

/** An overlong rank or reason is cut, so that it cannot hold up a ban. */
function fitted(text: string | null | undefined, max: number): string | null {
  if (!text || !isStorable(text)) return null;
  return text.length > max ? excerpt(text, max) : text;
}

export const feedOf = ({ clock, secrets }: Services, source: Feed['source']): Feed => ({
  source,
  asOf: clock(),
  fingerprintKey: secrets.fingerprintKey,
});

export const withFittedText = (account: FedAccount): FedAccount => ({
  ...account,
  rank: fitted(account.rank, 100),
  banReason: fitted(account.banReason, 2000),
});

/** Writes only the accounts that changed. Returns one outcome for each, and the newcomers. */
export async function mirrorAccounts({ store }: Services, accounts: FedAccount[], feed: Feed) {
  const outcomes: Outcome[] = [];
  const newcomers: FedAccount[] = [];
  for (const slice of chunks(accounts, SLICE_SIZE)) {
    const hasId = slice.map(({ id }) => externalIdSchema.safeParse(id).success);
    const records = slice.filter((_, index) => hasId[index]).map(withFittedText);
    const plan = await planAccounts(store.db, records, feed);
    const changed = plan.writes.map(({ record }) => record);
    if (changed.length > 0) await store.writeSlice((tx) => applyAccounts(tx, changed, feed));
    newcomers.push(...plan.newcomers);
    outcomes.push(...hasId.map((good) => (good ? plan.outcomes.shift()! : BAD_ID)));
    // SQLite answers without a turn of the event loop, and chat needs one.
    await nextTurn();
  }
  return { outcomes, newcomers };
}

export async function mirrorGroups({ store }: Services, groups: SiteGroup[] | null): Promise<void> {
  const details = groups?.map((group) => ({
    ...group,
    title: fitted(group.title, 100) ?? group.id,
  }));
  if (details) await store.write((tx) => setGroupDetails(tx, 'account', details));
}

/** Deactivates the missing, unless they are too many. Returns the reason for a halt, or null. */
export async function deactivateMissing(
  { store }: Services,
  ids: string[],
  { asOf, total, empty }: Omit<Disappearance, 'missing'> & { asOf: number },
): Promise<string | null> {
  const gone = { missing: ids.length, total, empty };
  const halt = await store.write((tx) => haltOnMassDisappearance(tx, 'accounts', gone));
  for (const some of chunks(halt ? [] : ids, SLICE_SIZE))
    await store.writeSlice((tx) => deactivateAccounts(tx, some, asOf));
  return halt;
}

/** Every row of a query that pages by id, with a turn for other work after each page. */
export async function forEachRow<Row extends { id: string }>(
  pageAfter: (id: string) => Promise<Row[]>,
  visit: (row: Row) => void,
): Promise<void> {
  for (let page = await pageAfter(''); page.length > 0; page = await pageAfter(page.at(-1)!.id)) {
    page.forEach(visit);
    await nextTurn();
  }
}
