import { NOTIFICATION_KINDS } from '@rpg/contract/notifications';
import fc from 'fast-check';

import { freshItems, outdatedEntries, planTray } from '../tray-plan';

const item = (id, fields = {}) => ({
  id: String(id),
  kind: 'pm',
  title: 'Ann',
  body: 'The safe code is 4711',
  link: '/conversation/7',
  createdAt: '2027-03-26T12:00:00.000Z',
  ...fields,
});

describe('planning the tray', () => {
  it('names the sender of a private message and withholds its text', () => {
    expect(planTray([item(1)])).toMatchObject([
      { title: 'Ann', body: 'New private message', link: '/conversation/7' },
    ]);
  });

  it('gives a thread one entry, which opens at its first unseen reply', () => {
    const replies = [91, 95].map((post) =>
      item(post, { kind: 'forumReply', link: `/thread/3?post=${post}` }),
    );
    expect(planTray(replies)).toMatchObject([
      { itemId: '95', body: '2 new replies', link: '/thread/3?post=91' },
    ]);
  });

  it('shows each push in full and leads to the latest notifications', () => {
    const pushes = [1, 2].map((id) => item(id, { kind: 'push', body: `News ${id}`, link: null }));
    expect(planTray(pushes)).toMatchObject([
      { body: 'News 1', link: '/latest' },
      { body: 'News 2', link: '/latest' },
    ]);
  });

  it('collapses a backlog from many places into one entry', () => {
    const backlog = [1, 2, 3, 4].map((id) => item(id, { link: `/conversation/${id}` }));
    expect(planTray([...backlog, item(5, { kind: 'push', link: null })])).toMatchObject([
      { title: '5 new notifications', body: 'Private messages · Push messages', link: '/latest' },
    ]);
  });

  it('never floods the tray or leaks private text, whatever arrives', () => {
    const arrivals = fc.array(
      fc.tuple(fc.constantFrom(...NOTIFICATION_KINDS), fc.integer({ min: 1, max: 3 })),
    );
    fc.assert(
      fc.property(arrivals, (pairs) => {
        const entries = planTray(
          pairs.map(([kind, place], index) =>
            item(index + 1, { kind, link: `/place/${place}`, body: `text of ${kind}` }),
          ),
        );
        expect(entries.length).toBeLessThanOrEqual(4);
        expect(entries.length > 0).toBe(pairs.length > 0);
        expect(new Set(entries.map(({ key }) => key)).size).toBe(entries.length);
        expect(JSON.stringify(entries)).not.toMatch(/text of (pm|sms|payment)/);
      }),
      { seed: 72 },
    );
  });
});

describe('the 72-hour rule in the app', () => {
  // Europe moves its clocks forward on 28 March 2027.
  const sent = [item(1, { createdAt: '2027-03-26T13:00:00.000+01:00' })];

  it('keeps an item exactly 72 hours old across a daylight-saving change', () => {
    expect(freshItems(sent, '2027-03-29T14:00:00.000+02:00')).toEqual(sent);
  });

  it('drops an item one millisecond older', () => {
    expect(freshItems(sent, '2027-03-29T14:00:00.001+02:00')).toEqual([]);
  });
});

describe('finding outdated entries', () => {
  const shown = ['8', '10', '11'].map((itemId) => ({ key: itemId, itemId }));

  it('picks those that the server no longer lists', () => {
    expect(outdatedEntries(shown, { items: [item(10)], next: null })).toEqual([shown[0], shown[2]]);
  });

  it('spares those older than a list that was cut short', () => {
    expect(outdatedEntries(shown, { items: [item(10)], next: '10' })).toEqual([shown[2]]);
  });
});
