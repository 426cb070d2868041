import { changePresence, readPresence } from '@rpg/contract/chatboxes';

import type { Feature } from '../access/api';
import { recordPresence } from './heartbeat';
import { selectHidden, upsertHidden } from './queries';

export const presenceRoutes: Feature = (api, services) => {
  const { store } = services;
  recordPresence(services);

  api.http(readPresence, async ({ caller }) => ({
    hidden: await selectHidden(store.db, caller.id),
  }));
  api.http(changePresence, async ({ caller, body }) => {
    await store.write(({ db, now }) => upsertHidden(db, caller.id, body.hidden, now));
    return body;
  });
};
