import { describe, expect, it } from 'vitest';

import { withMariaDb } from './support/linked-community';
import { ESX, MYBB, PHPBB, QBCORE, SAMP, SMF } from './support/site-tables';

const { linkedCommunity, database } = withMariaDb();

describe.each([
  {
    preset: 'phpbb',
    tables: PHPBB,
    banBob: `INSERT INTO phpbb_banlist (ban_userid, ban_reason, ban_give_reason)
      VALUES (2, 'private note', 'Spam &amp; more')`,
  },
  {
    preset: 'mybb',
    tables: MYBB,
    banBob: `UPDATE mybb_users SET usergroup = 7 WHERE uid = 2;
      INSERT INTO mybb_banned VALUES (2, 'Spam & more', 0, 2, '')`,
  },
  {
    preset: 'smf',
    tables: SMF,
    banBob: `INSERT INTO smf_ban_groups VALUES (1, 'Spam &amp; more', NULL, 1, 0, 0);
      INSERT INTO smf_ban_items VALUES (1, 2, '')`,
  },
])('the $preset preset', ({ preset, tables, banBob }) => {
  it('signs members in with their role, rank and name as the website shows them', async () => {
    const { attempt, health } = await linkedCommunity(tables, { preset });
    expect((await attempt(' aNN ')).user).toMatchObject({
      id: '1',
      username: 'Ann',
      role: 'admin',
      rank: 'Chief',
      registeredAt: '2023-11-14T22:13:20.000Z',
    });
    expect((await attempt('Bob')).user).toMatchObject({ role: 'player', banned: false });
    expect((await attempt('TOM&żUK')).user).toMatchObject({ id: '3', username: 'Tom&Żuk' });
    expect(await health('accounts')).toMatchObject({ failing: false, lastError: null });
  });

  it('answers a wrong password, an unknown name and an emoji alike', async () => {
    const { attempt } = await linkedCommunity(tables, { preset });
    const wrong = await attempt('Ann', 'wrong');
    expect(wrong.error).toBe('bad_credentials');
    for (const name of ['Nobody', '😀', 'Änn', "O'Neil\\", '0']) {
      expect(await attempt(name)).toEqual(wrong);
    }
  });

  it('says that an account is not activated, after the right password only', async () => {
    const { attempt, mirrored } = await linkedCommunity(tables, { preset });
    expect(await attempt('Idle')).toMatchObject({
      error: 'not_activated',
      message: expect.stringContaining('Not activated yet'),
    });
    expect(await attempt('Idle', 'wrong')).toEqual(await attempt('Nobody'));
    expect((await mirrored()).map(({ id }) => id)).toEqual(['1', '2', '3']);
  });

  it('shows a ban with its public reason, after the right password only', async () => {
    const { attempt, site } = await linkedCommunity(tables, { preset });
    await site.run(banBob);
    const ban = { error: 'banned', banReason: 'Spam & more', banUntil: null };
    expect(await attempt('Bob')).toMatchObject(ban);
    expect((await attempt('Bob', 'wrong')).error).toBe('bad_credentials');
  });
});

it('signs in a phpBB member who registered since the last sync', async () => {
  const { attempt, site } = await linkedCommunity(PHPBB, { preset: 'phpbb' });
  await site.run(`INSERT INTO phpbb_users (user_id, username, username_clean, user_password)
    SELECT 9, 'Иван&amp;Co', 'folded', user_password FROM phpbb_users WHERE user_id = 1`);
  expect((await attempt('иван&co')).user.username).toBe('Иван&Co');
});

it('shows the display name of an SMF member, and their sign-in name to nobody', async () => {
  const { signIn, attempt, site, sync } = await linkedCommunity(SMF, { preset: 'smf' });
  await site.run(`UPDATE smf_members SET real_name = 'Rob O&#039;Neil' WHERE id_member = 2`);
  await sync();
  expect((await attempt('bob')).user).toMatchObject({ id: '2', username: "Rob O'Neil" });
  expect((await attempt("Rob O'Neil")).error).toBe('bad_credentials');

  const ann = await signIn('Ann');
  const write = (to) => ann.post('/messages', { to, text: 'Hello', clientKey: to });
  expect((await write('Bob')).status).toBe(404);
  expect((await write("rob o'neil")).status).toBe(200);
  expect((await ann.get('/admin/users?q=bob')).body.items).toEqual([]);
  expect(JSON.stringify((await ann.get('/admin/users/2')).body)).not.toContain('Bob');
});

it("shows a Qbox character stored under license2 to the owner of the player's license", async () => {
  const game = await database(`${QBCORE};
    UPDATE players SET license = CONCAT('license2:second', citizenid);
    CREATE TABLE users (license VARCHAR(50), license2 VARCHAR(50));
    INSERT INTO users VALUES ('license:abc', 'license2:secondQB1'), ('license:def', 'license2:secondQB2'),
      ('license:abc', NULL), (NULL, 'license2:other')`);
  const owners = `SELECT 'license:abc' AS licence, 2 AS account_id
    UNION SELECT 'license:def', 1 UNION SELECT 'license2:secondQB2', 2`;
  const characters = { preset: 'qbox', database: game.settings, owners };
  const { signIn } = await linkedCommunity(MYBB, { preset: 'mybb', characters });
  const owned = async (name) => (await (await signIn(name)).get('/characters')).body.items;
  expect(await owned('Bob')).toMatchObject([{ id: 'QB1' }]);
  expect(await owned('Ann')).toEqual([]);
});

it.each([
  { preset: 'esx', tables: ESX, playMinutes: 120 },
  { preset: 'qbcore', tables: QBCORE, playMinutes: null },
  { preset: 'qbox', tables: QBCORE, playMinutes: null },
])("shows $preset characters from the game's own database", async ({ preset, tables, ...rest }) => {
  const game = await database(tables);
  const { signIn } = await linkedCommunity(
    `${MYBB}; CREATE TABLE linked (uid INT, licence TEXT);
      INSERT INTO linked VALUES (2, 'license:ABC123'), (1, 'nobody'), (3, 'nobody')`,
    {
      preset: 'mybb',
      characters: {
        preset,
        database: game.settings,
        owners: 'SELECT licence, uid AS account_id FROM linked;',
      },
    },
  );
  expect((await (await signIn('Bob')).get('/characters')).body.items).toMatchObject([
    { name: 'Rita Vale', money: 3_000_000_500, level: null, details: { Job: 'Taxi' }, ...rest },
  ]);
  // A licence that two accounts claim belongs to neither.
  expect((await (await signIn('Ann')).get('/characters')).body.items).toEqual([]);
});

it('shows the account as the character through the SA-MP example', async () => {
  const settings = { preset: 'samp', pepper: 'pep', characters: { preset: 'samp' } };
  const { signIn, site, sync } = await linkedCommunity(SAMP, settings);
  await site.run(`UPDATE accounts SET id = 9007199254740993, cash = -500, salt = 'x',
    password = UPPER(SHA2('pepCorrect-Horse7x', 256)) WHERE id = 3`);
  await sync();
  const member = await signIn('player_3');
  expect(member.id).toBe('9007199254740993');
  // The database's clock is two hours ahead of UTC.
  expect((await member.get('/characters')).body.items).toMatchObject([
    { name: 'Player 3', money: -500, playMinutes: 120, createdAt: '2024-01-15T12:00:00.000Z' },
  ]);
});
