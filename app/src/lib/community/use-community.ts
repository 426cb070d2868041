import { t } from '@lingui/core/macro';
import {
  type Community,
  communityChanged,
  readCommunity,
  SOURCE_LANGUAGE,
} from '@rpg/contract/community';
import { useQuery } from '@tanstack/react-query';

import { callQuery } from '../query/options';
import { queryClient } from '../query/query-client';
import { useOnConnect, useServerEvent } from '../socket/hooks';

const unknown = (): Community => ({
  name: t`Community`,
  currency: '{amount}',
  termsUrl: null,
  privacyUrl: null,
  color: null,
  logoPath: null,
  links: {},
  language: SOURCE_LANGUAGE,
  languages: [],
});

export const communityQuery = {
  ...callQuery(readCommunity, {}, { public: true }),
  staleTime: 10 * 60_000,
};

/** Neutral values stand in until the server has answered once. */
export const useCommunity = (): Community => useQuery(communityQuery).data ?? unknown();

export function useCommunitySync(): void {
  const { queryKey } = communityQuery;
  useServerEvent(communityChanged, (community) => queryClient.setQueryData(queryKey, community));
  useOnConnect(() => queryClient.refetchQueries({ queryKey }, { cancelRefetch: false }));
}
