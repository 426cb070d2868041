import { randomUUID } from 'node:crypto';

import { testCommunity } from '../../../testing/test-community';

export const GROUPS = {
  police: { title: 'Police', chat: true },
  medics: { title: 'Medics', chat: true },
  mods: { permissions: ['moderate'] },
};

export const chatCommunity = (groups = {}) =>
  testCommunity({ settings: { groups: { ...GROUPS, ...groups } } });

/** A member with an open socket. */
export async function join(community, name, fields = {}) {
  const member = await community.member(name, fields);
  const socket = await member.connect();
  const items = async (path) => (await member.get(path)).body.items;
  return {
    ...member,
    socket,
    items,
    say: (text, rest = {}) =>
      socket.ask('message.send', { channel: 'public', text, clientKey: randomUUID(), ...rest }),
    heardTexts: () => socket.heard('message.new').flatMap((batch) => batch.map(({ text }) => text)),
    state: async (channel = 'public') =>
      (await items('/chat')).find((box) => box.channel === channel),
  };
}

export const inGroup = (...groups) => ({ groups });
export const POLICE = { channel: 'police' };
