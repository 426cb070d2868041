import { expect, it } from 'vitest';

import { testCommunity } from '../../../testing/test-community';

it('lets each permission reach only its own target, and nobody who holds more', async () => {
  const community = await testCommunity();
  const ann = await community.member('ann');
  const helper = await community.staff('helper', ['push']);
  const herald = await community.staff('herald', ['push.everyone']);
  let keys = 0;
  const send = async (sender, targetUserId?: string) => {
    const target = targetUserId ? 'user' : 'global';
    const push = { target, targetUserId, title: target, body: 'Hello', clientKey: `key-${++keys}` };
    return (await sender.post('/admin/pushes', push)).body.error ?? 'sent';
  };

  expect(await send(helper, ann.id)).toBe('sent');
  expect(await send(helper)).toBe('forbidden');
  expect(await send(helper, herald.id)).toBe('forbidden');
  expect(await send(herald, ann.id)).toBe('forbidden');
  expect(await send(herald)).toBe('sent');
  expect((await herald.get('/admin/pushes')).body.items).toMatchObject([{ title: 'global' }]);
  const reach = async (sender) =>
    (await sender.get(`/admin/push-audience?userId=${ann.id}`)).status;
  expect([await reach(helper), await reach(herald)]).toEqual([200, 403]);
});

it('sends a refusal and an audit detail as codes, with the English beside them', async () => {
  const root = await (await testCommunity()).admin('root');
  const push = { target: 'global', title: 'News', body: 'Hello', clientKey: 'key' };
  expect((await root.post('/admin/pushes', { ...push, title: 'x'.repeat(101) })).body).toEqual({
    error: 'invalid',
    code: 'input.tooLong',
    data: { max: 100 },
    message: 'title: Use at most 100 characters.',
  });
  await root.post('/admin/pushes', push);
  expect((await root.get('/admin/audit')).body.items).toMatchObject([
    { detail: 'To everyone', detailPhrase: { code: 'pushes.toEveryone' } },
  ]);
});
