import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { openServer } from '../../server';
import { createTestDatabase } from '../../testing/database';
import { testCommunity } from '../../testing/test-community';
import { writeBackup } from '../db/backup';
import { restoreBackup } from '../db/restore';

const SQLITE = { env: { DATABASE_URL: '' } };
const PATIENT = { timeout: 120_000 };
const source = (path) => JSON.stringify(new URL(path, import.meta.url));

function outsideFolder() {
  const dir = mkdtempSync(join(tmpdir(), 'rpg-interrupted-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  return dir;
}

function runApart(program) {
  const child = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', program], {
    env: { ...process.env, DATABASE_URL: '' },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

/** Runs a command that gets a signal just before it renames a file to `target`. */
const interrupt = (command, args, target, signal = 'SIGKILL') =>
  once(
    runApart(`
      import fs from 'node:fs';
      import { syncBuiltinESMExports } from 'node:module';
      const { renameSync } = fs;
      fs.renameSync = (from, to) => {
        if (to === ${JSON.stringify(target)}) process.kill(process.pid, '${signal}');
        renameSync(from, to);
      };
      syncBuiltinESMExports();
      await (await import(${source('../../cli/backup.ts')})).${command}(...${JSON.stringify(args)});`),
    'exit',
  );

test('a second server is refused until the first ends, even by a hard kill', PATIENT, async () => {
  const community = await testCommunity(SQLITE);
  const { dir, env } = community;
  await expect(openServer({ dir, env })).rejects.toThrow('already being served');
  await community.pause();

  const child = runApart(`
    const server = await (await import(${source('../../server.ts')})).openServer(${JSON.stringify({ dir, env })});
    await server.listen({ port: 0, host: '127.0.0.1' });
    process.send('serving');`);
  await once(child, 'message');
  await expect(community.restart()).rejects.toThrow('already being served');
  child.kill('SIGKILL');
  await once(child, 'exit');
  await community.restart();
  expect((await fetch(`${community.url}/health`)).status).toBe(200);
});

test('a folder that has lost its SQLite file does not start empty', async () => {
  const community = await testCommunity(SQLITE);
  await community.pause();
  renameSync(join(community.dir, 'community.db'), join(community.dir, 'elsewhere'));
  await expect(community.restart()).rejects.toThrow('has lost its community.db');
});

test(
  'an interrupted backup leaves no partial file, and the next one tidies up',
  PATIENT,
  async () => {
    const [{ dir }, outside] = [await testCommunity(SQLITE), outsideFolder()];
    const [monday, tuesday] = [join(outside, 'monday'), join(outside, 'tuesday')];

    await interrupt('backup', [dir, monday], monday);
    expect(existsSync(monday)).toBe(false);
    await interrupt('backup', [dir, tuesday], tuesday, 'SIGINT');
    expect(readdirSync(outside)).toEqual(['tuesday']);
  },
);

test.each(['new', 'empty'])(
  'a killed restore into a %s folder can be repeated',
  PATIENT,
  async (kind) => {
    const [community, outside] = [await testCommunity(SQLITE), outsideFolder()];
    const [file, dir] = [join(outside, 'backup'), join(outside, 'again')];
    await writeBackup(community.dir, file);
    if (kind === 'empty') mkdirSync(dir);

    await interrupt('restore', [file, dir], kind === 'new' ? dir : join(dir, 'secrets.json'));
    expect(existsSync(kind === 'new' ? dir : join(dir, 'community.yaml'))).toBe(false);
    await restoreBackup(file, dir);
    expect(readdirSync(outside).sort()).toEqual(['again', 'backup']);
    expect(readdirSync(community.dir)).toEqual(expect.arrayContaining(readdirSync(dir)));
    await (await openServer({ dir, env: {} })).close();
  },
);

test('no id is given twice, however often one backup is restored', async () => {
  const community = await testCommunity();
  const [ann, bob] = [await community.member('ann'), await community.member('bob')];
  const file = join(outsideFolder(), 'backup');
  await writeBackup(community.dir, file, community.env.DATABASE_URL);
  const seen = { message: 0, conversation: 0, thread: 0, notification: 0 };

  for (let round = 0; round < 3; round++) {
    const text = `Round ${round}`;
    const message = (await ann.post('/messages', { to: 'bob', text, clientKey: text })).body;
    const opening = { title: text, body: text, clientKey: `${text}!` };
    const thread = (await ann.post('/forum/categories/general/threads', opening)).body;
    const after = seen.notification ? `?after=${seen.notification}` : '';
    const { items } = (await bob.get(`/notifications${after}`)).body;
    expect(items).toHaveLength(1);
    const given = {
      message: message.id,
      conversation: message.conversationId,
      thread: thread.id,
      notification: items[0].id,
    };
    for (const [name, id] of Object.entries(given)) {
      expect(Number(id), name).toBeGreaterThan(seen[name]);
      seen[name] = Number(id);
    }
    expect((await bob.get(`/forum/threads/${thread.id}/posts`)).body.items).toHaveLength(1);

    await community.pause();
    rmSync(community.dir, { recursive: true });
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    community.env.DATABASE_URL = database.url;
    await restoreBackup(file, community.dir, database.url);
    await community.restart();
    // The client may still hold a connection to the server that was stopped.
    await expect.poll(async () => (await ann.get('/me')).status).toBe(200);
  }
  await community.pause();
});
