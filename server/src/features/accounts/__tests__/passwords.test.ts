import { expect, it } from 'vitest';

import vectors from '../../../links/passwords/__tests__/vectors.json';
import { testCommunity } from '../../../testing/test-community';

it('signs in every vector sent by ingest, and refuses a wrong password', async () => {
  const community = await testCommunity({ settings: { website: { pepper: 'example-pepper' } } });
  for (const { username, password, scheme, hash, salt, encoding } of vectors) {
    await community.account(username, { password: { scheme, hash, salt, encoding } });
    const attempt = (typed) => community.guest.post('/session', { username, password: typed });
    expect((await attempt(password)).status, hash).toBe(200);
    expect((await attempt(`x${password}`)).body.error, hash).toBe('bad_credentials');
  }
}, 120_000);

it('applies a ban by id although the record has an unusable name', async () => {
  const community = await testCommunity();
  const bob = await community.member('Bob');
  const { body } = await community.ingest.put('/accounts', {
    asOf: new Date(community.clock.now()).toISOString(),
    accounts: [
      { id: bob.id, username: '\u200b', role: 'player', registeredAt: null, banned: true },
    ],
  });
  expect(body.refused).toMatchObject([{ index: 0, message: expect.stringContaining('username') }]);
  expect((await bob.get('/me')).body.error).toBe('banned');
});
