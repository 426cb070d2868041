import { t } from '@lingui/core/macro';
import { isKindAvailable, NOTIFICATION_KINDS } from '@rpg/contract/notifications';
import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import { KIND_WORDING } from './kinds';
import { readPermission } from './permission';
import type { ShownEntry, TrayEntry } from './tray-plan';

const dataSchema = z.object({ itemId: z.string(), count: z.number().default(1), link: z.string() });

function shownEntryOf({ request }: Notifications.Notification): ShownEntry | null {
  const { title, body, data } = request.content;
  const ours = dataSchema.safeParse(data).data;
  return ours ? { ...ours, key: request.identifier, title: title ?? '', body: body ?? '' } : null;
}

/** Installs the foreground handler and one Android channel for each kind. */
export async function prepareTray(): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => {
      // An edit and the radio's ongoing notification must not interrupt.
      const announces =
        shownEntryOf(notification) !== null && !notification.request.content.data?.quiet;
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
      name: t(KIND_WORDING[kind].label),
      description: t(KIND_WORDING[kind].hint),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Answers whether the system took it. A `quiet` entry makes no sound and no banner. */
export async function showInTray(entry: TrayEntry, { quiet = false } = {}): Promise<boolean> {
  if ((await readPermission()) !== 'granted') return false;
  const { key, itemId, count, kind, title, body, link } = entry;
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    content: {
      title,
      body,
      sound: !quiet,
      interruptionLevel: quiet ? 'passive' : 'active',
      data: { itemId, count, link, quiet },
    },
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
