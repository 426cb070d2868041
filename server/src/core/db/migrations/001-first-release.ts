import type { Ddl } from '../ddl';
import { createTrigger, makeAppendOnly } from '../triggers';

const NAME_KIND = { username: 0, character: 1, formerUsername: 2, formerCharacter: 3 };

async function createAccountsTables({ table, index, serial }: Ddl): Promise<void> {
  await table(
    'users',
    {
      id: 'text not null',
      source: 'text not null',
      state: 'text not null',
      username: 'text not null',
      nameKey: 'text not null',
      searchKey: 'text not null',
      claimedAt: 'bigint not null',
      role: 'text not null',
      rank: 'text',
      registeredAt: 'bigint',
      banned: 'integer not null',
      banReason: 'text',
      banUntil: 'bigint',
      password: 'text',
      fingerprint: 'text',
      asOf: 'bigint not null',
      firstSeenAt: 'bigint not null',
      lastLoginAt: 'bigint',
      adblockFlag: 'integer not null default 0',
      adExemptUntil: 'bigint',
      mutedUntil: 'bigint',
      muteReason: 'text',
    },
    ['id'],
  );
  await index('users', ['nameKey']);
  await index('users', ['role'], { where: `"role" = 'admin'` });

  await table('observedBans', {
    id: serial,
    userId: 'text not null',
    reason: 'text',
    until: 'bigint',
    seenAt: 'bigint not null',
    liftedAt: 'bigint',
  });
  await index('observedBans', ['userId']);
}

async function createAccessTables({ table, index, serial }: Ddl): Promise<void> {
  await table(
    'sessions',
    {
      id: 'text not null',
      userId: 'text not null',
      createdAt: 'bigint not null',
      expiresAt: 'bigint not null',
      slotSeq: 'bigint not null default 0',
      slotBlocked: 'integer not null default 0',
    },
    ['id'],
  );
  await index('sessions', ['userId']);
  await index('sessions', ['expiresAt']);

  await table('accessChanges', {
    id: serial,
    userId: 'text not null',
    createdAt: 'bigint not null',
  });

  await table(
    'receipts',
    {
      authorId: 'text not null',
      clientKey: 'text not null',
      digest: 'text not null',
      resultId: 'bigint not null',
      createdAt: 'bigint not null',
    },
    ['authorId', 'clientKey'],
  );
  await index('receipts', ['createdAt']);

  await table('presence', { userId: 'text not null', seenAt: 'bigint not null' }, ['userId']);
  await index('presence', ['seenAt']);

  await table('auditEntries', {
    id: serial,
    actorId: 'text not null',
    action: 'text not null',
    targetUserId: 'text',
    subject: 'text',
    detail: 'text',
    createdAt: 'bigint not null',
  });
  await index('auditEntries', ['actorId', 'id']);
  await index('auditEntries', ['targetUserId', 'id']);
  await index('auditEntries', ['action', 'id']);
}

async function createChatTables({ table, index, serial }: Ddl): Promise<void> {
  await table('chatMessages', {
    id: serial,
    channel: 'text not null',
    authorId: 'text not null',
    text: 'text not null',
    createdAt: 'bigint not null',
    blockedBy: 'text',
  });
  await index('chatMessages', ['channel', 'id']);
  await index('chatMessages', ['authorId', 'channel', 'id']);
}

async function createMessageTables({ table, index, serial }: Ddl): Promise<void> {
  await table('conversations', { id: serial, firstId: 'text not null', secondId: 'text not null' });
  await index('conversations', ['firstId', 'secondId'], { unique: true });

  await table(
    'inboxes',
    {
      conversationId: 'bigint not null',
      userId: 'text not null',
      counterpartId: 'text not null',
      lastId: 'bigint not null',
      readThroughId: 'bigint not null',
      unread: 'integer not null',
    },
    ['conversationId', 'userId'],
  );
  await index('inboxes', ['userId', 'lastId']);

  await table('privateMessages', {
    id: serial,
    conversationId: 'bigint not null',
    senderId: 'text not null',
    text: 'text not null',
    createdAt: 'bigint not null',
  });
  await index('privateMessages', ['conversationId', 'id']);

  await table(
    'ignores',
    { userId: 'text not null', ignoredId: 'text not null', createdAt: 'bigint not null' },
    ['userId', 'ignoredId'],
  );
}

