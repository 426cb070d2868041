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
import { findAccountsNamed, readAllAccounts, type SqlAccount } from '../links/website/sql-accounts';
import { readAllCharacters } from '../links/website/sql-characters';

const never = new AbortController().signal;

export async function checkSqlAccounts(source: AccountSource): Promise<string[]> {
  const now = Date.now();
  const count = { all: 0, admins: 0, banned: 0, unreadable: 0 };
  let sample: SqlAccount | undefined;
  let hashProblem = 'No account has a password.';
  await readAllAccounts(source, { now, signal: never }, async (slice) => {
    for (const found of slice) {
      const problem = found.password && (await storedPasswordProblem(found.password));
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
  if (!sample) {
    const fix = 'Check it against the table in docs/connect.md, and website.passwordEncoding too.';
    throw new LinkFailure('website.passwordScheme', hashProblem, fix);
  }

  const { passwordMark: _secret, ...shown } = sample.account;
  const name = cleanText(shown.username);
  if ((await findAccountsNamed(source, { name, knownIds: [shown.id], now })).length === 0) {
    const problem = `The account ${JSON.stringify(shown.id)} is not found again by its id.`;
    throw new LinkFailure(source.accounts.setting, problem, 'Return an id that never changes.');
  }
  return [
    `${count.all} read (admins: ${count.admins}, banned: ${count.banned})`,
    JSON.stringify(shown),
    ...(count.unreadable
      ? [`${count.unreadable} cannot sign in, for want of a readable hash.`]
      : []),
  ];
}

export async function checkHook(hook: HookSettings): Promise<string[]> {
  await recheckByHook(hook, []);
  if (await signInByHook(hook, `check-${randomUUID()}`, randomUUID())) {
    const problem = 'The hook accepted a made-up name and password.';
    throw new LinkFailure('website.hook.url', problem, 'Have it answer {"account":null}.');
  }
  return ['the hook answers a recheck, and refuses a made-up sign-in'];
}

export async function checkSqlCharacters(source: CharacterSource): Promise<string[]> {
  const tally = new Tally();
  let sample: string | undefined;
  const { unowned } = await readAllCharacters(source, never, (characters) => {
    tally.read += characters.length;
    for (const character of characters) {
      const { data, error } = characterRecordSchema.safeParse(character);
      if (error) tally.skip(character.id, describeIssue(error));
      else sample ??= JSON.stringify(data);
    }
  });
  tally.requireSomeUsable(source.characters.setting);
  if (unowned > 0 && !sample) {
    const { setting } = source.owners?.query ?? source.characters;
    const problem = `None of the ${unowned} characters has an owner.`;
    throw new LinkFailure(setting, problem, 'Return an account_id for each, or for its licence.');
  }
  const summary = `${tally.read} read, and ${unowned} more that have no owner`;
  return [summary, sample, tally.note].filter((line) => line !== undefined);
}
