import { t } from '@lingui/core/macro';
import {
  type IgnoredMember,
  ignoreMember,
  listIgnored,
  unignoreMember,
} from '@rpg/contract/ignores';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { callQuery } from '../query/options';
import { queryClient } from '../query/query-client';
import { showToast } from '../toast';

const ignoredQuery = callQuery(listIgnored, {}, { persist: 'essential' });

export const useIgnored = () => useQuery(ignoredQuery);

const idsOf = (items: IgnoredMember[] | undefined) => new Set(items?.map(({ userId }) => userId));

export const ignoredIdsNow = (): ReadonlySet<string> =>
  idsOf(queryClient.getQueryData(ignoredQuery.queryKey)?.items);

export function useIgnoredIds(): ReadonlySet<string> {
  const items = useIgnored().data?.items;
  return useMemo(() => idsOf(items), [items]);
}

export async function storeIgnored(items: IgnoredMember[]): Promise<void> {
  // A fetch that began before the change would bring the old list back.
  await queryClient.cancelQueries({ queryKey: ignoredQuery.queryKey });
  queryClient.setQueryData(ignoredQuery.queryKey, { items, next: null });
}

export async function setIgnored(member: IgnoredMember, ignored: boolean): Promise<void> {
  const { userId, username } = member;
  try {
    const list = await request(ignored ? ignoreMember : unignoreMember, { params: { id: userId } });
    await storeIgnored(list.items);
    showToast(ignored ? t`You are ignoring ${username}.` : t`You no longer ignore ${username}.`);
  } catch (error) {
    toastFailure(error, () => void setIgnored(member, ignored));
  }
}
