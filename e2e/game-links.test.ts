import { expect, it } from 'vitest';

import { readLinkHealth } from '../server/src/core/link-health';
import { spoiledCopiesOf } from '../server/src/testing/bad-input';
import { testCommunity } from '../server/src/testing/test-community';
import { check } from './support/check';
import { ESX_BELONGINGS, GAME_PASSWORD, QBCORE_BELONGINGS, SC_RP } from './support/game-tables';
import { withMariaDb } from './support/linked-community';
import { guideSettings } from './support/linking-guide';
import { ESX, PHPBB, QBCORE } from './support/site-tables';

const { database } = withMariaDb();

const SECTIONS = {
  vehicles: {
    title: 'Vehicles',
    query: 'SELECT carModel, carLocked FROM cars WHERE carOwner = :id ORDER BY carID DESC;',
    columns: {
      carModel: { label: 'Model', list: 'samp-vehicles' },
      carLocked: { label: 'Locked', format: 'yesNo' },
    },
  },
  houses: {
    title: 'Houses',
    query: 'SELECT houseAddress, housePrice FROM houses WHERE houseOwner = :id',
    columns: { houseAddress: 'Address', housePrice: { label: 'Price', format: 'money' } },
  },
  record: {
    title: 'Record',
    staffOnly: true,
    query: `SELECT ticketDate, CAST('2024-01-15 14:00' AS DATETIME) AS seen FROM tickets WHERE ID = :id`,
    columns: {
      ticketDate: { label: 'On', format: 'date' },
      seen: { label: 'Seen', format: 'date' },
    },
  },
};
const failing = (query) => ({ title: 'Broken', query, columns: { item: 'Item' } });

async function communityOf(tables, settingsFor, options = {}) {
  const game = await database(tables);
  const settings = settingsFor(game.settings);
  const community = await testCommunity({ settings, ...options });
  async function sync() {
    await community.services.jobs.run('website characters');
    await community.services.jobs.run('game bans');
  }
  await sync();
  const ann = await community.member('ann');
  async function enterCode(...gameAccountIds) {
    const { code } = (await ann.post('/me/game-link-code', {})).body;
    await community.ingest.post('/game-links', { code, gameAccountIds });
  }
  const change = (more) => community.setSettings({ ...settings, ...more });
  return { game, settings, community, ann, sync, enterCode, change };
}

const scRp = (more = {}, options = {}) =>
  communityOf(SC_RP, (db) => ({ ...guideSettings('password', db), ...more }), options);
const prove = async (member, username = 'rita', password = GAME_PASSWORD) =>
  (await member.post('/me/game-links', { username, password })).body;
const itemsAt = async (member, path) => (await member.get(path)).body.items;
const groupsOf = async (member) => (await member.get('/me')).body.groups.map(({ id }) => id);

