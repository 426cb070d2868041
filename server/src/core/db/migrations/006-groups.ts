import type { Ddl } from '../ddl';

export async function up({ table, index, run, serial }: Ddl): Promise<void> {
  await table(
    'memberGroups',
    { userId: 'text not null', groupId: 'text not null', source: 'text not null' },
    ['userId', 'groupId'],
  );
  await index('memberGroups', ['groupId']);

  await table(
    'groupDetails',
    {
      id: 'text not null',
      source: 'text not null',
      title: 'text not null',
      colour: 'text',
      hidden: 'integer not null',
    },
    ['id'],
  );

  await table('appBans', {
    id: serial,
    userId: 'text not null',
    bannedBy: 'text not null',
    reason: 'text not null',
    until: 'bigint',
    createdAt: 'bigint not null',
    liftedBy: 'text',
    liftedAt: 'bigint',
  });
  await index('appBans', ['userId', 'id']);
  await run('alter table "users" add column "appBanReason" text');
  await run('alter table "users" add column "appBanUntil" bigint');
  await index('users', ['appBanUntil'], { where: '"appBanReason" is not null' });
}
