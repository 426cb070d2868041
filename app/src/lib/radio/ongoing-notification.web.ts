// A browser shows its own media controls, which the web output feeds.

export const needsPermissionPrompt = async (): Promise<boolean> => false;
export function showOngoingNotification(): void {}
export async function hideOngoingNotification(): Promise<void> {}
export function setUpOngoingNotification(): void {}
