import * as moderation from '@rpg/contract/moderation';
import * as reports from '@rpg/contract/reports';
import * as sanctions from '@rpg/contract/sanctions';
import { DONE } from '@rpg/contract/shapes';

import { Refusal } from '../../core/refusal';
import { createOnce } from '../access/actions';
import type { Feature } from '../access/api';
import { rateLimit } from '../access/rate-limit';
import { recordOf } from './actions';
import { settleCase } from './reports/closing';
import { recordReport } from './reports/filing';
import { countCases } from './reports/queries';
import { readCase, readCases } from './reports/views';
import { applyMute, liftMute } from './sanctions/mutes';
import { applySweep, countRecent, undoSweep } from './sanctions/sweeps';
import { readMute, readSweep } from './sanctions/views';
import { setHidden, writingsOf } from './writings/actions';

const reportRoutes: Feature = (api, services) => {
  const { store, clock } = services;
  const reporting = rateLimit(services, 30, 600);

  api.http(reports.fileReport, async ({ caller, body: { clientKey, ...complaint } }) => {
    await reporting.spend(caller.id);
    await store.write((tx) =>
      createOnce(
        tx,
        { authorId: caller.id, clientKey, content: ['report', complaint] },
        () => recordReport(tx, caller.id, complaint),
        async (id) => ({ id: String(id) }),
      ),
    );
    return DONE;
  });

  api.http(reports.listCases, ({ query }) => readCases(store.db, query, clock()));

  api.http(reports.countOpenCases, async () => ({ open: await countCases(store.db, 'open') }));

  api.http(reports.closeCase, ({ caller, params, body: { clientKey, ...verdict } }) =>
    store.write((tx) =>
      createOnce(
        tx,
        { authorId: caller.id, clientKey, content: ['verdict', params.id, verdict] },
        () => settleCase(tx, caller, Number(params.id), verdict),
        (id) => readCase(tx.db, id, tx.now),
      ),
    ),
  );
};

const sanctionRoutes: Feature = (api, { store, clock }) => {
  api.http(moderation.listWritings, ({ params, query }) => writingsOf(store.db, params.id, query));

  api.http(sanctions.readModerationRecord, ({ params }) => recordOf(store.db, params.id, clock()));

  api.http(moderation.setPostHidden, async ({ caller, params, body }) => {
    await store.write((tx) =>
      setHidden(tx, caller, { kind: 'post', id: Number(params.id) }, body.hidden),
    );
    return DONE;
  });

  api.http(sanctions.previewSweep, ({ params, query }) =>
    countRecent(store.db, params.id, query, clock()),
  );

  api.http(sanctions.sweepMember, ({ caller, params, body: { clientKey, ...order } }) =>
    store.write((tx) =>
      createOnce(
        tx,
        { authorId: caller.id, clientKey, content: ['sweep', params.id, order] },
        async () => {
          const sweep = await applySweep(tx, caller, params.id, order);
          if (!sweep) throw new Refusal('conflict', 'None of those is visible any more.');
          return sweep;
        },
        (id) => readSweep(tx.db, id),
      ),
    ),
  );

  api.http(sanctions.revokeSweep, ({ caller, params }) =>
    store.write((tx) => undoSweep(tx, caller, Number(params.id))),
  );

  api.http(sanctions.muteMember, ({ caller, params, body: { clientKey, ...order } }) =>
    store.write((tx) =>
      createOnce(
        tx,
        { authorId: caller.id, clientKey, content: ['mute', params.id, order] },
        () => applyMute(tx, caller, params.id, order),
        (id) => readMute(tx.db, id, tx.now),
      ),
    ),
  );

  api.http(sanctions.revokeMute, ({ caller, params }) =>
    store.write((tx) => liftMute(tx, caller, Number(params.id))),
  );
};

export const moderationRoutes: Feature = async (api, services) => {
  await reportRoutes(api, services);
  await sanctionRoutes(api, services);
};