it("links by the game's password, with the faction and the sum of cash and bank", async () => {
  const { community, game, ann, sync } = await scRp(
    { groups: { 'game:3': { chat: true } } },
    { files: { 'categories.yaml': "- { id: pd, title: Police, read: ['game:3'] }" } },
  );
  const wrong = await prove(ann, 'Rita', 'not-this-one');
  expect(wrong.error).toBe('bad_credentials');
  for (const name of ['Nobody', 'Jose', '😀', '0', "O'Neil\\"]) {
    expect(await prove(ann, name)).toEqual(wrong);
  }
  for (const body of spoiledCopiesOf({ username: 'Rita', password: 'not-this-one' })) {
    const headers = { ...ann.headers, 'content-type': 'application/json' };
    const { status } = await fetch(`${community.url}/api/me/game-links`, {
      method: 'POST',
      headers,
      body,
    });
    expect(status, body.slice(0, 100)).toBeLessThan(500);
  }
  expect(await itemsAt(ann, '/characters')).toEqual([]);

  expect(await prove(ann)).toMatchObject({ name: 'Rita', characters: ['Rex_Vale', 'Rita_Vale'] });
  expect((await itemsAt(ann, '/characters'))[1]).toMatchObject({
    money: 7500,
    wealth: ['Cash', 'Bank'],
  });
  expect((await ann.get('/forum/categories/pd/threads')).status).toBe(200);
  expect((await ann.get('/chat/game:3/messages')).status).toBe(200);
  expect(JSON.stringify(community.logged)).not.toMatch(/in-game-secret|not-this-one/);

  await game.run('UPDATE characters SET Money = 0, BankMoney = 7500, Faction = -1 WHERE ID = 1');
  await sync();
  expect(await itemsAt(ann, '/characters/1/history')).toHaveLength(1);
  expect((await ann.get('/forum/categories/pd/threads')).status).toBe(404);
  expect((await ann.get('/chat/game:3/messages')).status).toBe(404);

  await game.run('RENAME TABLE accounts TO away');
  expect((await prove(ann, 'JOSÉ')).error).toBe('unavailable');
  await game.run('RENAME TABLE away TO accounts');
  expect((await prove(ann, 'JOSÉ')).gameAccountId).toBe('2');
});

it('limits guesses for the member, and for the game account however it is spelt', async () => {
  const { community, ann } = await scRp({}, { rateLimits: true });
  const guesses = async (member, name) =>
    (await Promise.all(Array.from({ length: 8 }, () => prove(member, name, 'guess'))))
      .map(({ error }) => error)
      .filter((error) => error === 'bad_credentials');
  expect(await guesses(ann, 'Rita')).toHaveLength(5);
  expect((await prove(ann, 'José')).error).toBe('rate_limited');
  for (const [index, name] of ['RITA', 'rita ', 'riTa'].entries()) {
    await guesses(await community.member(`guesser${index}`), name);
  }
  const bob = await community.member('bob');
  expect((await prove(bob)).error).toBe('rate_limited');
  expect((await prove(bob, 'José')).name).toBe('José');
});

it("shows the game's ban, closes the app by the owner's choice, and lifts none in an outage", async () => {
  const { community, game, settings, ann, sync, change } = await scRp();
  await prove(ann);
  await game.run(`INSERT INTO blacklist VALUES ('', 'Rita', 'Aimbot'), ('', 'José', NULL)`);
  await sync();
  expect(await itemsAt(ann, '/me/game-links')).toMatchObject([
    { ban: { reason: 'Aimbot', until: null } },
  ]);

  const socket = await ann.connect();
  const closeApp = async (bansCloseApp) => {
    change({ gameAccounts: { ...settings.gameAccounts, bansCloseApp } });
    await sync();
  };
  await closeApp(true);
  await expect.poll(() => socket.connected).toBe(false);
  const bob = await community.member('bob');
  await prove(bob, 'José');
  expect((await bob.get('/me')).body).toMatchObject({ error: 'banned', banReason: null });

  const health = () => readLinkHealth(community.services.store.db, 'characters');
  await game.run('RENAME TABLE blacklist TO away');
  await sync();
  expect((await ann.get('/me')).body).toMatchObject({ error: 'banned', banReason: 'Aimbot' });
  expect(await health()).toMatchObject({
    failing: true,
    lastError: expect.stringContaining('gameAccounts.bans'),
  });

  await game.run(`RENAME TABLE away TO blacklist; DELETE FROM blacklist WHERE Username = 'Rita'`);
  await sync();
  expect([(await ann.get('/me')).status, (await bob.get('/me')).status]).toEqual([200, 403]);
  expect((await health()).failing).toBe(false);
  await closeApp(false);
  expect((await bob.get('/me')).status).toBe(200);
});

