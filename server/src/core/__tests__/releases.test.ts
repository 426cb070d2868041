import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import Database from 'better-sqlite3';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';

import { issueBuildToken } from '../../features/access/integrity';
import { expiryOf } from '../../features/characters/thinning';
import { INDEX_JOB } from '../../features/forum/routes';
import { openServer } from '../../server';
import { connectSocket, httpClient } from '../../testing/client';
import { createTestDatabase } from '../../testing/database';
import { BOOKKEEPING, comparable, readTables } from '../../testing/tables';
import { restoreBackup } from '../db/restore';
import { createLog } from '../log';
import { openServices } from '../services';

// Each release wrote its own samples (scripts/write-release-sample.ts): a backup, a dump of the
// same on PostgreSQL, and how to sign in. Never write them again.
const SAMPLES = join(import.meta.dirname, 'releases');
const RELEASES = readdirSync(SAMPLES)
  .filter((name) => name.endsWith('.json'))
  .map((name) => ({
    version: basename(name, '.json'),
    ...JSON.parse(readFileSync(join(SAMPLES, name), 'utf8')),
  }));

/** Columns that only repeat what other rows say, and that a migration may work out anew. */
const DERIVED = [
  'posts.position',
  'threads.lastPostId',
  'threads.lastPosterId',
  'threads.lastPostAt',
  'inboxes.lastId',
  'inboxes.readThroughId',
  'inboxes.unread',
  'users.searchKey',
  'characters.searchKey',
  'searchNames.key',
];

const sample = (name) => gunzipSync(readFileSync(join(SAMPLES, name)));

/** Lays out the folder and the database as the release left them, with none of today's code. */
async function layOutFolder({ version, records }, backup, dir, url) {
  for (const { path, content } of backup.prepare('select * from backupFiles').iterate()) {
    mkdirSync(dirname(join(dir, path)), { recursive: true });
    writeFileSync(join(dir, path), content);
  }
  // A move to PostgreSQL left this file in place.
  await backup.backup(join(dir, 'community.db'));
  new Database(join(dir, 'community.db')).exec('drop table backupFiles').close();
  const record = records?.[url ? 'postgres' : 'sqlite'];
  if (record) writeFileSync(join(dir, 'database.json'), JSON.stringify(record));
  if (!url) return;
  const client = new pg.Client(url);
  await client.connect();
  await client.query(sample(`${version}.postgres.sql.gz`).toString()).finally(() => client.end());
}

async function opened(release) {
  const scratch = mkdtempSync(join(tmpdir(), 'rpg-release-'));
  const [file, dir] = [join(scratch, 'backup'), join(scratch, 'community')];
  writeFileSync(file, sample(`${release.version}.backup.gz`));
  const original = new Database(file, { readonly: true });
  const database = await createTestDatabase();
  if (release.kind === 'backup') await restoreBackup(file, dir, database.url);
  else await layOutFolder(release, original, dir, database.url);
  const server = await openServer({
    dir,
    env: { DATABASE_URL: database.url },
    clock: () => Date.parse(release.writtenAt),
    log: createLog('silent'),
  });
  onTestFinished(async () => {
    original.close();
    await server.close();
    await database.drop();
    rmSync(scratch, { recursive: true });
  });
  return { server, original, dir, url: database.url };
}

/** Whether some row has every value of `old`, under whatever column names. */
const holds = (rows, old) =>
  rows.some((row) => {
    const values = Object.values(row);
    return Object.values(old).every(
      (value) => values.includes(value) && values.splice(values.indexOf(value), 1),
    );
  });

const CASES = RELEASES.flatMap((release) =>
  ['data folder', 'backup'].map((kind) => ({ ...release, kind })),
);

it.runIf(process.env.RPG_TEST_POSTGRES)(
  'tells how to undo a first command on a folder of 1.0.0 that lacked DATABASE_URL',
  async () => {
    const { server, dir, url } = await opened({ ...RELEASES[0], kind: 'data folder' });
    await server.services.store.write(({ db }) =>
      db.deleteFrom('sharedValues').where('key', '=', 'database').execute(),
    );
    for (const name of ['database.json', 'community.db']) rmSync(join(dir, name));
    const run = async (DATABASE_URL) =>
      (await openServices({ dir, env: { DATABASE_URL } })).close();

    await run('');
    await expect(run(url)).rejects.toThrow('delete database.json');
    rmSync(join(dir, 'database.json'));
    await run(url);
  },
);

