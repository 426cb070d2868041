import { findMembers, readProfile } from '@rpg/contract/members';

import { wholeList } from '../../core/db/paging';
import type { Feature } from '../access/api';
import { findProfile, profilesByName } from './profiles';

export const memberRoutes: Feature = (api, { store }) => {
  api.http(findMembers, async ({ caller, query }) =>
    wholeList(await profilesByName(store.db, caller, query.q)),
  );
  api.http(readProfile, ({ caller, params }) => findProfile(store.db, caller, params.id));
};
