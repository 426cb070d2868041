import type { PermissionState } from './permission-state';

const STATES = { granted: 'granted', default: 'unasked', denied: 'denied' } as const;

export const readPermission = async (): Promise<PermissionState> =>
  'Notification' in globalThis ? STATES[Notification.permission] : 'unsupported';

export async function askPermission(): Promise<PermissionState> {
  if ('Notification' in globalThis) await Notification.requestPermission();
  return readPermission();
}

export const openSystemSettings = null;
