import {
  HISTORY_PERIODS,
  type HistoryPeriod,
  type Outage,
  type StatusHistory,
} from '@rpg/contract/status';

import { SECOND, toIso } from '../../core/clock';
import type { Db } from '../../core/db/store';
import { isWatched, type Observation } from './observation';
import { selectOutages, selectSamples } from './queries';

const LISTED_OUTAGES = 20;

type Sample = Awaited<ReturnType<typeof selectSamples>>[number];

/** The highest of each step. A step counts as down only if the game was never seen up in it. */
function peaksOf(samples: Sample[], stepMs: number): Sample[] {
  const peaks = new Map<number, number | null>();
  for (const { at, players } of samples) {
    const start = at - (at % stepMs);
    if ((players ?? -1) >= (peaks.get(start) ?? -1)) peaks.set(start, players);
  }
  return [...peaks].map(([at, players]) => ({ at, players }));
}

interface Present {
  held: Observation | undefined;
  now: number;
  startedAt: number;
}

export async function statusHistory(
  db: Db,
  period: HistoryPeriod,
  { held, now, startedAt }: Present,
): Promise<StatusHistory> {
  const { spanMs, stepMs } = HISTORY_PERIODS[period];
  const from = Math.ceil((now - spanMs) / stepMs) * stepMs;
  const samples = await selectSamples(db, from);
  const outages = await selectOutages(db, from);
  const peak = samples.reduce<Sample | undefined>(
    (best, sample) => ((sample.players ?? -1) >= (best?.players ?? 0) ? sample : best),
    undefined,
  );
  const downSince = held && isWatched(held, now, startedAt) ? held.downSince : null;
  const endOf = (outage: (typeof outages)[number]): Outage['end'] =>
    outage.recovered ? 'recovered' : outage.startedAt === downSince ? 'ongoing' : 'unknown';
  const downMs = outages.reduce(
    (sum, each) => sum + each.until - Math.max(each.startedAt, from),
    0,
  );

  return {
    from: toIso(from),
    to: toIso(now),
    samples: peaksOf(samples, stepMs).map(({ at, players }) => ({ at: toIso(at), players })),
    peak: peak ? { at: toIso(peak.at), players: peak.players ?? 0 } : null,
    outages: outages.slice(0, LISTED_OUTAGES).map((outage) => ({
      from: toIso(outage.startedAt),
      until: toIso(outage.until),
      end: endOf(outage),
    })),
    outageCount: outages.length,
    downSec: Math.round(downMs / SECOND),
  };
}
