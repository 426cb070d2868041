import type { ListedNotification } from '@rpg/contract/notifications';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppInFront } from '../use-app-in-front';
import { markRead } from './use-latest';

const unreadIds = (items: ListedNotification[] = []): string[] =>
  items.filter(({ read }) => !read).map(({ id }) => id);

/** Marks the list's notifications as read, and returns those that were unread during this visit. */
export function useNewIds(items: ListedNotification[] | undefined): string[] {
  const focused = useIsFocused();
  const [held, setHeld] = useState<string[]>([]);
  const fresh = unreadIds(items).filter((id) => !held.includes(id));
  if (focused && fresh.length > 0) setHeld([...held, ...fresh]);
  if (!focused && held.length > 0) setHeld([]);

  const inFront = useAppInFront();
  useEffect(() => {
    const unread = unreadIds(items);
    if (focused && inFront && unread.length > 0) markRead(unread);
  }, [items, focused, inFront]);
  return held;
}
