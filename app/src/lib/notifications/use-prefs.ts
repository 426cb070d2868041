import {
  changeNotificationPrefs,
  type NotificationKind,
  type NotificationToggles,
  readNotificationPrefs,
} from '@rpg/contract/notifications';
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { callQuery } from '../query/options';
import { queryClient } from '../query/query-client';

type Change = Partial<NotificationToggles>;

const prefsQuery = callQuery(readNotificationPrefs, {}, { persist: true });
const mutationKey = prefsQuery.queryKey;

/** A switch moves at once, and moves back if the server does not take the change. */
export function useNotificationPrefs() {
  const query = useQuery(prefsQuery);
  const { mutate } = useMutation({
    mutationKey,
    // One at a time, so that the last tap wins.
    scope: { id: changeNotificationPrefs.path },
    mutationFn: (body: Change) => request(changeNotificationPrefs, { body }),
    async onSuccess(prefs) {
      await queryClient.cancelQueries(prefsQuery);
      queryClient.setQueryData(prefsQuery.queryKey, prefs);
    },
    onError: (error, change): void => toastFailure(error, () => mutate(change)),
  });
  const unsaved = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Change,
  });
  return {
    query,
    unsaved: unsaved.reduce((all, change) => ({ ...all, ...change }), {}),
    change: (kind: NotificationKind, enabled: boolean) => mutate({ [kind]: enabled }),
  };
}
