import { characterRecordSchema } from '@rpg/contract/characters';

import { describeIssue } from '../core/refusal';
import { RowCount } from '../features/website/health';
import { LinkFailure } from '../links/website/failure';
import type { CharacterQueries } from '../links/website/presets';
import { readAllCharacters } from '../links/website/sql-characters';

const never = new AbortController().signal;

/** `accountIds` is empty where the accounts could not be listed. */
export async function checkSqlCharacters(
  source: CharacterQueries,
  accountIds: Set<string>,
): Promise<string[]> {
  const rows = new RowCount();
  let sample: string | undefined;
  let strays = 0;
  const { unowned } = await readAllCharacters(source, never, (characters) => {
    rows.read += characters.length;
    for (const character of characters) {
      const { data, error } = characterRecordSchema.safeParse(character);
      if (error) rows.skip(character.id, describeIssue(error));
      else if (accountIds.size > 0 && !accountIds.has(data.userId)) strays++;
      else sample ??= JSON.stringify(data);
    }
  });
  rows.requireSomeUsable(source.characters.setting);
  const ownerless = unowned + strays;
  if (ownerless > 0 && !sample) {
    const { setting } = source.owners?.query ?? source.characters;
    const problem = `None of the ${ownerless} characters belongs to an account.`;
    const fix = "Return the account's id as account_id, for each character or its licence.";
    throw new LinkFailure(setting, problem, fix);
  }
  const summary = `${rows.read - strays} read, and ${ownerless} more that have no owner`;
  return [summary, sample, rows.note].filter((line) => line !== undefined);
}
