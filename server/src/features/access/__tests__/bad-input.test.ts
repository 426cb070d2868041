import { fullPath } from '@rpg/contract/call';
import { expect, test } from 'vitest';

import { BAD_URL_PARTS, badBodiesFor, exampleFor } from '../../../testing/bad-input';
import { testCommunity } from '../../../testing/test-community';

const WHOLE_WALK = 180_000;
const NOT_JSON = ['{"a":', '\uFEFF\0', '{"__proto__":{"role":"admin"}}'];
const OVER_ANY_LIMIT = String(17 * 1024 * 1024);

/** A member and some writing with the id 1, so that calls get further than "not found". */
async function furnished() {
  const community = await testCommunity();
  const one = await community.member('Some plain words', { id: '1' });
  const admin = await community.admin('root');
  await one.post('/forum/categories/general/threads', {
    title: 'Hello',
    body: 'Hi',
    clientKey: 'a',
  });
  await one.post('/messages', { to: 'root', text: 'Hi', clientKey: 'b' });
  const faults = () =>
    community.logged
      .filter(({ level }) => level >= 50)
      .map(({ call, err }) => [call, err?.message]);
  return { community, admin, faults };
}

function urlsOf(call) {
  const [params, query] = [exampleFor(call.params), exampleFor(call.query)];
  const path = (values) => fullPath(call).replace(/:(\w+)/g, (_, name) => values[name]);
  const plain = path(params);
  const bad = BAD_URL_PARTS.flatMap((part) => [
    ...Object.keys(params).map((name) => path({ ...params, [name]: part })),
    ...Object.keys(query).map((name) => `${plain}?${name}=${part}`),
  ]);
  const repeated = Object.keys(query).map((name) => `${plain}?${name}=1&${name}=2`);
  return { plain, bad: [...bad, ...repeated] };
}

test(
  'no HTTP call fails on oversized, deeply nested or malformed input',
  { timeout: WHOLE_WALK },
  async () => {
    const { community, faults } = await furnished();
    const calls = community.api.calls.filter((call) => 'method' in call);
    expect(calls.length).toBeGreaterThan(50);

    for (const call of calls) {
      // One of the calls ends its session.
      const { headers } =
        call.access === 'ingest' ? community.ingest : await community.signIn('root');
      const name = `${call.method} ${call.path}`;
      async function send(url, payload?, extra = {}) {
        const reply = await community.api.fastify.inject({
          method: call.method,
          url,
          payload,
          headers: { 'content-type': 'application/json', ...headers, ...extra },
        });
        expect
          .soft(reply.statusCode, `${name} ${url.slice(0, 80)} ${payload?.slice(0, 200)}`)
          .toBeLessThan(500);
        return reply.statusCode;
      }

      const { plain, bad } = urlsOf(call);
      const example = call.body && JSON.stringify(exampleFor(call.body));
      if (call.method !== 'GET') {
        for (const text of NOT_JSON) expect.soft(await send(plain, text), name).toBe(400);
        expect.soft(await send(plain, '{}', { 'content-length': OVER_ANY_LIMIT }), name).toBe(413);
      }
      await Promise.all(bad.map((url) => send(url, example)));
      await Promise.all(badBodiesFor(call.body).map((body) => send(plain, body)));
    }
    expect(faults()).toEqual([]);
  },
);

test('every socket event answers deeply nested and malformed input without a fault', async () => {
  const { community, admin, faults } = await furnished();
  const { engine } = (await admin.connect()).io;
  const packets = community.api.calls
    .filter((call) => 'event' in call)
    .flatMap(({ event, body }) => badBodiesFor(body).map((text) => `["${event}",${text}]`))
    .concat('["error"]', '["__proto__",1]', '[7]');

  // Written below the client, whose own encoder cannot nest this deep.
  let answers = 0;
  engine.on('message', (text) => (answers += Number(text.startsWith('3'))));
  packets.forEach((packet, id) => engine.write(`2${id}${packet}`));
  await expect.poll(() => answers, { timeout: 20_000 }).toBe(packets.length);
  expect(faults()).toEqual([]);
});

test.each([
  ['oversized', `2["message.send","${'x'.repeat(100_000)}"]`],
  ['cut short', '2["message.send",{'],
  ['of no known type', '9'],
])('a packet that is %s ends only its own connection', async (_, packet) => {
  const { admin, faults } = await furnished();
  const [sender, other] = [await admin.connect(), await admin.connect()];
  sender.io.engine.write(packet);
  await expect.poll(() => sender.connected, { timeout: 10_000 }).toBe(false);
  const sent = await other.ask('message.send', { channel: 'public', text: 'Hi', clientKey: 'k' });
  expect(sent.status).toBe('visible');
  expect(faults()).toEqual([]);
});
