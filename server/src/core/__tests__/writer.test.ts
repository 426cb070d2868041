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

test('a write overtakes waiting slices of bulk work, and is answered before they run', async () => {
  const { store } = (await testCommunity()).services;
  const order = [];
  await Promise.all([
    store.writeSlice(async () => order.push('first slice')),
    store.writeSlice(async () => order.push('second slice')),
    store.write(async () => {}).then(() => order.push('write answered')),
  ]);
  expect(order).toEqual(['write answered', 'first slice', 'second slice']);
});

test('writes that never pause do not starve bulk work', async () => {
  const { jobs, store } = (await testCommunity()).services;
  // Jobs would queue slices of their own.
  await jobs.stop();
  let sliced = false;
  let writes = 0;
  void store.writeSlice(async () => (sliced = true));
  for (; !sliced && writes < 10; writes++) await store.write(async () => {});
  expect(writes).toBeLessThanOrEqual(2);
});
