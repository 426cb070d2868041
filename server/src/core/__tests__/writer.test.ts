import fc from 'fast-check';
import { expect, test } from 'vitest';

import { testCommunity } from '../../testing/test-community';
import { prepared } from '../db/prepared';
import { sharedValue } from '../db/shared-value';
import { together } from '../db/together';

const insertDeferred = prepared(
  (db, param) => db.insertInto('sharedValues').values({ key: param('key'), value: '1' }),
  { isDeferred: true },
);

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

test('in any mix of writes, exactly the acknowledged ones are stored', async () => {
  const { store } = (await testCommunity()).services;
  const insert = (db, key) => db.insertInto('sharedValues').values({ key, value: '1' }).execute();
  const refuse = () => Promise.reject(new Error('Refused'));
  const kinds = {
    stores: insert,
    defers: (db, key) => insertDeferred(db, { key }),
    'defers, and is refused': (db, key) => insertDeferred(db, { key }).then(refuse),
    'defers behind an error': (db, key) =>
      together([insert(db, null), insertDeferred(db, { key })]),
    'does nothing': async () => {},
    'is refused at once': refuse,
    'is refused late': (db, key) => insert(db, key).then(refuse),
    'breaks a constraint': (db, key) => insert(db, key).then(() => insert(db, key)),
    'ignores its error': (db, key) => kinds['breaks a constraint'](db, key).catch(() => {}),
    'is refused while it stores': (db, key) =>
      together([
        refuse(),
        sharedValue(key)
          .read(db)
          .then(() => insert(db, key)),
      ]),
  };
  let keys = 0;

  async function check(kind: string): Promise<void> {
    const key = `key ${keys++}`;
    const write = store.write(({ db }) => kinds[kind](db, key));
    const isAcknowledged = await write.then(
      () => true,
      () => false,
    );
    // Only SQLite can carry on after a failed statement.
    if (kind !== 'ignores its error')
      expect(isAcknowledged).toBe(['stores', 'defers', 'does nothing'].includes(kind));
    const isStored = (await sharedValue(key).read(store.db)) === 1;
    expect(isStored).toBe(isAcknowledged && kind !== 'does nothing');
  }
  const mixes = fc.array(fc.constantFrom(...Object.keys(kinds)), { minLength: 2 });
  await fc.assert(
    fc.asyncProperty(mixes, async (mix) => void (await Promise.all(mix.map(check)))),
    { seed: 1, numRuns: 30 },
  );
});

test.each([
  ['nothing', []],
  ['a write that reads', [({ db }) => sharedValue('other').read(db)]],
  ['a write that is refused at once', [() => Promise.reject(new Error('Refused'))]],
])('a deferred statement that fails before %s fails its write, with the cause', async (_, next) => {
  const { store } = (await testCommunity()).services;
  async function insertTwice({ db }) {
    await insertDeferred(db, { key: 'twice' });
    await insertDeferred(db, { key: 'twice' });
  }
  const [result] = await Promise.allSettled([insertTwice, ...next].map(store.write));
  expect(result.reason.message).toMatch(/unique/i);
  expect(await sharedValue('twice').read(store.db)).toBeUndefined();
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
