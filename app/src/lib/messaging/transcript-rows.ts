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

interface Link {
  previous: TranscriptItem | undefined;
  opensDay: boolean;
  row: Extract<TranscriptRow<TranscriptItem>, { kind: 'message' }>;
}

// A message keeps its row while its neighbour stays, so the list draws only what has changed.
const links = new WeakMap<TranscriptItem, Link>();

function linkOf(item: TranscriptItem, previous: TranscriptItem | undefined): Link {
  const known = links.get(item);
  if (known && known.previous === previous) return known;
  const at = Date.parse(item.createdAt);
  const previousAt = previous ? Date.parse(previous.createdAt) : at;
  const opensDay = !isSameDay(previousAt, at);
  const justAfter = opensDay || at - previousAt > PAUSE_MS ? undefined : previous;
  const link: Link = {
    previous,
    opensDay,
    row: { kind: 'message', key: item.id, item, justAfter },
  };
  links.set(item, link);
  return link;
}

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
    const { opensDay, row } = linkOf(item, previous);
    if (previous ? opensDay : !hasOlder)
      rows.push({ kind: 'day', key: `day-${item.id}`, at: item.createdAt });
    const opensUnread = item.id === firstUnreadId;
    if (opensUnread) rows.push({ kind: 'unread', key: `unread-${item.id}` });
    rows.push((opensUnread ? { ...row, justAfter: undefined } : row) as TranscriptRow<Item>);
    previous = item;
  }
  for (const message of outgoing) rows.push({ kind: 'outgoing', key: message.clientKey, message });
  return rows;
}

/** Whether two runs of consecutive messages, newest first, have one in common. */
export const overlap = (a: readonly TranscriptItem[], b: readonly TranscriptItem[]): boolean =>
  a.some(({ id }) => id === b[0]?.id) || b.some(({ id }) => id === a[0]?.id);
