import { expect, test } from 'vitest';

import { testCommunity } from '../../../testing/test-community';
import { setGroupDetails } from '../../access/groups/actions';

test('the admin list shows all staff with ranks and titles, and no hidden group', async () => {
  const groups = {
    7: { permissions: ['push'] },
    8: { permissions: ['audit'] },
    police: { title: 'Police' },
  };
  const community = await testCommunity({ settings: { groups } });
  await community.services.store.write((tx) =>
    setGroupDetails(tx, 'account', [
      { id: '7', title: 'Guides', colour: '00AA00' },
      { id: '8', title: 'Internal affairs', hidden: true },
      { id: '9', title: 'Not listed' },
    ]),
  );
  await community.account('ada', { role: 'admin' });
  await community.account('hal', { groups: ['police', '7', '9'] });
  await community.account('moe', { groups: ['moderators'], rank: 'Night shift' });
  await community.account('rex', { groups: ['moderators'], banned: true });
  const ivy = await community.member('ivy', { groups: ['8'] });
  const cop = await community.member('cop', { groups: ['police'] });

  expect((await cop.get('/admins')).body.items).toMatchObject([
    { name: 'ada', rank: 'Admin', groups: [] },
    {
      name: 'hal',
      rank: 'Guides',
      groups: [{ title: 'Guides', colour: '#00aa00' }, { title: 'Police' }],
    },
    { name: 'ivy', rank: 'Staff', groups: [] },
    { name: 'moe', rank: 'Night shift', groups: [{ title: 'Moderator' }] },
  ]);
  expect((await ivy.get('/me')).body.groups).toMatchObject([{ title: 'Internal affairs' }]);
  const groupsShownTo = async (name: string) =>
    (await (await community.signIn(name)).get('/admin/users/id-ivy')).body.groups;
  expect(await groupsShownTo('moe')).toEqual([]);
  expect(await groupsShownTo('ada')).toMatchObject([{ title: 'Internal affairs' }]);
});

test("it lists admins who are not banned, online first, with a minute's grace", async () => {
  const community = await testCommunity();
  const ada = await community.member('Ada');
  await community.account('Bea', { role: 'admin' });
  await community.account('Cal', { role: 'admin', banned: true });
  const zed = await community.admin('Zed', { rank: 'Owner' });
  const admins = async () =>
    (await ada.get('/admins')).body.items.map(({ name, rank, online }) => [name, rank, online]);

  community.clock.freeze();
  const socket = await zed.connect();
  await expect.poll(admins).toEqual([
    ['Zed', 'Owner', true],
    ['Bea', 'Admin', false],
  ]);

  socket.close();
  await expect.poll(() => community.services.hub.io.sockets.sockets.size).toBe(0);
  await community.services.jobs.run('presence');
  community.clock.advance(59_000);
  expect((await admins())[0]).toEqual(['Zed', 'Owner', true]);
  community.clock.advance(2000);
  expect(await admins()).toEqual([
    ['Bea', 'Admin', false],
    ['Zed', 'Owner', false],
  ]);
});
