import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { testCommunity } from '../../testing/test-community';
import { DAY, HOUR, toIso } from '../clock';
import { deleteSome, RETENTION_SLICE } from '../db/retention';
import { packageFile } from '../package-files';

// These hold nothing of their own: the schema's version and SQLite's search index.
const INTERNAL = /^(migrations|appliedMigrations|migrationLock|searchPieces|postIndex)/;

test('the docs state a retention for every table', async () => {
  const { services } = await testCommunity();
  const stated = readFileSync(packageFile('docs', 'limits.md'), 'utf8').split('## Retention')[1];
  const tables = (await services.store.db.introspection.getTables()).map(({ name }) => name);
  expect(tables).toContain('sessions');
  expect(tables.filter((name) => !INTERNAL.test(name) && !stated.includes(`\`${name}\``))).toEqual(
    [],
  );
});

test('deletes one slice in a write, and in the end all that has expired and nothing else', async () => {
  const community = await testCommunity();
  const { store, jobs } = community.services;
  await jobs.run('prune receipts');
  const receipt = (authorId, key, age) => ({
    authorId,
    clientKey: `key-${key}`,
    digest: '',
    resultId: 1,
    awaits: null,
    createdAt: community.clock.now() - age,
  });
  const old = Array.from({ length: 3 * RETENTION_SLICE }, (_, n) => receipt('ann', n, 91 * DAY));
  const fresh = [receipt('bob', 0, 89 * DAY), receipt('ann', 'new', 0)];
  await store.write(({ db }) =>
    db
      .insertInto('receipts')
      .values([...old, ...fresh])
      .execute(),
  );

  const deleted = await store.write(({ db }) =>
    deleteSome(db, 'receipts', ['authorId', 'clientKey'], (rows) =>
      rows.where('createdAt', '<', fresh[0].createdAt),
    ),
  );
  expect(deleted).toBe(RETENTION_SLICE);
  await jobs.run('prune receipts');
  expect(await store.db.selectFrom('receipts').selectAll().orderBy('createdAt').execute()).toEqual(
    fresh,
  );
});

test('deletes a session only once it has expired', async () => {
  const community = await testCommunity();
  await community.member('ann');
  community.clock.advance(2 * DAY);
  const bob = await community.member('bob');
  community.clock.advance(89 * DAY);
  await community.services.jobs.run('prune sessions');
  const left = await community.services.store.db.selectFrom('sessions').select('userId').execute();
  expect(left).toEqual([{ userId: bob.id }]);
});

// Notifications, crashes, player counts, lock events and history are tested with their features.
test.each([
  ['accessChanges', 'access changes', HOUR, (id, at) => ({ userId: id, createdAt: at })],
  ['outsideEvents', 'outside events', 30 * DAY, (id, at) => ({ id, receivedAt: at })],
  [
    'adCounts',
    'ad records',
    400 * DAY,
    (adId, at) => ({ adId, day: toIso(at).slice(0, 10), views: 1, clicks: 0 }),
  ],
] as const)(
  '%s lose all that is past their retention, and no more',
  async (table, job, kept, rowOf) => {
    const { clock, services } = await testCommunity();
    clock.freeze(Date.parse('2030-06-01T00:00:00Z'));
    const edge = clock.now() - kept;
    const young = rowOf('young', edge + 1);
    const old = Array.from({ length: RETENTION_SLICE + 1 }, (_, n) => rowOf(`old ${n}`, edge - 1));
    await services.store.write(({ db }) =>
      db
        .insertInto(table)
        .values([...old, young])
        .execute(),
    );

    await services.jobs.run(`prune ${job}`);
    expect(await services.store.db.selectFrom(table).selectAll().execute()).toMatchObject([young]);
  },
);
