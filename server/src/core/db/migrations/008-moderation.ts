import { sql } from 'kysely';

import type { Ddl } from '../ddl';
import { createTrigger, dropTrigger } from '../triggers';

const ROWS_PER_UPDATE = 2000;

async function renameTables({ run }: Ddl): Promise<void> {
  await run('alter table "reports" rename to "reportFilings"');
  await run('alter table "reportFilings" rename column "caseId" to "reportId"');
  await run('alter table "reportCases" rename to "reports"');
  await run('alter table "reports" rename column "sweepId" to "bulkRemovalId"');
  await run('alter table "sweeps" rename to "bulkRemovals"');
}

/** An item belongs to the removal that hid it until it is restored, by whatever means. */
async function trackRemovedItems(ddl: Ddl): Promise<void> {
  await ddl.table(
    'bulkRemovalItems',
    { kind: 'text not null', itemId: 'bigint not null', bulkRemovalId: 'bigint not null' },
    ['kind', 'itemId'],
  );
  await ddl.index('bulkRemovalItems', ['bulkRemovalId']);
  for (const [kind, table, column] of [
    ['chat', 'chatMessages', 'blockedBy'],
    ['post', 'posts', 'hiddenBy'],
  ]) {
    await ddl.run(`insert into "bulkRemovalItems"
      select r."kind", i."itemId", max(r."id") from "bulkRemovals" r
      join "sweptItems" i on i."sweepId" = r."id"
      join "${table}" t on t."id" = i."itemId" and t."${column}" = r."adminId"
      where r."kind" = '${kind}' and r."revokedAt" is null group by r."kind", i."itemId"`);
    await createTrigger(ddl, {
      name: `${table}_restored`,
      after: `update of "${column}" on "${table}"`,
      when: `new."${column}" is null`,
      statements: [
        `delete from "bulkRemovalItems" where "kind" = '${kind}' and "itemId" = new."id"`,
      ],
    });
  }
  await ddl.run('drop table "sweptItems"');
}

async function markReplacedMutes({ run }: Ddl): Promise<void> {
  await run('alter table "mutes" add column "replaced" integer not null default 0');
  await run(`update "mutes" set "replaced" = 1 where exists (select 1 from "mutes" later
    where later."userId" = "mutes"."userId" and later."id" > "mutes"."id"
    and later."createdAt" = "mutes"."revokedAt")`);
}

/** Erasure deletes a request, so one that is marked as handled was never carried out. */
async function reopenErasureRequests({ run }: Ddl): Promise<void> {
  await run('alter table "feedback" add column "declineReason" text');
  await run(`delete from "feedback" where "type" = 'erasure' and "id" not in
    (select max("id") from "feedback" where "type" = 'erasure' group by "userId")`);
  await run(
    `update "feedback" set "handledAt" = null, "handledBy" = null where "type" = 'erasure'`,
  );
}

const keyOf = (name: string): string =>
  name
    .replace(/['`´‘’ʼ]/g, '')
    .normalize('NFC')
    .trim()
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[łøđħς]/g, (letter) => 'lodhσ'.charAt('łøđħς'.indexOf(letter)))
    .replace(/[\s_.\u2010-\u2015-]+/g, ' ');

async function rewriteKeys({ db }: Ddl, tableName: string, name: string, key: string) {
  const [table, column] = [sql.table(tableName), sql.ref(key)];
  const isSerial = tableName === 'searchNames';
  for (let after: string | number | undefined = isSerial ? 0 : ''; after !== undefined;) {
    const { rows }: { rows: { id: string | number; name: string; key: string }[] } =
      await sql<never>`
      select "id", ${sql.ref(name)} as "name", ${column} as "key" from ${table}
      where "id" > ${after} order by "id" limit ${ROWS_PER_UPDATE}`.execute(db);
    const changes = rows
      .filter((row) => row.key !== '' && row.key !== keyOf(row.name))
      .map(
        (row) =>
          sql`(cast(${row.id} as ${sql.raw(isSerial ? 'bigint' : 'text')}), ${keyOf(row.name)})`,
      );
    if (changes.length > 0) {
      await sql`with "changes" ("changedId", "changedKey") as (values ${sql.join(changes)})
        update ${table} set ${column} = "changedKey" from "changes" where "id" = "changedId"`.execute(
        db,
      );
    }
    after = rows.at(-1)?.id;
  }
}

const piecesOf = (key: string) => `(
  with recursive places(at) as (select 1 union all select at + 1 from places where at < length(${key}))
  select group_concat(concat_ws(' ', ${[1, 2, 3].map((size) => `hex(substr(${key}, at, ${size}))`).join(', ')}), ' ')
  from places)`;

/** The earlier index only marked a deleted name. This one removes its pieces from the file. */
async function rebuildSqliteIndex(ddl: Ddl): Promise<void> {
  await dropTrigger(ddl, 'searchNames_removed');
  await ddl.run('drop table "searchPieces"');
  await ddl.run(
    `create virtual table "searchPieces" using fts5(pieces, tokenize = ascii, detail = none, content = '')`,
  );
  await ddl.run(
    `insert into "searchPieces" ("searchPieces", rank) values ('pgsz', 1000), ('secure-delete', 1)`,
  );
  await ddl.run(
    `insert into "searchPieces" (rowid, pieces) select n."id", ${piecesOf('n."key"')} from "searchNames" n`,
  );
  await createTrigger(ddl, {
    name: 'searchNames_removed',
    after: 'delete on "searchNames"',
    statements: [
      `insert into "searchPieces" ("searchPieces", rowid, pieces) values ('delete', old."id", ${piecesOf('old."key"')})`,
    ],
  });
}

export async function up(ddl: Ddl): Promise<void> {
  await renameTables(ddl);
  await trackRemovedItems(ddl);
  await markReplacedMutes(ddl);
  await reopenErasureRequests(ddl);
  await ddl.table('erasedSessions', { id: 'text not null', expiresAt: 'bigint not null' }, ['id']);
  await ddl.index('crashReports', ['userId'], { where: '"userId" is not null' });

  await ddl.run(`update "users" set "username" = "username" || ' (' || "id" || ')'
    where "username" = 'Deleted member' and "state" <> 'erased'`);
  await rewriteKeys(ddl, 'users', 'username', 'searchKey');
  await rewriteKeys(ddl, 'characters', 'name', 'searchKey');
  await rewriteKeys(ddl, 'searchNames', 'name', 'key');
  if (ddl.dialect === 'sqlite') await rebuildSqliteIndex(ddl);
}
