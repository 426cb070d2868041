import { ingestStatus, readPlayers, readStatus, readStatusHistory } from '@rpg/contract/status';

import { MINUTE, SECOND } from '../../core/clock';
import type { Feature } from '../access/api';
import { parseAsOf } from '../access/ingest';
import {
  currentStatus,
  latestObservation,
  pruneOutages,
  pruneSamples,
  recordIngestedStatus,
} from './actions';
import { statusHistory } from './history';
import { playerNames } from './player-list';
import { pollGame } from './poller';

export const POLL_JOB = 'poll game';

export const statusRoutes: Feature = (api, services) => {
  const { clock, jobs, settings, store } = services;
  const startedAt = clock();
  const watcher = { ...services, startedAt };

  function pollInterval(): number {
    const { game } = settings.current;
    return game ? game.pollSeconds * SECOND : MINUTE;
  }

  jobs.every(POLL_JOB, pollInterval, (stopping) => pollGame(watcher, stopping));
  jobs.prune('player samples', pruneSamples);
  jobs.prune('outages', pruneOutages);
  settings.onChange(() => void jobs.run(POLL_JOB));

  api.http(readStatus, () => currentStatus(services));

  api.http(readPlayers, async () => ({ names: await playerNames(services) }));

  api.http(readStatusHistory, async ({ query }) => {
    const held = await latestObservation.read(store.db);
    return statusHistory(store.db, query.period, { held, now: clock(), startedAt });
  });

  api.http(ingestStatus, async ({ body }) => {
    const at = body.fetchedAt ? parseAsOf(body.fetchedAt, clock(), 'fetchedAt') : null;
    const taken = await store.write((tx) => recordIngestedStatus(tx, watcher, body, at ?? tx.now));
    return { accepted: Number(taken), stale: Number(!taken), refused: [] };
  });
};
