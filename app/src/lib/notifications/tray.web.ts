import { readPermission } from './permission';
import type { ShownEntry, TrayEntry } from './tray-plan';

const shown = new Map<string, { itemId: string; notification: Notification }>();
const tapHandlers = new Set<(link: string) => void>();

export async function prepareTray(): Promise<void> {}

export async function showInTray({ key, itemId, title, body, link }: TrayEntry): Promise<boolean> {
  if ((await readPermission()) !== 'granted') return false;
  // A notification that replaces another by its tag makes no sound, so the old one goes first.
  await removeFromTray(key);
  let notification: Notification;
  try {
    notification = new Notification(title, { body, tag: key });
  } catch {
    // Phone browsers grant the permission but refuse notifications from a page.
    return false;
  }
  notification.onclick = () => {
    window.focus();
    void removeFromTray(key);
    tapHandlers.forEach((open) => open(link));
  };
  shown.set(key, { itemId, notification });
  return true;
}

export const readTray = async (): Promise<ShownEntry[]> =>
  Array.from(shown, ([key, { itemId }]) => ({ key, itemId }));

export async function removeFromTray(key: string): Promise<void> {
  shown.get(key)?.notification.close();
  shown.delete(key);
}

export async function clearTray(): Promise<void> {
  await Promise.all([...shown.keys()].map(removeFromTray));
}

export function onTrayTap(open: (link: string) => void): () => void {
  tapHandlers.add(open);
  return () => tapHandlers.delete(open);
}
