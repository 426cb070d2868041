import { ingestEvent } from '@rpg/contract/notifications';

import { DAY, SECOND } from '../../core/clock';
import { recordLinkResult } from '../../core/link-health';
import { readBroadcast } from '../../links/owncast';
import type { Feature } from '../access/api';
import { acceptEvent, noteBroadcast } from './actions';
import { deleteEventsBefore } from './queries';

const EVENT_MEMORY = 30 * DAY;

export const liveRoutes: Feature = (api, { jobs, settings, store }) => {
  api.http(ingestEvent, async ({ body }) => ({
    outcome: await store.write((tx) => acceptEvent(tx, body)),
  }));

  async function pollOwncast(stopping: AbortSignal): Promise<void> {
    const { live, name } = settings.current;
    if (!live) return;
    const result = await readBroadcast(live.owncast, stopping).catch((error: Error) => error);
    if (stopping.aborted) return;
    await store.write(async (tx) => {
      if (result instanceof Error) return recordLinkResult(tx, 'live', result.message);
      await noteBroadcast(tx, result, { name, address: live.owncast });
      await recordLinkResult(tx, 'live', null);
    });
  }

  jobs.every('owncast', () => (settings.current.live?.pollSeconds ?? 60) * SECOND, pollOwncast);
  jobs.prune('outside events', ({ db, now }) => deleteEventsBefore(db, now - EVENT_MEMORY));
};
