import { expect, test } from 'vitest';

import { MINUTE, SECOND } from '../../../core/clock';
import { chatCommunity, GROUPS, inGroup, join, POLICE } from './scene';

test('joining a group opens its history at once, and `chat: false` closes it', async () => {
  const community = await chatCommunity();
  const cop = await join(community, 'Cop', inGroup('police'));
  const ann = await join(community, 'Ann');
  const ada = await join(community, 'Ada', { role: 'admin' });
  await cop.say('Before', POLICE);
  await expect.poll(ada.heardTexts).toEqual(['Before']);
  expect((await ada.get('/me')).body.chatboxes).toMatchObject([
    { title: 'Police' },
    { id: 'medics' },
  ]);

  await community.account('Ann', inGroup('police'));
  await cop.say('After', POLICE);
  await expect.poll(ann.heardTexts).toEqual(['After']);
  expect(ann.socket.heard('me.changed')).toMatchObject([{ chatboxes: [{ id: 'police' }] }]);
  expect(await ann.items('/chat/police/messages')).toHaveLength(2);

  community.setSettings({ groups: { ...GROUPS, police: {} } });
  expect((await ann.get('/chat/police/messages')).status).toBe(404);
  await expect.poll(() => ann.socket.heard('me.changed').at(-1).chatboxes).toEqual([]);
});

test('a member whom another process has removed misses the very next line', async () => {
  const community = await chatCommunity();
  const cop = await join(community, 'Cop', inGroup('police'));
  const ann = await join(community, 'Ann', inGroup('police'));
  await community.services.store.write(async ({ db, now }) => {
    await db.deleteFrom('memberGroups').where('userId', '=', ann.id).execute();
    await db.insertInto('accessChanges').values({ userId: ann.id, createdAt: now }).execute();
  });
  await cop.say('Secret', POLICE);
  await expect.poll(cop.heardTexts).toEqual(['Secret']);
  await cop.say('Open');
  await expect.poll(ann.heardTexts).toEqual(['Open']);
});

test('a block empties the quotes of a line, and only moderators in the group hear who did it', async () => {
  const community = await chatCommunity();
  const cop = await join(community, 'Cop', inGroup('police'));
  const chief = await join(community, 'Chief', inGroup('police', 'mods'));
  const { id } = await cop.say('Rude', POLICE);
  const answer = { ...POLICE, replyToId: id, clientKey: 'k' };
  const reply = await chief.say('Stop', answer);
  expect(reply.replyTo).toEqual({
    id,
    authorId: cop.id,
    authorName: 'Cop',
    text: 'Rude',
    status: 'visible',
  });
  expect(await chief.say('Stop', answer)).toEqual(reply);
  expect((await chief.say('Stop', { ...answer, replyToId: null })).error).toBe('conflict');

  await chief.socket.ask('message.block', { id });
  await expect.poll(() => cop.socket.heard('message.blocked')).toEqual([{ id, ...POLICE }]);
  await expect
    .poll(() => chief.socket.heard('message.blocked'))
    .toMatchObject([{ blockedByName: 'Chief' }]);
  expect(JSON.stringify(await cop.items('/chat/police/messages'))).not.toContain('Rude');
  expect((await chief.items('/chat/police/messages'))[0].replyTo).toMatchObject({
    text: '',
    status: 'blocked',
  });
});

test('pages lead forwards from any line without a gap', async () => {
  const ann = await join(await chatCommunity(), 'Ann');
  const sent = await Promise.all(Array.from({ length: 70 }, (_, n) => ann.say(`Line ${n}`)));
  const ids = sent.map(({ id }) => id).sort((a, b) => b - a);
  const first = await ann.items(`/chat/public/messages?after=${ids.at(-1)}`);
  const second = await ann.items(`/chat/public/messages?after=${first[0].id}`);
  expect(first).toHaveLength(50);
  expect([...second, ...first].map(({ id }) => id)).toEqual(ids.slice(0, -1));
});

test('what was said before a member registered is not unread', async () => {
  const community = await chatCommunity();
  const ann = await join(community, 'Ann');
  await ann.say('Before');
  community.clock.advance(MINUTE);
  const registeredAt = new Date(community.clock.now()).toISOString();
  const newcomer = await join(community, 'Ned', { registeredAt });
  const { id } = await ann.say('Welcome');
  expect((await newcomer.state()).unread).toEqual({ ids: [id], more: false });
});

test("unread leaves out one's own, blocked and ignored lines, and is the same on each device", async () => {
  const community = await chatCommunity();
  const [ann, bob, gus] = [
    await join(community, 'Ann'),
    await join(community, 'Bob'),
    await join(community, 'Gus'),
  ];
  const moe = await join(community, 'Moe', inGroup('mods'));
  await ann.put(`/me/ignored/${gus.id}`);
  const [one, two, rude] = [
    await bob.say('One'),
    await bob.say('@Ann two'),
    await bob.say('@Ann rude'),
  ];
  await gus.say('@Ann hello');
  const own = await ann.say('Mine');
  await moe.socket.ask('message.block', { id: rude.id });
  expect(await ann.state()).toMatchObject({
    unread: { ids: [two.id, one.id] },
    mentions: { ids: [two.id] },
  });

  const tablet = await community.signIn('Ann');
  for (const throughId of ['999999', one.id]) await tablet.post('/chat/public/read', { throughId });
  const next = await bob.say('Next');
  expect(await ann.state()).toMatchObject({
    readThroughId: own.id,
    unread: { ids: [next.id] },
    mentions: { ids: [] },
  });
  expect(ann.socket.heard('chatbox.read')).toEqual([{ channel: 'public', throughId: own.id }]);
  expect(bob.socket.heard('chatbox.read')).toEqual([]);
});

