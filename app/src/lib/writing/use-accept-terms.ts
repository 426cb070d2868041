import { acceptTerms } from '@rpg/contract/community';
import { useMutation } from '@tanstack/react-query';

import { request } from '../api/client';
import { updateMe } from '../session/lifecycle';

export const useAcceptTerms = () =>
  useMutation({
    mutationFn: () => request(acceptTerms),
    onSuccess: ({ needsTerms }) => updateMe({ needsTerms }),
  });