describe.each(CASES)('a $kind written by $version', (release) => {
  it('keeps every file, and every value of every row', async () => {
    const { server, original, dir } = await opened(release);
    for (const { path, content } of original.prepare('select * from backupFiles').iterate())
      expect(readFileSync(join(dir, path)), path).toEqual(content);

    const today = await readTables(server.services.store.db);
    const names = original.prepare(`select name from sqlite_master where type = 'table'`).pluck();
    const tables = names.all().filter((name) => !BOOKKEEPING.test(name));

    expect(tables).toContain('posts');
    for (const table of tables) {
      const stored = original.prepare(`select * from "${table}"`).all().map(comparable);
      // The sample of 1.0.0 is of its demo, which left some tables empty.
      if (release.version !== '1.0.0') expect(stored, table).not.toEqual([]);
      for (const row of stored)
        for (const column of Object.keys(row))
          if (DERIVED.includes(`${table}.${column}`)) delete row[column];
      // A migration may rename a table, so any one table that holds all of its rows will do.
      const isKept = Object.values(today).some((rows) => stored.every((old) => holds(rows, old)));
      const changed = isKept ? undefined : stored.find((old) => !holds(today[table] ?? [], old));
      expect.soft(changed, `a row of ${table}`).toBeUndefined();
    }
  });

  it('knows when each point of history that can be thinned was outdated', async () => {
    const { db } = (await opened(release)).server.services.store;
    const points = await db
      .selectFrom('characterPoints')
      .selectAll()
      .where('expiresAt', 'is not', null)
      .execute();
    expect(points).not.toHaveLength(0);
    expect(
      points.filter(({ at, outdatedAt, expiresAt }) => expiryOf(at, outdatedAt) !== expiresAt),
    ).toEqual([]);
  });

  it('keeps its members signed in, and lets them sign in, read, search and write', async () => {
    const { server } = await opened(release);
    // Without `listen`'s jobs, which would call the game, radio and website of that day.
    const url = await server.api.fastify.listen({ port: 0, host: '127.0.0.1' });
    const { settings, secrets } = server.services;
    const integrity = issueBuildToken('1.0.0', settings.current, secrets).token;
    const client = (headers) =>
      httpClient(() => `${url}/api`, { 'x-app-integrity': integrity, ...headers });
    const { token, username } = release.admin;
    const admin = client({ authorization: `Bearer ${token}` });

    expect((await admin.get('/me')).body).toMatchObject({ username, role: 'admin' });
    expect((await admin.post('/session/renew')).status).toBe(200);
    (await connectSocket(url, { token, integrity })).close();
    expect((await client({}).post('/session', release.signIn)).status).toBe(200);

    const lists = [
      '/chat/public/messages',
      '/conversations',
      '/characters',
      '/admin/audit',
      '/forum/recent',
    ];
    for (const path of lists) expect((await admin.get(path)).body.items, path).not.toHaveLength(0);
    const reports = [];
    for (const status of ['open', 'closed'])
      reports.push(...(await admin.get(`/admin/reports?status=${status}`)).body.items);
    expect(reports.map(({ subject }) => subject.kind)).toContain('chat');
    const found = (await admin.get(`/admin/users?q=${username.slice(1, 6)}`)).body.items;
    expect(found).toMatchObject([{ username }]);
    const { id, format, word } = release.thread;
    const posts = `/forum/threads/${id}/posts`;
    const { thread } = (await admin.get(posts)).body;
    const reply = await admin.post(posts, { body: 'Still here', clientKey: 'a' });
    const after = (await admin.get(`${posts}?post=${reply.body.id}`)).body;
    expect(after.items.at(-1)).toMatchObject({ body: 'Still here' });
    expect(after.thread.postCount).toBe(thread.postCount + 1);
    expect([after.items[0].format, reply.body.format]).toEqual([format, 'bbcode']);
    expect((await admin.get('/forum/unread')).body.items).toEqual([]);
    await server.services.jobs.run(INDEX_JOB);
    expect((await admin.get(`/forum/search?q=${word}`)).body.items).not.toHaveLength(0);
  });
});
