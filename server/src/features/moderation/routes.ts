import * as moderation from '@rpg/contract/moderation';
import * as reports from '@rpg/contract/reports';
import * as sanctions from '@rpg/contract/sanctions';
import { DONE } from '@rpg/contract/shapes';

import type { Feature } from '../access/api';
import { rateLimit } from '../access/rate-limit';
import { boardWriters } from '../forum/writers/choose';
import { recordOf } from './actions';
import { resolveOnce, undoClosing } from './reports/closing';
import { fileOnce } from './reports/filing';
import { countVisibleReports, readReports } from './reports/views';
import { liftMute, muteOnce } from './sanctions/mutes';
import { countRecent, removeOnce, undoBulkRemoval } from './sanctions/bulk-removals';
import { setHidden, contentBy } from './content/actions';

const reportRoutes: Feature = (api, services) => {
  const { store, clock } = services;
  const reporting = rateLimit(services, 30, 600);
  const writers = boardWriters(api, services);

  api.http(reports.fileReport, async (call) => {
    const { caller, body } = call;
    await reporting.spend(caller.id);
    const postId = Number(body.subject.id);
    const writer = body.subject.kind === 'post' ? await writers.ofPost(call, postId) : null;
    if (writer?.report) await writer.report(call, postId, body);
    else await store.write((tx) => fileOnce(tx, caller, body));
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

  api.http(reports.closeReport, ({ caller, params, body }) =>
    store.write((tx) => resolveOnce(tx, caller, params.id, body)),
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

  api.http(sanctions.removeInBulk, ({ caller, params, body }) =>
    store.write((tx) => removeOnce(tx, caller, params.id, body)),
  );

  api.http(sanctions.revokeBulkRemoval, ({ caller, params }) =>
    store.write((tx) => undoBulkRemoval(tx, caller, Number(params.id))),
  );

  api.http(sanctions.muteMember, ({ caller, params, body }) =>
    store.write((tx) => muteOnce(tx, caller, params.id, body)),
  );

  api.http(sanctions.revokeMute, ({ caller, params }) =>
    store.write((tx) => liftMute(tx, caller, Number(params.id))),
  );
};

export const moderationRoutes: Feature = async (api, services) => {
  await reportRoutes(api, services);
  await sanctionRoutes(api, services);
};
