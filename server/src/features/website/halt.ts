import type { Phrase } from '@rpg/contract/phrase';
import * as alerts from '@rpg/contract/sync-alerts';

import { sharedValue } from '../../core/db/shared-value';
import type { Db, Tx } from '../../core/db/store';
import { notify } from '../notifications/actions';
import { SYNCED_LINKS, type SyncedLink } from './health';

export interface Disappearance {
  missing: number;
  /** How many were held before. */
  total: number;
  /** Whether the source returned nothing at all. */
  empty: boolean;
}

interface Halt {
  missing: number;
  total: number;
  accepted: boolean;
}

/** What a bridge mirrors. */
export const BRIDGED_KINDS = ['posts', 'threads', 'messages'] as const;
export type BridgedKind = (typeof BRIDGED_KINDS)[number];

const HALT_CAUSES = [...SYNCED_LINKS, ...BRIDGED_KINDS, 'reusedIds'] as const;
type HaltCause = (typeof HALT_CAUSES)[number];

/** Fewer than this may go at once, whatever the community's size. */
const FEW = 5;
const ORDINARY_SHARE = 0.1;
const ORDINARY_MOST = 1000;

const haltOf = (cause: HaltCause) => sharedValue<Halt | null>(`website.halt.${cause}`);

const isMassDisappearance = ({ missing, total, empty }: Disappearance): boolean =>
  missing >= FEW ? missing > Math.min(total * ORDINARY_SHARE, ORDINARY_MOST) : empty && missing > 0;

export const readHalt = async (db: Db, cause: HaltCause): Promise<Halt | null> =>
  (await haltOf(cause).read(db)) ?? null;

function haltTitle(cause: HaltCause): Phrase {
  if (cause === 'accounts' || cause === 'reusedIds') return alerts.accountsHalted();
  return cause === 'characters' ? alerts.charactersHalted() : alerts.bridgeHalted();
}

/** Records, or with null ends, a halt. Answers whether the sync stays halted. */
async function updateHalt(
  tx: Tx,
  cause: HaltCause,
  found: { missing: number; total: number; body: Phrase } | null,
): Promise<boolean> {
  const held = await readHalt(tx.db, cause);
  // The owner accepted the purge that they were shown, not a larger one.
  if (!found || (held?.accepted && found.missing < held.missing + FEW)) {
    if (held) await haltOf(cause).write(tx, null);
    return false;
  }
  const { missing, total, body } = found;
  await haltOf(cause).write(tx, { missing, total, accepted: false });
  if (held && !held.accepted) return true;
  const title = haltTitle(cause);
  const subject = `halt:${cause}`;
  await notify(tx, { kind: 'push', audience: 'admins', title, body, link: '/admin', subject });
  return true;
}

/** Null if the missing may be removed. Otherwise the sync halts, and this says why. */
export async function haltOnMassDisappearance(
  tx: Tx,
  link: SyncedLink | BridgedKind,
  gone: Disappearance,
): Promise<string | null> {
  const { missing, total } = gone;
  const found = { missing, total, body: alerts.manyDisappeared({ missing, total }) };
  return (await updateHalt(tx, link, isMassDisappearance(gone) ? found : null))
    ? `The sync has halted: ${missing} of ${total} ${link} are missing from their source, and none ` +
        'was removed. Mend the source, or run `rpg-community accept-purge DIR` if they are really gone.'
    : null;
}

/** Null if the reused ids may be handed over. `recent` counts those that lately were. */
export async function haltOnMassReuse(
  tx: Tx,
  count: number,
  recent: number,
): Promise<string | null> {
  const found = { missing: count, total: count, body: alerts.manyReusedIds({ count }) };
  return (await updateHalt(tx, 'reusedIds', count > 0 && count + recent >= FEW ? found : null))
    ? `The sync has halted: the registration date of ${count} accounts has moved forward, and they ` +
        'cannot sign in. Mend the source, or run `rpg-community accept-purge DIR` if they are other people now.'
    : null;
}

/** Lets the next sync do what each halted one held back. Returns those halts. */
export async function acceptPurge(tx: Tx): Promise<(Halt & { cause: HaltCause })[]> {
  const accepted = [];
  for (const cause of HALT_CAUSES) {
    const halt = await readHalt(tx.db, cause);
    if (!halt) continue;
    await haltOf(cause).write(tx, { ...halt, accepted: true });
    accepted.push({ ...halt, cause });
  }
  return accepted;
}
