import type { Ddl } from '../ddl';

export async function up({ table, index }: Ddl): Promise<void> {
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
}
