import { listPushes, readPushAudience, sendPush } from '@rpg/contract/pushes';

import type { Feature } from '../access/api';
import { audienceOf, createPush, pushHistory } from './actions';

export const pushRoutes: Feature = (api, { clock, store }) => {
  api.http(sendPush, ({ caller, body }) => store.write((tx) => createPush(tx, caller, body)));
  api.http(listPushes, ({ caller, query }) => pushHistory(store.db, caller, query.before, clock()));
  api.http(readPushAudience, ({ query }) => audienceOf(store.db, query.userId));
};
