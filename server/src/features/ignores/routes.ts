import { ignoreMember, listIgnored, unignoreMember } from '@rpg/contract/ignores';

import { wholeList } from '../../core/db/paging';
import type { Feature } from '../access/api';
import { ignore, unignore } from './actions';
import { selectIgnored } from './queries';

export const ignoreRoutes: Feature = (api, { store }) => {
  api.http(listIgnored, async ({ caller }) => wholeList(await selectIgnored(store.db, caller.id)));
  api.http(ignoreMember, async ({ caller, params }) =>
    wholeList(await store.write((tx) => ignore(tx, caller.id, params.id))),
  );
  api.http(unignoreMember, async ({ caller, params }) =>
    wholeList(await store.write((tx) => unignore(tx, caller.id, params.id))),
  );
};
