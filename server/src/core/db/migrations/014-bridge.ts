import type { Ddl } from '../ddl';

const TEXT = 'text not null';
const NUMBER = 'bigint not null';

export async function up({ table, index, run, serial }: Ddl): Promise<void> {
  await run('alter table "users" add column "rightsClass" text');
  await run('alter table "threads" add column "global" integer not null default 0');
  await run('alter table "threads" add column "poll" text');
  await index('threads', ['global', 'categoryId'], { where: '"global" = 1' });

  await table('bridgeBlocks', { kind: TEXT, block: NUMBER, checksum: 'text', missing: NUMBER }, [
    'kind',
    'block',
  ]);
  await table('bridgeUpdates', { id: serial, kind: TEXT, itemId: NUMBER, at: NUMBER });

  await table('incomingReads', { externalId: TEXT, userId: TEXT, through: NUMBER }, [
    'externalId',
    'userId',
  ]);
  await table('outgoingReads', { userId: TEXT, kind: TEXT, target: TEXT, through: NUMBER }, [
    'userId',
    'kind',
    'target',
  ]);
}
