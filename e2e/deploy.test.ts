import { once } from 'node:events';
import { get, request } from 'node:https';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { expect, test } from 'vitest';

import { connectSocket } from '../server/src/testing/client';
import { PASSWORD } from '../server/src/testing/community';
import { testPlayer } from '../server/src/testing/radio';
import { testCommunity } from '../server/src/testing/test-community';
import { heardTexts, say } from './support/chat';
import { startIcecast } from './support/icecast';
import { startProxy } from './support/proxy';

test("the guide's proxy carries calls, the socket and the radio over TLS", async () => {
  const radio = { streamUrl: `${await startIcecast()}/live` };
  const community = await testCommunity({ rateLimits: true, settings: { radio } });
  const { token, headers } = await community.member('Ann');
  const { integrity } = community;
  const { url, ca } = await startProxy(community.port);
  async function ask(path, options = {}, body?) {
    const call = request(url + path, { ca, agent: false, ...options });
    return (await once(call.end(body), 'response'))[0];
  }

  const socket = await connectSocket(url, { token, integrity }, { ca });
  await say(socket, 'Over TLS');
  await expect.poll(() => heardTexts(socket)).toEqual(['Over TLS']);

  await say(socket, 'Long enough to compress. '.repeat(11));
  const history = await ask('/api/chat/public/messages', {
    headers: { ...headers, 'accept-encoding': 'gzip' },
  });
  expect(await json(history.pipe(createGunzip()))).toMatchObject({ items: { length: 2 } });

  // The stream never ends, so a proxy that buffered it would deliver nothing.
  const { streamUrl, relayPath } = await json(await ask('/api/radio', { headers }));
  expect(streamUrl).toBe(url + relayPath);
  const player = await testPlayer(streamUrl, { ca, headers: { 'accept-encoding': 'gzip' } }, get);
  expect(player.response.headers['content-type']).toBe('audio/mpeg');
  await expect.poll(() => player.heard().length).toBeGreaterThan(32_000);
  const burst = player.heard().length;
  await expect.poll(() => player.heard().length).toBeGreaterThan(burst);
  player.stop();

  // The limit follows the visitor's own address, whatever the visitor claims.
  async function signIn(localAddress, claimed, password) {
    const headers = {
      ...community.guest.headers,
      'content-type': 'application/json',
      'x-forwarded-for': claimed,
    };
    const body = JSON.stringify({ username: 'Ann', password });
    return (await ask('/api/session', { method: 'POST', headers, localAddress }, body)).statusCode;
  }
  for (let n = 0; n < 10; n++) expect(await signIn('127.0.0.2', `192.0.2.${n}`, 'no')).toBe(401);
  expect(await signIn('127.0.0.2', '192.0.2.99', PASSWORD)).toBe(429);
  expect(await signIn('127.0.0.3', '192.0.2.99', PASSWORD)).toBe(200);
});
