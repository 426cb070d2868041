import { cleanText } from '@rpg/contract/text';

import type { Settings } from '../core/settings/settings';
import {
  findGameAccount,
  type GameAccount,
  gameAccountOf,
  readGameBans,
} from '../links/game-database/accounts';
import { banSourceOf, type PasswordSource, passwordSourceOf } from '../links/game-database/queries';
import { storedPasswordProblem } from '../links/passwords/verify';
import { LinkFailure } from '../links/website/failure';
import { FULL_READ_TIMEOUT_SEC, withDatabase } from '../links/website/mysql';
import type { SeenCharacters } from './check-characters';

async function checkPasswords(source: PasswordSource, withCharacters: Set<string>) {
  const { setting } = source.query;
  const count = { all: 0, readable: 0, withCharacters: 0 };
  let sample: GameAccount | undefined;
  let hashProblem = 'The query returns no account with a password.';
  await withDatabase(source.database, { timeoutSec: FULL_READ_TIMEOUT_SEC }, async (reader) => {
    for await (const rows of reader.slices(source.query)) {
      for (const account of rows.map((row) => gameAccountOf(source, row))) {
        const problem = account.password && (await storedPasswordProblem(account.password));
        count.all++;
        if (withCharacters.has(account.id)) count.withCharacters++;
        if (problem) hashProblem = problem;
        if (problem || !account.password) continue;
        count.readable++;
        sample ??= account;
      }
    }
  });
  if (!sample) {
    const fix = 'Check the query, and the scheme against the table in docs/connect.md.';
    throw new LinkFailure('gameAccounts.password', hashProblem, fix);
  }
  if (!(await findGameAccount(source, cleanText(sample.name)))) {
    const problem = `The account ${JSON.stringify(sample.name)} is not found by its name.`;
    throw new LinkFailure(setting, problem, 'Return the name that players type as username.');
  }
  if (withCharacters.size > 0 && count.withCharacters === 0) {
    const problem = "No account's id is the game_account_id of a character.";
    throw new LinkFailure(setting, problem, 'Return the same id in both queries.');
  }
  return `by password: ${count.readable} of ${count.all} accounts can link, such as ${JSON.stringify(sample.name)}`;
}

/** Null where nothing is set up, and no character waits for a link. */
export async function checkGameAccounts(
  settings: Settings,
  { gameAccountIds }: SeenCharacters,
): Promise<string[] | null> {
  const { code, command, bansCloseApp } = settings.gameAccounts;
  const [passwords, bans] = [passwordSourceOf(settings), banSourceOf(settings)];
  const lines: string[] = [];
  if (passwords) lines.push(await checkPasswords(passwords, gameAccountIds));
  if (code) lines.push(`by code: players type ${command} CODE in the game`);
  if (lines.length === 0 && gameAccountIds.size > 0 && !settings.website.characters?.owners) {
    lines.push('Warning: members are offered no way to link. See docs/linking.md.');
  }
  if (bans) {
    const { size } = await readGameBans(bans, Date.now());
    lines.push(`${size} banned, which ${bansCloseApp ? 'closes' : 'does not close'} the app`);
  }
  return lines.length > 0 ? lines : null;
}
