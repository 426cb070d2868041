import type { PermissionState } from './permission-state';

const STATES = { granted: 'granted', default: 'unasked', denied: 'denied' } as const;

export const readPermission = async (): Promise<PermissionState> =>
  'Notification' in globalThis ? STATES[Notification.permission] : 'unsupported';

export async function askPermission(): Promise<PermissionState> {
  if ('Notification' in globalThis) await Notification.requestPermission();
  return readPermission();
}

export const openSystemSettings = null;

/** The site's settings change it while the page stays in front. Returns the way to stop. */
export function watchPermission(onChange: () => void): () => void {
  const stopping = new AbortController();
  navigator.permissions?.query({ name: 'notifications' }).then(
    (status) => status.addEventListener('change', onChange, { signal: stopping.signal }),
    () => undefined,
  );
  return () => stopping.abort();
}
