import { CHAT_PAGE_SIZE } from '@rpg/contract/chat';
import { type QueryClient, type QueryKey, queryOptions } from '@tanstack/react-query';

import { refresh } from '../query/refresh';
import { type ChatChange, type ChatHistory, newest, withChange, withOlder } from './history';

/** Past this many, live messages push the oldest out. Scrolling fetches them again. */
export const HELD_AT_MOST = 6 * CHAT_PAGE_SIZE;
export const HELD_WHILE_READING_BACK = 40 * CHAT_PAGE_SIZE;
const RETRY_EVERY_MS = 10_000;

/** Past this, only the member's own scrolling loads more. */
export const canHoldOlder = (history: ChatHistory | undefined): boolean =>
  !!history?.next && history.items.length + CHAT_PAGE_SIZE < HELD_WHILE_READING_BACK;

interface FeedSource {
  client: QueryClient;
  queryKey: QueryKey;
  fetchPage: (before?: string) => Promise<ChatHistory>;
}

/** Keeps one chatbox's cached history equal to the server's, through fetches and events. */
export function createChatFeed({ client, queryKey, fetchPage }: FeedSource) {
  const journals = new Set<ChatChange[]>();
  let refreshes = 0;
  let readingBack = false;
  let ignored: ReadonlySet<string> = new Set();

  const held = () => client.getQueryData<ChatHistory>(queryKey);

  const shownIn = (history = held()) =>
    history?.items.filter(({ authorId }) => !ignored.has(authorId)).length ?? 0;

  function store(history: ChatHistory): void {
    const refreshFailed = !!client.getQueryState(queryKey)?.error;
    client.setQueryData(queryKey, history);
    // The write has cleared the error, but not the hole that the failure left.
    if (refreshFailed) void client.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }

  /** An answer can be older than events that overtook it, so those are applied to it again. */
  async function journaled<Result>(work: (journal: ChatChange[]) => Promise<Result>) {
    const journal: ChatChange[] = [];
    journals.add(journal);
    try {
      return await work(journal);
    } finally {
      journals.delete(journal);
    }
  }

  /** Any held message may have been blocked meanwhile. After a long absence, the oldest go. */
  function coversHeld({ items }: ChatHistory): boolean {
    const shown = held()?.items ?? [];
    const oldest = shown.at(-1);
    if (!oldest || Number(items.at(-1)?.id) <= Number(oldest.id)) return true;
    return items.length >= Math.min(shown.length + HELD_AT_MOST, HELD_WHILE_READING_BACK);
  }

  const fetchAfresh = () =>
    journaled(async (journal) => {
      const turn = ++refreshes;
      let history = await fetchPage();
      while (history.next && turn === refreshes && !coversHeld(history)) {
        history = withOlder(history, await fetchPage(history.next));
      }
      return journal.reduce(withChange, history);
    });

  const loadPage = (): Promise<void> =>
    journaled(async (journal) => {
      const turn = refreshes;
      const before = held()?.next;
      if (!before) return;
      const page = await fetchPage(before);
      const history = held();
      // The page may predate a gap in the events, or no longer join what is held.
      if (turn !== refreshes || history?.next !== before) return loadPage();
      store(journal.reduce(withChange, withOlder(history, page)));
    });

  /** Reads on past pages that hold only ignored members' messages. */
  async function loadOlder(): Promise<void> {
    const shown = shownIn();
    do await loadPage();
    while (shownIn() === shown && canHoldOlder(held()));
  }

  function apply(change: ChatChange): void {
    journals.forEach((journal) => journal.push(change));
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
    queryKey,
    queryFn: fetchAfresh,
    // Sharing goes by position, so a new message would make a copy of every other.
    structuralSharing: false,
    refetchOnReconnect: false,
    refetchInterval: ({ state }) => (state.error && state.data ? RETRY_EVERY_MS : false),
  });

  const setReadingBack = (reading: boolean) => void (readingBack = reading);
  const setIgnored = (ids: ReadonlySet<string>) => void (ignored = ids);
  return { options, apply, catchUp, loadOlder, setReadingBack, setIgnored };
}