async function createForumTables({ table, index, serial }: Ddl): Promise<void> {
  await table('threadCounts', { categoryId: 'text not null', threads: 'integer not null' }, [
    'categoryId',
  ]);

  await table('threads', {
    id: serial,
    categoryId: 'text not null',
    title: 'text not null',
    titleHidden: 'integer not null default 0',
    authorId: 'text not null',
    lastPostId: 'bigint not null',
    lastPosterId: 'text not null',
    lastPostAt: 'bigint not null',
    postCount: 'integer not null',
  });
  await index('threads', ['categoryId', 'lastPostId']);

  await table('posts', {
    id: serial,
    threadId: 'bigint not null',
    position: 'integer not null',
    authorId: 'text not null',
    createdAt: 'bigint not null',
    editedAt: 'bigint',
    hiddenBy: 'text',
    body: 'text not null',
  });
  await index('posts', ['threadId', 'position'], { unique: true });
  await index('posts', ['authorId', 'id']);
}

async function createSupportTables({ table, index, serial }: Ddl): Promise<void> {
  await table('feedback', {
    id: serial,
    userId: 'text not null',
    type: 'text not null',
    subject: 'text not null',
    text: 'text not null',
    deviceInfo: 'text',
    createdAt: 'bigint not null',
    handledAt: 'bigint',
    handledBy: 'text',
  });
  await index('feedback', ['id'], { where: '"handledAt" is null' });
  await index('feedback', ['userId']);
  // Erasure alone looks this way.
  await index('ignores', ['ignoredId']);

  await table('crashReports', {
    id: serial,
    eventId: 'text not null unique',
    groupKey: 'text not null',
    userId: 'text',
    appVersion: 'text not null',
    device: 'text not null',
    stack: 'text not null',
    fatal: 'integer not null',
    createdAt: 'bigint not null',
  });
  await index('crashReports', ['createdAt']);
}

const TEXT = 'text not null';
const NUMBER = 'bigint not null';
const FIGURES = { level: 'integer', money: NUMBER, playMinutes: 'integer' };

async function createCharactersTables({ table, index, serial }: Ddl): Promise<void> {
  // With a row id, as `details` may make a row too wide for a clustered key.
  await table('characters', {
    id: `${TEXT} primary key`,
    userId: TEXT,
    name: TEXT,
    searchKey: TEXT,
    ...FIGURES,
    createdAt: 'bigint',
    tenure: NUMBER,
    ownedSince: NUMBER,
    trackedSince: NUMBER,
    changedAt: NUMBER,
    removedAt: 'bigint',
    details: TEXT,
  });
  await index('characters', ['userId']);

  await table('characterReports', { id: TEXT, source: TEXT, asOf: NUMBER, digest: 'text' }, ['id']);

  await table(
    'characterPoints',
    { characterId: TEXT, at: NUMBER, tenure: NUMBER, ...FIGURES, expiresAt: 'bigint' },
    ['characterId', 'at'],
  );
  await index('characterPoints', ['expiresAt'], { where: '"expiresAt" is not null' });

  await table('characterEvents', {
    id: serial,
    characterId: TEXT,
    userId: TEXT,
    tenure: NUMBER,
    at: NUMBER,
    kind: TEXT,
    from: 'text',
    to: 'text',
  });
  await index('characterEvents', ['characterId', 'id']);
  await index('characterEvents', ['userId']);

  await table(
    'characterMoves',
    { characterId: TEXT, span: TEXT, change: NUMBER, reviewAt: NUMBER },
    ['characterId', 'span'],
  );
  await index('characterMoves', ['span', 'change']);
  await index('characterMoves', ['reviewAt']);
}

async function createAdsTables({ table, index, serial }: Ddl): Promise<void> {
  await table(
    'adTallies',
    {
      day: 'text not null',
      adId: 'text not null',
      views: 'bigint not null',
      clicks: 'bigint not null',
    },
    ['day', 'adId'],
  );

  await table('adLockEvents', {
    id: serial,
    userId: 'text not null',
    kind: 'text not null',
    adminId: 'text',
    reason: 'text',
    until: 'bigint',
    createdAt: 'bigint not null',
  });
  await index('adLockEvents', ['userId', 'id']);
  await index('adLockEvents', ['createdAt']);

  await index('users', ['adblockFlag', 'state'], { where: '"adblockFlag" = 1' });
  await index('users', ['adExemptUntil'], { where: '"adExemptUntil" is not null' });
}

