import { OwnerError } from '../refusal';
import { createDdl, type Ddl } from './ddl';
import type { Access } from './store';
import { countRenames, createAccountsTables } from './tables/accounts';
import { createAccessTables } from './tables/access';
import { createHubTables } from './tables/hub';
import { createCareTables, indexCrashGroups } from './tables/care';
import { createCharactersTables } from './tables/characters';
import { createAdsTables } from './tables/ads';
import { createModerationTables } from './tables/moderation';
import { createNotificationsTables } from './tables/notifications';
import { createStatusTables } from './tables/status';
import { createSearchTables, shrinkSearchPages } from './tables/search';

async function firstRelease(ddl: Ddl): Promise<void> {
  await ddl.table('sharedValues', { key: 'text not null', value: 'text not null' }, ['key']);
  await createAccountsTables(ddl);
  await createAccessTables(ddl);
  await createHubTables(ddl);
  await createCareTables(ddl);
  await createCharactersTables(ddl);
  await createAdsTables(ddl);
  await createModerationTables(ddl);
  await createNotificationsTables(ddl);
  await createStatusTables(ddl);
  await createSearchTables(ddl);
  if (ddl.dialect === 'postgres') {
    // Without this table Socket.IO's adapter silently loses large events.
    await ddl.table('socket_io_attachments', {
      id: 'bigserial unique',
      created_at: 'timestamptz default now()',
      payload: 'bytea',
    });
  }
}

/** A released migration never changes: add the next one at the end. */
const MIGRATIONS: ((ddl: Ddl) => Promise<void>)[] = [
  firstRelease,
  shrinkSearchPages,
  countRenames,
  indexCrashGroups,
];

export const migrate = ({ dialect, exclusively }: Access): Promise<void> =>
  exclusively(async (db) => {
    const ddl = createDdl(db, dialect);
    await ddl.run('create table if not exists "migrations" ("version" integer primary key)');
    const applied = (await db.selectFrom('migrations').select('version').execute()).length;
    if (applied > MIGRATIONS.length) {
      throw new OwnerError('A later release wrote this database. Upgrade, or restore a backup.');
    }
    for (let version = applied + 1; version <= MIGRATIONS.length; version++) {
      await MIGRATIONS[version - 1]!(ddl);
      await db.insertInto('migrations').values({ version }).execute();
    }
  });
