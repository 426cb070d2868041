import { usePermission } from '@/lib/notifications/use-permission';

import { NEEDS_PERMISSION, showOngoingNotification } from './ongoing-notification';
import { isOn } from './playback';
import { playbackPhase } from './player';

/** The way to ask for the notification permission, or null when there is nothing to ask. */
export function usePermissionPrompt(stationName: string): (() => Promise<void>) | null {
  const { permission, ask } = usePermission();
  if (!NEEDS_PERMISSION || permission !== 'unasked') return null;
  return async () => {
    await ask();
    if (isOn(playbackPhase.get())) showOngoingNotification(stationName);
  };
}
