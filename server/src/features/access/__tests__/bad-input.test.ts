import { expect, test } from 'vitest';

import { BAD_URL_PARTS, badBodiesFor, spoiledCopiesOf } from '../../../testing/bad-input';
import { nameOf, requestFor, urlOf } from '../../../testing/full-community/requests';
import { fullCommunity, testCommunity } from '../../../testing/test-community';

const WHOLE_WALK = 240_000;
const NOT_JSON = ['{"a":', '\uFEFF\0', '{"__proto__":{"role":"admin"}}'];
const OVER_ANY_LIMIT = String(17 * 1024 * 1024);
const ALSO_ON_WEBSITE = /^\/(forum|conversations|messages|reports)\b/;

/** It needs the game's database, so e2e/game-links.test.ts spoils its input. */
const OUT_OF_REACH = ['POST /api/me/game-links'];

const faultsOf = ({ logged }) =>
  logged.filter(({ level }) => level >= 50).map(({ call, err }) => [call, err?.message]);

function urlsOf(call, { params, query, filters }) {
  const withQuery = (more) => urlOf(call, params, { ...query, ...more });
  const bad = BAD_URL_PARTS.flatMap((part) => [
    ...Object.keys(params).map((name) => urlOf(call, { ...params, [name]: part }, query)),
    ...Object.keys(filters).map((name) => withQuery({ [name]: part })),
  ]);
  const repeated = Object.keys(filters).map((name) => withQuery({ [name]: `1&${name}=2` }));
  return { plain: withQuery({}), bad: [...bad, ...repeated, withQuery(filters)] };
}

/** What takes something away goes after all that needs it. */
const lateness = ({ method, path }) =>
  Number(method === 'DELETE') + Number(/^\/(session|accounts\/)/.test(path));

test(
  'no HTTP call fails on oversized, deeply nested or malformed input',
  { timeout: WHOLE_WALK },
  async () => {
    const full = await fullCommunity();
    const { community, ann } = full;
    const calls = community.api.calls.filter((call) => 'method' in call);
    const neverAccepted = [];

    async function walk(call, onWebsite) {
      const { headers } = call.access === 'ingest' ? community.ingest : ann;
      const name = nameOf(call) + (onWebsite ? ' on the website' : '');
      const statuses = new Set();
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
        statuses.add(reply.statusCode);
        return reply.statusCode;
      }

      const request = requestFor(call, full, onWebsite);
      const { plain, bad } = urlsOf(call, request);
      const example = JSON.stringify(request.body);
      if (call.method !== 'GET') {
        for (const text of NOT_JSON) expect.soft(await send(plain, text), name).toBe(400);
        expect.soft(await send(plain, '{}', { 'content-length': OVER_ANY_LIMIT }), name).toBe(413);
      }
      await Promise.all(badBodiesFor(request.body).map((body) => send(plain, body)));
      await Promise.all(bad.map((url) => send(url, example)));
      await send(plain, example);
      if (!statuses.has(200)) neverAccepted.push(name);
    }

    for (const call of calls.toSorted((left, right) => lateness(left) - lateness(right))) {
      await walk(call, false);
      if (ALSO_ON_WEBSITE.test(call.path)) await walk(call, true);
    }
    expect(faultsOf(community)).toEqual([]);
    // Or the spoiled copies of a request would all be turned away before the code that matters.
    expect(neverAccepted).toEqual(OUT_OF_REACH);
  },
);

test('every socket event answers deeply nested and malformed input without a fault', async () => {
  const full = await fullCommunity();
  const { community, ann } = full;
  const socket = await ann.connect();
  const { engine } = socket.io;
  const examples = community.api.calls
    .filter((call) => 'event' in call)
    .map((call) => [call.event, requestFor(call, full).body]);
  for (const [event, body] of examples)
    expect(await socket.ask(event, body), event).not.toHaveProperty('error');
  const packets = examples
    .flatMap(([event, body]) => badBodiesFor(body).map((text) => `["${event}",${text}]`))
    .concat('["error"]', '["__proto__",1]', '[7]');

  // Written below the client, whose own encoder cannot nest this deep.
  let answers = 0;
  engine.on('message', (text) => (answers += Number(text.startsWith('3'))));
  packets.forEach((packet, id) => engine.write(`2${id}${packet}`));
  await expect.poll(() => answers, { timeout: 20_000 }).toBe(packets.length);
  expect(faultsOf(community)).toEqual([]);
});

test('a handshake with any part spoiled is answered without a fault', async () => {
  const community = await testCommunity();
  const { token, connect } = await community.member('Ann');
  const auth = { token, integrity: community.integrity, build: 'community.rpg.app/1.0.0' };
  const handshakes = spoiledCopiesOf(auth).map(async (text) => {
    const { engine } = (await connect()).io;
    const ended = new Promise((resolve) => engine.once('message', resolve).once('close', resolve));
    engine.write('1');
    engine.write(`0${text}`);
    await ended;
  });
  await Promise.all(handshakes);
  expect(faultsOf(community)).toEqual([]);
});

test.each([
  ['oversized', `2["message.send","${'x'.repeat(100_000)}"]`],
  ['cut short', '2["message.send",{'],
  ['of no known type', '9'],
])('a packet that is %s ends only its own connection', async (_, packet) => {
  const community = await testCommunity();
  const admin = await community.admin('root');
  const [sender, other] = [await admin.connect(), await admin.connect()];
  sender.io.engine.write(packet);
  await expect.poll(() => sender.connected, { timeout: 10_000 }).toBe(false);
  const sent = await other.ask('message.send', { channel: 'public', text: 'Hi', clientKey: 'k' });
  expect(sent.status).toBe('visible');
  expect(faultsOf(community)).toEqual([]);
});
