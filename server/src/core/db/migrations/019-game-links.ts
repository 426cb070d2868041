import type { Ddl } from '../ddl';
import { createTrigger, dropTrigger } from '../triggers';

const NAME_KIND = { character: 1, formerCharacter: 3 };

/** Search finds members, so it leaves out the characters that have none. */
async function searchOwnedCharactersOnly(ddl: Ddl): Promise<void> {
  const standing = `case when new."removedAt" is null then ${NAME_KIND.character} else ${NAME_KIND.formerCharacter} end`;
  const add = `insert into "searchNames" ("userId", "characterId", "standing", "name", "key")
    select new."userId", new."id", ${standing}, new."name", new."searchKey"
    where new."name" <> '' and new."userId" <> ''`;
  const of = (row: string) => `"userId" = ${row}."userId" and "characterId" = ${row}."id"`;
  await dropTrigger(ddl, 'characters_named');
  await dropTrigger(ddl, 'characters_renamed');
  await createTrigger(ddl, {
    name: 'characters_named',
    after: 'insert on "characters"',
    statements: [add],
  });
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
}

export async function up(ddl: Ddl): Promise<void> {
  const { table, index, run, serial } = ddl;
  await table('gameLinks', {
    id: serial,
    gameAccountId: 'text not null',
    userId: 'text not null',
    name: 'text',
    linkedAt: 'bigint not null',
  });
  await index('gameLinks', ['gameAccountId'], { unique: true });
  await index('gameLinks', ['userId']);

  await table(
    'gameLinkCodes',
    { digest: 'text not null', userId: 'text not null', expiresAt: 'bigint not null' },
    ['digest'],
  );
  await index('gameLinkCodes', ['userId']);

  await table('gameBans', { gameAccountId: 'text not null', reason: 'text', until: 'bigint' }, [
    'gameAccountId',
  ]);
  await run('alter table "users" add column "gameBanReason" text');
  await run('alter table "users" add column "gameBanUntil" bigint');
  await index('users', ['gameBanUntil'], { where: '"gameBanReason" is not null' });

  for (const column of ['gameAccountId', 'groups', 'wealth', 'sections']) {
    await run(`alter table "characters" add column "${column}" text`);
  }
  await index('characters', ['gameAccountId'], { where: '"gameAccountId" is not null' });
  await searchOwnedCharactersOnly(ddl);
}
