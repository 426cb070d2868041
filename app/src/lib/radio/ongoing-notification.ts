import { t } from '@lingui/core/macro';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  dismissNotificationAsync,
  type NotificationTaskPayload,
  registerTaskAsync,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { readPermission } from '@/lib/notifications/permission';

/** Names the notification, its channel and its category. */
const RADIO = 'radio';
const STOP_ACTION = 'radio.stop';
const STOP_TASK = 'radio-stop';

let queue: Promise<unknown> = Promise.resolve();

/** In order, or a quick Stop would leave the notification behind. The radio plays if one fails. */
function enqueue(step: () => Promise<unknown>): Promise<unknown> {
  return (queue = queue.then(step).catch(() => undefined));
}

export const NEEDS_PERMISSION: boolean = true;

export function showOngoingNotification(stationName: string): void {
  void enqueue(async () => {
    if ((await readPermission()) !== 'granted') return;
    await scheduleNotificationAsync({
      identifier: RADIO,
      content: {
        title: stationName,
        body: t`The radio has started and keeps playing in the background.`,
        data: { link: '/radio' },
        categoryIdentifier: RADIO,
        sticky: true,
        autoDismiss: false,
        sound: false,
      },
      trigger: { channelId: RADIO },
    });
  });
}

export const hideOngoingNotification = (): Promise<unknown> =>
  enqueue(() => dismissNotificationAsync(RADIO));

export function setUpOngoingNotification(stop: () => void): void {
  async function answer(payload: NotificationTaskPayload): Promise<void> {
    if (!('actionIdentifier' in payload) || payload.actionIdentifier !== STOP_ACTION) return;
    stop();
    await hideOngoingNotification();
  }

  addNotificationResponseReceivedListener(answer);
  void enqueue(() =>
    setNotificationCategoryAsync(RADIO, [
      { identifier: STOP_ACTION, buttonTitle: t`Stop`, options: { opensAppToForeground: false } },
    ]),
  );
  // The notification outlives an app that was killed while playing.
  void hideOngoingNotification();

  if (Platform.OS !== 'android') return;
  void enqueue(() =>
    setNotificationChannelAsync(RADIO, {
      name: t`Radio`,
      importance: AndroidImportance.LOW,
      showBadge: false,
    }),
  );
  // Only a task hears Stop once the app has been killed.
  defineTask<NotificationTaskPayload>(STOP_TASK, ({ data }) => answer(data));
  void enqueue(() => registerTaskAsync(STOP_TASK));
}
