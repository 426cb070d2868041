import { expect, test } from 'vitest';

import { testCommunity } from '../../../testing/test-community';

const ignoredBy = async (member) => (await member.get('/me/ignored')).body.items;

test('neither a player nor an admin can ignore staff', async () => {
  const community = await testCommunity();
  const [ann, ada] = [await community.member('Ann'), await community.admin('Ada')];
  const helper = await community.staff('Hal', ['support']);
  for (const [member, target] of [
    [ann, ada],
    [ann, helper],
    [ada, helper],
  ]) {
    expect((await member.put(`/me/ignored/${target.id}`)).body.code).toBe('ignore.staff');
  }
});

test('an ignore has no effect while its target is staff, and open apps are told both ways', async () => {
  const community = await testCommunity();
  const [ann, bob] = [await community.member('Ann'), await community.member('Bob')];
  await ann.put(`/me/ignored/${bob.id}`);
  const socket = await ann.connect();
  const write = (from, to, clientKey) => from.post('/messages', { to, text: 'Hello', clientKey });

  await community.account('Bob', { role: 'admin' });
  await expect.poll(() => socket.heard('ignored.changed')).toEqual([[]]);
  expect(await ignoredBy(ann)).toEqual([]);
  expect((await write(bob, 'Ann', 'a')).status).toBe(200);
  expect((await write(ann, 'Bob', 'b')).status).toBe(200);
  expect((await ann.get('/notifications')).body.items).toHaveLength(1);

  await community.account('Bob', { role: 'player' });
  await expect
    .poll(() => socket.heard('ignored.changed').at(-1))
    .toMatchObject([{ userId: bob.id }]);
  expect((await write(bob, 'Ann', 'c')).status).toBe(403);
});

test('an erased member cannot be ignored', async () => {
  const community = await testCommunity();
  const [ann, bob] = [await community.member('Ann'), await community.member('Bob')];
  await community.ingest.delete(`/accounts/${bob.id}`);
  expect((await ann.put(`/me/ignored/${bob.id}`)).status).toBe(404);
});
