import type { Generated } from 'kysely';

import type { Ddl } from '../ddl';
import { createTrigger } from '../triggers';

/** What a name is to its member, in the order in which search ranks it. */
export const STANDING = { username: 0, character: 1, formerUsername: 2, formerCharacter: 3 };

export interface SearchTables {
  /** Every name that a member has gone by. Triggers keep it, so no writer can forget to. */
  searchNames: {
    id: Generated<number>;
    userId: string;
    /** Empty for a username. */
    characterId: string;
    standing: number;
    name: string;
    key: string;
  };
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
export const PIECE_SIZES = [1, 2, 3];

const addName = (values: string) =>
  `insert into "searchNames" ("userId", "characterId", "standing", "name", "key") ${values}`;

async function followUsers(ddl: Ddl): Promise<void> {
  const add = addName(
    `select new."id", '', ${STANDING.username}, new."username", new."searchKey" where new."state" <> 'erased'`,
  );
  const own = `"userId" = new."id" and "characterId" = ''`;
  await createTrigger(ddl, { name: 'users_named', after: 'insert on "users"', statements: [add] });
  await createTrigger(ddl, {
    name: 'users_renamed',
    after: 'update of "username" on "users"',
    when: `new."username" <> old."username" and new."state" <> 'erased'`,
    statements: [
      `delete from "searchNames" where ${own} and "name" = new."username"`,
      `update "searchNames" set "standing" = ${STANDING.formerUsername} where ${own}`,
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
  const standing = `case when new."removedAt" is null then ${STANDING.character} else ${STANDING.formerCharacter} end`;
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
      `update "searchNames" set "standing" = ${STANDING.formerCharacter} where ${of('old')}`,
      add,
    ],
  });
  await createTrigger(ddl, {
    name: 'characters_erased',
    after: 'delete on "characters"',
    statements: [`delete from "searchNames" where ${of('old')}`],
  });
}

export async function createSearchTables(ddl: Ddl): Promise<void> {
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

/** FTS5 merges a fixed number of pages within one write, so smaller pages hold up chat for less. */
export async function shrinkSearchPages({ dialect, run }: Ddl): Promise<void> {
  if (dialect === 'sqlite')
    await run(`insert into "searchPieces" ("searchPieces", rank) values ('pgsz', 1000)`);
}
