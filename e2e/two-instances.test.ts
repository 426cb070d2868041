import { inboxChanged } from '@rpg/contract/notifications';
import { sessionEnded } from '@rpg/contract/session';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { MINUTE } from '../server/src/core/clock';
import { startGameServer } from '../server/src/demo/game-server';
import { POLL_JOB } from '../server/src/features/status/routes';
import { notify } from '../server/src/features/notifications/actions';
import { testCommunity } from '../server/src/testing/test-community';
import { heardTexts, say } from './support/chat';
import { startInstance } from './support/instance';
import { type Postgres, startPostgres } from './support/postgres';

let postgres: Postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres?.stop());

const isOnline = async (member) => (await member.get('/admins')).body.items[0].online;

/** `near` runs in this process. `far` starts while it is paused, and so becomes the leader. */
async function pair(settings = {}) {
  const near = await testCommunity({ settings, env: { DATABASE_URL: await postgres.database() } });
  const [ann, root] = [await near.member('Ann'), await near.admin('root')];
  await near.pause();
  const far = await startInstance(near);
  const farRoot = far.as(root);
  const farSocket = await farRoot.connect();
  await expect.poll(() => isOnline(farRoot)).toBe(true);
  await near.restart();
  return { near, far, ann, root, farRoot, farSocket, nearSocket: await ann.connect() };
}

test('chat, presence, notifications and bans cross between two instances', async () => {
  const { near, ann, root, farRoot, farSocket, nearSocket } = await pair();
  expect(await isOnline(ann)).toBe(true);

  const texts = Array.from({ length: 60 }, (_, n) => `Line ${n}`);
  await Promise.all(texts.map((text, n) => say(n % 2 ? nearSocket : farSocket, text)));
  for (const socket of [nearSocket, farSocket])
    await expect.poll(() => heardTexts(socket).sort()).toEqual(texts.toSorted());

  const push = { target: 'global', title: 'Event tonight', body: 'At the docks', clientKey: 'p' };
  await farRoot.post('/admin/pushes', push);
  await expect.poll(() => nearSocket.heard(inboxChanged.name)).toHaveLength(1);
  expect((await ann.get('/notifications')).body.items).toMatchObject([{ title: push.title }]);

  await near.account(root.username, { banned: true });
  await expect.poll(() => farSocket.connected).toBe(false);
  expect(farSocket.heard(sessionEnded.name)).toMatchObject([{ error: 'banned' }]);
  expect((await farRoot.get('/me')).body.error).toBe('banned');
});

test('a later write waits for an earlier one, so that a reader skips neither', async () => {
  const { near, ann, farRoot } = await pair();
  const { store } = near.services;
  const inbox = async () => (await ann.get('/notifications')).body.items.map(({ title }) => title);
  const waiters = sql`select 1 from pg_locks where locktype = 'advisory' and not granted`;
  const push = { target: 'global', title: 'Second', body: 'Quick', clientKey: 'p' };

  let later;
  await store.write(async (tx) => {
    const notice = { title: 'First', body: 'Slow', link: null, subject: 'test' };
    await notify(tx, { ...notice, kind: 'push', audience: 'everyone' });
    later = farRoot.post('/admin/pushes', push);
    await expect.poll(async () => (await waiters.execute(tx.db)).rows).not.toEqual([]);
    expect(await inbox()).toEqual([]);
  });
  await later;
  expect(await inbox()).toEqual(['First', 'Second']);
});

test('one instance polls the game, and the other takes over when it is lost', async () => {
  let packets = 0;
  const game = await startGameServer(
    () => (packets++, { name: 'Harbour', players: 5, maxPlayers: 10, version: '0.3.7' }),
  );
  onTestFinished(game.close);
  const { near, far, ann, root, farSocket } = await pair({
    game: { type: 'samp', host: '127.0.0.1', port: game.port, pollSeconds: 120 },
  });
  const packetsOfNearPoll = async () => {
    const before = packets;
    await near.services.jobs.run(POLL_JOB);
    return packets - before;
  };
  await expect.poll(async () => (await ann.get('/status')).body.players).toBe(5);
  await expect.poll(packetsOfNearPoll).toBe(0);
  const sent = await say(farSocket, 'Last words', 'key');

  await far.kill();
  await expect.poll(packetsOfNearPoll).toBeGreaterThan(0);
  near.clock.advance(2 * MINUTE);
  expect(await isOnline(ann)).toBe(false);
  expect(await say(await root.connect(), 'Last words', 'key')).toEqual(sent);
});

test('a lost database refuses with 503, and both instances recover by themselves', async () => {
  const { near, ann, farRoot, farSocket, nearSocket } = await pair();
  const message = { to: 'root', text: 'Still there?', clientKey: 'm' };

  await postgres.crash();
  const refused = [await ann.post('/messages', message), await farRoot.get('/me')];
  const health = await fetch(`${near.url}/health`);
  const chat = await say(nearSocket, 'Anyone?');
  await postgres.resume();
  expect([...refused, health].map(({ status }) => status)).toEqual([503, 503, 503]);
  expect(chat.error).toBe('unavailable');

  // Events may have been missed, so apps are made to reconnect and catch up.
  await expect.poll(() => nearSocket.connected || farSocket.connected).toBe(false);
  expect((await ann.post('/messages', message)).status).toBe(200);
  const listener = await farRoot.connect();
  await say(await ann.connect(), 'Back again');
  await expect.poll(() => heardTexts(listener)).toEqual(['Back again']);
  await near.pause();
});
