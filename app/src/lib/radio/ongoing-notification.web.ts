// A browser shows its own media controls, which the web output feeds.

export const NEEDS_PERMISSION = false;
export function showOngoingNotification(): void {}
export async function hideOngoingNotification(): Promise<void> {}
export function setUpOngoingNotification(): void {}
