import { expect, test } from 'vitest';

import { testWebsite } from '../../testing/website/test-website';
import { checkBridge } from '../check-bridge';

test('check says what the app will not show, and what is wrong with the link', async () => {
  const website = await testWebsite();
  website.addMember('Ann');
  website.addBoard({ title: 'Orphan', parentId: website.addBoard({ rights: [] }) });
  website.configure({ messages: 'limited', customTags: ['GLOW', 'CENTRE'] });
  website.state.leftOut = ['Vault'];
  const { url, secret } = website;
  const check = (more = {}) =>
    checkBridge({ url, secret, tunnel: false, tags: { centre: 'center' }, ...more });

  expect((await check()).slice(1)).toEqual([
    expect.stringContaining('Lift the limit'),
    expect.stringMatching(/password: "Vault"$/),
    expect.stringMatching(/^closed .*: "Orphan"$/),
    expect.stringMatching(/^tags .*: "glow"$/),
  ]);
  await expect(check({ secret: 'wrong' })).rejects.toThrow('website.bridge.secret');
  website.refuse('site', { refused: 'protocol', protocol: 2 });
  await expect(check()).rejects.toThrow('version 2');
  website.state.limits.clockAhead = -1000;
  await expect(check()).rejects.toThrow('seconds behind');
  website.goDown();
  await expect(check()).rejects.toThrow('Something other than the extension answered');
});
