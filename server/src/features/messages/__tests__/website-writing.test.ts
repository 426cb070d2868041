import { expect, test } from 'vitest';

import { inboxOf, linkedMembers, noticesOf, read, textsOf, write } from './scene';

test("messages stay the app's own while folders are limited, and then share one conversation", async () => {
  const { website, ann, bob, sync } = await linkedMembers((site, [ann, bob]) => {
    site.configure({ messages: 'limited' });
    site.addMessage(bob, [ann], 'Long ago', { createdAt: 1_700_000_000 });
  });
  await write(ann, 'Bob', 'In the app');
  website.addMessage(bob, [ann], 'Meanwhile', { createdAt: Math.floor(Date.now() / 1000) - 30 });
  await sync();
  expect([await textsOf(ann), website.state.messages.size]).toEqual([[['In the app']], 2]);

  website.configure({ messages: 'on' });
  await sync();
  await write(ann, 'Bob', 'Through the website');
  await write(bob, 'Ann', 'And back');
  expect(await textsOf(ann)).toEqual([
    ['Long ago', 'Meanwhile', 'In the app', 'Through the website', 'And back'],
  ]);
  expect(website.state.messages.size).toBe(4);
  expect(await noticesOf(ann)).toMatchObject([{ body: 'And back' }]);
});

test("a message to or from a member with no website account stays the app's own", async () => {
  const { website, community, ann } = await linkedMembers();
  const dee = await community.member('Dee');
  await write(ann, 'Dee', 'One');
  await write(dee, 'Ann', 'Two');
  expect([await textsOf(dee), website.state.messages.size]).toEqual([[['One', 'Two']], 0]);
});

test('a send whose answer is lost is stored once, however it is settled', async () => {
  const { website, ann, bob, sync } = await linkedMembers();
  for (const [key, settle] of Object.entries({
    retried: (key) => write(ann, 'Bob', key, key),
    found: async (key) => (await ann.get(`/me/sends?clientKey=${key}`)).body,
    cancelled: async (key) => (await ann.post('/me/sends/cancel', { clientKey: key })).body,
    async limited(key) {
      website.configure({ messages: 'limited' });
      await sync();
      return write(ann, 'Bob', key, key);
    },
  })) {
    website.dropAnswer('sendMessage');
    expect((await write(ann, 'Bob', key, key)).error).toBe('unavailable');
    const { id } = await settle(key);
    expect(await write(ann, 'Bob', key, key)).toMatchObject({ id, text: key });
  }
  expect(await textsOf(bob)).toEqual([['retried', 'found', 'cancelled', 'limited']]);
  expect([website.state.messages.size, (await noticesOf(bob)).length]).toEqual([4, 4]);
});

test('a send that never arrived can be cancelled for good', async () => {
  const { website, ann } = await linkedMembers();
  website.dropRequest('sendMessage');
  await write(ann, 'Bob', 'Lost', 'k');
  expect((await ann.post('/me/sends/cancel', { clientKey: 'k' })).body).toEqual({ id: null });
  expect((await write(ann, 'Bob', 'Lost', 'k')).error).toBe('conflict');
  expect(website.state.messages.size).toBe(0);
});

test("the website's refusals and our own store nothing, and the same send can follow", async () => {
  const { website, community, ann, bob } = await linkedMembers();
  const errorOf = async () => (await write(ann, 'Bob', 'Hello', 'k')).error;
  for (const [refused, error] of [
    ['flood', 'rate_limited'],
    ['recipient', 'forbidden'],
    ['forbidden', 'forbidden'],
  ]) {
    website.refuse('sendMessage', { refused, retryAfterSec: 9 });
    expect(await errorOf()).toBe(error);
  }
  await bob.put(`/me/ignored/${ann.id}`);
  expect(await errorOf()).toBe('forbidden');
  await bob.delete(`/me/ignored/${ann.id}`);
  await community.services.store.write(({ db, now }) =>
    db
      .updateTable('users')
      .set({ mutedUntil: now + 5000 })
      .where('id', '=', ann.id)
      .execute(),
  );
  expect(await errorOf()).toBe('muted');
  expect(website.state.messages.size).toBe(0);

  community.clock.advance(5000);
  expect(await errorOf()).toBeUndefined();
  expect(await textsOf(bob)).toEqual([['Hello']]);
});

test('while the website is away, reading goes on and reaches it later, and deleting waits', async () => {
  const { website, ann, bob, sync } = await linkedMembers();
  const message = await write(ann, 'Bob', 'Hello');
  website.goDown();
  await read(bob, message);
  expect((await bob.delete(`/messages/${message.id}`)).body.error).toBe('unavailable');
  await sync();
  website.comeBack();
  await sync();
  expect(await inboxOf(bob)).toMatchObject({ items: [{ lastText: 'Hello' }], unread: 0 });
  expect(website.actions.mailbox({ accountId: bob.accountId }).unreadIds).toEqual([]);
});
