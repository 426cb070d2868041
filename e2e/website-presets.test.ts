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
  { preset: 'mybb', tables: MYBB, banBob: `INSERT INTO mybb_banned VALUES (2, 'Spam & more', 0)` },
  {
    preset: 'smf',
    tables: SMF,
    banBob: `INSERT INTO smf_ban_groups VALUES (1, 'Spam &amp; more', NULL, 1, 0);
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

  it('answers a wrong password, an unknown or inactive name and an emoji alike', async () => {
    const { attempt } = await linkedCommunity(tables, { preset });
    const wrong = await attempt('Ann', 'wrong');
    expect(wrong.error).toBe('bad_credentials');
    for (const name of ['Nobody', 'Idle', '😀', 'Änn', "O'Neil\\", '0']) {
      expect(await attempt(name)).toEqual(wrong);
    }
  });

  it('shows a ban with its public reason, after the right password only', async () => {
    const { attempt, site } = await linkedCommunity(tables, { preset });
    await site.run(banBob);
    const ban = { error: 'banned', banReason: 'Spam & more', banUntil: null };
    expect(await attempt('Bob')).toMatchObject(ban);
    expect((await attempt('Bob', 'wrong')).error).toBe('bad_credentials');
  });
});

it('follows a phpBB ban by e-mail address in any letter case, and an exemption from it', async () => {
  const { attempt, site } = await linkedCommunity(PHPBB, { preset: 'phpbb' });
  await site.run(`UPDATE phpbb_users SET user_email = 'bob@example.com' WHERE user_id = 2;
    INSERT INTO phpbb_banlist (ban_email) VALUES ('Bob@Example.com')`);
  expect((await attempt('Bob')).error).toBe('banned');
  await site.run('INSERT INTO phpbb_banlist (ban_userid, ban_exclude) VALUES (2, 1)');
  expect((await attempt('Bob')).user.id).toBe('2');
});

it('signs in a phpBB member who registered since the last sync', async () => {
  const { attempt, site } = await linkedCommunity(PHPBB, { preset: 'phpbb' });
  await site.run(`INSERT INTO phpbb_users (user_id, username, username_clean, user_password)
    SELECT 9, 'Иван&amp;Co', 'folded', user_password FROM phpbb_users WHERE user_id = 1`);
  expect((await attempt('иван&co')).user.username).toBe('Иван&Co');
});

it('counts a MyBB member in a banned group as banned', async () => {
  const { attempt, site } = await linkedCommunity(MYBB, { preset: 'mybb' });
  await site.run('UPDATE mybb_users SET usergroup = 7 WHERE uid = 2');
  expect((await attempt('Bob')).error).toBe('banned');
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
