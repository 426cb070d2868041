import { signInAgain } from '@rpg/contract/refusal';
import { endSession, readMe, readOwnBan, renewSession, revokeSession } from '@rpg/contract/session';
import { DONE } from '@rpg/contract/shapes';

import { DAY, HOUR } from '../../core/clock';
import { Refusal } from '../../core/refusal';
import { closeSession, SESSION_LIFETIME } from './actions';
import type { Feature } from './api';
import { type BanClaims, banKeyOf, banOf } from './bans';
import * as queries from './queries';
import { tokenReader } from './tokens';

const RECEIPT_LIFETIME = 90 * DAY;

export const accessRoutes: Feature = (api, { clock, jobs, secrets, store }) => {
  const readBanToken = tokenReader<BanClaims>(banKeyOf(secrets));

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

  api.http(revokeSession, async ({ body: { sessionId } }) => {
    const session = await queries.selectSession(store.db, sessionId);
    if (session) await store.write((tx) => closeSession(tx, session.userId, sessionId));
    return DONE;
  });

  api.http(readOwnBan, async ({ body }) => {
    const claims = readBanToken(body.banToken);
    if (!claims) throw new Refusal('unauthorized', signInAgain());
    const user = await queries.selectBanState(store.db, claims.sub);
    // A sign-in since then shows that this ban ended, and the token must not read a later one.
    const isOver = !user || (user.lastLoginAt ?? 0) > claims.at;
    return { ban: isOver ? null : banOf(user, clock()) };
  });

  jobs.prune('sessions', ({ db, now }) => queries.deleteExpiredSessions(db, now));
  jobs.prune('receipts', ({ db, now }) => queries.deleteReceipts(db, now - RECEIPT_LIFETIME));
  jobs.prune('access changes', ({ db, now }) => queries.deleteAccessChanges(db, now - HOUR));
};
