import { isKindAvailable, NOTIFICATION_KINDS } from '@rpg/contract/notifications';
import * as Notifications from 'expo-notifications';

import { KIND_WORDING } from './kinds';
import { readPermission } from './permission';
import type { ShownEntry, TrayEntry } from './tray-plan';

function shownEntryOf({ request }: Notifications.Notification): ShownEntry | null {
  const itemId = request.content.data?.itemId;
  return typeof itemId === 'string' ? { key: request.identifier, itemId } : null;
}

/** Installs the foreground handler and one Android channel for each kind. */
export async function prepareTray(): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => {
      // Anything else is the radio's ongoing notification, which must not interrupt.
      const announces = shownEntryOf(notification) !== null;
      return {
        shouldShowList: true,
        shouldShowBanner: announces,
        shouldPlaySound: announces,
        shouldSetBadge: false,
      };
    },
  });
  for (const kind of NOTIFICATION_KINDS.filter(isKindAvailable)) {
    await Notifications.setNotificationChannelAsync(kind, {
      name: KIND_WORDING[kind].label,
      description: KIND_WORDING[kind].hint,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Answers whether the system took it. */
export async function showInTray(entry: TrayEntry): Promise<boolean> {
  if ((await readPermission()) !== 'granted') return false;
  const { key, itemId, kind, title, body, link } = entry;
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    content: { title, body, sound: true, data: { itemId, link } },
    trigger: { channelId: kind },
  });
  return true;
}

export async function readTray(): Promise<ShownEntry[]> {
  const presented = await Notifications.getPresentedNotificationsAsync();
  return presented.flatMap((notification) => shownEntryOf(notification) ?? []);
}

export const removeFromTray = (key: string): Promise<void> =>
  Notifications.dismissNotificationAsync(key);

export async function clearTray(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.dismissAllNotificationsAsync();
}

/** Reports each tap once, starting with the one that launched the app. */
export function onTrayTap(open: (link: string) => void): () => void {
  const handle = (response: Notifications.NotificationResponse | null) => {
    if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
    Notifications.clearLastNotificationResponse();
    const link = response.notification.request.content.data?.link;
    if (typeof link === 'string') open(link);
  };
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
