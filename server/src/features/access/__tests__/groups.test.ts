import { mayActOn, PERMISSIONS } from '@rpg/contract/groups';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { groupRoom, permissionRoom, STAFF } from '../../../core/hub';
import { parseSettings } from '../../../core/settings/settings';
import { testCommunity } from '../../../testing/test-community';
import { setGroupDetails, setGroups } from '../groups/actions';
import { membersWhoMeet } from '../rights';

const groups = {
  helpers: { title: 'Helper', permissions: ['members', 'push'] },
  auditors: { permissions: ['audit'] },
  police: { title: 'Police', chat: true, colour: '#0033AA' },
  'game:ems': { title: 'Medic' },
};

describe('rights', () => {
  it('add up over the listed groups, and an unlisted group gives nothing', async () => {
    const community = await testCommunity({ settings: { groups } });
    const ann = await community.member('ann', { groups: ['auditors', 'helpers', 'police', 'x'] });
    expect((await ann.get('/me')).body).toMatchObject({
      role: 'admin',
      fullAdmin: false,
      permissions: ['members', 'push', 'audit'],
      groups: [
        { id: 'helpers', title: 'Helper', colour: null, chat: false },
        { id: 'auditors', title: 'auditors' },
        { id: 'police', title: 'Police', colour: '#0033aa', chat: true },
      ],
    });
    const bob = await community.member('bob', { groups: ['police'] });
    expect((await bob.get('/me')).body).toMatchObject({ role: 'player', permissions: [] });
    const root = await community.admin('root');
    expect((await root.get('/me')).body).toMatchObject({
      fullAdmin: true,
      permissions: PERMISSIONS,
    });

    const { store, settings } = community.services;
    const holders = async (requirement: any) =>
      (await membersWhoMeet(store.db, settings.current.groups, requirement).execute())
        .map(({ id }) => id)
        .sort();
    expect(await holders('staff')).toEqual([ann.id, root.id]);
    expect(await holders(['bans'])).toEqual([root.id]);
  });

  it('of moderators are moderate and members, until the owner lists others', async () => {
    const community = await testCommunity();
    const moe = await community.member('moe', { groups: ['moderators'] });
    const permissions = async () => (await moe.get('/me')).body.permissions;
    expect(await permissions()).toEqual(['moderate', 'members']);
    community.setSettings({ groups: { moderators: { title: 'Warden' } } });
    expect(await permissions()).toEqual(['moderate', 'members']);
    community.setSettings({ groups: { moderators: { permissions: [] } } });
    expect(await permissions()).toEqual([]);
  });

  it('come from each source apart', async () => {
    const community = await testCommunity({ settings: { groups } });
    const ann = await community.member('ann', { groups: ['police', 'game:ems'] });
    const held = async () => (await ann.get('/me')).body.groups.map(({ id }: any) => id);
    expect(await held()).toEqual(['police']);
    await community.services.store.write((tx) =>
      setGroups(tx, 'game', [{ userId: ann.id, groups: ['game:ems', 'helpers'] }]),
    );
    expect(await held()).toEqual(['police', 'game:ems']);
    await community.account('ann', { groups: [] });
    expect(await held()).toEqual(['game:ems']);
  });

  it('move an open socket between rooms when a group or the file changes', async () => {
    const community = await testCommunity({ settings: { groups } });
    const socket = await (await community.member('ann')).connect();
    const rooms = () => community.services.hub.io.sockets.sockets.get(socket.id!)!.rooms;
    const heard = (count: number) =>
      vi.waitFor(() => expect(socket.heard('me.changed')).toHaveLength(count));

    await community.account('ann', { groups: ['helpers'] });
    await heard(1);
    for (const room of [STAFF, permissionRoom('push'), groupRoom('helpers')])
      expect(rooms()).toContain(room);

    community.setSettings({ groups: { helpers: {} } });
    await heard(2);
    expect(rooms()).not.toContain(STAFF);
    expect(rooms()).not.toContain(permissionRoom('push'));

    await community.services.store.write((tx) =>
      setGroupDetails(tx, 'account', [{ id: 'helpers', title: 'Guides', colour: 'AA0000' }]),
    );
    await heard(3);
    expect(socket.heard('me.changed')[2].groups).toMatchObject([
      { title: 'Guides', colour: '#aa0000' },
    ]);
  });

  it('never let staff act on a holder of something that they lack', () => {
    const powers = fc.oneof(
      fc.constant({ fullAdmin: true, permissions: [...PERMISSIONS] }),
      fc.subarray([...PERMISSIONS]).map((permissions) => ({ fullAdmin: false, permissions })),
    );
    fc.assert(
      fc.property(powers, powers, (actor, target) => {
        const lacks =
          (target.fullAdmin && !actor.fullAdmin) ||
          target.permissions.some((held) => !actor.permissions.includes(held));
        expect(mayActOn(actor, target)).toBe(!lacks);
      }),
      { seed: 1 },
    );
  });
});

describe('the groups setting', () => {
  const parse = (lines: string) => parseSettings(`name: Test\ngroups:\n${lines}`, 0).groups;

  it.each(['public', 'admin', 'everyone', 'staff', 'Admins'])('refuses the id %s', (id) => {
    expect(() => parse(`  ${id}: { chat: true }`)).toThrow(`groups.${id}: This id is built in`);
  });

  it('names the permissions when one is misspelt', () => {
    expect(() => parse('  a: { permissions: [ban] }')).toThrow('Use only moderate, members');
  });

  it('takes a numeric id, and permissions in any letter case', () => {
    expect(parse('  7: { permissions: [Push.Everyone] }').get('7')?.permissions).toEqual([
      'push.everyone',
    ]);
  });
});
