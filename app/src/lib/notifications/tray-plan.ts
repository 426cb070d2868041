import { plural, t } from '@lingui/core/macro';
import { isolate } from '@rpg/contract/bidi';
import { shownName } from '@rpg/contract/i18n';
import { chatboxPath } from '@rpg/contract/chat';
import {
  type InboxItem,
  isFresh,
  type ListedNotification,
  type NotificationKind,
} from '@rpg/contract/notifications';
import { translate } from '@rpg/contract/phrase';
import type { List } from '@rpg/contract/shapes';

import { KIND_WORDING } from './kinds';
import { placeOf } from './silence';

/** The screen that shows notifications in full, for those with no screen of their own. */
export const LATEST_LINK = '/latest';
const MOST_ENTRIES_AT_ONCE = 4;
const SUMMARY_KEY = 'backlog';

export interface TrayEntry {
  /** An entry replaces the one shown under the same key. */
  key: string;
  /** The newest inbox item that it stands for, and how many there are. */
  itemId: string;
  count: number;
  kind: NotificationKind;
  title: string;
  body: string;
  link: string;
}

export type ShownEntry = Omit<TrayEntry, 'kind'>;

export const titleOf = ({ title, titlePhrase }: InboxItem): string =>
  translate(titlePhrase, isolate(shownName(title)));

export const bodyOf = ({ body, bodyPhrase }: InboxItem): string => translate(bodyPhrase, body);

// Each push is worth reading by itself, while a conversation or a thread needs one entry.
const keyOf = ({ id, kind, link }: InboxItem): string =>
  kind === 'push' ? `push:${id}` : `${kind}:${placeOf(link ?? '')}`;

// Android shows a notification's text on the lock screen unless its owner has said otherwise,
// so private text never enters one.
function entryOf(newest: InboxItem, count: number, link: string): TrayEntry {
  const { several, discreet } = KIND_WORDING[newest.kind];
  const isPublic = placeOf(link) === chatboxPath('public');
  const single = discreet && !isPublic ? t(discreet) : isolate(bodyOf(newest));
  return {
    key: keyOf(newest),
    itemId: newest.id,
    count,
    kind: newest.kind,
    title: titleOf(newest),
    body: count > 1 ? several(count) : single,
    link,
  };
}

function summaryOf(items: InboxItem[], newest: InboxItem): TrayEntry {
  const count = items.length;
  const labels = new Set(items.map(({ kind }) => t(KIND_WORDING[kind].label)));
  return {
    key: SUMMARY_KEY,
    itemId: newest.id,
    count,
    kind: newest.kind,
    title: plural(count, { one: '# new notification', other: '# new notifications' }),
    body: [...labels].join(' · '),
    link: LATEST_LINK,
  };
}

export const freshItems = (items: InboxItem[], serverNow: string): InboxItem[] =>
  items.filter(({ createdAt }) => isFresh(Date.parse(createdAt), Date.parse(serverNow)));

/** What to show for items that arrived together, given oldest first. */
export function planTray(items: InboxItem[]): TrayEntry[] {
  const entries = new Map<string, TrayEntry>();
  for (const item of items) {
    const held = entries.get(keyOf(item));
    const link = held?.link ?? item.link ?? LATEST_LINK;
    entries.set(keyOf(item), entryOf(item, (held?.count ?? 0) + 1, link));
  }
  const newest = items.at(-1);
  return newest && entries.size > MOST_ENTRIES_AT_ONCE
    ? [summaryOf(items, newest)]
    : [...entries.values()];
}

/** The shown entries whose item the server no longer lists as unread. */
export function outdatedEntries(
  shown: ShownEntry[],
  latest: List<ListedNotification>,
): ShownEntry[] {
  const standing = new Set(latest.items.filter(({ read }) => !read).map(({ id }) => id));
  const listedFrom = Number(latest.next ?? 0);
  return shown.filter(({ itemId }) => Number(itemId) >= listedFrom && !standing.has(itemId));
}

/** The new wording of the shown entries whose item has been edited. */
export const revisedEntries = (shown: ShownEntry[], latest: List<InboxItem>): TrayEntry[] =>
  shown.flatMap(({ key, itemId, count, title, body, link }) => {
    const item = latest.items.find(({ id }) => id === itemId);
    if (!item || key === SUMMARY_KEY) return [];
    const entry = entryOf(item, count, link);
    return entry.title === title && entry.body === body ? [] : [entry];
  });
