import type { StoredPassword } from '@rpg/contract/accounts';
import { cleanText, nameKey } from '@rpg/contract/text';
import { decodeXML } from 'entities/decode';
import { escapeAttribute } from 'entities/escape';
import pLimit from 'p-limit';

import { collectBans, type Ban } from './bans';
import { flagOf, textOf, timeOf, type Row } from './cells';
import { LinkFailure } from './failure';
import { withDatabase, type Query, type Reader } from './mysql';
import { narrowed, type AccountSource } from './presets';
import { RECHECK_BATCH, type Recheck, type SiteAccount } from './site-account';

export interface SqlAccount {
  account: SiteAccount;
  password: StoredPassword | null;
  /** The name as the table spells it, which SMF hashes with the password. */
  storedName: string;
}

const SIGN_IN_TIMEOUT_MS = 8000;
const MAX_NAMESAKES = 50;
/** The server's ways of saying that a text does not fit a column's character set. */
const CHARSET_ERRNOS = [1267, 1270, 1271, 1300, 1366, 3854, 3988];

/** A rush of sign-ins must not use up the website's connections. */
const signInTurn = pLimit(4);

function accountOf(source: AccountSource, reader: Reader, row: Row, ban?: Ban): SqlAccount {
  const shown = (text: string | null) => (text && source.htmlEscaped ? decodeXML(text) : text);
  const [hash, salt] = [textOf(row.password_hash), textOf(row.password_salt)];
  const storedName = textOf(row.username) ?? '';
  return {
    account: {
      id: textOf(row.id) ?? '',
      username: shown(storedName) ?? '',
      role: flagOf(row.is_admin) ? 'admin' : 'player',
      rank: shown(textOf(row.rank_title)) || null,
      registeredAt: timeOf(row.registered_at, reader.utcOffsetMs),
      banned: ban !== undefined,
      banReason: shown(ban?.reason ?? null),
      banUntil: ban?.until ?? null,
      passwordMark: `${hash}\n${salt}`,
    },
    password: hash ? { ...source.passwords, hash, salt } : null,
    storedName,
  };
}

const among = (query: Query, column: string, ids: string[]) =>
  narrowed(query, `${column} IN (${ids.map(() => '?').join()})`);

async function bansOf(source: AccountSource, reader: Reader, now: number, ids?: string[]) {
  const bans = new Map<string, Ban>();
  if (!source.bans) return bans;
  const query = ids ? among(source.bans, 'account_id', ids) : source.bans;
  for await (const rows of reader.slices(query, ids)) {
    collectBans(bans, rows, now, reader.utcOffsetMs);
  }
  return bans;
}

async function* accountsWithIds(source: AccountSource, reader: Reader, now: number, ids: string[]) {
  if (ids.length === 0) return;
  const bans = await bansOf(source, reader, now, ids.length <= RECHECK_BATCH ? ids : undefined);
  for (let start = 0; start < ids.length; start += RECHECK_BATCH) {
    const asked = ids.slice(start, start + RECHECK_BATCH);
    const rows = await reader.rows(among(source.accounts, 'id', asked), asked);
    yield {
      asked,
      found: rows.map((row) => accountOf(source, reader, row, bans.get(`${row.id}`))),
    };
  }
}

/** Hands every account to `take`, a slice at a time. It resolves only after a complete read. */
export const readAllAccounts = (
  source: AccountSource,
  { now, signal }: { now: number; signal: AbortSignal },
  take: (accounts: SqlAccount[]) => Promise<void> | void,
): Promise<void> =>
  withDatabase(source.database, signal, async (reader) => {
    const bans = await bansOf(source, reader, now);
    for await (const rows of reader.slices(source.accounts)) {
      await take(rows.map((row) => accountOf(source, reader, row, bans.get(`${row.id}`))));
    }
  });

export const recheckBySql = (
  source: AccountSource,
  { ids, now, signal }: { ids: string[]; now: number; signal: AbortSignal },
  take: (recheck: Recheck) => Promise<void>,
): Promise<void> =>
  withDatabase(source.database, signal, async (reader) => {
    for await (const { asked, found } of accountsWithIds(source, reader, now, ids)) {
      const present = new Set(found.map(({ account }) => account.id));
      await take({
        accounts: found.map(({ account }) => account),
        missing: asked.filter((id) => !present.has(id)),
      });
    }
  });

async function idsNamed(source: AccountSource, reader: Reader, name: string): Promise<string[]> {
  const username = source.htmlEscaped ? escapeAttribute(name) : name;
  try {
    const rows = await reader.rows(source.signIn, { username });
    return rows.slice(0, MAX_NAMESAKES).map((row) => String(row.id));
  } catch (error) {
    const unspellable = error instanceof LinkFailure && CHARSET_ERRNOS.includes(error.errno ?? 0);
    if (unspellable && /\P{ASCII}/u.test(name)) return [];
    throw error;
  }
}

/**
 * The accounts that bear a name now: an exact match first, then the newest claim. `knownIds` are
 * those that bore it when last read, newest first. The database's collation only proposes, as it
 * may miss another letter case, or take José for jose.
 */
export function findAccountsNamed(
  source: AccountSource,
  { name, knownIds, now }: { name: string; knownIds: string[]; now: number },
): Promise<SqlAccount[]> {
  const signal = AbortSignal.timeout(SIGN_IN_TIMEOUT_MS);
  const isExact = ({ account }: SqlAccount) => Number(cleanText(account.username) === name);
  const age = ({ account }: SqlAccount) => knownIds.indexOf(account.id);
  const find = async (reader: Reader) => {
    const ids = [...new Set([...knownIds, ...(await idsNamed(source, reader, name))])];
    const named: SqlAccount[] = [];
    for await (const { found } of accountsWithIds(source, reader, now, ids)) named.push(...found);
    return named
      .filter(({ account }) => nameKey(account.username) === nameKey(name))
      .sort((left, right) => isExact(right) - isExact(left) || age(left) - age(right));
  };
  return signInTurn(() => withDatabase(source.database, signal, find));
}
