import { serviceWorker, serviceWorkers } from '../web-app/service-worker.web';
import { readPermission } from './permission';
import type { ShownEntry, TrayEntry } from './tray-plan';

// Phone browsers show notifications only through a service worker. Without one, the page tries.
const fromPage = new Map<string, Notification>();
const tapHandlers = new Set<(link: string) => void>();

const reportTap = (link: string) => tapHandlers.forEach((open) => open(link));

function onWorkerMessage({ data }: MessageEvent<{ tappedLink?: string }>): void {
  if (data.tappedLink) reportTap(data.tappedLink);
}

export async function prepareTray(): Promise<void> {
  serviceWorkers()?.addEventListener('message', onWorkerMessage);
}

async function shownNow(): Promise<Notification[]> {
  // Safari has these calls only in an app that is on the home screen.
  const fromWorker = await (await serviceWorker())?.getNotifications?.().catch(() => []);
  return [...fromPage.values(), ...(fromWorker ?? [])];
}

function showFromPage({ key, title, link }: TrayEntry, options: NotificationOptions): void {
  const notification = new Notification(title, options);
  notification.onclick = () => {
    window.focus();
    void removeFromTray(key);
    reportTap(link);
  };
  notification.onclose = () => fromPage.get(key) === notification && fromPage.delete(key);
  fromPage.set(key, notification);
}

export async function showInTray(entry: TrayEntry, { quiet = false } = {}): Promise<boolean> {
  const { key, title, body } = entry;
  if ((await readPermission()) !== 'granted') return false;
  // A notification that replaces another by its tag makes no sound, so the old one goes first.
  await removeFromTray(key);
  const options = { body, tag: key, silent: quiet, icon: '/brand/icon-192.png', data: entry };
  const worker = await serviceWorker();
  try {
    if (worker?.active) await worker.showNotification(title, options);
    else showFromPage(entry, options);
    return true;
  } catch {
    return false;
  }
}

export const readTray = async (): Promise<ShownEntry[]> =>
  (await shownNow()).map(({ data }) => data);

async function close(matches: (tag: string) => boolean): Promise<void> {
  for (const notification of await shownNow()) if (matches(notification.tag)) notification.close();
  for (const key of fromPage.keys()) if (matches(key)) fromPage.delete(key);
}

export const removeFromTray = (key: string): Promise<void> => close((tag) => tag === key);

export const clearTray = (): Promise<void> => close(() => true);

export function onTrayTap(open: (link: string) => void): () => void {
  tapHandlers.add(open);
  return () => tapHandlers.delete(open);
}
