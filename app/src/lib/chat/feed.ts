import { CHAT_PAGE_SIZE } from '@rpg/contract/chat';
import { queryOptions } from '@tanstack/react-query';

import { refresh } from '../query/refresh';
import { type CachePlace, KEPT_BY_EVENTS, storeChanged } from './cache';
import { type ChatChange, type ChatHistory, newest, withChange, withOlder } from './history';
import { createJournal } from './journal';

/** Past this many, live messages push the oldest out. Scrolling fetches them again. */
export const HELD_AT_MOST = 6 * CHAT_PAGE_SIZE;
export const HELD_WHILE_READING_BACK = 40 * CHAT_PAGE_SIZE;

/** Past this, only the member's own scrolling loads more. */
export const canHoldOlder = (history: ChatHistory | undefined): boolean =>
  !!history?.next && history.items.length + CHAT_PAGE_SIZE < HELD_WHILE_READING_BACK;

interface FeedSource extends CachePlace {
  fetchPage: (before?: string) => Promise<ChatHistory>;
}

/** Keeps one chatbox's cached history equal to the server's, through fetches and events. */
export function createChatFeed({ client, queryKey, fetchPage }: FeedSource) {
  const journal = createJournal<ChatChange>();
  let refreshes = 0;
  let readingBack = false;
  let ignored: ReadonlySet<string> = new Set();

  const held = () => client.getQueryData<ChatHistory>(queryKey);

  const shownIn = (history = held()) =>
    history?.items.filter(({ authorId }) => !ignored.has(authorId)).length ?? 0;

  const store = (history: ChatHistory) => storeChanged({ client, queryKey }, history);

  /** Any held message may have been blocked meanwhile. After a long absence, the oldest go. */
  function coversHeld({ items }: ChatHistory): boolean {
    const shown = held()?.items ?? [];
    const oldest = shown.at(-1);
    if (!oldest || Number(items.at(-1)?.id) <= Number(oldest.id)) return true;
    return items.length >= Math.min(shown.length + HELD_AT_MOST, HELD_WHILE_READING_BACK);
  }

  const fetchAfresh = () =>
    journal.during(async (changes) => {
      const turn = ++refreshes;
      let history = await fetchPage();
      while (history.next && turn === refreshes && !coversHeld(history)) {
        history = withOlder(history, await fetchPage(history.next));
      }
      return changes.reduce(withChange, history);
    });

  const loadPage = (): Promise<void> =>
    journal.during(async (changes) => {
      const turn = refreshes;
      const before = held()?.next;
      if (!before) return;
      const page = await fetchPage(before);
      const history = held();
      // The page may predate a gap in the events, or no longer join what is held.
      if (turn !== refreshes || history?.next !== before) return loadPage();
      store(changes.reduce(withChange, withOlder(history, page)));
    });

  /** Reads on past pages that hold only ignored members' messages. */
  async function loadOlder(): Promise<void> {
    const shown = shownIn();
    do await loadPage();
    while (shownIn() === shown && canHoldOlder(held()));
  }

  function apply(change: ChatChange): void {
    journal.record(change);
    const history = held();
    if (!history) return;
    const changed = withChange(history, change);
    if (changed === history) return;
    const hidden = changed.items.length - shownIn(changed);
    const limit = Math.min(readingBack ? Infinity : HELD_AT_MOST + hidden, HELD_WHILE_READING_BACK);
    const overflows = change.kind === 'arrived' && changed.items.length > limit;
    store(overflows ? newest(changed, limit - CHAT_PAGE_SIZE) : changed);
  }

  /** For when events may have been missed. A fetch under way may have missed them too. */
  const catchUp = () => refresh(queryKey, client);

  const options = queryOptions({
    ...KEPT_BY_EVENTS,
    queryKey,
    queryFn: fetchAfresh,
    // Sharing goes by position, so a new message would make a copy of every other.
    structuralSharing: false,
  });

  const setReadingBack = (reading: boolean) => void (readingBack = reading);
  const setIgnored = (ids: ReadonlySet<string>) => void (ignored = ids);
  return { options, apply, catchUp, loadOlder, setReadingBack, setIgnored };
}
