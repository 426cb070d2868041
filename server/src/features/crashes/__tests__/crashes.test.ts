import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { CRASH_ENVELOPE_PATH } from '@rpg/contract/crashes';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY } from '../../../core/clock';
import { Refusal } from '../../../core/refusal';
import { expectLinearWork } from '../../../testing/linear-work';
import { testCommunity } from '../../../testing/test-community';
import { parseEnvelope } from '../envelope';
import { reportOf } from '../report';

const FRAMES = [
  { function: 'onPress', filename: 'app:///index.android.bundle', lineno: 1, colno: 20 },
  { function: 'send', filename: 'app:///index.android.bundle', lineno: 1, colno: 75 },
];

function envelope(fields = {}, header = {}) {
  const event_id = randomUUID().replaceAll('-', '');
  const event = {
    level: 'fatal',
    release: 'community.rpg.app@1.0.0+7',
    contexts: { device: { model: 'Pixel 8' }, os: { name: 'Android', version: '15' } },
    exception: { values: [{ type: 'TypeError', stacktrace: { frames: FRAMES } }] },
    ...fields,
  };
  const lines = [{ event_id, ...header }, { type: 'event' }, event];
  return lines.map((line) => JSON.stringify(line)).join('\n');
}

async function monitored(options = {}) {
  const community = await testCommunity(options);
  const { crashKey } = community.services.secrets;
  const auth = { 'x-sentry-auth': `Sentry sentry_version=7,sentry_key=${crashKey}` };
  const upload = async (body: any, headers: any = auth, query = '') =>
    (await fetch(community.url + CRASH_ENVELOPE_PATH + query, { method: 'POST', headers, body }))
      .status;
  const zipped = (body: any) =>
    upload(body, {
      ...auth,
      'content-encoding': 'gzip',
      'content-type': 'application/x-sentry-envelope',
    });
  const { store } = community.services;
  const rows = () => store.db.selectFrom('crashReports').selectAll().orderBy('id').execute();
  return { community, crashKey, upload, zipped, rows };
}

test('a gzipped envelope with none of our headers is stored', async () => {
  const { zipped, rows } = await monitored();
  expect(await zipped(gzipSync(envelope()))).toBe(200);
  expect(await rows()).toMatchObject([
    {
      appVersion: '1.0.0',
      device: 'Pixel 8, Android 15',
      fatal: 1,
      stack:
        'TypeError\n  at send (index.android.bundle:1:75)\n  at onPress (index.android.bundle:1:20)',
    },
  ]);
});

test('a report sent twice is kept once, without the draft or the token that it held', async () => {
  const { upload, rows } = await monitored();
  const frames = [{ filename: 'https://a.example/x.js?t=SECRET', vars: { draft: 'SECRET' } }];
  const body = envelope({
    message: 'SECRET',
    user: { id: 'SECRET' },
    breadcrumbs: [{ message: 'SECRET' }],
    request: { headers: { authorization: 'Bearer SECRET' } },
    exception: { values: [{ type: 'my SECRET', value: 'SECRET', stacktrace: { frames } }] },
  });
  expect([await upload(body), await upload(body)]).toEqual([200, 200]);
  expect(await rows()).toMatchObject([{ stack: 'Error\n  at ? (x.js)' }]);
  expect(JSON.stringify(await rows())).not.toContain('SECRET');
});

test('the key may come in the query or the envelope, and must be ours', async () => {
  const { upload, crashKey, rows } = await monitored();
  expect(await upload(envelope(), {}, `?sentry_key=${crashKey}`)).toBe(200);
  expect(await upload(Buffer.from(envelope({}, { dsn: `http://${crashKey}@a/1` })), {})).toBe(200);
  expect(await upload(envelope(), {})).toBe(401);
  expect(await upload(envelope(), { 'x-sentry-auth': 'Sentry sentry_key=other' })).toBe(401);
  expect(await rows()).toHaveLength(2);
});

test('what is too large, unreadable or no error stores nothing', async () => {
  const { upload, zipped, rows } = await monitored();
  expect(await upload(envelope({ message: 'x'.repeat(300_000) }))).toBe(413);
  expect(await zipped(gzipSync(envelope({ message: 'x'.repeat(2_000_000) })))).toBe(413);
  expect(await zipped(envelope())).toBe(400);
  for (const body of [undefined, 'hello', envelope({}, { event_id: 'x' }), envelope().slice(0, -9)])
    expect(await upload(body)).toBe(400);
  expect(await upload('{}\n{"type":"session"}\n{"status":"ok"}\n')).toBe(200);
  expect(await rows()).toEqual([]);
});

test('one address is limited to thirty reports at a time', async () => {
  const { upload, rows } = await monitored({ rateLimits: true });
  for (let sent = 0; sent < 30; sent++) await upload(envelope());
  expect(await upload(envelope())).toBe(429);
  expect(await rows()).toHaveLength(30);
});

