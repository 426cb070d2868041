import { ignoreMember, listIgnored, unignoreMember } from '@rpg/contract/ignores';

import { wholeList } from '../../core/db/paging';
import type { Feature } from '../access/api';
import { ignore, unignore } from './actions';
import { selectIgnored } from './queries';
import { followStaffChanges } from './staff-changes';

export const ignoreRoutes: Feature = async (api, services) => {
  const { store } = services;
  await followStaffChanges(services);

  api.http(listIgnored, async ({ caller }) =>
    wholeList(await selectIgnored(store.db, caller.groupSettings, caller.id)),
  );
  api.http(ignoreMember, async ({ caller, params }) =>
    wholeList(await store.write((tx) => ignore(tx, caller, params.id))),
  );
  api.http(unignoreMember, async ({ caller, params }) =>
    wholeList(await store.write((tx) => unignore(tx, caller, params.id))),
  );
};
