import { ingestStatus, readStatus } from '@rpg/contract/status';

import { MINUTE, SECOND } from '../../core/clock';
import type { Feature } from '../access/api';
import { parseAsOf } from '../access/ingest';
import { currentStatus, pruneSamples, recordIngestedStatus } from './actions';
import { pollGame } from './poller';

export const POLL_JOB = 'poll game';

export const statusRoutes: Feature = (api, services) => {
  const { clock, jobs, settings, store } = services;

  function pollInterval(): number {
    const { game } = settings.current;
    return game ? game.pollSeconds * SECOND : MINUTE;
  }

  jobs.every(POLL_JOB, pollInterval, (stopping) => pollGame(services, stopping));
  jobs.prune('player samples', pruneSamples);
  settings.onChange(() => void jobs.run(POLL_JOB));

  api.http(readStatus, () => currentStatus(services));

  api.http(ingestStatus, async ({ body }) => {
    const at = body.fetchedAt ? parseAsOf(body.fetchedAt, clock(), 'fetchedAt') : null;
    const taken = await store.write((tx) => recordIngestedStatus(tx, body, at ?? tx.now));
    return { accepted: Number(taken), stale: Number(!taken), refused: [] };
  });
};
