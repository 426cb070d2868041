import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';

import { readLinkHealth } from '../../../core/link-health';
import { parseSettings } from '../../../core/settings/settings';
import { titleBlock } from '../../../demo/radio-station';
import { testCommunity } from '../../../testing/test-community';

async function tunedTo(path) {
  const station = { title: 'First', listens: 0, up: true };
  const server = createServer((request, response) => {
    if (request.url === '/radio.m3u') return void response.end('/live');
    station.listens += 1;
    response.writeHead(station.up ? 200 : 404, { 'icy-metaint': 1 });
    response.end(Buffer.concat([Buffer.of(0), titleBlock(station.title)]));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const origin = `http://127.0.0.1:${server.address().port}`;
  const community = await testCommunity({
    settings: { radio: { name: 'FM', streamUrl: origin + path } },
  });
  community.clock.freeze();
  const ann = await community.member('ann');
  return { community, station, origin, radio: async () => (await ann.get('/radio')).body };
}

describe('the radio', () => {
  it('is read only when somebody asks, and once for all of them', async () => {
    const { community, station, origin, radio } = await tunedTo('/live');
    expect(station.listens).toBe(0);
    const answers = await Promise.all([radio(), radio(), radio()]);
    expect(answers[2]).toEqual({ name: 'FM', streamUrl: `${origin}/live`, title: 'First' });
    await radio();
    expect(station.listens).toBe(1);

    station.title = "Don't; A &amp; B";
    community.clock.advance(10_000);
    await expect.poll(async () => (await radio()).title, { timeout: 10_000 }).toBe("Don't; A & B");
  });

  it("gives a playlist's stream even while it is off the air, and tells the admins", async () => {
    const { community, station, origin, radio } = await tunedTo('/radio.m3u');
    station.up = false;
    expect(await radio()).toEqual({ name: 'FM', streamUrl: `${origin}/live`, title: null });
    expect((await readLinkHealth(community.services.store.db, 'radio')).lastError).toContain('404');
  });

  it('has no stream once it is taken out of the settings', async () => {
    const { community, radio } = await tunedTo('/live');
    community.setSettings({});
    expect(await radio()).toMatchObject({ streamUrl: null, title: null });
  });
});

describe('the radio settings', () => {
  const parse = (streamUrl) => parseSettings(`name: A\nradio:\n  streamUrl: ${streamUrl}\n`, 0);

  it.each(['http://radio.example/live', 'http://203.0.113.5:8000/', 'http://10.0.0.1.example/'])(
    'refuse %s, and say how to fix it',
    (address) => expect(() => parse(address)).toThrow('HTTPS reverse proxy'),
  );

  it.each([
    'https://radio.example/',
    'http://192.168.1.5:8000/',
    'http://[::1]/',
    'http://pi.local/',
  ])('take %s', (address) => expect(parse(address).radio.streamUrl).toBe(address));
});
