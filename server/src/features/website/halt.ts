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

export interface Halt {
  missing: number;
  total: number;
  accepted: boolean;
}

/** Fewer than this may go at once, whatever the community's size. */
const FEW = 5;
const ORDINARY_SHARE = 0.1;
const ORDINARY_MOST = 1000;

const haltOf = (link: SyncedLink) => sharedValue<Halt | null>(`website.halt.${link}`);

const isMassDisappearance = ({ missing, total, empty }: Disappearance): boolean =>
  missing >= FEW ? missing > Math.min(total * ORDINARY_SHARE, ORDINARY_MOST) : empty && missing > 0;

export const readHalt = async (db: Db, link: SyncedLink): Promise<Halt | null> =>
  (await haltOf(link).read(db)) ?? null;

const describeHalt = (link: SyncedLink, { missing, total }: Halt): string =>
  `The sync has halted: ${missing} of ${total} ${link} are missing from their source, and none ` +
  'was removed. Mend the source, or run `rpg-community accept-purge DIR` if they are really gone.';

const alertAdmins = (tx: Tx, link: SyncedLink, { missing, total }: Halt) =>
  notify(tx, {
    kind: 'push',
    audience: 'admins',
    title: `The sync of ${link} has halted`,
    body: `${missing} of ${total} ${link} disappeared at once. Nothing was removed.`,
    link: '/admin',
    subject: `halt:${link}`,
  });

/** Null if the missing may be removed. Otherwise the sync halts, and this says why. */
export async function haltOnMassDisappearance(
  tx: Tx,
  link: SyncedLink,
  gone: Disappearance,
): Promise<string | null> {
  const held = await readHalt(tx.db, link);
  // The owner accepted the purge that they were shown, not a larger one.
  if (!isMassDisappearance(gone) || (held?.accepted && gone.missing < held.missing + FEW)) {
    if (held) await haltOf(link).write(tx, null);
    return null;
  }
  const halt = { missing: gone.missing, total: gone.total, accepted: false };
  await haltOf(link).write(tx, halt);
  if (!held || held.accepted) await alertAdmins(tx, link, halt);
  return describeHalt(link, halt);
}

/** Lets the next sync remove what each halted one found missing. Returns those halts. */
export async function acceptPurge(tx: Tx): Promise<(Halt & { link: SyncedLink })[]> {
  const accepted = [];
  for (const link of SYNCED_LINKS) {
    const halt = await readHalt(tx.db, link);
    if (!halt) continue;
    await haltOf(link).write(tx, { ...halt, accepted: true });
    accepted.push({ ...halt, link });
  }
  return accepted;
}
