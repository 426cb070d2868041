import type { StoredPassword } from '@rpg/contract/accounts';
import type { Restriction } from '@rpg/contract/restrictions';
import { decodeHTMLStrict } from 'entities/decode';

import { chunks } from '../../core/chunks';
import { RECHECK_BATCH, type SiteAccount, type SiteGroup } from './account-source';
import { type Ban, collectBans } from './bans';
import { flagOf, type Row, textOf, timeOf } from './cells';
import { colourOf } from './colours';
import type { Query, Reader } from './mysql';
import { type AccountQueries, narrowed } from './presets';

export interface SqlAccount {
  account: SiteAccount;
  activated: boolean;
  password: StoredPassword | null;
  /** The name as the table spells it, which SMF hashes with the password. */
  storedName: string;
}

/** What the further queries say, by account. */
interface Details {
  bans: Map<string, Ban>;
  groups: AccountLists<string>;
  restrictions: AccountLists<Restriction>;
}

const RESTRICTION_COLUMNS = {
  no_posting: 'post',
  no_messages: 'sendMessages',
  no_inbox: 'receiveMessages',
} as const;

const shown = ({ htmlEscaped }: AccountQueries, cell: unknown) =>
  htmlEscaped && textOf(cell) ? decodeHTMLStrict(String(cell)) : textOf(cell);

const among = (query: Query, column: string, ids: string[]) =>
  narrowed(query, `${column} IN (${ids.map(() => '?').join()})`);

/** The rows of each query in turn, for these accounts or for all. */
export async function* rowsOf(reader: Reader, queries: Query[], ids?: string[]) {
  for (const query of queries) {
    yield* reader.slices(ids ? among(query, 'account_id', ids) : query, ids);
  }
}

/** A list for each account. Accounts with equal lists share one, as most are in the same few groups. */
function accountLists<Value extends string>() {
  const byAccount = new Map<string, Value[]>();
  const distinct = new Map<string, Value[]>();
  const of = (id: string): Value[] => [...(byAccount.get(id) ?? [])];

  function add({ account_id: id }: Row, value: Value): void {
    const list = [...new Set(of(String(id))).add(value)];
    const key = JSON.stringify(list);
    if (!distinct.has(key)) distinct.set(key, list);
    byAccount.set(String(id), distinct.get(key)!);
  }

  return { of, add };
}

type AccountLists<Value extends string> = ReturnType<typeof accountLists<Value>>;

async function detailsOf(source: AccountQueries, reader: Reader, now: number, ids?: string[]) {
  const details: Details = {
    bans: new Map(),
    groups: accountLists(),
    restrictions: accountLists(),
  };
  for await (const rows of rowsOf(reader, source.bans, ids)) {
    collectBans(details.bans, rows, now, reader.utcOffsetMs);
  }
  for await (const rows of rowsOf(reader, source.groups, ids)) {
    for (const row of rows) details.groups.add(row, textOf(row.group_id) ?? '');
  }
  for await (const rows of rowsOf(reader, source.restrictions, ids)) {
    for (const row of rows) {
      const end = timeOf(row.ends_at, reader.utcOffsetMs);
      if (end !== null && Date.parse(end) <= now) continue;
      for (const [column, restriction] of Object.entries(RESTRICTION_COLUMNS)) {
        if (flagOf(row[column])) details.restrictions.add(row, restriction);
      }
    }
  }
  return details;
}

function accountOf(source: AccountQueries, reader: Reader, row: Row, details: Details): SqlAccount {
  const [hash, salt] = [textOf(row.password_hash), textOf(row.password_salt)];
  const id = textOf(row.id) ?? '';
  const ban = details.bans.get(id);
  return {
    account: {
      id,
      username: shown(source, row.username) ?? '',
      displayName: shown(source, row.display_name) || null,
      role: flagOf(row.is_admin) ? 'admin' : 'player',
      rank: shown(source, row.rank_title) || null,
      groups: details.groups.of(id),
      restrictions: details.restrictions.of(id),
      registeredAt: timeOf(row.registered_at, reader.utcOffsetMs),
      banned: ban !== undefined,
      banReason: shown(source, ban?.reason),
      banUntil: ban?.until ?? null,
      passwordMark: `${hash}\n${salt}`,
    },
    activated: !('is_activated' in row) || flagOf(row.is_activated),
    password: hash ? { hash, salt, ...source.passwords } : null,
    storedName: textOf(row.username) ?? '',
  };
}

/** Every account, a slice at a time. */
export async function* allAccounts(source: AccountQueries, reader: Reader, now: number) {
  const details = await detailsOf(source, reader, now);
  for await (const rows of reader.slices(source.accounts)) {
    yield rows.map((row) => accountOf(source, reader, row, details));
  }
}

export async function* accountsWithIds(
  source: AccountQueries,
  reader: Reader,
  now: number,
  ids: string[],
) {
  for (const asked of chunks(ids, RECHECK_BATCH)) {
    const details = await detailsOf(source, reader, now, asked);
    const rows = await reader.rows(among(source.accounts, 'id', asked), asked);
    yield rows.map((row) => accountOf(source, reader, row, details));
  }
}

export async function groupsOf(source: AccountQueries, reader: Reader): Promise<SiteGroup[]> {
  const groups: SiteGroup[] = [];
  for await (const rows of rowsOf(reader, source.groupNames)) {
    for (const row of rows) {
      const [id, title] = [textOf(row.id) ?? '', shown(source, row.title) ?? ''];
      groups.push({
        id,
        title,
        colour: colourOf(textOf(row.colour)),
        hidden: flagOf(row.is_hidden),
      });
    }
  }
  return groups;
}
