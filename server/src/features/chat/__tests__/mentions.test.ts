import { expect, test } from 'vitest';

import { HOUR } from '../../../core/clock';
import { chatCommunity, inGroup, join, POLICE } from './scene';

const inbox = (member) => member.items('/notifications');

test('the longest name wins, in any case, and an address mentions nobody', async () => {
  const community = await chatCommunity();
  const [bob, sam, lee] = [
    await join(community, 'Bob'),
    await join(community, 'Sam'),
    await join(community, 'Sam Lee'),
  ];
  const { id, mentions } = await bob.say('Hi @sam LEE, @Sam Lee! bob@Sam @Samuel @Bob');
  expect(mentions.map(({ userId }) => userId)).toEqual([bob.id, lee.id]);
  expect(await inbox(lee)).toMatchObject([
    { kind: 'mention', title: 'Bob mentioned you', link: `/chat?message=${id}` },
  ]);
  expect([...(await inbox(sam)), ...(await inbox(bob))]).toEqual([]);
  await bob.say('@Sam Leeway');
  expect(await inbox(sam)).toHaveLength(1);
});

test('one line mentions five members at most', async () => {
  const community = await chatCommunity();
  const names = ['A1', 'A2', 'A3', 'A4', 'A5', 'A6', 'A7'];
  const members = await Promise.all(names.map((name) => community.member(name)));
  await (await join(community, 'Bob')).say(names.map((name) => `@${name}`).join(' '));
  const pages = await Promise.all(members.map((member) => member.get('/notifications')));
  expect(pages.map(({ body }) => body.items.length)).toEqual([1, 1, 1, 1, 1, 0, 0]);
});

test('a mention obeys its toggle, an ignore, a block, an erasure and the 72 hours', async () => {
  const community = await chatCommunity();
  const [ann, bob, gus, eve] = await Promise.all(
    ['Ann', 'Bob', 'Gus', 'Eve'].map((name) => join(community, name)),
  );
  const moe = await join(community, 'Moe', inGroup('mods'));
  await ann.put('/me/notification-prefs', { mention: false });
  await bob.say('@Ann while off');
  await ann.put('/me/notification-prefs', { mention: true, pm: false });
  await ann.put(`/me/ignored/${gus.id}`);
  await gus.say('@Ann ignored');
  await moe.socket.ask('message.block', { id: (await bob.say('@Ann blocked')).id });
  await eve.say('@Ann erased');
  await community.ingest.delete(`/accounts/${eve.id}`);
  await bob.say('@Ann kept');
  expect((await inbox(ann)).map(({ body }) => body)).toEqual(['@Ann kept']);
  community.clock.advance(73 * HOUR);
  expect(await inbox(ann)).toEqual([]);
});

test("suggestions are a chatbox's readers, and nobody else can be mentioned in it", async () => {
  const community = await chatCommunity();
  const cop = await join(community, 'Cop', inGroup('police'));
  const sam = await join(community, 'Sam Lee', inGroup('police'));
  const sara = await join(community, 'Sara');
  const names = async (channel, q) =>
    (await cop.items(`/chat/${channel}/members?q=${q}`)).map(({ name }) => name);
  expect(await names('public', 'sa')).toEqual(['Sam Lee', 'Sara']);
  expect(await names('public', 'sam%20l')).toEqual(['Sam Lee']);
  expect(await names('police', 'SÁ')).toEqual(['Sam Lee']);
  expect(await names('police', 'sar')).toEqual([]);
  expect(await names('police', '')).toEqual(['Sam Lee']);
  expect((await cop.say('@Sara @Sam Lee', POLICE)).mentions).toEqual([
    { userId: sam.id, name: 'Sam Lee' },
  ]);
  expect(await inbox(sara)).toEqual([]);
  expect((await inbox(sam))[0].link).toMatch(/^\/chatbox\/police\?message=/);
});

test("a notification's read mark is its member's own, and goes when it does", async () => {
  const community = await chatCommunity();
  const [ann, bob] = [await join(community, 'Ann'), await join(community, 'Bob')];
  await bob.say('@Ann one');
  await bob.say('@Ann two');
  const [two, one] = await ann.items('/notifications/latest');
  await bob.post('/notifications/read', { ids: [two.id] });
  await (await community.signIn('Ann')).post('/notifications/read', { ids: [one.id] });
  const { jobs, store } = community.services;
  await jobs.run('prune notification marks');
  expect((await ann.items('/notifications/latest')).map(({ read }) => read)).toEqual([false, true]);

  community.clock.advance(73 * HOUR);
  await jobs.run('prune notifications');
  await jobs.run('prune notification marks');
  expect(await store.db.selectFrom('notificationReads').selectAll().execute()).toEqual([]);
});
