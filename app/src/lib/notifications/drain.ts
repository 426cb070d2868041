import {
  confirmDelivery,
  type InboxItem,
  readInbox,
  readLatestNotifications,
} from '@rpg/contract/notifications';
import { AppState } from 'react-native';

import { request } from '../api/client';
import { activeSession } from '../session/state';
import { bookmarkFor, saveBookmark } from './bookmark';
import { readPermission } from './permission';
import { isSilenced } from './silence';
import { readTray, removeFromTray, showInTray } from './tray';
import { freshItems, outdatedEntries, planTray, type TrayEntry } from './tray-plan';

export interface Arrival {
  entry: TrayEntry;
  /** False when the system would not show it, as without permission. */
  inTray: boolean;
}

export const arrivalHandlers = new Set<(arrival: Arrival) => void>();

export const isInBackground = (): boolean => AppState.currentState === 'background';

async function fetchAfter(shownId: number): Promise<{ items: InboxItem[]; lastId: number }> {
  const items: InboxItem[] = [];
  let lastId = shownId;
  for (;;) {
    const page = await request(readInbox, { query: { after: String(lastId) } });
    items.push(...freshItems(page.items, page.now));
    // A bookmark above the server's latest id, left by a restored backup, would skip new items.
    lastId = Number(page.next ?? page.items.at(-1)?.id ?? Math.min(lastId, Number(page.latestId)));
    if (page.next === null) return { items, lastId };
  }
}

async function announce(items: InboxItem[], sessionEnd: AbortSignal): Promise<void> {
  const audible = isInBackground() ? items : items.filter(({ link }) => !isSilenced(link));
  for (const entry of planTray(audible)) {
    if (sessionEnd.aborted) return;
    const inTray = await showInTray(entry);
    if (sessionEnd.aborted) return removeFromTray(entry.key);
    arrivalHandlers.forEach((handle) => handle({ entry, inTray }));
  }
}

async function removeOutdated(): Promise<void> {
  const shown = await readTray();
  if (shown.length === 0) return;
  const outdated = outdatedEntries(shown, await request(readLatestNotifications));
  await Promise.all(outdated.map(({ key }) => removeFromTray(key)));
}

async function drainOnce(): Promise<void> {
  const session = activeSession();
  // With no way to show them they stay in the inbox, and pending in the admins' figures.
  if (!session || (isInBackground() && (await readPermission()) !== 'granted')) return;
  const sessionEnd = session.lifetime.signal;

  const bookmark = await bookmarkFor(session.token);
  if (sessionEnd.aborted) return;
  const { items, lastId: shownId } = await fetchAfter(bookmark.shownId);
  await announce(items, sessionEnd);
  if (sessionEnd.aborted) return;

  const confirmedId = Math.min(bookmark.confirmedId, shownId);
  if (shownId !== bookmark.shownId) await saveBookmark({ ...bookmark, shownId, confirmedId });
  if (shownId > confirmedId && !sessionEnd.aborted) {
    await request(confirmDelivery, { body: { throughId: String(shownId) } });
    await saveBookmark({ ...bookmark, shownId, confirmedId: shownId });
  }
  await removeOutdated();
}

let running: Promise<unknown> = Promise.resolve();
let queued: Promise<void> | null = null;

/** Shows what is new in the inbox. Runs never overlap, and calls made during one share the next. */
export function drainInbox(): Promise<void> {
  if (queued) return queued;
  queued = running.then(() => {
    queued = null;
    return drainOnce();
  });
  running = queued.catch(() => undefined);
  return queued;
}
