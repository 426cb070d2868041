import * as calls from '@rpg/contract/game-links';
import { DONE } from '@rpg/contract/shapes';

import { wholeList } from '../../core/db/paging';
import type { Feature } from '../access/api';
import { linkAccounts, removeLink, unlinkOwnAccount } from './actions';
import { createLinkCodes } from './codes';
import { scheduleGameLinkJobs } from './jobs';
import { createPasswordCheck } from './passwords';
import { linksOf, offerOf } from './views';

export const gameLinkRoutes: Feature = (api, services) => {
  const { clock, settings, store } = services;
  const codes = createLinkCodes(services);
  const checkPassword = createPasswordCheck(services);
  scheduleGameLinkJobs(services);

  api.http(calls.listGameLinks, async ({ caller }) => ({
    ...wholeList(await linksOf(store.db, caller.id, clock())),
    offer: offerOf(settings.current),
  }));

  api.http(calls.linkByPassword, async ({ caller, body }) => {
    const { id, name } = await checkPassword(caller.id, body);
    return store.write(async (tx) => {
      await linkAccounts(tx, caller.id, { gameAccountIds: [id], name });
      return (await linksOf(tx.db, caller.id, tx.now)).find((link) => link.gameAccountId === id)!;
    });
  });

  api.http(calls.createLinkCode, ({ caller }) => codes.issue(caller.id));
  api.http(calls.linkByCode, ({ body: { code, ...proof } }) => codes.redeem(code, proof));

  api.http(calls.unlinkOwn, async ({ caller, params }) => {
    await store.write((tx) => unlinkOwnAccount(tx, caller, Number(params.id)));
    return DONE;
  });

  api.http(calls.listMemberGameLinks, async ({ params }) =>
    wholeList(await linksOf(store.db, params.id, clock())),
  );

  api.http(calls.removeGameLink, async ({ caller, params }) => {
    await store.write((tx) => removeLink(tx, caller, Number(params.id)));
    return DONE;
  });
};
