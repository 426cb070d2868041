import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { testCommunity } from '../server/src/testing/test-community';
import { COMMAND } from './support/instance';
import { startPostgres } from './support/postgres';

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

test('one command moves a community to PostgreSQL, where it reads the same and carries on', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const DATABASE_URL = await postgres.database();
  const community = await testCommunity({ env: { DATABASE_URL: '' } });
  community.clock.freeze();
  const move = () =>
    promisify(execFile)(process.execPath, [COMMAND, 'move-to-postgres', community.dir], {
      env: { ...process.env, DATABASE_URL },
    });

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

  await expect(move()).rejects.toThrow('Stop the server');
  await community.pause();
  expect((await move()).stdout).toMatch(/^Copied \d{4} rows/);
  await expect(move()).rejects.toThrow('already holds a community');

  community.env.DATABASE_URL = DATABASE_URL;
  await community.restart();
  expect(community.services.store.dialect).toBe('postgres');
  expect(await readAll()).toEqual(before);
  expect(await say('first')).toEqual(first);
  expect(Number((await say('second')).id)).toBe(Number(first.id) + 1);
  await community.member('Newcomer');
  expect((await root.get('/admin/users?q=wcom')).body.items).toHaveLength(1);
});
