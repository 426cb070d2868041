import type { ServerStatus, StatusReport } from '@rpg/contract/status';

import { fromIsoOrNull, MINUTE, SECOND, toIso, toIsoOrNull } from '../../core/clock';

export const STALE_AFTER = 5 * MINUTE;

type ReportedStatus = Omit<ServerStatus, 'address' | 'playLink' | 'maintenance' | 'showsPlayers'>;

export interface Observation extends Omit<
  ReportedStatus,
  'name' | 'lastRestartAt' | 'fetchedAt' | 'stale'
> {
  name: string | null;
  lastRestartAt: number | null;
  at: number;
  source?: StatusSource;
  /** The start of the outage that this is part of. */
  downSince?: number | null;
}

export type StatusSource = 'poll' | 'ingest';
export type SourcedReport = StatusReport & { source: StatusSource };

/** Whether the time from `held` until `at` is known: no long silence, and no start of our own server. */
export const isWatched = (held: Observation, at: number, startedAt: number): boolean =>
  at - held.at <= STALE_AFTER && !(held.at < startedAt && startedAt <= at);

/** A game's script may name its version otherwise than its query port, so sources do not mix. */
const versionChanged = (held: Observation, { version, source }: SourcedReport): boolean =>
  (held.source ?? source) === source && !!held.version && !!version && held.version !== version;

function restartTime(held: Observation | undefined, report: SourcedReport, at: number) {
  if (report.lastRestartAt) return fromIsoOrNull(report.lastRestartAt);
  if (report.online && report.uptimeSec != null) return at - report.uptimeSec * SECOND;
  // While nobody was watching, it may have restarted any number of times.
  if (!held || at - held.at > STALE_AFTER) return null;
  return report.online && (!held.online || versionChanged(held, report)) ? at : held.lastRestartAt;
}

/** What is known after one more report. The name, slots and version outlast an outage. */
export function observe(
  held: Observation | undefined,
  report: SourcedReport,
  at: number,
): Observation {
  const lastRestartAt = restartTime(held, report, at);
  const sinceRestart =
    report.online && lastRestartAt !== null
      ? Math.max(0, Math.floor((at - lastRestartAt) / SECOND))
      : null;
  return {
    name: report.name || (held?.name ?? null),
    online: report.online,
    players: report.players ?? null,
    maxPlayers: report.maxPlayers ?? held?.maxPlayers ?? null,
    uptimeSec: report.uptimeSec ?? sinceRestart,
    version: report.version ?? held?.version ?? null,
    lastRestartAt,
    at,
    source: report.source,
  };
}

const NOTHING_KNOWN = {
  online: false,
  players: null,
  maxPlayers: null,
  uptimeSec: null,
  version: null,
  lastRestartAt: null,
  fetchedAt: null,
  stale: true,
};

export function toStatus(
  held: Observation | undefined,
  communityName: string,
  now: number,
): ReportedStatus {
  if (!held) return { name: communityName, ...NOTHING_KNOWN };
  const { at, name, lastRestartAt, online, players, maxPlayers, uptimeSec, version } = held;
  return {
    online,
    players,
    maxPlayers,
    uptimeSec,
    version,
    name: name ?? communityName,
    lastRestartAt: toIsoOrNull(lastRestartAt),
    fetchedAt: toIso(at),
    stale: now - at > STALE_AFTER,
  };
}
