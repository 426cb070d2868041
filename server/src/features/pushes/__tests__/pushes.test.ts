import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { HOUR } from '../../../core/clock';
import { testCommunity } from '../../../testing/test-community';

const toAll = (title = 'Maintenance') => ({
  target: 'global',
  title,
  body: 'Back at nine.',
  clientKey: randomUUID(),
});
const toOne = (targetUserId) => ({ ...toAll('For you'), target: 'user', targetUserId });
const inboxOf = async (member) => (await member.get('/notifications')).body.items;
const figuresOf = async (admin) => (await admin.get('/admin/pushes')).body.items[0].figures;

async function showInbox(member) {
  const items = await inboxOf(member);
  if (items.length > 0) await member.post('/notifications/receipt', { throughId: items.at(-1).id });
  return items;
}

async function setUp() {
  const community = await testCommunity();
  const admin = await community.admin('root');
  return {
    community,
    admin,
    ann: await community.member('ann'),
    bob: await community.member('bob'),
  };
}

it('sends a push to one member alone, and nudges their socket', async () => {
  const { admin, ann, bob } = await setUp();
  const socket = await ann.connect();
  const { body } = await admin.post('/admin/pushes', toOne(ann.id));

  expect(body).toMatchObject({ target: 'user', targetName: 'ann', sentBy: admin.id });
  expect(await inboxOf(ann)).toMatchObject([{ kind: 'push', title: 'For you' }]);
  expect(await inboxOf(bob)).toEqual([]);
  await expect.poll(() => socket.heard('notifications.changed')).toEqual([{ spreadMs: 0 }]);
});

it('notifies each member once of a global push that is submitted three times, and no later member', async () => {
  const { community, admin, ann, bob } = await setUp();
  const push = toAll();
  const [first, second] = await Promise.all([1, 2].map(() => admin.post('/admin/pushes', push)));
  const late = await community.member('late');
  const third = await admin.post('/admin/pushes', push);

  expect([second.body.id, third.body.id]).toEqual([first.body.id, first.body.id]);
  expect((await inboxOf(ann)).length).toBe(1);
  expect((await inboxOf(bob)).length).toBe(1);
  expect(await inboxOf(late)).toEqual([]);
  await late.post('/notifications/receipt', { throughId: '999' });
  expect(await figuresOf(admin)).toMatchObject({ audience: 3, delivered: 0, pending: 3 });
});

it('counts delivered, pending, expired and opted out', async () => {
  const { community, admin, ann, bob } = await setUp();
  await bob.put('/me/notification-prefs', { push: false });
  expect((await admin.get('/admin/push-audience')).body).toEqual({ audience: 3, optedOut: 1 });
  await admin.post('/admin/pushes', toAll());
  await showInbox(ann);
  await showInbox(await community.signIn('ann'));

  const settled = { audience: 3, delivered: 1, optedOut: 1 };
  expect(await figuresOf(admin)).toEqual({ ...settled, pending: 1, expired: 0 });
  community.clock.advance(72 * HOUR + 1);
  await admin.post('/notifications/receipt', { throughId: '1' });
  expect(await figuresOf(admin)).toEqual({ ...settled, pending: 0, expired: 1 });
});

it('keeps its figures equal to what members saw, however they toggle and read', async () => {
  const { admin, ann, bob } = await setUp();
  const members = [admin, ann, bob];
  const step = fc.tuple(fc.constantFrom('send', 'show', 'on', 'off'), fc.nat(2));
  const model = new Map<string, string[]>();
  const enabled = [true, true, true];

  for (const [action, who] of fc.sample(step, { seed: 5, numRuns: 60 })) {
    const pending = [...model].filter(([, fates]) => fates[who] === 'pending');
    if (action === 'send') {
      const title = `Push ${model.size}`;
      await admin.post('/admin/pushes', toAll(title));
      model.set(
        title,
        enabled.map((on) => (on ? 'pending' : 'optedOut')),
      );
    } else if (action === 'show') {
      const titles = (await showInbox(members[who])).map(({ title }) => title);
      expect(titles.filter((title) => model.get(title)![who] !== 'delivered')).toEqual(
        pending.map(([title]) => title),
      );
      for (const [, fates] of pending) fates[who] = 'delivered';
    } else {
      enabled[who] = action === 'on';
      await members[who].put('/me/notification-prefs', { push: enabled[who] });
      if (action === 'off') for (const [, fates] of pending) fates[who] = 'optedOut';
    }
  }

  const { items } = (await admin.get('/admin/pushes')).body;
  expect(items.length).toBeGreaterThan(5);
  for (const { title, figures } of items) {
    for (const fate of ['delivered', 'pending', 'optedOut']) {
      expect(figures[fate]).toBe(model.get(title)!.filter((held) => held === fate).length);
    }
  }
});

it('pages the history from newest to oldest', async () => {
  const { admin } = await setUp();
  for (let n = 1; n <= 21; n++) await admin.post('/admin/pushes', toAll(`Push ${n}`));
  const first = (await admin.get('/admin/pushes')).body;
  const second = (await admin.get(`/admin/pushes?before=${first.next}`)).body;
  expect([first.items.length, first.items[0].title]).toEqual([20, 'Push 21']);
  expect(second).toMatchObject({ items: [{ title: 'Push 1' }], next: null });
});

it('refuses a player, a wrong target, bad text and a reused key, and sends nothing', async () => {
  const { admin, ann } = await setUp();
  const refusalOf = async (push, by = admin) => (await by.post('/admin/pushes', push)).body.error;
  expect(await refusalOf(toAll(), ann)).toBe('forbidden');
  expect(await refusalOf(toOne('nobody'))).toBe('not_found');
  expect(await refusalOf(toOne(undefined))).toBe('invalid');
  expect(await refusalOf({ ...toAll(), targetUserId: ann.id })).toBe('invalid');
  expect(await refusalOf(toAll('x'.repeat(101)))).toBe('invalid');
  const sent = toOne(admin.id);
  await admin.post('/admin/pushes', sent);
  expect(await refusalOf({ ...sent, targetUserId: ann.id })).toBe('conflict');
  expect(await inboxOf(ann)).toEqual([]);
});