async function createReportTables({ table, index, serial }: Ddl): Promise<void> {
  await table('reportCases', {
    id: serial,
    kind: 'text not null',
    subjectId: 'text not null',
    authorId: 'text not null',
    closing: 'bigint',
    closedAt: 'bigint',
    closedBy: 'text',
    muteId: 'bigint',
    sweepId: 'bigint',
  });
  await index('reportCases', ['kind', 'subjectId'], { unique: true, where: '"closing" is null' });
  await index('reportCases', ['closing', 'id']);
  await index('reportCases', ['authorId', 'closing', 'id']);

  await table('reports', {
    id: serial,
    caseId: 'bigint not null',
    reporterId: 'text not null',
    reason: 'text not null',
    note: 'text',
    text: 'text not null',
    createdAt: 'bigint not null',
  });
  await index('reports', ['caseId', 'id']);
  await index('reports', ['reporterId', 'caseId']);
}

async function createSanctionTables({ table, index, serial }: Ddl): Promise<void> {
  const sanction = {
    id: serial,
    userId: 'text not null',
    adminId: 'text not null',
    createdAt: 'bigint not null',
    revokedAt: 'bigint',
    revokedBy: 'text',
  };
  await table('mutes', { ...sanction, reason: 'text not null', until: 'bigint not null' });
  await index('mutes', ['userId', 'id']);
  await table('sweeps', { ...sanction, kind: 'text not null', count: 'integer not null' });
  await index('sweeps', ['userId', 'id']);
  await table('sweptItems', { sweepId: 'bigint not null', itemId: 'bigint not null' }, [
    'sweepId',
    'itemId',
  ]);
}

async function createModerationTables(ddl: Ddl): Promise<void> {
  await createReportTables(ddl);
  await createSanctionTables(ddl);
  await ddl.index('auditEntries', ['actorId', 'action', 'id']);
  await ddl.index('auditEntries', ['targetUserId', 'action', 'id']);
  await ddl.index('auditEntries', ['targetUserId', 'actorId', 'action', 'id']);
  await makeAppendOnly(ddl, 'auditEntries');
}

async function createNotificationsTables({ table, index, serial }: Ddl): Promise<void> {
  await table('notifications', {
    id: serial,
    recipient: 'text not null',
    kind: 'text not null',
    title: 'text not null',
    body: 'text not null',
    link: 'text',
    subject: 'text not null',
    createdAt: 'bigint not null',
    storedAt: 'bigint not null',
  });
  await index('notifications', ['recipient', 'id']);
  await index('notifications', ['subject']);

  await table('inboxCursors', { userId: 'text not null', confirmedId: 'bigint not null' }, [
    'userId',
  ]);

  await table(
    'notificationPrefs',
    {
      userId: 'text not null',
      kind: 'text not null',
      enabled: 'integer not null',
      sinceId: 'bigint not null',
    },
    ['userId', 'kind'],
  );
  await index('notificationPrefs', ['kind', 'enabled']);

  await table('outsideEvents', { id: 'text not null', receivedAt: 'bigint not null' }, ['id']);
  await index('outsideEvents', ['receivedAt']);

  await table('pushes', {
    id: serial,
    targetUserId: 'text',
    title: 'text not null',
    body: 'text not null',
    sentBy: 'text not null',
    createdAt: 'bigint not null',
    notificationId: 'bigint',
    audience: 'integer not null',
    delivered: 'integer not null',
    optedOut: 'integer not null',
  });
  await index('pushes', ['notificationId']);
  await index('pushes', ['targetUserId']);

  // Lets a push count its audience without reading every account.
  await index('users', ['state', 'id'], { where: `"state" <> 'active'` });
}

async function createStatusTables(ddl: Ddl): Promise<void> {
  await ddl.table('playerSamples', { at: 'bigint not null', players: 'integer' }, ['at']);
}

/** FTS5's own trigrams cannot match one or two characters, so the pieces are spelt out in hex. */
async function indexPiecesOnSqlite(ddl: Ddl): Promise<void> {
  await ddl.run(
    `create virtual table "searchPieces" using fts5(pieces, tokenize = ascii, detail = none, content = '', contentless_delete = 1)`,
  );
  const piece = (size: number) => `hex(substr(new."key", at, ${size}))`;
  const pieces = `with recursive places(at) as (select 1 union all select at + 1 from places where at < length(new."key"))
    select group_concat(concat_ws(' ', ${PIECE_SIZES.map(piece).join(', ')}), ' ') from places`;
  await createTrigger(ddl, {
    name: 'searchNames_added',
    after: 'insert on "searchNames"',
    statements: [`insert into "searchPieces" (rowid, pieces) values (new."id", (${pieces}))`],
  });
  await createTrigger(ddl, {
    name: 'searchNames_removed',
    after: 'delete on "searchNames"',
    statements: ['delete from "searchPieces" where rowid = old."id"'],
  });
}

