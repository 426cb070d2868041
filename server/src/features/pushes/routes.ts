import { listPushes, readPushAudience, sendPush } from '@rpg/contract/pushes';

import type { Feature } from '../access/api';
import { createPush, previewAudience, pushHistory } from './actions';

export const pushRoutes: Feature = (api, { clock, store }) => {
  api.http(sendPush, ({ caller, body }) => store.write((tx) => createPush(tx, caller, body)));
  api.http(listPushes, ({ caller, query }) => pushHistory(store.db, caller, query.before, clock()));
  api.http(readPushAudience, ({ caller, query }) =>
    previewAudience(store.db, caller, query.userId),
  );
};