it('reads sections in their order and formats, and one that fails spoils no other', async () => {
  const sections = {
    typo: failing('SELECT item FROM nowhere WHERE ID = :id'),
    slow: failing('SELECT BENCHMARK(10000000000, MD5(:id)) AS item FROM cars'),
    unnamed: failing('SELECT :id AS other'),
    long: {
      ...failing(`SELECT JSON_ARRAY(seq, 'x') AS item FROM seq_1_to_5000 WHERE :id > 0`),
      title: 'Long',
    },
    ...SECTIONS,
  };
  const { community, ann } = await scRp({ characterPage: { sections } });
  await prove(ann);
  const [typo, slow, unnamed, long, ...rest] = await itemsAt(ann, '/characters/1/sections');
  expect([typo, slow, unnamed].map(({ available }) => available)).toEqual([false, false, false]);
  expect([long.truncated, long.rows.length, long.rows[0]]).toEqual([true, 200, ['1, x']]);
  expect(rest).toMatchObject([
    {
      title: 'Vehicles',
      rows: [
        ['9999', false],
        ['Dodo', false],
        ['Infernus', true],
      ],
    },
    { title: 'Houses', rows: [['4 Grove Street', 185000]] },
  ]);
  expect((await ann.get('/characters/3/sections')).status).toBe(404);
  const forStaff = await itemsAt(await community.admin('root'), '/admin/characters/1/sections');
  // The database's clock is two hours ahead of UTC.
  expect(forStaff.at(-1).rows).toEqual([['01/02/2015, 10:00', '2024-01-15T12:00:00.000Z']]);
});

it("keeps a crowd of page openings off the game's database", async () => {
  const sections = { slow: failing('SELECT SLEEP(0.05) AS item, :id AS id') };
  const { community, game, sync } = await scRp({ characterPage: { sections } });
  await game.run(
    `INSERT INTO characters (ID, Username, \`Character\`, Money) SELECT seq, 'Rita', seq, 0 FROM seq_4_to_150`,
  );
  await sync();
  const root = await community.admin('root');
  const status = async (name) =>
    Number((await game.run(`SHOW GLOBAL STATUS LIKE '${name}'`))[0].Value);
  const open = (idOf) =>
    Promise.all(
      Array.from({ length: 140 }, (_, n) => itemsAt(root, `/admin/characters/${idOf(n)}/sections`)),
    );

  const before = await status('Com_stmt_execute');
  expect((await open(() => 1)).every(([section]) => section.available)).toBe(true);
  await open(() => 1);
  expect(await status('Com_stmt_execute')).toBe(before + 1);
  community.clock.advance(31_000);
  await open(() => 1);
  expect(await status('Com_stmt_execute')).toBe(before + 2);

  let busiest = 0;
  let pages;
  void open((n) => n + 4).then((all) => (pages = all));
  while (!pages) {
    const running = await game.run(
      `SELECT 1 FROM information_schema.PROCESSLIST WHERE INFO LIKE 'SELECT SLEEP%'`,
    );
    busiest = Math.max(busiest, running.length);
  }
  expect(busiest).toBe(2);
  expect(pages.every((sections) => sections.length === 1)).toBe(true);
});

it('brings the job, gang, vehicles and bans of a QBCore licence linked by code', async () => {
  const groups = { 'game:taxi': {}, 'game:ballas': {} };
  const { game, ann, sync, enterCode } = await communityOf(
    `${QBCORE}; ${QBCORE_BELONGINGS}`,
    (db) => ({
      ...guideSettings('code', db),
      groups,
    }),
  );
  await enterCode('license2:ABC123', 'license:other');
  expect(await itemsAt(ann, '/characters')).toMatchObject([
    { money: 3_000_000_500, details: { Job: 'Taxi', Gang: 'Ballas', Cash: 500.75 } },
  ]);
  expect(await groupsOf(ann)).toEqual(['game:taxi', 'game:ballas']);
  expect(await itemsAt(ann, '/characters/QB1/sections')).toMatchObject([
    { rows: [['sultan', '12AB', 'pillboxgarage', true, 80]] },
  ]);
  await game.run(
    `INSERT INTO bans VALUES ('license:abc123', 'RDM', 2147483647), ('license:other', 'Old', 1700000000)`,
  );
  await sync();
  expect(await itemsAt(ann, '/me/game-links')).toMatchObject([
    { ban: { reason: 'RDM', until: null } },
    { ban: null },
  ]);
});

