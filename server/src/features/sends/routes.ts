import { cancelSend, findSend } from '@rpg/contract/sends';

import type { Feature } from '../access/api';
import { cancelUnlessStored, findStored } from './actions';

export const sendRoutes: Feature = (api, { store }) => {
  const sends = { store, finders: api.sendFinders };
  api.http(findSend, async ({ caller, query: { clientKey } }) => ({
    id: await findStored(sends, { authorId: caller.id, clientKey }),
  }));
  api.http(cancelSend, async ({ caller, body: { clientKey } }) => ({
    id: await cancelUnlessStored(sends, { authorId: caller.id, clientKey }),
  }));
};
