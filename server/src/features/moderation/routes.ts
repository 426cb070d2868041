import * as moderation from '@rpg/contract/moderation';
import * as reports from '@rpg/contract/reports';
import * as sanctions from '@rpg/contract/sanctions';
import { DONE } from '@rpg/contract/shapes';

import { Refusal } from '../../core/refusal';
import { createOnce } from '../access/actions';
import type { Feature } from '../access/api';
import { rateLimit } from '../access/rate-limit';
import { boardWriters } from '../forum/writers/choose';
import { recordOf } from './actions';
import { resolveReport, undoClosing } from './reports/closing';
import { recordReport } from './reports/filing';
import { countVisibleReports, readReport, readReports } from './reports/views';
import { applyMute, liftMute } from './sanctions/mutes';
import { applyBulkRemoval, countRecent, undoBulkRemoval } from './sanctions/bulk-removals';
import { readMute, readBulkRemoval } from './sanctions/views';
import { setHidden, contentBy } from './content/actions';

const reportRoutes: Feature = (api, services) => {
  const { store, clock } = services;
  const reporting = rateLimit(services, 30, 600);
  const writers = boardWriters(api, services);

  api.http(reports.fileReport, async (call) => {
    const { caller } = call;
    const { clientKey, ...filing } = call.body;
    await reporting.spend(caller.id);
    const postId = Number(filing.subject.id);
    const writer = filing.subject.kind === 'post' ? await writers.ofPost(call, postId) : null;
    if (writer?.report) return writer.report(call, postId, filing).then(() => DONE);
    await store.write((tx) =>
      createOnce(
        tx,
        { authorId: caller.id, clientKey, content: ['report', filing] },
        () => recordReport(tx, caller, filing),
        async (id) => ({ id: String(id) }),
      ),
    );
    return DONE;
  });

  api.http(reports.listReports, ({ caller, query }) =>
    readReports(store.db, caller, query, clock()),
  );

  api.http(reports.countOpenReports, async ({ caller }) => ({
    open: await countVisibleReports(store.db, caller, { status: 'open' }, clock()),
  }));

  api.http(reports.reopenReport, ({ caller, params }) =>
    store.write((tx) => undoClosing(tx, caller, Number(params.id))),
  );

  api.http(reports.closeReport, ({ caller, params, body: { clientKey, ...resolution } }) =>
    store.write((tx) =>
      createOnce(
        tx,
        { authorId: caller.id, clientKey, content: ['resolution', params.id, resolution] },
        () => resolveReport(tx, caller, Number(params.id), resolution),
        (id) => readReport(tx.db, caller, id, tx.now),
      ),
    ),
  );
};

const sanctionRoutes: Feature = (api, { store, clock }) => {
  api.http(moderation.listMemberContent, ({ caller, params, query }) =>
    contentBy(store.db, caller, params.id, query),
  );

  api.http(sanctions.readModerationRecord, ({ caller, params }) =>
    recordOf(store.db, caller, params.id, clock()),
  );

  api.http(moderation.setPostHidden, async ({ caller, params, body }) => {
    await store.write((tx) =>
      setHidden(tx, caller, { kind: 'post', id: Number(params.id) }, body.hidden),
    );
    return DONE;
  });

  api.http(sanctions.previewBulkRemoval, ({ caller, params, query }) =>
    countRecent(store.db, caller, params.id, query, clock()),
  );

  api.http(sanctions.removeInBulk, ({ caller, params, body: { clientKey, ...order } }) =>
    store.write((tx) =>
      createOnce(
        tx,
        { authorId: caller.id, clientKey, content: ['bulkRemoval', params.id, order] },
        async () => {
          const bulkRemoval = await applyBulkRemoval(tx, caller, params.id, order);
          if (!bulkRemoval) throw new Refusal('conflict', sanctions.nothingToRemove());
          return bulkRemoval;
        },
        (id) => readBulkRemoval(tx.db, id),
      ),
    ),
  );

  api.http(sanctions.revokeBulkRemoval, ({ caller, params }) =>
    store.write((tx) => undoBulkRemoval(tx, caller, Number(params.id))),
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
