import { expect, test } from 'vitest';

import { testCommunity } from '../../testing/test-community';
import { sharedValue } from '../db/shared-value';

test('a failed write leaves no row and no event, and spares the writes committed with it', async () => {
  const { store } = (await testCommunity()).services;
  const published = [];
  const keys = ['before', 'failing', 'after'];
  const results = await Promise.allSettled(
    keys.map((key) =>
      store.write(async (tx) => {
        await sharedValue(key).write(tx, 1);
        tx.afterCommit(() => published.push(key));
        if (key === 'failing') throw new Error('Refused late');
      }),
    ),
  );
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(published).toEqual(['before', 'after']);
  expect(await Promise.all(keys.map((key) => sharedValue(key).read(store.db)))).toEqual([
    1,
    undefined,
    1,
  ]);
});
