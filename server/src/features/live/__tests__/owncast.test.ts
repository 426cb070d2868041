import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, it, onTestFinished } from 'vitest';

import { readLinkHealth } from '../../../core/link-health';
import { testCommunity } from '../../../testing/test-community';

const liveSince = (time: number) => ({
  online: true,
  lastConnectTime: new Date(time).toISOString(),
  streamTitle: 'Court day',
});

async function setUp() {
  let answer: object | string = { online: false, lastConnectTime: null };
  const owncast = createServer((request, response) => {
    if (request.url !== '/api/status') return response.writeHead(404).end();
    response.end(typeof answer === 'string' ? answer : JSON.stringify(answer));
  }).listen(0, '127.0.0.1');
  await once(owncast, 'listening');
  onTestFinished(() => void owncast.close());

  const address = `http://127.0.0.1:${(owncast.address() as any).port}/`;
  const community = await testCommunity({ settings: { live: { owncast: address } } });
  const ann = await community.member('ann');
  async function poll(next: object | string) {
    answer = next;
    await community.services.jobs.run('owncast');
    return (await ann.get('/notifications')).body.items;
  }
  return { community, address, poll };
}

it('notifies once for live, a failed poll, live, a restart, live', async () => {
  const { community, address, poll } = await setUp();
  const live = liveSince(Date.now());
  const announced = await poll(live);
  expect(announced).toMatchObject([
    { kind: 'live', title: 'Test Community is live', body: 'Court day', link: address },
  ]);
  expect(await poll('<h1>Bad Gateway</h1>')).toEqual(announced);
  expect(await readLinkHealth(community.services.store.db, 'live')).toMatchObject({
    failing: true,
  });
  expect(await poll(live)).toEqual(announced);
  await community.restart();
  expect(await poll(live)).toEqual(announced);
});

it('withdraws the notification when the stream ends, and announces the next one', async () => {
  const { poll } = await setUp();
  await poll(liveSince(Date.now() - 60_000));
  expect(await poll({ online: false, lastConnectTime: null })).toEqual([]);
  expect(await poll({ ...liveSince(Date.now()), streamTitle: '' })).toMatchObject([
    { body: 'Tap to watch the stream.' },
  ]);
});
