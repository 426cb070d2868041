import { cleanText, isStorable, nameKey } from '@rpg/contract/text';

import { toFlag } from '../../core/db/flag';
import type { Db, Tx } from '../../core/db/store';
import type { AccountOrigin, UserRow } from '../../core/db/tables/accounts';
import { accessChanged, closeAllSessions } from '../access/actions';
import { changedMemberships, setGroups } from '../access/groups/actions';
import type { Outcome } from '../access/ingest';
import {
  type FedAccount,
  type Feed,
  isAnotherPerson,
  type Mirrored,
  mirroredColumns,
  nameProblem,
  namesOf,
} from './columns';
import { FORMER_PREFIX } from './former-members';
import * as queries from './queries';

/** Begins the id of every account made by command, and of no other. */
export const LOCAL_PREFIX = 'local:';
export const ERASED = { refused: 'This account was erased.' };
/** Only one of these is set up at a time, and a website may move from one to the other. */
export const LINKED_SOURCES: AccountOrigin[] = ['sql', 'hook', 'bridge'];

/** The rows are in the order of their claims, and an exact match moves to the front. */
function exactFirst(rows: UserRow[], name: string, nameOf: (row: UserRow) => string): UserRow[] {
  const isExact = (row: UserRow) => Number(nameOf(row) === cleanText(name));
  return rows.toSorted((left, right) => isExact(right) - isExact(left));
}

/** The active account that is shown under this name. */
export async function findByName(db: Db, name: string): Promise<UserRow | undefined> {
  if (!isStorable(name)) return undefined;
  const rows = await queries.selectByName(db, { key: nameKey(name) });
  return exactFirst(rows, name, ({ username }) => username)[0];
}

/** The active accounts that sign in under this name. */
export async function findBySignInName(db: Db, name: string): Promise<UserRow[]> {
  if (!isStorable(name)) return [];
  const rows = await queries.selectBySignInName(db, { key: nameKey(name) });
  return exactFirst(rows, name, (row) => row.signInName ?? row.username);
}

function objectionTo(record: FedAccount, held: UserRow | undefined, feed: Feed): Outcome | null {
  if (record.id.startsWith(LOCAL_PREFIX) !== (feed.source === 'command')) {
    return { refused: `id: only accounts made by command begin with "${LOCAL_PREFIX}".` };
  }
  if (record.id.startsWith(FORMER_PREFIX)) {
    return { refused: `id: no account may begin with "${FORMER_PREFIX}".` };
  }
  if (!held) return null;
  if (held.state === 'erased') return isAnotherPerson(record, held) ? null : ERASED;
  const linked = LINKED_SOURCES.includes(held.source) && LINKED_SOURCES.includes(feed.source);
  if (held.source !== feed.source && !linked) {
    return { refused: `This account comes from another source (${held.source}).` };
  }
  return held.asOf > feed.asOf ? 'stale' : null;
}

interface Write {
  record: FedAccount;
  held?: UserRow;
  /** Null for an erased member, whose row takes nothing but the mark of a reused id. */
  next: Mirrored | null;
}

function decide(record: FedAccount, held: UserRow | undefined, feed: Feed): [Outcome, Write?] {
  const objection = objectionTo(record, held, feed);
  if (objection) return [objection];
  if (held?.state === 'erased') return ['accepted', { record, held, next: null }];
  const problem = nameProblem(record);
  const outcome: Outcome = problem ? { refused: problem } : 'accepted';
  // Bans and roles apply by id: a known account with a bad name keeps the one that it had.
  const names = problem ? held : namesOf(record);
  if (!names) return [outcome];
  return [outcome, { record, held, next: mirroredColumns(record, names, held, feed) }];
}

function changesRow({ held, next }: Write): boolean {
  if (!held || !next) return held?.idReused !== 1;
  return (Object.keys(next) as (keyof Mirrored)[]).some((column) => held[column] !== next[column]);
}

/** Only the command leaves out groups that it does not change. */
const membershipOf = ({ record, next }: Write) =>
  next && (record.groups || next.source !== 'command')
    ? { userId: record.id, groups: record.groups ?? [] }
    : [];

/** What the records would do, found by reading alone. Of two with one id, the later stands. */
export async function planAccounts(db: Db, records: FedAccount[], feed: Feed) {
  const ids = records.map(({ id }) => id);
  const rows = ids.length > 0 ? await queries.selectUsers(db, ids) : [];
  const heldById = new Map(rows.map((row) => [row.id, row]));
  const latest = new Map<string, Write>();
  const outcomes = records.map((record) => {
    const [outcome, write] = decide(record, heldById.get(record.id), feed);
    if (write) latest.set(record.id, write);
    return outcome;
  });
  const all = [...latest.values()];
  const memberships = await changedMemberships(db, 'account', all.flatMap(membershipOf));
  const regrouped = new Set(memberships.map(({ userId }) => userId));
  const changes = (write: Write) => changesRow(write) || regrouped.has(write.record.id);
  return {
    outcomes,
    memberships,
    writes: all.filter(changes),
    unchanged: all.flatMap((write) => (write.next && !changes(write) ? write.record.id : [])),
    /** Those whose id is held by another person. They apply in full once it is handed over. */
    newcomers: all.flatMap(({ record, next }) => (!next || next.idReused ? record : [])),
  };
}

async function observeBan(tx: Tx, userId: string, held: UserRow | undefined, next: Mirrored) {
  const { banned, banReason: reason, banUntil: until } = next;
  if (held?.banned === banned && held.banReason === reason && held.banUntil === until) return;
  if (held?.banned) await queries.liftObservedBans(tx.db, userId, tx.now);
  if (banned) await queries.insertObservedBan(tx.db, { userId, reason, until, seenAt: tx.now });
}

/** Mirrors a slice of accounts from any source, with one outcome for each record. */
export async function applyAccounts(tx: Tx, records: FedAccount[], feed: Feed) {
  const { asOf } = feed;
  const plan = await planAccounts(tx.db, records, feed);
  const added = [];
  const changed = [];
  const rekeyed = [];
  for (const { record, held, next } of plan.writes) {
    if (!next) {
      await queries.updateUser(tx.db, record.id, { idReused: toFlag(true) });
      continue;
    }
    await observeBan(tx, record.id, held, next);
    if (!held) {
      added.push({ id: record.id, asOf, firstSeenAt: tx.now, ...next });
      continue;
    }
    await queries.updateUser(tx.db, held.id, { asOf, ...next });
    if (next.signInName === held.username) await queries.forgetName(tx.db, held.id, held.username);
    // Each kind of link marks the same password in its own way.
    const isComparable = held.fingerprint && held.source === next.source;
    if (isComparable && held.fingerprint !== next.fingerprint) rekeyed.push(held.id);
    else changed.push(held.id);
  }
  if (added.length > 0) await queries.insertUsers(tx.db, added);
  if (plan.unchanged.length > 0) await queries.touchUsers(tx.db, plan.unchanged, asOf);
  await setGroups(tx, 'account', plan.memberships);
  await accessChanged(tx, changed);
  await closeAllSessions(tx, rekeyed);
  return { outcomes: plan.outcomes, newcomers: plan.newcomers };
}

/** For accounts that their source no longer had at `asOf`. Later news of one keeps it active. */
export async function deactivateAccounts(tx: Tx, ids: string[], asOf: number): Promise<void> {
  const deactivated = await queries.deactivateUsers(tx.db, ids, asOf);
  await closeAllSessions(
    tx,
    deactivated.map(({ id }) => id),
  );
}
