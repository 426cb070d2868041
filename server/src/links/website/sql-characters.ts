import type { CharacterRecord } from '@rpg/contract/character-records';
import { gameAccountKey } from '@rpg/contract/game-links';

import { parsedOf, plainTextOf, textOf, timeOf, wholeOf, type Row } from './cells';
import { LinkFailure } from './failure';
import { FULL_READ_TIMEOUT_SEC, type Query, type Reader, withDatabase } from './mysql';
import type { CharacterQueries } from './presets';
import { rowsOf } from './sql-accounts';

const OWNER_COLUMNS = ['account_id', 'game_account_id', 'licence'];
const NAMED_COLUMNS = new Set([
  'id',
  ...OWNER_COLUMNS,
  'group_ids',
  'name',
  'money',
  'level',
  'play_minutes',
  'created_at',
]);

/** `char2:abc`, `license:ABC` and `abc` are one licence. */
const licenceOf = (cell: unknown) => (textOf(cell) ?? '').replace(/^.*:/, '').trim().toLowerCase();

/** The account that claims each licence, or null where two claims cancel out. */
type Claims = Map<string, string | null>;

function addClaim(claims: Claims, licence: string, id: string | null | undefined): void {
  if (!licence || id === undefined) return;
  claims.set(licence, claims.has(licence) && claims.get(licence) !== id ? null : id);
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
        if (id) addClaim(claims, licenceOf(row.licence), id);
      }
    }
    return claims;
  });

/** A claim on one of a player's licences counts for the other too. */
async function addSameLicences(claims: Claims, reader: Reader, queries: Query[]): Promise<void> {
  const implied: Claims = new Map();
  for await (const rows of rowsOf(reader, queries)) {
    for (const row of rows) {
      const [one, other] = [licenceOf(row.licence), licenceOf(row.other_licence)];
      addClaim(implied, one, claims.get(other));
      addClaim(implied, other, claims.get(one));
    }
  }
  for (const [licence, id] of implied) addClaim(claims, licence, id);
}

type Owner = { userId: string } | { gameAccountId: string };

/** The member whom the owner's SQL names, or else the game account. */
function ownerOf(row: Row, claims: Claims | null): Owner | null {
  const licence = licenceOf(row.licence);
  const userId = claims ? claims.get(licence) : textOf(row.account_id);
  if (userId) return { userId };
  const gameAccountId = textOf(row.game_account_id) || (licence && `license:${licence}`);
  return gameAccountId ? { gameAccountId: gameAccountKey(gameAccountId) } : null;
}

function requireOwnerColumn({ setting }: Query, row: Row): void {
  if (OWNER_COLUMNS.some((column) => column in row)) return;
  const fix = `Return one of ${OWNER_COLUMNS.join(', ')}, named with AS in lower case.`;
  throw new LinkFailure(setting, 'The query does not say whose each character is.', fix);
}

const scalarOf = (cell: unknown) => (typeof cell === 'number' ? cell : plainTextOf(cell));

function detailsOf(row: Row, wealth: string[]): CharacterRecord['details'] {
  const details: NonNullable<CharacterRecord['details']> = {};
  for (const [label, cell] of Object.entries(row)) {
    const isMoney = wealth.includes(label);
    if (cell === null || (NAMED_COLUMNS.has(label) && !isMoney)) continue;
    const value = isMoney ? Number(textOf(cell)) : parsedOf(cell);
    details[label] = Array.isArray(value) ? value.map(scalarOf) : scalarOf(value);
  }
  return details;
}

const characterOf = (
  row: Row,
  owner: Owner,
  wealth: string[],
  utcOffsetMs: number,
): CharacterRecord => ({
  id: textOf(row.id) ?? '',
  ...owner,
  name: textOf(row.name) ?? '',
  ...(wealth.length > 0 ? { wealth } : { money: wholeOf(row.money) ?? NaN }),
  level: wholeOf(row.level),
  playMinutes: wholeOf(row.play_minutes),
  createdAt: timeOf(row.created_at, utcOffsetMs),
  groups: plainTextOf(row.group_ids)
    .split(',')
    .flatMap((id) => id.trim() || []),
  details: detailsOf(row, wealth),
});

/**
 * Hands every character that has a member or a game account to `take`, a slice at a time and as yet unchecked.
 * It resolves only after a complete read, with the number that have neither.
 */
export async function readAllCharacters(
  source: CharacterQueries,
  signal: AbortSignal,
  take: (characters: CharacterRecord[]) => Promise<void> | void,
): Promise<{ unowned: number }> {
  const claims = source.owners && (await readClaims(source.owners, signal));
  const limits = { signal, timeoutSec: FULL_READ_TIMEOUT_SEC };
  return withDatabase(source.database, limits, async (reader) => {
    if (claims) await addSameLicences(claims, reader, source.sameLicences);
    let unowned = 0;
    for await (const rows of reader.slices(source.characters)) {
      requireOwnerColumn(source.characters, rows[0]!);
      const owned = rows.flatMap((row) => {
        const owner = ownerOf(row, claims);
        return owner ? characterOf(row, owner, source.wealth, reader.utcOffsetMs) : [];
      });
      unowned += rows.length - owned.length;
      await take(owned);
    }
    return { unowned };
  });
}
