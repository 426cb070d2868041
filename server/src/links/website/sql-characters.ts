import type { CharacterRecord } from '@rpg/contract/characters';

import { textOf, timeOf, wholeOf, type Row } from './cells';
import { FULL_READ_TIMEOUT_SEC, type Query, type Reader, withDatabase } from './mysql';
import type { CharacterQueries } from './presets';
import { rowsOf } from './sql-accounts';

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

/** The accounts that claim each licence. */
type Claims = Map<string, string[]>;

function addClaims(claims: Claims, licence: string, ids: string[] = []): void {
  if (licence && ids.length > 0) {
    claims.set(licence, [...new Set([...(claims.get(licence) ?? []), ...ids])]);
  }
}

const readClaims = (
  { database, query }: NonNullable<CharacterQueries['owners']>,
  signal: AbortSignal,
) =>
  withDatabase(database, { signal, timeoutSec: FULL_READ_TIMEOUT_SEC }, async (reader) => {
    const claims: Claims = new Map();
    for await (const rows of reader.slices(query)) {
      for (const row of rows) {
        const id = textOf(row.account_id);
        if (id) addClaims(claims, licenceOf(row.licence), [id]);
      }
    }
    return claims;
  });

/** A claim on one of a player's licences counts for the other too. */
async function withSameLicences(stated: Claims, reader: Reader, queries: Query[]): Promise<Claims> {
  const claims = new Map(stated);
  for await (const rows of rowsOf(reader, queries)) {
    for (const row of rows) {
      const [one, other] = [licenceOf(row.licence), licenceOf(row.other_licence)];
      addClaims(claims, one, stated.get(other));
      addClaims(claims, other, stated.get(one));
    }
  }
  return claims;
}

/** A licence that two accounts claim belongs to neither. */
function ownerOf(claims: Claims, row: Row): string | undefined {
  const ids = claims.get(licenceOf(row.licence));
  return ids?.length === 1 ? ids[0] : undefined;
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
  source: CharacterQueries,
  signal: AbortSignal,
  take: (characters: CharacterRecord[]) => Promise<void> | void,
): Promise<{ unowned: number }> {
  const stated = source.owners && (await readClaims(source.owners, signal));
  const limits = { signal, timeoutSec: FULL_READ_TIMEOUT_SEC };
  return withDatabase(source.database, limits, async (reader) => {
    const claims = stated && (await withSameLicences(stated, reader, source.sameLicences));
    let unowned = 0;
    for await (const rows of reader.slices(source.characters)) {
      const owned = rows.flatMap((row) => {
        const userId = claims ? ownerOf(claims, row) : textOf(row.account_id);
        return userId ? characterOf(row, userId, reader.utcOffsetMs) : [];
      });
      unowned += rows.length - owned.length;
      await take(owned);
    }
    return { unowned };
  });
}
