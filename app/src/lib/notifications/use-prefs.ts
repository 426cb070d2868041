import {
  changeNotificationPrefs,
  type NotificationKind,
  type NotificationToggles,
  readNotificationPrefs,
} from '@rpg/contract/notifications';
import { useQuery } from '@tanstack/react-query';

import { request } from '../api/client';
import { callQuery } from '../query/options';
import { useSwitches } from '../use-switches';

const prefsQuery = callQuery(readNotificationPrefs, {}, { persist: true });

export function useNotificationPrefs() {
  const query = useQuery(prefsQuery);
  const { unsaved, change } = useSwitches(
    prefsQuery.queryKey,
    (body: Partial<NotificationToggles>) => request(changeNotificationPrefs, { body }),
  );
  return {
    query,
    unsaved,
    change: (kind: NotificationKind, enabled: boolean) => change({ [kind]: enabled }),
  };
}
