import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, ftruncateSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { fullCommunity } from '../server/src/testing/test-community';
import { say } from './support/chat';
import { COMMAND } from './support/instance';
import { callEach, workloadOn } from './support/workload';

/** Room for the write-ahead log to be copied into the database, until neither file can grow. */
const ROOM = 6 * 1024 * 1024;
const FILLER = '🐢'.repeat(4900);

/** A limit on the size of its files fails a process's writes as a full disk does. */
async function serveCramped({ dir, port, url }, log: number) {
  const serve = [process.execPath, COMMAND, 'serve', dir, '--port', String(port)];
  const child = spawn('prlimit', [`--fsize=${ROOM}:unlimited`, ...serve], {
    env: { ...process.env, DATABASE_URL: '', RPG_RATE_LIMITS: 'off' },
    stdio: ['ignore', log, log],
  });
  const exited = once(child, 'exit');
  const kill = async () => void (child.kill('SIGKILL'), await exited);
  onTestFinished(kill);
  await expect.poll(async () => (await fetch(`${url}/health`)).ok, { timeout: 60_000 }).toBe(true);
  const setRoom = (bytes) => execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${bytes}:`]);
  return { kill, setRoom };
}

test('a full disk refuses writes, serves reads, and loses nothing that was acknowledged', async () => {
  const full = await fullCommunity({ env: { DATABASE_URL: '' } });
  const { community, ann } = full;
  const workload = workloadOn(full);
  const opening = { title: 'Filling up', body: 'Opening', clientKey: 'opening' };
  const thread = (await ann.post('/forum/categories/general/threads', opening)).body;
  const path = `/forum/threads/${thread.id}/posts`;
  await community.pause();

  const logFile = join(community.dir, 'server.log');
  const log = openSync(logFile, 'a');
  onTestFinished(() => closeSync(log));
  ftruncateSync(log, ROOM);

  const acknowledged = ['Opening'];
  let written = 0;
  async function write() {
    const clientKey = String(++written);
    const reply = await ann.post(path, { body: `${clientKey} ${FILLER}`, clientKey });
    if (reply.status === 200) acknowledged.push(clientKey);
    return reply;
  }
  async function writeUntilRefused() {
    let reply = await write();
    while (reply.status === 200) reply = await write();
    expect(reply).toMatchObject({ status: 503, body: { message: expect.stringMatching('full') } });
  }
  async function expectAllAcknowledged() {
    const stored = [];
    for (let page = 1, pageCount = 1; page <= pageCount; page++) {
      const { body } = await ann.get(`${path}?page=${page}`);
      pageCount = body.pageCount;
      stored.push(...body.items.map((post) => post.body.split(' ')[0]));
    }
    expect(stored.sort()).toEqual(acknowledged.toSorted());
  }

  const first = await serveCramped(community, log);
  async function writeEveryKind() {
    while (!(await workload.writeEach()).includes(false));
  }
  await Promise.all([writeEveryKind(), ...Array.from({ length: 8 }, writeUntilRefused)]);
  expect(acknowledged.length).toBeGreaterThan(100);
  await expectAllAcknowledged();

  await first.kill();
  const second = await serveCramped(community, log);
  second.setRoom(0);
  const socket = await ann.connect();
  expect((await say(socket, 'No room')).error).toBe('unavailable');
  await expectAllAcknowledged();
  expect(await workload.writeEach()).not.toContain(true);
  const reads = await callEach(full, ({ method }) => method === 'GET');
  // A look at a member's data is not given without its audit entry.
  expect(reads).toEqual({ 200: expect.anything(), 503: ['GET /api/admin/users/:id'] });
  expect(await callEach(full, ({ method }) => method !== 'GET')).not.toHaveProperty('500');

  second.setRoom('unlimited');
  expect(await workload.writeEach()).not.toContain(false);
  expect((await say(socket, 'Room again')).status).toBe('visible');
  expect((await write()).status).toBe(200);
  const settings = readFileSync(join(community.dir, 'community.yaml'));
  community.writeFile('community.yaml', 'A mistake: that the server logs');
  await expect.poll(() => readFileSync(logFile, 'utf8').slice(ROOM)).toContain('community.yaml');

  await second.kill();
  community.writeFile('community.yaml', settings);
  await community.restart();
  await expectAllAcknowledged();
  await workload.expectEachStoredOnce();
});
