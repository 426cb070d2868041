import type { Ddl } from '../ddl';
import { createTrigger } from '../triggers';

const FLAG = 'integer not null default 0';
const NUMBER = 'bigint not null default 0';

async function addColumns({ run }: Ddl, table: string, columns: Record<string, string>) {
  for (const [name, type] of Object.entries(columns))
    await run(`alter table "${table}" add column "${name}" ${type}`);
}

async function extendPosts(ddl: Ddl): Promise<void> {
  const { run, index } = ddl;
  await run('drop index "posts_threadId_position"');
  await run('alter table "posts" drop column "position"');
  await addColumns(ddl, 'posts', {
    sequence: NUMBER,
    pending: FLAG,
    version: 'integer not null default 1',
    format: `text not null default 'plain'`,
    guestName: 'text',
    externalId: 'text',
    preview: 'text',
    tree: 'text',
  });
  // Odd, rising with the id, and as close to the post's time as that allows.
  await run(`update "posts" set "sequence" = ordered."sequence" from (
    select "id", max("createdAt" * 100 - 2 * "id") over (order by "id") + 2 * "id" + 1 as "sequence"
    from "posts") ordered where ordered."id" = "posts"."id"`);
  await index('posts', ['sequence'], { unique: true });
  await index('posts', ['threadId', 'sequence', 'pending', 'authorId']);
  await index('posts', ['externalId'], { unique: true, where: '"externalId" is not null' });
}

async function extendThreads(ddl: Ddl): Promise<void> {
  const { run, index, dialect } = ddl;
  await run('drop index "threads_categoryId_lastPostId"');
  await addColumns(ddl, 'threads', {
    firstPostId: NUMBER,
    lastSequence: NUMBER,
    pinned: FLAG,
    locked: FLAG,
    hiddenBy: 'text',
    guestName: 'text',
    lastGuestName: 'text',
    externalId: 'text',
  });
  const own = 'from "posts" where "threadId" = "threads"."id"';
  await run(
    `update "threads" set "firstPostId" = (select "id" ${own} order by "sequence" limit 1)`,
  );
  await run(`update "threads" set "lastPostId" = coalesce(
    (select "id" ${own} and "hiddenBy" is null order by "sequence" desc limit 1), "firstPostId")`);
  await run(`update "threads" set ("lastPosterId", "lastPostAt", "lastSequence") =
    (select "authorId", "createdAt", "sequence" from "posts" where "id" = "threads"."lastPostId")`);
  await index('threads', ['categoryId', 'lastSequence', 'authorId']);
  await index('threads', ['categoryId', 'pinned', 'lastSequence'], { where: '"pinned" > 0' });
  await index('threads', ['authorId', 'categoryId']);
  await index('threads', ['externalId'], { unique: true, where: '"externalId" is not null' });
  // SQLite finds the newest of several boards in the first index, and PostgreSQL does not.
  if (dialect === 'postgres') await index('threads', ['lastSequence']);
}

async function createReadMarks({ table, index, run }: Ddl): Promise<void> {
  const [userId, threadId, through] = ['text not null', 'bigint not null', 'bigint not null'];
  await table('threadReads', { userId, threadId, through }, ['userId', 'threadId']);
  await index('threadReads', ['threadId']);
  await table('threadFollows', { userId, threadId }, ['userId', 'threadId']);
  await index('threadFollows', ['threadId']);
  await table('boardReads', { userId, categoryId: 'text not null', through }, [
    'userId',
    'categoryId',
  ]);
  // Those who already use the app start with nothing unread.
  await run(`insert into "boardReads" select "id", '', (select coalesce(max("sequence"), 0) from "posts")
    from "users" where "lastLoginAt" is not null`);
}

async function createSearchIndex(ddl: Ddl): Promise<void> {
  const { table, run, dialect } = ddl;
  const sequence = dialect === 'sqlite' ? 'integer primary key' : 'bigint primary key';
  await table('postsToIndex', { sequence });
  await run('insert into "postsToIndex" select "sequence" from "posts"');
  if (dialect === 'postgres') {
    await table('postTerms', { sequence, terms: 'tsvector not null' });
    return run('create index "postTerms_terms" on "postTerms" using gin ("terms")');
  }
  await table('postTerms', { sequence, terms: 'text not null' });
  await run(
    `create virtual table "postIndex" using fts5(terms, tokenize = ascii, detail = none, content = 'postTerms', content_rowid = 'sequence', columnsize = 0)`,
  );
  // FTS5 merges a fixed number of pages within one write, so smaller pages hold up chat for less.
  await run(`insert into "postIndex" ("postIndex", rank) values ('pgsz', 1000)`);
  await createTrigger(ddl, {
    name: 'postTerms_added',
    after: 'insert on "postTerms"',
    statements: ['insert into "postIndex" (rowid, terms) values (new."sequence", new."terms")'],
  });
  await createTrigger(ddl, {
    name: 'postTerms_removed',
    after: 'delete on "postTerms"',
    statements: [
      `insert into "postIndex" ("postIndex", rowid, terms) values ('delete', old."sequence", old."terms")`,
    ],
  });
}

export async function up(ddl: Ddl): Promise<void> {
  await extendPosts(ddl);
  await extendThreads(ddl);
  await ddl.table(
    'postVersions',
    {
      postId: 'bigint not null',
      version: 'integer not null',
      writtenAt: 'bigint not null',
      format: 'text not null',
      body: 'text not null',
    },
    ['postId', 'version'],
  );
  await ddl.table(
    'deletedPosts',
    { id: 'bigint not null', threadId: 'bigint not null', categoryId: 'text not null' },
    ['id'],
  );
  await ddl.index('deletedPosts', ['threadId']);
  await createReadMarks(ddl);
  await createSearchIndex(ddl);
}
