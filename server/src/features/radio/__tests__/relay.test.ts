import { describe, expect, it } from 'vitest';

import { HOUR } from '../../../core/clock';
import { readLinkHealth } from '../../../core/link-health';
import { titleBlock } from '../../../demo/radio-station';
import { oggHeaders, oggPage, testPlayer, testStation } from '../../../testing/radio';
import { testCommunity } from '../../../testing/test-community';

const PATIENT = { timeout: 20_000 };
const head = (type) => Buffer.from(`HTTP/1.0 200 OK\r\nContent-Type: ${type}\r\n\r\n`);
const titled = (audio, title) => Buffer.concat([Buffer.from(audio), titleBlock(title)]);
const SHOUTCAST = Buffer.concat([
  Buffer.from('ICY 200 OK\r\nicy-metaint:4\r\n\r\n'),
  titled('abcd', 'First'),
]);

async function relayed(answer, more = {}) {
  const answers = { '/live': answer };
  const station = await testStation(answers);
  const radio = { streamUrl: `${station.origin}/live`, ...more };
  const community = await testCommunity({ settings: { radio } });
  async function member(name) {
    const session = await community.member(name);
    const read = async () => (await session.get('/radio')).body;
    const { streamUrl } = await read();
    return { ...session, read, streamUrl, play: () => testPlayer(streamUrl) };
  }
  const idle = () => expect.poll(() => station.open.size, PATIENT).toBe(0);
  return { answers, station, radio, community, member, idle };
}

const hears = (player, bytes) =>
  expect.poll(() => player.heard().equals(Buffer.from(bytes)), PATIENT).toBe(true);

