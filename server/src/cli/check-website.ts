import { randomUUID } from 'node:crypto';

import { characterRecordSchema } from '@rpg/contract/characters';
import { cleanText } from '@rpg/contract/text';

import { describeIssue } from '../core/refusal';
import type { HookSettings } from '../core/settings/website';
import { Tally } from '../features/website/health';
import { storedPasswordProblem } from '../links/passwords/verify';
import { LinkFailure } from '../links/website/failure';
import { recheckByHook, signInByHook } from '../links/website/hook';
import type { AccountSource, CharacterSource } from '../links/website/presets';
import type { SiteAccount } from '../links/website/site-account';
import { findAccountsNamed, readAllAccounts, type SqlAccount } from '../links/website/sql-accounts';
import { readAllCharacters } from '../links/website/sql-characters';

const never = new AbortController().signal;

/** The hook cannot list accounts, but nearly every website has this one. */
const FIRST_ID = '1';

const describe = ({ passwordMark: _secret, ...shown }: SiteAccount) => JSON.stringify(shown);

/** A sign-in query may miss an odd name, as phpBB's does, but not this many in a row. */
const NAMES_TO_TRY = 20;

async function checkSignInQuery(source: AccountSource, names: string[], now: number) {
  for (const name of names) {
    if ((await findAccountsNamed(source, { name, knownIds: [], now })).length > 0) return;
  }
  const problem = `The query finds no account by its name, such as ${JSON.stringify(names[0])}.`;
  const fix = 'Compare :username with the name that the accounts query returns.';
  throw new LinkFailure(source.signIn.setting, problem, fix);
}

/** Adds each account's id to `ids`. */
export async function checkSqlAccounts(source: AccountSource, ids: Set<string>): Promise<string[]> {
  const now = Date.now();
  const count = { all: 0, admins: 0, banned: 0, unreadable: 0 };
  const names: string[] = [];
  let sample: SqlAccount | undefined;
  let hashProblem = 'No account has a password.';
  await readAllAccounts(source, { now, signal: never }, async (slice) => {
    for (const found of slice) {
      const problem = found.password && (await storedPasswordProblem(found.password));
      ids.add(found.account.id);
      if (names.length < NAMES_TO_TRY) names.push(cleanText(found.account.username));
      count.all++;
      if (found.account.role === 'admin') count.admins++;
      if (found.account.banned) count.banned++;
      if (found.password && !problem) sample ??= found;
      else count.unreadable++;
      if (problem) hashProblem = problem;
    }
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
  const name = cleanText(username);
  if ((await findAccountsNamed(source, { name, knownIds: [id], now })).length === 0) {
    const problem = `The account ${JSON.stringify(id)} is not found again by its id.`;
    throw new LinkFailure(source.accounts.setting, problem, 'Return an id that never changes.');
  }
  await checkSignInQuery(source, names, now);
  return [
    `${count.all} read (admins: ${count.admins}, banned: ${count.banned})`,
    describe(sample.account),
    ...(count.unreadable
      ? [
          `${count.unreadable} cannot sign in: their hash is missing, or not in website.passwordScheme.`,
        ]
      : []),
  ];
}

export async function checkHook(hook: HookSettings): Promise<string[]> {
  await recheckByHook(hook, []);
  const { accounts, fault } = await recheckByHook(hook, [FIRST_ID]);
  if (fault) throw fault;
  if (await signInByHook(hook, `check-${randomUUID()}`, randomUUID())) {
    const problem = 'The hook accepted a made-up name and password.';
    throw new LinkFailure('website.hook.url', problem, 'Have it answer {"account":null}.');
  }
  return ['the hook answers a recheck, and refuses a made-up sign-in', ...accounts.map(describe)];
}

/** `accountIds` is empty where the accounts could not be listed. */
export async function checkSqlCharacters(
  source: CharacterSource,
  accountIds: Set<string>,
): Promise<string[]> {
  const tally = new Tally();
  let sample: string | undefined;
  let strays = 0;
  const { unowned } = await readAllCharacters(source, never, (characters) => {
    tally.read += characters.length;
    for (const character of characters) {
      const { data, error } = characterRecordSchema.safeParse(character);
      if (error) tally.skip(character.id, describeIssue(error));
      else if (accountIds.size > 0 && !accountIds.has(data.userId)) strays++;
      else sample ??= JSON.stringify(data);
    }
  });
  tally.requireSomeUsable(source.characters.setting);
  const ownerless = unowned + strays;
  if (ownerless > 0 && !sample) {
    const { setting } = source.owners?.query ?? source.characters;
    const problem = `None of the ${ownerless} characters belongs to an account.`;
    const fix = "Return the account's id as account_id, for each character or its licence.";
    throw new LinkFailure(setting, problem, fix);
  }
  const summary = `${tally.read - strays} read, and ${ownerless} more that have no owner`;
  return [summary, sample, tally.note].filter((line) => line !== undefined);
}
