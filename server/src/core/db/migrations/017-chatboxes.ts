import type { Ddl } from '../ddl';

const TEXT = 'text not null';
const NUMBER = 'bigint not null';

export async function up({ run, table, index }: Ddl): Promise<void> {
  await run('alter table "chatMessages" add column "replyToId" bigint');
  await run('alter table "presence" add column "hidden" integer not null default 0');

  await table('chatMentions', { messageId: NUMBER, userId: TEXT, channel: TEXT, name: TEXT }, [
    'messageId',
    'userId',
  ]);
  await index('chatMentions', ['userId', 'channel', 'messageId']);
  await table(
    'chatboxes',
    {
      channel: TEXT,
      slowModeSeconds: 'integer not null default 0',
      notice: 'text',
      pinnedBy: 'text',
      pinnedAt: 'bigint',
    },
    ['channel'],
  );
  await table('chatReads', { userId: TEXT, channel: TEXT, throughId: NUMBER }, [
    'userId',
    'channel',
  ]);
  await table('notificationReads', { userId: TEXT, notificationId: NUMBER }, [
    'userId',
    'notificationId',
  ]);
  await index('notificationReads', ['notificationId']);

  // Those who already use the app start with nothing unread in the chat.
  for (const [channel, readers] of [
    ['public', ''],
    ['admin', `and "role" = 'admin'`],
  ]) {
    await run(`insert into "chatReads" select "id", '${channel}',
      (select coalesce(max("id"), 0) from "chatMessages" where "channel" = '${channel}')
      from "users" where "lastLoginAt" is not null ${readers}`);
  }
}