describe('the relay', () => {
  it('serves sound and titles from one connection, and holds none without listeners', async () => {
    const { station, community, member, idle } = await relayed(SHOUTCAST);
    const [ann, bob] = [await member('ann'), await member('bob')];
    expect(JSON.stringify(await ann.read())).not.toContain(station.origin);
    await idle();
    station.asked.length = 0;

    const players = await Promise.all([ann.play(), bob.play(), bob.play()]);
    expect(players[0].response.headers['content-type']).toBe('audio/mpeg');
    station.send(titled('efgh', 'Second'));
    for (const player of players) await hears(player, 'abcdefgh');
    await hears(await ann.play().then((late) => (players.push(late), late)), 'abcdefgh');
    community.clock.advance(30_000);
    expect(await ann.read()).toMatchObject({ title: 'Second', lastTitles: [{ title: 'First' }] });
    expect(station.asked).toEqual(['/live']);

    for (const player of players.slice(1)) player.stop();
    station.send('ijkl');
    await hears(players[0], 'abcdefghijkl');
    players[0].stop();
    await idle();
  });

  it("gives a late joiner of an Ogg stream the current song's headers, then whole pages", async () => {
    const page = (fill) => oggPage(Buffer.alloc(40_000, fill), { position: 1 });
    const [first, second] = [oggHeaders(['TITLE=One']), oggHeaders(['ARTIST=A', 'TITLE=Two'])];
    const start = Buffer.concat([first, page(1)]);
    const { station, member, idle } = await relayed(Buffer.concat([head('audio/ogg'), start]));
    const ann = await member('ann');
    await idle();
    const early = await ann.play();
    const rest = Buffer.concat([second, page(2), page(3), page(4)]);
    station.send(Buffer.concat([rest, page(5).subarray(0, 100)]));
    await hears(early, Buffer.concat([start, rest]));

    await hears(await ann.play(), Buffer.concat([second, page(3), page(4)]));
    expect(await ann.read()).toMatchObject({ title: 'A - Two', lastTitles: [{ title: 'One' }] });
  });

  it('takes no more than its cap, and gives a place to the next when one is free', async () => {
    const { member } = await relayed(SHOUTCAST, { maxListeners: 2 });
    const [ann, bob, cat] = [await member('ann'), await member('bob'), await member('cat')];
    const [annFirst, bobs] = [await ann.play(), await bob.play()];
    const refused = await cat.play();
    await refused.ended;
    expect([refused.status, JSON.parse(refused.heard()).code]).toEqual([503, 'radio.full']);
    expect([(await cat.read()).full, (await ann.read()).full]).toEqual([true, false]);

    // A phone that changes network comes back before its old connection is known to be dead.
    expect((await ann.play()).status).toBe(200);
    await annFirst.ended;
    bobs.stop();
    await expect.poll(async () => (await cat.play()).status, PATIENT).toBe(200);
  });

  it('lets one address feed three players at most', async () => {
    const ann = await (await relayed(SHOUTCAST)).member('ann');
    const players = [await ann.play(), await ann.play(), await ann.play(), await ann.play()];
    await players[0].ended;
    expect(players.map(({ response }) => response.destroyed)).toEqual([true, false, false, false]);
  });

  it('drops a listener that stops reading, while another misses nothing', async () => {
    const { station, member, idle } = await relayed(head('audio/aac'), { maxListeners: 2 });
    const [ann, bob, cat] = [await member('ann'), await member('bob'), await member('cat')];
    await idle();
    const [slow, quick] = [await ann.play(), await bob.play()];
    slow.response.pause();
    let sent = 0;
    while ((await cat.read()).full && sent < 64_000_000) {
      station.send(Buffer.alloc(1_000_000));
      sent += 1_000_000;
      await expect.poll(() => quick.heard().length, PATIENT).toBe(sent);
    }
    slow.response.resume();
    await slow.ended;
    expect(slow.heard().length).toBeLessThan(sent);
  });

  it('opens only to a live ticket, which opens nothing else', async () => {
    const { community, station, member, idle } = await relayed(SHOUTCAST);
    const ann = await member('ann');
    await idle();
    station.asked.length = 0;
    const [path, ticket] = ann.streamUrl.split('?ticket=');
    for (const query of ['', `?ticket=${ticket}x`, `?ticket=${ann.token}`, '?ticket=a&ticket=b']) {
      expect((await testPlayer(path + query)).status).toBe(401);
    }
    const asToken = { authorization: `Bearer ${ticket}` };
    expect((await ann.send('GET', '/radio', undefined, asToken)).status).toBe(401);
    community.clock.advance(2 * HOUR);
    expect((await ann.play()).status).toBe(401);
    expect(station.asked).toEqual([]);
  });

  it("ends at a ban and at sign-out, and spares the member's other device", async () => {
    const { community, station, member } = await relayed(SHOUTCAST);
    const [ann, tablet, bob] = [await member('ann'), await member('ann'), await member('bob')];
    const [anns, tablets, bobs] = [await ann.play(), await tablet.play(), await bob.play()];
    await community.account('bob', { banned: true });
    await bobs.ended;
    expect((await ann.delete('/session')).status).toBe(200);
    await anns.ended;
    expect([(await bob.play()).status, (await ann.play()).status]).toEqual([403, 401]);
    station.send('efgh');
    await hears(tablets, 'abcdefgh');
  });

  it('ends with the station, tells the admins, and comes back with it', async () => {
    const { answers, community, station, member } = await relayed(SHOUTCAST);
    const ann = await member('ann');
    const player = await ann.play();
    answers['/live'] = 'HTTP/1.0 404 Not Found\r\n\r\n';
    station.hangUp();
    await player.ended;
    expect((await ann.play()).status).toBe(503);
    expect((await readLinkHealth(community.services.store.db, 'radio')).lastError).toContain('404');
    answers['/live'] = SHOUTCAST;
    await hears(await ann.play(), 'abcd');
  });

  it('plays on through other edits of the settings, but not a new address or a shutdown', async () => {
    const { answers, community, radio, station, member, idle } = await relayed(SHOUTCAST);
    const ann = await member('ann');
    const player = await ann.play();
    community.setSettings({ radio: { ...radio, name: 'Renamed' } });
    station.send(titled('efgh', 'Second'));
    await hears(player, 'abcdefgh');

    answers['/other'] = SHOUTCAST;
    community.setSettings({ radio: { streamUrl: `${station.origin}/other` } });
    await player.ended;
    expect(await ann.read()).toMatchObject({ title: 'First', lastTitles: [] });
    const next = await ann.play();
    await community.pause();
    await next.ended;
    await idle();
  });

  it('passes on nothing but sound from the configured address', async () => {
    const other = await testStation({ '/live': SHOUTCAST });
    const redirect = `HTTP/1.0 302 Found\r\nLocation: ${other.origin}/live\r\n\r\n`;
    const { answers, member } = await relayed(redirect);
    const ann = await member('ann');
    expect((await testPlayer(`${ann.streamUrl}&url=${other.origin}/live`)).status).toBe(503);
    answers['/live'] = Buffer.concat([head('image/svg+xml'), Buffer.from('<svg/>')]);
    expect((await ann.play()).status).toBe(503);
    expect(other.asked).toEqual([]);
  });
});
