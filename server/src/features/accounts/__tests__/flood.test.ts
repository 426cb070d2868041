import { expect, onTestFinished, test, vi } from 'vitest';

import { inTurn } from '../../../links/passwords/slow-hashes';
import { PASSWORD } from '../../../testing/community';
import { testCommunity } from '../../../testing/test-community';
import { rateLimit } from '../../access/rate-limit';

const ADMITTED = 224;

/** As the owner's proxy passes it on. */
const signInFrom = (community, address, username, password = 'wrong') =>
  community.guest.send('POST', '/session', { username, password }, { 'x-forwarded-for': address });

/** Keeps every password check waiting, as a flood does, until the result is called. */
function occupyHashing() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  for (let n = 0; n < inTurn.concurrency; n++) void inTurn(() => held);
  onTestFinished(release);
  return release;
}

test('in a flood of sign-ins chat goes on, the excess is turned away, and a member goes first', async () => {
  const community = await testCommunity({ rateLimits: true });
  const socket = await (await community.member('Ann')).connect();
  await Promise.all(Array.from({ length: 40 }, (_, n) => community.account(`Target ${n}`)));
  const release = occupyHashing();

  const writes = vi.spyOn(community.services.store, 'write');
  const answers = [];
  let checkedBeforeMember = 0;
  const flood = Array.from({ length: 400 }, async (_, n) => {
    const { body } = await signInFrom(community, `203.0.113.${n % 5}`, `Target ${(n / 10) | 0}`);
    answers.push(body.error);
    if (body.error === 'bad_credentials' && writes.mock.calls.length === 0) checkedBeforeMember++;
  });
  await expect.poll(() => answers).toEqual(Array(400 - ADMITTED).fill('unavailable'));

  const sent = await socket.ask('message.send', { channel: 'public', text: 'Hi', clientKey: 'k' });
  expect(sent.status).toBe('visible');

  const member = signInFrom(community, '198.51.100.7', 'Target 0', PASSWORD);
  await expect.poll(() => answers).toHaveLength(400 - ADMITTED + 1);
  writes.mockClear();
  release();
  expect((await member).status).toBe(200);
  await Promise.all(flood);
  expect(answers.filter((error) => error === 'bad_credentials')).toHaveLength(ADMITTED - 1);
  // Its session was stored ahead of most of the 24 that were already being checked.
  expect(checkedBeforeMember).toBeLessThan(15);
});

test('the addresses of one IPv6 network share a limit, which spares the member', async () => {
  const community = await testCommunity({ rateLimits: true });
  await community.account('Ann');
  for (let n = 1; n <= 10; n++)
    expect((await signInFrom(community, `2001:db8:0:1::${n}`, 'Ann')).status).toBe(401);
  expect((await signInFrom(community, '2001:db8:0:1:f::', 'Ann', PASSWORD)).status).toBe(429);
  expect((await signInFrom(community, '2001:db8:0:2::1', 'Ann', PASSWORD)).status).toBe(200);
});

test('a limit forgets quiet keys under a flood of new ones, and holds a busy one', async () => {
  const limit = rateLimit({ rateLimits: { enabled: true } }, 1, 600);
  await Promise.all([limit.spend('quiet'), limit.spend('busy')]);
  for (let n = 0; n < 100_000; n++) {
    await limit.spend(`stranger ${n}`);
    if (n % 10_000 === 0) await expect(limit.spend('busy')).rejects.toThrow('Too many attempts');
  }
  expect(await limit.spend('quiet')).toBe(1);
});
