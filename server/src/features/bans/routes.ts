import { banMember, liftBan, listAppBans } from '@rpg/contract/bans';

import type { Feature } from '../access/api';
import { applyBan, bansOf, liftBanById } from './actions';

export const banRoutes: Feature = (api, { clock, store }) => {
  api.http(listAppBans, ({ caller, params }) => bansOf(store.db, caller, params.id, clock()));
  api.http(banMember, ({ caller, params, body }) =>
    store.write((tx) => applyBan(tx, caller, params.id, body)),
  );
  api.http(liftBan, ({ caller, params }) =>
    store.write((tx) => liftBanById(tx, caller, Number(params.id))),
  );
};
