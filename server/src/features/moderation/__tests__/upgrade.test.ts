import { searchKey } from '@rpg/contract/text';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import { Kysely, SqliteDialect } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { createDdl } from '../../../core/db/ddl';
import { up as firstRelease } from '../../../core/db/migrations/001-first-release';
import { up } from '../../../core/db/migrations/008-moderation';
import { moderationScene } from './scene';

/** Writes rows into the first release's tables, and answers the way to read them after the upgrade. */
async function upgraded(write) {
  const database = new Database(':memory:');
  onTestFinished(() => void database.close());
  const ddl = createDdl(new Kysely({ dialect: new SqliteDialect({ database }) }), 'sqlite');
  await firstRelease(ddl);
  write(database);
  await up(ddl);
  return (query) => database.prepare(query).raw().all();
}

test("the upgrade gives stored names today's search keys", async () => {
  const unit = fc.constantFrom(..."aÉßİł_ .-–’'´ж🦊");
  const names = fc.sample(fc.string({ unit, minLength: 1 }), { seed: 8, numRuns: 2500 });
  const read = await upgraded((db) => {
    const insert = db.prepare(`insert into searchNames values (null, 'u', '', 0, ?, 'old')`);
    for (const name of names) insert.run(name);
  });
  expect(read('select key from searchNames order by id').flat()).toEqual(names.map(searchKey));
});

test('the upgrade reopens requests for erasure, and tells replaced mutes from lifted ones', async () => {
  const read = await upgraded((db) =>
    db.exec(`
      insert into feedback values (1, 'ann', 'erasure', 's', 't', null, 1, 2, 'ada'),
        (2, 'ann', 'erasure', 's', 't', null, 3, 4, 'ada'), (3, 'ann', 'bug', 's', 't', null, 5, 6, 'ada');
      insert into mutes values (1, 'ann', 'ada', 10, 20, 'ada', 'r', 99), (2, 'ann', 'ada', 20, 30, 'ada', 'r', 99)`),
  );
  expect(read('select id, handledAt from feedback')).toEqual([
    [2, null],
    [3, 6],
  ]);
  expect(read('select replaced from mutes').flat()).toEqual([1, 0]);
});

test("the first release's audit entries of bulk removals are listed under today's name", async () => {
  const { community, audit } = await moderationScene();
  const entry = { actorId: 'id-Ada', action: 'sweep.apply', subject: 'sweep:3', detail: '2 posts' };
  await community.services.store.write(({ db, now }) =>
    db
      .insertInto('auditEntries')
      .values({ ...entry, createdAt: now })
      .execute(),
  );
  expect(await audit('topic=moderation')).toMatchObject([
    { action: 'bulkRemoval.apply', subject: 'bulkRemoval:3', detail: '2 posts' },
  ]);
});
