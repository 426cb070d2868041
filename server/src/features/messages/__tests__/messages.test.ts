import { expect, test } from 'vitest';

import { testCommunity } from '../../../testing/test-community';
import { inboxOf, write } from './scene';

test('reading two messages as a third arrives leaves one unread on each device, and none for the sender', async () => {
  const community = await testCommunity();
  const [ann, bob] = [await community.member('Ann'), await community.member('Bob')];
  const tablet = await community.signIn('Bob');
  await write(ann, 'bob', 'One');
  const { id, conversationId } = await write(ann, ' BOB ', 'Two');
  await Promise.all([
    bob.post(`/conversations/${conversationId}/read`, { throughId: id }),
    write(ann, 'Bob', 'Three'),
  ]);

  expect(await inboxOf(ann)).toMatchObject({
    unread: 0,
    items: [{ unread: 0, counterpartName: 'Bob' }],
  });
  for (const device of [bob, tablet])
    expect(await inboxOf(device)).toMatchObject({
      unread: 1,
      items: [{ unread: 1, lastText: 'Three' }],
    });
  const { items } = (await ann.get(`/conversations/${conversationId}/messages`)).body;
  expect(items.map(({ read }) => read)).toEqual([false, true, true]);
});

test('a read mark past the newest message does not cover later ones', async () => {
  const community = await testCommunity();
  const [ann, bob] = [await community.member('Ann'), await community.member('Bob')];
  const { conversationId } = await write(ann, 'Bob', 'One');
  await bob.post(`/conversations/${conversationId}/read`, { throughId: '999' });
  await write(ann, 'Bob', 'Two');
  expect((await bob.get(`/conversations/${conversationId}/messages`)).body.items[0].read).toBe(
    false,
  );
});

test('a pair has one conversation, which not even an admin can read', async () => {
  const community = await testCommunity();
  const [ann, bob, ada] = [
    await community.member('Ann'),
    await community.member('Bob'),
    await community.admin('Ada'),
  ];
  const { conversationId } = await write(ann, 'Bob', 'Hello');
  expect((await write(bob, 'Ann', 'Hi')).conversationId).toBe(conversationId);
  expect((await ada.get(`/conversations/${conversationId}/messages`)).status).toBe(404);
  expect(
    (await ada.post(`/conversations/${conversationId}/messages`, { text: 'x', clientKey: 'k' }))
      .status,
  ).toBe(404);
});

test('an unknown name, oneself and a member who ignores the sender are refused', async () => {
  const community = await testCommunity();
  const [ann, bob] = [await community.member('Ann'), await community.member('Bob')];
  expect((await write(ann, 'Nobody', 'Hello')).error).toBe('not_found');
  expect((await write(ann, 'ann', 'Hello')).error).toBe('invalid');
  await bob.put(`/me/ignored/${ann.id}`);
  expect((await write(ann, 'Bob', 'Hello')).error).toBe('forbidden');
  await bob.delete(`/me/ignored/${ann.id}`);
  expect((await write(ann, 'Bob', 'Hello')).text).toBe('Hello');
});

test('Bob and bob each keep their own messages and role when they swap names', async () => {
  const community = await testCommunity();
  const [ann, upper, lower] = [
    await community.member('Ann'),
    await community.admin('Bob'),
    await community.member('bob'),
  ];
  await write(ann, 'Bob', 'For the admin');
  await write(ann, 'bob', 'For the player');
  const base = { banned: false, registeredAt: null };
  const accounts = [
    { ...base, id: upper.id, username: 'bob', role: 'admin' },
    { ...base, id: lower.id, username: 'Bob', role: 'player' },
  ];
  await community.ingest.put('/accounts', { asOf: new Date().toISOString(), accounts });

  const renamed = await community.signIn('bob');
  expect((await renamed.get('/me')).body).toMatchObject({ id: upper.id, role: 'admin' });
  expect((await inboxOf(renamed)).items).toMatchObject([{ lastText: 'For the admin' }]);
  expect((await inboxOf(lower)).items).toMatchObject([{ lastText: 'For the player' }]);
});

test('a member is asked to stop ignoring someone before writing to them', async () => {
  const community = await testCommunity();
  const [ann, bob] = [await community.member('Ann'), await community.member('Bob')];
  const { conversationId } = await write(bob, 'Ann', 'Hello');
  await ann.put(`/me/ignored/${bob.id}`);

  const asked = { error: 'forbidden', code: 'pm.ignoring', data: { name: 'Bob' } };
  expect(await write(ann, 'bob', 'Last word')).toMatchObject(asked);
  const reply = { text: 'Last word', clientKey: 'k' };
  expect((await ann.post(`/conversations/${conversationId}/messages`, reply)).body).toMatchObject(
    asked,
  );
  expect((await inboxOf(bob)).unread).toBe(0);
});

test('the sender is told while a banned or deactivated member cannot read', async () => {
  const community = await testCommunity();
  const [ann, bob] = [await community.member('Ann'), await community.member('Bob')];
  const { conversationId, recipientCanRead } = await write(ann, 'Bob', 'One');
  const canRead = async () =>
    (await ann.get(`/conversations/${conversationId}/messages`)).body.recipientCanRead;
  expect(recipientCanRead).toBe(true);

  const banUntil = new Date(community.services.clock() + 60_000).toISOString();
  await community.account('Bob', { banned: true, banUntil });
  expect((await write(ann, 'Bob', 'Two')).recipientCanRead).toBe(false);
  expect(await canRead()).toBe(false);
  community.clock.advance(61_000);
  expect(await canRead()).toBe(true);

  await community.services.store.write(({ db }) =>
    db.updateTable('users').set({ state: 'deactivated' }).where('id', '=', bob.id).execute(),
  );
  expect(await write(ann, 'bob', 'Three')).toMatchObject({
    conversationId,
    recipientCanRead: false,
  });
});
