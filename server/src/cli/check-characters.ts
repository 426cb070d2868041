import { characterRecordSchema, moneyOf } from '@rpg/contract/character-records';

import { describeIssue } from '../core/refusal';
import { RowCount } from '../features/website/health';
import { nameJoinIn } from '../links/game-database/name-joins';
import { LinkFailure } from '../links/website/failure';
import type { CharacterQueries } from '../links/website/presets';
import { readAllCharacters } from '../links/website/sql-characters';

const never = new AbortController().signal;

/** What the later checks go on. */
export interface SeenCharacters {
  sample?: { id: string; name: string };
  gameAccountIds: Set<string>;
}

function nameJoinWarning({ owners, characters }: CharacterQueries): string | undefined {
  const { setting, sql } = owners?.query ?? characters;
  const join = nameJoinIn(sql);
  if (!join) return undefined;
  return (
    `Warning: ${setting} joins on names (${join}). Whoever registers a player's name on the ` +
    'website would see their characters. Let members prove their account: docs/linking.md.'
  );
}

/** `accountIds` is empty where the accounts could not be listed. */
export async function checkSqlCharacters(
  source: CharacterQueries,
  accountIds: Set<string>,
  seen: SeenCharacters,
): Promise<string[]> {
  const rows = new RowCount();
  const count = { mapped: 0, strays: 0, unlinked: 0 };
  let sample: string | undefined;
  const { unowned } = await readAllCharacters(source, never, (characters) => {
    rows.read += characters.length;
    for (const character of characters) {
      const { data, error } = characterRecordSchema.safeParse(character);
      if (error) rows.skip(character.id, describeIssue(error));
      if (!data) continue;
      const { userId, gameAccountId } = data;
      if (gameAccountId) seen.gameAccountIds.add(gameAccountId);
      const isStray = userId ? accountIds.size > 0 && !accountIds.has(userId) : !!source.owners;
      count[isStray ? 'strays' : userId ? 'mapped' : 'unlinked']++;
      if (isStray || sample) continue;
      sample = JSON.stringify({ ...data, money: moneyOf(data) });
      seen.sample = data;
    }
  });
  rows.requireSomeUsable(source.characters.setting);
  const ownerless = unowned + count.strays;
  if (ownerless > 0 && !sample) {
    const { setting } = source.owners?.query ?? source.characters;
    const problem = `None of the ${ownerless} characters belongs to an account.`;
    const fix = "Return the account's id as account_id, for each character or its licence.";
    throw new LinkFailure(setting, problem, fix);
  }
  return [
    `${rows.read - count.strays} read, and ${ownerless} more that have no owner`,
    count.unlinked > 0 ? `${count.unlinked} show to whoever links their game account` : undefined,
    sample,
    rows.note,
    count.mapped > 0 ? nameJoinWarning(source) : undefined,
  ].filter((line) => line !== undefined);
}
