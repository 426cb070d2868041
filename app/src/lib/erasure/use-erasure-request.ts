import { readErasureRequest, requestErasure } from '@rpg/contract/erasure';
import { useMutation, useQuery } from '@tanstack/react-query';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { callQuery } from '../query/options';
import { queryClient } from '../query/query-client';

const options = callQuery(readErasureRequest, {});

export function useErasureRequest() {
  const query = useQuery({ ...options, staleTime: 0 });
  const asking = useMutation({
    mutationFn: () => request(requestErasure),
    onSuccess: (answer) => queryClient.setQueryData(options.queryKey, answer),
    onError: (error): void => toastFailure(error, () => asking.mutate()),
  });
  return { query, ask: () => asking.mutate(), busy: asking.isPending };
}
