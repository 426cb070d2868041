import { t } from '@lingui/core/macro';
import {
  type FigurePeriod,
  grantExemption,
  listFlaggedMembers,
  listLockEvents,
  type MemberLock,
  readAdFigures,
  readMemberLock,
  revokeExemption,
} from '@rpg/contract/ads';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { useReasonForm } from '../drafts/use-reason-form';
import { callQuery, pagedQuery } from '../query/options';
import { queryClient } from '../query/query-client';
import { refreshCalls } from '../query/refresh';
import { showToast } from '../toast';

const lockQuery = (id: string) => callQuery(readMemberLock, { params: { id } });

export const useAdFigures = (days: FigurePeriod) =>
  useQuery({
    ...callQuery(readAdFigures, { query: { days } }),
    staleTime: 0,
    placeholderData: keepPreviousData,
  });

export const useFlaggedMembers = () =>
  useInfiniteQuery({ ...pagedQuery(listFlaggedMembers, {}), staleTime: 0 });

export const useMemberLock = (id: string) => useQuery({ ...lockQuery(id), staleTime: 0 });

export const useLockHistory = (id: string) =>
  useInfiniteQuery({ ...pagedQuery(listLockEvents, { params: { id } }), staleTime: 0 });

function accept(id: string, lock: MemberLock, message: string): void {
  queryClient.setQueryData(lockQuery(id).queryKey, lock);
  void refreshCalls(listLockEvents, listFlaggedMembers, readAdFigures);
  showToast(message, { tone: 'success' });
}

const BLANK = { days: 30, reason: '' };

export const useExemptionForm = (id: string, onGranted: () => void) =>
  useReasonForm(`exemption:${id}`, BLANK, {
    send: async (body) =>
      accept(id, await request(grantExemption, { params: { id }, body }), t`Exemption granted.`),
    onSent: onGranted,
    inline: ['invalid', 'not_found'],
  });

export function useRevokeExemption(id: string) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => request(revokeExemption, { params: { id } }),
    onSuccess: (lock) => accept(id, lock, t`Exemption revoked.`),
    onError: (error): void => toastFailure(error, () => mutate()),
  });
  return { revoke: () => mutate(), revoking: isPending };
}
