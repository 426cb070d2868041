import { cleanText, nameKey } from '@rpg/contract/text';
import { escapeAttribute } from 'entities/escape';
import pLimit from 'p-limit';

import { type SecondFactors, secondFactorObstacle } from '../passwords/one-time-code';
import { verifyOrStall } from '../passwords/verify';
import type { Reading, SignInAnswer, SignInAttempt } from './account-source';
import { type Row, textOf } from './cells';
import { LinkFailure } from './failure';
import { type Query, type Reader, withDatabase } from './mysql';
import type { AccountQueries } from './presets';
import { accountsWithIds, rowsOf, type SqlAccount } from './sql-accounts';

const STATEMENT_TIMEOUT_SEC = 5;
const MAX_NAMESAKES = 50;
/** The server's ways of saying that a text does not fit a column's character set. */
const CHARSET_ERRNOS = [1267, 1270, 1271, 1300, 1366, 3854, 3988];

export const SIGN_IN_CONNECTIONS = 4;
const pool = pLimit(SIGN_IN_CONNECTIONS);

/** The rows of a query that takes `:username`. A name that its column cannot spell has none. */
export async function rowsNamed(reader: Reader, query: Query, username: string): Promise<Row[]> {
  try {
    return (await reader.rows(query, { username })).slice(0, MAX_NAMESAKES);
  } catch (error) {
    const unspellable = error instanceof LinkFailure && CHARSET_ERRNOS.includes(error.errno ?? 0);
    if (unspellable && /\P{ASCII}/u.test(username)) return [];
    throw error;
  }
}

async function idsNamed(source: AccountQueries, reader: Reader, name: string): Promise<string[]> {
  const username = source.htmlEscaped ? escapeAttribute(name) : name;
  return (await rowsNamed(reader, source.signIn, username)).map((row) => String(row.id));
}

async function isAddressBanned(
  source: AccountQueries,
  reader: Reader,
  id: string,
  address: string,
) {
  for (const query of source.addressBans) {
    if ((await reader.rows(query, { id, address })).length > 0) return true;
  }
  return false;
}

/**
 * The account that bears a sign-in name now: an exact match first, then the newest claim. The
 * database's collation only proposes, as it may miss another letter case, or take José for jose.
 */
export function findAccountNamed(
  source: AccountQueries,
  { name, address }: { name: string; address?: string },
  knownIds: string[],
  { now, signal }: Reading,
): Promise<(SqlAccount & { factors: SecondFactors; addressBanned: boolean }) | null> {
  const isExact = ({ account }: SqlAccount) => Number(cleanText(account.username) === name);
  const age = ({ account }: SqlAccount) => knownIds.indexOf(account.id);

  async function find(reader: Reader) {
    const ids = [...new Set([...knownIds, ...(await idsNamed(source, reader, name))])];
    const named: SqlAccount[] = [];
    for await (const some of accountsWithIds(source, reader, now, ids)) named.push(...some);
    const [found] = named
      .filter(({ account }) => nameKey(account.username) === nameKey(name))
      .sort(
        (left, right) =>
          Number(right.activated) - Number(left.activated) ||
          isExact(right) - isExact(left) ||
          age(left) - age(right),
      );
    if (!found) return null;
    const factors: SecondFactors = [];
    for await (const rows of rowsOf(reader, source.secondFactors, [found.account.id])) {
      factors.push(...rows.map((row) => textOf(row.totp_secret)));
    }
    const addressBanned =
      !!address && (await isAddressBanned(source, reader, found.account.id, address));
    return { ...found, factors, addressBanned };
  }

  return pool(() => {
    signal.throwIfAborted();
    // Never cut off from here: the database would go on working for a connection that left the pool.
    return withDatabase(source.database, { timeoutSec: STATEMENT_TIMEOUT_SEC }, find);
  });
}

export async function checkSignInBySql(
  source: AccountQueries,
  { username, password, code, address, rank }: SignInAttempt,
  knownIds: string[],
  reading: Reading,
): Promise<SignInAnswer> {
  const name = cleanText(username);
  const found = await findAccountNamed(source, { name, address }, knownIds, reading);
  const context = { username: found?.storedName ?? name, pepper: source.pepper, rank };
  const right = await verifyOrStall(password, found?.password ?? null, context);
  if (!found) return { refusal: 'unknown_name' };
  if (!right) return { refusal: 'bad_credentials' };
  if (!found.activated) return { refusal: 'not_activated' };
  if (found.addressBanned) return { refusal: 'address_banned' };
  const refusal = secondFactorObstacle(found.factors, code, reading.now);
  return refusal ? { refusal } : { account: found.account };
}
