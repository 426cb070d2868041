import { CHAT_PAGE_SIZE } from '@rpg/contract/chat';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';

import { createChatFeed, HELD_AT_MOST, HELD_WHILE_READING_BACK } from '../feed';

const tick = () => new Promise((resolve) => setImmediate(resolve));
const ids = (history) => history.items.map(({ id }) => Number(id));
const countdown = (from, to) => Array.from({ length: from - to + 1 }, (_, step) => from - step);

/** A chatbox whose answers and events travel apart, and arrive only when the test lets them. */
function world({ admin = false } = {}) {
  const stored: any[] = [];
  const events: any[] = [];
  const answers: any[] = [];
  let connected = true;

  const blocker = admin ? { blockedBy: 'root', blockedByName: 'Root' } : {};
  const view = ({ blocked, ...row }) =>
    blocked
      ? { ...row, ...blocker, status: 'blocked', text: admin ? row.text : '' }
      : { ...row, status: 'visible' };
  const pageBefore = (before = Infinity, size = CHAT_PAGE_SIZE) => {
    const older = stored.slice(0, before - 1);
    const items = older.slice(-size).reverse().map(view);
    return { items, next: older.length > size ? items.at(-1).id : null };
  };
  const emit = (change) => connected && events.push(change);

  const client = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: 0 } } });
  const feed = createChatFeed({
    client,
    queryKey: ['chat'],
    fetchPage: (before) => {
      const page = pageBefore(before ? Number(before) : undefined);
      return new Promise((resolve, reject) => answers.push({ give: () => resolve(page), reject }));
    },
  });
  const observer = new QueryObserver(client, feed.options);
  const close = observer.subscribe(() => undefined);

  const steps = {
    send(count) {
      const rows = Array.from({ length: count }, (_, step) => {
        const id = String(stored.length + step + 1);
        const author = { authorId: 'bob', authorName: 'Bob' };
        return { id, channel: 'public', ...author, text: `text ${id}`, createdAt: '2027-01-01' };
      });
      stored.push(...rows);
      emit({ kind: 'arrived', messages: rows.map(view as any) });
    },
    toggleBlock(back) {
      const row = stored.at(-1 - (back % stored.length));
      if (!row) return;
      row.blocked = !row.blocked;
      if (row.blocked) emit({ kind: 'blocked', block: { id: row.id, ...blocker } });
      else emit({ kind: 'restored', message: view(row) });
    },
    deliverEvents: (count) => events.splice(0, count).forEach(feed.apply),
    answer: (which) => answers.splice(which % answers.length, 1)[0]?.give(),
    fail: (which) => answers.splice(which % answers.length, 1)[0]?.reject(new Error('timeout')),
    scroll: () => void feed.loadOlder().catch(() => undefined),
    drop() {
      connected = false;
      events.length = 0;
    },
    reconnect() {
      if (connected) return;
      connected = true;
      void feed.catchUp();
    },
  };

  async function settle() {
    steps.reconnect();
    do {
      steps.deliverEvents(Infinity);
      steps.answer(0);
      await tick();
      // Stands in for the timer that tries a failed refresh again.
      if (observer.getCurrentResult().isError && answers.length === 0) void observer.refetch();
    } while (answers.length > 0);
  }

  const held = (): any => client.getQueryData(['chat']);
  const fresh = () => pageBefore(undefined, Math.max(held().items.length, CHAT_PAGE_SIZE));
  return { ...steps, steps, feed, settle, held, fresh, close };
}

describe('a chat feed', () => {
  it('equals a fresh fetch after any sends, blocks, scrolls, failures and disconnects', async () => {
    const step = fc.tuple(
      fc.constantFrom(
        ...['send', 'toggleBlock', 'toggleBlock', 'deliverEvents', 'deliverEvents'],
        ...['answer', 'answer', 'answer', 'fail', 'scroll', 'drop', 'reconnect', 'reconnect'],
      ),
      fc.integer({ min: 1, max: 130 }),
    );
    const steps = fc.array(step, { maxLength: 60, size: 'max' });
    await fc.assert(
      fc.asyncProperty(fc.boolean(), steps, async (admin, script) => {
        const chat = world({ admin });
        try {
          for (const [name, amount] of script) {
            chat.steps[name](amount);
            await tick();
          }
          await chat.settle();
          expect(chat.held()).toEqual(chat.fresh());
        } finally {
          chat.close();
        }
      }),
      { seed: 2027, numRuns: 400 },
    );
  });

  it('holds each of 52 messages once when it had 1 to 50 and is sent 3 to 52', async () => {
    const chat = world();
    chat.send(50);
    await chat.settle();
    chat.drop();
    chat.send(2);
    await chat.settle();
    expect(ids(chat.held())).toEqual(countdown(52, 1));
    chat.close();
  });

  it('holds all 130 in order when it had 1 to 10 and missed the rest', async () => {
    const chat = world();
    chat.send(10);
    await chat.settle();
    chat.drop();
    chat.send(120);
    await chat.settle();
    expect(ids(chat.held())).toEqual(countdown(130, 1));
    chat.close();
  });

  it('starts again from the newest messages after a long absence', async () => {
    const chat = world();
    chat.send(10);
    await chat.settle();
    chat.drop();
    chat.send(10_000);
    await chat.settle();
    expect(chat.held().items.length).toBeLessThanOrEqual(HELD_AT_MOST + CHAT_PAGE_SIZE);
    expect(chat.held()).toEqual(chat.fresh());
    chat.close();
  });

  it.each([
    ['at the end', false, HELD_AT_MOST],
    ['reading back', true, HELD_WHILE_READING_BACK],
  ])('stays bounded through 10,000 live messages with the member %s', async (_, back, limit) => {
    const chat = world();
    await chat.settle();
    chat.feed.setReadingBack(back);
    for (let batch = 0; batch < 1000; batch++) {
      chat.send(10);
      chat.deliverEvents(1);
    }
    expect(chat.held().items.length).toBeLessThanOrEqual(limit);
    chat.scroll();
    await chat.settle();
    expect(chat.held()).toEqual(chat.fresh());
    chat.close();
  });
});
