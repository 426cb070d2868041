import { type InboxItem, isFresh, type NotificationKind } from '@rpg/contract/notifications';
import type { List } from '@rpg/contract/shapes';

import { KIND_WORDING } from './kinds';
import { placeOf } from './silence';

/** The screen that shows notifications in full, for those with no screen of their own. */
export const LATEST_LINK = '/latest';
const MOST_ENTRIES_AT_ONCE = 4;

export interface TrayEntry {
  /** An entry replaces the one shown under the same key. */
  key: string;
  /** The newest inbox item that it stands for. */
  itemId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  link: string;
}

export type ShownEntry = Pick<TrayEntry, 'key' | 'itemId'>;

interface Group {
  first: InboxItem;
  newest: InboxItem;
  count: number;
}

// Each push is worth reading by itself, while a conversation or a thread needs one entry.
const keyOf = ({ id, kind, link }: InboxItem): string =>
  kind === 'push' ? `push:${id}` : `${kind}:${placeOf(link ?? '')}`;

function groupByKey(items: InboxItem[]): Group[] {
  const groups = new Map<string, Group>();
  for (const item of items) {
    const held = groups.get(keyOf(item));
    groups.set(keyOf(item), {
      first: held?.first ?? item,
      newest: item,
      count: (held?.count ?? 0) + 1,
    });
  }
  return [...groups.values()];
}

// Android shows a notification's text on the lock screen unless its owner has said otherwise,
// so private text never enters one.
function entryOf({ first, newest, count }: Group): TrayEntry {
  const { plural, discreet } = KIND_WORDING[newest.kind];
  return {
    key: keyOf(newest),
    itemId: newest.id,
    kind: newest.kind,
    title: newest.title,
    body: count > 1 ? `${count} new ${plural}` : (discreet ?? newest.body),
    link: first.link ?? LATEST_LINK,
  };
}

function summaryOf(items: InboxItem[], newest: InboxItem): TrayEntry {
  const labels = new Set(items.map(({ kind }) => KIND_WORDING[kind].label));
  return {
    key: 'backlog',
    itemId: newest.id,
    kind: newest.kind,
    title: `${items.length} new notifications`,
    body: [...labels].join(' · '),
    link: LATEST_LINK,
  };
}

export const freshItems = (items: InboxItem[], serverNow: string): InboxItem[] =>
  items.filter(({ createdAt }) => isFresh(Date.parse(createdAt), Date.parse(serverNow)));

/** What to show for items that arrived together, given oldest first. */
export function planTray(items: InboxItem[]): TrayEntry[] {
  const groups = groupByKey(items);
  const newest = items.at(-1);
  return newest && groups.length > MOST_ENTRIES_AT_ONCE
    ? [summaryOf(items, newest)]
    : groups.map(entryOf);
}

/** The shown entries whose item the server no longer lists: read elsewhere, hidden or too old. */
export function outdatedEntries(shown: ShownEntry[], latest: List<InboxItem>): ShownEntry[] {
  const standing = new Set(latest.items.map(({ id }) => id));
  const listedFrom = Number(latest.next ?? 0);
  return shown.filter(({ itemId }) => Number(itemId) >= listedFrom && !standing.has(itemId));
}
