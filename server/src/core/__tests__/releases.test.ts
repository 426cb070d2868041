import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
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
import { restoreBackup } from '../db/restore';
import { createLog } from '../log';

// Each release wrote its own samples of the demo: a backup, a dump of it on PostgreSQL, and a
// session token of Ada_Pretend. Never write them again.
const RELEASES = [
  {
    version: '1.0.0',
    writtenAt: '2027-01-06T11:13:00Z',
    password: 'a3765b6cee5b',
    token:
      'eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJzdWIiOiIxMDAxIiwic2lkIjoiMjc1MzcxYmYtZTljMy00YmE4LWI2MTQtOWIxZDJjOTIwNTM1Iiwicm9sZSI6ImFkbWluIiwiaWF0IjoxNzk5MjMzOTgwLCJleHAiOjE4MDcwMDk5ODB9.XD4NFQhlgDT97KjZOS2gWzB6EL3JyDV5egid4q9EENM',
  },
];

const BOOKKEEPING = /^(sqlite_|searchPieces|migrations$|backupFiles$)/;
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

const sample = (name) => gunzipSync(readFileSync(join(import.meta.dirname, 'releases', name)));

/** Lays out the folder and the database as the release left them, with none of today's code. */
async function layOutFolder({ version }, backup, dir, url) {
  for (const { path, content } of backup.prepare('select * from backupFiles').iterate()) {
    mkdirSync(dirname(join(dir, path)), { recursive: true });
    writeFileSync(join(dir, path), content);
  }
  // A move to PostgreSQL left this file in place.
  await backup.backup(join(dir, 'community.db'));
  new Database(join(dir, 'community.db')).exec('drop table backupFiles').close();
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
  return { server, original, dir };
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

describe.each(CASES)('a $kind written by $version', (release) => {
  it('keeps every file, and every value of every row', async () => {
    const { server, original, dir } = await opened(release);
    for (const { path, content } of original.prepare('select * from backupFiles').iterate())
      expect(readFileSync(join(dir, path)), path).toEqual(content);

    const { db } = server.services.store;
    const today = new Map();
    for (const { name } of await db.introspection.getTables())
      if (!BOOKKEEPING.test(name)) today.set(name, await db.selectFrom(name).selectAll().execute());
    const names = original.prepare(`select name from sqlite_master where type = 'table'`).pluck();
    const tables = names.all().filter((name) => !BOOKKEEPING.test(name));

    expect(tables).toContain('posts');
    for (const table of tables) {
      const stored = original.prepare(`select * from "${table}"`).all();
      for (const row of stored)
        for (const column of Object.keys(row))
          if (DERIVED.includes(`${table}.${column}`)) delete row[column];
      // A migration may rename a table, so any one table that holds all of its rows will do.
      const isKept = [...today.values()].some((rows) => stored.every((old) => holds(rows, old)));
      const changed = isKept
        ? undefined
        : stored.find((old) => !holds(today.get(table) ?? [], old));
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
    // Without `listen`'s jobs, which would call the demo's game and radio of that day.
    const url = await server.api.fastify.listen({ port: 0, host: '127.0.0.1' });
    const { settings, secrets } = server.services;
    const integrity = issueBuildToken('1.0.0', settings.current, secrets).token;
    const client = (headers) =>
      httpClient(() => `${url}/api`, { 'x-app-integrity': integrity, ...headers });
    const { token, password } = release;
    const ada = client({ authorization: `Bearer ${token}` });

    expect((await ada.get('/me')).body).toMatchObject({ username: 'Ada_Pretend', role: 'admin' });
    expect((await ada.post('/session/renew')).status).toBe(200);
    (await connectSocket(url, { token, integrity })).close();
    expect((await client({}).post('/session', { username: 'Ada_Pretend', password })).status).toBe(
      200,
    );

    const lists = [
      '/chat/public/messages',
      '/conversations',
      '/characters',
      '/admin/audit',
      '/forum/recent',
    ];
    for (const path of lists) expect((await ada.get(path)).body.items, path).not.toHaveLength(0);
    expect((await ada.get('/admin/users?q=enny_')).body.items).toMatchObject([
      { username: 'Penny_Pretend' },
    ]);
    const { thread } = (await ada.get('/forum/threads/1/posts')).body;
    const reply = await ada.post('/forum/threads/1/posts', { body: 'Still here', clientKey: 'a' });
    const after = (await ada.get(`/forum/threads/1/posts?post=${reply.body.id}`)).body;
    expect(after.items.at(-1)).toMatchObject({ body: 'Still here' });
    expect(after.thread.postCount).toBe(thread.postCount + 1);
    expect([after.items[0].format, reply.body.format]).toEqual(['plain', 'bbcode']);
    expect((await ada.get('/forum/unread')).body.items).toEqual([]);
    await server.services.jobs.run(INDEX_JOB);
    expect((await ada.get('/forum/search?q=farm')).body.items).not.toHaveLength(0);
  });
});
