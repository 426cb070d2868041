import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';

import { queryClient } from '../query/query-client';

const KEY = 'notifications.invitationDeclined';

function decline(): void {
  queryClient.setQueryData([KEY], true);
  void AsyncStorage.setItem(KEY, 'yes');
}

/** Home invites the member to allow notifications until they answer "Not now" on this device. */
export function useInvitation() {
  const { data: declined } = useQuery({
    queryKey: [KEY],
    queryFn: async () => (await AsyncStorage.getItem(KEY)) !== null,
  });
  return { open: declined === false, decline };
}
