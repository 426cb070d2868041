import { isSameDay } from 'date-fns/isSameDay';

import type { Outgoing } from './outgoing';

export interface TranscriptItem {
  id: string;
  text: string;
  createdAt: string;
}

export type TranscriptRow<Item> =
  | { kind: 'day'; key: string; at: string }
  | { kind: 'unread'; key: string }
  | { kind: 'message'; key: string; item: Item; justAfter: Item | undefined }
  | { kind: 'outgoing'; key: string; message: Outgoing };

const PAUSE_MS = 5 * 60_000;

/**
 * Oldest first, with a row where the day changes. The oldest message gets one only at the very
 * beginning: otherwise it would vanish when the page before arrives, and the list would jump.
 */
export function transcriptRows<Item extends TranscriptItem>(
  newestFirst: readonly Item[],
  hasOlder: boolean,
  outgoing: readonly Outgoing[] = [],
  firstUnreadId?: string,
): TranscriptRow<Item>[] {
  const rows: TranscriptRow<Item>[] = [];
  let previous: Item | undefined;
  for (const item of [...newestFirst].reverse()) {
    const opensDay = previous ? !isSameDay(previous.createdAt, item.createdAt) : !hasOlder;
    if (opensDay) rows.push({ kind: 'day', key: `day-${item.id}`, at: item.createdAt });
    const opensUnread = item.id === firstUnreadId;
    if (opensUnread) rows.push({ kind: 'unread', key: `unread-${item.id}` });
    const paused =
      !previous || Date.parse(item.createdAt) - Date.parse(previous.createdAt) > PAUSE_MS;
    rows.push({
      kind: 'message',
      key: item.id,
      item,
      justAfter: opensDay || opensUnread || paused ? undefined : previous,
    });
    previous = item;
  }
  for (const message of outgoing) rows.push({ kind: 'outgoing', key: message.clientKey, message });
  return rows;
}

/** Whether two runs of consecutive messages, newest first, have one in common. */
export const overlap = (a: readonly TranscriptItem[], b: readonly TranscriptItem[]): boolean =>
  a.some(({ id }) => id === b[0]?.id) || b.some(({ id }) => id === a[0]?.id);
