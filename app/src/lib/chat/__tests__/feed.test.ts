import { CHAT_PAGE_SIZE } from '@rpg/contract/chat';
import { UNREAD_IDS_LISTED } from '@rpg/contract/chatboxes';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';

import { createChatFeed, HELD_AT_MOST, HELD_WHILE_READING_BACK } from '../feed';
import { createStateFeed } from '../state-feed';
import { countOf, lacksIds } from '../unread';

const tick = () => new Promise((resolve) => setImmediate(resolve));
const ids = (history) => history.items.map(({ id }) => Number(id));
const countdown = (from, to) => Array.from({ length: from - to + 1 }, (_, step) => from - step);

/** A chatbox whose answers and events travel apart, and arrive only when the test lets them. */
function world({ admin = false } = {}) {
  const stored: any[] = [];
  const events: any[] = [];
  const answers: any[] = [];
  let connected = true;
  let readThroughId = 0;
  // The server knows at once that the member has left the group, and the app only when told.
  const member = { onServer: true, inApp: true };

  const blocker = admin ? { blockedBy: 'root', blockedByName: 'Root' } : {};
  const quote = ({ id, authorId, authorName, text, blocked }) => ({
    id,
    authorId,
    authorName,
    text: blocked ? '' : text,
    status: blocked ? 'blocked' : 'visible',
  });
  function view({ blocked, quoted, mentions, ...row }: any) {
    const parts = { replyTo: quoted && quote(quoted), mentions };
    if (!blocked) return { ...row, ...parts, status: 'visible' };
    return { ...row, ...(admin ? { ...parts, ...blocker } : { text: '' }), status: 'blocked' };
  }
  const listed = (rows) => ({
    ids: rows
      .slice(-UNREAD_IDS_LISTED)
      .reverse()
      .map(({ id }) => id),
    more: rows.length > UNREAD_IDS_LISTED,
  });
  function statesNow(): any[] {
    const unread = stored
      .slice(readThroughId)
      .filter((row) => row.authorId === 'bob' && !row.blocked);
    const mentions = listed(unread.filter((row) => row.mentions));
    const state = {
      channel: 'police',
      readThroughId: String(readThroughId),
      unread: listed(unread),
      mentions,
    };
    return member.onServer ? [state] : [];
  }
  const later = (answer): Promise<any> =>
    new Promise((resolve, reject) =>
      answers.push({
        give: () => (answer ? resolve(answer) : reject(new Error('not_found'))),
        reject,
      }),
    );
  const pageBefore = (before = Infinity, size = CHAT_PAGE_SIZE) => {
    const older = stored.slice(0, before - 1);
    const items = older.slice(-size).reverse().map(view);
    return { items, next: older.length > size ? items.at(-1).id : null };
  };
  const emit = (change) => connected && member.onServer && events.push(change);

  const client = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: 0 } } });
  const feed = createChatFeed({
    client,
    queryKey: ['chat'],
    fetchPage: (before) =>
      later(member.onServer && pageBefore(before ? Number(before) : undefined)),
  });
  const states = createStateFeed({
    client,
    queryKey: ['states'],
    fetchStates: () => later(statesNow()),
    reader: () => ({ id: 'me', ignored: new Set(['gus']) }),
    unconfirmed: () => [],
  });
  const observers = [feed, states].map(({ options }) => new QueryObserver(client, options as any));
  const stops = [states.stop, ...observers.map((observer) => observer.subscribe(() => undefined))];
  const close = () => stops.forEach((stop) => stop());

  function learnMembership(isMember) {
    if (isMember === member.inApp) return;
    member.inApp = isMember;
    void (isMember ? Promise.all([feed.catchUp(), states.catchUp()]) : client.resetQueries());
  }

  function deliver(change) {
    if (change.kind === 'membership') return learnMembership(change.isMember);
    if (change.kind !== 'read') feed.apply(change);
    states.apply({ ...change, channel: 'police' });
  }

  const steps = {
    send(count) {
      const rows = Array.from({ length: count }, (_, step) => {
        const id = String(stored.length + step + 1);
        const authorId = ['me', 'gus'][Number(id) % 9] ?? 'bob';
        const quoted =
          step % 3 === 0 ? stored.at(-1 - ((count * (step + 1)) % stored.length)) : undefined;
        const mentions = count % 2 || step % 5 === 0 ? [{ userId: 'me', name: 'Me' }] : undefined;
        const row = { id, channel: 'police', authorId, authorName: authorId, text: `text ${id}` };
        return { ...row, createdAt: '2027-01-01', quoted, mentions };
      });
      stored.push(...rows);
      emit({ kind: 'arrived', messages: rows.map(view) });
    },
    toggleBlock(back) {
      const row = stored.at(-1 - (back % stored.length));
      if (!row) return;
      row.blocked = !row.blocked;
      if (row.blocked) emit({ kind: 'blocked', block: { id: row.id, ...blocker } });
      else emit({ kind: 'restored', message: view(row) });
    },
    toggleBlocks: (count) => countdown(count, 1).forEach((back) => steps.toggleBlock(back)),
    readElsewhere(back) {
      if (!member.onServer || stored.length - back <= readThroughId) return;
      readThroughId = stored.length - back;
      emit({ kind: 'read', throughId: String(readThroughId) });
    },
    toggleMembership() {
      member.onServer = !member.onServer;
      if (connected) events.push({ kind: 'membership', isMember: member.onServer });
    },
    deliverEvents: (count) => events.splice(0, count).forEach(deliver),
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
      learnMembership(member.onServer);
      void feed.catchUp();
      void states.catchUp();
    },
  };

  async function settle() {
    steps.reconnect();
    do {
      steps.deliverEvents(Infinity);
      steps.answer(0);
      await tick();
      if (answers.length > 0) continue;
      // Stand in for the timers that try a failed refresh again, and refill a short list.
      for (const observer of observers.slice(member.onServer ? 0 : 1)) {
        if (observer.getCurrentResult().isError) void observer.refetch();
      }
      if (heldStates()?.some(lacksIds)) void states.catchUp();
      await tick();
    } while (answers.length > 0);
  }

  const held = (): any => client.getQueryData(['chat']);
  const fresh = () =>
    member.onServer
      ? pageBefore(undefined, Math.max(held().items.length, CHAT_PAGE_SIZE))
      : undefined;
  const heldStates = (): any => client.getQueryData(['states']);
  const counts = (list) =>
    list.map(({ readThroughId, unread, mentions }) => [
      readThroughId,
      countOf(unread),
      countOf(mentions),
    ]);
  const [heldCounts, freshCounts] = [() => counts(heldStates()), () => counts(statesNow())];
  return { ...steps, steps, feed, settle, held, fresh, heldCounts, freshCounts, close };
}

describe('a chat feed', () => {
  it('equals a fresh fetch after any replies, blocks, reads, changes of group, scrolls and failures', async () => {
    const step = fc.tuple(
      fc.constantFrom(
        ...['send', 'toggleBlock', 'toggleBlock', 'deliverEvents', 'deliverEvents'],
        ...['answer', 'answer', 'answer', 'fail', 'scroll', 'drop', 'reconnect', 'reconnect'],
        ...['send', 'answer', 'answer', 'toggleBlocks', 'readElsewhere', 'toggleMembership'],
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
          expect(chat.heldCounts()).toEqual(chat.freshCounts());
        } finally {
          chat.close();
        }
      }),
      { seed: 2027, numRuns: 200 },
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
