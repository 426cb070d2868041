import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { fullPath } from '@rpg/contract/call';
import { CRASH_ENVELOPE_PATH } from '@rpg/contract/crashes';
import { expect, onTestFinished, test } from 'vitest';

import { BAD_URL_PARTS, spoiledCopiesOf } from '../../../testing/bad-input';
import { testCommunity } from '../../../testing/test-community';

const PRIVATE = 'Not for the web';
const BAD_PATHS = [
  ...BAD_URL_PARTS.flatMap((part) => [part, `${part}.js`, `app.js?${part}=${part}`]),
  ...['../private.txt', '%2e%2e%2fprivate.txt', '..%5cprivate.txt', '/app.js', 'app.js/a.js'],
  ...['folder.d', 'folder.d/', '.hidden.js', '%', `${'a/'.repeat(3000)}a.js`, 'a'.repeat(20_000)],
];
const BAD_QUERIES = ['ticket', 'v', 'sentry_key'].flatMap((name) =>
  [...BAD_URL_PARTS, 'e30.e30.', `1&${name}=2`].map((part) => `${name}=${part}`),
);
const BAD_HEADERS = [
  { range: 'bytes=900-1' },
  { range: 'bytes=99999-' },
  { range: `bytes=${'0-1,'.repeat(2000)}x` },
  { range: 'bytes=0-', 'if-range': '"' },
  { 'if-match': '"other"' },
  { 'if-unmodified-since': 'Thu, 01 Jan 1970 00:00:00 GMT' },
  { 'if-modified-since': '-1', 'if-none-match': ',,' },
  { 'accept-encoding': ';q=,br;q=x,*;q=0' },
  { 'accept-encoding': '__proto__,constructor' },
  { 'content-type': ';;', 'content-encoding': 'constructor' },
  { 'x-forwarded-for': ':::,%,[', host: '[' },
  { connection: 'upgrade', upgrade: 'websocket', 'sec-websocket-key': '?' },
  { cookie: 'a'.repeat(20_000) },
];

async function served() {
  const outer = mkdtempSync(join(tmpdir(), 'rpg-web-'));
  onTestFinished(() => rmSync(outer, { recursive: true }));
  const webRoot = join(outer, 'web');
  mkdirSync(join(webRoot, 'folder.d'), { recursive: true });
  writeFileSync(join(outer, 'private.txt'), PRIVATE);
  writeFileSync(join(webRoot, 'index.html'), '<head></head>');
  writeFileSync(join(webRoot, 'app.js'), 'start();');
  writeFileSync(join(webRoot, 'service-worker.js'), 'store();');
  const community = await testCommunity({ webRoot });

  /** Not `fetch`, which would tidy the path. Resolves to 0 where the server hangs up. */
  async function send(method, path, headers = {}, body?) {
    const call = request({
      host: '127.0.0.1',
      port: community.port,
      agent: false,
      method,
      path,
      headers,
    });
    const [reply] = await once(call.on('error', () => {}).end(body), 'response').catch(() => []);
    if (!reply) return 0;
    const name = `${method} ${path} ${JSON.stringify(headers)} ${body}`.slice(0, 300);
    expect.soft(reply.statusCode, name).toBeLessThan(500);
    expect.soft(await text(reply).catch(() => ''), name).not.toContain(PRIVATE);
    return reply.statusCode;
  }

  async function expectUnharmed() {
    expect(await send('GET', '/app.js')).toBe(200);
    const faults = community.logged.filter(({ level }) => level >= 50);
    expect(faults.map(({ call, err }) => [call, err?.message])).toEqual([]);
  }
  return { community, send, expectUnharmed };
}

/** Fastify lists its routes only as a drawn tree, in which a line continues its parent's path. */
function routesOf(fastify): string[] {
  const branch = [];
  const lines = fastify.printRoutes({ commonPrefix: false }).matchAll(/^(.*)── (\S+) \((.+)\)/gm);
  return [...lines].flatMap(([, indent, part, methods]) => {
    branch.splice((indent.length - 1) / 4, Infinity, part);
    return methods.split(', ').map((method) => `${method} ${branch.join('')}`);
  });
}

test('no route outside the contract fails on a bad path, header or body', async () => {
  const { community, send, expectUnharmed } = await served();
  const { calls, fastify } = community.api;
  const walked = calls.flatMap((call) =>
    'method' in call ? `${call.method} ${fullPath(call)}` : [],
  );
  const others = routesOf(fastify)
    .filter((route) => !walked.includes(route.replace('HEAD', 'GET')))
    .map((route) => route.replace(' *', ' /*').split(' '));
  expect(others.map(([, path]) => path)).toEqual(
    expect.arrayContaining(['/health', '/openapi.json', '/*', CRASH_ENVELOPE_PATH]),
  );
  const unlisted = [
    ['GET', '/socket.io/?EIO=4&transport=websocket&sid=*'],
    ['POST', '/socket.io/?EIO=*&transport=polling'],
    ['POST', '/*'],
  ];

  for (const [method, pattern] of [...others, ...unlisted]) {
    const fill = (part) =>
      /[:*]/.test(pattern) ? pattern.replace(/:\w+|\*/, () => part) : `${pattern}?${part}`;
    await Promise.all(BAD_PATHS.map((part) => send(method, fill(part))));
    await Promise.all(BAD_QUERIES.map((query) => send(method, `${fill('logo.png')}?&${query}`)));
    await Promise.all(BAD_HEADERS.map((headers) => send(method, fill('app.js'), headers)));
    for (const body of ['{"a":', '['.repeat(100_000), 'x'.repeat(300_000)]) {
      const headers = { 'content-type': 'application/json', 'content-length': body.length };
      await send(method, fill('app.js'), headers, body);
    }
  }
  await expectUnharmed();
});

test('a crash report with any part spoiled, cut short or packed too tightly causes no fault', async () => {
  const { community, send, expectUnharmed } = await served();
  const path = `${CRASH_ENVELOPE_PATH}?sentry_key=${community.services.secrets.crashKey}`;
  const frame = { module: 'm', function: 'f', filename: 'a.js', package: 'p', lineno: 1, colno: 2 };
  const parts = [
    { event_id: 'a'.repeat(32), dsn: 'https://key@example.com/1' },
    { type: 'event', length: 100_000 },
    {
      level: 'fatal',
      release: 'app@1.0.0',
      contexts: { device: { model: 'Pixel' }, os: { name: 'Android', version: '15' } },
      exception: { values: [{ type: 'TypeError', stacktrace: { frames: [frame] } }] },
    },
  ];
  const lines = parts.map((part) => JSON.stringify(part));
  const whole = lines.join('\n');
  const spoiled = parts.flatMap((part, at) =>
    spoiledCopiesOf(part).map((line) => lines.with(at, line).join('\n')),
  );
  expect(await send('POST', path, {}, whole)).toBe(200);

  // A new id for each, or only the first would be stored.
  for (const [n, body] of spoiled.entries())
    await send('POST', path, {}, body.replace('a'.repeat(32), String(n).padStart(32, '0')));
  const zipped = (body) => send('POST', path, { 'content-encoding': 'gzip' }, body);
  expect(await send('POST', path, {}, whole.slice(0, -9))).toBe(400);
  expect(await zipped(gzipSync(whole).subarray(0, 40))).toBe(400);
  expect(await zipped(gzipSync(Buffer.alloc(50_000_000)))).toBe(413);
  await expectUnharmed();
});
