import { banMember, liftBan, listAppBans, listBansInForce } from '@rpg/contract/bans';

import type { Feature } from '../access/api';
import { applyBan, liftBanById } from './actions';
import { bansInForce, bansOf } from './views';

export const banRoutes: Feature = (api, { clock, store }) => {
  api.http(listAppBans, ({ caller, params }) => bansOf(store.db, caller, params.id, clock()));
  api.http(listBansInForce, ({ caller, query }) =>
    bansInForce(store.db, caller, query.before, clock()),
  );
  api.http(banMember, ({ caller, params, body }) =>
    store.write((tx) => applyBan(tx, caller, params.id, body)),
  );
  api.http(liftBan, ({ caller, params }) =>
    store.write((tx) => liftBanById(tx, caller, Number(params.id))),
  );
};
