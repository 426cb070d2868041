import { TOTP } from 'otpauth';
import { expect, test } from 'vitest';

import { PASSWORD } from '../../../testing/community';
import { testCommunity } from '../../../testing/test-community';

const DEVICE = 'an-installation-of-the-app';

/** The address is as the owner's proxy passes it on. */
async function communityWithAnn() {
  const community = await testCommunity({ rateLimits: true });
  const ann = await community.account('Ann');
  const attempt = async (host: number, fields = {}) => {
    const body = { username: 'ann', password: PASSWORD, ...fields };
    const from = { 'x-forwarded-for': `203.0.113.${host}` };
    return (await community.guest.send('POST', '/session', body, from)).body.error;
  };
  return { community, ann, attempt };
}

test('guesses from many addresses are slowed, and spare known devices and addresses', async () => {
  const { attempt } = await communityWithAnn();
  await attempt(200, { deviceKey: DEVICE });

  for (const username of ['ANN', 'Nobody']) {
    const guesses = await Promise.all(
      Array.from({ length: 30 }, (_, host) =>
        attempt(host, { username, password: 'wrong', deviceKey: `a-made-up-device-${host}` }),
      ),
    );
    expect(guesses.filter((error) => error === 'bad_credentials')).toHaveLength(20);
  }
  expect(await attempt(100)).toBe('rate_limited');
  expect(await attempt(200)).toBeUndefined();
  expect(await attempt(101, { deviceKey: DEVICE })).toBeUndefined();
});

test('wrong codes are limited across addresses, and only someone with the password uses them up', async () => {
  const { community, ann, attempt } = await communityWithAnn();
  const totp = new TOTP();
  await community.account('Ann', { password: { ...ann.password, totpSecret: totp.secret.base32 } });
  for (let host = 0; host < 6; host++) {
    expect(await attempt(host, { password: 'wrong', code: '000000' })).toBe('bad_credentials');
  }
  expect(await attempt(10)).toBe('code_required');
  for (let host = 0; host < 5; host++) expect(await attempt(host, { code: '0' })).toBe('bad_code');
  expect(await attempt(10, { code: totp.generate() })).toBe('rate_limited');
});
