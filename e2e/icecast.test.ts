import { expect, it } from 'vitest';

import { testPlayer } from '../server/src/testing/radio';
import { testCommunity } from '../server/src/testing/test-community';
import { countListeners, setSong, startIcecast } from './support/icecast';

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
    await setSong(origin, song);
    await expect.poll(radio, { interval: 1000, timeout: 30_000 }).toMatchObject({ title });
  }
});

it.each([
  ['audio/mpeg', /^(?![^]*StreamTitle)/],
  ['application/ogg', /^OggS\0\x02[^]{22}\x01vorbis/],
])('relays %s to more listeners than Icecast has slots, with its titles', async (type, start) => {
  const origin = await startIcecast(type);
  const community = await testCommunity({ settings: { radio: { streamUrl: `${origin}/live` } } });
  const players = [];
  for (const [name, song] of [
    ['ann', 'One'],
    ['bob', 'Two'],
    ['cat', 'Three'],
    ['dan', 'Four'],
  ]) {
    const member = await community.member(name);
    const radio = async () => (await member.get('/radio')).body;
    players.push(await testPlayer((await radio()).streamUrl));
    await setSong(origin, song);
    await expect.poll(radio, { timeout: 30_000 }).toMatchObject({ title: song });
  }
  for (const player of players) {
    await expect.poll(() => player.heard().length).toBeGreaterThan(8000);
    expect(player.heard().toString('latin1')).toMatch(start);
  }

  const slotsTaken = () => countListeners(origin);
  await expect.poll(slotsTaken).toBe(1);
  for (const player of players) player.stop();
  await expect.poll(slotsTaken).toBe(0);
});