test('admins see reports grouped by stack and version, the latest first', async () => {
  const { community, upload } = await monitored();
  await upload(envelope());
  for (let patch = 1; patch <= 20; patch++) await upload(envelope({ release: `a@1.0.${patch}` }));
  await upload(envelope({ level: 'error', contexts: { device: { model: 'iPhone\u000016' } } }));
  await upload(envelope({ level: 'error', exception: { values: [{ type: 'RangeError' }] } }));

  const admin = await community.admin('ann');
  const { body: first } = await admin.get('/admin/crashes');
  expect(first.items.slice(0, 2)).toMatchObject([
    { appVersion: '1.0.0', stack: 'RangeError', count: 1, fatal: false },
    { appVersion: '1.0.0', count: 2, fatal: true, device: 'iPhone 16', deviceCount: 2 },
  ]);
  expect((await admin.get(`/admin/crashes?before=${first.next}`)).body).toMatchObject({
    items: [{ appVersion: '1.0.2' }, { appVersion: '1.0.1' }],
    next: null,
  });
  expect((await (await community.member('bob')).get('/admin/crashes')).status).toBe(403);
});

test('reports are removed after ninety days', async () => {
  const { community, upload, rows } = await monitored();
  await upload(envelope());
  community.clock.advance(2 * DAY);
  await upload(envelope({ release: 'a@2.0.0' }));
  community.clock.advance(89 * DAY);
  await community.services.jobs.run('prune crash reports');
  expect(await rows()).toMatchObject([{ appVersion: '2.0.0' }]);
});

test('the event is found behind any attachments', () => {
  const item = (type: string, payload: Uint8Array) => [
    Buffer.from(`\n${JSON.stringify({ type, length: payload.length })}\n`),
    payload,
  ];
  const property = fc.property(
    fc.array(fc.uint8Array()),
    fc.string({ unit: 'grapheme' }),
    (attachments, release) => {
      const bytes = Buffer.concat([
        Buffer.from('{}'),
        ...attachments.flatMap((payload) => item('attachment', payload)),
        ...item('event', Buffer.from(JSON.stringify({ release }, null, 1))),
      ]);
      expect(parseEnvelope(bytes).event).toEqual({ release });
    },
  );
  fc.assert(property, { seed: 1 });
});

const withFrames = (frames) => envelope({ exception: { values: [{ stacktrace: { frames } }] } });
const read = (text) => reportOf(parseEnvelope(Buffer.from(text)));

test('a small upload that inflates to endless frames, causes or items is refused', async () => {
  const { zipped, rows } = await monitored();
  const bombs = [
    withFrames(Array(349_000).fill({})),
    envelope({ exception: { values: Array(300_000).fill({}) } }),
    `{}\n${'{"type":"a"}\n\n'.repeat(70_000)}`,
    '['.repeat(1_000_000),
  ];
  for (const bomb of bombs) expect(await zipped(gzipSync(bomb))).toBe(413);
  expect(await rows()).toEqual([]);
});

test('a stack overflow keeps its innermost frames, and the others are not read', () => {
  const frames = [...Array(3000).fill('unreadable'), ...Array(40).fill({ function: 'again' })];
  expect(read(withFrames(frames)).stack.split('\n')).toHaveLength(41);
});

test('native frames keep their addresses, and group wherever the library was loaded', async () => {
  const { community, upload } = await monitored();
  const crash = (instruction_addr, image_addr) =>
    upload(withFrames([{ package: '/data/app/x/libhermes.so', instruction_addr, image_addr }]));
  await crash('0x7a10004abc', '0x7a10000000');
  await crash('0x6f22334abc', '0x6f22330000');
  await crash('0x6f22334def');

  expect((await (await community.admin('ann')).get('/admin/crashes')).body.items).toMatchObject([
    { count: 1, stack: 'Error\n  at ? (libhermes.so) 0x6f22334def' },
    { count: 2, stack: 'Error\n  at ? (libhermes.so) 0x6f22334abc in 0x6f22330000' },
  ]);
});

test('a damaged envelope gives a storable report or a refusal', () => {
  const junk = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));
  const frame = fc.record({ function: junk, filename: junk, lineno: junk, instruction_addr: junk });
  const whole = fc.oneof(
    fc.array(fc.oneof(frame, junk)).map(withFrames),
    fc.record({ release: junk, contexts: junk, level: junk }).map((fields) => envelope(fields)),
  );
  const cut = fc
    .tuple(whole, fc.nat(300), fc.string())
    .map(([text, at, patch]) => text.slice(0, at) + patch + text.slice(at + 1));
  const property = fc.property(fc.oneof(whole, cut), (text) => {
    let report;
    try {
      report = read(text);
    } catch (error) {
      return error instanceof Refusal;
    }
    return !/[\0\p{Cs}]/u.test(Object.values(report ?? {}).join());
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  ['frames', (size) => withFrames(Array(size).fill({}))],
  ['a file name', (size) => withFrames([{ filename: '/?'.repeat(size) }])],
  ['a release', (size) => envelope({ release: '+ '.repeat(size) })],
  ['line breaks', (size) => `{}${'\n'.repeat(size)}`],
])('the work on %s grows no faster than the envelope', (_, inputOf) => {
  expectLinearWork(inputOf, read);
});
