import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { instanceHeartbeat } from '../server/src/core/db/postgres-events';
import { SECRETS_FILE } from '../server/src/core/secrets';
import { fullCommunity, testCommunity } from '../server/src/testing/test-community';
import { heardTexts, say } from './support/chat';
import { type Postgres, startPostgres } from './support/postgres';
import { startRelay } from './support/relay';
import { callEach, workloadOn } from './support/workload';

const LONG = { timeout: 60_000 };

let postgres: Postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres?.stop());

const letter = (text) => ({ to: 'Bob', text, clientKey: text });
const statusOf = async (call) => (await call).status;

/** `near` reaches the database through a relay, and `far` directly. */
async function behindRelay() {
  const direct = await postgres.database();
  const relay = await startRelay(direct);
  const near = await testCommunity({ env: { DATABASE_URL: relay.url } });
  const [ann, bob] = [await near.member('Ann'), await near.member('Bob')];
  const files = { [SECRETS_FILE]: readFileSync(join(near.dir, SECRETS_FILE)) };
  const startFar = () => testCommunity({ files, env: { DATABASE_URL: direct } });
  return { relay, near, ann, bob, startFar };
}

test('a database that goes silent refuses with 503, and writes, events and leadership come back', async () => {
  const { relay, near, ann, bob } = await behindRelay();
  const socket = await ann.connect();
  await expect.poll(near.services.store.isLeader).toBe(true);

  relay.silenceAt('Cut off');
  const halfWritten = ann.post('/messages', letter('Cut off'));
  await expect.poll(relay.isSilent).toBe(true);
  const chat = say(socket, 'Anyone?');
  const calls = [halfWritten, bob.get('/me'), fetch(`${near.url}/health`)];
  expect(await Promise.all(calls.map(statusOf))).toEqual([503, 503, 503]);
  expect((await chat).error).toBe('unavailable');
  await expect(near.services.store.isLeader()).rejects.toThrow();

  // The old sessions are still open on PostgreSQL's side, with the write lock and the leader's.
  relay.resume();
  await expect.poll(() => socket.connected, LONG).toBe(false);
  await expect.poll(() => statusOf(ann.post('/messages', letter('Cut off'))), LONG).toBe(200);
  await expect.poll(near.services.store.isLeader, LONG).toBe(true);
  expect((await bob.get('/conversations')).body.items).toMatchObject([{ unread: 1 }]);
  const listener = await bob.connect();
  await say(await ann.connect(), 'Back again');
  await expect.poll(() => heardTexts(listener)).toEqual(['Back again']);
});

test('an event that could not be told is told when the database is back', async () => {
  const { relay, ann, startFar } = await behindRelay();
  const listener = await (await (await startFar()).signIn('Bob')).connect();
  const socket = await ann.connect();

  relay.silenceAt('chat.stored');
  await say(socket, 'Stored, not told');
  await expect.poll(relay.isSilent).toBe(true);
  relay.resume();
  // On a slow machine the other instance may first give this one up, and have its apps catch up.
  const isMended = () => heardTexts(listener).includes('Stored, not told') || !listener.connected;
  await expect.poll(isMended, LONG).toBe(true);
});

test('an instance cut off in a write gives up both locks, and the others have their apps catch up', async () => {
  const { relay, near, ann, startFar } = await behindRelay();
  await expect.poll(near.services.store.isLeader).toBe(true);
  const far = await startFar();
  const bob = await far.signIn('Bob');
  const listener = await bob.connect();
  const instances = new Set();
  far.services.hub.on(instanceHeartbeat, ({ instance }) => instances.add(instance));
  await expect.poll(() => instances.size).toBe(2);

  relay.silenceAt('Never finished');
  const stalled = ann.post('/messages', letter('Never finished'));
  await expect.poll(relay.isSilent).toBe(true);
  expect(await far.services.store.isLeader()).toBe(false);

  const reply = { to: 'Ann', text: 'My turn', clientKey: 'b' };
  await expect.poll(() => statusOf(bob.post('/messages', reply)), LONG).toBe(200);
  await expect.poll(far.services.store.isLeader, LONG).toBe(true);
  await expect.poll(() => listener.connected, LONG).toBe(false);
  expect(await statusOf(stalled)).toBe(503);
  expect((await bob.get('/conversations')).body.items).toMatchObject([{ unread: 0 }]);
});

test('a database that crashes under writes of every kind refuses each call with 503, and loses none', async () => {
  const full = await fullCommunity({ env: { DATABASE_URL: await postgres.database() } });
  const { writers, writeEach, written, expectEachStoredOnce } = workloadOn(full);
  await full.community.restart();

  const writing = writers.map(async (write) => {
    while (await write());
  });
  await expect.poll(() => written.length, LONG).toBeGreaterThan(30);
  await postgres.crash();
  await Promise.all(writing);
  const answered = await callEach(full).finally(postgres.resume);
  expect(answered).not.toHaveProperty('500');
  expect(answered[503].length).toBeGreaterThan(100);

  await expect.poll(writeEach, LONG).not.toContain(false);
  await expect.poll(full.community.services.store.isLeader, LONG).toBe(true);
  await expectEachStoredOnce();
});
