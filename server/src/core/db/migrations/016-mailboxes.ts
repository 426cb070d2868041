import type { Ddl } from '../ddl';

const FLAG = 'integer not null default 0';
const NUMBER = 'bigint not null default 0';

async function extendMessages({ run, index }: Ddl): Promise<void> {
  const columns = {
    sequence: NUMBER,
    seen: FLAG,
    externalId: 'text',
    subject: 'text',
    tree: 'text',
    audience: 'text',
  };
  for (const [name, type] of Object.entries(columns))
    await run(`alter table "privateMessages" add column "${name}" ${type}`);
  // Rising with the id, and as close to the message's time as that allows.
  await run(`update "privateMessages" set "sequence" = ordered."sequence" from (
    select "id", max("createdAt" * 100 - "place") over (order by "id") + "place" as "sequence"
    from (select "id", "createdAt", row_number() over (order by "id") as "place"
      from "privateMessages") numbered
    ) ordered where ordered."id" = "privateMessages"."id"`);
  await run(`update "privateMessages" set "seen" = 1 where "id" <= (
    select max("readThroughId") from "inboxes"
    where "inboxes"."conversationId" = "privateMessages"."conversationId" and "userId" <> "senderId")`);
  await index('privateMessages', ['sequence'], { unique: true });
  await index('privateMessages', ['externalId'], {
    unique: true,
    where: '"externalId" is not null',
  });
  await index('privateMessages', ['conversationId', 'senderId'], { where: '"seen" = 0' });
}

async function createMailboxes({ table, index, run }: Ddl): Promise<void> {
  await table(
    'mailboxes',
    {
      userId: 'text not null',
      sequence: 'bigint not null',
      conversationId: 'bigint not null',
      unread: FLAG,
      readToSend: FLAG,
    },
    ['conversationId', 'userId', 'sequence'],
  );
  await run(`insert into "mailboxes" ("userId", "sequence", "conversationId", "unread")
    select "userId", "sequence", "inboxes"."conversationId",
      case when "userId" <> "senderId" and "seen" = 0 then 1 else 0 end
    from "privateMessages" join "inboxes" using ("conversationId")`);
  await index('mailboxes', ['sequence']);
  await index('mailboxes', ['userId', 'sequence'], { unique: true });
  await index('mailboxes', ['userId', 'conversationId', 'unread'], { where: '"unread" = 1' });
  await index('mailboxes', ['readToSend'], { where: '"readToSend" = 1' });
}

async function reshapeInboxes({ run, index }: Ddl): Promise<void> {
  for (const [name, type] of Object.entries({ lastSequence: NUMBER, archived: FLAG, muted: FLAG }))
    await run(`alter table "inboxes" add column "${name}" ${type}`);
  await run(`update "inboxes" set "lastSequence" =
    coalesce((select "sequence" from "privateMessages" where "id" = "lastId"), 0)`);
  await run('drop index "inboxes_userId_lastId"');
  for (const name of ['lastId', 'readThroughId', 'unread'])
    await run(`alter table "inboxes" drop column "${name}"`);
  await index('inboxes', ['userId', 'archived', 'lastSequence']);
}

export async function up(ddl: Ddl): Promise<void> {
  const { run, index, table } = ddl;
  await extendMessages(ddl);
  await createMailboxes(ddl);
  await reshapeInboxes(ddl);

  await run(`alter table "conversations" add column "standaloneId" text not null default ''`);
  await run('drop index "conversations_firstId_secondId"');
  await index('conversations', ['firstId', 'secondId', 'standaloneId'], { unique: true });

  const flag = 'integer not null';
  await table('messagePrivacy', { userId: 'text not null', typing: flag, seen: flag }, ['userId']);
  await table('erasedMessages', { externalId: 'text not null' }, ['externalId']);
}
