import { eraseAccount, readErasureRequest, requestErasure } from '@rpg/contract/erasure';
import { DONE } from '@rpg/contract/shapes';

import type { Feature } from '../access/api';
import { deleteErasedSessions } from '../access/erased-sessions';
import { erasureRequestOf, fileErasureRequest } from '../feedback/actions';
import { eraseMember } from './actions';
import { deletePresenceOfErased } from './queries';

export const erasureRoutes: Feature = async (api, { jobs, log, store }) => {
  await store.purger
    ?.finishPurge()
    .catch((err) => log.error({ err }, 'purge of deleted rows failed'));

  api.http(readErasureRequest, ({ caller }) => erasureRequestOf(store.db, caller.id));
  api.http(requestErasure, ({ caller }) => store.write((tx) => fileErasureRequest(tx, caller.id)));
  api.http(eraseAccount, async ({ params }) => {
    await eraseMember(store, params.id, 'ingest');
    return DONE;
  });

  jobs.prune('erased sessions', ({ db, now }) => deleteErasedSessions(db, now));
  // A socket that erasure closes is noted as seen once more.
  jobs.prune('presence of the erased', ({ db }) => deletePresenceOfErased(db));
};