it("names an ESX vehicle by its hash, and lets the owner's mapping outrank a link", async () => {
  const owners = `SELECT 'abc123' AS licence, 'id-bob' AS account_id`;
  const { community, ann, sync, enterCode } = await communityOf(
    `${ESX}; ${ESX_BELONGINGS}`,
    (db) => ({
      website: { characters: { preset: 'esx', database: db, owners } },
    }),
  );
  const [bob, root] = [await community.member('bob'), await community.admin('root')];
  // These tables have no licences, so that section is left out.
  expect(await itemsAt(bob, '/characters/char1:abc123/sections')).toMatchObject([
    { title: 'Job', rows: [['Cabby', 24]] },
    {
      rows: [
        ['Adder', 'AAA 111', true],
        ['5', 'BBB 222', false],
      ],
    },
  ]);
  expect((await root.get('/characters/char1:nobody')).status).toBe(404);
  await enterCode('license:abc123', 'license:nobody');
  await sync();
  expect(await itemsAt(ann, '/characters')).toMatchObject([{ id: 'char1:nobody' }]);
});

it('shows a JSON list of a character query as a list', async () => {
  const query = `SELECT 1 AS id, 'id-ann' AS account_id, 'Rita' AS name, 5 AS money,
    JSON_ARRAYAGG(carModel) AS Cars, '{"drive":true}' AS Papers, '[LS] Crew' AS Tag FROM cars`;
  const { ann } = await communityOf(SC_RP, (db) => ({
    website: { characters: { database: db, query } },
  }));
  expect((await itemsAt(ann, '/characters'))[0].details).toEqual({
    Cars: [411, 593, 9999, 400],
    Papers: 'drive: true',
    Tag: '[LS] Crew',
  });
});

it('`check` prints the proofs and each section, and names what fails', async () => {
  const game = await database(`${SC_RP}; ${PHPBB}`);
  const guide = guideSettings('password', game.settings);
  const good = await check({
    ...guide,
    currency: '{amount} zł',
    characterPage: { sections: SECTIONS },
  });
  expect(good.status, good.output).toBe(0);
  expect(good.output).toMatch(/3 show to whoever links[^]*by password: 2 of 2 accounts/);
  expect(good.output).toMatch(
    /Model: Infernus, Locked: Yes[^]*Price: 185,000 zł[^]*Record \(staff only/,
  );
  expect(good.output).not.toMatch(/Warning|[0-9A-F]{128}/);

  const query = `SELECT c.ID AS id, u.user_id AS account_id, c.Username AS name, Money AS money
    FROM characters c JOIN phpbb_users u ON CONVERT(c.Username USING utf8mb3) = u.username`;
  await game.run(
    `UPDATE phpbb_users SET username = 'Rita', username_clean = 'rita' WHERE user_id = 2`,
  );
  const bad = await check({
    website: { preset: 'phpbb', database: game.settings, characters: { query } },
    gameAccounts: { password: { ...guide.gameAccounts.password, scheme: 'bcrypt' } },
    characterPage: {
      sections: { typo: failing('SELECT item FROM cars WHERE carID = :id'), ...SECTIONS },
    },
  });
  expect(bad.status).toBe(1);
  expect(bad.output).toContain('Warning: website.characters.query joins on names');
  expect(bad.output).toMatch(/gameAccounts\.password: .*not in the form of bcrypt/);
  expect(bad.output).toMatch(
    /Broken \(unavailable\)[^]*Infernus[^]*sections\.typo\.query: Unknown column/,
  );
});
