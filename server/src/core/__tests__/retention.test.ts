import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { testCommunity } from '../../testing/test-community';
import { DAY, HOUR, toIso } from '../clock';
import { RETENTION_SLICE } from '../db/retention';
import { packageFile } from '../package-files';

// These hold nothing of their own: the schema's version and SQLite's search index.
const INTERNAL = /^(migrations|searchPieces)/;

test('the docs state a retention for every table', async () => {
  const { services } = await testCommunity();
  const stated = readFileSync(packageFile('docs', 'limits.md'), 'utf8').split('## Retention')[1];
  const tables = (await services.store.db.introspection.getTables()).map(({ name }) => name);
  expect(tables).toContain('sessions');
  expect(tables.filter((name) => !INTERNAL.test(name) && !stated.includes(`\`${name}\``))).toEqual(
    [],
  );
});

const receipt = { authorId: 'a', digest: '', resultId: 1 };

// Notifications, crashes, player counts, lock events and history are tested with their features.
test.each([
  ['sessions', 'sessions', 0, (id, at) => ({ id, userId: 'a', createdAt: 0, expiresAt: at })],
  ['receipts', 'receipts', 90 * DAY, (id, at) => ({ ...receipt, clientKey: id, createdAt: at })],
  ['accessChanges', 'access changes', HOUR, (id, at) => ({ userId: id, createdAt: at })],
  ['outsideEvents', 'outside events', 30 * DAY, (id, at) => ({ id, receivedAt: at })],
  [
    'adTallies',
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
