import { expect, test } from 'vitest';

import { testCommunity } from '../../../testing/test-community';

test("an audit entry's detail is shown only with the permission that shows it elsewhere", async () => {
  const community = await testCommunity();
  const admin = await community.admin('Ada');
  await community.account('Ann');
  for (const [path, length] of [
    ['exemption', { days: 3 }],
    ['mutes', { minutes: 60 }],
    ['bans', { minutes: 60 }],
  ] as const) {
    const order = { ...length, reason: 'In confidence', clientKey: path };
    await admin.post(`/admin/users/id-Ann/${path}`, order);
  }

  async function detailedFor(permissions) {
    const reader = await community.staff('Aud', ['audit', ...permissions]);
    const { items } = (await reader.get('/admin/audit')).body;
    expect(items).toHaveLength(3);
    return items.flatMap(({ action, detail, detailPhrase }) =>
      detail || detailPhrase ? action : [],
    );
  }
  expect(await detailedFor([])).toEqual([]);
  expect(await detailedFor(['ads'])).toEqual(['exemption.grant']);
  expect(await detailedFor(['moderate'])).toEqual(['mute.apply']);
  expect(await detailedFor(['bans'])).toEqual(['ban.apply']);
});
