import { chunks } from '../../../core/chunks';
import type { Db } from '../../../core/db/store';
import type { UserRow } from '../../../core/db/tables/accounts';
import { MAX_IDS } from '../../../links/bridge/protocol';
import type { BridgeMessage } from '../../../links/bridge/records';
import { LINKED_SOURCES } from '../../accounts/actions';
import { FORMER_PREFIX } from '../../accounts/former-members';
import { selectAccounts } from './queries';

export type Account = Awaited<ReturnType<typeof selectAccounts>>[number];

export const hasWebsiteAccount = ({ id, source }: Pick<UserRow, 'id' | 'source'>): boolean =>
  LINKED_SOURCES.includes(source) && !id.startsWith(FORMER_PREFIX);

export const accountsNamedBy = ({ author, soleRecipientId, mailboxes }: BridgeMessage) => [
  author.accountId,
  soleRecipientId,
  ...mailboxes.map(({ accountId }) => accountId),
];

/** By id, erased ones included. A member who only shares an id with one of them is left out. */
export async function lookUpAccounts(db: Db, accountIds: (string | null)[]) {
  const ids = [...new Set(accountIds)].filter((id) => id !== null);
  const accounts = new Map<string | null, Account>();
  for (const some of chunks(ids, MAX_IDS)) {
    for (const account of await selectAccounts(db, some))
      if (account.state === 'erased' || hasWebsiteAccount(account))
        accounts.set(account.id, account);
  }
  return accounts;
}
