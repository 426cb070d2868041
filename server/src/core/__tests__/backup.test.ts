import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';

import { openServer } from '../../server';
import { httpClient } from '../../testing/client';
import { testCommunity } from '../../testing/test-community';
import { writeBackup } from '../db/backup';
import { restoreBackup } from '../db/restore';
import { createLog } from '../log';

const PICTURE = Buffer.from([0, 255, 13, 10, 128]);

async function setUp() {
  const files = { 'pictures/deep/car.png': PICTURE };
  const community = await testCommunity({ files, env: { DATABASE_URL: '' } });
  const outside = mkdtempSync(join(tmpdir(), 'rpg-backup-'));
  onTestFinished(() => rmSync(outside, { recursive: true, force: true }));
  return { community, outside, file: join(outside, 'night.backup'), dir: join(outside, 'again') };
}

const namesIn = (dir) =>
  readdirSync(dir, { recursive: true })
    .filter((name) => !String(name).startsWith('community.db'))
    .sort();

describe('a backup', () => {
  it('taken while serving brings back posts, sessions, search and files', async () => {
    const { community, file, dir } = await setUp();
    const ann = await community.admin('Annabel');
    const opening = { title: 'Harbour night', body: 'Żółw 🐢', clientKey: 'a' };
    const { body: thread } = await ann.post('/forum/categories/general/threads', opening);
    const posts = `/forum/threads/${thread.id}/posts`;
    const before = (await ann.get(posts)).body;

    await writeBackup(community.dir, file);
    await ann.post(posts, { body: 'Too late', clientKey: 'b' });
    await restoreBackup(file, dir);

    expect(namesIn(dir)).toEqual(namesIn(community.dir));
    expect(readFileSync(join(dir, 'pictures/deep/car.png'))).toEqual(PICTURE);
    for (const path of [file, join(dir, 'secrets.json'), join(dir, 'community.db')])
      expect(statSync(path).mode & 0o077).toBe(0);

    const server = await openServer({ dir, env: {}, log: createLog('silent') });
    onTestFinished(server.close);
    const port = await server.listen({ port: 0, host: '127.0.0.1' });
    const again = httpClient(() => `http://127.0.0.1:${port}/api`, {
      'x-app-integrity': community.integrity,
      authorization: `Bearer ${ann.token}`,
    });
    expect(before.items).toMatchObject([{ body: opening.body }]);
    expect((await again.get(posts)).body).toEqual(before);
    expect((await again.get('/admin/users?q=nab')).body.items).toMatchObject([{ id: ann.id }]);
    expect((await again.post(posts, { body: 'Back', clientKey: 'c' })).body.position).toBe(2);
    await writeBackup(dir, `${file}.next`);
  });

  it('replaces nothing', async () => {
    const { community, outside, file } = await setUp();
    await writeBackup(community.dir, file);

    await expect(writeBackup(community.dir, file)).rejects.toThrow('already exists');
    await expect(writeBackup(community.dir, join(community.dir, 'own'))).rejects.toThrow('outside');
    await expect(writeBackup(outside, join(outside, 'other'))).rejects.toThrow(
      'has no community.db',
    );
    await expect(restoreBackup(file, community.dir)).rejects.toThrow('is not empty');
    expect(readdirSync(outside)).toEqual(['night.backup']);
  });

  it('is refused when cut short or of another kind, and leaves no file', async () => {
    const { community, outside, file, dir } = await setUp();
    await writeBackup(community.dir, file);
    await community.pause();
    const whole = readFileSync(file);
    const bareDatabase = readFileSync(join(community.dir, 'community.db'));

    for (const content of [whole.subarray(0, whole.length / 2), bareDatabase, 'Dear diary', '']) {
      writeFileSync(file, content);
      await expect(restoreBackup(file, dir)).rejects.toThrow('is not a backup, or is damaged');
      expect(readdirSync(outside)).toEqual(['night.backup']);
    }
  });
});
