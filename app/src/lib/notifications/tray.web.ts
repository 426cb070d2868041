import { readPermission } from './permission';
import type { ShownEntry, TrayEntry } from './tray-plan';

const shown = new Map<string, { entry: ShownEntry; notification: Notification }>();
const tapHandlers = new Set<(link: string) => void>();

export async function prepareTray(): Promise<void> {}

export async function showInTray(entry: TrayEntry, { quiet = false } = {}): Promise<boolean> {
  const { key, title, body, link } = entry;
  if ((await readPermission()) !== 'granted') return false;
  // A notification that replaces another by its tag makes no sound, so the old one goes first.
  await removeFromTray(key);
  let notification: Notification;
  try {
    notification = new Notification(title, { body, tag: key, silent: quiet });
  } catch {
    // Phone browsers grant the permission but refuse notifications from a page.
    return false;
  }
  notification.onclick = () => {
    window.focus();
    void removeFromTray(key);
    tapHandlers.forEach((open) => open(link));
  };
  notification.onclose = () => shown.get(key)?.notification === notification && shown.delete(key);
  shown.set(key, { entry, notification });
  return true;
}

export const readTray = async (): Promise<ShownEntry[]> =>
  Array.from(shown.values(), ({ entry }) => entry);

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
