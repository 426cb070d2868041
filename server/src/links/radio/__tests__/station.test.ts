import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startRadioStation, STREAM_PATH, titleBlock } from '../../../demo/radio-station';
import { readStation } from '../station';

const ok = (type, body = '') => `HTTP/1.0 200 OK\r\nContent-Type: ${type}\r\n\r\n${body}`;
const SHOUTCAST = Buffer.concat([
  Buffer.from('ICY 200 OK\r\nicy-name:Old FM\nicy-metaint:4\r\n\r\nabcd'),
  titleBlock('Oldies'),
]);

/** Answers each path with its bytes, and keeps a stream open until its listener leaves. */
async function serve(answers) {
  const open = new Set();
  const server = createServer((socket) => {
    open.add(socket.on('close', () => open.delete(socket)).on('error', () => {}));
    socket.on('data', (request) => {
      const answer = answers[String(request).split(' ')[1]];
      if (typeof answer === 'string') socket.end(answer);
      else if (answer) socket.write(answer);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { origin: `http://127.0.0.1:${server.address().port}`, open };
}

describe('reading a station', () => {
  it('hears the title change', async () => {
    let now = 60_000;
    const radio = await startRadioStation('127.0.0.1', () => now);
    onTestFinished(radio.close);
    const streamUrl = `http://127.0.0.1:${radio.port}${STREAM_PATH}`;

    const first = await readStation(streamUrl);
    now += 30_000;
    expect(first).toEqual({ streamUrl, title: 'Low Pass Taxi - Señorita Siren' });
    expect((await readStation(streamUrl)).title).toBe('The Sine Waves - Harbour Lights');
  });

  it("understands SHOUTcast 1, and gives the listener's slot back", async () => {
    const { origin, open } = await serve({ '/;': SHOUTCAST });
    expect((await readStation(`${origin}/;`)).title).toBe('Oldies');
    await vi.waitFor(() => expect(open.size).toBe(0), 10_000);
  });

  it.each([
    ['/radio.m3u', ok('text/plain', '\uFEFF#EXTM3U\r\n#EXTINF:-1,Old FM\r\n/live\r\n/spare\r\n')],
    ['/listen', ok('audio/x-scpls', '[playlist]\nNumberOfEntries=1\nFile1=/live\nTitle1=Old FM')],
  ])('gives players the stream that the playlist %s names', async (path, playlist) => {
    const { origin } = await serve({ [path]: playlist, '/live': SHOUTCAST });
    expect(await readStation(origin + path)).toEqual({
      streamUrl: `${origin}/live`,
      title: 'Oldies',
    });
  });

  it('follows a redirect, but leaves players the first address', async () => {
    const { origin } = await serve({
      '/': 'HTTP/1.0 302 Found\r\nLocation: /live?once=1\r\n\r\n',
      '/live?once=1': SHOUTCAST,
    });
    expect(await readStation(`${origin}/`)).toEqual({ streamUrl: `${origin}/`, title: 'Oldies' });
  });

  it.each([
    ['/hls.m3u8', ok('application/vnd.apple.mpegurl', '#EXTM3U\n#EXT-X-VERSION:3\npart1.ts')],
    ['/plain', Buffer.from(ok('audio/ogg', 'sound'))],
  ])('has no title for %s, which reports none', async (path, answer) => {
    const { origin } = await serve({ [path]: answer });
    expect(await readStation(origin + path)).toEqual({ streamUrl: origin + path, title: null });
  });

  it.each([
    ['HTTP/1.0 404 Not Found\r\n\r\n', 'answered 404'],
    [ok('text/html', '<html>'), 'is a web page'],
    [ok('audio/x-mpegurl', '#EXTM3U\n'), 'names no stream'],
    [ok('audio/x-mpegurl', 'mms://127.0.0.1/live'), 'not an http(s) address'],
    ['HTTP/1.0 302 Found\r\nLocation: /\r\n\r\n', 'in a circle'],
    [ok('application/vnd.apple.mpegurl', '#EXTM3U\n#EXT-X-VERSION:3\n'), 'ends in .m3u8'],
    ['', 'hang up'],
  ])('says what is wrong with the answer %j', async (answer, problem) => {
    const { origin } = await serve({ '/': answer });
    await expect(readStation(origin)).rejects.toThrow(problem);
  });

  it('names a redirect to an http:// address that phones refuse', async () => {
    const answers = { '/live': SHOUTCAST };
    const { origin } = await serve(answers);
    // It reaches this test's own server, under an address that does not count as local.
    const elsewhere = origin.replace('127.0.0.1', '0.0.0.0');
    answers['/'] = `HTTP/1.0 302 Found\r\nLocation: ${elsewhere}/live\r\n\r\n`;
    await expect(readStation(origin)).rejects.toThrow(`redirects to ${elsewhere}`);
  });

  it('fails when nothing listens on the port', async () => {
    const radio = await startRadioStation('127.0.0.1');
    await radio.close();
    await expect(readStation(`http://127.0.0.1:${radio.port}/`)).rejects.toThrow('ECONNREFUSED');
  });

  it('hangs up on a stalled stream when told to', async () => {
    const { origin, open } = await serve({ '/': SHOUTCAST.subarray(0, -20) });
    const stop = new AbortController();
    const reading = readStation(origin, { signal: stop.signal });
    await vi.waitFor(() => expect([...open][0]?.bytesWritten).toBeGreaterThan(0), 10_000);
    stop.abort();
    await expect(reading).rejects.toThrow(/abort/);
    await vi.waitFor(() => expect(open.size).toBe(0), 10_000);
  });
});
