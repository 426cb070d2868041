import { cancelSend, findSend } from '@rpg/contract/sends';

import type { Feature } from '../access/api';
import { cancelUnlessStored, storedId } from './actions';

export const sendRoutes: Feature = (api, { store }) => {
  api.http(findSend, async ({ caller, query: { clientKey } }) => ({
    id: await storedId(store.db, { authorId: caller.id, clientKey }),
  }));
  api.http(cancelSend, async ({ caller, body: { clientKey } }) => ({
    id: await store.write((tx) => cancelUnlessStored(tx, { authorId: caller.id, clientKey })),
  }));
};
