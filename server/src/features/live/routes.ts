import { ingestEvent } from '@rpg/contract/notifications';

import { DAY, SECOND } from '../../core/clock';
import type { Feature } from '../access/api';
import { acceptEvent, pollOwncast } from './actions';
import { deleteEventsBefore } from './queries';

const EVENT_MEMORY = 30 * DAY;

export const liveRoutes: Feature = (api, services) => {
  const { jobs, settings, store } = services;

  api.http(ingestEvent, async ({ body }) => ({
    outcome: await store.write((tx) => acceptEvent(tx, body)),
  }));

  const pollInterval = () => (settings.current.live?.pollSeconds ?? 60) * SECOND;
  jobs.every('owncast', pollInterval, (stopping) => pollOwncast(services, stopping));
  jobs.prune('outside events', ({ db, now }) => deleteEventsBefore(db, now - EVENT_MEMORY));
};
