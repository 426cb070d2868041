import { expect, it } from 'vitest';

import { testCommunity } from '../server/src/testing/test-community';
import { authorization, startIcecast } from './support/icecast';

it("follows a real Icecast's titles through its playlist, without using up its slots", async () => {
  const origin = await startIcecast();
  const community = await testCommunity({
    settings: { radio: { streamUrl: `${origin}/live.m3u` } },
  });
  const ann = await community.member('ann');
  async function radio() {
    community.clock.advance(10_000);
    return (await ann.get('/radio')).body;
  }

  for (const [song, title] of [
    ["Don't; A &amp; B", "Don't; A & B"],
    ['-', null],
    ["Rockin'; live", "Rockin'; live"],
  ]) {
    const query = `mount=/live&mode=updinfo&song=${encodeURIComponent(song)}`;
    const update = () => fetch(`${origin}/admin/metadata?${query}`, { headers: { authorization } });
    await expect.poll(async () => (await update()).status).toBe(200);
    await expect
      .poll(radio, { interval: 1000, timeout: 30_000 })
      .toMatchObject({ streamUrl: `${origin}/live`, title });
  }
});
