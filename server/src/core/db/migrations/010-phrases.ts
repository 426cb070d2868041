import type { Ddl } from '../ddl';

export async function up({ run, table }: Ddl): Promise<void> {
  await run('alter table "notifications" add column "titlePhrase" text');
  await run('alter table "notifications" add column "bodyPhrase" text');
  await run('alter table "auditEntries" add column "detailPhrase" text');

  await table(
    'notificationGaps',
    {
      userId: 'text not null',
      kind: 'text not null',
      afterId: 'bigint not null',
      throughId: 'bigint not null',
    },
    ['userId', 'kind', 'throughId'],
  );
  // 1.0.0 did not record when a toggle went off, so what it hid stays hidden.
  await run(`insert into "notificationGaps" ("userId", "kind", "afterId", "throughId")
    select "userId", "kind", 0, "sinceId" from "notificationPrefs" where "enabled" = 1`);
  await run('update "notificationPrefs" set "sinceId" = 0 where "enabled" = 0');
}
