/** `unasked` can still show the system's prompt; `denied` can be changed only in its settings. */
export type PermissionState = 'granted' | 'unasked' | 'denied' | 'unsupported';
