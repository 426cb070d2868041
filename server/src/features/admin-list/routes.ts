import { listAdmins } from '@rpg/contract/admin-list';

import { wholeList } from '../../core/db/paging';
import type { Feature } from '../access/api';
import { adminList } from './actions';

export const adminListRoutes: Feature = (api, { clock, store }) => {
  api.http(listAdmins, async ({ caller }) =>
    wholeList(await adminList(store.db, caller.groupSettings, clock())),
  );
};
