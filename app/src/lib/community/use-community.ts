import { t } from '@lingui/core/macro';
import { type Community, readCommunity } from '@rpg/contract/community';
import { useQuery } from '@tanstack/react-query';

import { callQuery } from '../query/options';

const unknown = (): Community => ({
  name: t`Community`,
  currency: '{amount}',
  termsUrl: null,
  privacyUrl: null,
});

const communityQuery = {
  ...callQuery(readCommunity, {}, { persist: 'essential', public: true }),
  staleTime: 10 * 60_000,
};

/** Neutral values stand in until the server has answered once. */
export const useCommunity = (): Community => useQuery(communityQuery).data ?? unknown();
