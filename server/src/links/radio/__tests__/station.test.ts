import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startRadioStation, STREAM_PATH, titleBlock } from '../../../demo/radio-station';
import { testStation } from '../../../testing/radio';
import { readStation } from '../station';

const ok = (type, body = '') => `HTTP/1.0 200 OK\r\nContent-Type: ${type}\r\n\r\n${body}`;
const SHOUTCAST = Buffer.concat([
  Buffer.from('ICY 200 OK\r\nicy-name:Old FM\nicy-metaint:4\r\n\r\nabcd'),
  titleBlock('Oldies'),
]);

describe('reading a station', () => {
  it('hears the title change', async () => {
    let now = 60_000;
    const radio = await startRadioStation('127.0.0.1', () => now);
    onTestFinished(radio.close);
    const streamUrl = `http://127.0.0.1:${radio.port}${STREAM_PATH}`;

    const first = await readStation(streamUrl);
    now += 30_000;
    expect(first).toEqual({ directUrl: null, title: 'Low Pass Taxi - Señorita Siren' });
    expect((await readStation(streamUrl)).title).toBe('The Sine Waves - Harbour Lights');
  });

  it("understands SHOUTcast 1, and gives the listener's slot back", async () => {
    const { origin, open } = await testStation({ '/;': SHOUTCAST });
    expect((await readStation(`${origin}/;`)).title).toBe('Oldies');
    await vi.waitFor(() => expect(open.size).toBe(0), 10_000);
  });

  it.each([
    ['/radio.m3u', ok('text/plain', '\uFEFF#EXTM3U\r\n#EXTINF:-1,Old FM\r\n/live\r\n/spare\r\n')],
    ['/listen', ok('audio/x-scpls', '[playlist]\nNumberOfEntries=1\nFile1=/live\nTitle1=Old FM')],
  ])('finds the stream that the playlist %s names', async (path, playlist) => {
    const { origin } = await testStation({ [path]: playlist, '/live': SHOUTCAST });
    expect(await readStation(origin + path)).toEqual({
      directUrl: null,
      title: 'Oldies',
    });
  });

  it('follows a redirect', async () => {
    const { origin } = await testStation({
      '/': 'HTTP/1.0 302 Found\r\nLocation: /live?once=1\r\n\r\n',
      '/live?once=1': SHOUTCAST,
    });
    expect(await readStation(`${origin}/`)).toEqual({ directUrl: null, title: 'Oldies' });
  });

  it('has no title for a stream that reports none', async () => {
    const { origin } = await testStation({ '/': Buffer.from(ok('audio/mpeg', 'sound')) });
    expect((await readStation(origin)).title).toBeNull();
  });

  it.each([
    ['HTTP/1.0 404 Not Found\r\n\r\n', 'answered 404'],
    [ok('text/html', '<html>'), 'is a web page'],
    [ok('audio/x-mpegurl', '#EXTM3U\n'), 'names no stream'],
    [ok('audio/x-mpegurl', 'mms://127.0.0.1/live'), 'not an http(s) address'],
    ['HTTP/1.0 302 Found\r\nLocation: /\r\n\r\n', 'in a circle'],
    [
      ok('application/vnd.apple.mpegurl', '#EXTM3U\n#EXT-X-VERSION:3\n'),
      'HLS stream cannot be relayed',
    ],
    [ok('audio/webm'), 'cannot be relayed'],
    ['', 'hang up'],
  ])('says what is wrong with the answer %j', async (answer, problem) => {
    const { origin } = await testStation({ '/': answer });
    await expect(readStation(origin)).rejects.toThrow(problem);
  });

  it.each([
    (to) => `HTTP/1.0 302 Found\r\nLocation: ${to}\r\n\r\n`,
    (to) => ok('audio/x-mpegurl', to),
    (to) => ok('audio/x-mpegurl', to.replace('127.0.0.1', 'localhost')),
  ])('is not led to another private address (%#)', async (lead) => {
    const other = await testStation({ '/': SHOUTCAST });
    const { origin } = await testStation({ '/': lead(other.origin) });
    await expect(readStation(origin)).rejects.toThrow('a private address');
    expect(other.asked).toEqual([]);
  });

  it('fails when nothing listens on the port', async () => {
    const radio = await startRadioStation('127.0.0.1');
    await radio.close();
    await expect(readStation(`http://127.0.0.1:${radio.port}/`)).rejects.toThrow('ECONNREFUSED');
  });

  it('hangs up on a stalled stream when told to', async () => {
    const { origin, open } = await testStation({ '/': SHOUTCAST.subarray(0, -20) });
    const stop = new AbortController();
    const reading = readStation(origin, { signal: stop.signal });
    await vi.waitFor(() => expect([...open][0]?.bytesWritten).toBeGreaterThan(0), 10_000);
    stop.abort();
    await expect(reading).rejects.toThrow(/abort/);
    await vi.waitFor(() => expect(open.size).toBe(0), 10_000);
  });
});
