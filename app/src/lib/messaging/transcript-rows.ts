import { isSameDay } from 'date-fns/isSameDay';

import type { Outgoing } from './outgoing';

export interface TranscriptItem {
  id: string;
  text: string;
  createdAt: string;
}

export type TranscriptRow<Item> =
  | { kind: 'day'; key: string; at: string }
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
): TranscriptRow<Item>[] {
  const rows: TranscriptRow<Item>[] = [];
  let previous: Item | undefined;
  for (const item of [...newestFirst].reverse()) {
    const opensDay = previous ? !isSameDay(previous.createdAt, item.createdAt) : !hasOlder;
    if (opensDay) rows.push({ kind: 'day', key: `day-${item.id}`, at: item.createdAt });
    const paused =
      !previous || Date.parse(item.createdAt) - Date.parse(previous.createdAt) > PAUSE_MS;
    rows.push({
      kind: 'message',
      key: item.id,
      item,
      justAfter: opensDay || paused ? undefined : previous,
    });
    previous = item;
  }
  for (const message of outgoing) rows.push({ kind: 'outgoing', key: message.clientKey, message });
  return rows;
}