test('slow mode holds members back in one chatbox, but no retry and no moderator', async () => {
  const community = await chatCommunity();
  community.clock.freeze();
  const ann = await join(community, 'Ann', inGroup('police'));
  const moe = await join(community, 'Moe', inGroup('mods'));
  expect((await ann.patch('/chat/public', { slowModeSeconds: 30 })).status).toBe(403);
  await moe.patch('/chat/public', { slowModeSeconds: 30 });

  const both = await Promise.all(['a', 'b'].map((key) => ann.say('Hi', { clientKey: key })));
  const [stored, refused] = both[0].error ? [1, 0] : [0, 1];
  expect([both[stored], both[refused]]).toMatchObject([
    { text: 'Hi' },
    { error: 'rate_limited', retryAfterSec: 30 },
  ]);
  expect(await ann.say('Hi', { clientKey: 'ab'[stored] })).toEqual(both[stored]);
  expect((await ann.say('Elsewhere', POLICE)).status).toBe('visible');
  for (const text of ['One', 'Two']) expect((await moe.say(text)).status).toBe('visible');
  community.clock.advance(29 * SECOND);
  expect((await ann.say('Soon')).retryAfterSec).toBe(1);
  community.clock.advance(SECOND);
  expect((await ann.say('Now')).status).toBe('visible');
});

test('a new notice replaces the old one, and each change is audited once', async () => {
  const community = await chatCommunity();
  const ann = await join(community, 'Ann');
  const ada = await join(community, 'Ada', { role: 'admin' });
  for (const notice of ['First', 'Second', 'Second']) await ada.patch('/chat/public', { notice });
  await ada.patch('/chat/public', { slowModeSeconds: 5 });
  const expected = { slowModeSeconds: 5, notice: { text: 'Second', authorName: 'Ada' } };
  expect(await ann.state()).toMatchObject(expected);
  await expect.poll(() => ann.socket.heard('chatbox.changed').at(-1)).toMatchObject(expected);
  await ada.patch('/chat/public', { notice: null });
  expect((await ann.state()).notice).toBeNull();
  expect((await ada.items('/admin/audit')).map(({ action }) => action)).toEqual([
    'notice.unpin',
    'slowMode.set',
    'notice.pin',
    'notice.pin',
  ]);
});

test('who is online leaves out those who hide or have gone, and a crowd makes one event', async () => {
  const community = await chatCommunity();
  const run = (job) => community.services.jobs.run(job);
  const ada = await join(community, 'Ada', { role: 'admin' });
  const cop = await join(community, 'Cop', inGroup('police'));
  const crowd = await Promise.all(['Ann', 'Bob', 'Cy', 'Di'].map((name) => join(community, name)));
  await run('presence');
  await run('online counts');
  const names = async (channel) =>
    (await cop.items(`/chat/${channel}/online`)).map(({ name }) => name);
  expect(await names('police')).toEqual(['Ada', 'Cop']);

  await ada.put('/me/presence', { hidden: true });
  expect(await names('public')).toEqual(['Ann', 'Bob', 'Cop', 'Cy', 'Di']);
  expect(await cop.items('/admins')).toMatchObject([{ name: 'Ada', online: false }]);
  await run('online counts');
  const counts = () =>
    cop.socket
      .heard('chatbox.online')
      .filter(({ channel }) => channel === 'public')
      .map(({ online }) => online);
  await expect.poll(() => counts().at(-1)).toBe(5);

  const heardBefore = counts().length;
  for (const { socket } of crowd) socket.disconnect();
  await expect.poll(() => community.services.hub.io.sockets.sockets.size).toBe(2);
  await run('presence');
  community.clock.advance(MINUTE - SECOND);
  await run('presence heartbeat');
  community.clock.advance(2 * SECOND);
  await run('online counts');
  await expect.poll(() => counts().slice(heardBefore)).toEqual([1]);
  expect((await ada.get('/me/presence')).body).toEqual({ hidden: true });
});

test("a bulk removal covers the moderator's own chatboxes, and tells each only of its own lines", async () => {
  const community = await chatCommunity();
  const troll = await join(community, 'Troll', inGroup('police', 'medics'));
  const chief = await join(community, 'Chief', inGroup('police', 'mods'));
  const ann = await join(community, 'Ann');
  const [open, closed] = [await troll.say('@Ann spam'), await troll.say('Spam', POLICE)];
  await troll.say('Spam', { channel: 'medics' });
  const path = `/admin/users/${troll.id}/bulk-removal`;
  const { order } = (await chief.get(`${path}?kind=chat&hours=1`)).body;
  expect((await chief.post(`${path}s`, { ...order, clientKey: 'k' })).body.count).toBe(2);

  const heardIds = ({ socket }) =>
    socket
      .heard('messages.moderated')
      .map(({ ids }) => ids)
      .sort();
  await expect.poll(() => heardIds(troll)).toEqual([[open.id], [closed.id]].sort());
  await expect.poll(() => heardIds(ann)).toEqual([[open.id]]);
  expect(await ann.items('/notifications')).toEqual([]);
});
