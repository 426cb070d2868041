import { useQuery } from '@tanstack/react-query';

import { askPermission } from '@/lib/notifications/permission';

import { needsPermissionPrompt, showOngoingNotification } from './ongoing-notification';
import { isOn } from './playback';
import { playbackPhase } from './player';

/** The way to ask for the notification permission, or null when there is nothing to ask. */
export function usePermissionPrompt(stationName: string): (() => Promise<void>) | null {
  const needed = useQuery({
    queryKey: ['radio-permission-prompt'],
    queryFn: needsPermissionPrompt,
    staleTime: 0,
  });
  if (!needed.data) return null;
  return async () => {
    await askPermission();
    if (isOn(playbackPhase.get())) showOngoingNotification(stationName);
    await needed.refetch();
  };
}
