import { readMemberDetails, readOverview } from '@rpg/contract/admin';
import { listAudit } from '@rpg/contract/audit';
import { searchMembers } from '@rpg/contract/search';

import type { Feature } from '../access/api';
import { readAuditLog } from '../audit/log';
import { findMembers } from '../search/actions';
import { openMemberDetails } from './member-details';
import { overviewOf } from './overview';

export const adminRoutes: Feature = (api, services) => {
  const { store, clock } = services;
  api.http(readOverview, ({ caller }) => overviewOf(services, caller));
  api.http(searchMembers, ({ query }) => findMembers(store, query, clock()));
  api.http(readMemberDetails, ({ caller, params }) =>
    openMemberDetails(store, caller.id, params.id, clock()),
  );
  api.http(listAudit, ({ query }) => readAuditLog(store.db, query));
};
