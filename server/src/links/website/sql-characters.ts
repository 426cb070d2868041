import type { CharacterRecord } from '@rpg/contract/characters';

import { textOf, timeOf, wholeOf, type Row } from './cells';
import { withDatabase } from './mysql';
import type { CharacterSource } from './presets';

const NAMED_COLUMNS = new Set([
  'id',
  'account_id',
  'licence',
  'name',
  'money',
  'level',
  'play_minutes',
  'created_at',
]);

/** `char2:abc`, `license:ABC` and `abc` are one licence. */
const licenceOf = (cell: unknown) => (textOf(cell) ?? '').replace(/^.*:/, '').trim().toLowerCase();

/** A licence that two accounts claim belongs to neither. */
async function readOwners(
  { database, query }: NonNullable<CharacterSource['owners']>,
  signal: AbortSignal,
) {
  const owners = new Map<string, string | null>();
  await withDatabase(database, signal, async (reader) => {
    for await (const rows of reader.slices(query)) {
      for (const row of rows) {
        const [licence, id] = [licenceOf(row.licence), textOf(row.account_id)];
        if (!licence || !id) continue;
        owners.set(licence, owners.has(licence) && owners.get(licence) !== id ? null : id);
      }
    }
  });
  return owners;
}

function detailsOf(row: Row): CharacterRecord['details'] {
  const details: NonNullable<CharacterRecord['details']> = {};
  for (const [label, cell] of Object.entries(row)) {
    if (NAMED_COLUMNS.has(label) || cell === null) continue;
    const isJson = typeof cell === 'object' && !Buffer.isBuffer(cell);
    details[label] = typeof cell === 'number' ? cell : isJson ? JSON.stringify(cell) : `${cell}`;
  }
  return details;
}

const characterOf = (row: Row, userId: string, utcOffsetMs: number): CharacterRecord => ({
  id: textOf(row.id) ?? '',
  userId,
  name: textOf(row.name) ?? '',
  money: wholeOf(row.money) ?? NaN,
  level: wholeOf(row.level),
  playMinutes: wholeOf(row.play_minutes),
  createdAt: timeOf(row.created_at, utcOffsetMs),
  details: detailsOf(row),
});

/**
 * Hands every character that has an owner to `take`, a slice at a time and as yet unchecked.
 * It resolves only after a complete read, with the number that have no owner.
 */
export async function readAllCharacters(
  source: CharacterSource,
  signal: AbortSignal,
  take: (characters: CharacterRecord[]) => Promise<void> | void,
): Promise<{ unowned: number }> {
  const owners = source.owners && (await readOwners(source.owners, signal));
  return withDatabase(source.database, signal, async (reader) => {
    let unowned = 0;
    for await (const rows of reader.slices(source.characters)) {
      const owned = rows.flatMap((row) => {
        const userId = owners ? owners.get(licenceOf(row.licence)) : textOf(row.account_id);
        return userId ? characterOf(row, userId, reader.utcOffsetMs) : [];
      });
      unowned += rows.length - owned.length;
      await take(owned);
    }
    return { unowned };
  });
}
