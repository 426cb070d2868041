import fc from 'fast-check';

import { withMessage, withoutMessage, withReadMark } from '../patches';
import { newSubjects } from '../subjects';

// Ids run against the order, as those of a website's history do.
const message = (sequence, senderId = 'bob') => ({
  id: String(1000 - sequence),
  sequence,
  senderId,
  read: false,
});
const newestFirst = (messages) => [...messages].sort((a, b) => b.sequence - a.sequence);
const sequence = fc.integer({ min: 1, max: 40 });
const sender = fc.constantFrom('ann', 'bob');

/** Two pages that cover the sequences from `low` to `high`. Null is an end of the conversation. */
function fetched(messages, low, high) {
  const between = (from, to) =>
    newestFirst(messages).filter((m) => m.sequence >= from && m.sequence <= to);
  return [
    { items: between(20, high ?? 99), next: '20', newer: high && String(high) },
    { items: between(low ?? 0, 19), next: low && String(low), newer: '19' },
  ];
}

it('turns old pages and events into a fresh fetch, however arrivals repeat and overtake', () => {
  const events = fc.array(fc.tuple(fc.constantFrom('new', 'deleted', 'read'), sequence, sender));
  const [low, high] = [fc.constantFrom(null, 10), fc.constantFrom(null, 30)];
  fc.assert(
    fc.property(fc.uniqueArray(sequence), events, low, high, (first, happened, from, to) => {
      const stored = new Map(first.map((at) => [at, message(at)]));
      let pages = fetched([...stored.values()], from, to);
      for (const [kind, at, who] of happened) {
        if (kind === 'new') {
          if (!stored.has(at)) stored.set(at, message(at, who));
          pages = withMessage(pages, { ...stored.get(at), read: false });
        } else if (kind === 'deleted') {
          stored.delete(at);
          pages = withoutMessage(pages, message(at).id);
        } else {
          for (const [key, held] of stored)
            if (key <= at && held.senderId !== who) stored.set(key, { ...held, read: true });
          pages = withReadMark(pages, { readerId: who, throughSequence: at });
        }
      }
      expect(pages).toEqual(fetched([...stored.values()], from, to));
    }),
    { seed: 1 },
  );
});

it('shows a subject where it changes, unless the text begins with it', () => {
  const said = [
    ['Boat', 'Is it sold?'],
    ['Re: Boat', 'No'],
    [null, 'From the app'],
    ['Re: Re: Boat', 'Good'],
    ['Meet me at…', 'Meet me\nat nine'],
    ['Re: Meet me at…', 'Fine'],
    ['Rent', 'It is due'],
  ].map(([subject, text], id) => ({ id, subject, text }));
  expect([...newSubjects(said.reverse()).values()]).toEqual(['Boat', 'Rent']);
});
