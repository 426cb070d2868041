import { once } from 'node:events';

import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';

import { connectSocket } from '../../../testing/client';
import { testCommunity } from '../../../testing/test-community';

const from = (address: string) => ({ 'x-forwarded-for': address });

test('wrong ingest keys are limited for each address, and right ones are not counted', async () => {
  const community = await testCommunity({ rateLimits: true });
  const batch = { asOf: new Date().toISOString(), accounts: [] };
  const put = async (headers: object) =>
    (await community.ingest.send('PUT', '/accounts', batch, headers)).status;

  const right = await Promise.all(Array.from({ length: 60 }, () => put(from('192.0.2.1'))));
  expect(new Set(right)).toEqual(new Set([200]));
  const guess = (n: number) => put({ ...from('192.0.2.1'), authorization: `Bearer guess-${n}` });
  for (let n = 0; n < 20; n++) expect(await guess(n)).toBe(401);
  expect(await guess(20)).toBe(429);
  expect(await put(from('192.0.2.1'))).toBe(429);
  expect(await put(from('192.0.2.2'))).toBe(200);
});

test('repeated handshakes count as signed-out calls of their address, and hold no member up', async () => {
  const community = await testCommunity({ rateLimits: true });
  const ann = await community.member('ann');
  const headers = from('192.0.2.1');
  const url = `ws://127.0.0.1:${community.port}/socket.io/?EIO=4&transport=websocket`;
  const raw = new WebSocket(url, { headers });
  onTestFinished(() => raw.terminate());
  await once(raw, 'message');
  const closed = once(raw, 'close');

  const errors = [];
  for (let n = 0; n <= 600; n++) {
    raw.send(`40${JSON.stringify({ integrity: community.integrity, token: 'none' })}`);
    const [reply] = await once(raw, 'message');
    errors.push(JSON.parse(String(reply).slice(2)).data.error);
  }
  expect(errors).toEqual([...Array(600).fill('unauthorized'), 'rate_limited']);
  await closed;

  const call = async (client: any, path: string, extra: object) =>
    (await client.send('GET', path, undefined, extra)).status;
  expect(await call(community.guest, '/community', headers)).toBe(429);
  expect(await call(community.guest, '/me', headers)).toBe(429);
  expect(await call(community.guest, '/me', from('192.0.2.2'))).toBe(401);
  expect(await call(ann, '/me', headers)).toBe(200);
  const auth = { token: ann.token, integrity: community.integrity };
  (await connectSocket(community.url, auth, { extraHeaders: headers })).close();
});
