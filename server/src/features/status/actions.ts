import {
  PLAYER_SAMPLE_MS,
  type PlayerSample,
  type ServerStatus,
  type StatusReport,
} from '@rpg/contract/status';

import { DAY, toIso } from '../../core/clock';
import { toFlag } from '../../core/db/flag';
import { sharedValue } from '../../core/db/shared-value';
import type { Db, Tx } from '../../core/db/store';
import { recordLinkResult } from '../../core/link-health';
import type { Services } from '../../core/services';
import { connectAddress } from './connect-address';
import { isWatched, type Observation, observe, type SourcedReport, toStatus } from './observation';
import { recordPlayerList } from './player-list';
import { deleteOutages, deleteSamples, raiseSample, saveOutage, selectSamples } from './queries';

const RETENTION = 30 * DAY;

export const latestObservation = sharedValue<Observation>('game.status');

/** The services, and when this instance started. */
export type Watcher = Services & { startedAt: number };

export async function currentStatus({ store, settings, clock }: Services): Promise<ServerStatus> {
  const { name, status } = settings.current;
  return {
    ...toStatus(await latestObservation.read(store.db), name, clock()),
    ...connectAddress(settings.current),
    maintenance: status.maintenance || null,
    showsPlayers: status.showPlayers,
  };
}

/** False when a newer report is held. */
export async function recordStatus(
  tx: Tx,
  { settings, startedAt }: Watcher,
  report: SourcedReport,
  at: number,
): Promise<boolean> {
  const held = await latestObservation.read(tx.db);
  if (held && at < held.at) return false;
  const wasDownSince = held && isWatched(held, at, startedAt) ? held.downSince : null;
  const outageStart = wasDownSince ?? (report.online ? null : at);
  const downSince = report.online ? null : outageStart;
  await latestObservation.write(tx, { ...observe(held, report, at), downSince });
  if (outageStart !== null) {
    const recovered = toFlag(report.online);
    await saveOutage(tx.db, { startedAt: outageStart, until: at, recovered });
  }
  const players = report.online ? report.players : null;
  if (!report.online || players != null) {
    await raiseSample(tx.db, at - (at % PLAYER_SAMPLE_MS), players ?? null);
  }
  await recordPlayerList(tx, report, at, settings.current.status.showPlayers);
  return true;
}

export async function recordIngestedStatus(
  tx: Tx,
  watcher: Watcher,
  report: StatusReport,
  at: number,
): Promise<boolean> {
  await recordLinkResult(tx, 'game', null);
  return recordStatus(tx, watcher, { ...report, source: 'ingest' }, at);
}

/** Oldest first. A period in which nothing was heard has no sample. */
export const playerSamplesSince = async (db: Db, since: number): Promise<PlayerSample[]> =>
  (await selectSamples(db, since)).map(({ at, players }) => ({ at: toIso(at), players }));

export const pruneSamples = ({ db, now }: Tx): Promise<number> =>
  deleteSamples(db, now - RETENTION);

export const pruneOutages = ({ db, now }: Tx): Promise<number> =>
  deleteOutages(db, now - RETENTION);
