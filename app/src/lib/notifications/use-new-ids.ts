import type { ListedNotification } from '@rpg/contract/notifications';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Those that were unread during this visit to the list, which marks them as read at once. */
export function useNewIds(items: ListedNotification[] = []): string[] {
  const focused = useIsFocused();
  const [held, setHeld] = useState<string[]>([]);
  const unread = items.filter(({ id, read }) => !read && !held.includes(id)).map(({ id }) => id);
  if (focused && unread.length > 0) setHeld([...held, ...unread]);
  if (!focused && held.length > 0) setHeld([]);
  return held;
}
