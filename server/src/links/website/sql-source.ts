import type { AccountSource } from './account-source';
import { FULL_READ_TIMEOUT_SEC, withDatabase } from './mysql';
import type { AccountQueries } from './presets';
import { accountsWithIds, allAccounts, groupsOf, type SqlAccount } from './sql-accounts';
import { checkSignInBySql } from './sql-sign-in';

const RECHECK_TIMEOUT_SEC = 20;

const activeOf = (found: SqlAccount[]) =>
  found.flatMap(({ account, activated }) => (activated ? account : []));

export const sqlSource = (source: AccountQueries): AccountSource => ({
  kind: 'sql',
  setting: source.accounts.setting,

  listAccounts: ({ now, signal }, take) =>
    withDatabase(source.database, { signal, timeoutSec: FULL_READ_TIMEOUT_SEC }, async (reader) => {
      for await (const found of allAccounts(source, reader, now)) await take(activeOf(found));
      return { groups: await groupsOf(source, reader) };
    }),

  recheck: (ids, { now, signal }, take) =>
    withDatabase(source.database, { signal, timeoutSec: RECHECK_TIMEOUT_SEC }, async (reader) => {
      const missing = new Set(ids);
      for await (const found of accountsWithIds(source, reader, now, ids)) {
        const accounts = activeOf(found);
        for (const { id } of accounts) missing.delete(id);
        await take(accounts);
      }
      return { missing: [...missing], groups: await groupsOf(source, reader) };
    }),

  checkSignIn: (...asked) => checkSignInBySql(source, ...asked),
});
