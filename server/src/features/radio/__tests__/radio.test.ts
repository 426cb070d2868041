import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';

import { DAY } from '../../../core/clock';
import { readLinkHealth } from '../../../core/link-health';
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
  return { community, station, radio: async () => (await ann.get('/radio')).body };
}

describe('the radio', () => {
  it('is read only when somebody asks, and once for all of them', async () => {
    const { community, station, radio } = await tunedTo('/live');
    expect(station.listens).toBe(0);
    const answers = await Promise.all([radio(), radio(), radio()]);
    expect(answers[2]).toMatchObject({ name: 'FM', title: 'First', lastTitles: [] });
    expect(answers[2].streamUrl).toBe(community.url + answers[2].relayPath);
    await radio();
    expect(station.listens).toBe(1);

    station.title = "Don't; A &amp; B";
    community.clock.advance(10_000);
    await expect.poll(async () => (await radio()).title, { timeout: 10_000 }).toBe("Don't; A & B");
  });

  it('has no title while it is off the air, and tells the admins', async () => {
    const { community, station, radio } = await tunedTo('/radio.m3u');
    station.up = false;
    expect(await radio()).toMatchObject({ streamUrl: expect.any(String), title: null });
    expect((await readLinkHealth(community.services.store.db, 'radio')).lastError).toContain('404');
  });

  it('keeps the last ten titles, each once, over a restart and for a day', async () => {
    const { community, station, radio } = await tunedTo('/live');
    const lastTitles = async () => (await radio()).lastTitles.map(({ title }) => title).join(' ');
    for (const title of 'abccdefghijkl') {
      station.title = title;
      community.clock.advance(10_000);
      await expect.poll(async () => (await radio()).title, { timeout: 10_000 }).toBe(title);
    }
    await community.restart();
    await expect.poll(lastTitles, { timeout: 10_000 }).toBe('k j i h g f e d c b');
    community.clock.advance(DAY);
    expect(await lastTitles()).toBe('');
  });

  it('has no stream once it is taken out of the settings', async () => {
    const { community, radio } = await tunedTo('/live');
    community.setSettings({});
    expect(await radio()).toMatchObject({ streamUrl: null, title: null });
  });
});
