import { endSession, readMe, renewSession } from '@rpg/contract/session';
import { DONE } from '@rpg/contract/shapes';

import { DAY, HOUR } from '../../core/clock';
import { closeSession, SESSION_LIFETIME } from './actions';
import type { Feature } from './api';
import * as queries from './queries';

const RECEIPT_LIFETIME = 90 * DAY;

export const accessRoutes: Feature = (api, { store, jobs }) => {
  api.http(readMe, ({ caller }) => api.gate.describe(caller));

  api.http(renewSession, async ({ caller }) => {
    await store.write(({ db, now }) =>
      queries.extendSession(db, caller.sessionId, now + SESSION_LIFETIME),
    );
    return api.gate.grant(caller);
  });

  api.http(endSession, async ({ caller }) => {
    await store.write((tx) => closeSession(tx, caller.id, caller.sessionId));
    return DONE;
  });

  jobs.prune('sessions', ({ db, now }) => queries.deleteExpiredSessions(db, now));
  jobs.prune('receipts', ({ db, now }) => queries.deleteReceipts(db, now - RECEIPT_LIFETIME));
  jobs.prune('access changes', ({ db, now }) => queries.deleteAccessChanges(db, now - HOUR));
};
