import { t } from '@lingui/core/macro';
import { type FeedbackStatus, listFeedback, markFeedback } from '@rpg/contract/feedback';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { pagedQuery } from '../query/options';
import { refreshCalls } from '../query/refresh';
import { showToast } from '../toast';

export const useFeedbackInbox = (status: FeedbackStatus) =>
  useInfiniteQuery({ ...pagedQuery(listFeedback, { query: { status } }), staleTime: 0, gcTime: 0 });

export function useMarkFeedback(id: string) {
  const marking = useMutation({
    mutationFn: (handled: boolean) => request(markFeedback, { params: { id }, body: { handled } }),
    onSuccess({ handled }) {
      showToast(handled ? t`Marked as handled.` : t`Reopened.`, { tone: 'success' });
      return refreshCalls(listFeedback);
    },
    onError: (error, handled): void => toastFailure(error, () => marking.mutate(handled)),
  });
  return marking;
}
