import { type QueryKey, useMutation, useMutationState } from '@tanstack/react-query';

import { toastFailure } from './api/toast-failure';
import { queryClient } from './query/query-client';
import { refresh } from './query/refresh';

/**
 * Switches that the server keeps. `save` answers the new data of the query with this key. A switch
 * moves at once, by way of `unsaved`, and moves back if the server does not take the change.
 */
export function useSwitches<Change extends object>(
  queryKey: QueryKey,
  save: (change: Change) => Promise<unknown>,
) {
  const { mutate } = useMutation({
    mutationKey: queryKey,
    // One at a time, so that the last tap wins.
    scope: { id: JSON.stringify(queryKey) },
    mutationFn: save,
    async onSuccess(saved) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, saved);
    },
    onError(error, change): void {
      toastFailure(error, () => mutate(change));
      // It may have been saved, and only the answer lost.
      void refresh(queryKey);
    },
  });
  const waiting = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => state.variables as Change,
  });
  return { unsaved: Object.assign({}, ...waiting) as Change, change: mutate };
}
