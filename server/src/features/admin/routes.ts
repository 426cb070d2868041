import { readMemberDetails, readOverview } from '@rpg/contract/admin';
import { listAudit } from '@rpg/contract/audit';
import { searchCharacters, searchMembers } from '@rpg/contract/search';

import type { Feature } from '../access/api';
import { readAuditLog } from '../audit/log';
import { findCharacters, findMembers } from '../search/actions';
import { visibleEntries } from './audit-scope';
import { openMemberDetails } from './member-details';
import { overviewOf } from './overview';

export const adminRoutes: Feature = (api, services) => {
  const { store, clock } = services;
  api.http(readOverview, ({ caller }) => overviewOf(services, caller));
  api.http(searchMembers, ({ caller, query }) => findMembers(store, caller, query, clock()));
  api.http(searchCharacters, ({ query }) => findCharacters(store, query));
  api.http(readMemberDetails, ({ caller, params }) =>
    openMemberDetails(store, caller, params.id, clock()),
  );
  api.http(listAudit, async ({ caller, query }) => {
    const page = await readAuditLog(store.db, query);
    return { ...page, items: await visibleEntries(store.db, caller, page.items) };
  });
};
