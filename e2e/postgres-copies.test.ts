import { execFile } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import { promisify } from 'node:util';

import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { testCommunity } from '../server/src/testing/test-community';
import { COMMAND } from './support/instance';
import { type Postgres, startPostgres } from './support/postgres';

const READS = [
  '/me',
  '/chat/public/messages',
  '/conversations',
  '/forum/recent',
  '/notifications',
  '/admin/audit',
  '/admin/users?q=nn',
  '/admin/users?q=vale',
];

let postgres: Postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres?.stop());

const run = (DATABASE_URL, ...args) =>
  promisify(execFile)(process.execPath, [COMMAND, ...args], {
    env: { ...process.env, DATABASE_URL },
  });

async function furnished(DATABASE_URL) {
  const community = await testCommunity({ env: { DATABASE_URL } });
  community.clock.freeze();
  const [ann, root] = [await community.member('Ann'), await community.admin('root')];
  const say = async (clientKey) =>
    (await root.connect()).ask('message.send', { channel: 'public', text: 'Żółć 😀', clientKey });
  const first = await say('first');
  await ann.post('/messages', { to: 'root', text: 'Hello', clientKey: 'm' });
  await ann.post('/forum/categories/general/threads', {
    title: 'Moving',
    body: 'Soon',
    clientKey: 't',
  });
  await root.post('/admin/pushes', { target: 'global', title: 'Hi', body: 'All', clientKey: 'p' });
  await community.account('Ann', { username: 'Joanna' });
  const characters = Array.from({ length: 1100 }, (_, n) => ({
    id: `c${n}`,
    userId: ann.id,
    name: `Vale ${n}`,
    money: 2 ** 40 + n,
    level: 1,
    playMinutes: 1,
  }));
  await community.ingest.put('/characters', { asOf: new Date().toISOString(), characters });

  const readAll = async () => ({
    answers: await Promise.all(READS.map(async (path) => (await root.get(path)).body)),
    names: await community.services.store.db
      .selectFrom('searchNames')
      .selectAll()
      .orderBy('id')
      .execute(),
  });
  const before = await readAll();
  expect(before.answers.filter(({ error, items }) => error || items?.length === 0)).toEqual([]);

  async function expectUnchangedOn(url) {
    community.env.DATABASE_URL = url;
    await community.restart();
    expect(community.services.store.dialect).toBe(url ? 'postgres' : 'sqlite');
    expect(await readAll()).toEqual(before);
    expect(await say('first')).toEqual(first);
    expect(Number((await say('second')).id)).toBe(Number(first.id) + 1);
    await community.member('Newcomer');
    expect((await root.get('/admin/users?q=wcom')).body.items).toHaveLength(1);
  }
  return { community, expectUnchangedOn };
}

test('one command moves a community to PostgreSQL, where it reads the same and carries on', async () => {
  const { community, expectUnchangedOn } = await furnished('');
  const url = await postgres.database();
  const move = () => run(url, 'move-to-postgres', community.dir);

  await expect(move()).rejects.toThrow('Stop the server');
  await community.pause();
  expect((await move()).stdout).toMatch(/^Copied \d{4} rows/);
  await expect(move()).rejects.toThrow('already holds a community');
  await expectUnchangedOn(url);
});

test.each(['PostgreSQL', 'SQLite'])(
  'a backup of PostgreSQL, taken in the middle of a write, restores on %s',
  async (target) => {
    const original = await postgres.database();
    const { community, expectUnchangedOn } = await furnished(original);
    const { dir } = community;
    const file = `${dir}.backup`;
    onTestFinished(() => rmSync(file, { force: true }));
    const files = readdirSync(dir, { recursive: true }).sort();

    const writer = new pg.Client(original);
    await writer.connect();
    await writer.query('begin; delete from "chatMessages"');
    await run(original, 'backup', dir, file);
    await writer.query('commit').finally(() => writer.end());
    await community.pause();
    rmSync(dir, { recursive: true });

    await expect(run(original, 'restore', file, dir)).rejects.toThrow('already holds a community');
    expect(readdirSync(dir)).toEqual([]);
    const url = target === 'SQLite' ? '' : await postgres.database();
    await run(url, 'restore', file, dir);
    expect(readdirSync(dir, { recursive: true }).sort()).toEqual(
      url ? files : [...files, 'community.db'].sort(),
    );
    await expectUnchangedOn(url);
  },
);

test('a backup refuses a database that holds no community', async () => {
  const { dir } = await testCommunity();
  const backup = run(await postgres.database(), 'backup', dir, `${dir}.backup`);
  await expect(backup).rejects.toThrow('holds no community');
});
