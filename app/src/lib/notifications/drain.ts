import {
  confirmDelivery,
  type InboxItem,
  readInbox,
  readLatestNotifications,
} from '@rpg/contract/notifications';
import { AppState } from 'react-native';

import { request } from '../api/client';
import { activeSession } from '../session/state';
import { cursorFor, saveCursor } from './cursor';
import { readPermission } from './permission';
import { isSilenced } from './silence';
import { readTray, removeFromTray, showInTray } from './tray';
import { freshItems, outdatedEntries, planTray, revisedEntries, type TrayEntry } from './tray-plan';

export interface Arrival {
  entry: TrayEntry;
  /** False when the system would not show it, as without permission. */
  inTray: boolean;
}

/** A handler that shows the entry itself answers, when that is over, whether it could be read. */
export type ArrivalHandler = (arrival: Arrival) => Promise<boolean> | void;

export const arrivalHandlers = new Set<ArrivalHandler>();

export const isInBackground = (): boolean => AppState.currentState === 'background';

async function fetchAfter(shownId: number): Promise<{ items: InboxItem[]; lastId: number }> {
  const items: InboxItem[] = [];
  let lastId = shownId;
  for (;;) {
    const page = await request(readInbox, { query: { after: String(lastId) } });
    items.push(...freshItems(page.items, page.now));
    // A cursor above the server's latest id, left by a restored backup, would skip new items.
    lastId = Number(page.next ?? page.items.at(-1)?.id ?? Math.min(lastId, Number(page.latestId)));
    if (page.next === null) return { items, lastId };
  }
}

/** Answers whether the member has had the chance to read all of them. */
async function announce(items: InboxItem[], sessionEnd: AbortSignal): Promise<boolean> {
  const audible = isInBackground() ? items : items.filter(({ link }) => !isSilenced(link));
  const arrivals: Arrival[] = [];
  for (const entry of planTray(audible)) {
    if (sessionEnd.aborted) return false;
    arrivals.push({ entry, inTray: await showInTray(entry) });
    if (sessionEnd.aborted) await removeFromTray(entry.key);
  }
  if (sessionEnd.aborted) return false;
  const handled = arrivals.flatMap((arrival) =>
    [...arrivalHandlers].map((handle) => handle(arrival)),
  );
  return !(await Promise.all(handled)).includes(false);
}

async function updateTray(sessionEnd: AbortSignal): Promise<void> {
  if ((await readTray()).length === 0) return;
  const latest = await request(readLatestNotifications);
  // Read again, so that an entry which was swiped away meanwhile does not come back.
  const shown = await readTray();
  if (sessionEnd.aborted) return;
  await Promise.all([
    ...outdatedEntries(shown, latest).map(({ key }) => removeFromTray(key)),
    ...revisedEntries(shown, latest).map((entry) => showInTray(entry, { quiet: true })),
  ]);
}

async function drainOnce(): Promise<void> {
  const session = activeSession();
  if (!session) return;
  const sessionEnd = session.lifetime.signal;

  const cursor = await cursorFor(session.token);
  if (sessionEnd.aborted) return;
  const { items, lastId: shownId } = await fetchAfter(cursor.shownId);
  if (!(await announce(items, sessionEnd)) || sessionEnd.aborted) return;

  const confirmedId = Math.min(cursor.confirmedId, shownId);
  if (shownId !== cursor.shownId) await saveCursor({ ...cursor, shownId, confirmedId });
  if (shownId > confirmedId && !sessionEnd.aborted) {
    await request(confirmDelivery, { body: { throughId: String(shownId) } });
    await saveCursor({ ...cursor, shownId, confirmedId: shownId });
  }
  await updateTray(sessionEnd);
}

let running: Promise<unknown> = Promise.resolve();
let queued: Promise<void> | null = null;

/** Shows what is new in the inbox. Runs never overlap, and calls made during one share the next. */
export async function drainInbox(): Promise<void> {
  // With no way to show them they stay in the inbox, and pending in the admins' figures.
  if (isInBackground() && (await readPermission()) !== 'granted') return;
  if (queued) return queued;
  queued = running.then(() => {
    queued = null;
    return drainOnce();
  });
  running = queued.catch(() => undefined);
  return queued;
}
