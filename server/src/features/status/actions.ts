import {
  PLAYER_SAMPLE_MS,
  type PlayerSample,
  type ServerStatus,
  type StatusReport,
} from '@rpg/contract/status';

import { DAY, toIso } from '../../core/clock';
import { sharedValue } from '../../core/db/shared-value';
import type { Db, Tx } from '../../core/db/store';
import { recordLinkResult } from '../../core/link-health';
import type { Services } from '../../core/services';
import { type Observation, observe, type SourcedReport, toStatus } from './observation';
import { deleteSamples, raiseSample, selectSamples } from './queries';

const SAMPLE_RETENTION = 30 * DAY;

const latest = sharedValue<Observation>('game.status');

export const currentStatus = async ({ store, settings, clock }: Services): Promise<ServerStatus> =>
  toStatus(await latest.read(store.db), settings.current.name, clock());

/** False when a newer report is held. */
export async function recordStatus(tx: Tx, report: SourcedReport, at: number): Promise<boolean> {
  const held = await latest.read(tx.db);
  if (held && at < held.at) return false;
  await latest.write(tx, observe(held, report, at));
  const players = report.online ? report.players : null;
  if (!report.online || players != null) {
    await raiseSample(tx.db, at - (at % PLAYER_SAMPLE_MS), players ?? null);
  }
  return true;
}

export async function recordIngestedStatus(
  tx: Tx,
  report: StatusReport,
  at: number,
): Promise<boolean> {
  await recordLinkResult(tx, 'game', null);
  return recordStatus(tx, { ...report, source: 'ingest' }, at);
}

/** Oldest first. A period in which nothing was heard has no sample. */
export const playerSamplesSince = async (db: Db, since: number): Promise<PlayerSample[]> =>
  (await selectSamples(db, since)).map(({ at, players }) => ({ at: toIso(at), players }));

export const pruneSamples = ({ db, now }: Tx): Promise<number> =>
  deleteSamples(db, now - SAMPLE_RETENTION);
