import * as calls from '@rpg/contract/ads';
import { DONE } from '@rpg/contract/shapes';

import { SECOND } from '../../core/clock';
import { found } from '../../core/refusal';
import type { Feature } from '../access/api';
import * as actions from './actions';
import * as ads from './catalog';
import { superviseLock } from './enforcement';
import { adFigures, flaggedMembers, lockHistory, memberLock } from './figures';

export const adRoutes: Feature = async (api, services) => {
  const { clock, files, jobs, settings, store } = services;
  const catalog = files.watch(ads.ADS_FILE, ads.catalogParser(files.dir));
  const lock = await superviseLock(api, services, catalog);

  api.fastify.get<{ Params: { file: string } }>(
    `${ads.BANNER_PATH}/:file`,
    { schema: { hide: true } },
    async ({ params }, reply) => {
      // Also on a 404, so that the web app can tell an HTTP error from a blocked request.
      reply.header('access-control-allow-origin', '*');
      const listing = catalog.current.find((listed) => ads.fileNameOf(listed) === params.file);
      const { bytes, format } = found(listing, calls.adNotFound).image;
      // Each check uses a new address. The cache only spares the slot a second download.
      reply.header('cache-control', 'private, max-age=3600');
      return reply.type(`image/${format}`).header('x-content-type-options', 'nosniff').send(bytes);
    },
  );

  api.http(calls.readSlot, async ({ caller }) => {
    const running = ads.runningAds(catalog.current, clock());
    const listing = ads.pickByWeight(running, Math.random());
    return {
      ad: listing ? ads.toAd(listing, settings.current.ads.host) : null,
      running: running.map(({ id }) => id),
      wantsReport: lock.state() !== 'off',
      seq: (await actions.sessionSlot(store.db, caller.sessionId)).slotSeq,
    };
  });

  api.http(calls.echoNonce, ({ query }) => query);

  api.http(calls.countAd, async ({ body: { id, kind } }) => {
    found(
      catalog.current.find((listing) => listing.id === id),
      calls.adNotFound,
    );
    await store.write((tx) => actions.recordCount(tx, id, kind));
    return DONE;
  });

  api.http(calls.reportSlot, async ({ caller, body }) => {
    const conclusive = !body.adblockFlag || (await lock.believesBlocked());
    const result = await store.write((tx) =>
      actions.recordReport(tx, caller, { ...body, conclusive }),
    );
    await lock.follow();
    const { adblockFlag, adLocked } = await api.gate.describe(
      await api.gate.loadCaller(caller.sessionId),
    );
    return { ...result, adblockFlag, adLocked };
  });

  api.http(calls.readAdFigures, async ({ query }) => ({
    ...(await adFigures(store.db, catalog.current, Number(query.days), clock())),
    lockState: lock.state(),
    separateHost: settings.current.ads.host ?? null,
  }));

  const lockOf = async (userId: string) => ({
    ...(await memberLock(store.db, userId, clock())),
    lockState: lock.state(),
  });

  api.http(calls.listFlaggedMembers, ({ query }) =>
    flaggedMembers(store.db, query.before, clock()),
  );

  api.http(calls.readMemberLock, ({ params }) => lockOf(params.id));

  api.http(calls.listLockEvents, ({ params, query }) =>
    lockHistory(store.db, params.id, query.before),
  );

  api.http(calls.grantExemption, async ({ caller, params, body }) => {
    await store.write((tx) => actions.exempt(tx, caller, params.id, body));
    return lockOf(params.id);
  });

  api.http(calls.revokeExemption, async ({ caller, params }) => {
    await store.write((tx) => actions.endExemption(tx, caller, params.id));
    return lockOf(params.id);
  });

  jobs.every('lapse exemptions', 5 * SECOND, () => actions.closeLapsedExemptions(store, clock()));
  jobs.prune('ad records', actions.pruneAdRecords);
};
