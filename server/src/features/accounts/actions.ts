import { createHmac } from 'node:crypto';

import type { AccountRecord } from '@rpg/contract/accounts';
import {
  cleanText,
  isStorable,
  nameKey,
  searchKey,
  TEXT_LIMITS,
  textProblem,
} from '@rpg/contract/text';

import { fromIsoOrNull } from '../../core/clock';
import { toFlag } from '../../core/db/flag';
import type { Db, Tx } from '../../core/db/store';
import type { AccountSource, UserRow } from '../../core/db/tables/accounts';
import { accessChanged, closeAllSessions } from '../access/actions';
import type { Outcome } from '../access/ingest';
import * as queries from './queries';

/** Begins the id of every account made by command, and of no other. */
export const LOCAL_PREFIX = 'local:';
export const ERASED = { refused: 'This account was erased.' };
/** Only one of these is set up at a time, and a website may move from one to the other. */
export const LINKED_SOURCES: AccountSource[] = ['sql', 'hook'];

export interface Feed {
  source: AccountSource;
  asOf: number;
  fingerprintKey: string;
}

/** Its name is unchecked. `passwordMark` stands in for a password that only the website checks. */
export type FedAccount = AccountRecord & { passwordMark?: string | null };

/** The active accounts that claim a name. An exact match comes first, then the newest claim. */
export async function claimantsOf(db: Db, name: string): Promise<UserRow[]> {
  if (!isStorable(name)) return [];
  const isExact = ({ username }: UserRow) => Number(username === cleanText(name));
  const claimants = await queries.selectClaimants(db, { nameKey: nameKey(name) });
  return claimants.toSorted((left, right) => isExact(right) - isExact(left));
}

export const findByName = async (db: Db, name: string): Promise<UserRow | undefined> =>
  (await claimantsOf(db, name))[0];

export function fingerprintOf({ password, passwordMark }: FedAccount, key: string): string | null {
  const mark = password?.hash ?? passwordMark;
  return mark ? createHmac('sha256', key).update(mark).digest('base64url') : null;
}

function nameColumns(username: string, held: UserRow | undefined, asOf: number) {
  const same = held?.username === username;
  return {
    username,
    nameKey: same ? held.nameKey : nameKey(username),
    searchKey: same ? held.searchKey : searchKey(username),
    claimedAt: same && held.state === 'active' ? held.claimedAt : asOf,
  };
}

function mirroredColumns(record: FedAccount, name: string, held: UserRow | undefined, feed: Feed) {
  const { banned, password } = record;
  return {
    state: 'active' as const,
    source: feed.source,
    role: record.role,
    rank: record.rank ?? null,
    registeredAt: fromIsoOrNull(record.registeredAt),
    banned: toFlag(banned),
    banReason: banned ? (record.banReason ?? null) : null,
    banUntil: banned ? fromIsoOrNull(record.banUntil) : null,
    password: password ? JSON.stringify(password) : (held?.password ?? null),
    fingerprint: fingerprintOf(record, feed.fingerprintKey) ?? held?.fingerprint ?? null,
    ...nameColumns(name, held, feed.asOf),
  };
}

type Mirrored = ReturnType<typeof mirroredColumns>;

function objectionTo(id: string, held: UserRow | undefined, feed: Feed): Outcome | null {
  if (id.startsWith(LOCAL_PREFIX) !== (feed.source === 'command')) {
    return { refused: `id: only accounts made by command begin with "${LOCAL_PREFIX}".` };
  }
  if (!held) return null;
  if (held.state === 'erased') return ERASED;
  const linked = LINKED_SOURCES.includes(held.source) && LINKED_SOURCES.includes(feed.source);
  if (held.source !== feed.source && !linked) {
    return { refused: `This account comes from another source (${held.source}).` };
  }
  return held.asOf > feed.asOf ? 'stale' : null;
}

/** `next` is null where nothing may be written. */
function judge(record: FedAccount, held: UserRow | undefined, feed: Feed) {
  const objection = objectionTo(record.id, held, feed);
  if (objection) return { outcome: objection, next: null };
  const problem = textProblem(record.username, TEXT_LIMITS.username);
  const outcome: Outcome = problem ? { refused: `username: ${problem}` } : 'accepted';
  // Bans and roles apply by id: a known account with a bad name keeps the one that it had.
  const name = problem ? held?.username : cleanText(record.username);
  return { outcome, next: name ? mirroredColumns(record, name, held, feed) : null };
}

const differs = (held: UserRow, next: Mirrored) =>
  (Object.keys(next) as (keyof Mirrored)[]).some((column) => held[column] !== next[column]);

/** What the records would do, found by reading alone. Of two with one id, the later stands. */
export async function planAccounts(db: Db, records: FedAccount[], feed: Feed) {
  const ids = records.map(({ id }) => id);
  const rows = ids.length > 0 ? await queries.selectUsers(db, ids) : [];
  const heldById = new Map(rows.map((row) => [row.id, row]));
  const writes = new Map<string, { record: FedAccount; held?: UserRow; next: Mirrored }>();
  const unchanged = new Set<string>();
  const outcomes = records.map((record) => {
    const held = heldById.get(record.id);
    const { outcome, next } = judge(record, held, feed);
    if (next && (!held || differs(held, next))) writes.set(record.id, { record, held, next });
    else if (next) {
      writes.delete(record.id);
      unchanged.add(record.id);
    }
    return outcome;
  });
  return { outcomes, writes: [...writes.values()], unchanged: [...unchanged] };
}

async function observeBan(tx: Tx, userId: string, held: UserRow | undefined, next: Mirrored) {
  const { banned, banReason: reason, banUntil: until } = next;
  if (held?.banned === banned && held.banReason === reason && held.banUntil === until) return;
  if (held?.banned) await queries.liftObservedBans(tx.db, userId, tx.now);
  if (banned) await queries.insertObservedBan(tx.db, { userId, reason, until, seenAt: tx.now });
}

/** Mirrors a slice of accounts from any source. Returns one outcome for each record. */
export async function applyAccounts(tx: Tx, records: FedAccount[], feed: Feed): Promise<Outcome[]> {
  const { asOf } = feed;
  const { outcomes, writes, unchanged } = await planAccounts(tx.db, records, feed);
  const added = [];
  const changed = [];
  const rekeyed = [];
  for (const { record, held, next } of writes) {
    await observeBan(tx, record.id, held, next);
    if (!held) added.push({ ...next, id: record.id, asOf, firstSeenAt: tx.now });
    else {
      await queries.updateUser(tx.db, held.id, { ...next, asOf });
      if (held.fingerprint && held.fingerprint !== next.fingerprint) rekeyed.push(held.id);
      else changed.push(held.id);
    }
  }
  if (added.length > 0) await queries.insertUsers(tx.db, added);
  if (unchanged.length > 0) await queries.touchUsers(tx.db, unchanged, asOf);
  await accessChanged(tx, changed);
  await closeAllSessions(tx, rekeyed);
  return outcomes;
}

/** For accounts that their source no longer had at `asOf`. Later news of one keeps it active. */
export async function deactivateAccounts(tx: Tx, ids: string[], asOf: number): Promise<void> {
  const deactivated = await queries.deactivateUsers(tx.db, ids, asOf);
  await closeAllSessions(
    tx,
    deactivated.map(({ id }) => id),
  );
}
