import type { Channel } from '@rpg/contract/chat';
import { changePresence, listOnline, readPresence } from '@rpg/contract/chatboxes';
import { useMutation, useQuery } from '@tanstack/react-query';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { usePolledQuery } from '../polling';
import { callQuery } from '../query/options';
import { refreshCalls } from '../query/refresh';

const POLL_MS = 15_000;

export const useOnlineMembers = (channel: Channel) =>
  usePolledQuery({
    ...callQuery(listOnline, { params: { channel } }),
    staleTime: 0,
    refetchInterval: POLL_MS,
  });

export function useHiding() {
  const { data } = useQuery({ ...callQuery(readPresence, {}), staleTime: 0 });
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (hidden: boolean) => request(changePresence, { body: { hidden } }),
    onSuccess: () => refreshCalls(readPresence, listOnline),
    onError: (error, hidden): void => toastFailure(error, () => mutate(hidden)),
  });
  return {
    hidden: isPending ? variables : !!data?.hidden,
    busy: !data || isPending,
    setHidden: mutate,
  };
}
