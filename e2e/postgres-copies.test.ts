import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { writeBackup } from '../server/src/core/db/backup';
import { copyToPostgres } from '../server/src/core/db/move';
import { restoreBackup } from '../server/src/core/db/restore';
import { signal } from '../server/src/core/hub';
import { openServices } from '../server/src/core/services';
import { emptyAmong, readTables } from '../server/src/testing/tables';
import { fullCommunity, testCommunity } from '../server/src/testing/test-community';
import { COMMAND } from './support/instance';
import { type Postgres, startPostgres } from './support/postgres';

const READS = [
  '/me',
  '/chat/public/messages',
  '/conversations',
  '/forum/recent',
  '/forum/search?q=moving+soon',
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
    expect(Number((await say('second')).id)).toBeGreaterThan(Number(first.id));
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
  await expect(move()).rejects.toThrow('already keeps its community in PostgreSQL');
  for (const command of [
    ['backup', community.dir, `${community.dir}.backup`],
    ['user', 'unban', community.dir, 'Ann'],
  ])
    await expect(run('', ...command)).rejects.toThrow('Set DATABASE_URL');
  await expectUnchangedOn(url);
});

test('a table that was small when it was moved is still read by its index', async () => {
  const { community } = await furnished('');
  const url = await postgres.database();
  await community.pause();
  await copyToPostgres(community.dir, url);

  const client = new pg.Client(url);
  await client.connect();
  onTestFinished(() => client.end());
  const { rows } = await client.query(
    `explain select digest from receipts where "authorId" = 'Ann' and "clientKey" = 'next'`,
  );
  expect(rows[0]['QUERY PLAN']).toMatch(/^Index Scan using receipts_pkey/);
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
    expect(existsSync(dir)).toBe(false);
    const url = target === 'SQLite' ? '' : await postgres.database();
    await run(url, 'restore', file, dir);
    expect(readdirSync(dir, { recursive: true }).sort()).toEqual(
      url ? files : [...files, 'community.db'].sort(),
    );
    await expectUnchangedOn(url);
  },
);

test('every row of every table survives a move, and a backup of either database restored on either', async () => {
  const { community } = await fullCommunity({ env: { DATABASE_URL: '' } });
  await community.pause();
  const outside = mkdtempSync(join(tmpdir(), 'rpg-copies-'));
  onTestFinished(() => rmSync(outside, { recursive: true }));

  async function tablesIn(dir, DATABASE_URL) {
    const services = await openServices({ dir, env: { DATABASE_URL } });
    const tables = await readTables(services.store.db).finally(services.close);
    // It ties one folder to one database.
    const sharedValues = tables.sharedValues.filter(({ key }) => key !== 'database');
    return { ...tables, sharedValues };
  }
  const original = await tablesIn(community.dir, '');
  expect(emptyAmong(original), 'tables that testing/full-community leaves empty').toEqual([]);

  const moved = await postgres.database();
  await writeBackup(community.dir, join(outside, 'sqlite'));
  await copyToPostgres(community.dir, moved);
  expect(await tablesIn(community.dir, moved)).toEqual(original);
  await writeBackup(community.dir, join(outside, 'postgres'), moved);

  for (const source of ['sqlite', 'postgres']) {
    for (const url of ['', await postgres.database()]) {
      const dir = mkdtempSync(join(outside, 'restored-'));
      await restoreBackup(join(outside, source), dir, url);
      expect(await tablesIn(dir, url), `${source} to ${url || 'sqlite'}`).toEqual(original);
    }
  }
});

test('a backup refuses a database that holds no community', async () => {
  const dir = mkdtempSync(join(tmpdir(), 'rpg-unserved-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  await run('', 'init', dir);
  const backup = run(await postgres.database(), 'backup', dir, `${dir}.backup`);
  await expect(backup).rejects.toThrow('holds no community');
});

test('a folder takes no database but its own, and leaves the wrong one untouched', async () => {
  const [own, other, empty] = [
    await postgres.database(),
    await postgres.database(),
    await postgres.database(),
  ];
  const { dir } = await testCommunity({ env: { DATABASE_URL: own } });
  await testCommunity({ env: { DATABASE_URL: other } });
  const onSqlite = (await testCommunity({ env: { DATABASE_URL: '' } })).dir;

  for (const [url, folder, problem] of [
    [other, dir, 'another database'],
    [empty, dir, 'another database'],
    ['', dir, 'Set DATABASE_URL'],
    [own, onSqlite, 'in SQLite'],
  ]) {
    await expect(openServices({ dir: folder, env: { DATABASE_URL: url } })).rejects.toThrow(
      problem,
    );
    await expect(writeBackup(folder, `${folder}.backup`, url)).rejects.toThrow(problem);
  }
  expect(existsSync(join(dir, 'community.db'))).toBe(false);
  const client = new pg.Client(empty);
  await client.connect();
  const tables = client.query(`select 1 from pg_tables where schemaname = 'public'`);
  expect((await tables.finally(() => client.end())).rows).toEqual([]);
});

test('a copy whose command ended before its folder was ready can be made again', async () => {
  const { community, expectUnchangedOn } = await furnished('');
  const [url, file] = [await postgres.database(), `${community.dir}.backup`];
  onTestFinished(() => rmSync(file, { force: true }));
  await writeBackup(community.dir, file);
  await community.pause();
  const interrupt = () => {
    throw new Error('Interrupted');
  };
  await expect(copyToPostgres(community.dir, url, interrupt)).rejects.toThrow('Interrupted');
  rmSync(community.dir, { recursive: true });

  await run(url, 'restore', file, community.dir);
  await expectUnchangedOn(url);
});

test('events of any size reach another instance, and a burst of small ones in order', async () => {
  const { dir, env, services } = await testCommunity({
    env: { DATABASE_URL: await postgres.database() },
  });
  const other = await openServices({ dir, env });
  onTestFinished(other.close);
  const [probe, heard] = [signal('probe'), new Set()];
  other.hub.on(probe, (text) => heard.add(text.length));
  await expect.poll(() => (services.hub.raise(probe, ''), heard.delete(0))).toBe(true);

  // The adapter's wrapping takes less than 200 bytes, so one of these is exactly 8,000.
  const sizes = Array.from({ length: 200 }, (_, n) => 7800 + n);
  for (const size of sizes) services.hub.raise(probe, 'x'.repeat(size));
  await expect.poll(() => sizes.filter((size) => !heard.has(size))).toEqual([]);

  const [numbered, arrived] = [signal('numbered'), []];
  other.hub.on(numbered, (text) => arrived.push(text));
  const burst = Array.from({ length: 1000 }, (_, n) => `${n % 3} ${'ж'.repeat(n % 40)}`);
  for (const text of burst) services.hub.raise(numbered, text);
  await expect.poll(() => arrived).toEqual(burst);
});
