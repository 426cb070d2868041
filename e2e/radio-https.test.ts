import { once } from 'node:events';
import { createServer } from 'node:https';

import { expect, it, onTestFinished, vi } from 'vitest';

import { titleBlock } from '../server/src/demo/radio-station';
import { readStation } from '../server/src/links/radio/station';
import { testPlayer, testStation } from '../server/src/testing/radio';
import { testCommunity } from '../server/src/testing/test-community';
import { selfSigned } from './support/certificate';

const SONG = Buffer.concat([Buffer.from('abcd'), titleBlock('Song')]);
const HLS = '#EXTM3U\n#EXT-X-VERSION:3\npart1.ts';

it('leaves an https:// station to the phones, and relays one that leads to http://', async () => {
  const head = Buffer.from('ICY 200 OK\r\nicy-metaint:4\r\n\r\n');
  const plain = await testStation({ '/live': Buffer.concat([head, SONG]) });
  const playlist = { 'content-type': 'audio/x-mpegurl' };
  const answers = {
    '/live': [200, { 'content-type': 'audio/mpeg', 'icy-metaint': 4 }, SONG],
    '/moved': [302, { location: '/live' }],
    '/list.m3u': [200, playlist, '/live'],
    '/hls.m3u8': [200, playlist, HLS],
    '/hls': [200, playlist, HLS],
    '/to-plain': [302, { location: `${plain.origin}/live` }],
  };
  const server = createServer(selfSigned(), ({ url }, response) => {
    const [status, headers, body] = answers[url];
    response.writeHead(status, headers).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void (server.close(), vi.unstubAllEnvs()));
  const origin = `https://127.0.0.1:${server.address().port}`;

  await expect(readStation(`${origin}/live`)).rejects.toThrow(/self.signed/);
  // Node 20 cannot be given another authority once it runs.
  vi.stubEnv('NODE_TLS_REJECT_UNAUTHORIZED', '0');
  for (const [path, opened, title] of [
    ['/live', '/live', 'Song'],
    ['/moved', '/moved', 'Song'],
    ['/list.m3u', '/live', 'Song'],
    ['/hls.m3u8', '/hls.m3u8', null],
  ]) {
    expect(await readStation(origin + path)).toEqual({ directUrl: origin + opened, title });
  }
  await expect(readStation(`${origin}/hls`)).rejects.toThrow('ends in .m3u8');

  const community = await testCommunity({
    settings: { radio: { streamUrl: `${origin}/list.m3u` } },
  });
  const ann = await community.member('ann');
  const radio = async () => (await ann.get('/radio')).body;
  expect(await radio()).toMatchObject({ streamUrl: `${origin}/live`, relayPath: null });

  community.setSettings({ radio: { streamUrl: `${origin}/to-plain` } });
  const { relayPath, title } = await radio();
  expect(title).toBe('Song');
  const player = await testPlayer(community.url + relayPath);
  await expect.poll(() => String(player.heard())).toBe('abcd');
});
