import { randomUUID } from 'node:crypto';

import { cleanText } from '@rpg/contract/text';

import type { WebsiteSettings } from '../core/settings/website';
import { storedPasswordProblem } from '../links/passwords/verify';
import type { AccountSource, SiteAccount, SiteGroup } from '../links/website/account-source';
import { accountSourceOf } from '../links/website/choose-source';
import { LinkFailure } from '../links/website/failure';
import { FULL_READ_TIMEOUT_SEC, withDatabase } from '../links/website/mysql';
import { type AccountQueries, accountQueriesOf } from '../links/website/presets';
import { allAccounts, groupsOf, type SqlAccount } from '../links/website/sql-accounts';
import { findAccountNamed } from '../links/website/sql-sign-in';

/** The hook cannot list accounts, but nearly every website has this one. */
const FIRST_ID = '1';
/** A sign-in query may miss an odd name, as phpBB's does, but not this many in a row. */
const NAMES_TO_TRY = 20;

const reading = () => ({ now: Date.now(), signal: new AbortController().signal });

const describe = ({ passwordMark: _secret, ...shown }: SiteAccount) => JSON.stringify(shown);

function countMembers(members: Map<string, number>, { groups }: SiteAccount): void {
  for (const id of groups ?? []) members.set(id, (members.get(id) ?? 0) + 1);
}

/** Each line can be pasted under `groups` in community.yaml. */
function listGroups(named: SiteGroup[], ids: string[], members?: Map<string, number>): string[] {
  const lines = [...new Set([...named.map(({ id }) => id), ...ids])].map((id) => {
    const group = named.find((other) => other.id === id);
    const facts = [
      group && JSON.stringify(group.title),
      members && `members: ${members.get(id) ?? 0}`,
      group?.hidden && 'hidden',
    ].filter(Boolean);
    return `  ${JSON.stringify(id)}: {}${facts.length > 0 ? ` # ${facts.join(', ')}` : ''}`;
  });
  return lines.length > 0 ? ['groups:', ...lines] : ['no groups'];
}

async function checkSignInQuery(source: AccountQueries, names: string[]) {
  for (const name of names) if (await findAccountNamed(source, { name }, [], reading())) return;
  const problem = `The query finds no account by its name, such as ${JSON.stringify(names[0])}.`;
  const fix = 'Compare :username with the name that the accounts query returns.';
  throw new LinkFailure(source.signIn.setting, problem, fix);
}

async function checkSqlAccounts(source: AccountQueries, ids: Set<string>): Promise<string[]> {
  const count = { all: 0, admins: 0, banned: 0, restricted: 0, unreadable: 0 };
  const members = new Map<string, number>();
  const names: string[] = [];
  let sample: SqlAccount | undefined;
  let hashProblem = 'No account has a password.';

  async function inspect(found: SqlAccount) {
    const { account, password } = found;
    const problem = password && (await storedPasswordProblem(password));
    ids.add(account.id);
    countMembers(members, account);
    if (names.length < NAMES_TO_TRY) names.push(cleanText(account.username));
    count.all++;
    if (account.role === 'admin') count.admins++;
    if (account.banned) count.banned++;
    if (account.restrictions?.length) count.restricted++;
    if (password && !problem) sample ??= found;
    else count.unreadable++;
    if (problem) hashProblem = problem;
  }

  const limits = { timeoutSec: FULL_READ_TIMEOUT_SEC };
  const groups = await withDatabase(source.database, limits, async (reader) => {
    for await (const slice of allAccounts(source, reader, Date.now())) {
      for (const found of slice) if (found.activated) await inspect(found);
    }
    return groupsOf(source, reader);
  });
  if (count.all === 0) {
    const fix = 'Check its WHERE, and that this is the database in use.';
    throw new LinkFailure(source.accounts.setting, 'The query returns no rows.', fix);
  }
  if (ids.size < count.all) {
    const problem = `The query returns ${count.all} rows for ${ids.size} ids.`;
    const fix = 'Return one row for each account: use EXISTS in place of a JOIN that repeats it.';
    throw new LinkFailure(source.accounts.setting, problem, fix);
  }
  if (!sample) {
    const fix = 'Check it against the table in docs/connect.md.';
    throw new LinkFailure('website.passwordScheme', hashProblem, fix);
  }

  const { id, username } = sample.account;
  // The address is only compared, so that those queries are tried too.
  const asked = { name: cleanText(username), address: '127.0.0.1' };
  if (!(await findAccountNamed(source, asked, [id], reading()))) {
    const problem = `The account ${JSON.stringify(id)} is not found again by its id.`;
    throw new LinkFailure(source.accounts.setting, problem, 'Return an id that never changes.');
  }
  await checkSignInQuery(source, names);
  const unreadable = `${count.unreadable} cannot sign in: their hash is missing, or not in website.passwordScheme.`;
  return [
    `${count.all} read (admins: ${count.admins}, banned: ${count.banned}, restricted: ${count.restricted})`,
    describe(sample.account),
    ...(count.unreadable ? [unreadable] : []),
    ...listGroups(groups, [...members.keys()], members),
  ];
}

async function checkHook(hook: AccountSource): Promise<string[]> {
  const accounts: SiteAccount[] = [];
  const take = async (some: SiteAccount[]) => void accounts.push(...some);
  await hook.recheck([], reading(), take);
  const { groups, fault } = await hook.recheck([FIRST_ID], reading(), take);
  if (fault) throw fault;
  const madeUp = { username: `check-${randomUUID()}`, password: randomUUID() };
  if ('account' in (await hook.checkSignIn(madeUp, [], reading()))) {
    const problem = 'The hook accepted a made-up name and password.';
    throw new LinkFailure(hook.setting, problem, 'Have it answer {"account":null}.');
  }
  return [
    'the hook answers a recheck, and refuses a made-up sign-in',
    ...accounts.map(describe),
    ...listGroups(groups ?? [], accounts[0]?.groups ?? []),
  ];
}

async function checkListed(source: AccountSource, ids: Set<string>): Promise<string[]> {
  const members = new Map<string, number>();
  const count = { admins: 0, banned: 0 };
  let sample: SiteAccount | undefined;
  const { groups } = await source.listAccounts!(reading(), async (accounts) => {
    for (const account of accounts) {
      ids.add(account.id);
      countMembers(members, account);
      if (account.role === 'admin') count.admins++;
      if (account.banned) count.banned++;
      sample ??= account;
    }
  });
  return [
    `${ids.size} read (admins: ${count.admins}, banned: ${count.banned})`,
    ...(sample ? [describe(sample)] : []),
    ...listGroups(groups ?? [], [...members.keys()], members),
  ];
}

/** Null where no website is linked. Adds each account's id to `ids`, if they can be listed. */
export function checkAccounts(
  website: WebsiteSettings,
  ids: Set<string>,
): Promise<string[]> | null {
  const [queries, source] = [accountQueriesOf(website), accountSourceOf(website)];
  if (queries) return checkSqlAccounts(queries, ids);
  return source && (source.listAccounts ? checkListed(source, ids) : checkHook(source));
}
