import { t } from '@lingui/core/macro';
import { readMemberDetails } from '@rpg/contract/admin';
import { listCharacters } from '@rpg/contract/characters';
import {
  type GameLink,
  listGameLinks,
  listMemberGameLinks,
  type removeGameLink,
  type unlinkOwn,
} from '@rpg/contract/game-links';
import { useMutation, useQuery } from '@tanstack/react-query';

import { request } from '../api/client';
import { isRefusal } from '../api/failure';
import { toastFailure } from '../api/toast-failure';
import { callQuery } from '../query/options';
import { refreshCalls } from '../query/refresh';
import { showToast } from '../toast';

export type UnlinkCall = typeof unlinkOwn | typeof removeGameLink;

export const useOwnGameLinks = () => useQuery(callQuery(listGameLinks, {}, { persist: true }));

export const useMemberGameLinks = (id: string) =>
  useQuery(callQuery(listMemberGameLinks, { params: { id } }));

export const refreshGameLinks = () =>
  refreshCalls(listGameLinks, listMemberGameLinks, listCharacters, readMemberDetails);

export function useUnlink(call: UnlinkCall, onSettled: () => void) {
  const { mutate, isPending } = useMutation({
    async mutationFn({ id }: GameLink) {
      // A link that is already gone is what was asked for.
      await request(call, { params: { id } }).catch((error: unknown) => {
        if (!isRefusal(error, 'not_found')) throw error;
      });
      await refreshGameLinks();
    },
    onSuccess: () => showToast(t`Game account unlinked.`, { tone: 'success' }),
    onError: (error, link) => toastFailure(error, () => mutate(link)),
    onSettled,
  });
  return { unlink: mutate, busy: isPending };
}
