import type { LINK_NAMES } from '@rpg/contract/admin';

import type { Db, Tx } from './db/store';
import { sharedValue } from './db/shared-value';

export type LinkName = (typeof LINK_NAMES)[number];

interface LinkHealth {
  lastSuccessAt: number | null;
  lastErrorAt: number | null;
  lastError: string | null;
  /** Whether the latest attempt failed. */
  failing: boolean;
}

const NEVER_TRIED: LinkHealth = {
  lastSuccessAt: null,
  lastErrorAt: null,
  lastError: null,
  failing: false,
};

const healthOf = (link: LinkName) => sharedValue<LinkHealth>(`health.${link}`);

export const readLinkHealth = async (db: Db, link: LinkName): Promise<LinkHealth> =>
  (await healthOf(link).read(db)) ?? NEVER_TRIED;

/** Admins read `problem`, so it must hold no secret. Null records a success. */
export async function recordLinkResult(
  tx: Tx,
  link: LinkName,
  problem: string | null,
): Promise<void> {
  const change =
    problem === null ? { lastSuccessAt: tx.now } : { lastErrorAt: tx.now, lastError: problem };
  const held = await readLinkHealth(tx.db, link);
  await healthOf(link).write(tx, { ...held, ...change, failing: problem !== null });
}
