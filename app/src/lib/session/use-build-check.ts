import { readCommunity } from '@rpg/contract/community';
import { useMutation } from '@tanstack/react-query';

import { request } from '../api/client';
import { updateNotice } from './state';

/** Asks whether the server accepts this build by now, and lifts the notice if it does. */
export const useBuildCheck = () =>
  useMutation({
    mutationFn: () => request(readCommunity),
    onSuccess: () => updateNotice.set(null),
  });
