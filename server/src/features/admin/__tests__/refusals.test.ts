import { fullPath, isStaffCall } from '@rpg/contract/call';
import { expect, test } from 'vitest';

import { connectSocket, examplePath } from '../../../testing/client';
import { testCommunity } from '../../../testing/test-community';
import { keyed } from '../../moderation/__tests__/scene';

test('every admin call and event refuses a player, a signed-out caller and a just-demoted admin', async () => {
  const community = await testCommunity();
  const [admin, player, demoted] = [
    await community.admin('Ada'),
    await community.member('Ann'),
    await community.admin('Max'),
  ];
  const [adminSocket, ...sockets] = [
    await admin.connect(),
    await player.connect(),
    await demoted.connect(),
  ];
  await community.account('Max', { role: 'player' });

  const calls: any[] = community.api.calls.filter(
    (call) => isStaffCall(call) || ('path' in call && fullPath(call).startsWith('/api/admin/')),
  );
  const routes = calls.filter((call) => call.path);
  const events = calls.filter((call) => call.event);
  expect(routes.map(({ path }) => path)).toEqual(
    expect.arrayContaining(['/admin/users', '/admin/audit']),
  );
  expect(events.map(({ event }) => event)).toContain('message.block');

  for (const call of routes) {
    const errors = await Promise.all(
      [player, demoted, community.guest].map(async (caller) => {
        const reply = await caller.send(
          call.method,
          examplePath(call),
          call.method === 'GET' ? undefined : {},
        );
        return reply.body.error;
      }),
    );
    expect(errors, `${call.method} ${call.path}`).toEqual([
      'forbidden',
      'forbidden',
      'unauthorized',
    ]);
  }
  for (const socket of sockets) {
    for (const { event } of events)
      expect((await socket.ask(event, { id: '1' })).error, event).toBe('forbidden');
    expect((await socket.ask('message.send', keyed({ channel: 'admin', text: 'Hi' }))).error).toBe(
      'forbidden',
    );
  }
  for (const member of [player, demoted])
    expect((await member.get('/chat/admin/messages')).status).toBe(403);
  await expect(
    connectSocket(community.url, { token: '', integrity: community.integrity }),
  ).rejects.toMatchObject({ error: 'unauthorized' });

  await player.post(
    '/reports',
    keyed({ subject: { kind: 'member', id: admin.id }, reason: 'spam' }),
  );
  await adminSocket.ask('message.send', keyed({ channel: 'admin', text: 'Among admins' }));
  await adminSocket.ask('message.send', keyed({ channel: 'public', text: 'For all' }));
  await expect.poll(() => adminSocket.heard('moderation.changed')).toHaveLength(1);
  for (const socket of sockets) {
    await expect
      .poll(() => socket.heard('message.new').flat())
      .toMatchObject([{ text: 'For all' }]);
    expect(socket.heard('moderation.changed')).toEqual([]);
  }
});
