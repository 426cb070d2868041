import { expect, test } from 'vitest';

import { testCommunity } from '../../testing/test-community';
import { type Params, prepared } from '../db/prepared';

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
