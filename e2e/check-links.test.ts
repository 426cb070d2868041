import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, it, onTestFinished } from 'vitest';

import { startGameServer } from '../server/src/demo/game-server';
import { startRadioStation, STREAM_PATH } from '../server/src/demo/radio-station';
import { testCommunity } from '../server/src/testing/test-community';
import { check } from './support/check';
import { freePort } from './support/mariadb';

const local = (port, path = '') => `http://127.0.0.1:${port}${path}`;

async function game(state) {
  const server = await startGameServer(() => state);
  onTestFinished(server.close);
  return { type: 'samp', host: '127.0.0.1', port: server.port };
}

/** Answers every request alike. */
async function site(status, type = 'text/html', body = '') {
  const server = createServer((_, reply) =>
    reply.writeHead(status, { 'content-type': type }).end(body),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return local((server.address() as any).port);
}

it("prints the game's status, the radio's title, the live stream's state and the ad's load", async () => {
  const station = await startRadioStation('127.0.0.1');
  onTestFinished(station.close);
  const { status, output } = await check({
    game: await game({ name: 'Harbour', players: 545, maxPlayers: 1000, version: '0.3.7' }),
    radio: { streamUrl: local(station.port, STREAM_PATH) },
    live: { owncast: await site(200, 'application/json', '{"online":false}') },
    ads: { host: (await testCommunity()).url },
  });
  expect(status, output).toBe(0);
  expect(output).toMatch(/ok +game: online: .*"Harbour","players":545/);
  expect(output).toMatch(/ok +radio: playing ".+"/);
  expect(output).toMatch(/ok +live: off the air/);
  expect(output).toMatch(/ok +ads: house\.png loads.*\n +http:\S+ answers/);
});

it('goes on after a failure, and names each link that is down', async () => {
  const port = await freePort();
  const { status, output } = await check({
    game: await game(null),
    radio: { streamUrl: `http://dj:hidden-word@localhost:${port}/live?token=hidden-word` },
    live: { owncast: local(port) },
    ads: { host: local(port) },
  });
  expect(status).toBe(1);
  expect(output).toMatch(/game\.host: 127\.0\.0\.1 does not answer\. Check host, port/);
  expect(output).toMatch(/radio\.streamUrl: localhost:\d+ .*ECONNREFUSED.* Use an address/);
  expect(output).toMatch(/live\.owncast: Owncast did not answer\. Use the address/);
  expect(output).toMatch(/ads\.host: .*ECONNREFUSED.* Start the server/);
  expect(output).not.toContain('hidden-word');
});

it('names each link that leads to something else', async () => {
  const page = await site(200);
  const { output } = await check({
    game: { type: 'smap', host: '127.0.0.1' },
    radio: { streamUrl: page },
    live: { owncast: page },
    ads: { host: page },
  });
  expect(output).toMatch(/game\.type: "smap" is not a game type\. Use samp/);
  expect(output).toMatch(/radio\.streamUrl: The address is a web page.* Use/);
  expect(output).toMatch(/live\.owncast: The answer is not an Owncast status\. Use/);
  expect(output).toMatch(/ads\.host: .*something other than the ad/);
});

it('names the status of a refusal', async () => {
  const missing = await site(404);
  const { output } = await check({
    radio: { streamUrl: missing },
    ads: { host: missing, probeUrl: `${missing}/?key=hidden-word` },
  });
  expect(output).toMatch(/radio\.streamUrl: .* answered 404/);
  expect(output).toMatch(/ads\.probeUrl: .* status 404/);
  expect(output).not.toContain('hidden-word');
});

it("prints the hook's first account, or what is wrong with it", async () => {
  async function checkHook(change) {
    const account = { id: 1, username: 'Ann', role: 'admin', passwordStamp: 'hidden-word' };
    const answer = JSON.stringify({ account: null, accounts: [{ ...account, ...change }] });
    const url = await site(200, 'application/json', answer);
    return (await check({ website: { hook: { url, secret: 'a-long-hidden-word' } } })).output;
  }
  const output = await checkHook({ banned: false });
  expect(output).toMatch(/ok +accounts: .*\n.*"username":"Ann"/);
  expect(output).not.toContain('hidden-word');
  expect(await checkHook({ banned: 0 })).toMatch(/website\.hook\.url: .*wrong at "banned"/);
});

it('names a file that would stop the server from starting', async () => {
  const files = {
    'vehicles.yaml': 'air:\n  - name: Dodo\n',
    'ads/ads.yaml': '- { id: gone, image: gone.png, alt: Gone, link: / }',
  };
  const { status, output } = await check({}, { files });
  expect(status).toBe(1);
  expect(output).toMatch(/vehicles\.yaml, line 2: air\.cost/);
  expect(output).toMatch(/ads\.yaml, line 1: image: There is no such file/);
});
