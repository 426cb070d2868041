import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'read-notification-inbox';
/** The shortest that Android allows. Both systems treat it as a wish. */
const INTERVAL_MINUTES = 15;

/** Must run as the bundle loads: a launch in the background mounts no component. */
export function defineBackgroundCheck(check: () => Promise<void>): void {
  defineTask(TASK, () =>
    check().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const startBackgroundChecks = (): Promise<void> =>
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });

export const stopBackgroundChecks = (): Promise<void> => unregisterTaskAsync(TASK);
