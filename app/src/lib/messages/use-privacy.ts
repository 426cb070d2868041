import { changeMessagePrivacy, type MessagePrivacy } from '@rpg/contract/messages';
import { useQuery } from '@tanstack/react-query';

import { request } from '../api/client';
import { useSwitches } from '../use-switches';
import { privacyQuery } from './queries';

export const useMessagePrivacy = () => ({
  query: useQuery(privacyQuery),
  ...useSwitches(privacyQuery.queryKey, (body: Partial<MessagePrivacy>) =>
    request(changeMessagePrivacy, { body }),
  ),
});
