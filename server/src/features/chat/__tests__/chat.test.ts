import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { testCommunity } from '../../../testing/test-community';

const say = (socket, text, rest = {}) =>
  socket.ask('message.send', { channel: 'public', text, clientKey: randomUUID(), ...rest });
const heardTexts = (socket) =>
  socket
    .heard('message.new')
    .flat()
    .map(({ text }) => text);

test('300 emoji are accepted, while 301 and invisible text are refused', async () => {
  const socket = await (await (await testCommunity()).member('Ann')).connect();
  expect((await say(socket, '😀'.repeat(300))).status).toBe('visible');
  for (const text of ['😀'.repeat(301), '\u200B', 'a\0b', 'a\uD83D'])
    expect((await say(socket, text)).error).toBe('invalid');
});

test('a rush is gathered, and both the events and the pages hold each message once, in order', async () => {
  const ann = await (await testCommunity()).member('Ann');
  const socket = await ann.connect();
  const texts = Array.from({ length: 130 }, (_, index) => `<img src=x onerror=${index}>`);
  const sent = await Promise.all(texts.map((text) => say(socket, text)));
  const inOrder = sent.toSorted((a, b) => a.id - b.id).map(({ text }) => text);
  expect(inOrder.toSorted()).toEqual(texts.toSorted());
  await expect.poll(() => heardTexts(socket)).toEqual(inOrder);
  expect(socket.heard('message.new').length).toBeLessThan(130);

  const pages = [(await ann.get('/chat/public/messages')).body];
  while (pages.at(-1).next)
    pages.push((await ann.get(`/chat/public/messages?before=${pages.at(-1).next}`)).body);
  expect(pages.map(({ items }) => items.length)).toEqual([50, 50, 30]);
  expect(pages.flatMap(({ items }) => items.map(({ text }) => text)).reverse()).toEqual(inOrder);
});

test('a retry gives the first message, even after a restart and a mute', async () => {
  const community = await testCommunity();
  const ann = await community.member('Ann');
  const first = await say(await ann.connect(), 'Once', { clientKey: 'k' });
  await community.restart();
  await community.services.store.write(({ db, now }) =>
    db
      .updateTable('users')
      .set({ mutedUntil: now + 600_000, muteReason: 'Spam' })
      .execute(),
  );
  const socket = await ann.connect();
  expect(await say(socket, 'Once', { clientKey: 'k' })).toEqual(first);
  expect((await say(socket, 'Other', { clientKey: 'k' })).error).toBe('conflict');
  expect((await say(socket, 'New')).error).toBe('muted');
  expect((await ann.get('/chat/public/messages')).body.items).toEqual([first]);
});

test('two admins blocking at once make one event, and players never get the text again', async () => {
  const community = await testCommunity();
  const ann = await community.member('Ann');
  const ada = await community.admin('Ada');
  const [author, one, other] = [
    await ann.connect(),
    await ada.connect(),
    await (await community.admin('Max')).connect(),
  ];
  const { id } = await say(author, 'Rude', { clientKey: 'k' });
  expect((await author.ask('message.block', { id })).error).toBe('forbidden');

  const answers = await Promise.all(
    [one, other].map((socket) => socket.ask('message.block', { id })),
  );
  expect(answers[0]).toEqual(answers[1]);
  const retried = await say(author, 'Rude', { clientKey: 'k' });
  expect(retried).toMatchObject({ status: 'blocked', text: '' });
  expect(retried).not.toHaveProperty('blockedBy');
  await expect.poll(() => author.heard('message.blocked')).toEqual([{ id, channel: 'public' }]);
  expect((await ann.get('/chat/public/messages')).body.items).toEqual([retried]);
  expect((await ada.get('/chat/public/messages')).body.items).toMatchObject([
    { text: 'Rude', blockedBy: answers[0].blockedBy },
  ]);
  expect(JSON.stringify(community.logged)).not.toContain('Rude');
});

test('the admin chatbox is closed to players and the just demoted, and has no blocking', async () => {
  const community = await testCommunity();
  const max = await community.admin('Max');
  const [admin, demoted] = [await (await community.admin('Ada')).connect(), await max.connect()];
  await community.account('Max', { role: 'player' });
  await expect.poll(() => demoted.heard('me.changed')).toMatchObject([{ role: 'player' }]);

  const { id } = await say(admin, 'Staff only', { channel: 'admin' });
  await say(admin, 'For all');
  await expect.poll(() => heardTexts(demoted)).toEqual(['For all']);
  expect((await say(demoted, 'Hello', { channel: 'admin' })).error).toBe('forbidden');
  expect((await max.get('/chat/admin/messages')).status).toBe(403);
  expect((await admin.ask('message.block', { id })).error).toBe('forbidden');
});

test('all staff share the admin chatbox, but only `moderate` blocks and reads what is blocked', async () => {
  const community = await testCommunity();
  const members = [
    await community.staff('Hal', ['members']),
    await community.staff('Moe', ['moderate']),
  ];
  const [helper, moderator] = [await members[0].connect(), await members[1].connect()];
  await say(helper, 'Staff only', { channel: 'admin' });
  await expect.poll(() => heardTexts(moderator)).toEqual(['Staff only']);
  expect((await members[0].get('/chat/admin/messages')).body.items).toHaveLength(1);

  const { id } = await say(await (await community.member('Ann')).connect(), 'Rude');
  expect((await helper.ask('message.block', { id })).error).toBe('forbidden');
  await moderator.ask('message.block', { id });
  await expect.poll(() => helper.heard('message.blocked')).toEqual([{ id, channel: 'public' }]);
  await expect
    .poll(() => moderator.heard('message.blocked'))
    .toMatchObject([{ blockedByName: 'Moe' }]);
  const pages = await Promise.all(members.map((member) => member.get('/chat/public/messages')));
  expect(pages.map(({ body }) => body.items[0].text)).toEqual(['', 'Rude']);
});

test('a moderator cannot block the line of someone with more permissions', async () => {
  const community = await testCommunity();
  const moderator = await (await community.staff('Moe', ['moderate'])).connect();
  const { id } = await say(await (await community.admin('Ada')).connect(), 'Behave');
  expect((await moderator.ask('message.block', { id })).error).toBe('forbidden');
});
