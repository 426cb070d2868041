import {
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
} from 'expo-notifications';
import { Linking } from 'react-native';

import type { PermissionState } from './permission-state';

// Android 13 reports the status `denied` before it has ever asked, so only `canAskAgain` tells.
function stateOf({ granted, canAskAgain, status }: NotificationPermissionsStatus): PermissionState {
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

export const readPermission = async (): Promise<PermissionState> =>
  stateOf(await getPermissionsAsync());

/** Shows the system's prompt if it still can. Explain why before calling this. */
export const askPermission = async (): Promise<PermissionState> =>
  stateOf(await requestPermissionsAsync());

/** Null where the platform has no way there. */
export const openSystemSettings: (() => Promise<void>) | null = () => Linking.openSettings();

/** A phone changes it only while the app is away. */
export const watchPermission = (_onChange: () => void) => () => {};
