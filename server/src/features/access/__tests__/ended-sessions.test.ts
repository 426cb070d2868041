import { createDecoder } from 'fast-jwt';
import { expect, test } from 'vitest';

import { DAY, MINUTE, toIso } from '../../../core/clock';
import { PASSWORD } from '../../../testing/community';
import { testCommunity } from '../../../testing/test-community';

const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

test('a banned member’s sign-out ends the session for good', async () => {
  const community = await testCommunity();
  const ann = await community.member('ann');
  await community.account('ann', { banned: true });
  expect((await ann.delete('/session')).status).toBe(200);
  await community.account('ann', { banned: false });
  expect((await ann.get('/me')).status).toBe(401);
});

test('a session’s id ends that session and its socket, and does nothing else', async () => {
  const community = await testCommunity();
  const [phone, tablet] = [await community.member('ann'), await community.signIn('ann')];
  const socket = await phone.connect();
  const sessionId = createDecoder()(phone.token).sid;
  expect((await community.guest.send('GET', '/me', undefined, bearer(sessionId))).status).toBe(401);

  for (let times = 0; times < 2; times++)
    expect((await community.guest.post('/session/revoke', { sessionId })).status).toBe(200);
  expect((await phone.get('/me')).status).toBe(401);
  expect((await tablet.get('/me')).status).toBe(200);
  await expect.poll(() => socket.connected).toBe(false);
});

test('a ban’s token follows that ban, and reads nothing else', async () => {
  const community = await testCommunity();
  const ann = await community.member('ann');
  await community.account('ann', { banned: true, banReason: 'Spam' });
  const { banToken } = (await ann.get('/me')).body;
  const read = (token = banToken) => community.guest.post('/session/ban', { banToken: token });
  expect((await read()).body).toEqual({ ban: { reason: 'Spam', until: null } });
  expect((await community.guest.send('GET', '/me', undefined, bearer(banToken))).status).toBe(401);
  expect((await read(ann.token)).status).toBe(401);

  const until = toIso(community.clock.now() + DAY);
  await community.account('ann', { banReason: 'Appealed', banUntil: until });
  const atSignIn = await community.guest.post('/session', { username: 'ann', password: PASSWORD });
  for (const token of [banToken, atSignIn.body.banToken])
    expect((await read(token)).body).toEqual({ ban: { reason: 'Appealed', until } });

  community.clock.advance(DAY + MINUTE);
  expect((await read()).body).toEqual({ ban: null });
  await community.signIn('ann');
  await community.account('ann', { banReason: 'A later one', banUntil: null });
  expect((await read()).body).toEqual({ ban: null });
});
