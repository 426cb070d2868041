import { expect, it } from 'vitest';

import { check } from './support/check';
import { withMariaDb } from './support/linked-community';
import { PHPBB, SAMP } from './support/site-tables';

const { database } = withMariaDb();

it('prints one account and one character, and no secret', async () => {
  const site = await database(SAMP);
  const { status, output } = await check({
    website: { preset: 'samp', database: site.settings, characters: { preset: 'samp' } },
  });
  expect(status, output).toBe(0);
  expect(output).toMatch(/"username":"Ann"[^]*"money":100[^]*house\.png/);
  const [{ password }] = await site.run('SELECT password FROM accounts');
  expect(output).not.toContain(password);
  expect(output).not.toContain(site.settings.password);
});

it('lists the groups in a form that can be pasted', async () => {
  const site = await database(PHPBB);
  const { output } = await check({ website: { preset: 'phpbb', database: site.settings } });
  expect(output).toContain('"2": {} # "Registered", members: 3');
  expect(output).toContain('"8": {} # "Cops & Co", members: 0, hidden');
  expect(output).toContain('"moderators": {}');
});

it('ends without a trace when its reader stops early', async () => {
  const { status, output } = await check({}, { closeOutput: true });
  expect({ status, output }).toEqual({ status: 0, output: '' });
});

it('names the setting at fault, the cause and the fix', async () => {
  const { settings } = await database(SAMP);
  for (const [change, expected] of [
    [{ database: { ...settings, password: 'not-this-one' } }, /database: Access denied.*Check the/],
    [{ database: { ...settings, tls: true } }, /database: .*(Turn on TLS|NODE_EXTRA_CA)/],
    [{ preset: 'phpbb' }, /website\.preset \(its bans query\): .*(tablePrefix|grant)/],
    [{ passwordScheme: 'bcrypt' }, /website\.passwordScheme: .*not in the form of bcrypt/],
    [{ queries: { accounts: 'SELECT 1 AS id' } }, /does not return username, password_hash/],
    [
      {
        queries: {
          accounts: 'SELECT id, username, password AS password_hash FROM accounts, seq_1_to_2',
        },
      },
      /website\.queries\.accounts: .*40 rows for 20 ids/,
    ],
    [
      {
        characters: {
          query: 'SELECT id, username AS account_id, username AS name, 0 AS money FROM accounts',
        },
      },
      /website\.characters\.query: None of the 20 characters belongs to an account/,
    ],
    [
      { queries: { signIn: 'SELECT id FROM accounts WHERE salt = :username' } },
      /website\.queries\.signIn: .*finds no account by its name/,
    ],
    [{ characters: { query: 'SELECT 1 AS id, 2 AS name, 3 AS money' } }, /does not say whose/],
  ]) {
    const { status, output } = await check({
      website: { preset: 'samp', database: settings, ...change },
    });
    expect(status).toBe(1);
    expect(output).toMatch(expected);
    expect(output).not.toContain('not-this-one');
  }
});