/** pg_trgm has the same gap, and ignores punctuation too. */
async function indexPiecesOnPostgres({ run }: Ddl): Promise<void> {
  await run(
    `create function "piecesOf"(text) returns text[] language sql immutable strict parallel safe as $$
      select array_agg(substr($1, at, size))
      from generate_series(1, length($1)) at, unnest(array[${PIECE_SIZES.join(', ')}]) size $$`,
  );
  await run(`create index "searchNames_pieces" on "searchNames" using gin ("piecesOf"("key"))`);
}

/** The lengths of the runs of characters under which each name is indexed. */
const PIECE_SIZES = [1, 2, 3];

const addName = (values: string) =>
  `insert into "searchNames" ("userId", "characterId", "standing", "name", "key") ${values}`;

async function followUsers(ddl: Ddl): Promise<void> {
  const add = addName(
    `select new."id", '', ${NAME_KIND.username}, new."username", new."searchKey" where new."state" <> 'erased'`,
  );
  const own = `"userId" = new."id" and "characterId" = ''`;
  await createTrigger(ddl, { name: 'users_named', after: 'insert on "users"', statements: [add] });
  await createTrigger(ddl, {
    name: 'users_renamed',
    after: 'update of "username" on "users"',
    when: `new."username" <> old."username" and new."state" <> 'erased'`,
    statements: [
      `delete from "searchNames" where ${own} and "name" = new."username"`,
      `update "searchNames" set "standing" = ${NAME_KIND.formerUsername} where ${own}`,
      add,
    ],
  });
  await createTrigger(ddl, {
    name: 'users_erased',
    after: 'update of "state" on "users"',
    when: `new."state" = 'erased'`,
    statements: ['delete from "searchNames" where "userId" = new."id"'],
  });
}

async function followCharacters(ddl: Ddl): Promise<void> {
  const standing = `case when new."removedAt" is null then ${NAME_KIND.character} else ${NAME_KIND.formerCharacter} end`;
  const add = addName(
    `select new."userId", new."id", ${standing}, new."name", new."searchKey" where new."name" <> ''`,
  );
  const of = (row: string) => `"userId" = ${row}."userId" and "characterId" = ${row}."id"`;
  await createTrigger(ddl, {
    name: 'characters_named',
    after: 'insert on "characters"',
    statements: [add],
  });
  // After a transfer the name stays with the earlier owner as a former one.
  await createTrigger(ddl, {
    name: 'characters_renamed',
    after: 'update of "name", "userId", "removedAt" on "characters"',
    when: `new."name" <> old."name" or new."userId" <> old."userId" or (new."removedAt" is null) <> (old."removedAt" is null)`,
    statements: [
      `delete from "searchNames" where ${of('new')} and "name" = new."name"`,
      `update "searchNames" set "standing" = ${NAME_KIND.formerCharacter} where ${of('old')}`,
      add,
    ],
  });
  await createTrigger(ddl, {
    name: 'characters_erased',
    after: 'delete on "characters"',
    statements: [`delete from "searchNames" where ${of('old')}`],
  });
}

async function createSearchTables(ddl: Ddl): Promise<void> {
  const { table, index, serial, dialect } = ddl;
  await table('searchNames', {
    id: serial,
    userId: 'text not null',
    characterId: 'text not null',
    standing: 'integer not null',
    name: 'text not null',
    // A prefix is a range only when keys sort by their bytes.
    key: dialect === 'sqlite' ? 'text not null' : 'text collate "C" not null',
  });
  await index('searchNames', ['standing', 'key', 'id']);
  await index('searchNames', ['userId', 'key', 'standing']);
  await index('users', ['banUntil'], { where: '"banned" = 1' });
  await index('users', ['mutedUntil'], { where: '"mutedUntil" is not null' });
  await ddl.run(
    `create index "users_flagged" on "users" ("adExemptUntil") where "adblockFlag" = 1`,
  );
  await (dialect === 'sqlite' ? indexPiecesOnSqlite : indexPiecesOnPostgres)(ddl);
  await followUsers(ddl);
  await followCharacters(ddl);
}

export async function up(ddl: Ddl): Promise<void> {
  await ddl.table('sharedValues', { key: 'text not null', value: 'text not null' }, ['key']);
  await createAccountsTables(ddl);
  await createAccessTables(ddl);
  await createChatTables(ddl);
  await createMessageTables(ddl);
  await createForumTables(ddl);
  await createSupportTables(ddl);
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
