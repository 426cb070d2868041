import { isSameDay } from 'date-fns/isSameDay';

export interface Spoken {
  id: string;
  createdAt: string;
}

export type TranscriptRow<Item> =
  { kind: 'day'; key: string; at: string } | { kind: 'message'; key: string; item: Item };

/**
 * Oldest first, with a row where the day changes. The oldest message gets one only at the very
 * beginning: otherwise it would vanish when the page before arrives, and the list would jump.
 */
export function transcriptRows<Item extends Spoken>(
  newestFirst: readonly Item[],
  hasOlder: boolean,
): TranscriptRow<Item>[] {
  const rows: TranscriptRow<Item>[] = [];
  let previous: Item | undefined;
  for (const item of [...newestFirst].reverse()) {
    const opensDay = previous ? !isSameDay(previous.createdAt, item.createdAt) : !hasOlder;
    if (opensDay) rows.push({ kind: 'day', key: `day-${item.id}`, at: item.createdAt });
    rows.push({ kind: 'message', key: item.id, item });
    previous = item;
  }
  return rows;
}
