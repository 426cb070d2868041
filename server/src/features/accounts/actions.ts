import { createHmac } from 'node:crypto';

import type { AccountRecord } from '@rpg/contract/accounts';
import { cleanText, isStorable, nameKey, searchKey } from '@rpg/contract/text';

import { fromIsoOrNull } from '../../core/clock';
import { toFlag } from '../../core/db/ddl';
import type { Db, Tx } from '../../core/db/store';
import type { AccountSource, UserRow } from '../../core/db/tables/accounts';
import { accessChanged, closeAllSessions } from '../access/actions';
import type { Outcome } from '../access/ingest';
import * as queries from './queries';

/** Begins the id of every account made by command, and of no other. */
export const LOCAL_PREFIX = 'local:';

export interface Feed {
  source: AccountSource;
  asOf: number;
  fingerprintKey: string;
}

/** An exact match wins, then the newest claim. */
export async function findByName(db: Db, name: string): Promise<UserRow | undefined> {
  if (!isStorable(name)) return undefined;
  const claimants = await queries.selectClaimants(db, { nameKey: nameKey(name) });
  return claimants.find(({ username }) => username === cleanText(name)) ?? claimants[0];
}

function mirroredColumns(record: AccountRecord, held: UserRow | undefined, feed: Feed) {
  const { username, banned, password } = record;
  const keepsName = held?.username === username && held.state === 'active';
  return {
    state: 'active' as const,
    username,
    nameKey: nameKey(username),
    searchKey: searchKey(username),
    claimedAt: keepsName ? held.claimedAt : feed.asOf,
    role: record.role,
    rank: record.rank ?? null,
    registeredAt: fromIsoOrNull(record.registeredAt),
    banned: toFlag(banned),
    banReason: banned ? (record.banReason ?? null) : null,
    banUntil: banned ? fromIsoOrNull(record.banUntil) : null,
    password: password ? JSON.stringify(password) : (held?.password ?? null),
    fingerprint: password
      ? createHmac('sha256', feed.fingerprintKey).update(password.hash).digest('base64url')
      : (held?.fingerprint ?? null),
  };
}

type Mirrored = ReturnType<typeof mirroredColumns>;

function objectionTo({ id }: AccountRecord, held: UserRow | undefined, feed: Feed): Outcome | null {
  if (id.startsWith(LOCAL_PREFIX) !== (feed.source === 'command')) {
    return { refused: `id: only accounts made by command begin with "${LOCAL_PREFIX}".` };
  }
  if (!held) return null;
  if (held.state === 'erased') return { refused: 'This account was erased.' };
  if (held.source !== feed.source)
    return { refused: `This account comes from another source (${held.source}).` };
  return held.asOf > feed.asOf ? 'stale' : null;
}

async function observeBan(
  { db, now }: Tx,
  userId: string,
  held: UserRow | undefined,
  next: Mirrored,
): Promise<void> {
  const unchanged =
    held?.banned === next.banned &&
    held.banReason === next.banReason &&
    held.banUntil === next.banUntil;
  if (unchanged) return;
  if (held?.banned) await queries.liftObservedBans(db, userId, now);
  if (!next.banned) return;
  await queries.insertObservedBan(db, {
    userId,
    reason: next.banReason,
    until: next.banUntil,
    seenAt: now,
  });
}

async function updateAccount(tx: Tx, held: UserRow, next: Mirrored, asOf: number): Promise<void> {
  await queries.updateUser(tx.db, held.id, { ...next, asOf });
  if (held.username !== next.username) {
    const { id: userId, username, searchKey: formerKey } = held;
    await queries.insertFormerUsername(tx.db, {
      userId,
      username,
      searchKey: formerKey,
      until: tx.now,
    });
  }
  await (held.fingerprint === next.fingerprint ? accessChanged : closeAllSessions)(tx, [held.id]);
}

/** Mirrors a slice of accounts from any source. Returns one outcome for each record. */
export async function applyAccounts(
  tx: Tx,
  records: AccountRecord[],
  feed: Feed,
): Promise<Outcome[]> {
  const { source, asOf } = feed;
  const rows = await queries.selectUsers(
    tx.db,
    records.map(({ id }) => id),
  );
  const heldById = new Map(rows.map((row) => [row.id, row]));
  const lastOfId = new Map(records.map((record) => [record.id, record]));
  const added = [];
  const unchanged = [];
  const outcomes: Outcome[] = [];

  for (const record of records) {
    const { id } = record;
    const held = heldById.get(id);
    const objection = objectionTo(record, held, feed);
    outcomes.push(objection ?? 'accepted');
    // An equal time wins, so of two records with one id the later stands.
    if (objection || lastOfId.get(id) !== record) continue;

    const next = mirroredColumns(record, held, feed);
    await observeBan(tx, id, held, next);
    if (!held) added.push({ ...next, id, source, asOf, firstSeenAt: tx.now });
    else if (
      Object.entries(next).every(([column, value]) => held[column as keyof Mirrored] === value)
    )
      unchanged.push(id);
    else await updateAccount(tx, held, next, asOf);
  }
  if (added.length > 0) await queries.insertUsers(tx.db, added);
  if (unchanged.length > 0) await queries.touchUsers(tx.db, unchanged, asOf);
  return outcomes;
}
