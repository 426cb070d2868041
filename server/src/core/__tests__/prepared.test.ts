import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { testCommunity } from '../../testing/test-community';
import { nextIdIn } from '../db/next-id';
import { type Params, prepared, preparedByColumns, preparedOne } from '../db/prepared';

test('one prepared query takes lists of any length and any text', async () => {
  const { store } = (await testCommunity()).services;
  const ids = ['1', '01', 'a"b', "c'd", 'e\\f', '{g,h}', 'NULL', 'ö🙂'];
  const rows = ids.map((categoryId, index) => ({ categoryId, threads: 2 ** 20 + index }));
  await store.write(({ db }) => db.insertInto('threadCounts').values(rows).execute());
  const select = prepared((db, param: Params<{ ids: string[]; except: number[] }>) =>
    db
      .selectFrom('threadCounts')
      .selectAll()
      .where(param.among('categoryId', 'ids'))
      .where((eb) => eb.not(param.among('threads', 'except')))
      .orderBy('threads'),
  );

  expect(await select(store.db, { ids: [], except: [] })).toEqual([]);
  expect(await select(store.db, { ids, except: [2 ** 20] })).toEqual(rows.slice(1));
  for (const row of rows)
    expect(await select(store.db, { ids: [row.categoryId], except: [] })).toEqual([row]);
});

test('reads that are asked together get their own answers, even beside one that fails', async () => {
  const { store } = (await testCommunity()).services;
  const magnitude = preparedOne((db, param: Params<{ of: string }>) =>
    db.selectNoFrom(sql`abs(cast(${param('of')} as bigint))`.as('value')),
  );
  const overflowing = String(-(2n ** 63n));
  const answers = await Promise.allSettled(
    ['-1', overflowing, '3'].map((of) => magnitude(store.db, { of })),
  );
  expect(answers).toMatchObject([
    { value: { value: 1 } },
    { status: 'rejected' },
    { value: { value: 3 } },
  ]);
});

test('a statement prepared by columns leaves out those that are not given', async () => {
  const { store } = (await testCommunity()).services;
  const insert = preparedByColumns((db, columns) =>
    db.insertInto('chatboxes').values(columns).returningAll(),
  );
  const rows = await store.write(async ({ db }) => [
    ...(await insert(db, { channel: 'a', slowModeSeconds: 5 })),
    ...(await insert(db, { channel: 'b', slowModeSeconds: undefined })),
    ...(await insert(db, { channel: 'c', slowModeSeconds: 7 })),
  ]);
  expect(rows.map(({ slowModeSeconds }) => slowModeSeconds)).toEqual([5, 0, 7]);
});

test('the next id is above that of a deleted row, and the database counts on from it', async () => {
  const { store } = (await testCommunity()).services;
  const nextId = nextIdIn('chatMessages');
  const ids = await store.write(async (tx) => {
    async function insertAndDelete(given) {
      const message = { channel: 'public', authorId: '1', text: 'Hi', createdAt: 1, ...given };
      await tx.db.insertInto('chatMessages').values(message).execute();
      return (await tx.db.deleteFrom('chatMessages').returning('id').executeTakeFirst()).id;
    }
    return [
      await insertAndDelete({ id: await nextId(tx) }),
      await insertAndDelete({}),
      await insertAndDelete({ id: await nextId(tx) }),
    ];
  });
  expect(ids).toEqual([1, 2, 3]);
});
