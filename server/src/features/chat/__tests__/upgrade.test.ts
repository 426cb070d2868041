import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { createDdl } from '../../../core/db/ddl';
import { up as firstRelease } from '../../../core/db/migrations/001-first-release';
import { up } from '../../../core/db/migrations/017-chatboxes';

test('after the upgrade, those who used the app have nothing unread', async () => {
  const database = new Database(':memory:');
  onTestFinished(() => void database.close());
  const ddl = createDdl(new Kysely({ dialect: new SqliteDialect({ database }) }), 'sqlite');
  await firstRelease(ddl);
  database.exec(`
    insert into users (id, source, state, username, nameKey, searchKey, claimedAt, role, asOf, firstSeenAt, banned, lastLoginAt)
      values ('ada', 'ingest', 'active', 'Ada', 'ada', 'ada', 1, 'admin', 1, 1, 0, 5),
      ('ann', 'ingest', 'active', 'Ann', 'ann', 'ann', 1, 'player', 1, 1, 0, 5),
      ('new', 'ingest', 'active', 'New', 'new', 'new', 1, 'player', 1, 1, 0, null);
    insert into chatMessages values (7, 'public', 'ann', 'Hi', 1, null), (8, 'admin', 'ada', 'Hi', 1, null)`);
  await up(ddl);
  expect(database.prepare('select * from chatReads order by 1, 2').raw().all()).toEqual([
    ['ada', 'admin', 8],
    ['ada', 'public', 7],
    ['ann', 'public', 7],
  ]);
});
