import { expect, it } from 'vitest';

import { testCommunity } from '../../testing/test-community';
import { DAY } from '../clock';
import { deleteSome, RETENTION_SLICE } from '../db/retention';

it('deletes one slice in a write, and in the end all that has expired and nothing else', async () => {
  const community = await testCommunity();
  const { store, jobs } = community.services;
  await jobs.run('prune receipts');
  const receipt = (authorId, key, age) => ({
    authorId,
    clientKey: `key-${key}`,
    digest: '',
    resultId: 1,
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

it('deletes a session only once it has expired', async () => {
  const community = await testCommunity();
  await community.member('ann');
  community.clock.advance(2 * DAY);
  const bob = await community.member('bob');
  community.clock.advance(89 * DAY);
  await community.services.jobs.run('prune sessions');
  const left = await community.services.store.db.selectFrom('sessions').select('userId').execute();
  expect(left).toEqual([{ userId: bob.id }]);
});
