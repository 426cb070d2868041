import {
  type ListedNotification,
  markNotificationsRead,
  readLatestNotifications,
} from '@rpg/contract/notifications';
import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { request } from '../api/client';
import { callQuery } from '../query/options';
import { queryClient } from '../query/query-client';
import { useAppInFront } from '../use-app-in-front';
import { placeOf } from './silence';

/** Never saved to disk: for admins it may hold payment data. */
const latestQuery = callQuery(readLatestNotifications, {});

export const useLatestNotifications = () => useQuery(latestQuery);

/** Private messages have their own count. */
export const useUnreadNotificationCount = (): number =>
  useLatestNotifications().data?.items.filter(({ read, kind }) => !read && kind !== 'pm').length ??
  0;

export function markRead(ids: string[]): void {
  queryClient.setQueryData(
    latestQuery.queryKey,
    (held) =>
      held && {
        ...held,
        items: held.items.map((item) => (ids.includes(item.id) ? { ...item, read: true } : item)),
      },
  );
  // After a failure the next fetch shows them as unread again.
  request(markNotificationsRead, { body: { ids } }).catch(() => undefined);
}

const isShownAt = (pathname: string, { link }: ListedNotification): boolean =>
  !!link?.startsWith('/') && [placeOf(link), decodeURIComponent(placeOf(link))].includes(pathname);

/** A notification is read once the screen that it leads to is in front. */
export function useNotificationReadMarks(): void {
  const items = useLatestNotifications().data?.items;
  const pathname = usePathname();
  const inFront = useAppInFront();
  useEffect(() => {
    const shown = items?.filter((item) => !item.read && isShownAt(pathname, item)) ?? [];
    if (inFront && shown.length > 0) markRead(shown.map(({ id }) => id));
  }, [items, pathname, inFront]);
}
