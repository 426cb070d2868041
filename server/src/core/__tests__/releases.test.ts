import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import Database from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';

import { issueBuildToken } from '../../features/access/integrity';
import { openServer } from '../../server';
import { httpClient } from '../../testing/client';
import { createTestDatabase } from '../../testing/database';
import { restoreBackup } from '../db/restore';
import { createLog } from '../log';

// Each is the demo's `backup`, as that release wrote it. Never write one again.
const RELEASES = [
  { version: '1.0.0', writtenAt: '2027-01-06T11:13:00Z', password: 'a3765b6cee5b' },
];

const NOT_THE_COMMUNITYS = /^(sqlite_|searchPieces|migrations$|sharedValues$|backupFiles$)/;

async function restored({ version, writtenAt }) {
  const scratch = mkdtempSync(join(tmpdir(), 'rpg-release-'));
  const [file, dir] = [join(scratch, 'backup'), join(scratch, 'community')];
  const packed = readFileSync(join(import.meta.dirname, 'releases', `${version}.backup.gz`));
  writeFileSync(file, gunzipSync(packed));
  const database = await createTestDatabase();
  await restoreBackup(file, dir, database.url);
  const server = await openServer({
    dir,
    env: { DATABASE_URL: database.url },
    clock: () => Date.parse(writtenAt),
    log: createLog('silent'),
  });
  const original = new Database(file, { readonly: true });
  onTestFinished(async () => {
    original.close();
    await server.close();
    await database.drop();
    rmSync(scratch, { recursive: true });
  });
  return { server, original };
}

const inOrder = (rows) => rows.map((row) => JSON.stringify(row)).sort();

describe.each(RELEASES)('a community stored by $version', (release) => {
  it('keeps every value of every row', async () => {
    const { server, original } = await restored(release);
    const names = original.prepare(`select name from sqlite_master where type = 'table'`).pluck();
    const tables = names.all().filter((name) => !NOT_THE_COMMUNITYS.test(name));

    expect(tables).toContain('posts');
    for (const table of tables) {
      const stored = original.prepare(`select * from "${table}"`);
      const columns = stored.columns().map(({ name }) => name);
      const opened = await server.services.store.db.selectFrom(table).select(columns).execute();
      expect(inOrder(opened), table).toEqual(inOrder(stored.all()));
    }
  });

  it('lets its members sign in, read, search and write', async () => {
    const { server } = await restored(release);
    // Without `listen`'s jobs, which would call the demo's game and radio of that day.
    const url = await server.api.fastify.listen({ port: 0, host: '127.0.0.1' });
    const { settings, secrets } = server.services;
    const build = { 'x-app-integrity': issueBuildToken('1.0.0', settings.current, secrets).token };
    const { body: grant } = await httpClient(() => `${url}/api`, build).post('/session', {
      username: 'Ada_Pretend',
      password: release.password,
    });
    const ada = httpClient(() => `${url}/api`, {
      ...build,
      authorization: `Bearer ${grant.token}`,
    });

    const lists = ['/chat/public/messages', '/conversations', '/characters', '/admin/audit'];
    for (const path of lists) expect((await ada.get(path)).body.items, path).not.toHaveLength(0);
    expect((await ada.get('/admin/users?q=enny_')).body.items).toMatchObject([
      { username: 'Penny_Pretend' },
    ]);
    const { thread } = (await ada.get('/forum/threads/1/posts')).body;
    const reply = await ada.post('/forum/threads/1/posts', { body: 'Still here', clientKey: 'a' });
    expect(reply.body.position).toBe(thread.postCount + 1);
  });
});
